import {groupBy} from '../Lists';
import {kindOf} from './Match';

const endings = ['rosc', 'termination'];
const signsOfArrest = ['cpr_start', 'shock', 'adrenaline', 'rearrest'];
const isNoNote = ({entry}) => entry.type !== 'note';

/**
 * One recorder's telling of an arrest. Takes its `{entry, ms}` and, as far as they are known, the `start` and `end` of
 * its own case in ms. A timer's end is left out, since it is no event that two people saw.
 */
export function tellingOf(timed, {start = null, end = null} = {}) {
  const seen = timed.filter(({entry}) => entry.type !== 'timer_end').sort((a, b) => a.ms - b.ms);
  // A note is often made long afterwards, so it does not show that its recorder was still watching.
  const watched = seen.some(isNoNote) ? seen.filter(isNoNote) : seen;
  const lastOf = (types) => seen.findLast(({entry}) => !entry.deleted && types.includes(entry.type))?.ms ?? -Infinity;
  const [lastEnding, lastSign] = [endings, signsOfArrest].map(lastOf);
  const kinds = Array.from(
    groupBy(seen, ({entry}) => kindOf(entry)),
    ([kind, some]) => [kind, {type: some[0].entry.type, times: some.map(({ms}) => ms)}],
  );
  return {
    kinds: new Map(kinds),
    size: seen.length,
    first: watched[0]?.ms,
    last: watched.at(-1)?.ms,
    opens: watched[0]?.entry.type === 'cpr_start',
    lastSign,
    ending: lastEnding > lastSign ? lastEnding : null,
    start,
    end,
  };
}
