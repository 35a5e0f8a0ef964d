import throttle from 'lodash.throttle';
import {useLayoutEffect, useState} from 'react';
import {AppState} from 'react-native';
import {SECOND} from '../catalog/Limits';
import {onClockCorrected, present} from '../device/clock';
import {betweenTaps} from './Repaints';

const ticks = new Set();
const tickAll = () => ticks.forEach((tick) => tick());

// Timeouts stop in the background. Waking can come as a burst of changes, which need only one repaint.
AppState.addEventListener('change', throttle(tickAll, SECOND));
onClockCorrected(tickAll);

/**
 * Returns the present in ms, and repaints the caller on each whole second since `origin` (ms), so that a clock counting
 * from it neither skips nor repeats. With a null origin it does not repaint.
 */
export function useTickingNow(origin) {
  const [, setTick] = useState(0);
  useLayoutEffect(() => {
    if (origin === null) {
      return undefined;
    }
    let timeout = null;
    const schedule = () => {
      clearTimeout(timeout);
      const intoSecond = (((present() - origin) % SECOND) + SECOND) % SECOND;
      timeout = setTimeout(tick, SECOND - intoSecond);
    };
    const tick = () => {
      betweenTaps(() => setTick((count) => count + 1));
      schedule();
    };
    ticks.add(tick);
    schedule();
    return () => {
      ticks.delete(tick);
      clearTimeout(timeout);
    };
  }, [origin]);
  return present();
}
