// The storage library cannot read and write in one transaction, so two windows could lose a change.
import { openDB } from 'idb';

const [DATABASE, TABLE] = ['lathe-calc', 'entries'];
const otherWindows = new BroadcastChannel(DATABASE);
let opening;

// A connection that fails or is closed by the browser is opened anew at the next change.
const forget = () => (opening = undefined);
const open = () =>
  (opening ??= openDB(DATABASE, 1, {
    upgrade: database => database.createObjectStore(TABLE),
    terminated: forget,
  }).catch(error => {
    forget();
    throw error;
  }));

// It then opens while the rest of the app's code is still running. A failure shows at the first read.
open().catch(() => {});

export const deviceStorage = {
  async update(keys, change) {
    const transaction = (await open()).transaction(TABLE, 'readwrite');
    const { store } = transaction;
    async function readAndWrite() {
      const texts = await Promise.all(keys.map(async key => [key, (await store.get(key)) ?? null]));
      const writes = Object.entries(change(Object.fromEntries(texts)));
      try {
        for (const [key, text] of writes) {
          await store.put(text, key);
        }
      } catch (error) {
        // Or the keys before this one would be stored without it.
        transaction.abort();
        throw error;
      }
      return writes.map(([key]) => key);
    }
    const [written] = await Promise.all([readAndWrite(), transaction.done]);
    if (written.length > 0) {
      otherWindows.postMessage(written);
    }
  },
  onChangeElsewhere(listener) {
    otherWindows.addEventListener('message', ({ data: keys }) => listener(keys));
  },
};
