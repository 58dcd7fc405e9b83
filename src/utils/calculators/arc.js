import strings from '../../constants/strings/arc';
import { choice, field, result } from '../form/declare';
import { axis, FEED_REMINDER, point } from '../gcode/words';
import { exceeds } from '../numbers/maths';
import { amount, InputError } from '../text/messages';

function compute({ feature, travel, diameter, shoulderDiameter, faceZ, radius }) {
  const outward = feature === 'od' ? 1 : -1;
  const [larger, smaller] =
    outward > 0 ? [shoulderDiameter, diameter] : [diameter, shoulderDiameter];
  if (!exceeds(larger, smaller)) {
    throw new InputError('shoulderDiameter', `noShoulder.${feature}`);
  }
  if (exceeds(smaller + 2 * radius, larger)) {
    throw new InputError('radius', 'tallerThanShoulder', { max: amount((larger - smaller) / 2) });
  }
  const centre = { x: diameter + 2 * outward * radius, z: faceZ + radius };
  const onCylinder = { x: diameter, z: centre.z };
  const onFace = { x: centre.x, z: faceZ };
  const toChuck = travel === 'toChuck';
  const [start, end] = toChuck ? [onCylinder, onFace] : [onFace, onCylinder];
  const code = toChuck === (feature === 'od') ? 'G02' : 'G03';
  return {
    results: {
      startX: start.x,
      startZ: start.z,
      endX: end.x,
      endZ: end.z,
      centreX: centre.x,
      centreZ: centre.z,
    },
    headline: ['endX', 'endZ'],
    programs: {
      arc: [
        FEED_REMINDER,
        ['G18'],
        ['G01', ...point(start.x, start.z)],
        [code, ...point(end.x, end.z), axis('R', radius, 'radius')],
      ],
    },
    diagram: { kind: 'profile', start, end, centre, bore: feature === 'bore' },
  };
}

export default {
  id: 'arc',
  strings,
  glyph: 'M3 5h7v7a10 10 0 0 0 10 10h9v6H3M20 12l-6.5 6.5M20 10v4M18 12h4',
  inputs: [
    choice('feature', ['od', 'bore']),
    choice('travel', ['toChuck', 'fromChuck']),
    field('diameter', 'length', { symbol: 'd' }),
    // Zero is the flat bottom of a blind bore.
    field('shoulderDiameter', 'length', { symbol: 'D', min: 0 }),
    field('faceZ', 'coordinate', { symbol: 'Z', signed: true }),
    field('radius', 'length', { symbol: 'R' }),
  ],
  results: {
    startX: result('coordinate', 'X'),
    startZ: result('coordinate', 'Z'),
    endX: result('coordinate', 'X'),
    endZ: result('coordinate', 'Z'),
    centreX: result('coordinate', 'X'),
    centreZ: result('coordinate', 'Z'),
  },
  compute,
};
