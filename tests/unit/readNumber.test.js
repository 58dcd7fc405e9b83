import { readNumber } from '../../src/utils/numbers/readNumber';

const WHOLE = { whole: true };

test.each(
  [
    ['12.5', 12.5],
    ['12,5', 12.5],
    ['.5', 0.5],
    [',5', 0.5],
    ['50.', 50],
    ['+5', 5],
    ['-5', -5],
    ['−5', -5],
    ['–5', -5],
    ['- 5', -5],
    ['-0', 0],
    ['  50 ', 50],
    ['\u00a050\u3000', 50],
    ['\u200e50', 50],
    ['２００', 200],
    ['12。5', 12.5],
    ['１２．５', 12.5],
    ['12，5', 12.5],
    ['－３', -3],
    ['1/2', 0.5],
    ['1 1/4', 1.25],
    ['1-1/4', 1.25],
    ['-1-1/4', -1.25],
    ['½', 0.5],
    ['1½', 1.5],
    ['1-½', 1.5],
    ['0,250', 0.25],
    ['1234,567', 1234.567],
    ['1,2505', 1.2505],
    ['1.250', 1.25],
    ['007', 7],
    ['1000000', 1e6],
    ['1,250', 1.25, { separator: 'comma' }],
    ['3,000', 3000, WHOLE],
    ['3 000', 3000, WHOLE],
    ['３，０００', 3000, WHOLE],
    ['3000.', 3000, WHOLE],
    ['3000.0', 3000, WHOLE],
    ['3,000', 3000, { whole: true, separator: 'comma' }],
  ].map(([text, number, options = {}]) => [text, number, options]),
)('reads %j as %d', (text, number, options) => {
  expect(readNumber(text, options)).toEqual({ number });
});

test.each(
  [
    ['1,250', 'ambiguous'],
    ['-12,500', 'ambiguous'],
    ['１，２５０', 'ambiguous'],
    ['3.000', 'ambiguous', WHOLE],
    ['12abc', 'stray'],
    ['50mm', 'stray'],
    ['5²', 'stray'],
    ['0x10', 'stray'],
    ['Infinity', 'stray'],
    ['1e3', 'exponent'],
    ['1.2.3', 'twoSeparators'],
    ['1,250.5', 'twoSeparators'],
    ['1 250', 'innerSpace'],
    ['--5', 'notANumber'],
    ['1/2/3', 'notANumber'],
    ['1/0', 'zeroDenominator'],
    ['1 5/4', 'improperFraction'],
    ['1'.repeat(33), 'tooLong'],
    ['1000001', 'tooLarge'],
    ['0.0000001', 'tooSmall'],
    ['2.5', 'whole', WHOLE],
    ['3,00', 'whole', WHOLE],
    ['0,500', 'whole', WHOLE],
  ].map(([text, key, options = {}]) => [text, key, options]),
)('refuses %j: %s', (text, key, options) => {
  const { number, error } = readNumber(text, options);
  expect([number, error.key]).toEqual([undefined, `errors.${key}`]);
});

test.each(['-', '+', '.', '-.', '1/', '1-', '1 1', '1 1/'])('waits for the rest of %j', text => {
  expect(readNumber(text)).toMatchObject({ error: { key: 'errors.unfinished' }, waitFor: 'blur' });
});

test('blank text is neither a number nor an error', () => {
  expect([readNumber(''), readNumber('  ')]).toEqual([{}, {}]);
});
