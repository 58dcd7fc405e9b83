/**
 * The storage module's twin, on a Map. `contents` are stored as JSON, and strings as they are.
 * `before.get(key)` and `before.set(key)` run first, so a test can hold a call up or make it fail.
 */
export function createMemoryStorage(contents = {}) {
  const texts = new Map(
    Object.entries(contents).map(([key, value]) => [
      key,
      typeof value === 'string' ? value : JSON.stringify(value),
    ]),
  );
  const before = {};
  const writes = [];
  async function write(key, change) {
    await before.set?.(key);
    writes.push(key);
    change();
  }
  return {
    async get(key) {
      await before.get?.(key);
      return texts.get(key) ?? null;
    },
    set: (key, text) => write(key, () => texts.set(key, text)),
    remove: key => write(key, () => texts.delete(key)),
    texts,
    before,
    writes,
    parsed: key => JSON.parse(texts.get(key) ?? 'null'),
    backups: key =>
      [...texts].filter(([name]) => name.startsWith(`${key}.backup.`)).map(([, text]) => text),
  };
}
