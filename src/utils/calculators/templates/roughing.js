import { choice, diameterField, field, is, only, underMore, zField } from '../../form/declare';
import { movesProgram, operation } from '../../gcode/operations';
import { reversed } from '../../geometry/contour';
import { roughingTime } from '../../machining/cuttingTime';
import { startingRpm } from '../../machining/cycleDefaults';
import {
  checkAgainstMachine,
  checkCornerZ,
  checkDepthOfCut,
  checkFeed,
  checkSpindleRpm,
  checkStartZ,
  LEAST_PROFILE_X,
  withinSpindle,
} from '../../machining/slips';
import { exceeds } from '../../numbers/maths';
import { roundLength } from '../../numbers/units';
import { maxRpmField } from '../../settings/machineForm';
import { justUnder, message, refuseIf } from '../../text/messages';
import { noseRadiusField } from '../shared/corner';
import { checkSpeedRange, speedMaterialPicker } from '../shared/materialInputs';
import { hasSlopeOrArc, POINTS, profileOf } from './profile';

const BLOCK_NUMBER = { min: 1, max: 99999 };
const POINT_COLUMNS = [
  { id: 'number', quantity: 'count' },
  { id: 'x', quantity: 'coordinate' },
  { id: 'z', quantity: 'coordinate' },
  { id: 'radius', quantity: 'coordinate' },
];

const widest = ({ startX, endX, points }) => Math.max(startX, endX ?? points?.[0]?.x ?? 0);

// G72's blocks differ from G71's, so that both can stand in one program.
const blockNumber = (id, symbol, g71, g72) =>
  field(id, 'count', {
    symbol,
    ...BLOCK_NUMBER,
    default: ({ cycle }) => (cycle === 'g71' ? g71 : g72),
  });

export const ROUGHING_INPUTS = [
  choice('side', ['od', 'bore'], { narrow: true, when: is('cycle', 'g71') }),
  choice('profile', ['step', 'points'], { narrow: true, implied: true }),
  diameterField('startX', { symbol: 'X' }),
  zField('startZ', { check: checkStartZ }),
  ...only(is('profile', 'step'), [
    diameterField('endX', { symbol: 'X', min: LEAST_PROFILE_X }),
    zField('endZ', { check: checkCornerZ }),
  ]),
  ...only(is('profile', 'points'), [
    POINTS,
    noseRadiusField({ optional: values => !hasSlopeOrArc(values), hint: true }),
  ]),
  field('depth', 'length', { symbol: 'U', check: checkDepthOfCut, when: is('cycle', 'g71') }),
  field('depth', 'length', { symbol: 'W', check: checkDepthOfCut, when: is('cycle', 'g72') }),
  field('retract', 'length', { symbol: 'R' }),
  field('allowanceX', 'length', { symbol: 'U', min: 0 }),
  field('allowanceZ', 'length', { symbol: 'W', min: 0 }),
  field('feed', 'feedPerRev', { symbol: 'F', check: checkFeed }),
  field('finishFeed', 'feedPerRev', {
    symbol: 'F',
    // Half of a light feed would be too light, and no default may raise a caution.
    default: ({ feed }, { unit }) =>
      Math.min(
        feed,
        roundLength(Math.max(feed / 2, 0.005), unit, { mm: 0.0001, inch: 0.00001 }, 'up'),
      ),
    check: checkFeed,
  }),
  choice('speedBy', ['rpm', 'vc'], { implied: true }),
  field('rpm', 'rpm', {
    symbol: 'S',
    default: (values, context) => startingRpm({ diameter: widest(values) }, context),
    check: checkSpindleRpm,
    when: is('speedBy', 'rpm'),
  }),
  ...only(is('speedBy', 'vc'), [
    speedMaterialPicker(),
    field('vc', 'speed', { symbol: 'Vc' }),
    maxRpmField(),
  ]),
  ...underMore([
    blockNumber('firstBlock', 'P', 10, 30),
    blockNumber('lastBlock', 'Q', 20, 40),
    field('tool', 'count', { symbol: 'T', min: 1, max: 9999, optional: true }),
  ]),
];

/** The roughing operation along the tool tip's `path`, given toward the chuck. */
export function roughingOf(values, path) {
  const { cycle, side, startX, startZ, allowanceX = 0, allowanceZ = 0, noseRadius } = values;
  const { depth, retract, feed, finishFeed, firstBlock, lastBlock } = values;
  return operation('roughing', {
    along: cycle === 'g71' ? 'z' : 'x',
    start: { x: startX, z: startZ },
    path: cycle === 'g71' ? path : reversed(path),
    allowanceX: side === 'bore' ? -allowanceX : allowanceX,
    ...{ allowanceZ, noseRadius, depth, retract, feed, finishFeed, firstBlock, lastBlock },
  });
}

function stepOf({ side, startX, startZ, endX, endZ }) {
  const bore = side === 'bore';
  refuseIf(!exceeds(startZ, endZ), 'endZ', 'endBeforeStart');
  refuseIf(
    !(bore ? exceeds(endX, startX) : exceeds(startX, endX)),
    'startX',
    `startInProfile.${side ?? 'od'}`,
  );
  const path = [{ x: endX, z: endZ }];
  return { part: path, tip: path };
}

function checkStockLeft({ startX, startZ, allowanceX, allowanceZ }, last) {
  const check = (id, allowance, stock) =>
    refuseIf(allowance > 0 && !exceeds(stock, allowance), id, 'noStockLeft', {
      max: justUnder(Math.max(stock, 1e-4)),
    });
  check('allowanceX', allowanceX, Math.abs(startX - last.x));
  check('allowanceZ', allowanceZ, startZ - last.z);
}

export function computeRoughing(values, { machine, unit }) {
  const { cycle, profile, rpm, vc, maxRpm, material, tool, noseRadius } = values;
  const byPoints = profile === 'points';
  const { part, tip, error } = byPoints ? profileOf(values) : stepOf(values);
  if (error) {
    throw error;
  }
  checkStockLeft(values, tip.at(-1));
  refuseIf(values.firstBlock >= values.lastBlock, 'lastBlock', 'blockOrder');
  const roughing = roughingOf(values, tip);
  const speed = rpm ? { rpm } : { vc, maxRpm };
  const outcome = {
    results: { cycle: message(`cycles.${cycle}`), ...roughingTime(roughing, speed) },
    headline: ['passes', 'time'],
    notices: [
      byPoints && checkCornerZ(part[0].z),
      vc && checkAgainstMachine(maxRpm, machine),
      vc && checkSpeedRange(material, vc, unit),
    ],
    programs: [
      {
        id: cycle,
        operations: [
          ...(tool ? [operation('tool', { number: tool })] : []),
          operation('spindle', speed),
          roughing,
        ],
      },
      byPoints && movesProgram('profile', roughing.path, noseRadius),
    ],
    table: byPoints
      ? {
          id: 'tangent',
          columns: POINT_COLUMNS,
          rows: part.map((point, index) => ({ ...point, number: index + 1 })),
        }
      : undefined,
  };
  return withinSpindle(outcome, rpm, machine.maxRpm);
}
