import { plainText } from './plainText';

// So "M8×1,25", "m8*1.25" and "M8-1.25" are one and the same, as are "M6x1.0" and "M6x1".
const fold = text =>
  plainText(text)
    .toLowerCase()
    .replace(/[#"ø]/g, '')
    .replace(/(\d) ?[x×*-] ?(?=\d|$)/g, '$1-')
    .replace(/(\d) (?=\d+\/)/g, '$1-')
    .replace(/(\d),(?=\d|$)/g, '$1.')
    .replace(/\.(\d*?)0*(?!\d)/g, (_, digits) => digits && `.${digits}`)
    .trim();

const unspaced = text => text.replace(/ /g, '');

/**
 * Gives a function from a query to the `items` that it finds, by the list that `termsOf` gives for
 * each. Exact matches come first, then terms that start with the query, then those with all its words.
 */
export function createSearch(items, termsOf) {
  let index;
  const indexed = item => {
    const terms = termsOf(item).map(fold);
    // A line break at each end of a term lets one `includes` find where a term starts or ends.
    return { item, text: terms.join('\n'), terms: `\n${unspaced(terms.join('\n'))}\n` };
  };
  return query => {
    const wanted = fold(query);
    if (wanted === '') {
      return items;
    }
    index ??= items.map(indexed);
    const [words, start] = [wanted.split(' '), `\n${unspaced(wanted)}`];
    const [exact, leading, others] = [[], [], []];
    for (const { item, text, terms } of index) {
      if (terms.includes(start)) {
        (terms.includes(`${start}\n`) ? exact : leading).push(item);
      } else if (words.every(word => text.includes(word))) {
        others.push(item);
      }
    }
    return [...exact, ...leading, ...others];
  };
}
