// Derives ISO 286 limits from the tables of tolerance grades and fundamental deviations, in µm.
import ISO from '../../constants/tables/iso286.json';
import { exceeds } from '../numbers/maths';

const ONLY_UP_TO_3_MM = ['j8', 'K9', 'K10'];
const J8_LOWER = -6;

const isHole = letter => letter === letter.toUpperCase();

export const lettersOf = kind =>
  Object.keys(ISO.grades).filter(letter => isHole(letter) === (kind === 'hole'));

export function gradesOf(letter) {
  const [finest, coarsest] = ISO.grades[letter];
  return Array.from({ length: coarsest - finest + 1 }, (_, index) => finest + index);
}

/** A size step takes in its top size, and not its bottom one. */
const stepOf = (tops, nominal) => tops.findIndex(top => !exceeds(nominal, top));

/** The lower deviation of shafts j to u. */
function shaftLower(letter, grade, step) {
  if (letter === 'j') {
    return grade === 8 ? J8_LOWER : ISO.deviations[`j${grade}`][step];
  }
  return letter === 'k' && grade > 7 ? 0 : ISO.deviations[letter][step];
}

/** The upper deviation of holes J to U. */
function holeUpper(letter, grade, step) {
  const top = ISO.deviationSteps[step];
  if (letter === 'J') {
    return ISO.deviations[`J${grade}`][step];
  }
  if (letter === 'M' && grade === 6 && top > 250 && top <= 315) {
    return -9;
  }
  if (letter === 'N' && grade > 8 && top > 3) {
    return 0;
  }
  const takesDelta = grade <= ('KMN'.includes(letter) ? 8 : 7);
  return (takesDelta ? ISO.deltas[grade][step] : 0) - ISO.deviations[letter.toLowerCase()][step];
}

/** `{upper, lower}` in µm for a zone such as H, 7, or nothing if the standard has none at this size. */
export function isoDeviations(letter, grade, nominal) {
  const step = stepOf(ISO.deviationSteps, nominal);
  if (step < 0 || (step > 0 && ONLY_UP_TO_3_MM.includes(letter + grade))) {
    return undefined;
  }
  const width = ISO.widths[grade][stepOf(ISO.widthSteps, nominal)];
  const fromUpper = upper => ({ upper, lower: upper - width });
  const fromLower = lower => ({ upper: lower + width, lower });
  const shaftLetter = letter.toLowerCase();
  if (shaftLetter === 'js') {
    return fromUpper(width / 2);
  }
  if (shaftLetter <= 'h') {
    const gap = shaftLetter === 'h' ? 0 : ISO.deviations[shaftLetter][step];
    return isHole(letter) ? fromLower(0 - gap) : fromUpper(gap);
  }
  return isHole(letter)
    ? fromUpper(holeUpper(letter, grade, step))
    : fromLower(shaftLower(letter, grade, step));
}
