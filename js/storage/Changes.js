import {withOneActive} from '../record/Cases';
import {idleTimer} from '../record/Countdown';
import {appendEntries, contentsOf, putEntries} from './Pages';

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

function amended(record, {details, added = [], entries = [], timer = record.timer}) {
  if (added.length + entries.length > 0) {
    const contents = contentsOf(appendEntries(putEntries(record.pages, entries), added));
    return {
      ...record,
      ...contents,
      details: {...record.details, ...details, eventCount: contents.counts.events},
      timer,
    };
  }
  return {...record, details: details ? {...record.details, ...details} : record.details, timer};
}

/**
 * `edit(record)` returns null, or any of `{details: changed fields, entries: new or changed ones, timer}` and
 * `added`: entries whose ids are known to be new, which need no search.
 */
export const editCase = (caseId, edit) => (data) => {
  const record = data.records[caseId];
  const edits = record && edit(record);
  return edits ? withRecord(data, amended(record, edits)) : data;
};

export const addCase =
  (details, entries = []) =>
  (data) => {
    const faults = {timer: null, pages: 0};
    const empty = {details: {...details, eventCount: 0}, timer: idleTimer(details.id), faults, ...contentsOf([])};
    return withRecord(data, amended(empty, {added: entries}));
  };

export const removeCase = (caseId) => (data) => ({
  ...data,
  activeId: data.activeId === caseId ? null : data.activeId,
  records: {...data.records, [caseId]: null},
});

export const editSettings = (changes) => (data) => ({...data, settings: {...data.settings, ...changes}});

export const editPhrases = (edit) => (data) => ({...data, phrases: edit(data.phrases)});
