// A custom material is entered through the same engine as a calculation.
import { DENSITY } from '../../constants/limits';
import { field, name } from '../form/declare';
import { emptyForm } from '../form/edits';
import { BUILT_IN_MATERIALS, namesOf, withoutDeleted } from '../machining/materials';
import { refuseIf } from '../text/messages';
import { nameKey } from '../text/names';

const NUMBERS = [
  field('densityGcm3', 'density', DENSITY),
  field('kc1', 'cuttingForce', { symbol: 'kc1', optional: true, min: 10, max: 10000 }),
  field('vcMin', 'speed', { optional: true }),
  field('vcMax', 'speed', { optional: ({ vcMin }) => vcMin === undefined }),
];

export const materialForm = id => ({
  inputs: [name('name'), ...NUMBERS],
  compute(values, { materials }) {
    const others = [...BUILT_IN_MATERIALS, ...withoutDeleted(materials)].filter(
      each => each.id !== id,
    );
    refuseIf(
      others.flatMap(namesOf).map(nameKey).includes(nameKey(values.name)),
      'name',
      'nameTaken',
    );
    refuseIf(values.vcMax && !values.vcMin, 'vcMin', 'halfRange');
    refuseIf(values.vcMax < values.vcMin, 'vcMax', 'rangeReversed');
    return {};
  },
});

export function formOfMaterial(material, unit) {
  const numbers = NUMBERS.filter(({ id }) => material[id] !== undefined);
  const fields = Object.fromEntries(numbers.map(({ id }) => [id, { value: material[id] }]));
  return { ...emptyForm(unit), fields: { ...fields, name: { text: material.name ?? '' } } };
}
