import {namedStore, STORE_NAME} from './NamedStore';

const TABLE = 'entries';
// Long enough for a tap's result to be painted, and short enough to be over before the next tap.
const FLUSH_DELAY_MS = 80;

/** Reaches into async-storage, which has no public way to ask for a sync or to hear of a closed connection. */
const connectionOf = (store) => store.db.db();

/** Resolves once the requests that `makeRequests(table)` returns have been committed. */
async function commit(store, durability, makeRequests) {
  const transaction = (await connectionOf(store)).transaction(TABLE, 'readwrite', {durability});
  await Promise.all([...makeRequests(transaction.store), transaction.done]);
}

/** An ordinary transaction ends in the system's cache. A strict one syncs the database's log, and so all before it. */
const flush = (store) => commit(store, 'strict', (table) => [table.put('', ''), table.delete('')]);

/** async-storage's own `removeMany` does not wait for the commit, so it reports a removal that fails as done. */
const remove = (store, keys) => commit(store, 'default', (table) => keys.map((key) => table.delete(key)));

/**
 * Returns the app's store. What it has written is synced to disk a moment later. If the browser drops its connection,
 * as Safari can in the background, the next call has a new one.
 */
export function openStore({onPossibleErasure}) {
  let store = null;
  let flushing = null;

  function connect() {
    // async-storage caches its connections in a Map by name, and never reopens one. A String object misses that cache.
    const opened = namedStore(Object(STORE_NAME));
    connectionOf(opened).then(
      (connection) => {
        const giveUp = () => {
          connection.close();
          disconnect(opened);
        };
        connection.addEventListener('close', giveUp);
        // A deletion would otherwise wait for the page to close, and then take all that was recorded meanwhile.
        connection.addEventListener('versionchange', giveUp);
      },
      () => store === opened && (store = null),
    );
    return opened;
  }

  function disconnect(closed) {
    if (store === closed) {
      store = null;
      setTimeout(onPossibleErasure);
    }
  }

  function using(work) {
    const used = (store ??= connect());
    return work(used).catch((error) => {
      if (/connection/i.test(error.message)) {
        disconnect(used);
      }
      throw error;
    });
  }

  function flushSoon() {
    flushing ??= setTimeout(() => {
      flushing = null;
      using(flush).then(onPossibleErasure, () => {});
    }, FLUSH_DELAY_MS);
  }

  return {
    getAllKeys: () => using((used) => used.getAllKeys()),
    getMany: (keys) => using((used) => used.getMany(keys)),
    setMany: (texts) => using((used) => used.setMany(texts)).then(flushSoon),
    removeMany: (keys) => using((used) => remove(used, keys)).then(flushSoon),
  };
}

/**
 * Resolves with whether the browser has agreed not to evict the store. If it has not and `mayPrompt`, it is asked,
 * which in Firefox asks the user.
 */
export async function requestPersistence({mayPrompt = true} = {}) {
  try {
    return (await navigator.storage.persisted()) || (mayPrompt && (await navigator.storage.persist()));
  } catch {
    // Plain http has no storage manager.
    return false;
  }
}
