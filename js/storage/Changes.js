import {withOneActive} from '../record/Cases';
import {idleTimer} from '../record/Countdown';
import {entriesOf, putEntries} from './Pages';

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

function amended(record, {details, entries = [], timer = record.timer}) {
  if (!details && entries.length === 0) {
    return {...record, timer};
  }
  const pages = putEntries(record.pages, entries);
  const all = entries.length > 0 ? entriesOf(pages) : record.entries;
  const eventCount = all.reduce((count, entry) => (entry.deleted ? count : count + 1), 0);
  return {...record, details: {...record.details, ...details, eventCount}, timer, pages, entries: all};
}

/** `edit(record)` returns any of `{details: changed fields, entries: new or changed ones, timer}`, or null. */
export const editCase = (caseId, edit) => (data) => {
  const record = data.records[caseId];
  const edits = record && edit(record);
  return edits ? withRecord(data, amended(record, edits)) : data;
};

export const addCase =
  (details, entries = []) =>
  (data) => {
    const faults = {timer: null, pages: 0};
    const empty = {details, timer: idleTimer(details.id), pages: [], entries: [], faults};
    return withRecord(data, amended(empty, {details, entries}));
  };

export const removeCase = (caseId) => (data) => ({
  ...data,
  activeId: data.activeId === caseId ? null : data.activeId,
  records: {...data.records, [caseId]: null},
});

export const editSettings = (changes) => (data) => ({...data, settings: {...data.settings, ...changes}});

export const editPhrases = (edit) => (data) => ({...data, phrases: edit(data.phrases)});
