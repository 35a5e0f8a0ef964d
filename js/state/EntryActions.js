import {SECOND, timings} from '../catalog/Limits';
import {createEntry, reviseEntry, stampOf} from '../record/Entries';
import {toMs} from '../record/Instants';
import {newId} from './Ids';
import {askToStopTimer, closeStrip, offerUndo, openStrip, usePanel} from './Panel';
import {activeRecord, briefly, recordChange, repository} from './Records';

let lastCreated = 0;

/** The present, nudged so that entries made within one tick of the clock still sort in the order of making. */
function creationTime() {
  const now = Date.now();
  lastCreated = now <= lastCreated && lastCreated - now < SECOND ? lastCreated + 1 : now;
  return lastCreated;
}

/** An entry made on this device, from `{caseId, type, at (ms), id?, energyJ?, text?}`. */
export function entryMadeHere({id = newId(), addedLater, ...fields}) {
  const source = repository().latest().settings.deviceName;
  return {
    ...createEntry({id, source, now: creationTime(), ...fields}),
    here: true,
    ...(addedLater !== undefined && {addedLater}),
  };
}

/** Stores a new entry (see `entryMadeHere`). */
export function addEntry(fields) {
  const entry = entryMadeHere(fields);
  const shown = repository().keep(recordChange(entry.caseId, () => ({added: [entry]})));
  offerUndo(entry.id);
  return briefly(shown);
}

function changeEntry(caseId, entryId, change) {
  return repository().keep(
    recordChange(caseId, ({entries}) => {
      const entry = entries.findLast(({id}) => id === entryId);
      return entry && {entries: [change(entry)]};
    }),
  );
}

/** Stores a user's change to an entry. */
export function editEntry({caseId, id}, changes) {
  const now = Date.now();
  return changeEntry(caseId, id, (entry) => reviseEntry(entry, changes, now));
}

/** Logs a tile's event in the Active case. `at` is the touch-down, in ms. */
export async function logEvent(type, at) {
  const id = newId();
  await addEntry({id, caseId: repository().latest().activeId, type, at});
  if (type === 'shock') {
    openStrip(id, {isEdit: false});
    // Otherwise the question would return as the strip closes, with Stop where an energy was.
    askToStopTimer(false);
  } else if (type === 'rosc' || type === 'rearrest') {
    askToStopTimer(type === 'rosc' && activeRecord(repository().latest())?.timer.status === 'running');
  }
}

export const logNote = (text, at) =>
  addEntry({caseId: repository().latest().activeId, type: 'note', at, text, addedLater: false});

function closeStripOf(entryId) {
  if (usePanel.getState().strip?.entryId === entryId) {
    closeStrip();
  }
}

/** Opens the energy strip for an earlier shock. While it is still open from the tap, choosing is not yet an edit. */
export function askForEnergy(entryId) {
  const {strip} = usePanel.getState();
  openStrip(entryId, {isEdit: strip?.entryId !== entryId || strip.isEdit});
}

/** Gives the strip's shock its energy. Straight after the tap that completes the entry; later it is an edit. */
export async function chooseEnergy({entryId, isEdit}, energyJ) {
  const caseId = repository().latest().activeId;
  const complete = (entry) => ({...entry, energyJ});
  await briefly(isEdit ? editEntry({caseId, id: entryId}, {energyJ}) : changeEntry(caseId, entryId, complete));
  closeStripOf(entryId);
}

/** Undoes an entry from the ticker, or restores it. */
export async function setUndone(entry, deleted) {
  const shown = editEntry(entry, {deleted});
  offerUndo(entry.id);
  await briefly(shown);
  closeStripOf(entry.id);
  if (entry.type === 'rosc') {
    askToStopTimer(false);
  }
}

/** After a launch, gives the newest entries what is left of their time for Undo. */
export function resumeUndoOffers(entries) {
  const now = Date.now();
  for (const entry of entries.filter(({here}) => here).slice(-20)) {
    const age = now - toMs(stampOf(entry));
    if (Math.abs(age) < timings.undoMs) {
      offerUndo(entry.id, timings.undoMs - Math.max(age, 0));
    }
  }
}
