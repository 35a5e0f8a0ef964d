import {timings} from '../catalog/Limits';
import {settleWithin} from '../device/SettleWithin';
import {untilLiftedOrHeld} from '../device/touch/Presses';

// A repaint that is under way as a finger lifts, or during its write, makes the tap's result late.

let tapShown = Promise.resolve();

/** What else a tap changes on screen waits for this, to share the repaint of what was `written`. */
export const untilShownOrSlow = (written) => (tapShown = settleWithin(written, timings.repaintWaitMs));

/** Calls `repaint` as soon as it would not make a tap's result late. */
export const betweenTaps = (repaint) =>
  untilLiftedOrHeld()
    .then(() => tapShown)
    .then(repaint, repaint);
