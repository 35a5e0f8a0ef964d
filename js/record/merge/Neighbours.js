import {timings} from '../../catalog/Limits';
import {compareEntries} from '../Entries';
import {toMs} from '../Instants';
import {groupBy} from './Lists';

/** Takes entries. Returns a list for each type, of `{entry, ms}` in timeline order. */
export const timedByType = (entries) =>
  Array.from(groupBy(entries, (entry) => entry.type).values(), (ofType) =>
    ofType.sort(compareEntries).map((entry) => ({entry, ms: toMs(entry.at)})),
  );

/**
 * Takes the lists of `timedByType` and a test of who counts as a neighbour. Returns the Set of ids that have a
 * neighbour: an entry of the same type, from another source, within 3 s.
 */
export function idsWithNeighbour(lists, counts = () => true) {
  const ids = new Set();
  for (const list of lists.flatMap((forwards) => [forwards, [...forwards].reverse()])) {
    let last = null;
    let lastFromElsewhere = null;
    for (const item of list) {
      const sameSource = last?.entry.source === item.entry.source;
      const nearest = sameSource ? lastFromElsewhere : last;
      if (nearest && Math.abs(item.ms - nearest.ms) <= timings.duplicateMs) {
        ids.add(item.entry.id);
      }
      if (counts(item.entry)) {
        lastFromElsewhere = nearest;
        last = item;
      }
    }
  }
  return ids;
}
