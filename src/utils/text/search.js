import { plainText } from './plainText';

// So "M20×2,5", "m20*2.5" and "M20 x 2.5" are one and the same.
const fold = text =>
  plainText(text)
    .toLowerCase()
    .replace(/(\d) ?[x×*] ?(?=\d|$)/g, '$1x')
    .replace(/(\d),(?=\d)/g, '$1.');

/**
 * Indexes `items` by `textOf`, and gives a function from a query to the items that hold each of its
 * words. Those that start with the query come first: "1/2" puts 1/2-13 before 1-1/2-6.
 */
export function createSearch(items, textOf) {
  let index;
  return query => {
    const wanted = fold(query);
    if (wanted === '') {
      return items;
    }
    index ??= items.map(item => ({ item, text: fold(textOf(item)) }));
    const words = wanted.split(' ');
    const found = index.filter(({ text }) => words.every(word => text.includes(word)));
    const leads = ({ text }) => text.startsWith(wanted);
    return [...found.filter(leads), ...found.filter(row => !leads(row))].map(({ item }) => item);
  };
}
