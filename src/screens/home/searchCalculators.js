import { SETTING_OPTIONS } from '../../constants/settings';
import { CALCULATORS } from '../../utils/calculators';
import { resolve } from '../../utils/form/declare';
import { translator } from '../../utils/text/i18n';
import { createSearch } from '../../utils/text/search';

const textsIn = strings =>
  typeof strings === 'string' ? [strings] : Object.values(strings ?? {}).flatMap(textsIn);

/** Every label that its screen can show, in both languages, its own and those that it shares. */
function labelsOf({ id, strings, inputs, results }) {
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

const byName = createSearch(CALCULATORS, ({ strings }) =>
  Object.values(strings).flatMap(({ name, hint }) => [name, hint]),
);
const byLabel = createSearch(CALCULATORS, labelsOf);

/** The sizes, materials and standard tapers that its pickers list. */
const listed = ({ inputs }) =>
  inputs
    .filter(({ picker, search, implied }) => picker && !search && !implied)
    .flatMap(({ options }) => resolve(options, {}, { materials: [] }))
    .flatMap(({ label, names, terms }) => textsIn({ label, names, terms }));

const byListed = createSearch(CALCULATORS, listed);

const bySize = query =>
  CALCULATORS.filter(({ inputs }) =>
    inputs.some(({ search }) => /\d/.test(query) && search?.(query, { standard: 'M' }).length > 0),
  );

export const searchCalculators = query =>
  query.trim() === ''
    ? CALCULATORS
    : [...new Set([byName, byLabel, byListed, bySize].flatMap(search => search(query)))];
