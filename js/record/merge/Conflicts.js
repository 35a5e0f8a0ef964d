import {compareEntries} from '../Entries';
import {toMs} from '../Instants';
import {idsWithNeighbour, timedByType} from './Neighbours';

// The entries that are the last one standing, or fallen, of a duplicate pair.
function lastOfTheirPair(entries) {
  const lists = timedByType(entries);
  const withLiveCopy = idsWithNeighbour(lists, (entry) => !entry.deleted);
  return new Set([...idsWithNeighbour(lists)].filter((id) => !withLiveCopy.has(id)));
}

function riskOfIncoming({stored, incoming}, lastIds) {
  if (stored.deleted === incoming.deleted) {
    return null;
  }
  if (stored.deleted) {
    return 'bringsBack';
  }
  return lastIds.has(stored.id) ? 'leavesNeither' : null;
}

/**
 * Takes the rows of `matchVersions`, the entries as they would stand and a Map of each source's known move in ms.
 * Returns `[{id, stored, incoming, differences, preselected, chosen, warning, clockMoveOnly}]`: those with a warning
 * first, those that differ only by a clock move last. The order follows the pre-selection, so a choice moves no row.
 */
export function listConflicts(rows, entries, knownMs) {
  const conflicting = rows.filter((row) => row.conflict);
  const anyDeletion = conflicting.some(({stored, incoming}) => incoming.deleted && !stored.deleted);
  const lastIds = anyDeletion ? lastOfTheirPair(entries) : new Set();
  const ranked = conflicting.map((row) => {
    const {stored, incoming} = row;
    const {differences, preselected, chosen} = row.conflict;
    const risk = riskOfIncoming(row, lastIds);
    const apartMs = toMs(stored.at) - toMs(incoming.at);
    const clockMoveOnly =
      differences.length === 1 &&
      differences[0] === 'at' &&
      knownMs.get(stored.source) === (preselected === 'stored' ? apartMs : -apartMs);
    const warning = chosen === 'incoming' ? risk : null;
    return {
      rank: risk && preselected === 'incoming' ? -1 : Number(clockMoveOnly),
      conflict: {id: stored.id, stored, incoming, differences, preselected, chosen, warning, clockMoveOnly},
    };
  });
  return ranked
    .sort((a, b) => a.rank - b.rank || compareEntries(a.conflict.stored, b.conflict.stored))
    .map(({conflict}) => conflict);
}
