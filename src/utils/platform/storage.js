import { createAsyncStorage } from '@react-native-async-storage/async-storage';

const database = createAsyncStorage('lathe-calc');

// Android reads about 2 MB a value, and a migration can take Saved past that. So long text is stored
// in parts. At three bytes a character, this many still fit.
const PART_LENGTH = 600000;
const MOST_PARTS = 5;
const partKeys = key =>
  Array.from({ length: MOST_PARTS }, (_, index) => (index === 0 ? key : `${key}.part${index + 1}`));

function partsOf(key, text) {
  // Half of a surrogate pair would not survive being stored.
  const cut = index => {
    const at = index * PART_LENGTH;
    return /[\uDC00-\uDFFF]/.test(text.charAt(at)) ? at + 1 : at;
  };
  return partKeys(key).map((part, index) => [
    part,
    text.slice(cut(index), index < MOST_PARTS - 1 ? cut(index + 1) : undefined),
  ]);
}

/** Text in and text out, so that a value that will not parse can still be backed up. */
export const deviceStorage = {
  /** Reads `keys`, and writes in one step the texts that `change` gives for what it read. */
  async update(keys, change) {
    const found = await database.getMany(keys.flatMap(partKeys));
    const joined = key =>
      found[key] && partKeys(key).reduce((text, part) => text + (found[part] ?? ''), '');
    const writes = Object.entries(
      change(Object.fromEntries(keys.map(key => [key, joined(key) ?? null]))),
    )
      .flatMap(([key, text]) => partsOf(key, text))
      .filter(([part, text]) => text !== '' || found[part]);
    if (writes.length > 0) {
      await database.setMany(Object.fromEntries(writes));
    }
  },
  // A phone has no other window.
  onChangeElsewhere() {},
};
