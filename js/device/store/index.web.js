import {namedStore, STORE_NAME} from './NamedStore';

/**
 * Returns the app's store. If the browser drops its connection, as Safari can in the background, the
 * next call has a new one.
 */
export function openStore() {
  let store = namedStore();
  const calling = (method) => (argument) =>
    store[method](argument).catch((error) => {
      if (/connection/i.test(error.message)) {
        // async-storage keeps one connection for each name, for good. A boxed name is a new key to the same database.
        store = namedStore(Object(STORE_NAME));
      }
      throw error;
    });
  return Object.fromEntries(
    ['getAllKeys', 'getMany', 'setMany', 'removeMany'].map((method) => [method, calling(method)]),
  );
}

/** Asks the browser not to evict the store, which may prompt in Firefox. Resolves whether it agreed. */
export async function keepStore() {
  try {
    return (await navigator.storage.persisted()) || (await navigator.storage.persist());
  } catch {
    // Plain http has no storage manager.
    return false;
  }
}
