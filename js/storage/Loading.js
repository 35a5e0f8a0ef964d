import {closingAtLastEntry, createCase, withOneActive} from '../record/Cases';
import {idleTimer} from '../record/Countdown';
import {compareEntries} from '../record/Entries';
import {toMs} from '../record/Instants';
import {isOutdated, summarised} from './CaseRow';
import {ACTIVE, caseKey, ENTRIES, HISTORY, pageKey, parseKey, PHRASES, SETTINGS, timerKey} from './Keys';
import {withFaults} from './Losses';
import {contentsOf, readPage, withLatestOfEachId} from './Pages';
import {isActiveRow, isCaseRow, isHistoryRow, isPageRow, isPhrasesRow, isSettingsRow, isTimerRow} from './RowShapes';

const CASES_BETWEEN_PAUSES = 40;

/**
 * Stands in for a damaged case row, so that its entries still open. It stays `rebuilt` until the user has checked it.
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

const pageKeysOf = (rows, caseId, kind) => {
  const numbers = rows
    .keysOfCase(caseId)
    .map(parseKey)
    .filter((key) => key.kind === kind)
    .map((key) => key.page);
  return Array.from({length: Math.max(-1, ...numbers) + 1}, (_, page) => pageKey(kind, caseId, page));
};

function recordFrom(caseId, {details, timer, pageRows, historyRows}, activeId) {
  const sums = details.value?.pageSums ?? [];
  const pageCount = Math.max(pageRows.length, sums.length);
  const pages = withLatestOfEachId(
    Array.from({length: pageCount}, (_, page) => readPage(pageRows[page]?.value, sums[page])),
  );
  const contents = contentsOf(pages);
  if (details.fault === 'unread' || (!details.value && contents.entries.length === 0)) {
    return null;
  }
  const record = withFaults({
    ...contents,
    details: details.value
      ? withOneActive(details.value, activeId)
      : detailsFromEntries(caseId, contents.entries, activeId),
    timer: timer.value ?? idleTimer(caseId),
    history: historyRows.map((row) => row.value ?? null),
    faults: {timer: timer.fault ?? null},
  });
  return isOutdated(record.details) ? summarised(record) : record;
}

/** Resolves with each case's `{pageRows, historyRows}`, and the `others`: its rows of `otherRowsOf(caseId)`. */
async function readRowsOf(rows, caseIds, otherRowsOf) {
  const wanted = caseIds.map((caseId) => [
    pageKeysOf(rows, caseId, ENTRIES).map((key) => [key, isPageRow]),
    pageKeysOf(rows, caseId, HISTORY).map((key) => [key, isHistoryRow]),
    otherRowsOf(caseId),
  ]);
  const found = await rows.read(wanted.flat(2));
  return wanted.map((parts) => {
    const [pageRows, historyRows, others] = parts.map(({length}) => found.splice(0, length));
    return {pageRows, historyRows, others};
  });
}

/**
 * Reads cases, each as `{details, timer, pages, entries, counts, history, faults}` with whatever of it is readable, or
 * as null if too little is.
 */
export async function loadRecords(rows, caseIds, activeId) {
  const found = await readRowsOf(rows, caseIds, (caseId) => [
    [caseKey(caseId), isCaseRow],
    [timerKey(caseId), isTimerRow],
  ]);
  return found.map(({others: [details, timer], ...pages}, index) =>
    recordFrom(caseIds[index], {details, timer, ...pages}, activeId),
  );
}

/** As `loadRecords`, for lines of the listing that are only to be looked at. Their timers are not read. */
export async function loadListed(rows, lines, activeId) {
  const found = await readRowsOf(
    rows,
    lines.map(({id}) => id),
    () => [],
  );
  return lines.map((line, index) =>
    line.unreadable ? null : recordFrom(line.id, {details: {value: line}, timer: {}, ...found[index]}, activeId),
  );
}

/**
 * Reads every case's details. One that cannot be read is `{id, unreadable: true}`. With a `pause`, it reads a few at
 * a time and awaits that in between.
 */
export async function loadListing(rows, pause) {
  const ids = rows.caseIds();
  const listing = [];
  while (ids.length > 0) {
    const some = ids.splice(0, pause ? CASES_BETWEEN_PAUSES : Infinity);
    const found = await rows.read(some.map((id) => [caseKey(id), isCaseRow]));
    found.forEach((row, index) => listing.push(row.value ?? {id: some[index], unreadable: true}));
    await pause?.();
  }
  return listing;
}

/** Finds the Active case without the `active` key. */
async function searchActiveId(rows) {
  const active = (await loadListing(rows)).filter((details) => details.status === 'active');
  return active.sort((a, b) => toMs(b.updatedAt) - toMs(a.updatedAt))[0]?.id ?? null;
}

/** Reads the rows that are not any case's. Resolves with what was `found` under each key, and the `activeId`. */
export async function loadShared(rows) {
  const [active, settings, phrases] = await rows.read([
    [ACTIVE, isActiveRow],
    [SETTINGS, isSettingsRow],
    [PHRASES, isPhrasesRow],
  ]);
  return {
    activeId: active.value === undefined ? await searchActiveId(rows) : active.value,
    found: {[ACTIVE]: active, [SETTINGS]: settings, [PHRASES]: phrases},
  };
}
