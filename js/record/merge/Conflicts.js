import {compareEntries, stampOf} from '../Entries';
import {followsFrom, isDeletedCopy, isOnlyNudged} from './Stamps';

const otherSide = {stored: 'incoming', incoming: 'stored'};

// An event's last entry is kept against the stamps, so that is the version shown as pre-selected.
function sidesOf(row, event) {
  const {preselected, chosen, isChoice} = row.conflict;
  const isKept = event?.last === row && !row[otherSide[preselected]].deleted;
  return isKept
    ? {preselected: otherSide[preselected], chosen: isChoice ? chosen : otherSide[preselected]}
    : {preselected, chosen};
}

function warningFor(row, side, event) {
  if (row.stored.deleted && !row[side].deleted && !(event && isDeletedCopy(row.stored))) {
    return 'bringsBack';
  }
  return event ? (event.last === row && row[side].deleted ? 'leavesNeither' : 'oneStays') : null;
}

// What the merge rules did on one side, if that is all that differs.
function causeOf(row, side) {
  const [later, {differences}] = [row[side], row.conflict];
  if (!isOnlyNudged(later) || row[otherSide[side]].deleted) {
    return null;
  }
  return later.deleted ? 'copy' : differences.join() === 'at' ? 'move' : null;
}

// Whether the stored version is the incoming one as the merge rules left it: moved, completed or deleted as a copy.
function isMergedAlready({stored, incoming, conflict: {differences, preselected}}) {
  const isByRule = (field) => field === 'at' || incoming[field] === null || incoming[field] === false;
  const [stamp, earlier] = [stampOf(stored), stampOf(incoming)];
  return preselected === 'stored' && stamp > earlier && followsFrom(stamp, earlier) && differences.every(isByRule);
}

const bringsNothing = (row) => isMergedAlready(row) || [row.stored, row.incoming].every(isDeletedCopy);

/**
 * Takes rows (see `matchVersions`) and the results of `findLastOfPairs`. Returns
 * `[{id, stored, incoming, differences, later, preselected, chosen, warning, cause}]`: those with a warning first, and
 * last those whose `cause` is only a 'move' or the deletion of a 'copy'. The order follows the pre-selection, so that a
 * choice moves no row. An entry that was merged already, or a copy that both sides have deleted, is no conflict.
 */
export function listConflicts(rows, lastOfPairs) {
  const events = new Map(lastOfPairs.flatMap((event) => event.rows.map((row) => [row, event])));
  const listed = rows
    .filter((row) => row.conflict && (events.has(row) || !bringsNothing(row)))
    .map((row) => {
      const {stored, incoming} = row;
      const event = events.get(row);
      const {preselected, chosen} = sidesOf(row, event);
      const cause = causeOf(row, row.conflict.preselected);
      const rank = warningFor(row, preselected, event) ? -1 : Number(cause !== null);
      const {differences} = row.conflict;
      const warning = warningFor(row, chosen, event);
      const later = stampOf(stored) === stampOf(incoming) ? null : row.conflict.preselected;
      return {id: stored.id, stored, incoming, differences, later, preselected, chosen, warning, cause, rank};
    });
  return listed.sort((a, b) => a.rank - b.rank || compareEntries(a.stored, b.stored));
}
