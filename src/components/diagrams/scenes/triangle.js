import { fitToBox } from '../../../utils/geometry/fitToBox';
import { cos, sin } from '../../../utils/numbers/maths';
import { angleMark, heading, middle, through, toward } from './pathData';

/** A spot just off `point`, in the direction of `angle`. */
const off = (point, angle) => ({
  ...toward(point, angle, 9),
  side: Math.round(1.4 * Math.cos(angle)),
});

/** Side b lies along the bottom, from A to C. A second answer differs only in where B is. */
export function triangleScene({ answers }, { width, height }) {
  const cornersB = answers.map(({ sideC, angleA }) => ({
    x: sideC * cos(angleA),
    y: sideC * sin(angleA),
  }));
  const corners = [{ x: 0, y: 0 }, { x: answers[0].sideB, y: 0 }, ...cornersB];
  const box = { x: 56, y: 17, width: width - 112, height: height - 36 };
  const { place, stretched } = fitToBox(corners, box, 44);
  const [A, C, B, secondB] = corners.map(place);
  const centre = { x: (A.x + B.x + C.x) / 3, y: (A.y + B.y + C.y) / 3 };
  const side = (id, name, from, to) => ({
    id,
    name,
    quiet: true,
    d: through([from, to]),
    spots: [off(middle(from, to), heading(from, to) - Math.PI / 2)],
  });
  const angle = (id, name, corner, a, b) => ({
    id,
    name,
    quiet: true,
    d: angleMark(corner, a, b, 18),
    spots: [off(corner, heading(centre, corner))],
  });
  const outline = `${through([A, B, C])}Z`;
  return {
    stretched,
    paths: {
      part: outline,
      outline: outline + (answers[0].angleC === 90 ? `M${C.x - 9} ${C.y}v-9h9` : ''),
      guide: secondB ? through([secondB, C]) : '',
    },
    dimensions: [
      angle('angleA', 'A', A, B, C),
      angle('angleB', 'B', B, A, C),
      angle('angleC', 'C', C, A, B),
      side('sideA', 'a', B, C),
      side('sideB', 'b', C, A),
      side('sideC', 'c', A, B),
      ...(secondB
        ? [{ id: 'second', name: 'B₂', d: '', spots: [off(secondB, heading(A, B) - Math.PI / 2)] }]
        : []),
    ],
  };
}
