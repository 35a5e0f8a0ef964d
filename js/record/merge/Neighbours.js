import {timings} from '../../catalog/Limits';
import {recorderOf} from './Recorders';

// Goes through single events one way, and adds to `found` each that comes soon after another recorder's of its type.
function findFollowers(singles, found) {
  const latest = new Map();
  for (const single of singles) {
    const entry = single.entries[0];
    const last = latest.get(entry.type) ?? {by: null, ms: Infinity, elsewhereMs: Infinity};
    if (last.by !== recorderOf(entry)) {
      last.elsewhereMs = last.ms;
      last.by = recorderOf(entry);
      latest.set(entry.type, last);
    }
    last.ms = single.ms;
    if (Math.abs(single.ms - last.elsewhereMs) <= timings.duplicateMs) {
      found.add(single);
    }
  }
}

/** Takes `singlesOf`'s result. Returns the Set of those that have one of their type, from another recorder, within 3 s. */
export function withNeighbour(singles) {
  const found = new Set();
  findFollowers(singles, found);
  findFollowers([...singles].reverse(), found);
  return found;
}
