// The defaults of release 0.1. They are written out here, since today's are free to change.
import { sizesOf } from '../../machining/threads';

function rpmFor(diameter, lead) {
  const rpm = Math.min(80000 / (Math.PI * diameter), lead ? 1200 / lead : Infinity);
  return Math.min(Math.max(10 * Math.floor(rpm / 10), 10), 1000);
}

function threadCuts(depth, firstCut = Math.min(depth / 3, 0.4)) {
  return {
    firstCut,
    smallestCut: Math.min(firstCut / 2, 0.08),
    finishAllowance: Math.min(depth / 10, 0.05),
    finishPasses: 2,
    pullOut: 0,
  };
}

function thread({ standard, size, side }, values) {
  const { major, pitch, e0, e1, l2 } =
    size === 'custom'
      ? { major: values.majorDiameter, pitch: values.pitch ?? 25.4 / values.tpi }
      : (['M', 'UN', 'NPT'].includes(standard) &&
          sizesOf(standard).find(row => row.size === size)) ||
        {};
  const step = standard === 'M' ? 1 : 25.4 / 20;
  const roundUp = length => step * Math.ceil(length / step - 1e-9);
  const length = values.length ?? l2 ?? roundUp(1.5 * major);
  const external = side !== 'internal';
  const depth = pitch * (l2 ? 0.8 : Math.sqrt(3) * (external ? 17 / 48 : 5 / 16));
  const outer = l2 ? Math.max(e0 + length / 16 + depth, major) : major;
  const inner = l2 ? e1 - length / 16 - depth : major - 2 * depth;
  return {
    length,
    startZ: roundUp(Math.max(2, 2 * pitch)),
    rpm: rpmFor(major, pitch),
    startX: external ? outer + Math.max(2, pitch) : inner - Math.min(1, inner / 10),
    ...threadCuts(depth),
  };
}

const templates = ({ cycle }, { startX, endX, lead, feed, threadDepth, firstCut }) =>
  cycle === 'g76'
    ? { ...threadCuts(threadDepth, firstCut), taper: 0, toolAngle: 60, rpm: rpmFor(endX, lead) }
    : { rpm: rpmFor(startX), firstBlock: 10, lastBlock: 20, finishFeed: feed };

const DEFAULTS = {
  thread,
  templates,
  chamfer: () => ({ startZ: 0, angle: 45 }),
  boltCircle: () => ({ centreX: 0, centreY: 0, startAngle: 0 }),
  tapDrill: () => ({ pointAngle: 118, allowance: 0, largeDrillStep: 0.1 }),
  weight: () => ({ quantity: 1 }),
};

/** The `choices`, `fields` and `defaults` that make a version 1 job give what it gave. */
export function version1Defaults(calcType, { choices, fields }) {
  const values = Object.fromEntries(
    Object.entries(fields).map(([id, entry]) => [id, entry?.value]),
  );
  const all = Object.keys(DEFAULTS).includes(calcType) ? DEFAULTS[calcType](choices, values) : {};
  const used = Object.entries(all)
    .filter(([id, value]) => values[id] === undefined && Number.isFinite(value))
    .map(([id, value]) => [id, Number(value.toPrecision(12))]);
  return {
    choices: calcType === 'thread' ? { class: 'basic' } : {},
    fields: calcType === 'cutting' ? { maxRpm: { ...fields.maxRpm, own: true } } : {},
    defaults: Object.fromEntries(used),
  };
}
