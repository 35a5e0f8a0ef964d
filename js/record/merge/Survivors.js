import {eventsByKind, singlesOf} from './Events';
import {survivorFirst, unlessParted} from './Pairs';
import {shifted} from './Shifts';
import {isDeletedCopy} from './Stamps';

const wasLive = ({stored, incoming}) => [stored, incoming].some((version) => version && !version.deleted);
const isDeletedByDefault = (row) => (row.conflict ? row[row.conflict.preselected] : row.entry).deleted;

// A device that holds the whole pair deleted has seen both and wants neither.
const isLostByMerging = (rows) =>
  rows.length > 1 &&
  rows.every(isDeletedByDefault) &&
  ['stored', 'incoming'].every((side) => !rows.every((row) => row[side]?.deleted));

// What was deleted only as a copy returns before anything that a person undid.
function lastOf(rows) {
  const rank = (row) => (isDeletedCopy(row.entry) ? 2 : Number(wasLive(row)));
  return [...rows].sort((a, b) => rank(b) - rank(a) || survivorFirst(a.entry, b.entry))[0];
}

/**
 * Finds the events that a merge would leave with no entry, as when each device deleted the other's copy. Takes the rows
 * (see `matchVersions`) with their moves made, `groupOf` and the parted lists of ids. Returns `{last, rows}` for each,
 * where `last` is the row to keep. An entry that the user parted from its pair is kept likewise.
 */
export function findLastOfPairs(rows, groupOf, parted) {
  const deletedTypes = new Set(
    rows.filter((row) => row.conflict && wasLive(row) && isDeletedByDefault(row)).map(({entry}) => entry.type),
  );
  if (deletedTypes.size === 0) {
    return [];
  }
  const byId = new Map(rows.map((row) => [row.entry.id, row]));
  const entries = Array.from(byId.values(), ({entry, leftBehindMs}) =>
    leftBehindMs ? shifted(entry, 0, leftBehindMs) : entry,
  );
  const lost = eventsByKind(singlesOf(entries), groupOf, unlessParted(parted))
    .filter(([event]) => deletedTypes.has(event.entries[0].type))
    .flatMap((events) => events.map((event) => event.entries.map(({id}) => byId.get(id))))
    .filter((some) => isLostByMerging(some) && some.some(wasLive));
  const isTakenForCopy = (row) =>
    row?.conflict && !row.stored.deleted && isDeletedByDefault(row) && isDeletedCopy(row.incoming);
  const alone = parted.flatMap((ids) => ids.map((id) => byId.get(id))).filter(isTakenForCopy);
  return [...lost, ...alone.map((row) => [row])].map((some) => ({last: lastOf(some), rows: some}));
}
