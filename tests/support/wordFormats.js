// Checks a program's words without the writers' help, from the controls' rules for their formats.
const PLACES = { mm: { axis: 3, feed: 4 }, inch: { axis: 4, feed: 6 } };

function isWellFormed(word, places) {
  const decimal = most => `(0|[1-9]\\d{0,4})\\.(\\d{0,${most - 1}}[1-9])?`;
  const forms = [
    '[GM]\\d\\d',
    'T\\d{4}',
    '[SN][1-9]\\d{0,4}',
    'P\\d{6}',
    '[PQ][1-9]\\d{0,7}',
    `[XZUWRKD]-?${decimal(places.axis)}`,
    `F${decimal(places.feed)}`,
  ];
  const fits = word.replace(/\D/g, '').length <= 8;
  return fits && new RegExp(`^(${forms.join('|')})$`).test(word) && !/^(.-0|[FKD]0)\.$/.test(word);
}

/** Everything that is wrong with a program. */
export function faultsOf(program) {
  const lines = program.split('\n');
  const comments = lines.filter(line => line.startsWith('('));
  const code = lines.filter(line => !comments.includes(line)).join(' ');
  const movesIn = lines[1].match(/^\((MM|INCH) - NOSE RADIUS/)?.[1].toLowerCase();
  const unit = movesIn ?? { G21: 'mm', G20: 'inch' }[code.slice(0, 3)];
  const systemB = lines[1] === '(FANUC G-CODE SYSTEM B)';
  return [
    lines[0] !== '(REFERENCE ONLY - VERIFY BEFORE USE)' && 'no reference line',
    !unit && 'no unit',
    movesIn && /G(18|20|21|90)/.test(code) && 'moves that set a mode',
    /G4[12]/.test(code) && 'compensation by the control',
    (systemB ? /\bG(50|98|99)\b|G92 X/ : /\bG(78|9[045])\b|G92 S/).test(code) && 'mixed systems',
    systemB && /G0[0-3]/.test(code.split('G90')[0]) && 'a move before G90',
    code.includes('G96') && !/G(50|92) S\d+ G96/.test(code) && 'G96 without its clamp',
    lines[1].includes('GSK') && program.includes('G76') && 'G76 for GSK',
    ...comments.filter(line => !/^\([A-Z0-9 .-]+\)$/.test(line)),
    ...code.split(' ').filter(word => !isWellFormed(word, PLACES[unit ?? 'mm'])),
  ].filter(Boolean);
}
