import {timings} from '../catalog/Limits';
import {toMs} from './Instants';
import {recorderOf} from './merge/Recorders';

/**
 * Takes entries in timeline order. Returns a Map from the id of each that repeats one tap on one device soon after it,
 * to the entry that it repeats.
 */
export function findRepeats(ordered, withinMs = timings.repeatMs) {
  const repeats = new Map();
  const lastTaps = new Map();
  for (const entry of ordered) {
    const tap = `${entry.type}/${recorderOf(entry)}/${entry.type === 'note' ? entry.text : ''}`;
    const [last, at] = [lastTaps.get(tap), toMs(entry.at)];
    if (last && at - last.at <= withinMs) {
      repeats.set(entry.id, last.entry);
    }
    lastTaps.set(tap, {entry, at});
  }
  return repeats;
}

/** Takes entries in timeline order and one of them. Returns it, after those that are near enough for it to repeat. */
export function withinRepeatOf(ordered, entry) {
  const index = ordered.indexOf(entry);
  let first = index;
  while (first > 0 && toMs(entry.at) - toMs(ordered[first - 1].at) <= timings.repeatMs) {
    first -= 1;
  }
  return ordered.slice(first, index + 1);
}
