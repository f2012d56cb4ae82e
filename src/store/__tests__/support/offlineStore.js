import { createMemoryServices, createMemoryStorage } from '../../../../dev/memoryServices';
import { createAppStore, selectAppStatus } from '../..';
import { waitForState } from '../../sync/watchState';
import storedDataV1 from './storedDataV1.json';

export const USER_PREFIX = 'twoward/user/dana/';

/**
 * Cold-starts a store with no connection on the version 1 fixture. `editItems(items)` may change
 * the fixture first; it receives the user's values by item name. A read of the item
 * `failingItemName` rejects.
 */
export async function openOfflineStore({ editItems, storedTexts = {}, failingItemName } = {}) {
  const storedData = structuredClone(storedDataV1);
  const userItems = Object.entries(storedData).map(([key, item]) => [
    key.replace(USER_PREFIX, ''),
    item.value,
  ]);
  editItems?.(Object.fromEntries(userItems));
  const texts = Object.entries(storedData).map(([key, item]) => [key, JSON.stringify(item)]);

  const storage = createMemoryStorage(new Map([...texts, ...Object.entries(storedTexts)]));
  const { getItem } = storage;
  storage.getItem = (key) =>
    key === USER_PREFIX + failingItemName ? Promise.reject(new Error('I/O error')) : getItem(key);
  // With no connection, Auth does not answer and nothing else is asked of the backend.
  const auth = { subscribe: () => () => {} };
  const services = { ...createMemoryServices({ storage, isConnected: false }), auth };
  const { store, start } = createAppStore(services);
  start();
  const { signal } = new AbortController();
  await waitForState(store, (state) => selectAppStatus(state) !== 'starting', { signal });

  return {
    services,
    store,
    dispatch: store.dispatch,
    select: (selector, ...parameters) => selector(store.getState(), ...parameters),
    flushStorage: () => new Promise((resolve) => setTimeout(resolve)),
  };
}

export const getIds = (records) => records.map((record) => record.id);
