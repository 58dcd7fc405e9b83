import en from '../../src/constants/strings/app.en';
import zh from '../../src/constants/strings/app.zh';
import { TILES } from '../../src/constants/tiles';

/** Each key, with the placeholders in its text. */
const outline = (strings, path = '') =>
  Object.entries(strings)
    .flatMap(([key, value]) =>
      typeof value === 'string'
        ? [`${path}${key} ${[...new Set(value.match(/{{\w+}}/g))].sort()}`]
        : outline(value, `${path}${key}.`),
    )
    .sort();

test.each([['app', { en, zh }], ...TILES.map(({ id, strings }) => [id, strings])])(
  '%s has the same keys and placeholders in both languages',
  (_, strings) => {
    expect(outline(strings.zh)).toEqual(outline(strings.en));
  },
);
