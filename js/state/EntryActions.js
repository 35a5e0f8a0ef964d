import {present} from '../device/clock';
import {correctedEntries} from '../record/Corrections';
import {afterEntry} from '../record/Countdown';
import {toIso, toMs} from '../record/Instants';
import {editCase} from '../storage/Changes';
import {entryMadeHere} from './NewEntries';
import {tellOffers, tellOffersWith} from './Offers';
import {recordChange, repository} from './Records';
import {endTimerIfDue} from './TimerActions';

/** Stores a past entry (see `entryMadeHere`). */
export function addEntry(fields) {
  const entry = entryMadeHere(fields);
  const written = repository().saveWithRetry(recordChange(entry.caseId, () => ({added: [entry]})));
  return tellOffersWith(written, {type: 'madeUndoable', entry});
}

function logTap(fields, details) {
  const {activeId, settings} = repository().latest();
  // Another finger can end the case during a press.
  if (!activeId) {
    return undefined;
  }
  endTimerIfDue(fields.at);
  const entry = entryMadeHere({caseId: activeId, ...fields});
  const add = (record) => ({added: [entry], details, timer: afterEntry(record, entry, settings)});
  return tellOffersWith(repository().saveWithRetry(recordChange(activeId, add)), {type: 'tapLogged', entry});
}

// These log in the Active case. `at` is the touch-down, in ms.
export const logEvent = (type, at) => logTap({type, at});
export const logNote = (text, at) => logTap({type: 'note', at, text});
export const logTypedNote = (text, at) => logTap({type: 'note', at, text, addedLater: false}, {draftNote: null});

/** Stores the Active case's half-typed note, `{at, text}` or null. It is no part of the record. */
export const keepDraftNote = (draftNote) =>
  repository().saveWithRetry(editCase(repository().latest().activeId, () => ({details: {draftNote}})));

function changeEntry(caseId, entryId, edit) {
  const change = ({entries}) => {
    const entry = entries.findLast(({id}) => id === entryId);
    return entry && edit(entry, entries);
  };
  return repository().saveWithRetry(recordChange(caseId, change));
}

function correct({caseId, id}, cause, changesTo) {
  const now = present();
  return changeEntry(caseId, id, (entry, entries) => ({
    cause,
    entries: correctedEntries(entries, entry, changesTo(entry), now),
  }));
}

/** Stores a user's change to an entry. */
export const editEntry = (entry, changes) => correct(entry, 'edit', () => changes);

/** Undoes an entry from the ticker, or restores it. */
export const setUndone = (entry, deleted) =>
  tellOffersWith(
    correct(entry, 'undo', () => ({deleted})),
    {type: 'madeUndoable', entry},
  );

/**
 * Gives the strip's entry its `{energyJ}` or `{text}`. Straight after the tap that completes it; later it is an edit.
 */
export function chooseDetail({entryId, isEdit}, detail) {
  const caseId = repository().latest().activeId;
  const written = isEdit
    ? editEntry({caseId, id: entryId}, detail)
    : changeEntry(caseId, entryId, (entry) => ({entries: [{...entry, ...detail}]}));
  return tellOffersWith(written, {type: 'chosen', entryId});
}

export const openCorrection = (entry) => tellOffers({type: 'correctionOpened', entry});

/** Moves an entry's time by some ms, and keeps its correction open. */
export const shiftEntry = (entry, byMs) =>
  tellOffersWith(
    correct(entry, 'edit', ({at}) => ({at: toIso(toMs(at) + byMs)})),
    {type: 'correctionOpened', entry},
  );
