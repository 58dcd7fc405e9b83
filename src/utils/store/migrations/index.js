import { parse, soundPart, VERSION, versionOf } from '../schema';
import { toVersion2 } from './toVersion2';

// In order: the first takes version 1. Each is pure, from parsed values by key to the same.
const MIGRATIONS = [toVersion2];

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
