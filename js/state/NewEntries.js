import {SECOND} from '../catalog/Limits';
import {present} from '../device/clock';
import {asLoggedHere, createEntry, isLoggedHere} from '../record/Entries';
import {newId} from './Ids';
import {repository} from './Records';

let lastCreated = 0;

/** The present, nudged so that entries made within one tick of the clock still sort in the order of making. */
function creationTime() {
  const now = present();
  lastCreated = now <= lastCreated && lastCreated - now < SECOND ? lastCreated + 1 : now;
  return lastCreated;
}

/**
 * An entry made on this device, from `{caseId, type, at (ms), id?, energyJ?, text?, addedLater?}`. A case keeps the
 * name that this device first logged in it under, so that another device sees one recorder.
 */
export function entryMadeHere({id = newId(), addedLater, ...fields}) {
  const {records, settings} = repository().latest();
  const source = records[fields.caseId].entries.find(isLoggedHere)?.source ?? settings.deviceName;
  const entry = createEntry({id, source, now: creationTime(), ...fields});
  return {...asLoggedHere(entry), ...(addedLater !== undefined && {addedLater})};
}
