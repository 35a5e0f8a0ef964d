import {compareText, toIso, toMs} from './Instants';

/** Builds an Entry. `at` and `now` are in ms. */
export function createEntry({id, caseId, type, at, now, source, energyJ = null, text = null}) {
  return {
    id,
    caseId,
    at: toIso(at),
    type,
    energyJ,
    text,
    source,
    createdAt: toIso(now),
    editedAt: null,
    deleted: false,
  };
}

// The mark is stored as `here`, and is not exported.
export const asLoggedHere = (entry) => ({...entry, here: true});
export const isLoggedHere = (entry) => entry.here === true;

/** The instant (ISO) that says which of two versions of an entry is the later. */
export const stampOf = (entry) => entry.editedAt ?? entry.createdAt;

/**
 * Returns the entry with a user's changes. Its stamp always moves forward, even on a clock set back:
 * otherwise a merge would skip the change or reverse it.
 */
export function reviseEntry(entry, changes, now) {
  return {...entry, ...changes, editedAt: toIso(Math.max(now, toMs(stampOf(entry)) + 1))};
}

/** The order of a timeline. */
export const compareEntries = (a, b) =>
  compareText(a.at, b.at) || compareText(a.createdAt, b.createdAt) || compareText(a.id, b.id);

/** The entries that are not deleted, in timeline order. */
export const inTimelineOrder = (entries) => entries.filter((entry) => !entry.deleted).sort(compareEntries);
