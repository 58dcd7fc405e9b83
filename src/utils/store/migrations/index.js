import { parse, soundPart, VERSION } from '../schema';

// In order: the first takes version 1. Each is pure, from parsed values by key to the same.
// Most starts need none, so their code and tables run only when they do.
const MIGRATIONS = [data => require('./toVersion2').toVersion2(data)];

/** Data with no readable version is taken for the first. */
export const versionOf = text => (Number(text) >= 1 ? Math.floor(text) : 1);

/** From the stored `texts` of an older version: the `values` by key, and the keys found `damaged`. */
export function migrate({ version, ...texts }) {
  const old = Object.fromEntries(Object.entries(texts).map(([key, text]) => [key, parse(text)]));
  const migrated = MIGRATIONS.slice(versionOf(version) - 1, VERSION - 1).reduce(
    (data, step) => step(data),
    old,
  );
  const [values, damaged] = [{}, []];
  for (const [key, text] of Object.entries(texts)) {
    if (text !== null || migrated[key] !== undefined) {
      const sound = soundPart(key, migrated[key]);
      values[key] = sound.value;
      if (text !== null && (sound.damaged || old[key] === undefined)) {
        damaged.push(key);
      }
    }
  }
  return { values, damaged };
}
