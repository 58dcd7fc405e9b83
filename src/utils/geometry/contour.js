// Lines with a radius or a chamfer between any two, and the path of a tool's tip along them.
// Inside, a point is {z, r}. A bore's r is negated, so that its material too lies below the contour.
import { atMost } from '../text/messages';
import { offsetPieces } from './noseOffset';
import { along, headingOf, NOISE, outward } from './vectors';

/**
 * @typedef {{x: number, z: number, radius?: number, clockwise?: boolean}[]} Path
 * Points in the order cut, with x a diameter. A point with a `radius` is reached along an arc.
 */

function legsBetween(points, refuse) {
  return points.slice(1).map((to, index) => {
    const from = points[index];
    if (to.z > from.z + NOISE || to.r < from.r - NOISE) {
      refuse(index + 1, to.z > from.z + NOISE ? 'turnsBackInZ' : 'turnsBackInX');
    }
    const length = Math.hypot(to.z - from.z, to.r - from.r);
    if (length <= NOISE) {
      refuse(index + 1, 'samePoint');
    }
    return { heading: headingOf(from, to), length };
  });
}

/** How far each corner's radius or chamfer reaches along its two legs. */
function reachesOf(corners, legs, refuse) {
  const reaches = corners.map(() => 0);
  corners.forEach(({ radius, chamfer }, index) => {
    if (!radius && !chamfer) {
      return;
    }
    const [before, after] = [legs[index - 1], legs[index]];
    const turn = Math.abs(after.heading - before.heading);
    if (turn < NOISE) {
      refuse(index, 'noCorner');
    }
    const perSize = radius ? Math.tan(turn / 2) : 1;
    const room = Math.min(before.length - reaches[index - 1], after.length);
    reaches[index] = (radius ?? chamfer) * perSize;
    if (reaches[index] > room + NOISE) {
      refuse(index, 'cornerTooLarge', { max: atMost(Math.max(0, room) / perSize) });
    }
  });
  return reaches;
}

function cornerPiece({ radius }, from, to, before, after) {
  if (!radius) {
    return { from, to, heading: (before.heading + after.heading) / 2 };
  }
  const concave = after.heading > before.heading;
  const centre = outward(from, before.heading, concave ? radius : -radius);
  return { from, to, radius, centre, concave };
}

/** The path from where it leaves the first piece to where it meets the last. */
function pathOf(pieces, side, shift = 0) {
  const pointOf = ({ r, z }) => ({ x: 2 * side * (r - shift) + 0, z: z - shift });
  const moves = pieces
    .slice(1, -1)
    .filter(({ from, to }) => Math.hypot(to.z - from.z, to.r - from.r) > NOISE)
    .map(({ to, radius, centre, concave }) =>
      radius
        ? { ...pointOf(to), radius, clockwise: concave === side > 0, centre: pointOf(centre) }
        : pointOf(to),
    );
  return [pointOf(pieces[0].to), ...moves];
}

/**
 * `corners` are the drawing's sharp ones toward the chuck, each `{x, z, radius?, chamfer?}`. The first
 * and last only say where the contour comes from and goes to. `refuse(index, key, params)` throws.
 * Gives the `part`'s path, and that of the tool's imaginary `tip`: tip 3 outside, and 2 in a bore.
 */
export function contourOf(corners, { bore, noseRadius = 0, refuse }) {
  const side = bore ? -1 : 1;
  const points = corners.map(({ x, z }) => ({ r: (side * x) / 2, z }));
  const legs = legsBetween(points, refuse);
  const reaches = reachesOf(corners, legs, refuse);
  const pieces = [];
  legs.forEach((leg, index) => {
    const from = along(points[index], leg.heading, reaches[index]);
    if (reaches[index] > 0) {
      const piece = cornerPiece(corners[index], pieces.at(-1).to, from, legs[index - 1], leg);
      if (piece.concave && piece.radius < noseRadius - NOISE) {
        refuse(index, 'smallerThanNose');
      }
      pieces.push(piece);
    }
    const to = along(points[index + 1], leg.heading, -reaches[index + 1]);
    pieces.push({ from, to, heading: leg.heading });
  });
  const part = pathOf(pieces, side);
  return {
    part,
    tip: noseRadius > 0 ? pathOf(offsetPieces(pieces, noseRadius), side, noseRadius) : part,
  };
}

/** The same path, cut from its other end. */
export const reversed = path =>
  path
    .map(({ x, z }, index) => {
      const { radius, clockwise, centre } = path[index + 1] ?? {};
      return radius ? { x, z, radius, clockwise: !clockwise, centre } : { x, z };
    })
    .reverse();

const ARC_STEPS = 6;

/** A path as points alone, with each arc in short lines. */
export function flattened(path) {
  const points = [];
  path.forEach((point, index) => {
    const { radius, centre } = point;
    for (let step = 1; radius && step < ARC_STEPS; step++) {
      const [from, share] = [path[index - 1], step / ARC_STEPS];
      const x = from.x + (point.x - from.x) * share - centre.x;
      const z = from.z + (point.z - from.z) * share - centre.z;
      const scale = radius / Math.hypot(x / 2, z);
      points.push({ x: centre.x + x * scale, z: centre.z + z * scale });
    }
    points.push(point);
  });
  return points;
}
