import BUILT_IN_MATERIALS from '../../constants/tables/materials.json';

// A custom material has one `name`, and a built-in one has `names` by language.
export { BUILT_IN_MATERIALS };

/** A deleted material stays in storage, for the jobs that used it. */
export const withoutDeleted = materials => materials.filter(({ deleted }) => !deleted);

export const namesOf = ({ name, names }) => (names ? Object.values(names) : [name]);

export const speedRangeText = ({ vcMin, vcMax }, { estimate, suffix }) =>
  vcMin === undefined
    ? undefined
    : `Vc ${estimate(vcMin, 'speed')}–${estimate(vcMax, 'speed')}${suffix('speed')}`;

export const densityText = ({ densityGcm3 }, { exact, suffix }) =>
  exact(densityGcm3, 'density') + suffix('density');
