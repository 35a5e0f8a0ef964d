import {stampOf} from '../record/Entries';

// A case's entries are stored in pages, so that a tap writes the same amount at any size and no row nears Android's
// 2 MB read limit. A page that could not be read is null, and is never written.

export const PAGE_SIZE = 100;

/** All readable entries, in the order of storing. */
export const entriesOf = (pages) => [].concat(...pages.filter(Boolean));

/**
 * Returns the pages with each entry in the place of the one with its id, or at the end. Pages that this leaves alone
 * stay the same objects, which is how a write knows what to store.
 */
export function putEntries(pages, entries) {
  const unplaced = new Map(entries.map((entry) => [entry.id, entry]));
  const replace = (old) => {
    const entry = unplaced.get(old.id);
    unplaced.delete(old.id);
    return entry ? {...entry, here: old.here} : old;
  };
  const next = pages.map((page) => (page?.some((old) => unplaced.has(old.id)) ? page.map(replace) : page));

  const added = [...unplaced.values()];
  const room = PAGE_SIZE - (next.at(-1)?.length ?? PAGE_SIZE);
  if (room > 0 && added.length > 0) {
    next.push([...next.pop(), ...added.splice(0, room)]);
  }
  while (added.length > 0) {
    next.push(added.splice(0, PAGE_SIZE));
  }
  return next;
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
