import {ACTIVE, caseKey, pageKey, PHRASES, SETTINGS, timerKey} from './Keys';

const changedRecords = (before, after) =>
  Object.entries(after.records).filter(([caseId, record]) => record !== before.records[caseId]);

/** The rows that are not any case's, as `[key, value]`. */
export const sharedRows = (data) => [
  [ACTIVE, data.activeId],
  [SETTINGS, data.settings],
  [PHRASES, data.phrases],
];

function recordRows(record) {
  const {id} = record.details;
  return [
    [caseKey(id), record.details],
    [timerKey(id), record.timer],
    ...record.pages.map((page, index) => [pageKey(id, index), page]),
  ];
}

const differing = (rows, earlier) => rows.filter(([, value], index) => value !== earlier[index]?.[1]);

/** The `[key, value]` rows to write so that storage goes from one state of the data to another. */
export const rowsToWrite = (before, after) => [
  ...differing(sharedRows(after), sharedRows(before)),
  ...changedRecords(before, after)
    .filter(([, record]) => record)
    .flatMap(([caseId, record]) => {
      const old = before.records[caseId];
      return differing(recordRows(record), old ? recordRows(old) : []);
    }),
];

export const changedCaseIds = (before, after) => changedRecords(before, after).map(([caseId]) => caseId);

/** The ids of entries that `shown` has in a version that `saved` lacks. */
export function unsavedEntryIds(saved, shown) {
  const ids = changedRecords(saved, shown).flatMap(([caseId, record]) => {
    const stored = new Set(saved.records[caseId]?.entries);
    return (record?.entries ?? []).filter((entry) => !stored.has(entry)).map((entry) => entry.id);
  });
  return new Set(ids);
}
