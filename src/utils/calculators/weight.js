import { KG_PER_LB } from '../../constants/quantities';
import strings from '../../constants/strings/weight';
import { choice, field, is, picker, result } from '../form/declare';
import { exceeds } from '../numbers/maths';
import { InputError } from '../text/messages';
import { densityText, materialOptions } from '../machining/materials';

const SECTIONS = {
  round: ({ diameter }) => (Math.PI / 4) * diameter ** 2,
  tube: ({ diameter, innerDiameter }) => (Math.PI / 4) * (diameter ** 2 - innerDiameter ** 2),
  hex: ({ acrossFlats }) => (Math.sqrt(3) / 2) * acrossFlats ** 2,
  plate: ({ width, thickness }) => width * thickness,
};

function compute(values) {
  const { shape, material, diameter, innerDiameter, length, quantity } = values;
  if (shape === 'tube' && !exceeds(diameter, innerDiameter)) {
    throw new InputError('innerDiameter', 'noWall');
  }
  const volume = (SECTIONS[shape](values) * length) / 1000;
  const each = (volume * material.densityGcm3) / 1000;
  const total = each * quantity;
  return {
    results: { density: material.densityGcm3, volume, each, total, totalLb: total / KG_PER_LB },
    headline: ['total'],
  };
}

export default {
  id: 'weight',
  strings,
  glyph: 'M8 12h16l4 16H4zM12 7.5a4 4 0 1 0 8 0a4 4 0 1 0-8 0',
  inputs: [
    choice('shape', Object.keys(SECTIONS)),
    picker('material', materialOptions(densityText), { default: 'steel-1045' }),
    field('diameter', 'length', { symbol: 'D', when: is('shape', 'round', 'tube') }),
    field('innerDiameter', 'length', { symbol: 'd', when: is('shape', 'tube') }),
    field('acrossFlats', 'length', { symbol: 'S', when: is('shape', 'hex') }),
    field('width', 'length', { symbol: 'W', when: is('shape', 'plate') }),
    field('thickness', 'length', { symbol: 'T', when: is('shape', 'plate') }),
    field('length', 'length', { symbol: 'L' }),
    field('quantity', 'count', { default: 1 }),
  ],
  results: {
    total: result('kilograms'),
    totalLb: result('pounds'),
    each: result('kilograms'),
    volume: result('volume'),
    density: result('density'),
  },
  compute,
};
