import { MAX_NAME_LENGTH } from '../../constants/limits';
import { refuseIf } from './messages';

/** A tab or a line break in a name would start a new cell where a copy is pasted. */
export const cleanName = name => name.replace(/[\t\n\v\f\r\u0085\u2028\u2029]+/g, ' ').trim();

/** The name of a saved calculation or a material, as it is stored. */
export function readName(typed) {
  const name = cleanName(typed);
  const { length } = [...name];
  refuseIf(length === 0, 'name', 'nameBlank');
  refuseIf(length > MAX_NAME_LENGTH, 'name', 'nameTooLong', { length, max: MAX_NAME_LENGTH });
  return name;
}

/** `name`, with a number after it if `isTaken`. */
export function unusedName(name, isTaken) {
  let candidate = name;
  for (let count = 2; isTaken(candidate); count++) {
    const number = ` (${count})`;
    candidate = [...name].slice(0, MAX_NAME_LENGTH - number.length).join('') + number;
  }
  return candidate;
}

export const nameKey = name => name.normalize('NFKC').toLowerCase().replace(/\s+/g, ' ');
