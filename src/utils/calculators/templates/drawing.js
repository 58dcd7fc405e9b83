import { roughingPasses } from '../../geometry/roughingPasses';
import { cornersOf, profileOf } from './profile';
import { roughingOf } from './roughing';

// More than this would draw as a solid block.
const DRAWN_PASSES = 24;
const STEP = { endZ: -30, startZ: 4, depth: 2 };
const EXAMPLES = {
  od: { ...STEP, startX: 52, endX: 36 },
  bore: { ...STEP, startX: 24, endX: 40 },
  thread: { ...STEP, startX: 28, endX: 16, threadDepth: 2.5, taper: 0 },
};

const startDimensions = at => [
  { id: 'startX', type: 'point', at },
  { id: 'startZ', type: 'z', at },
];

const endDimensions = (at, front) => [
  { id: 'endX', type: 'diameter', at: { x: at.x, z: (at.z + front) / 2 } },
  { id: 'endZ', type: 'z', at },
];

function withStock(values, part, tip) {
  const { startX, startZ, depth, side } = values;
  const known = startX !== undefined && startZ !== undefined;
  const start = known ? { x: startX, z: startZ } : undefined;
  const passes =
    known && depth && tip ? roughingPasses(roughingOf(values, tip), DRAWN_PASSES).passes : [];
  return {
    kind: 'contour',
    bore: side === 'bore',
    outline: known ? [...part, { x: startX, z: part.at(-1).z }] : part,
    fromFace: true,
    path: part,
    start,
    passes,
    dimensions: [
      ...(known ? startDimensions(start) : []),
      ...(passes.length > 0 ? [{ id: 'depth', type: 'slope', ...passes.at(-1) }] : []),
    ],
  };
}

function drawStep(values) {
  const end = { x: values.endX, z: values.endZ };
  const front = values.startZ > 0 && end.z < 0 ? 0 : values.startZ;
  const drawing = withStock(values, [{ x: end.x, z: front }, end], [end]);
  return { ...drawing, dimensions: [...drawing.dimensions, ...endDimensions(end, front)] };
}

/** A list is drawn as far as it makes sense, from its first point. Its rows' sharp corners are marked. */
function drawPoints(values) {
  const { corners } = cornersOf(values);
  if (corners.length === 0) {
    return undefined;
  }
  const { part = corners.map(({ x, z }) => ({ x, z })), tip } = profileOf(values);
  return {
    ...withStock(values, part, tip),
    rows: corners.map((at, index) => ({ id: `point-${index + 1}`, at })),
  };
}

function drawThread({ startX, startZ, endX, endZ, threadDepth, taper }) {
  const bore = startX < endX;
  const [start, end] = [
    { x: startX, z: startZ },
    { x: endX, z: endZ },
  ];
  const rootAt = z => ({ x: endX + (2 * taper * (z - endZ)) / (startZ - endZ), z });
  const crestAt = z => ({ x: rootAt(z).x + (bore ? -2 : 2) * threadDepth, z });
  const front = startZ > 0 && endZ < 0 ? 0 : startZ;
  return {
    kind: 'contour',
    bore,
    outline: [crestAt(front), crestAt(endZ)],
    fromFace: true,
    stretches: true,
    path: [start, rootAt(startZ), end, { x: startX, z: endZ }],
    dimensions: [
      ...startDimensions(start),
      ...endDimensions(end, endZ + (front - endZ) / 2),
      { id: 'threadDepth', type: 'slope', from: crestAt(front), to: crestAt(endZ) },
    ],
  };
}

export function draw(values, solved) {
  const { cycle, side, profile } = values;
  if (cycle === 'g76') {
    return drawThread(solved ?? EXAMPLES.thread);
  }
  const example = () => drawStep({ ...EXAMPLES[side ?? 'od'], cycle, side });
  if (profile === 'points') {
    return drawPoints(values) ?? example();
  }
  return solved ? drawStep(solved) : example();
}
