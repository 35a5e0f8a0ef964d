import {ACTIVE, caseKey, ENTRIES, HISTORY, pageKey, PHRASES, SETTINGS, timerKey} from './Keys';

const changedRecords = (before, after) =>
  Object.entries(after.records).filter(([caseId, record]) => record !== before.records[caseId]);

/** The rows that are not any case's, as `[key, value]`. */
export const sharedRows = (data) => [
  [ACTIVE, data.activeId],
  [SETTINGS, data.settings],
  [PHRASES, data.phrases],
];

const differing = (keyOf, values, earlier = []) =>
  values.flatMap((value, index) => (value && value !== earlier[index] ? [[keyOf(index), value]] : []));

function recordRows(record, earlier) {
  const {id} = record.details;
  return [
    ...differing(() => caseKey(id), [record.details], [earlier?.details]),
    ...differing(() => timerKey(id), [record.timer], [earlier?.timer]),
    ...differing((page) => pageKey(ENTRIES, id, page), record.pages, earlier?.pages),
    ...differing((page) => pageKey(HISTORY, id, page), record.history, earlier?.history),
  ];
}

/** The `[key, value]` rows to write so that storage goes from one state of the data to another. */
export function rowsToWrite(before, after) {
  const sharedBefore = new Map(sharedRows(before));
  return [
    ...sharedRows(after).filter(([key, value]) => value !== sharedBefore.get(key)),
    ...changedRecords(before, after).flatMap(([id, record]) => (record ? recordRows(record, before.records[id]) : [])),
  ];
}

export const changedCaseIds = (before, after) => changedRecords(before, after).map(([caseId]) => caseId);

/** The ids of entries that `shown` has in a version that `saved` lacks. */
export function unsavedEntryIds(saved, shown) {
  const ids = changedRecords(saved, shown).flatMap(([caseId, record]) => {
    const stored = new Set(saved.records[caseId]?.entries);
    return (record?.entries ?? []).filter((entry) => !stored.has(entry)).map((entry) => entry.id);
  });
  return new Set(ids);
}
