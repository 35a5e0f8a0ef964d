import {timings} from '../../catalog/Limits';
import {toMs} from '../Instants';
import {groupBy} from './Lists';

const kindOf = ({type, text}) => (type === 'note' ? `note ${text?.trim().toLowerCase()}` : type);

/**
 * Takes one source's entries. Returns a Map from each kind of event to its `{type, times}`, in ms and in order. Notes
 * are of one kind only if they read the same. A timer's end is left out: it is no event that two people saw.
 */
export function timesByKind(entries) {
  const witnessed = entries.filter((entry) => entry.type !== 'timer_end');
  return new Map(
    Array.from(groupBy(witnessed, kindOf), ([kind, ofKind]) => [
      kind,
      {type: ofKind[0].type, times: ofKind.map((entry) => toMs(entry.at)).sort((a, b) => a - b)},
    ]),
  );
}

/** Takes two results of `timesByKind`. Returns `{type, moving, fixed}`, the times of both, for each kind they share. */
export const sharedKinds = (moving, fixed) =>
  Array.from(moving)
    .filter(([kind]) => fixed.has(kind))
    .map(([kind, {type, times}]) => ({type, moving: times, fixed: fixed.get(kind).times}));

/** Pairs the shared kinds one-to-one after a move, calling `onPair(kind, fixedMs, gapMs)` for each pair. */
export function forEachPair(kinds, moveMs, toleranceMs, onPair) {
  for (const kind of kinds) {
    const {moving, fixed} = kind;
    for (let m = 0, f = 0; m < moving.length && f < fixed.length;) {
      const gapMs = fixed[f] - moving[m] - moveMs;
      if (Math.abs(gapMs) <= toleranceMs) {
        onPair(kind, fixed[f], gapMs);
      }
      m += Number(gapMs >= -toleranceMs);
      f += Number(gapMs <= toleranceMs);
    }
  }
}

/** Takes shared kinds and a move in ms. Returns how many entries then pair one-to-one within 3 s. */
export function countPairs(kinds, moveMs) {
  let count = 0;
  forEachPair(kinds, moveMs, timings.duplicateMs, () => {
    count += 1;
  });
  return count;
}
