import {isLoggedHere} from '../Entries';
import {stepsOf} from '../History';
import {groupBy} from './Lists';
import {recorderOf} from './Recorders';
import {storedShiftOf} from './Shifts';
import {followsFrom, isOnlyNudged} from './Stamps';

const corrections = ['edit', 'undo', 'rescue'];

// How far the other device's clock is behind this one's, going by the moves that this record holds. An entry does not
// say who corrected it, so among more than two recorders there is no telling whose clock stamped it.
function otherBehindMs({details, entries}, incoming) {
  const recorders = [...groupBy(entries, recorderOf).values()];
  const own =
    recorders.find(([entry]) => isLoggedHere(entry)) ?? recorders.find(([entry]) => entry.source === details.createdOn);
  const others = recorders.filter((some) => some !== own);
  const storedIds = new Set(entries.map(({id}) => id));
  const bringsNoThird = (entry) => storedIds.has(entry.id) || recorderOf(entry) === recorderOf(others[0][0]);
  return others.length === 1 && incoming.every(bringsNoThird)
    ? storedShiftOf(others[0], details) - storedShiftOf(own ?? [], details)
    : 0;
}

/**
 * Takes a stored record and a file's entries. Returns `allowanceFor(stored, incoming)`: the ms that bring the incoming
 * stamp onto this device's clock. It is 0 unless each device corrected the entry by its own clock.
 */
export function stampAllowance(record, fileEntries) {
  const lines = stepsOf(record).flatMap(({cause, changes}) => changes.map((change) => ({cause, ...change})));
  const linesById = groupBy(lines, ({id}) => id);
  let behindMs;
  return (stored, incoming) => {
    const own = linesById.get(stored.id) ?? [];
    const comesFrom = ({editedAt}, version) => Boolean(version?.editedAt) && followsFrom(editedAt, version.editedAt);
    const wasCorrectedHere = corrections.includes(own.findLast(({cause}) => cause !== 'move')?.cause);
    const wasHeldHere = own.some(({before, after}) => comesFrom(incoming, before) || comesFrom(incoming, after));
    const isTheirCorrection = incoming.editedAt !== null && !isOnlyNudged(incoming) && !wasHeldHere;
    return wasCorrectedHere && isTheirCorrection ? (behindMs ??= otherBehindMs(record, fileEntries)) : 0;
  };
}
