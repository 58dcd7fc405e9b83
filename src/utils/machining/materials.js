import BUILT_IN_MATERIALS from '../../constants/tables/materials.json';

export { BUILT_IN_MATERIALS };

/** What a form may pick from: custom materials, its own copy of a deleted one, then built-in ones. */
export function availableMaterials(custom, copy) {
  const deleted = copy && !custom.some(({ id }) => id === copy.id);
  return [...custom, ...(deleted ? [copy] : []), ...BUILT_IN_MATERIALS];
}

/** A picker's `options`. The same materials give the same array, so typing leaves the picker be. */
export function materialOptions(detailOf, ...leading) {
  const lists = new WeakMap();
  // A custom material has one `name`, and a built-in one has `names` by language.
  const option = data => ({
    value: data.id,
    label: data.name,
    names: data.names,
    data,
    detail: display => detailOf(data, display),
  });
  return (_, materials) => {
    if (!lists.has(materials)) {
      lists.set(materials, [...leading, ...materials.map(option)]);
    }
    return lists.get(materials);
  };
}

export const speedRangeText = ({ vcMin, vcMax }, { rough, suffix }) =>
  vcMin === undefined
    ? undefined
    : `Vc ${rough(vcMin, 'speed')}–${rough(vcMax, 'speed')}${suffix('speed')}`;

export const densityText = ({ densityGcm3 }, { brief, suffix }) =>
  brief(densityGcm3, 'density') + suffix('density');
