import {SECOND} from '../../catalog/Limits';
import {wholeSecondOf} from '../../time/Seconds';

// A moment is `{entry, type, at}`, where `at` is the whole second (ms) that the entry shows.

const OUT_OF_ORDER_MS = 5 * SECOND;

/** Takes entries in timeline order. Returns a moment for each event, leaving out notes and timer ends. */
export const momentsOf = (ordered) =>
  ordered
    .filter(({type}) => type !== 'note' && type !== 'timer_end')
    .map((entry) => ({entry, type: entry.type, at: wholeSecondOf(entry.at)}));

/** Whether two instants are so near that taps made at them may be in either order. */
export const areClose = (earlier, later) => later - earlier <= OUT_OF_ORDER_MS;

/** The first moment after an index that passes a test, or undefined. */
export function nextAfter(moments, index, test) {
  let next = index + 1;
  while (next < moments.length && !test(moments[next])) {
    next += 1;
  }
  return moments[next];
}

/** The moment of a type that follows close on the one at an index, or undefined. */
export function closeAfter(moments, index, type) {
  const isClose = ({at}) => areClose(moments[index].at, at);
  const found = nextAfter(moments, index, (moment) => moment.type === type || !isClose(moment));
  return found && isClose(found) ? found : undefined;
}
