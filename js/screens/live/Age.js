import {toMs} from '../../record/Instants';
import {useTickingNow} from '../../state/Clock';
import {showSpan} from '../../time/Display';

/** How long ago an entry happened, as text, repainting the caller each second. Null with no entry. */
export function useAge(entry) {
  const at = entry ? toMs(entry.at) : null;
  const now = useTickingNow(at);
  return entry ? showSpan(Math.max(0, now - at)) : null;
}
