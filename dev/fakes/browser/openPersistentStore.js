import {createStore, del, entries, keys, set} from 'idb-keyval';

/** Returns a Map-like store that reads from memory and writes to IndexedDB. */
const openPersistentStore = async () => {
  const database = createStore('riverpost-preview', 'device');
  const values = new Map(await entries(database));

  return {
    get: key => values.get(key),
    has: key => values.has(key),
    keys: () => values.keys(),
    set: (key, value) => {
      values.set(key, value);
      return set(key, value, database);
    },
    delete: key => {
      values.delete(key);
      return del(key, database);
    },
    // IndexedDB starts a read after the earlier writes have committed.
    waitForWrites: async () => {
      await keys(database);
    },
  };
};

export default openPersistentStore;
