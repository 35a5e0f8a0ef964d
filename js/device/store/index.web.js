import {namedStore, STORE_NAME} from './NamedStore';

const TABLE = 'entries';
// Long enough for a tap's result to be painted, and short enough to be over before the next tap.
const FLUSH_DELAY_MS = 80;

/** Reaches into async-storage, which has no public way to ask for a sync or to hear of a closed connection. */
const connectionOf = (store) => store.db.db();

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

  /** An ordinary transaction ends in the system's cache. A strict one syncs the database's log, and so all before it. */
  async function flush(used) {
    const transaction = (await connectionOf(used)).transaction(TABLE, 'readwrite', {durability: 'strict'});
    await Promise.all([transaction.store.put('', ''), transaction.store.delete(''), transaction.done]);
  }

  function flushSoon() {
    flushing ??= setTimeout(() => {
      flushing = null;
      using(flush).then(onPossibleErasure, () => {});
    }, FLUSH_DELAY_MS);
  }

  /** async-storage does not wait for a removal to commit, so it reports one that fails as done. */
  async function remove(used, keys) {
    await used.removeMany(keys);
    if ((await used.getAllKeys()).some((key) => keys.includes(key))) {
      throw new Error('The removal was rolled back');
    }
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
