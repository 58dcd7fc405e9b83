import { picker } from '../../form/declare';
import { memoize } from '../../form/memoize';
import { BUILT_IN_MATERIALS, speedRangeText } from '../../machining/materials';
import { exceeds } from '../../numbers/maths';
import { roundEstimate } from '../../numbers/units';
import { amount, caution } from '../../text/messages';

export function materialPicker(detailOf, details, ...leading) {
  const option = data => ({
    value: data.id,
    // The user's own text, which no separator setting may touch.
    names: data.names ?? { en: data.name, zh: data.name },
    terms: data.otherNames,
    retired: data.deleted,
    data,
    detail: display => detailOf(data, display),
  });
  const optionsFor = memoize(custom => [
    ...leading,
    ...[...custom, ...BUILT_IN_MATERIALS].map(option),
  ]);
  return picker('material', (_, { materials }) => optionsFor(materials), details);
}

function startingSpeed({ data: material }, { form }) {
  if (material?.vcMin === undefined) {
    // What the last material filled in goes with it.
    const filled = ['vc', 'rpm'].filter(
      id => form.fields[id]?.estimate || form.fields[id]?.fromEstimate,
    );
    return { fields: Object.fromEntries(filled.map(id => [id, undefined])) };
  }
  const value = material.vcStart ?? (material.vcMin + material.vcMax) / 2;
  return { choices: { speedBy: 'vc' }, fields: { vc: { value, estimate: true } } };
}

/** An optional material, which fills in the field `vc`. */
export const speedMaterialPicker = () =>
  materialPicker(
    speedRangeText,
    { default: 'none', gauge: 'speedRange', onChoose: startingSpeed },
    { value: 'none', blank: true },
  );

/** It compares the figures as they are printed, so each end of the printed range is inside it. */
export function checkSpeedRange({ vcMin, vcMax }, vc, unit) {
  const [least, speed, most] = [vcMin, vc, vcMax].map(each => roundEstimate(each, 'speed', unit));
  return (
    (exceeds(least, speed) || exceeds(speed, most)) &&
    caution('outsideRange', { vc: amount(vc, 'speed', { format: 'estimate' }) })
  );
}
