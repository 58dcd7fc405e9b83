// Each change is queued, and applied afresh to what storage holds in the step that writes it. So a value
// is never replaced without having just been read, be it after a failed read or by a second window.
import { createAction } from '@reduxjs/toolkit';
import { parse, soundPart, VERSION, versionOf } from './schema';
import { status } from './status';
import { USER_DATA } from './userData';

const KEYS = Object.keys(USER_DATA);
const { damageBackedUp, problemEnded, problemFound } = status.actions;

export const keyRead = createAction('storage/read');
/** Dispatching this gives a promise for each key's first read. */
export const load = createAction('storage/load');
export const retry = createAction('storage/retry');

const byKey = create => Object.fromEntries(KEYS.map(key => [key, create(key)]));
const backup = (key, text) => ({ [`${key}.backup.${Date.now()}`]: text });

/** With this middleware, dispatching a change gives a promise of whether it was stored. */
export const persistence =
  storage =>
  ({ dispatch }) => {
    const unwritten = byKey(() => []);
    const queues = byKey(() => Promise.resolve());
    // The text last seen under each key, with its value, which saves checking it again.
    const seen = {};
    let upgrading;

    /** Writes all keys in one step, so that a failure leaves the old version whole. */
    async function upgrade() {
      // Few starts need this, so its code and tables are loaded only here.
      const { migrate } = await import('./migrations');
      let damaged = [];
      await storage.update(['version', ...KEYS], texts => {
        if (versionOf(texts.version) >= VERSION) {
          return {};
        }
        const migrated = migrate(texts);
        damaged = migrated.damaged;
        return Object.assign(
          { version: String(VERSION) },
          ...Object.entries(migrated.values).map(([key, value]) => ({
            [key]: JSON.stringify(value),
          })),
          ...damaged.map(key => backup(key, texts[key])),
        );
      });
      damaged.forEach(key => dispatch(damageBackedUp(key)));
      // A key that was empty may have been filled.
      KEYS.forEach(enqueue);
    }

    /** Shows what is stored with the waiting changes on top, and says what to write. */
    function merge(key, text) {
      const known = seen[key]?.text === text;
      const stored = known ? seen[key] : soundPart(key, parse(text));
      const damaged = stored.damaged && text !== null;
      const changes = unwritten[key].length;
      const value = unwritten[key].reduce(
        (rows, action) => USER_DATA[key].reducer(rows, action),
        stored.value,
      );
      if (!known) {
        dispatch(keyRead({ key, value }));
      }
      const written = damaged || changes > 0 ? JSON.stringify(value) : text;
      const writes = written === text ? {} : { [key]: written, ...(damaged && backup(key, text)) };
      return { changes, damaged, writes, now: { text: written, value } };
    }

    async function sync(key) {
      let [problem, version, merged] = ['readFailed'];
      try {
        await storage.update(['version', key], texts => {
          const unused = texts.version === null && texts[key] === null;
          [problem, version] = ['writeFailed', unused ? VERSION : versionOf(texts.version)];
          merged = version === VERSION ? merge(key, texts[key]) : undefined;
          const writes = merged?.writes ?? {};
          return unused && key in writes ? { ...writes, version: String(VERSION) } : writes;
        });
        if (version < VERSION) {
          problem = 'upgradeFailed';
          await (upgrading ??= upgrade().finally(() => (upgrading = undefined)));
          return sync(key);
        }
      } catch {
        dispatch(problemFound({ key, problem }));
        return false;
      }
      if (!merged) {
        dispatch(problemFound({ key, problem: 'newerVersion' }));
        return false;
      }
      seen[key] = merged.now;
      unwritten[key].splice(0, merged.changes);
      dispatch(problemEnded(key));
      if (merged.damaged) {
        dispatch(damageBackedUp(key));
      }
      return true;
    }

    const enqueue = key => (queues[key] = queues[key].then(() => sync(key)));

    storage.onChangeElsewhere(keys => KEYS.filter(key => keys.includes(key)).forEach(enqueue));

    return next => action => {
      if (load.match(action) || retry.match(action)) {
        return byKey(enqueue);
      }
      const passedOn = next(action);
      const [key] = action.type.split('/');
      if (!KEYS.includes(key)) {
        return passedOn;
      }
      unwritten[key].push(action);
      return enqueue(key);
    };
  };
