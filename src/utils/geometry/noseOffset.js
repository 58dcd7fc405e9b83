// The path of a nose's centre along pieces, which are lines {from, to, heading} or arcs
// {from, to, centre, radius, concave}. See contour.js.
import { along, NOISE, outward } from './vectors';

/** It grows along any contour that does not turn back. */
const progress = ({ z, r }) => r - z;

function offsetArc({ from, to, centre, radius, concave }, nose) {
  const offset = radius + (concave ? -nose : nose);
  const moved = ({ z, r }) => ({
    z: centre.z + ((z - centre.z) * offset) / radius,
    r: centre.r + ((r - centre.r) * offset) / radius,
  });
  return { from: moved(from), to: moved(to), centre, radius: offset, concave, joinsNext: true };
}

/** At a sharp outside corner it is lengthened to meet its neighbour. The two end lines have no end. */
function offsetLine({ from, to, heading }, before, after, nose) {
  const turnTo = (first, second) =>
    first.radius || second.radius ? 0 : second.heading - first.heading;
  const extension = turn => nose * Math.tan(Math.max(0, -turn) / 2);
  const turnAtEnd = after ? turnTo({ heading }, after) : 0;
  const back = before ? extension(turnTo(before, { heading })) : 4 * nose;
  return {
    from: along(outward(from, heading, nose), heading, -back),
    to: along(outward(to, heading, nose), heading, after ? extension(turnAtEnd) : 4 * nose),
    heading,
    joinsNext: turnAtEnd < NOISE,
  };
}

function linesCross(a, b) {
  const sine = Math.sin(b.heading - a.heading);
  const gap =
    (b.from.z - a.from.z) * Math.sin(b.heading) + (b.from.r - a.from.r) * Math.cos(b.heading);
  return Math.abs(sine) < NOISE / 2 ? [] : [along(a.from, a.heading, -gap / sine)];
}

function lineCrossesCircle({ from, heading }, { centre, radius }) {
  const [z, r] = [centre.z - from.z, centre.r - from.r];
  const nearest = r * Math.sin(heading) - z * Math.cos(heading);
  const aside = r * Math.cos(heading) + z * Math.sin(heading);
  const half = Math.sqrt(radius ** 2 - aside ** 2);
  return half >= 0 ? [nearest - half, nearest + half].map(at => along(from, heading, at)) : [];
}

function circlesCross(a, b) {
  const [z, r] = [b.centre.z - a.centre.z, b.centre.r - a.centre.r];
  const share = (1 + (a.radius ** 2 - b.radius ** 2) / (z * z + r * r)) / 2;
  const chord = {
    from: { z: a.centre.z + z * share, r: a.centre.r + r * share },
    heading: Math.atan2(z, r),
  };
  return lineCrossesCircle(chord, a);
}

function holds({ from, to, centre, concave }, point) {
  const at = progress(point);
  const onRightHalf = !centre || point.z + point.r < centre.z + centre.r === concave;
  return onRightHalf && at >= progress(from) - NOISE && at <= progress(to) + NOISE;
}

function crossings(a, b) {
  const [line, other] = a.centre ? [b, a] : [a, b];
  const cross = line.centre ? circlesCross : other.centre ? lineCrossesCircle : linesCross;
  return cross(line, other).filter(point => holds(a, point) && holds(b, point));
}

/** Where the nose, running along `piece`, first touches a later one, and which that is. */
function firstTouch(offsets, index, piece, nose) {
  let first;
  for (let later = index + (piece.joinsNext ? 2 : 1); later < offsets.length; later++) {
    if (
      progress(offsets[later].from) > progress(piece.to) + 4 * nose &&
      later < offsets.length - 1
    ) {
      break;
    }
    for (const point of crossings(piece, offsets[later])) {
      if (!first || progress(point) < progress(first.point) - NOISE) {
        first = { point, later };
      }
    }
  }
  return first;
}

/** Pieces that the nose cannot reach, as in a step lower than itself, are left out. */
export function offsetPieces(pieces, nose) {
  const offsets = pieces.map((piece, index) =>
    piece.radius
      ? offsetArc(piece, nose)
      : offsetLine(piece, pieces[index - 1], pieces[index + 1], nose),
  );
  const path = [];
  let [index, from] = [0, offsets[0].from];
  while (index < offsets.length) {
    const piece = { ...offsets[index], from };
    const touch = firstTouch(offsets, index, piece, nose);
    from = touch?.point ?? piece.to;
    path.push({ ...piece, to: from });
    index = touch?.later ?? index + 1;
  }
  return path;
}
