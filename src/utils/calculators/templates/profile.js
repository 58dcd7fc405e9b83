// The list of points, from its rows to the contour that they describe.
import { diameterField, field, list, zField } from '../../form/declare';
import { memoize } from '../../form/memoize';
import { contourOf } from '../../geometry/contour';
import { solveRows } from '../../geometry/profileRows';
import { LEAST_PROFILE_X } from '../../machining/slips';
import { exceeds, same } from '../../numbers/maths';
import { amount, atLeast, InputError, orError } from '../../text/messages';

const COLUMN_AT_FAULT = { turnsBackInZ: 'z', turnsBackInX: 'x', samePoint: 'z' };
// Long enough for any corner, where nothing else ends a face.
const OPEN_FACE = 1e4;

export const POINTS = list(
  'points',
  'point',
  [
    diameterField('x', { symbol: 'X', min: LEAST_PROFILE_X, repeats: true }),
    zField('z', { repeats: true }),
    field('corner', 'length', { min: 0 }),
    field('angle', 'angle', { symbol: 'A', min: 0, max: 90 }),
  ],
  {
    min: 2,
    max: 50,
    rowOptions: ['r', 'c'],
    // An angle is rare enough to be tapped, and a corner needs a point.
    skips: ({ x, z, angle }, column) =>
      (column === 'angle' && angle === undefined) ||
      (column === 'corner' && x === undefined && z === undefined),
  },
);

function refuse(index, column, key, params) {
  const waitFor = key === 'rowTooLittle' ? 'leaving' : undefined;
  throw new InputError(`point-${index + 1}-${column}`, key, params, waitFor);
}

/** The sharp `corners` as far as the rows make sense, and the `error` of the row that does not. */
export const cornersOf = memoize(({ points, side }) => {
  const corners = [];
  const { error } = orError(
    () => solveRows(points, { bore: side === 'bore', refuse }, corners) ?? {},
  );
  return { corners, error };
});

/** On square steps alone, the tip's points are the part's own for any nose. */
export const hasSlopeOrArc = values =>
  cornersOf(values).corners.some(
    ({ x, z, radius, chamfer }, index, all) =>
      radius || chamfer || (index > 0 && !same(x, all[index - 1].x) && !same(z, all[index - 1].z)),
  );

function checkStart(corners, { startX, startZ, side }) {
  const outward = side === 'bore' ? -1 : 1;
  const inside = corners.findIndex(({ x }) => outward * x >= outward * startX || same(x, startX));
  if (inside >= 0) {
    refuse(inside, 'x', side === 'bore' ? 'startOutsideBore' : 'startInsidePart', {
      x: amount(startX),
    });
  }
  if (exceeds(corners[0].z, startZ)) {
    refuse(0, 'z', 'startBehindPoint', { z: amount(startZ) });
  }
}

function traceProfile(values) {
  const { startX, noseRadius, side } = values;
  const { corners, error } = cornersOf(values);
  if (error) {
    throw error;
  }
  const bore = side === 'bore';
  const least = bore ? 0 : LEAST_PROFILE_X;
  const past = corners.findIndex(({ x }) => exceeds(least, x));
  if (past >= 0) {
    refuse(past, 'x', 'atLeast', { min: atLeast(least) });
  }
  checkStart(corners, values);
  const [first, last] = [corners[0], corners.at(-1)];
  // A face comes before the first point, and another leads from the last to the start.
  const before = { x: bore ? first.x + OPEN_FACE : Math.min(0, first.x - 0.001), z: first.z };
  const after = { x: startX ?? last.x + (bore ? -OPEN_FACE : OPEN_FACE), z: last.z };
  return contourOf([before, ...corners, after], {
    bore,
    noseRadius,
    refuse: (index, key, params) =>
      refuse(Math.min(index, corners.length) - 1, COLUMN_AT_FAULT[key] ?? 'corner', key, params),
  });
}

/** The `part`'s path and the `tip`'s, or an `error`. The drawing and the program share one tracing. */
export const profileOf = memoize(values => orError(() => traceProfile(values)));
