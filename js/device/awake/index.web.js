import {isEarlyHomeScreen} from '../AppleTouch.web';
import {onGestures} from '../Gestures.web';
import {useSleepRisk} from './SleepRisk';

export {useSleepRisk};

let steps = Promise.resolve();
let lock;

function enqueue(step) {
  steps = steps.then(step).catch(() => {});
}

const isHeld = () => lock !== undefined && !lock.released;

async function take(riskIfRefused) {
  // Older iOS grants a home-screen app a lock that does nothing.
  if (!navigator.wakeLock || isEarlyHomeScreen) {
    useSleepRisk.setState('refused');
  } else if (!document.hidden && !isHeld()) {
    lock = await navigator.wakeLock.request('screen').catch(() => {});
    lock?.addEventListener('release', noticeRelease);
    useSleepRisk.setState(lock ? null : riskIfRefused);
  }
}

// A browser drops the lock when the page is hidden, and may do so in view to save its battery.
function noticeRelease() {
  if (!document.hidden && !isHeld()) {
    useSleepRisk.setState('untilTouched');
  }
}

function drop() {
  useSleepRisk.setState(null);
  lock?.removeEventListener('release', noticeRelease);
  return lock?.release();
}

/** Keeps the screen on until the returned function is called. There is one hold at a time. Never throws. */
export function keepAwake() {
  const takeUnprompted = () => enqueue(() => take('untilTouched'));
  // Safari grants a page's first lock only just after a touch.
  const stopListening = onGestures(() => enqueue(() => take('refused')));
  document.addEventListener('visibilitychange', takeUnprompted);
  takeUnprompted();
  return () => {
    stopListening();
    document.removeEventListener('visibilitychange', takeUnprompted);
    enqueue(drop);
  };
}
