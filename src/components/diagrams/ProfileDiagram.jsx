import { colors } from '../../constants/theme';
import { fitToBox } from '../../utils/geometry/fitToBox';
import { Axes, Dots, HEIGHT, Label, Stroke, through, WIDTH } from './canvas';
import { DiagramCard } from './DiagramCard';

const BOX = { x: 92, y: 62, width: 136, height: 86 };
const LINE_HEIGHT = 15;

function PointLabel({ name, point, at, left, above, display }) {
  const lines = [
    name,
    ...['x', 'z'].map(axis => axis.toUpperCase() + display.number(point[axis], 'coordinate')),
  ];
  const top = above ? at.y - 8 - 2 * LINE_HEIGHT : at.y + 18;
  return lines.map((line, index) => (
    <Label
      key={index}
      x={at.x + (left ? -8 : 8)}
      y={top + index * LINE_HEIGHT}
      anchor={left ? 'end' : 'start'}
      color={colors.text}
      strong={index === 0}
    >
      {line}
    </Label>
  ));
}

/** An arrowhead at `tip`, along the direction from `from` to `to`. */
function arrowhead(tip, from, to) {
  const heading = Math.atan2(to.y - from.y, to.x - from.x);
  const barb = turn => ({
    x: tip.x - 11 * Math.cos(heading + turn),
    y: tip.y - 11 * Math.sin(heading + turn),
  });
  return through([barb(0.5), tip, barb(-0.5)]);
}

/**
 * One move of a contour, in the half of the part above the axis, with the chuck at the left. With a
 * `centre` it is a fillet in an inside corner; without, a straight cut across an outside corner.
 */
export function ProfileDiagram({ start, end, centre, bore, display }) {
  const points = { start, end, ...(centre && { centre }) };
  const { placed, stretched } = fitToBox(
    Object.values(points).map(({ x, z }) => ({ x: z, y: x / 2 })),
    BOX,
    24,
  );
  const [from, to, middle] = placed;
  const [left, right] = from.x < to.x ? [from, to] : [to, from];
  const [solid, open] = bore ? [0, HEIGHT] : [HEIGHT, 0];
  const radius = right.x - left.x;
  const joint = middle ? `A${radius} ${radius} 0 0 ${bore ? 1 : 0} ` : 'L';
  const move = `${left.x} ${left.y}${joint}${right.x} ${right.y}`;
  const [outline, closing] = middle
    ? [`M${left.x} ${open}L${move}H${WIDTH}`, `V${solid}H0V${open}Z`]
    : [`M0 ${left.y}L${move}V${solid}`, 'H0Z'];

  const chord = { x: (from.x + to.x) / 2, y: (from.y + to.y) / 2 };
  const onArc = axis => middle[axis] + Math.SQRT2 * (chord[axis] - middle[axis]);
  const halfway = middle ? { x: onArc('x'), y: onArc('y') } : chord;

  return (
    <DiagramCard display={display} stretched={stretched}>
      <Stroke d={outline + closing} color="none" fill={colors.inset} />
      <Stroke d={outline} width={1.5} />
      {middle && <Stroke d={through([from, middle, to])} color={colors.border} dash="3 4" />}
      <Stroke d={`M${move}${arrowhead(halfway, from, to)}`} color={colors.accent} width={3} />
      <Dots points={placed} color={colors.text} size={8} />
      {Object.entries(points).map(([name, point], index) => (
        <PointLabel
          key={name}
          name={display.t(`points.${name}`)}
          point={point}
          at={placed[index]}
          left={placed[index] === left}
          above={(placed[index] !== right) !== bore}
          display={display}
        />
      ))}
      <Axes x={14} y={bore ? 38 : HEIGHT - 14} across="Z" up="X" />
    </DiagramCard>
  );
}
