import {timings} from '../../catalog/Limits';
import {toMs} from '../Instants';
import {groupBy} from './Lists';
import {recorderOf} from './Recorders';

/** Takes entries. Returns the Set of ids that have an entry of the same type, from another recorder, within 3 s. */
export function idsWithNeighbour(entries) {
  const ids = new Set();
  for (const ofType of groupBy(entries, ({type}) => type).values()) {
    const forwards = ofType.map((entry) => ({id: entry.id, by: recorderOf(entry), ms: toMs(entry.at)}));
    forwards.sort((a, b) => a.ms - b.ms);
    for (const list of [forwards, [...forwards].reverse()]) {
      let [last, lastFromElsewhere] = [null, null];
      for (const item of list) {
        const nearest = last?.by === item.by ? lastFromElsewhere : last;
        if (nearest && Math.abs(item.ms - nearest.ms) <= timings.duplicateMs) {
          ids.add(item.id);
        }
        [last, lastFromElsewhere] = [item, nearest];
      }
    }
  }
  return ids;
}
