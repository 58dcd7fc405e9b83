import { KG_PER_LB } from '../../constants/units';
import { choice, diameterField, field, is, result, underMore } from '../form/declare';
import { exceeds, roundTo } from '../numbers/maths';
import { atLeast, refuseIf } from '../text/messages';
import { densityText } from '../machining/materials';
import { materialPicker } from './shared/materialInputs';

const SECTIONS = {
  round: ({ diameter }) => (Math.PI / 4) * diameter ** 2,
  tube: ({ diameter, innerDiameter }) => (Math.PI / 4) * (diameter ** 2 - innerDiameter ** 2),
  hex: ({ acrossFlats }) => (Math.sqrt(3) / 2) * acrossFlats ** 2,
  plate: ({ width, thickness }) => width * thickness,
};

const BUYING = { group: 'buying' };

/** Each part uses its length and one cut-off. */
function barsToBuy({ barLength, remnant, length, cutOff, quantity }, kgPerMm) {
  const perBar = roundTo((barLength - remnant) / (length + cutOff), 1, 'down');
  refuseIf(perBar < 1, 'barLength', 'barTooShort', { min: atLeast(length + cutOff + remnant) });
  const bars = Math.ceil(quantity / perBar);
  return { perBar, bars, bought: bars * barLength * kgPerMm };
}

function compute(values) {
  const { shape, material, diameter, innerDiameter, length, quantity, barLength } = values;
  refuseIf(shape === 'tube' && !exceeds(diameter, innerDiameter), 'innerDiameter', 'noWall');
  const volume = (SECTIONS[shape](values) * length) / 1000;
  const each = (volume * material.densityGcm3) / 1000;
  const total = each * quantity;
  return {
    results: {
      density: material.densityGcm3,
      volume,
      each,
      total,
      totalLb: total / KG_PER_LB,
      ...(barLength && barsToBuy(values, each / length)),
    },
    headline: barLength ? ['bars', 'bought'] : ['total'],
  };
}

export default {
  id: 'weight',
  inputs: [
    choice('shape', Object.keys(SECTIONS)),
    materialPicker(densityText, { default: 'steel-1045' }),
    diameterField('diameter', { symbol: 'D', when: is('shape', 'round', 'tube') }),
    diameterField('innerDiameter', { symbol: 'd', when: is('shape', 'tube') }),
    field('acrossFlats', 'length', { symbol: 'S', when: is('shape', 'hex') }),
    field('width', 'length', { symbol: 'W', when: is('shape', 'plate') }),
    field('thickness', 'length', { symbol: 'T', when: is('shape', 'plate') }),
    field('length', 'length', { symbol: 'L' }),
    field('quantity', 'count', { default: 1 }),
    ...underMore([
      field('barLength', 'length', { optional: true, wide: true }),
      field('cutOff', 'length', { min: 0, default: 0 }),
      field('remnant', 'length', { min: 0, default: 0 }),
    ]),
  ],
  results: {
    total: result('kilograms'),
    totalLb: result('pounds'),
    each: result('kilograms'),
    volume: result('volume'),
    density: result('density'),
    perBar: result('count', undefined, BUYING),
    bars: result('count', undefined, BUYING),
    bought: result('kilograms', undefined, BUYING),
  },
  compute,
};
