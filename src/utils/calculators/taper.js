import strings from '../../constants/strings/taper';
import { checkAgrees } from '../geometry/spareValues';
import { choice, field, is, result } from '../form/declare';
import { axis, FEED_REMINDER, point } from '../gcode/words';
import { atan2, difference, exceeds, tan } from '../numbers/maths';
import { amount, InputError, notice } from '../text/messages';

const CLEARANCE = 2;

function missing(sizes, { ratioOneTo, angle }) {
  const given = sizes.filter(Boolean).length;
  if (given + (ratioOneTo || angle ? 1 : 0) >= 3) {
    return undefined;
  }
  if (ratioOneTo && angle && given === 1) {
    throw new InputError(undefined, 'oneFact');
  }
  return { key: 'prompts.anyThree' };
}

/** Completes the three sizes from two of them and the ratio. */
function solve(large, small, length, ratio) {
  if (large && small && length) {
    return { large, small, length };
  }
  if (!large) {
    return { large: small + ratio * length, small, length };
  }
  if (!small) {
    if (exceeds(ratio * length, large)) {
      throw new InputError('length', 'pastThePoint', { max: amount(large / ratio) });
    }
    return { large, small: difference(large, ratio * length), length };
  }
  if (!exceeds(large, small)) {
    throw new InputError('smallDiameter', 'cylinderHasNoTaper');
  }
  return { large, small, length: (large - small) / ratio };
}

const toolPath = ({ large, small, length }) => [
  FEED_REMINDER,
  ['G00', ...point(large + 2 * CLEARANCE, CLEARANCE)],
  ['G00', axis('X', small)],
  ['G01', axis('Z', 0)],
  ['G01', axis('X', large), axis('Z', -length, 'length')],
  ['G01', axis('X', large + 2 * CLEARANCE)],
  ['G00', axis('Z', CLEARANCE)],
];

function compute(values) {
  const { angleIs, largeDiameter, smallDiameter, ratioOneTo, angle } = values;
  const swapped = exceeds(smallDiameter, largeDiameter);
  const sizes = [
    ...(swapped ? [smallDiameter, largeDiameter] : [largeDiameter, smallDiameter]),
    values.length,
  ];
  const prompt = missing(sizes, values);
  if (prompt) {
    return { prompt };
  }
  const halves = angleIs === 'half' ? 1 : 2;
  const taper = solve(...sizes, ratioOneTo ? 1 / ratioOneTo : 2 * tan(angle / halves));
  const { large, small, length } = taper;
  const ratio = difference(large, small) / length;
  const halfAngle = atan2(ratio, 2);
  if (ratio === 0 && (ratioOneTo || angle)) {
    throw new InputError(ratioOneTo ? 'ratioOneTo' : 'angle', 'cylinderHasNoTaper');
  }
  checkAgrees('ratioOneTo', ratioOneTo, 1 / ratio, 'ratio');
  checkAgrees('angle', angle, halves * halfAngle, 'angle');
  const results = {
    largeDiameter: large,
    smallDiameter: small,
    length,
    ratioOneTo: ratio === 0 ? undefined : 1 / ratio,
    ratio,
    halfAngle,
    includedAngle: 2 * halfAngle,
  };
  const found = ['largeDiameter', 'smallDiameter', 'length'].filter(id => !values[id]);
  return {
    results,
    headline: [...found, 'halfAngle'],
    notices: [
      swapped && notice('swapped', undefined, 'caution'),
      ratio === 0 && notice('cylinder'),
    ],
    programs: { taper: toolPath(taper) },
    diagram: {
      kind: 'profile',
      start: { x: small, z: 0 },
      end: { x: large, z: -length },
      bore: false,
    },
  };
}

export default {
  id: 'taper',
  strings,
  glyph: 'M5 6l22 5v10L5 26zM1 16h7M12 16h1M17 16h7M28 16h3',
  inputs: [
    field('largeDiameter', 'length', { symbol: 'D', anyOf: true }),
    field('smallDiameter', 'length', { symbol: 'd', anyOf: true }),
    field('length', 'length', { symbol: 'L', anyOf: true }),
    field('ratioOneTo', 'ratio', { symbol: '1 : x', prefix: /^\s*[1１]\s*[:：]/, anyOf: true }),
    choice('angleIs', ['half', 'included'], { implied: true }),
    field('angle', 'angle', {
      symbol: 'α/2',
      label: 'halfAngle',
      below: 90,
      anyOf: true,
      when: is('angleIs', 'half'),
    }),
    field('angle', 'angle', {
      symbol: 'α',
      label: 'includedAngle',
      below: 180,
      anyOf: true,
      when: is('angleIs', 'included'),
    }),
  ],
  results: {
    largeDiameter: result('length', 'D'),
    smallDiameter: result('length', 'd'),
    length: result('length', 'L'),
    ratioOneTo: result('ratio', '1 : x'),
    ratio: result('ratio', 'C'),
    halfAngle: result('angle', 'α/2'),
    includedAngle: result('angle', 'α'),
  },
  compute,
};
