import {stampOf} from '../Entries';
import {toIso, toMs} from '../Instants';

// What the merge rules change is stamped only 1 ms later, so that any change that a person made on another device
// still wins, and two devices that make the same change end with the same version.

const MOST_NUDGES_MS = 100;

/** The entry with changes that follow from the merge rules, and not from anyone's knowledge of the event. */
export const nudged = (entry, changes) => ({...entry, ...changes, editedAt: toIso(toMs(stampOf(entry)) + 1)});

/** Whether a stamp (ISO) is an earlier one, or only that one nudged. */
export const followsFrom = (stamp, earlier) => stamp >= earlier && toMs(stamp) - toMs(earlier) < MOST_NUDGES_MS;

/** Whether the merge rules have changed an entry, and nobody else has. */
export const isOnlyNudged = ({createdAt, editedAt}) => editedAt !== null && followsFrom(editedAt, createdAt);

/** Whether an entry was deleted as the copy of another, and so still tells of a real event. */
export const isDeletedCopy = (entry) => entry.deleted && isOnlyNudged(entry);

/** Whether an entry stands off its recorder's own clock, and no person has changed it. */
export const isOnlyMoved = (entry) => Boolean(entry.movedMs) && isOnlyNudged(entry);
