import { MM_PER_INCH } from '../../constants/quantities';
import strings from '../../constants/strings/thread';
import {
  FINISH_PASSES,
  finishAllowanceFor,
  firstCutFor,
  smallestCutFor,
  startingRpm,
  TOOL_ANGLE,
} from '../machining/cycleDefaults';
import { choice, field, is, picker, result } from '../form/declare';
import { threadCycle } from '../gcode/threadCycle';
import { exceeds } from '../numbers/maths';
import { amount, InputError, notice } from '../text/messages';
import { threadSizeOptions } from '../machining/threads';

// As shares of the pitch.
const DEPTH = { external: (17 * Math.sqrt(3)) / 48, internal: (5 * Math.sqrt(3)) / 16, NPT: 0.8 };
const PITCH_DIAMETER_DROP = (3 * Math.sqrt(3)) / 8;
const NPT_TAPER = 1 / 16;

const isCustom = is('size', 'custom');

/** `{major, pitch}` from the table or as typed, once both are known. */
function threadOf({ size, majorDiameter, pitch, tpi }) {
  if (size !== 'custom') {
    return size;
  }
  return majorDiameter && (pitch || tpi)
    ? { major: majorDiameter, pitch: pitch ?? MM_PER_INCH / tpi }
    : undefined;
}

/** A default that suits the size. `roundUp` makes a length round in the thread's own unit. */
const suited = valueOf => values => {
  const thread = threadOf(values);
  const step = values.standard === 'M' ? 1 : MM_PER_INCH / 20;
  return thread && valueOf(thread, length => step * Math.ceil(length / step - 1e-9));
};

// Each gives the sizes, the `root` at the end point, and the `crest` that the start must clear.
function straight({ major, pitch }, side) {
  const depth = DEPTH[side] * pitch;
  const minor = major - 2 * depth;
  const [crest, root] = side === 'external' ? [major, minor] : [minor, major];
  return {
    major,
    pitchDiameter: major - PITCH_DIAMETER_DROP * pitch,
    minor,
    depth,
    crest,
    root,
    taper: 0,
  };
}

function tapered({ major, pitch, e0, e1 }, side, length, startZ) {
  const depth = DEPTH.NPT * pitch;
  const [atFace, outward] = side === 'external' ? [e0, 1] : [e1, -1];
  const atEnd = atFace + outward * length * NPT_TAPER;
  if (atEnd <= depth) {
    throw new InputError('length', 'boreCloses');
  }
  return {
    major,
    faceMajor: atFace + depth,
    pitchDiameter: atFace,
    minor: atFace - depth,
    depth,
    crest: side === 'external' ? Math.max(atEnd + depth, major) : atEnd - depth,
    root: atEnd - outward * depth,
    taper: (-outward * (length + startZ) * NPT_TAPER) / 2,
  };
}

function compute(values) {
  const { standard, side, length, startZ, rpm } = values;
  const thread = threadOf(values);
  const pitchField = standard === 'M' ? 'pitch' : 'tpi';
  if (exceeds(thread.pitch, thread.major / 2)) {
    throw new InputError(pitchField, 'tooCoarse', { max: amount(thread.major / 2) });
  }
  const npt = standard === 'NPT';
  const sizes = npt ? tapered(thread, side, length, startZ) : straight(thread, side);
  const { depth, crest, root, taper } = sizes;
  const firstCut = firstCutFor(depth);
  const cycle = {
    rpm,
    // A bar has little room behind it in a small bore.
    startX:
      side === 'external' ? crest + Math.max(2, thread.pitch) : crest - Math.min(1, crest / 10),
    startZ,
    endX: root,
    endZ: -length,
    taper,
    threadDepth: depth,
    firstCut,
    smallestCut: smallestCutFor(firstCut),
    finishAllowance: finishAllowanceFor(depth),
    finishPasses: FINISH_PASSES,
    pullOut: 0,
    toolAngle: TOOL_ANGLE,
    lead: thread.pitch,
  };
  return {
    results: { ...sizes, lead: thread.pitch },
    labels: npt
      ? { major: 'pipeDiameter', pitchDiameter: 'facePitchDiameter', minor: 'faceMinor' }
      : undefined,
    headline: ['depth'],
    notices: [notice('basicSizes')],
    programs: { g76: threadCycle(cycle, () => pitchField) },
  };
}

export default {
  id: 'thread',
  strings,
  glyph:
    'M3 11l3.25-5 3.25 5 3.25-5L16 11l3.25-5 3.25 5 3.25-5L29 11v15l-3.25-5-3.25 5-3.25-5L16 26l-3.25-5-3.25 5-3.25-5L3 26zM9.5 11l3.25 10M16 11l3.25 10M22.5 11l3.25 10M3 11l3.25 10',
  inputs: [
    choice('standard', ['M', 'UN', 'NPT']),
    picker(
      'size',
      threadSizeOptions(standard => (standard === 'NPT' ? [] : [{ value: 'custom' }])),
    ),
    field('majorDiameter', 'length', { symbol: 'D', label: 'major', when: isCustom }),
    field('pitch', 'length', {
      symbol: 'P',
      when: values => isCustom(values) && values.standard === 'M',
    }),
    field('tpi', 'tpi', { when: values => isCustom(values) && values.standard === 'UN' }),
    choice('side', ['external', 'internal']),
    field('length', 'length', {
      symbol: 'L',
      default: suited(({ major, l2 }, roundUp) => l2 ?? roundUp(1.5 * major)),
    }),
    field('startZ', 'coordinate', {
      symbol: 'Z',
      tooLow: 'startInPart',
      default: suited(({ pitch }, roundUp) => roundUp(Math.max(2, 2 * pitch))),
    }),
    field('rpm', 'rpm', {
      symbol: 'n',
      default: suited(({ major, pitch }) => startingRpm(major, pitch)),
    }),
  ],
  results: {
    major: result('length'),
    faceMajor: result('length'),
    pitchDiameter: result('length'),
    minor: result('length'),
    depth: result('length'),
    lead: result('length'),
  },
  compute,
};
