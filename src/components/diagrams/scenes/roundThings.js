import { clamp } from '../../../utils/numbers/maths';
import {
  angleMark,
  arrow,
  box,
  circle,
  dots,
  doubleArrow,
  moved,
  through,
  toward,
} from './pathData';

const radians = degrees => (-degrees * Math.PI) / 180;

const centred = ({ width, height }) => ({
  centre: { x: width / 2, y: height / 2 },
  radius: height / 2 - 11,
});

/** The labels stand left and right of the circle, where a low picture has room. */
export function holesScene({ holes, startAngle }, size) {
  const { centre, radius } = centred(size);
  const at = index => toward(centre, radians(startAngle + (360 * index) / holes), radius);
  const aside = (side, y) => [{ x: centre.x + side * (radius + 14), y: centre.y + y, side }];
  const [across, up] = [
    arrow(moved(centre, -radius, 0), moved(centre, radius + 10, 0)),
    arrow(moved(centre, 0, radius), moved(centre, 0, -radius - 10)),
  ];
  const pattern = dots(Array.from({ length: holes }, (_, index) => at(index)));
  return {
    paths: { guide: circle(centre, radius), dots: pattern, outline: through([centre, at(0)]) },
    dotSize: clamp((4 * radius) / holes, 2, 12),
    dimensions: [
      { id: 'holes', quiet: true, d: circle(at(0), 9), spots: aside(-1, -22) },
      { id: 'pcd', quiet: true, d: circle(centre, radius), spots: aside(-1, 0) },
      { id: 'centreX', d: across, spots: aside(1, 0) },
      { id: 'centreY', d: up, spots: aside(1, 22) },
      {
        id: 'startAngle',
        d: angleMark(centre, moved(centre, 1, 0), at(0), radius / 2),
        spots: aside(1, -22),
      },
    ],
  };
}

/** A shape in the bar that it can be cut from. */
export function polygonScene({ sides, width, height }, size) {
  const { centre, radius } = centred(size);
  const scene = (outline, dimensions) => ({
    paths: { part: outline, outline, guide: circle(centre, radius) },
    dimensions,
  });
  const left = [{ ...moved(centre, -radius - 8, 0), side: -1 }];
  const right = [{ ...moved(centre, radius + 8, 0), side: 1 }];
  if (!sides) {
    const [x, y] = [width, height].map(each => (radius * each) / Math.hypot(width, height));
    return scene(box({ ...moved(centre, -x, -y), width: 2 * x, height: 2 * y }), [
      {
        id: 'width',
        d: doubleArrow(moved(centre, -x, y / 3), moved(centre, x, y / 3)),
        spots: left,
      },
      {
        id: 'height',
        d: doubleArrow(moved(centre, x / 3, -y), moved(centre, x / 3, y)),
        spots: right,
      },
    ]);
  }
  const corners = Array.from({ length: sides }, (_, index) =>
    toward(centre, Math.PI / 2 + ((2 * index + 1) * Math.PI) / sides, radius),
  );
  const inner = radius * Math.cos(Math.PI / sides);
  const flats = doubleArrow(moved(centre, 0, -inner), moved(centre, 0, inner));
  const outline = `${through(corners)}Z`;
  return scene(outline, [
    { id: 'sides', quiet: true, d: outline, spots: left },
    { id: 'acrossFlats', d: flats + (sides % 2 ? circle(centre, inner) : ''), spots: right },
  ]);
}
