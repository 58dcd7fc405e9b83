// Reads programs without the writer's help, from Fanuc's rules for word formats.
const PLACES = { G21: { axis: 3, feed: 4 }, G20: { axis: 4, feed: 6 } };
const OTHER_SYSTEM = { A: /\bG9[0245]\b/, B: /\bG(50|98|99)\b/ };

function isWellFormed(word, places) {
  const decimal = most => `(0|[1-9]\\d{0,4})\\.(\\d{0,${most - 1}}[1-9])?`;
  const forms = [
    '[GM]\\d\\d',
    '[SN][1-9]\\d{0,4}',
    'P\\d{6}',
    '[PQ][1-9]\\d{0,7}',
    `[XZUWR]-?${decimal(places.axis)}`,
    `F${decimal(places.feed)}`,
  ];
  return new RegExp(`^(${forms.join('|')})$`).test(word) && !/^(.-0|F0)\.$/.test(word);
}

/** Everything that is wrong with a program. */
export function faultsOf(program) {
  const [first, second, units, ...rest] = program.split('\n');
  const system = second.match(/^\(FANUC G-CODE SYSTEM ([AB])\)$/)[1];
  const comments = rest.filter(line => line.startsWith('('));
  const code = rest.filter(line => !comments.includes(line)).join(' ');
  return [
    first !== '(REFERENCE ONLY - VERIFY BEFORE USE)' && 'no reference line',
    OTHER_SYSTEM[system].test(code) && 'mixed systems',
    system === 'B' && /G0[0-3]/.test(code.split('G90')[0]) && 'a move before G90',
    code.includes('G96') && !/G(50|92) S\d+ G96/.test(code) && 'G96 without its clamp',
    ...comments.filter(line => !/^\([A-Z0-9 .,=_-]+\)$/.test(line)),
    ...code.split(' ').filter(word => !isWellFormed(word, PLACES[units])),
  ].filter(Boolean);
}

/** Each block that starts with `code`, as its words' numbers by letter. */
export const blocksOf = (program, code) =>
  program
    .split('\n')
    .filter(line => line.startsWith(code))
    .map(line => Object.fromEntries(line.split(' ').map(word => [word[0], Number(word.slice(1))])));
