import {timings} from '../catalog/Limits';
import {toMs} from './Instants';

/** Takes entries in timeline order and returns the ids of those that repeat one tap on one device within a second. */
export function findRepeats(ordered) {
  const repeats = new Set();
  const lastTimes = new Map();
  for (const {id, source, type, text, at} of ordered) {
    const tap = `${type}/${source}/${text}`;
    const ms = toMs(at);
    if (ms - lastTimes.get(tap) <= timings.repeatMs) {
      repeats.add(id);
    }
    lastTimes.set(tap, ms);
  }
  return repeats;
}

const minuteOf = (iso) => iso.slice(0, 16);

/** Whether an entry was made well after the moment that it records. Most were made in the same minute. */
export const wasAddedLater = ({at, createdAt}) =>
  minuteOf(at) !== minuteOf(createdAt) && toMs(createdAt) - toMs(at) > timings.addedLaterMs;
