import {timings} from '../../../catalog/Limits';
import {toMs} from '../../../record/Instants';
import {useTickingNow} from '../../../state/Clock';

/**
 * How long ago an instant (ISO) was, in ms, repainting the caller each second. Null with no instant, and for one that
 * is still to come because it was merged in from a clock that is ahead.
 */
export function useAge(instant) {
  const at = instant ? toMs(instant) : null;
  const age = useTickingNow(at) - at;
  return instant && age >= -timings.aheadMs ? Math.max(0, age) : null;
}
