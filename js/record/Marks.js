import {timings} from '../catalog/Limits';
import {toMs} from './Instants';

/** Takes entries in timeline order and returns the ids of those that repeat one tap on one device within a second. */
export function findRepeats(ordered) {
  const repeats = new Set();
  const lastOfType = new Map();
  for (const entry of ordered) {
    const last = lastOfType.get(entry.source + entry.type);
    if (last && last.text === entry.text && toMs(entry.at) - toMs(last.at) <= timings.repeatMs) {
      repeats.add(entry.id);
    }
    lastOfType.set(entry.source + entry.type, entry);
  }
  return repeats;
}

/** Whether an entry was made well after the moment that it records. */
export const wasAddedLater = (entry) => toMs(entry.createdAt) - toMs(entry.at) > timings.addedLaterMs;
