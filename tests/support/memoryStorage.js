/**
 * The storage module's twin, on a Map. `contents` are stored as JSON, and strings as they are.
 * `before.get(key)` and `before.set(key)` run first, so a test can hold a call up or make it fail.
 */
export function createMemoryStorage(contents = {}) {
  const texts = new Map(
    Object.entries({ version: 2, ...contents })
      .filter(([, value]) => value !== undefined)
      .map(([key, value]) => [key, typeof value === 'string' ? value : JSON.stringify(value)]),
  );
  const [before, writes, listeners] = [{}, [], []];
  return {
    async update(keys, change) {
      for (const key of keys) {
        await before.get?.(key);
      }
      const changed = Object.entries(
        change(Object.fromEntries(keys.map(key => [key, texts.get(key) ?? null]))),
      );
      for (const [key] of changed) {
        await before.set?.(key);
      }
      for (const [key, text] of changed) {
        writes.push(key);
        texts.set(key, text);
      }
    },
    onChangeElsewhere: listener => listeners.push(listener),
    /** As a second window would. */
    writeElsewhere(key, value) {
      texts.set(key, JSON.stringify(value));
      listeners.forEach(listener => listener([key]));
    },
    texts,
    before,
    writes,
    parsed: key => JSON.parse(texts.get(key) ?? 'null'),
    backups: key =>
      [...texts].filter(([name]) => name.startsWith(`${key}.backup.`)).map(([, text]) => text),
  };
}
