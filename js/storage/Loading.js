import {closingAtLastEntry, createCase, withOneActive} from '../record/Cases';
import {idleTimer} from '../record/Countdown';
import {compareEntries} from '../record/Entries';
import {toMs} from '../record/Instants';
import {caseKey, pageKey, parseKey, timerKey} from './Keys';
import {contentsOf, withoutTwins} from './Pages';
import {caseRow, pageRow, timerRow} from './RowSchemas';

const GENTLE_BATCH = 40;

/**
 * Stands in for a damaged case row, so that its entries still open. It stays `rebuilt` until the user
 * has checked it.
 */
function detailsFromEntries(caseId, entries, activeId) {
  const [first] = [...entries].sort(compareEntries);
  const start = toMs(first.at);
  const details = createCase({id: caseId, startedAt: start, now: start, deviceName: first.source});
  return {
    ...details,
    unexported: true,
    rebuilt: true,
    ...(caseId === activeId ? {} : closingAtLastEntry(details, entries)),
  };
}

/** The stored keys that belong to one case. */
export const keysOfCase = (rows, caseId) => rows.keys().filter((key) => key.includes(caseId));

/**
 * Reads one case as `{details, timer, pages, entries, counts, faults}`, with whatever of it is readable.
 * Returns null if too little is.
 */
export async function loadRecord(rows, caseId, activeId) {
  const pageNumbers = keysOfCase(rows, caseId)
    .map(parseKey)
    .filter((key) => key?.kind === 'entries')
    .map((key) => key.page);
  const pageCount = Math.max(-1, ...pageNumbers) + 1;
  const [details, timer, ...pageRows] = await rows.read([
    [caseKey(caseId), caseRow],
    [timerKey(caseId), timerRow],
    ...Array.from({length: pageCount}, (_, page) => [pageKey(caseId, page), pageRow]),
  ]);
  const pages = withoutTwins(pageRows.map((row) => row.value ?? null));
  const {entries, counts} = contentsOf(pages);
  if (details.fault === 'unread' || (!details.value && entries.length === 0)) {
    return null;
  }
  return {
    details: details.value ? withOneActive(details.value, activeId) : detailsFromEntries(caseId, entries, activeId),
    timer: timer.value ?? idleTimer(caseId),
    pages,
    entries,
    counts,
    faults: {timer: timer.fault ?? null, pages: pages.filter((page) => !page).length},
  };
}

/**
 * Reads every case's details. One that cannot be read is `{id, unreadable: true}`. With a `pause`, it reads a few at
 * a time and awaits that in between.
 */
export async function loadListing(rows, pause) {
  const ids = [...new Set(rows.keys().map((key) => parseKey(key)?.caseId))].filter(Boolean);
  const listing = [];
  while (ids.length > 0) {
    const some = ids.splice(0, pause ? GENTLE_BATCH : Infinity);
    const found = await rows.read(some.map((id) => [caseKey(id), caseRow]));
    found.forEach((row, index) => listing.push(row.value ?? {id: some[index], unreadable: true}));
    await pause?.();
  }
  return listing;
}

/** Finds the Active case without the `active` key. */
export async function searchActiveId(rows) {
  const active = (await loadListing(rows)).filter((details) => details.status === 'active');
  return active.sort((a, b) => toMs(b.updatedAt) - toMs(a.updatedAt))[0]?.id ?? null;
}
