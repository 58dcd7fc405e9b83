import INCH_DRILLS from '../../constants/tables/inchDrills.json';
import { MM_PER_INCH } from '../../constants/units';
import { formatNumber } from '../numbers/formatNumber';
import { roundTo } from '../numbers/maths';

// A drill is its `diameter` in mm, and the `names` that follow that in each unit mode.

export const metricDrill = diameter => ({
  diameter,
  names: { inch: `${formatNumber(diameter, 0, 2)} mm` },
});

/** Stock drills go by 0.05 mm below 3 mm, by 0.1 up to 14, and by `largeStep` above. */
export const nearestMetricDrill = (diameter, largeStep) =>
  metricDrill(roundTo(diameter, diameter < 3 ? 0.05 : diameter > 14 ? largeStep : 0.1));

const inchDrill = (name, inches) => ({
  diameter: inches * MM_PER_INCH,
  names: { mm: name, inch: name },
});

/** A number or a letter from the table, or any fraction. */
export function namedInchDrill(wanted) {
  const [, whole, numerator, denominator] = wanted.match(/^(?:(\d+)-)?(\d+)\/(\d+)$/) ?? [];
  return denominator
    ? inchDrill(wanted, Number(whole ?? 0) + numerator / denominator)
    : inchDrill(...INCH_DRILLS.find(([name]) => name === wanted));
}

/** Past the table's end, drills go by 1/32 in. */
function largeInchDrill(inches) {
  const size = roundTo(inches, 1 / 32);
  const denominator = [1, 2, 4, 8, 16, 32].find(each => Number.isInteger(size * each));
  const fraction = denominator > 1 ? `-${(size % 1) * denominator}/${denominator}` : '';
  return inchDrill(Math.floor(size) + fraction, size);
}

export function nearestInchDrill(diameter) {
  const wanted = diameter / MM_PER_INCH;
  if (wanted > INCH_DRILLS.at(-1)[1]) {
    return largeInchDrill(wanted);
  }
  const miss = ([, inches]) => Math.abs(inches - wanted);
  // Of letter E and 1/4, which are one size, the later and commoner name wins.
  return inchDrill(...INCH_DRILLS.reduce((best, each) => (miss(each) <= miss(best) ? each : best)));
}
