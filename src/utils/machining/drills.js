import { MM_PER_INCH } from '../../constants/quantities';
import INCH_DRILLS from '../../constants/tables/inchDrills.json';
import { formatNumber } from '../numbers/formatNumber';
import { roundWhole } from '../numbers/maths';

// A drill is its `diameter` in mm, and the `names` that follow that in each unit mode.

export const metricDrill = diameter => ({
  diameter,
  names: { inch: `${formatNumber(diameter, 0, 2)} mm` },
});

export function nearestMetricDrill(diameter) {
  const stepsPerMm = diameter < 3 ? 20 : 10;
  return metricDrill(roundWhole(diameter * stepsPerMm) / stepsPerMm);
}

const inchDrill = ([name, inches]) => ({
  diameter: inches * MM_PER_INCH,
  names: { mm: name, inch: name },
});

export const namedInchDrill = wanted => inchDrill(INCH_DRILLS.find(([name]) => name === wanted));

export function nearestInchDrill(diameter) {
  const miss = ([, inches]) => Math.abs(inches * MM_PER_INCH - diameter);
  // Of letter E and 1/4, which are one size, the later and commoner name wins.
  return inchDrill(INCH_DRILLS.reduce((best, drill) => (miss(drill) <= miss(best) ? drill : best)));
}
