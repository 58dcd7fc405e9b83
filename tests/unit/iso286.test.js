import { gradesOf, isoDeviations, lettersOf } from '../../src/utils/machining/iso286';

// Published ISO 286-2 limits in µm: one for each rule, and each exception.
test.each([
  ['H', 7, 30, 21, 0],
  ['H', 7, 30.001, 25, 0],
  ['H', 7, 500, 63, 0],
  ['h', 6, 3, 0, -6],
  ['g', 6, 50, -9, -25],
  ['f', 7, 20, -20, -41],
  ['c', 11, 40, -120, -280],
  ['c', 11, 41, -130, -290],
  ['F', 8, 25, 53, 20],
  ['D', 10, 100, 260, 120],
  ['js', 6, 25, 6.5, -6.5],
  ['JS', 7, 10, 7.5, -7.5],
  ['j', 6, 25, 9, -4],
  ['j', 7, 25, 13, -8],
  ['j', 8, 3, 8, -6],
  ['J', 7, 25, 12, -9],
  ['k', 6, 25, 15, 2],
  ['k', 8, 25, 33, 0],
  ['p', 6, 25, 35, 22],
  ['u', 6, 24, 54, 41],
  ['u', 6, 25, 61, 48],
  ['K', 7, 25, 6, -15],
  ['K', 8, 25, 10, -23],
  ['K', 9, 3, 0, -25],
  ['M', 7, 25, 0, -21],
  ['M', 9, 25, -8, -60],
  ['M', 6, 250, -8, -37],
  ['M', 6, 251, -9, -41],
  ['M', 6, 315, -9, -41],
  ['M', 6, 316, -10, -46],
  ['N', 7, 25, -7, -28],
  ['N', 9, 3, -4, -29],
  ['N', 9, 4, 0, -30],
  ['P', 7, 25, -14, -35],
  ['P', 8, 25, -22, -55],
  ['S', 7, 60, -42, -72],
])('%s%d at %d mm is %d / %d', (letter, grade, size, upper, lower) => {
  expect(isoDeviations(letter, grade, size)).toEqual({ upper, lower });
});

test.each([
  ['j', 8, 3.001],
  ['K', 9, 4],
  ['K', 10, 4],
  ['H', 7, 500.001],
])('%s%d has no row at %d mm', (...zone) => {
  expect(isoDeviations(...zone)).toBeUndefined();
});

test('float noise does not tip a size into the next step', () => {
  expect(isoDeviations('H', 7, 30.000000000000004)).toEqual({ upper: 21, lower: 0 });
});

test('178 zones are offered, and each has limits', () => {
  const zones = ['hole', 'shaft']
    .flatMap(lettersOf)
    .flatMap(letter => gradesOf(letter).map(grade => isoDeviations(letter, grade, 2)));
  expect(zones.filter(({ upper, lower }) => upper > lower)).toHaveLength(178);
  expect(gradesOf('J')).toEqual([6, 7, 8]);
});
