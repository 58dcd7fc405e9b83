import strings from '../../constants/strings/chamfer';
import { choice, field, result } from '../form/declare';
import { difference, exceeds, tan } from '../numbers/maths';
import { amount, InputError } from '../text/messages';

function compute({ side, sizeBy, startX, startZ, angle, length }) {
  const [axial, leg] =
    sizeBy === 'axial' ? [length, length * tan(angle)] : [length / tan(angle), length];
  const bore = side === 'id';
  if (bore && exceeds(2 * leg, startX)) {
    throw new InputError('length', 'pastTheAxis', { leg: amount(leg), max: amount(startX / 2) });
  }
  const end = { x: bore ? difference(startX, 2 * leg) : startX + 2 * leg, z: startZ - axial };
  return {
    results: { endX: end.x, endZ: end.z, axial, leg, direction: bore ? '-X, -Z' : '+X, -Z' },
    headline: ['endX', 'endZ'],
    diagram: { kind: 'profile', start: { x: startX, z: startZ }, end, bore },
  };
}

export default {
  id: 'chamfer',
  strings,
  glyph: 'M3 7h17l8 8v11H3M23.5 7H28v4.5',
  inputs: [
    choice('side', ['od', 'id']),
    choice('sizeBy', ['axial', 'leg']),
    field('startX', 'length', { symbol: 'X' }),
    field('startZ', 'coordinate', { symbol: 'Z', signed: true, default: 0 }),
    field('angle', 'angle', { symbol: 'α', below: 90, default: 45 }),
    field('length', 'length', { symbol: 'L', label: ({ sizeBy }) => sizeBy }),
  ],
  results: {
    endX: result('coordinate', 'X'),
    endZ: result('coordinate', 'Z'),
    axial: result('length'),
    leg: result('length'),
    direction: result(),
  },
  compute,
};
