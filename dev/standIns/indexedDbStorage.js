const STORE_NAME = 'items';

function waitForRequest(request) {
  return new Promise((resolve, reject) => {
    request.onsuccess = () => resolve(request.result);
    request.onerror = () => reject(request.error);
  });
}

/** AsyncStorage's interface on IndexedDB, for a plan above the 5 MB that localStorage holds. */
export function createIndexedDbStorage() {
  const openRequest = indexedDB.open('twoward-dev');
  openRequest.onupgradeneeded = () => openRequest.result.createObjectStore(STORE_NAME);
  const opening = waitForRequest(openRequest);

  async function runRequest(mode, createRequest) {
    const transaction = (await opening).transaction(STORE_NAME, mode);
    return waitForRequest(createRequest(transaction.objectStore(STORE_NAME)));
  }
  const removeItem = (key) => runRequest('readwrite', (store) => store.delete(key));

  return {
    getItem: async (key) => (await runRequest('readonly', (store) => store.get(key))) ?? null,
    setItem: (key, value) => runRequest('readwrite', (store) => store.put(value, key)),
    getAllKeys: () => runRequest('readonly', (store) => store.getAllKeys()),
    removeItem,
    multiRemove: (keys) => Promise.all(keys.map(removeItem)),
  };
}
