import {timings} from '../catalog/Limits';
import {toMs} from './Instants';

/** Takes entries in timeline order and returns the ids of those that repeat one tap on one device within a second. */
export function findRepeats(ordered) {
  const repeats = new Set();
  const lastTimes = new Map();
  for (const {id, source, type, text, at} of ordered) {
    const tap = `${type}/${source}/${text}`;
    if (toMs(at) - lastTimes.get(tap) <= timings.repeatMs) {
      repeats.add(id);
    }
    lastTimes.set(tap, toMs(at));
  }
  return repeats;
}

/** Whether an entry was made well after the moment that it records. */
export const wasAddedLater = (entry) => toMs(entry.createdAt) - toMs(entry.at) > timings.addedLaterMs;
