// Any turned contour, in the half of the part above the axis, with the chuck at the left.
import { fitToBox } from '../../../utils/geometry/fitToBox';
import {
  angleMark,
  arrow,
  arrowhead,
  circle,
  dots,
  doubleArrow,
  heading,
  middle,
  moved,
  through,
  toward,
} from './pathData';
import { beside } from './placeLabels';

const FAR = 2000;
const ROOM_FOR_DIAMETERS = 10;
// A long profile has too many tangent points to mark.
const MOST_DOTS = 12;

/** Each takes its points in dp. `open` is 1 if the air is below the contour, and -1 if above. */
const DIMENSIONS = {
  diameter({ at }, { floor }) {
    const foot = { x: at.x, y: Math.max(floor, at.y) };
    return { d: arrow(foot, at), spots: beside(middle(moved(at, 0, 8), foot), 3).reverse() };
  },
  z({ at }, { open, height }) {
    const end = { x: at.x, y: open > 0 ? height - 3 : 3 };
    return { d: through([at, end]), spots: beside(moved(end, 0, -open * 7), 3) };
  },
  length({ from, to }, { open }) {
    const y = (open > 0 ? Math.max(from.y, to.y) : Math.min(from.y, to.y)) + open * 10;
    const [a, b] = [
      { x: from.x, y },
      { x: to.x, y },
    ];
    return { d: through([from, a]) + through([to, b]) + doubleArrow(a, b), spots: [middle(a, b)] };
  },
  height({ from, to }) {
    const [a, b] = [moved(from, 14, 0), { x: from.x + 14, y: to.y }];
    return {
      d: through([from, a]) + through([to, b]) + doubleArrow(a, b),
      spots: beside(middle(a, b)),
    };
  },
  radius({ from, to }, { open }) {
    const chord = middle(from, to);
    const sag =
      to.radius -
      Math.sqrt(Math.max(0, to.radius ** 2 - ((to.x - from.x) ** 2 + (to.y - from.y) ** 2) / 4));
    const onArc = toward(chord, heading(from, to) + (to.clockwise ? -1 : 1) * (Math.PI / 2), sag);
    const tail = moved(onArc, 24, open * 20);
    return { d: arrow(tail, onArc), spots: beside(tail, 2) };
  },
  angle({ from, to }) {
    const level = moved(from, to.x > from.x ? 44 : -44, 0);
    const spot = { ...moved(level, 0, to.y > from.y ? -9 : 9), side: to.x > from.x ? -0.5 : 0.5 };
    return { d: through([from, level]) + angleMark(from, level, to, 32), spots: [spot] };
  },
  slope: ({ from, to }, { open }) => ({
    d: through([from, to]),
    spots: [moved(middle(from, to), 0, -open * 12)],
  }),
  point: ({ at }, { open }) => ({
    d: circle(at, 4),
    spots: [...beside(at, 8), moved(at, 0, open * 14)],
  }),
};

/** The outline's ends run on, out of the picture. One `fromFace` starts at the part's end instead. */
function partEdges(points, { fromFace }, solid) {
  const [first, last] = [points[0], points.at(-1)];
  const lead = fromFace ? { x: first.x, y: solid } : toward(first, heading(points[1], first), FAR);
  const tail = fromFace ? { x: -1, y: last.y } : toward(last, heading(points.at(-2), last), FAR);
  const far = fromFace ? solid : Math.sign(solid - 1) * FAR;
  const outline = through([lead, ...points, tail]);
  return { outline, part: `${outline}H${-FAR}V${far}H${lead.x.toFixed(1)}Z` };
}

export function contourScene(drawing, { width, height }) {
  const { bore, outline, path, start, passes = [], rows = [], dimensions, stretches } = drawing;
  const model = ({ x, z }) => ({ x: z, y: x / 2 });
  const margin = { x: 46, y: height < 120 ? 16 : 26 };
  const { place, scale, stretched } = fitToBox(
    [...outline, ...path, ...(start ? [start] : [])].map(model),
    {
      ...margin,
      width: width - 2 * margin.x,
      height: height - 2 * margin.y - (drawing.fromFace ? 0 : ROOM_FOR_DIAMETERS),
    },
    stretches ? Math.min(36, height / 3) : 0,
  );
  const inDp = point =>
    point.radius
      ? { ...place(model(point)), radius: point.radius * scale, clockwise: point.clockwise }
      : place(model(point));
  const axis = inDp({ x: 0, z: 0 }).y;
  const floor = drawing.fromFace && !stretched ? Math.min(axis, height) : height;
  const [edge, moves] = [outline.map(inDp), path.map(inDp)];
  const frame = { open: bore ? 1 : -1, floor, height };
  const [before, last] = moves.slice(-2);
  const endsStraight = last && !last.radius;
  return {
    stretched,
    airBelow: bore,
    paths: {
      ...partEdges(edge, drawing, bore ? -1 : floor + 1),
      stock: start && `${through([{ x: edge[0].x, y: edge.at(-1).y }, ...edge])}Z`,
      guide: floor < height ? `M0 ${floor.toFixed(1)}H${width}` : '',
      passes: passes.map(({ from, to }) => through([inDp(from), inDp(to)])).join(''),
      path:
        through(moves) +
        (endsStraight && !start
          ? arrowhead(
              toward(middle(before, last), heading(before, last), 5),
              heading(before, last),
              10,
            )
          : ''),
      dots: moves.length > MOST_DOTS ? '' : dots(moves),
    },
    dimensions: dimensions.map(({ id, type, ...points }) => ({
      id,
      ...DIMENSIONS[type](
        Object.fromEntries(Object.entries(points).map(([name, point]) => [name, inDp(point)])),
        frame,
      ),
    })),
    rowMark(rowId) {
      const index = rows.findIndex(({ id }) => id === rowId);
      // A row that gives no point yet is marked at the last one that does.
      const row = rows[index] ?? rows.at(-1);
      const at = row && inDp({ x: row.at.x, z: row.at.z });
      return (
        row && { d: circle(at, 7), spots: [moved(at, 12, frame.open * 14), ...beside(at, 10)] }
      );
    },
  };
}
