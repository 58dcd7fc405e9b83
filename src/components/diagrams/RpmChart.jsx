import { colors } from '../../constants/theme';
import { clamp } from '../../utils/numbers/maths';
import { fromMetric, toMetric } from '../../utils/numbers/units';
import { Dots, HEIGHT, Label, Stroke, through, WIDTH } from './canvas';
import { DiagramCard } from './DiagramCard';

const PLOT = { left: 52, right: WIDTH - 20, top: 28, bottom: HEIGHT - 42 };
const CURVE_STEPS = 24;

/** Up to four round ticks, the last at or above `most`. */
function ticksTo(most) {
  const power = 10 ** Math.floor(Math.log10(most / 4));
  const step = power * [1, 2, 2.5, 5, 10].find(multiple => 4 * multiple * power >= most);
  return Array.from({ length: Math.ceil(most / step) + 1 }, (_, index) => index * step);
}

/** Rpm against diameter under G96: its curve, the clamp's flat top, and the present point. */
export function RpmChart({ diameter, rpm, askedRpm, maxRpm, clampDiameter, display }) {
  const { t, unit } = display;
  const widest = 1.5 * Math.max(diameter, clampDiameter ?? 0);
  const diameters = ticksTo(fromMetric(widest, 'length', unit)).map(tick =>
    toMetric(tick, 'length', unit),
  );
  const speeds = ticksTo(maxRpm ? 1.15 * maxRpm : 2.5 * rpm);
  const [lastDiameter, topSpeed] = [diameters.at(-1), speeds.at(-1)];
  const x = value => PLOT.left + ((PLOT.right - PLOT.left) * value) / lastDiameter;
  const y = value => PLOT.bottom - ((PLOT.bottom - PLOT.top) * value) / topSpeed;

  const constant = askedRpm * diameter;
  const curve = (from, to) =>
    Array.from({ length: CURVE_STEPS + 1 }, (_, step) => {
      const along = from * (to / from) ** (step / CURVE_STEPS);
      return { x: x(along), y: y(constant / along) };
    });
  const knee = clampDiameter ?? constant / topSpeed;
  const flatTop = maxRpm ? [{ x: PLOT.left, y: y(maxRpm) }] : [];
  const now = { x: x(diameter), y: y(rpm) };
  // Near the clamp, the space above the point is taken by the clamp's label.
  const labelBelow = now.y - y(maxRpm) < 22;

  return (
    <DiagramCard display={display} title={t('chart.title')}>
      <Stroke
        color={colors.inset}
        d={speeds.map(tick => `M${PLOT.left} ${y(tick)}H${PLOT.right}`).join('')}
      />
      <Stroke
        color={colors.border}
        d={`M${PLOT.left} ${PLOT.top}V${PLOT.bottom}H${PLOT.right}${diameters.map(tick => `M${x(tick)} ${PLOT.bottom}v4`).join('')}`}
      />
      {speeds.map((tick, index) => (
        <Label key={index} x={PLOT.left - 6} y={y(tick) + 4} anchor="end">
          {display.brief(tick, 'rpm')}
        </Label>
      ))}
      {diameters.map((tick, index) => (
        <Label key={index} x={x(tick)} y={PLOT.bottom + 17}>
          {display.brief(tick, 'length')}
        </Label>
      ))}
      <Label x={12} y={14} anchor="start">{`${t('labels.rpm')} (${display.unitOf('rpm')})`}</Label>
      <Label
        x={PLOT.right}
        y={HEIGHT - 9}
        anchor="end"
      >{`${t('labels.diameter')} (${display.unitOf('length')})`}</Label>
      {maxRpm && (
        <>
          <Stroke color={colors.border} dash="3 4" d={through(curve(constant / topSpeed, knee))} />
          <Stroke color={colors.caution} dash="3 4" d={`M${x(knee)} ${y(maxRpm)}V${PLOT.bottom}`} />
          <Label
            x={clamp(x(knee) + 4, 0, WIDTH - 100)}
            y={y(maxRpm) - 7}
            anchor="start"
            color={colors.caution}
          >
            {t('chart.clamp', { diameter: display.rough(knee, 'length') })}
          </Label>
        </>
      )}
      <Stroke
        color={colors.accent}
        width={2.5}
        d={through([...flatTop, ...curve(knee, lastDiameter)])}
      />
      <Dots points={[now]} color={colors.text} size={11} />
      <Label
        x={labelBelow ? Math.max(now.x - 5, PLOT.left + 42) : now.x + 9}
        y={labelBelow ? now.y + 20 : now.y - 8}
        anchor={labelBelow ? 'end' : 'start'}
        color={colors.text}
        strong
      >
        {display.number(rpm, 'rpm')}
      </Label>
    </DiagramCard>
  );
}
