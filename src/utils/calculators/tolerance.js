import strings from '../../constants/strings/tolerance';
import { choice, field, is, picker, result } from '../form/declare';
import { exceeds } from '../numbers/maths';
import { InputError } from '../text/messages';
import { gradesOf, isoDeviations, lettersOf } from '../machining/iso286';

const isIso = is('mode', 'iso');

/** A picker's `options`, which depend on the choice `id`. Each list is built once. */
function listedBy(id, listOf) {
  const lists = {};
  return values =>
    (lists[values[id]] ??= listOf(values[id])
      .map(String)
      .map(value => ({ value, label: value })));
}

/** Keeps the letter when a hole becomes a shaft, so G turns into g. */
const matchLetter = ({ value: kind }, { letter }) => ({
  choices: { letter: kind === 'hole' ? letter.toUpperCase() : letter.toLowerCase() },
});

function fromTable({ letter, grade, nominal }) {
  const microns = isoDeviations(letter, Number(grade), nominal);
  if (!microns) {
    throw new InputError('nominal', exceeds(nominal, 500) ? 'sizeNotInTable' : 'zoneNotInTable', {
      zone: letter + grade,
    });
  }
  return { upper: microns.upper / 1000, lower: microns.lower / 1000 };
}

function compute(values) {
  const { nominal } = values;
  const { upper, lower } = isIso(values) ? fromTable(values) : values;
  if (exceeds(lower, upper)) {
    throw new InputError('upper', 'belowLower');
  }
  if (!exceeds(nominal, -lower)) {
    throw new InputError(isIso(values) ? 'nominal' : 'lower', 'noSizeLeft');
  }
  return {
    results: {
      max: nominal + upper,
      min: nominal + lower,
      upper,
      lower,
      width: upper - lower,
      mid: nominal + (upper + lower) / 2,
    },
    headline: ['max', 'min'],
  };
}

export default {
  id: 'tolerance',
  strings,
  glyph: 'M3 4v24M29 4v24M3 24h26M7 21l-4 3 4 3M25 21l4 3-4 3M16 5v8M12 9h8M12 17h8',
  inputs: [
    choice('mode', ['iso', 'manual']),
    choice('kind', ['hole', 'shaft'], { when: isIso, onChoose: matchLetter }),
    picker('letter', listedBy('kind', lettersOf), {
      when: isIso,
      narrow: true,
      default: ({ kind }) => (kind === 'hole' ? 'H' : 'h'),
    }),
    picker('grade', listedBy('letter', gradesOf), {
      when: isIso,
      narrow: true,
      default: ({ letter }) => String(Math.max(7, gradesOf(letter)[0])),
    }),
    field('nominal', 'length', { wide: true }),
    field('upper', 'deviation', { signed: true, when: is('mode', 'manual') }),
    field('lower', 'deviation', { signed: true, when: is('mode', 'manual') }),
  ],
  results: {
    max: result('limit'),
    min: result('limit'),
    upper: result('deviation'),
    lower: result('deviation'),
    width: result('limit'),
    mid: result('limit'),
  },
  compute,
};
