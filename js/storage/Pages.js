import {inChunksOf} from '../record/Chunks';
import {addCounts, countEvents} from '../record/Counters';
import {stampOf} from '../record/Entries';
import {isEntry} from './RowShapes';

// A case's entries are stored in pages, so that a tap writes the same amount at any size and no row nears Android's
// 2 MB read limit. A page that could not be read is null, and is never written. Pages that a function here leaves alone
// stay the same objects, which is how a write knows what to store.

export const PAGE_SIZE = 100;

/** Holds the place of a stored entry that is not sound. It is shown nowhere, and is written back as it was. */
class DamagedEntry {
  constructor(stored) {
    this.stored = stored;
  }

  toJSON() {
    return this.stored;
  }
}

/** `stored` is undefined if the row could not be read. `sum` is the page's `sumOfIds` according to the case's row. */
export function readPage(stored, sum) {
  const isLost = !stored || (stored.length === 0 && sum > 0);
  return isLost ? null : stored.map((entry) => (isEntry(entry) ? entry : new DamagedEntry(entry)));
}

const contentsByPage = new WeakMap();

function contentsOfPage(page) {
  if (!contentsByPage.has(page)) {
    const entries = page.filter((item) => !(item instanceof DamagedEntry));
    const damaged = page.filter((item) => item instanceof DamagedEntry).map(({stored}) => stored);
    contentsByPage.set(page, {entries, damaged, counts: countEvents(entries)});
  }
  return contentsByPage.get(page);
}

const noCounts = countEvents([]);

/** Adds a page's counts to those `before` it, and remembers the sum, which stands until an earlier page changes. */
function countOn(before, contents) {
  if (contents.before !== before) {
    Object.assign(contents, {before, sum: addCounts(before, contents.counts)});
  }
  return contents.sum;
}

/**
 * The parts of a record that follow from its pages: the sound `entries` in the order of storing, their `counts`, and
 * the `damaged` ones as they are stored. Only a page that has changed is gone through again.
 */
export function contentsOf(pages) {
  const contents = pages.filter(Boolean).map(contentsOfPage);
  return {
    pages,
    entries: [].concat(...contents.map(({entries}) => entries)),
    damaged: [].concat(...contents.map(({damaged}) => damaged)),
    counts: contents.reduce(countOn, noCounts),
  };
}

/** The position of the next item to be appended, counting every earlier page as full. */
export const nextPlace = (pages) => (pages.length - 1) * PAGE_SIZE + (pages.at(-1)?.length ?? PAGE_SIZE);

/** Returns the pages with more items at the end. */
export function append(pages, items) {
  const next = [...pages];
  const rest = [...items];
  const room = PAGE_SIZE - (next.at(-1)?.length ?? PAGE_SIZE);
  if (room > 0 && rest.length > 0) {
    next.push([...next.pop(), ...rest.splice(0, room)]);
  }
  return [...next, ...inChunksOf(PAGE_SIZE, rest)];
}

/**
 * Returns the pages with these entries in them, new ones at the end. An entry that is there already keeps any keys that
 * its new version lacks, such as those that only this device has.
 */
export function putEntries(pages, entries) {
  const unplaced = new Map(entries.map((entry) => [entry.id, entry]));
  const replace = (old) => {
    const entry = unplaced.get(old.id);
    unplaced.delete(old.id);
    return entry ? {...old, ...entry} : old;
  };
  const next = [...pages];
  for (let page = next.length - 1; page >= 0 && unplaced.size > 0; page--) {
    if (next[page]?.some((old) => unplaced.has(old.id))) {
      next[page] = next[page].map(replace);
    }
  }
  return append(next, unplaced.values());
}

const without = (pages, goes) => pages.map((page) => (page?.some(goes) ? page.filter((item) => !goes(item)) : page));

export function removeEntries(pages, ids) {
  const going = new Set(ids);
  return going.size > 0 ? without(pages, ({id}) => going.has(id)) : pages;
}

/** An id can be stored twice, if a file was merged in while its page was unreadable. */
export function withLatestOfEachId(pages) {
  const latest = new Map();
  const {entries} = contentsOf(pages);
  for (const entry of entries) {
    if (!latest.has(entry.id) || stampOf(entry) > stampOf(latest.get(entry.id))) {
      latest.set(entry.id, entry);
    }
  }
  return latest.size < entries.length ? without(pages, (item) => item.id && latest.get(item.id) !== item) : pages;
}
