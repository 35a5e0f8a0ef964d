import {SECOND} from '../../../catalog/Limits';
import {secondsLeft, zeroOf} from '../../../record/Countdown';
import {useTickingNow} from '../../../state/Clock';
import {showSpan} from '../../../time/Display';
import {words} from '../../../wording';

/** Returns what a timer reads now, as `{reading, caption}`, and repaints as that changes. */
export function useTimerReading(timer) {
  const zero = timer.startedAt ? zeroOf(timer) : null;
  const now = useTickingNow(zero);
  if (timer.status === 'done') {
    return {reading: words.timer.done, caption: words.timer.ago(showSpan(Math.max(0, now - zero)))};
  }
  const caption =
    timer.status === 'running' ? words.timer.of(showSpan(timer.durationS * SECOND)) : words.timer[timer.status];
  return {reading: showSpan(secondsLeft(timer, now) * SECOND), caption};
}
