import strings from '../../constants/strings/templates';
import {
  FINISH_PASSES,
  finishAllowanceFor,
  firstCutFor,
  smallestCutFor,
  startingRpm,
  TOOL_ANGLE,
} from '../machining/cycleDefaults';
import { choice, field, is, result } from '../form/declare';
import { threadCycle } from '../gcode/threadCycle';
import { axis, constantRpm, feed as feedWord, PER_REV, point } from '../gcode/words';
import { exceeds } from '../numbers/maths';
import { amount, InputError } from '../text/messages';

// The only angles that every Fanuc control takes.
const TOOL_ANGLES = [0, 29, 30, 55, 60, 80];
const BLOCK_NUMBER = { min: 1, max: 99999 };

function refuseUnless(sound, ...error) {
  if (!sound) {
    throw new InputError(...error);
  }
}

function roughing(values) {
  const { cycle, startX, startZ, endX, endZ, allowanceX, allowanceZ, firstBlock, lastBlock } =
    values;
  refuseUnless(exceeds(startX, endX), 'startX', 'startInProfile');
  refuseUnless(exceeds(startX, endX + allowanceX), 'allowanceX', 'noStockLeft', {
    stock: amount(startX - endX),
  });
  refuseUnless(exceeds(startZ - endZ, allowanceZ), 'allowanceZ', 'noStockLeft', {
    stock: amount(startZ - endZ),
  });
  refuseUnless(firstBlock < lastBlock, 'lastBlock', 'blockOrder');
  const feed = feedWord(values.feed, 'feed');
  const profile = [`P${firstBlock}`, `Q${lastBlock}`];
  const [code, depthLetter, approach, cut, leave] =
    cycle === 'g71'
      ? ['G71', 'U', axis('X', endX, 'endX'), axis('Z', endZ), axis('X', startX)]
      : ['G72', 'W', axis('Z', endZ), axis('X', endX), axis('Z', startZ)];
  return [
    constantRpm(values.rpm, 'rpm'),
    [PER_REV],
    ['G00', ...point(startX, startZ)],
    [code, axis(depthLetter, values.depth, 'depth'), axis('R', values.retract, 'retract')],
    [code, ...profile, axis('U', allowanceX), axis('W', allowanceZ), feed],
    [`N${firstBlock}`, 'G00', approach],
    // G70 takes its feed from within the profile.
    ['G01', cut, feed],
    [`N${lastBlock}`, leave],
    ['G70', ...profile],
  ];
}

function threading(values) {
  const { startX, endX, taper, threadDepth, firstCut, smallestCut, finishAllowance, toolAngle } =
    values;
  const roots = [endX, endX + 2 * taper];
  const [below, above] = [
    Math.min(...roots) - 2 * threadDepth,
    Math.max(...roots) + 2 * threadDepth,
  ];
  refuseUnless(roots[1] > 0, 'taper', 'taperPastAxis');
  // The control cuts an external thread if the start is above the root, and an internal one if below.
  refuseUnless(
    exceeds(startX, above) || exceeds(below, startX),
    'startX',
    below > 0 ? 'startInThread' : 'startUnderCrest',
    { above: amount(above), below: amount(below) },
  );
  refuseUnless(exceeds(threadDepth, firstCut), 'firstCut', 'notBelowDepth');
  refuseUnless(!exceeds(smallestCut, firstCut), 'smallestCut', 'aboveFirstCut');
  refuseUnless(exceeds(threadDepth, finishAllowance), 'finishAllowance', 'notBelowDepth');
  refuseUnless(TOOL_ANGLES.includes(toolAngle), 'toolAngle', 'toolAngle');
  return threadCycle(values);
}

function compute(values) {
  const { cycle, startX, startZ, endX, endZ } = values;
  refuseUnless(exceeds(startZ, endZ), 'endZ', 'endBeforeStart');
  const thread = cycle === 'g76';
  const blocks = thread ? threading(values) : roughing(values);
  const label = thread ? (startX > endX ? 'externalThread' : 'internalThread') : 'cycle';
  return {
    results: { cycle: thread ? 'G76' : `${cycle.toUpperCase()} + G70` },
    labels: { cycle: label },
    headline: ['cycle'],
    programs: { [cycle]: blocks },
  };
}

const only = (when, fields) => fields.map(each => ({ ...each, when }));

export default {
  id: 'templates',
  strings,
  glyph: 'M3 5h8v14h18v8H3M15 6h14M15 10.3h14M15 14.6h14M17.5 4L15 6l2.5 2',
  inputs: [
    choice('cycle', ['g71', 'g72', 'g76']),
    field('startX', 'length', { symbol: 'X' }),
    field('startZ', 'coordinate', { symbol: 'Z', tooLow: 'startInPart' }),
    field('endX', 'length', { symbol: 'X', when: is('cycle', 'g71') }),
    field('endX', 'length', { symbol: 'X', min: 0, when: is('cycle', 'g72') }),
    field('endX', 'length', { symbol: 'X', label: 'rootX', when: is('cycle', 'g76') }),
    field('endZ', 'coordinate', { symbol: 'Z', signed: true }),
    field('depth', 'length', { symbol: 'U', when: is('cycle', 'g71') }),
    field('depth', 'length', { symbol: 'W', when: is('cycle', 'g72') }),
    ...only(is('cycle', 'g71', 'g72'), [
      field('retract', 'length', { symbol: 'R' }),
      field('allowanceX', 'length', { symbol: 'U', min: 0 }),
      field('allowanceZ', 'length', { symbol: 'W', min: 0 }),
      field('feed', 'feedPerRev', { symbol: 'F' }),
      field('rpm', 'rpm', { symbol: 'S', default: ({ startX }) => startingRpm(startX) }),
      field('firstBlock', 'count', { symbol: 'P', ...BLOCK_NUMBER, default: 10 }),
      field('lastBlock', 'count', { symbol: 'Q', ...BLOCK_NUMBER, default: 20 }),
    ]),
    ...only(is('cycle', 'g76'), [
      field('threadDepth', 'length', { symbol: 'P' }),
      field('lead', 'length', { symbol: 'F' }),
      field('firstCut', 'length', {
        symbol: 'Q',
        default: ({ threadDepth }) => firstCutFor(threadDepth),
      }),
      field('smallestCut', 'length', {
        symbol: 'Q',
        default: ({ firstCut }) => smallestCutFor(firstCut),
      }),
      field('finishAllowance', 'length', {
        symbol: 'R',
        min: 0,
        default: ({ threadDepth }) => finishAllowanceFor(threadDepth),
      }),
      field('taper', 'coordinate', { symbol: 'R', signed: true, default: 0 }),
      field('finishPasses', 'count', { symbol: 'P', min: 1, max: 99, default: FINISH_PASSES }),
      field('pullOut', 'count', { symbol: 'P', min: 0, max: 99, default: 0 }),
      field('toolAngle', 'angle', { symbol: 'P', min: 0, default: TOOL_ANGLE }),
      field('rpm', 'rpm', { symbol: 'S', default: ({ endX, lead }) => startingRpm(endX, lead) }),
    ]),
  ],
  results: { cycle: result() },
  compute,
};
