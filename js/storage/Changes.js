import {withOneActive} from '../record/Cases';
import {idleTimer} from '../record/Countdown';
import {changeBetween, linesOfStep} from '../record/History';
import {summarised} from './CaseRow';
import {withFaults} from './Losses';
import {append, contentsOf, nextPlace, putEntries, removeEntries} from './Pages';
import {withResult} from './WriteQueue';

// The changes that a repository accepts, each a pure function of its data:
// `{settings, phrases, activeId, records: {[caseId]: record, or null once deleted}, listing, faults}`.

function withRecord(data, record) {
  const {id, status} = record.details;
  const records = {...data.records, [id]: record};
  const other = data.activeId === id ? null : data.records[data.activeId];
  if (status === 'active' && other) {
    records[data.activeId] = {...other, details: withOneActive(other.details, id)};
  }
  return {...data, records, activeId: status === 'active' ? id : (other?.details.id ?? null)};
}

/** A new value replaces a damaged one. An unread one may be sound and is not written over, so its fault stands. */
const withoutDamage = (faults, part) => (faults[part] === 'damaged' ? {...faults, [part]: null} : faults);

function withEntries(record, {added = [], entries = [], removed = []}) {
  if (added.length + entries.length + removed.length === 0) {
    return record;
  }
  const pages = append(putEntries(removeEntries(record.pages, removed), entries), added);
  return {...record, ...contentsOf(pages)};
}

function historyAfter(record, changed, {cause, at, note, details, added = [], entries = [], removed = []}) {
  const ids = new Set([...entries, ...added].map(({id}) => id).concat(removed));
  const [earlier, later] = [record, changed].map(
    (version) => new Map(version.entries.filter(({id}) => ids.has(id)).map((entry) => [entry.id, entry])),
  );
  const {updatedAt, unexported} = record.details;
  const heading = {
    step: nextPlace(record.history),
    at,
    cause,
    note,
    details: changeBetween(record.details, {...record.details, ...details, updatedAt, unexported}),
  };
  const lines = linesOfStep(
    heading,
    Array.from(ids, (id) => [earlier.get(id), later.get(id)]),
  );
  return lines.length > 0 ? append(record.history, lines) : record.history;
}

function amended(record, edits) {
  const changed = withEntries(record, edits);
  const details = {...record.details, ...edits.details};
  const next = {
    ...changed,
    details: changeBetween(record.details, details) ? details : record.details,
    timer: edits.timer ?? record.timer,
    faults: edits.timer ? withoutDamage(record.faults, 'timer') : record.faults,
    history: edits.cause ? historyAfter(record, changed, edits) : record.history,
  };
  return withFaults(changed === record && next.details === record.details ? next : summarised(next, record));
}

/**
 * `edit(record)` returns null, or any of:
 * - `details`, the changed fields, and `timer`;
 * - `entries`, new or changed ones, and `added`, ones whose ids are known to be new, which need no search;
 * - `removed`, the ids of entries to take out with no tombstone;
 * - `cause`, which puts the change in the history with its time `at` and any `note` (see record/History.js);
 * - `result`, which `saveOnce` resolves with.
 */
export const editCase = (caseId, edit) => (data) => {
  const record = data.records[caseId];
  const edits = record && edit(record);
  return edits ? withResult(withRecord(data, amended(record, edits)), edits.result) : data;
};

export const addCase =
  (details, entries = [], result) =>
  (data) => {
    const empty = {details, timer: idleTimer(details.id), history: [], faults: {timer: null}, ...contentsOf([])};
    const record = withFaults(summarised(withEntries(empty, {added: entries}), empty));
    return withResult(withRecord(data, record), result);
  };

export const removeCase = (caseId) => (data) => ({
  ...data,
  activeId: data.activeId === caseId ? null : data.activeId,
  records: {...data.records, [caseId]: null},
});

export const editSettings = (changes) => (data) => ({
  ...data,
  settings: {...data.settings, ...changes},
  faults: withoutDamage(data.faults, 'settings'),
});

export const editPhrases = (edit) => (data) => ({
  ...data,
  phrases: edit(data.phrases),
  faults: withoutDamage(data.faults, 'phrases'),
});

/** Notes that the user has seen that storage was erased. */
export const forgetErasure = (data) => ({...data, faults: {...data.faults, erased: null}});
