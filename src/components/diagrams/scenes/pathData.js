// SVG path data from points in dp.

const at = ({ x, y }) => `${x.toFixed(1)} ${y.toFixed(1)}`;

/** A point with a `radius` is reached along an arc. */
export const through = points =>
  points
    .map((point, index) => {
      const { radius, clockwise } = point;
      const arc = radius && `A${at({ x: radius, y: radius })} 0 0 ${clockwise ? 1 : 0} `;
      return (index === 0 ? 'M' : arc || 'L') + at(point);
    })
    .join('');

/** Any number of dots as one path, which keeps 360 holes cheap. */
export const dots = points => points.map(point => `M${at(point)}h.01`).join('');

export const circle = ({ x, y }, radius) =>
  through([
    { x: x - radius, y },
    { x: x + radius, y, radius },
    { x: x - radius, y, radius },
  ]);

export const box = ({ x, y, width, height }) =>
  `M${at({ x, y })}h${width.toFixed(1)}v${height.toFixed(1)}h${(-width).toFixed(1)}Z`;

export const moved = ({ x, y }, dx, dy) => ({ x: x + dx, y: y + dy });

export const middle = (a, b) => ({ x: (a.x + b.x) / 2, y: (a.y + b.y) / 2 });

export const heading = (from, to) => Math.atan2(to.y - from.y, to.x - from.x);

export const toward = (point, angle, distance) =>
  moved(point, distance * Math.cos(angle), distance * Math.sin(angle));

export const arrowhead = (tip, angle, length = 7) =>
  through([toward(tip, angle + 0.4, -length), tip, toward(tip, angle - 0.4, -length)]);

export const arrow = (from, to) => through([from, to]) + arrowhead(to, heading(from, to));

export const doubleArrow = (from, to) => arrow(from, to) + arrowhead(from, heading(to, from));

/** The shorter arc round `corner`, between the directions to `a` and to `b`. */
export function angleMark(corner, a, b, radius) {
  const [first, second] = [heading(corner, a), heading(corner, b)];
  const clockwise = Math.sin(second - first) > 0;
  return through([
    toward(corner, first, radius),
    { ...toward(corner, second, radius), radius, clockwise },
  ]);
}
