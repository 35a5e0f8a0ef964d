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
