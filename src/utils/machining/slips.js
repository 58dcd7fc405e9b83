// Values that no lathe job has are refused, and unusual ones get a caution. Each check throws an
// InputError for `field`, or gives a caution or nothing. Limits are in mm and minutes.
import { exceeds, roundWhole } from '../numbers/maths';
import { amount, atLeast, atMost, caution, refuseIf } from '../text/messages';

const FEED = { light: 0.005, heavy: 1, most: 5 };
const RPM = { mostUnclamped: 6000, most: 30000 };
const DEPTH_OF_CUT = { deep: 6, most: 25 };
const THREAD_FEED = { fast: 3000, most: 10000 };
// The slide needs about rpm × lead ÷ this to reach the lead within 1%.
const RUN_IN_DIVISOR = 500;

export const MOST_DEPTH_OF_CUT = DEPTH_OF_CUT.most;
/** An outside profile may end 5 mm past the centre. */
export const LEAST_PROFILE_X = -10;

function checkFeedAs(tooHigh, perRev, field, others) {
  const params = { feed: amount(perRev, 'feedPerRev'), max: atMost(FEED.most, 'feedPerRev') };
  refuseIf(exceeds(perRev, FEED.most), field, tooHigh, { ...params, ...others });
  if (exceeds(perRev, FEED.heavy)) {
    return caution('heavyFeed', params);
  }
  return exceeds(FEED.light, perRev) && caution('lightFeed', params);
}

export const checkFeed = (perRev, field) => checkFeedAs('feedTooHigh', perRev, field);

/** For a feed per rev that was worked out from a feed per minute. */
export const checkFeedAt = (rpm, perRev, field) =>
  checkFeedAs('feedComesTooHigh', perRev, field, { rpm: amount(rpm, 'rpm', { format: 'number' }) });

export const checkRpm = (rpm, field) =>
  refuseIf(rpm > RPM.most, field, 'rpmTooHigh', { max: atMost(RPM.most, 'rpm') });

/** For every rpm but Cutting's, which the clamp holds down. */
export function checkSpindleRpm(rpm, field, _, { machine }) {
  checkRpm(rpm, field);
  refuseIf(rpm > machine.maxRpm, field, 'rpmAboveMachine', { max: atMost(machine.maxRpm, 'rpm') });
}

/** A stored job keeps its own max rpm, which may be above the machine's. */
export const checkAgainstMachine = (rpm, { maxRpm }) =>
  roundWhole(rpm) > maxRpm && caution('aboveMachine', { max: amount(maxRpm, 'rpm') });

/** An outcome without its programs, if they would run a spindle this fast with no max rpm known. */
export const withinSpindle = (outcome, rpm, maxRpm) =>
  !maxRpm && roundWhole(rpm) > RPM.mostUnclamped
    ? {
        ...outcome,
        programs: [],
        notices: [
          caution('tooFast', { max: amount(RPM.mostUnclamped, 'rpm') }),
          ...outcome.notices,
        ],
      }
    : outcome;

export function checkDepthOfCut(depth, field) {
  const params = { depth: amount(depth), max: atMost(DEPTH_OF_CUT.most) };
  refuseIf(exceeds(depth, DEPTH_OF_CUT.most), field, 'cutTooDeep', params);
  return exceeds(depth, DEPTH_OF_CUT.deep) && caution('deepCut', params);
}

export function checkThreadFeed(rpm, lead) {
  const params = { feed: amount(rpm * lead, 'threadFeed') };
  refuseIf(exceeds(rpm * lead, THREAD_FEED.most), 'rpm', 'threadTooFast', {
    ...params,
    max: atMost(THREAD_FEED.most / lead, 'rpm'),
  });
  return exceeds(rpm * lead, THREAD_FEED.fast) && caution('fastThread', params);
}

export const runInFor = (rpm, lead) => Math.max(lead, (rpm * lead) / RUN_IN_DIVISOR);

export const fastestFeedFor = runIn => runIn * RUN_IN_DIVISOR;

export const checkStartZ = z => z <= 0 && caution('behindFace');

export const checkCornerZ = z => z > 1e-9 && caution('inFrontOfFace', { z: amount(z) });

export const checkLead = (lead, diameter, field) =>
  refuseIf(exceeds(lead, 2 * diameter), field, 'leadTooLong', { lead: amount(lead, 'lead') });

/** The cautions for a thread operation (see gcode/operations.js), whose thread starts at Z0. */
export function checkThread({ start, end, lead, depth, ...cuts }, rpm) {
  const { firstCut, smallestCut, finishAllowance, pullOut } = cuts;
  refuseIf(exceeds(depth, lead), 'threadDepth', 'deeperThanLead', { max: atMost(lead) });
  refuseIf(!exceeds(depth, finishAllowance), 'finishAllowance', 'notBelowDepth');
  refuseIf(
    !exceeds(depth, firstCut) || exceeds(firstCut + finishAllowance, depth),
    'firstCut',
    'intoFinishAllowance',
    { max: atMost(depth - Math.max(finishAllowance, 1e-4)) },
  );
  refuseIf(exceeds(smallestCut, firstCut), 'smallestCut', 'aboveFirstCut');
  const length = (end.z < 0 ? Math.min(start.z, 0) : start.z) - end.z;
  refuseIf(exceeds((pullOut * lead) / 10, length), 'pullOut', 'pullOutTooLong', {
    max: atMost((10 * length) / lead, 'count'),
  });
  const runIn = runInFor(rpm, lead);
  return [
    checkThreadFeed(rpm, lead),
    checkStartZ(start.z) ||
      (exceeds(runIn, start.z) && caution('shortRunIn', { min: atLeast(runIn) })),
  ];
}
