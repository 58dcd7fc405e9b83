// Each solver gives a list of triangles. Sides a, b and c lie opposite angles A, B and C, in degrees.
import { agrees, checkAgrees } from './spareValues';
import { asin, atan2, cos, exceeds, sin, tan } from '../numbers/maths';
import { atLeast, InputError } from '../text/messages';

const triangle = (sideA, sideB, sideC, angleA, angleB, angleC) => ({
  sideA,
  sideB,
  sideC,
  angleA,
  angleB,
  angleC,
  area: (sideA * sideB * sin(angleC)) / 2,
});

/** By the law of sines, from two angles and the ratio of any side to its angle's sine. */
function fromAngles(angleA, angleB, scaleOf) {
  if (!exceeds(180, angleA + angleB)) {
    throw new InputError('angleB', 'anglesTooLarge');
  }
  const angleC = 180 - angleA - angleB;
  const scale = scaleOf(angleC);
  return triangle(
    scale * sin(angleA),
    scale * sin(angleB),
    scale * sin(angleC),
    angleA,
    angleB,
    angleC,
  );
}

export function sss({ sideA: a, sideB: b, sideC: c }) {
  const [short, middle, long] = [a, b, c].sort((x, y) => x - y);
  if (!exceeds(short + middle, long)) {
    throw new InputError(undefined, 'impossible');
  }
  // Heron's formula, bracketed so that a needle-thin triangle keeps its digits.
  const fourAreas = Math.sqrt(
    (long + (middle + short)) *
      (short - (long - middle)) *
      (short + (long - middle)) *
      (long + (middle - short)),
  );
  const opposite = (side, x, y) => atan2(fourAreas, x * x + y * y - side * side);
  return [triangle(a, b, c, opposite(a, b, c), opposite(b, a, c), opposite(c, a, b))];
}

export function sas({ sideA: a, sideB: b, angleC }) {
  const [height, run] = [a * sin(angleC), b - a * cos(angleC)];
  const angleB = atan2(b * sin(angleC), a - b * cos(angleC));
  return [triangle(a, b, Math.hypot(height, run), atan2(height, run), angleB, angleC)];
}

export const asa = ({ angleA, angleB, sideC }) => [
  fromAngles(angleA, angleB, angleC => sideC / sin(angleC)),
];

export const aas = ({ angleA, angleB, sideA }) => [
  fromAngles(angleA, angleB, () => sideA / sin(angleA)),
];

export function ssa({ sideA, sideB, angleA }) {
  if (angleA >= 90 && !exceeds(sideA, sideB)) {
    throw new InputError('sideA', 'mustBeLongest');
  }
  const height = sideB * sin(angleA);
  // A side that is short by no more than a drawing's rounding just touches.
  if (height > sideA && !agrees(sideA, height, 'length')) {
    throw new InputError('sideA', 'cannotReach', { min: atLeast(height) });
  }
  const touches = angleA < 90 && !exceeds(sideA, height);
  const acute = touches ? 90 : asin(height / sideA);
  const anglesB = !touches && exceeds(sideB, sideA) ? [acute, 180 - acute] : [acute];
  return anglesB.flatMap(angleB => aas({ angleA, angleB, sideA }));
}

function legs({ sideA: a, sideB: b, sideC: c, angleA, angleB }) {
  if (a && b) {
    return [a, b];
  }
  if (c && (a || b)) {
    const leg = a ?? b;
    if (!exceeds(c, leg)) {
      throw new InputError('sideC', 'shortHypotenuse');
    }
    const other = Math.sqrt((c - leg) * (c + leg));
    return [a ?? other, b ?? other];
  }
  const angle = angleA ?? 90 - angleB;
  return c ? [c * sin(angle), c * cos(angle)] : [a ?? b * tan(angle), b ?? a / tan(angle)];
}

/** C is the right angle. Gives no triangle until there are two values with a side among them. */
export function right(given) {
  const count = ids => ids.filter(id => given[id]).length;
  const [sides, angles] = [
    ['sideA', 'sideB', 'sideC'],
    ['angleA', 'angleB'],
  ];
  if (count(sides) === 0 && count(angles) === 2) {
    throw new InputError(undefined, 'needsSide');
  }
  if (count(sides) + count(angles) < 2) {
    return [];
  }
  const [sideA, sideB] = legs(given);
  const [found] = sas({ sideA, sideB, angleC: 90 });
  sides.forEach(id => checkAgrees(id, given[id], found[id], 'length'));
  angles.forEach(id => checkAgrees(id, given[id], found[id], 'angle'));
  return [found];
}
