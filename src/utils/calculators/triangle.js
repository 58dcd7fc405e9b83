import { choice, field, is, result } from '../form/declare';
import { caution, message } from '../text/messages';
import { aas, asa, right, sas, ssa, sss } from '../geometry/solveTriangle';

const PARTS = {
  sideA: result('length', 'a'),
  sideB: result('length', 'b'),
  sideC: result('length', 'c'),
  angleA: result('angle', 'A', { minutesAndSeconds: true }),
  angleB: result('angle', 'B', { minutesAndSeconds: true }),
  angleC: result('angle', 'C', { minutesAndSeconds: true }),
};
const ANSWER = { ...PARTS, area: result('area') };

const MODES = {
  right: { solve: right, takes: ['sideA', 'sideB', 'sideC', 'angleA', 'angleB'] },
  sss: { solve: sss, takes: ['sideA', 'sideB', 'sideC'] },
  sas: { solve: sas, takes: ['sideA', 'sideB', 'angleC'] },
  asa: { solve: asa, takes: ['angleA', 'angleB', 'sideC'] },
  aas: { solve: aas, takes: ['angleA', 'angleB', 'sideA'] },
  ssa: { solve: ssa, takes: ['sideA', 'sideB', 'angleA'] },
};

const asSecond = (answer, change = value => value) =>
  Object.fromEntries(Object.entries(answer).map(([id, value]) => [`${id}2`, change(value)]));

function fieldsOf(mode) {
  const isRight = mode === 'right';
  return MODES[mode].takes.map(id => {
    const { quantity, symbol } = PARTS[id];
    return field(id, quantity, {
      symbol,
      when: is('mode', mode),
      anyOf: isRight,
      label: isRight && id === 'sideC' ? 'hypotenuse' : id,
      below: quantity === 'angle' ? (isRight ? 90 : 180) : undefined,
    });
  });
}

function compute(values) {
  const [first, second] = MODES[values.mode].solve(values);
  if (!first) {
    return { prompt: message('prompts.anyTwo') };
  }
  return {
    results: { ...first, ...(second && asSecond(second)) },
    labels: values.mode === 'right' ? { sideC: 'hypotenuse' } : undefined,
    headline: second
      ? ['sideC', 'sideC2']
      : Object.keys(PARTS)
          .filter(id => !values[id])
          .slice(0, 2),
    notices: [second && caution('ambiguous')],
  };
}

export default {
  id: 'triangle',
  inputs: [
    choice('mode', Object.keys(MODES), { modes: true, labelled: true }),
    ...Object.keys(MODES).flatMap(fieldsOf),
  ],
  results: {
    ...ANSWER,
    ...asSecond(ANSWER, first => ({ ...first, symbol: first.symbol && `${first.symbol}₂` })),
  },
  compute,
  draw: ({ mode }, solved) => ({
    kind: 'triangle',
    answers: solved
      ? MODES[mode].solve(solved)
      : sas({ sideA: 3, sideB: 5, angleC: mode === 'right' ? 90 : 65 }),
  }),
};
