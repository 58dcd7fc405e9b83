// The custom material's form. Its numbers are read just as a calculator's are.
import { DENSITY } from '../../constants/limits';
import { field } from '../form/declare';
import { readInputs } from '../form/readInputs';
import { nameError } from '../text/names';

const inputs = [
  field('densityGcm3', 'density', { ...DENSITY, wide: true }),
  field('vcMin', 'speed', { optional: true }),
  field('vcMax', 'speed', { optional: true }),
];

export const materialFields = (material, { brief, unit }) =>
  Object.fromEntries(
    inputs
      .filter(({ id }) => material[id] !== undefined)
      .map(({ id, quantity }) => [
        id,
        { text: brief(material[id], quantity), unit, value: material[id] },
      ]),
  );

function problems({ densityGcm3, vcMin, vcMax }) {
  const halfRange = (vcMin === undefined) !== (vcMax === undefined);
  return {
    densityGcm3: densityGcm3 === undefined && 'densityMissing',
    vcMin: halfRange && vcMin === undefined && 'halfRange',
    vcMax: (halfRange && vcMax === undefined && 'halfRange') || (vcMax < vcMin && 'rangeReversed'),
  };
}

/** Gives the `material` if all is well. What is only missing is an error once `submitted`. */
export function readMaterialForm({ name, fields, submitted }, display) {
  const read = readInputs({ inputs }, { fields }, { display });
  const found = problems(read.values);
  const checked = read.inputs.map(each =>
    found[each.input.id] && !each.error
      ? { ...each, error: { key: `errors.${found[each.input.id]}` } }
      : each,
  );
  const sound = !nameError(name) && checked.every(({ error }) => !error);
  return {
    inputs: submitted ? checked.map(each => ({ ...each, waitFor: undefined })) : read.inputs,
    nameProblem: submitted ? nameError(name) : undefined,
    material: sound ? { name: name.trim(), ...read.values } : undefined,
  };
}
