let correctionMs = 0;

/**
 * The present in ms, by the clock that the Active case began with. That is the device's own, unless it was changed
 * during the case. Everything that records or shows a time reads this, never `Date.now()`.
 */
export const present = () => Date.now() + correctionMs;

/** Sets how far `present` is ahead of the device's clock, in ms. */
export function correctClock(byMs) {
  correctionMs = byMs;
}

/** What the device's own clock reads at an instant of `present`, as the system's alarms and a new case need. */
export const onDeviceClock = (instant) => instant - correctionMs;

/** The instant of `present` at which the device's own clock reads `reading`. */
export const fromDeviceClock = (reading) => reading + correctionMs;
