import {timings} from '../catalog/Limits';
import {untilLiftedOrHeld} from '../device/touch/Presses';

// A repaint that is under way as a finger lifts, or that shares the frame of its result, makes that result late.

let tapOver = Promise.resolve();

/** What else a tap changes on screen waits for this, to share the repaint of what was `written`. */
export function untilShownOrSlow(written) {
  tapOver = new Promise((resolve) => setTimeout(resolve, timings.repaintWaitMs));
  return Promise.race([written, tapOver]);
}

/** Calls `repaint` as soon as it would not make a tap's result late. */
export const betweenTaps = (repaint) =>
  untilLiftedOrHeld()
    .then(() => tapOver)
    .then(repaint);
