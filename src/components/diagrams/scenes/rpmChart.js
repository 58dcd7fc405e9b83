import { fromMetric, toMetric } from '../../../utils/numbers/units';
import { dots, moved, through } from './pathData';

const CURVE_STEPS = 24;

/** Up to four round ticks, the last at or above `most`. */
function ticksTo(most) {
  const power = 10 ** Math.floor(Math.log10(most / 4));
  const step = power * [1, 2, 2.5, 5, 10].find(multiple => 4 * multiple * power >= most);
  return Array.from({ length: Math.ceil(most / step) + 1 }, (_, index) => index * step);
}

/** Rpm against diameter under G96: its curve, the clamp's flat top, and the stretch being cut. */
export function rpmChartScene(
  { diameter, toDiameter, rpm, askedRpm, maxRpm, clampDiameter },
  size,
  display,
) {
  const { t, unit } = display;
  const plot = { left: 52, right: size.width - 20, top: 38, bottom: size.height - 40 };
  const widest = 1.5 * Math.max(diameter, clampDiameter ?? 0);
  const diameters = ticksTo(fromMetric(widest, 'length', unit)).map(tick =>
    toMetric(tick, 'length', unit),
  );
  const speeds = ticksTo(maxRpm ? 1.15 * maxRpm : 2.5 * rpm);
  const [lastDiameter, topSpeed] = [diameters.at(-1), speeds.at(-1)];
  const x = value => plot.left + ((plot.right - plot.left) * value) / lastDiameter;
  const y = value => plot.bottom - ((plot.bottom - plot.top) * value) / topSpeed;

  const constant = askedRpm * diameter;
  const knee = clampDiameter ?? constant / topSpeed;
  function curve(from, to) {
    const bend = Math.min(Math.max(from, knee), to);
    const bent = Array.from(
      { length: CURVE_STEPS + 1 },
      (_, step) => bend * (to / bend) ** (step / CURVE_STEPS),
    );
    return [...(maxRpm ? [from] : []), ...bent].map(each => ({
      x: x(each),
      y: y(Math.min(constant / each, maxRpm ?? topSpeed)),
    }));
  }
  const now = { x: x(diameter), y: y(rpm) };
  const cut = toDiameter === undefined ? undefined : curve(Math.max(0, toDiameter), diameter);
  const label = (text, spot, tone) => ({ text, spots: [spot], tone });
  return {
    paths: {
      stock: cut && `${through(cut)}V${plot.bottom}H${cut[0].x}Z`,
      grid: speeds.map(tick => `M${plot.left} ${y(tick)}H${plot.right}`).join(''),
      dimension: `M${plot.left} ${plot.top}V${plot.bottom}H${plot.right}${diameters.map(tick => `M${x(tick)} ${plot.bottom}v4`).join('')}`,
      guide: maxRpm ? `M${x(knee)} ${y(maxRpm)}V${plot.bottom}` : '',
      path: through(curve(0, lastDiameter)),
      dots: dots([now]),
    },
    dotSize: 11,
    labels: [
      ...speeds.map(tick =>
        label(display.exact(tick, 'rpm'), { x: plot.left - 4, y: y(tick), side: -1 }),
      ),
      ...diameters
        .slice(1)
        .map(tick => label(display.exact(tick, 'length'), { x: x(tick), y: plot.bottom + 13 })),
      label(`${t('labels.rpm')} (${display.unitOf('rpm')})`, { x: 10, y: 12, side: 1 }),
      label(`${t('labels.diameter')} (${display.unitOf('length')})`, {
        x: plot.right,
        y: size.height - 11,
        side: -1,
      }),
      // Nothing is drawn above the clamp, so its label is clear there.
      ...(maxRpm
        ? [
            label(
              t('chart.clamp', { diameter: display.estimate(knee, 'length') }),
              { x: x(knee) - 4, y: y(maxRpm) - 15, side: 1 },
              'caution',
            ),
          ]
        : []),
      label(display.number(rpm, 'rpm'), { ...moved(now, -6, 15), side: -1 }, 'strong'),
    ],
  };
}
