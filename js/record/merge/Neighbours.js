import {timings} from '../../catalog/Limits';
import {recorderOf} from './Recorders';

// Says of each single event whether another recorder's of its type comes within 3 s before it in the list.
function followOthers(singles) {
  const latest = {};
  return singles.map(({entries, ms}) => {
    const by = recorderOf(entries[0]);
    const last = (latest[entries[0].type] ??= {by, ms, othersMs: Infinity});
    last.othersMs = last.by === by ? last.othersMs : last.ms;
    last.by = by;
    last.ms = ms;
    return Math.abs(ms - last.othersMs) <= timings.duplicateMs;
  });
}

/** Takes `singlesOf`'s result. Returns those that have one of their type, from another recorder, within 3 s. */
export function withNeighbour(singles) {
  const [before, after] = [followOthers(singles), followOthers([...singles].reverse()).reverse()];
  return singles.filter((_, index) => before[index] || after[index]);
}
