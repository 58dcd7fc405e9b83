// Each change is queued, applied afresh to what storage holds, and only then written. So a value is
// never replaced without having just been read, be it after a failed read or by a second browser tab.
import { createAction } from '@reduxjs/toolkit';
import { decode } from './decode';
import { status } from './status';
import { USER_DATA } from './userData';

const VERSION = '1';
const KEYS = Object.keys(USER_DATA);
const { damageBackedUp, problemEnded, problemFound } = status.actions;

export const keyRead = createAction('storage/read');
/** Dispatching this gives a promise for each key's first read. */
export const load = createAction('storage/load');
export const retry = createAction('storage/retry');

const byKey = create => Object.fromEntries(KEYS.map(key => [key, create(key)]));

/** With this middleware, dispatching a change gives a promise of whether it was stored. */
export const persistence =
  storage =>
  ({ dispatch }) => {
    const unwritten = byKey(() => []);
    const queues = {};
    const backedUp = {};

    function fail(key, problem) {
      dispatch(problemFound({ key, problem }));
      return false;
    }

    async function read(key) {
      let version, text;
      try {
        [version, text] = await Promise.all([storage.get('version'), storage.get(key)]);
      } catch {
        return fail(key, 'readFailed');
      }
      if (Number(version) > Number(VERSION)) {
        return fail(key, 'newerVersion');
      }
      const { value: stored, damaged } = decode(key, text);
      const changes = unwritten[key].length;
      const value = unwritten[key].reduce(
        (state, action) => USER_DATA[key].reducer(state, action),
        stored,
      );
      dispatch(keyRead({ key, value }));
      return { version, text, damaged, changes, value };
    }

    async function backUp(key, text) {
      if (backedUp[key] !== text) {
        await storage.set(`${key}.backup.${Date.now()}`, text);
        backedUp[key] = text;
        dispatch(damageBackedUp(key));
      }
    }

    async function write(key, { version, text, damaged, value }) {
      if (version !== VERSION) {
        if (version !== null) {
          await backUp('version', version);
        }
        await storage.set('version', VERSION);
      }
      if (damaged) {
        await backUp(key, text);
      }
      await (value.length === 0 ? storage.remove(key) : storage.set(key, JSON.stringify(value)));
    }

    async function sync(key) {
      const found = await read(key);
      if (!found) {
        return false;
      }
      if (found.damaged || found.changes > 0) {
        try {
          await write(key, found);
        } catch {
          return fail(key, 'writeFailed');
        }
        unwritten[key].splice(0, found.changes);
      }
      dispatch(problemEnded(key));
      return true;
    }

    function enqueue(key) {
      queues[key] = queues[key].then(() => sync(key));
      return queues[key];
    }

    function loadAll() {
      const reads = byKey(read);
      const allRead = Promise.all(Object.values(reads));
      for (const key of KEYS) {
        queues[key] = allRead.then(async () => (await reads[key]).damaged && sync(key));
      }
      return reads;
    }

    return next => action => {
      if (load.match(action)) {
        return loadAll();
      }
      if (retry.match(action)) {
        return Promise.all(KEYS.map(enqueue));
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
