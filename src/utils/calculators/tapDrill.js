import { choice, field, is, result } from '../form/declare';
import { operation } from '../gcode/operations';
import { startingRpm, TAPPING_SPEED } from '../machining/cycleDefaults';
import {
  metricDrill,
  namedInchDrill,
  nearestInchDrill,
  nearestMetricDrill,
} from '../machining/drills';
import { checkSpindleRpm, checkThreadFeed, withinSpindle } from '../machining/slips';
import { basicForm } from '../machining/threadForms';
import { exceeds, tan } from '../numbers/maths';
import { toMetric } from '../numbers/units';
import { note, refuseIf } from '../text/messages';
import {
  checkPitch,
  CUSTOM_SIZE_INPUTS,
  pitchFieldOf,
  sizeInputs,
  sizeOf,
} from './shared/threadInputs';

const METRIC = { charted: metricDrill, nearest: nearestMetricDrill };
const INCH = { charted: namedInchDrill, nearest: nearestInchDrill };

// `fullThread` is what a 100% thread takes off the diameter, as a share of the pitch.
const TAPS = {
  M: { ...METRIC, fullThread: 1.299 },
  UN: { ...INCH, fullThread: 1.299 },
  NPT: INCH,
  G: { ...METRIC, fullThread: 1.2807 },
};

function theoreticalHole(standard, size, engagement) {
  const { fullThread } = TAPS[standard];
  // A taper tap must enter with its small end.
  return fullThread
    ? size.major - size.pitch * (engagement ? (fullThread * engagement) / 100 : 1)
    : basicForm(standard, size, true).root;
}

function compute(values, { machine }) {
  const { standard, engagement, pointAngle, threadDepth, allowance, rpm } = values;
  const size = sizeOf(values);
  checkPitch(size, standard);
  const theoretical = theoreticalHole(standard, size, engagement);
  const { charted, nearest } = TAPS[standard];
  const { diameter, names } =
    size.drill && !engagement ? charted(size.drill) : nearest(theoretical, values.largeDrillStep);
  refuseIf(!exceeds(size.major, diameter), 'engagement', 'noThreadLeft');
  refuseIf(diameter === 0, 'majorDiameter', 'tooSmall');
  const pointLength = pointAngle === 180 ? 0 : diameter / 2 / tan(pointAngle / 2);
  const tap = { rpm, startZ: values.startZ, endZ: -threadDepth, lead: size.pitch };
  const outcome = {
    results: {
      drill: diameter,
      theoretical,
      pointLength,
      drillDepth: threadDepth && threadDepth + allowance + pointLength,
      feed: size.pitch,
      threadFeed: rpm * size.pitch,
    },
    names: { drill: names },
    headline: ['drill'],
    notices: [
      checkThreadFeed(rpm, size.pitch),
      !size.drill && !engagement && note('noChartDrill'),
      threadDepth && allowance === 0 && note('noAllowance'),
    ],
    programs: [
      threadDepth && {
        id: 'tap',
        blame: { endZ: 'threadDepth', lead: pitchFieldOf(standard) },
        operations: [operation('tap', tap)],
      },
    ],
  };
  return withinSpindle(outcome, rpm, machine.maxRpm);
}

const GOES_WITH_SIZE = ['threadDepth', 'allowance', 'rpm'];

export default {
  id: 'tapDrill',
  inputs: [
    choice('standard', Object.keys(TAPS), { clears: [...CUSTOM_SIZE_INPUTS, ...GOES_WITH_SIZE] }),
    ...sizeInputs(Object.keys(TAPS), GOES_WITH_SIZE),
    field('threadDepth', 'length', { optional: true }),
    field('allowance', 'length', { min: 0, default: 0 }),
    // The lower limit catches 0.75 typed for 75%.
    field('engagement', 'percent', {
      min: 10,
      max: 100,
      optional: true,
      when: is('standard', 'M', 'UN', 'G'),
    }),
    field('pointAngle', 'angle', { max: 180, default: 118 }),
    field('rpm', 'rpm', {
      symbol: 'n',
      default: (values, context) => {
        const size = sizeOf(values);
        return (
          size &&
          startingRpm({ speed: TAPPING_SPEED, diameter: size.major, lead: size.pitch }, context)
        );
      },
      check: checkSpindleRpm,
    }),
    field('largeDrillStep', 'length', { hidden: true, default: 0.5 }),
    field('startZ', 'length', {
      hidden: true,
      default: (_, { unit }) => toMetric({ mm: 5, inch: 0.2 }[unit], 'length', unit),
    }),
  ],
  results: {
    drill: result('size'),
    theoretical: result('size'),
    pointLength: result('length'),
    drillDepth: result('coordinate'),
    feed: result('tappingFeed', 'F'),
    threadFeed: result('threadFeed'),
  },
  compute,
};
