import {stepsOf} from '../History';
import {groupBy, highest} from './Lists';
import {recorderOf} from './Recorders';
import {storedShiftOf} from './Shifts';
import {followsFrom, isOnlyNudged} from './Stamps';

const corrections = ['edit', 'undo'];

// How far the clock of the device that made a file is behind this one's, going by the moves that this record holds.
function exporterBehindMs({details, entries}, file) {
  const recorders = [...groupBy(entries, recorderOf).values()];
  const isOwner = ([entry]) => entry.source === details.createdOn;
  const own = recorders.find(([entry]) => entry.here) ?? recorders.find(isOwner);
  const fileIds = new Set(file.entries.map(({id}) => id));
  const others = recorders.filter((some) => some !== own && fileIds.has(some[0].id));
  const namesFile = ([entry]) => file.case.id !== details.id && entry.source === file.case.createdOn;
  const exporter = others.find(namesFile) ?? highest(others, (some) => some.length);
  return exporter ? storedShiftOf(exporter, details) - storedShiftOf(own ?? [], details) : 0;
}

/**
 * Takes a stored record and a file. Returns `allowanceFor(stored, incoming)`: the ms that bring the incoming version's
 * stamp onto this device's clock. It is 0 unless each device corrected the entry by its own clock.
 */
export function stampAllowance(record, file) {
  const lines = stepsOf(record).flatMap(({cause, changes}) => changes.map((change) => ({cause, ...change})));
  const linesById = groupBy(lines, ({id}) => id);
  let behindMs;
  return (stored, incoming) => {
    const own = linesById.get(stored.id) ?? [];
    const comesFrom = ({editedAt}, version) => Boolean(version?.editedAt) && followsFrom(editedAt, version.editedAt);
    const wasCorrectedHere = own.some(({cause, after}) => corrections.includes(cause) && comesFrom(stored, after));
    const wasHeldHere = own.some(({before, after}) => comesFrom(incoming, before) || comesFrom(incoming, after));
    const isTheirCorrection = incoming.editedAt !== null && !isOnlyNudged(incoming) && !wasHeldHere;
    return wasCorrectedHere && isTheirCorrection ? (behindMs ??= exporterBehindMs(record, file)) : 0;
  };
}
