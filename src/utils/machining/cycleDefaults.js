// Cautious starting values for cycles, each round in the unit on show. They show in grey, to be overtyped.
import { clamp, roundTo } from '../numbers/maths';
import { roundLength } from '../numbers/units';
import { fastestFeedFor, runInFor } from './slips';
import { rpmAt } from './spindle';

const TURNING_SPEED = 80;
export const TAPPING_SPEED = 10;
const MOST_RPM = 1000;
// In mm/min. A slide that lags at a faster lead spoils the first turns of a thread.
const MOST_THREAD_FEED = 1200;

export const WHOLE_STEPS = { mm: 1, inch: 0.05 };
const CUT_STEPS = { mm: 0.01, inch: 0.0005 };
const FINE_STEPS = { mm: 0.001, inch: 0.0001 };

/** With a `runIn` of a lead or more, it is slow enough for that too. */
export function startingRpm({ speed = TURNING_SPEED, diameter, lead, runIn }, { machine }) {
  const feed = Math.min(MOST_THREAD_FEED, runIn >= lead ? fastestFeedFor(runIn) : Infinity);
  const rpm = Math.min(rpmAt(speed, diameter), lead ? feed / lead : Infinity);
  const round = clamp(roundTo(rpm, rpm < 10 ? 1 : 10, 'down'), 1, MOST_RPM);
  return Math.min(round, machine.maxRpm ?? Infinity);
}

export const startZFor = (rpm, lead, unit) =>
  roundLength(Math.max(2, 2 * lead, runInFor(rpm, lead)), unit, WHOLE_STEPS, 'up');

/** A bar has little room behind it in a small bore. */
export const clearOfBore = diameter => diameter - Math.min(1, diameter / 10);

export const startXFor = ({ crest, pitch, external }, unit) =>
  external
    ? roundLength(crest + Math.max(2, pitch), unit, { mm: 0.5, inch: 0.05 }, 'up')
    : roundLength(clearOfBore(crest), unit, { mm: 0.1, inch: 0.005 }, 'down');

const roundCut = (cut, unit) => roundLength(cut, unit, cut < 0.03 ? FINE_STEPS : CUT_STEPS, 'down');

export const FINISH_PASSES = 2;
export const TOOL_ANGLE = 60;
export const firstCutFor = (depth, unit) => roundCut(Math.min(depth / 3, 0.4), unit);
export const smallestCutFor = (firstCut, unit) => roundCut(Math.min(firstCut / 2, 0.08), unit);
export const finishAllowanceFor = (depth, unit) => roundCut(Math.min(depth / 10, 0.051), unit);
