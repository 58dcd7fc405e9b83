import strings from '../../constants/strings/tapDrill';
import { choice, field, picker, result } from '../form/declare';
import { exceeds, tan } from '../numbers/maths';
import { InputError, notice } from '../text/messages';
import {
  metricDrill,
  namedInchDrill,
  nearestInchDrill,
  nearestMetricDrill,
} from '../machining/drills';
import { threadSizeOptions } from '../machining/threads';

// What a 100% thread takes off the diameter, as a share of the pitch.
const FULL_THREAD = 1.299;

const DRILLS = {
  M: { charted: metricDrill, nearest: nearestMetricDrill },
  UN: { charted: namedInchDrill, nearest: nearestInchDrill },
};

function compute({ standard, size, engagement, pointAngle, threadDepth, allowance }) {
  const { major, pitch } = size;
  const theoretical = major - (engagement ? (FULL_THREAD * pitch * engagement) / 100 : pitch);
  const { charted, nearest } = DRILLS[standard];
  const { diameter, names } =
    size.drill && !engagement ? charted(size.drill) : nearest(theoretical);
  if (!exceeds(major, diameter)) {
    throw new InputError('engagement', 'noThreadLeft');
  }
  const pointLength = diameter / 2 / tan(pointAngle / 2);
  return {
    results: {
      drill: diameter,
      theoretical,
      pointLength,
      drillDepth: threadDepth && threadDepth + allowance + pointLength,
      feed: pitch,
    },
    names: { drill: names },
    headline: ['drill'],
    notices: [
      !size.drill && !engagement && notice('noChartDrill'),
      threadDepth && allowance === 0 && notice('noAllowance'),
    ],
  };
}

export default {
  id: 'tapDrill',
  strings,
  glyph: 'M11 2v23l5 4 5-4V2zM11 13l10-5M11 19l10-5M11 25l10-5',
  inputs: [
    choice('standard', ['M', 'UN']),
    picker('size', threadSizeOptions()),
    // The lower limit catches 0.75 typed for 75%.
    field('engagement', 'percent', { min: 10, max: 100, optional: true }),
    field('pointAngle', 'angle', { below: 180, default: 118 }),
    field('threadDepth', 'length', { optional: true }),
    field('allowance', 'length', { min: 0, default: 0 }),
  ],
  results: {
    drill: result('length'),
    theoretical: result('length'),
    pointLength: result('length'),
    drillDepth: result('length'),
    feed: result('feedPerRev', 'F'),
  },
  compute,
};
