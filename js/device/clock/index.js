import {AppState} from 'react-native';

/** A change of the device's clock by no more than this is an adjustment, and is followed. */
export const SLIGHT_CHANGE_MS = 2000;

let correctionMs = 0;
let lastLook = null;
let jumps = [];
const listeners = new Set();

// The device's clock is compared with one that nobody can set, and that may stop while the device sleeps.
const look = () => ({aheadMs: Date.now() - performance.now(), inView: AppState.currentState === 'active'});

function allowForJump() {
  const [before, now] = [lastLook, look()];
  const byMs = Math.round(now.aheadMs - before.aheadMs);
  lastLook = now;
  // Sleep looks like a jump forward, so one counts only while the app is in view.
  if (byMs < -SLIGHT_CHANGE_MS || (byMs > SLIGHT_CHANGE_MS && before.inView && now.inView)) {
    correctionMs -= byMs;
    jumps.push({at: Date.now() + correctionMs, byMs});
  }
}

/**
 * The present in ms, by the clock that the Active case began with. That is the device's own, unless it was changed
 * during the case. Everything that records or shows a time reads this, never `Date.now()`.
 */
export function present() {
  if (lastLook) {
    allowForJump();
  }
  return Date.now() + correctionMs;
}

/** Sets how far `present` is ahead of the device's clock, in ms. */
export function correctClock(byMs) {
  if (byMs !== correctionMs) {
    correctionMs = byMs;
    listeners.forEach((listener) => listener());
  }
}

/** Calls `listener` each time `correctClock` moves the present. */
export function onClockCorrected(listener) {
  listeners.add(listener);
}

/** Keeps `present` steady through changes of the device's clock, until the returned function is called. */
export function steadyClock() {
  lastLook = look();
  return () => {
    lastLook = null;
    jumps = [];
    correctClock(0);
  };
}

/** The jumps `{at, byMs}` of the device's clock that `present` has allowed for since this was last called. */
export const takeJumps = () => jumps.splice(0);

/** What the device's own clock reads at an instant of `present`, as the system's alarms and a new case need. */
export const onDeviceClock = (instant) => instant - correctionMs;

/** The instant of `present` at which the device's own clock read `reading`. */
export function fromDeviceClock(reading) {
  present();
  return reading + correctionMs;
}
