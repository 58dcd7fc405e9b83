import { colors } from '../../constants/theme';
import { fitToBox } from '../../utils/geometry/fitToBox';
import { cos, sin } from '../../utils/numbers/maths';
import { HEIGHT, Label, Stroke, through, WIDTH } from './canvas';
import { DiagramCard } from './DiagramCard';

const BOX = { x: 36, y: 30, width: WIDTH - 72, height: HEIGHT - 64 };
const GAP = 14;

/** The point `GAP` from `point`, in the direction (dx, dy). */
function beside(point, dx, dy) {
  const length = Math.hypot(dx, dy) || 1;
  return { x: point.x + (GAP * dx) / length, y: point.y + (GAP * dy) / length + 4 };
}

/** Side b lies along the bottom, from A to C. A second answer differs only in where B is. */
export function TriangleDiagram({ answers, display }) {
  const cornersB = answers.map(({ sideC, angleA }) => ({
    x: sideC * cos(angleA),
    y: sideC * sin(angleA),
  }));
  const { placed, stretched } = fitToBox(
    [{ x: 0, y: 0 }, { x: answers[0].sideB, y: 0 }, ...cornersB],
    BOX,
    56,
  );
  const [A, C, B, secondB] = placed;
  const middle = { x: (A.x + B.x + C.x) / 3, y: (A.y + B.y + C.y) / 3 };
  const atCorner = point => beside(point, point.x - middle.x, point.y - middle.y);
  const atSide = (from, to) =>
    beside({ x: (from.x + to.x) / 2, y: (from.y + to.y) / 2 }, to.y - from.y, from.x - to.x);
  return (
    <DiagramCard display={display} stretched={stretched}>
      <Stroke
        d={`${through([A, B, C])}Z`}
        color={colors.accent}
        width={2}
        fill={colors.accentSurface}
      />
      {answers[0].angleC === 90 && (
        <Stroke d={`M${C.x - 10} ${C.y}v-10h10`} color={colors.accent} />
      )}
      {secondB && (
        <>
          <Stroke d={through([secondB, C])} width={1.5} dash="5 5" />
          <Label {...beside(secondB, B.y - A.y, A.x - B.x)} color={colors.text} strong>
            B₂
          </Label>
        </>
      )}
      {Object.entries({ A, B, C }).map(([name, point]) => (
        <Label key={name} {...atCorner(point)} color={colors.text} strong>
          {name}
        </Label>
      ))}
      {Object.entries({ c: atSide(A, B), a: atSide(B, C), b: atSide(C, A) }).map(
        ([name, point]) => (
          <Label key={name} {...point} color={colors.accent} strong>
            {name}
          </Label>
        ),
      )}
    </DiagramCard>
  );
}
