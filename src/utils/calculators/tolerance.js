import { choice, diameterField, field, is, only, picker, result } from '../form/declare';
import { memoize } from '../form/memoize';
import { gradesOf, isoDeviations, lettersOf } from '../machining/iso286';
import { difference, exceeds } from '../numbers/maths';
import { amount, message, refuseIf } from '../text/messages';

const asOptions = values => values.map(String).map(value => ({ value, label: value }));
const letterOptions = memoize(kind => (kind ? asOptions(lettersOf(kind)) : []));
const gradeOptions = memoize(letter => (letter ? asOptions(gradesOf(letter)) : []));
const GRADES = ['5', '6', '7', '8', '9', '10', '11'];

/** A zone's two pickers. The job's title names the zone, as a drawing writes it. */
const zoneInputs = (letterId, gradeId, kindOf, usualLetter, usualGrade) => [
  picker(letterId, values => letterOptions(kindOf(values)), {
    narrow: true,
    implied: true,
    default: usualLetter,
  }),
  picker(gradeId, values => gradeOptions(values[letterId]), {
    narrow: true,
    implied: true,
    known: GRADES,
    default: values =>
      values[letterId] && String(Math.max(usualGrade, gradesOf(values[letterId])[0])),
  }),
];

/** Keeps the letter when a hole becomes a shaft, so G turns into g. */
const matchLetter = ({ value: kind }, { values: { letter = 'h' } }) => ({
  choices: { letter: kind === 'hole' ? letter.toUpperCase() : letter.toLowerCase() },
});

function zoneOf(letter, grade, nominal) {
  const name = letter + grade;
  const microns = isoDeviations(letter, Number(grade), nominal);
  refuseIf(!microns, 'nominal', exceeds(nominal, 500) ? 'sizeNotInTable' : 'zoneNotInTable', {
    zone: name,
  });
  refuseIf(!exceeds(nominal, -microns.lower / 1000), 'nominal', 'noSizeLeft');
  return { name, upper: microns.upper / 1000, lower: microns.lower / 1000 };
}

const bareSize = nominal => amount(nominal, 'length', { bare: true });
const titled = (nominal, zone) => message('title', { size: bareSize(nominal), zone });

function asOnDrawing(nominal, { name, upper, lower }) {
  const deviation = value =>
    value ? amount(value, 'deviation', { bare: true, format: 'number' }) : '0';
  return message('zone', {
    title: titled(nominal, name),
    upper: deviation(upper),
    lower: deviation(lower),
  });
}

function limits(nominal, { upper, lower }) {
  return {
    max: nominal + upper,
    min: nominal + lower,
    upper,
    lower,
    width: upper - lower,
    mid: nominal + (upper + lower) / 2,
  };
}

function iso({ nominal, letter, grade }) {
  const zone = zoneOf(letter, grade, nominal);
  return {
    results: { zone: asOnDrawing(nominal, zone), ...limits(nominal, zone) },
    headline: ['max', 'min'],
    title: titled(nominal, zone.name),
  };
}

function manual({ nominal, upper, lower }) {
  refuseIf(exceeds(lower, upper), 'upper', 'belowLower');
  refuseIf(!exceeds(nominal, -lower), 'lower', 'noSizeLeft');
  return { results: limits(nominal, { upper, lower }), headline: ['max', 'min'] };
}

function fit({ nominal, holeLetter, holeGrade, shaftLetter, shaftGrade }) {
  const [hole, shaft] = [
    zoneOf(holeLetter, holeGrade, nominal),
    zoneOf(shaftLetter, shaftGrade, nominal),
  ];
  const [most, least] = [difference(hole.upper, shaft.lower), difference(hole.lower, shaft.upper)];
  return {
    results: {
      fit: message(`fits.${least >= 0 ? 'clearance' : most <= 0 ? 'interference' : 'transition'}`),
      maxClearance: most,
      minClearance: least,
      holeZone: asOnDrawing(nominal, hole),
      holeMax: nominal + hole.upper,
      holeMin: nominal + hole.lower,
      shaftZone: asOnDrawing(nominal, shaft),
      shaftMax: nominal + shaft.upper,
      shaftMin: nominal + shaft.lower,
    },
    headline: ['maxClearance', 'minClearance'],
    title: titled(nominal, `${hole.name}/${shaft.name}`),
    chart: { kind: 'fit', hole, shaft },
  };
}

const MODES = { iso, fit, manual };

export default {
  id: 'tolerance',
  inputs: [
    choice('mode', Object.keys(MODES), { modes: true, implied: true }),
    diameterField('nominal', { wide: true, implied: true, when: is('mode', 'iso', 'fit') }),
    ...only(is('mode', 'iso'), [
      choice('kind', ['hole', 'shaft'], { implied: true, onChoose: matchLetter }),
      ...zoneInputs(
        'letter',
        'grade',
        ({ kind }) => kind,
        ({ kind }) => (kind === 'hole' ? 'H' : 'h'),
        7,
      ),
    ]),
    ...only(is('mode', 'fit'), [
      ...zoneInputs('holeLetter', 'holeGrade', () => 'hole', 'H', 7),
      ...zoneInputs('shaftLetter', 'shaftGrade', () => 'shaft', 'g', 6),
    ]),
    ...only(is('mode', 'manual'), [
      diameterField('nominal', { wide: true }),
      field('upper', 'deviation', { signed: true }),
      field('lower', 'deviation', { signed: true }),
    ]),
  ],
  results: {
    zone: result(),
    max: result('limit'),
    min: result('limit'),
    upper: result('deviation'),
    lower: result('deviation'),
    width: result('limit'),
    mid: result('limit'),
    fit: result(),
    maxClearance: result('limit'),
    minClearance: result('limit'),
    holeZone: result(),
    holeMax: result('limit'),
    holeMin: result('limit'),
    shaftZone: result(),
    shaftMax: result('limit'),
    shaftMin: result('limit'),
  },
  compute: values => MODES[values.mode](values),
};
