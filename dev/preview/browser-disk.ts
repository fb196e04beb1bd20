import type { FakeDisk } from '@dev/fakes/disk';

const STORE_NAME = 'files';

function awaitRequest<Result>(request: IDBRequest<Result>): Promise<Result> {
  return new Promise((resolve, reject) => {
    request.onsuccess = () => resolve(request.result);
    request.onerror = () => reject(request.error);
  });
}

/** Keeps the fake phone's storage in IndexedDB, so that a reload acts as a cold start. */
export function createBrowserDisk(): FakeDisk {
  const openRequest = indexedDB.open('repbook-preview');
  openRequest.onupgradeneeded = () => openRequest.result.createObjectStore(STORE_NAME);
  const database = awaitRequest(openRequest);

  async function runRequest<Result>(
    createRequest: (store: IDBObjectStore) => IDBRequest<Result>,
  ): Promise<Result> {
    const transaction = (await database).transaction(STORE_NAME, 'readwrite');
    return awaitRequest(createRequest(transaction.objectStore(STORE_NAME)));
  }

  return {
    read: (path) => runRequest((store) => store.get(path)),
    write: async (path, value) => void (await runRequest((store) => store.put(value, path))),
    remove: (path) => runRequest((store) => store.delete(path)),
    listPaths: async () => (await runRequest((store) => store.getAllKeys())).map(String),
  };
}
