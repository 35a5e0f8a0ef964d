import {expect} from './Fixtures';
import {readRows} from './RawRows';

/** Every stored value by its key, as read from the browser's database. */
export const storedRows = async (page) =>
  Object.fromEntries(Object.entries(await readRows(page)).map(([key, text]) => [key, JSON.parse(text)]));

/** The stored entries of the only case, in the order of storing. */
export async function storedEntries(page) {
  const pageNumber = (key) => Number(key.split(':')[2] ?? 0);
  return Object.entries(await storedRows(page))
    .filter(([key]) => key.startsWith('entries:'))
    .sort(([a], [b]) => pageNumber(a) - pageNumber(b))
    .flatMap(([, entries]) => entries);
}

/** Waits until the stored entries are exactly as many as `expected`, each with the fields given there. */
export const expectStored = (page, expected) => expect.poll(() => storedEntries(page)).toMatchObject(expected);

/** As `expectStored`, by type alone. */
export const expectStoredTypes = (page, types) =>
  expectStored(
    page,
    types.map((type) => ({type})),
  );

/** Waits until the stored settings have these fields. */
export const expectStoredSettings = (page, fields) =>
  expect.poll(async () => (await storedRows(page)).settings).toMatchObject(fields);

/**
 * Changes how the open page's writes go. 'slow' ones take 150 ms, 'stalled' ones wait for another mode, 'failing' ones
 * are rolled back at their end as on a full disk, and 'working' ones are left alone.
 */
export const setWrites = (page, mode) =>
  page.evaluate((wanted) => {
    const isFirst = !window.writeMode;
    window.writeMode = wanted;
    if (!isFirst) {
      return;
    }
    const {put} = IDBObjectStore.prototype;
    const watched = new WeakSet();
    // A transaction commits only once it has no request left.
    function keepOpen(table, since) {
      table.count('').onsuccess = () => {
        if (window.writeMode === 'failing') {
          table.transaction.abort();
        } else if (window.writeMode === 'stalled' || (window.writeMode === 'slow' && Date.now() - since < 150)) {
          keepOpen(table, since);
        }
      };
    }
    IDBObjectStore.prototype.put = function (...values) {
      const request = put.apply(this, values);
      if (!watched.has(this.transaction)) {
        watched.add(this.transaction);
        request.addEventListener('success', () => keepOpen(this, Date.now()));
      }
      return request;
    };
  }, mode);
