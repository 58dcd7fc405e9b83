import { SETTING_OPTIONS } from '../../constants/settings';
import { TILES } from '../../constants/tiles';
import { findCalculator } from '../../utils/calculators';
import { resolve } from '../../utils/form/declare';
import { translator } from '../../utils/text/i18n';
import { createSearch } from '../../utils/text/search';

const textsIn = strings =>
  typeof strings === 'string' ? [strings] : Object.values(strings ?? {}).flatMap(textsIn);

/** Every label that its screen can show, in both languages, its own and those that it shares. */
function labelsOf({ id, strings }) {
  const { inputs, results } = findCalculator(id);
  const keys = [...inputs.map(input => input.id), ...Object.keys(results)].map(
    each => `labels.${each}`,
  );
  return SETTING_OPTIONS.language.flatMap(language => {
    const { name, hint, keywords, labels, options, programs } = strings[language];
    const t = translator(language, id);
    const shared = keys.map(key => t(key)).filter((text, index) => text !== keys[index]);
    return [
      name,
      hint,
      ...keywords.split(' '),
      ...shared,
      ...textsIn({ labels, options, programs }),
    ];
  });
}

const byName = createSearch(TILES, ({ strings }) =>
  Object.values(strings).flatMap(({ name, hint }) => [name, hint]),
);
const byLabel = createSearch(TILES, labelsOf);

/** The sizes, materials and standard tapers that its pickers list. */
const listed = ({ id }) =>
  findCalculator(id)
    .inputs.filter(({ picker, search, implied }) => picker && !search && !implied)
    .flatMap(({ options }) => resolve(options, {}, { materials: [] }))
    .flatMap(({ label, names, terms }) => textsIn({ label, names, terms }));

const byListed = createSearch(TILES, listed);

const bySize = query =>
  TILES.filter(({ id }) =>
    findCalculator(id).inputs.some(
      ({ search }) => /\d/.test(query) && search?.(query, {}).length > 0,
    ),
  );

export const searchTiles = query =>
  query.trim() === ''
    ? TILES
    : [...new Set([byName, byLabel, byListed, bySize].flatMap(search => search(query)))];
