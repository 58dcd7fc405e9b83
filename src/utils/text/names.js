import { MAX_NAME_LENGTH } from '../../constants/limits';

/** What is wrong with the name of a saved calculation or a material, if anything. */
export function nameError(name) {
  const { length } = [...name.trim()];
  if (length === 0) {
    return { key: 'errors.nameBlank' };
  }
  return length > MAX_NAME_LENGTH
    ? { key: 'errors.nameTooLong', params: { length, max: MAX_NAME_LENGTH } }
    : undefined;
}
