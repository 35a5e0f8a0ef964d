const ROW_LIMIT_BYTES = 2 * 1024 * 1024;
const KEY_LIMIT = 999;

/**
 * An in-memory async-storage, with Android's limits on the size of a row that is read and on the keys in one call.
 * Set `failWrites`, `failReads`, `unreadableKeys` or `delayMs` at any time; `stall()` holds writes until it is undone.
 */
export function createMemoryStore(rows = new Map()) {
  let gate = null;

  function bind(keys) {
    if (keys.length > KEY_LIMIT) {
      throw new Error('too many SQL variables');
    }
  }

  async function beforeWrite() {
    await gate;
    if (store.delayMs > 0) {
      await new Promise((resolve) => setTimeout(resolve, store.delayMs));
    }
    if (store.failWrites) {
      throw new Error('database or disk is full');
    }
  }

  function read(key) {
    if (store.failReads || store.unreadableKeys.has(key)) {
      throw new Error('disk I/O error');
    }
    if (Buffer.byteLength(rows.get(key) ?? '') > ROW_LIMIT_BYTES) {
      throw new Error('Row too big to fit into CursorWindow');
    }
    return rows.get(key) ?? null;
  }

  const store = {
    rows,
    /** The keys of each `setMany` that succeeded. */
    writes: [],
    failWrites: false,
    failReads: false,
    unreadableKeys: new Set(),
    delayMs: 0,

    stall() {
      let release;
      gate = new Promise((resolve) => (release = resolve));
      return release;
    },

    async getAllKeys() {
      read('');
      return [...rows.keys()];
    },

    async getMany(keys) {
      bind(keys);
      return Object.fromEntries(keys.map((key) => [key, read(key)]));
    },

    async setMany(values) {
      await beforeWrite();
      Object.entries(values).forEach(([key, value]) => rows.set(key, value));
      store.writes.push(Object.keys(values));
    },

    async removeMany(keys) {
      bind(keys);
      await beforeWrite();
      keys.forEach((key) => rows.delete(key));
    },
  };
  return store;
}
