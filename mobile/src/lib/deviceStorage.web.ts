import { openDB, type DBSchema, type IDBPObjectStore } from 'idb';
import type * as Phone from './deviceStorage';

const STORE = 'entries';

interface Schema extends DBSchema {
  [STORE]: { key: string; value: string };
}

type WritableStore = IDBPObjectStore<Schema, [typeof STORE], typeof STORE, 'readwrite'>;

/**
 * AsyncStorage's browser build leaves a write open until after the next frame, and a tab that is
 * closed before then loses it. This commits at once.
 */
export const openDeviceStorage: typeof Phone.openDeviceStorage = async name => {
  const database = await openDB<Schema>(name, 1, {
    upgrade: created => created.createObjectStore(STORE),
  });

  async function write(change: (store: WritableStore) => Promise<unknown>[]): Promise<void> {
    const transaction = database.transaction(STORE, 'readwrite');
    const requests = change(transaction.store);
    transaction.commit();
    await Promise.all([...requests, transaction.done]);
  }

  return {
    getAllKeys: () => database.getAllKeys(STORE),
    async getMany(keys) {
      const { store } = database.transaction(STORE);
      return Object.fromEntries(
        await Promise.all(keys.map(async key => [key, (await store.get(key)) ?? null] as const)),
      );
    },
    setMany: entries =>
      write(store => Object.entries(entries).map(([key, text]) => store.put(text, key))),
    removeMany: keys => write(store => keys.map(key => store.delete(key))),
  };
};
