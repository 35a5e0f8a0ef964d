import {inChunksOf} from '../record/Chunks';
import {addCounts, countEvents} from '../record/Counters';
import {stampOf} from '../record/Entries';

// A case's entries are stored in pages, so that a tap writes the same amount at any size and no row nears Android's
// 2 MB read limit. A page that could not be read is null, and is never written.

export const PAGE_SIZE = 100;

const entriesOf = (pages) => [].concat(...pages.filter(Boolean));

/**
 * Returns the pages with new entries at the end. Here and in `putEntries`, pages that are left alone stay the same
 * objects, which is how a write knows what to store.
 */
export function appendEntries(pages, entries) {
  const next = [...pages];
  const rest = [...entries];
  const room = PAGE_SIZE - (next.at(-1)?.length ?? PAGE_SIZE);
  if (room > 0 && rest.length > 0) {
    next.push([...next.pop(), ...rest.splice(0, room)]);
  }
  return [...next, ...inChunksOf(PAGE_SIZE, rest)];
}

/**
 * Returns the pages with each entry in the place of the one with its id, or at the end. It looks at
 * the newest first.
 */
export function putEntries(pages, entries) {
  const unplaced = new Map(entries.map((entry) => [entry.id, entry]));
  const replace = (old) => {
    const entry = unplaced.get(old.id);
    unplaced.delete(old.id);
    return entry ? {...entry, here: old.here} : old;
  };
  const next = [...pages];
  for (let page = next.length - 1; page >= 0 && unplaced.size > 0; page--) {
    if (next[page]?.some((old) => unplaced.has(old.id))) {
      next[page] = next[page].map(replace);
    }
  }
  return appendEntries(next, unplaced.values());
}

const countsByPage = new WeakMap();

/** `countEvents` for a whole case. Only a page that has changed is counted again. */
function countPages(pages) {
  const counted = pages.filter(Boolean).map((page) => {
    if (!countsByPage.has(page)) {
      countsByPage.set(page, countEvents(page));
    }
    return countsByPage.get(page);
  });
  return counted.reduce(addCounts, countEvents([]));
}

/** Keeps the later version of an id that stands twice, as when a file was merged in while a page was unreadable. */
export function withoutTwins(pages) {
  const latest = new Map();
  for (const entry of entriesOf(pages)) {
    if (!latest.has(entry.id) || stampOf(entry) > stampOf(latest.get(entry.id))) {
      latest.set(entry.id, entry);
    }
  }
  return pages.map((page) => page && page.filter((entry) => latest.get(entry.id) === entry));
}

/** The parts of a record that follow from its pages: all readable entries in the order of storing, and their counts. */
export const contentsOf = (pages) => ({pages, entries: entriesOf(pages), counts: countPages(pages)});
