import { colors } from '../../constants/theme';
import { clamp } from '../../utils/numbers/maths';
import { Axes, Dots, HEIGHT, Label, Stroke, WIDTH } from './canvas';
import { DiagramCard } from './DiagramCard';

const MIDDLE = { x: WIDTH / 2, y: HEIGHT / 2 - 2 };
const RADIUS = 76;
const MOST_LABELS = 12;

const CIRCLE = `M${MIDDLE.x - RADIUS} ${MIDDLE.y}a${RADIUS} ${RADIUS} 0 1 0 ${2 * RADIUS} 0a${RADIUS} ${RADIUS} 0 1 0 ${-2 * RADIUS} 0`;
const CROSS = `M${MIDDLE.x - RADIUS} ${MIDDLE.y}h${2 * RADIUS}M${MIDDLE.x} ${MIDDLE.y - RADIUS}v${2 * RADIUS}`;

export function HolesDiagram({ holes, centre, radius, display }) {
  const place = ({ x, y }, drawn = RADIUS) => ({
    x: MIDDLE.x + ((x - centre.x) / radius) * drawn,
    y: MIDDLE.y - ((y - centre.y) / radius) * drawn,
  });
  // Among many holes, four numbers show the start and the direction.
  const every = holes.length > MOST_LABELS ? Math.ceil(holes.length / 4) : 1;
  return (
    <DiagramCard display={display}>
      <Stroke d={CIRCLE + CROSS} color={colors.border} dash="10 4 1 4" />
      <Dots points={holes.map(hole => place(hole))} size={clamp(300 / holes.length, 2, 14)} />
      {holes
        .filter((_, index) => index % every === 0)
        .map(hole => {
          const { x, y } = place(hole, RADIUS + 18);
          return (
            <Label key={hole.hole} x={x} y={y + 4} color={colors.text} strong={hole.hole === 1}>
              {hole.hole}
            </Label>
          );
        })}
      <Axes x={14} y={HEIGHT - 14} across="X" up="Y" />
    </DiagramCard>
  );
}
