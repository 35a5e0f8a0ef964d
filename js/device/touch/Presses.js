import {settleWithin} from '../SettleWithin';

// Which touches are taps, on every platform. A `control` is `{onTap, onTouch, action, single, reach, disabled}` and is
// the same object for as long as it is on screen. A `finger` is `{x, y, stamp}`: its place in the window, and when.

/** A finger that travels further than this, in points, was swiping. */
const LONGEST_SLIDE = 40;
/** A finger that stays down longer than this is a hand holding the device. */
export const LONGEST_PRESS_MS = 3000;
/** A touch this soon after a tap, in the same place, is the second half of a double tap. */
export const DOUBLE_TAP_MS = 400;
/** Nearly every tap is over within this. */
const USUAL_PRESS_MS = 200;
/** No control fits in less than this between another and the window's edge, so that is a margin. */
const WIDEST_MARGIN = 64;

let lastTap = null;
const presses = new Set();
let liftedOrHeld = Promise.resolve();

/** Resolves once the latest press is over, or has lasted longer than most. */
export const untilLiftedOrHeld = () => liftedOrHeld;

const holds = ({left, top, right, bottom}, {x, y}) => x >= left && x <= right && y >= top && y <= bottom;

const grownToHold = ({left, top, right, bottom}, {x, y}) => ({
  left: Math.min(left, x),
  top: Math.min(top, y),
  right: Math.max(right, x),
  bottom: Math.max(bottom, y),
});

const withinReach = ({x, y}, reach) => ({left: x - reach, top: y - reach, right: x + reach, bottom: y + reach});

/** Whether a finger that just missed some bounds is between them and the edge of a window of that size. */
export const isInMargin = ({x, y}, {left, top, right, bottom}, {width, height}) =>
  [x < left && left, y < top && top, x > right && width - right, y > bottom && height - bottom].some(
    (margin) => margin !== false && margin < WIDEST_MARGIN,
  );

/** Whether a finger has come down as the second half of a double tap. */
export function followsTap(finger) {
  const sinceMs = finger.stamp - lastTap?.stamp;
  return sinceMs >= 0 && sinceMs < DOUBLE_TAP_MS && holds(lastTap.place, finger);
}

/**
 * Follows a finger that came down on a control with `bounds` at the instant `at`. Returns `{move, lift, cancel}`, or
 * null if nobody aimed it there. The `onTap(at)` of the moment of touch-down is the one called. `onTouch(at)` returns a
 * function that is called when the press has lasted too long, and with the tap's result once it is over. A control
 * with a `reach` counts as that large around the finger.
 */
export function beginPress(control, down, bounds, at) {
  const {onTap, action, reach} = control;
  const repeatsAction = lastTap?.control === control && lastTap.action === action && !control.single;
  if (followsTap(down) && !repeatsAction) {
    return null;
  }
  // A browser sends a touch that just misses a control to that control. It is judged by where the control was at
  // touch-down, because a ticker row can move during the press.
  const place = reach ? withinReach(down, reach) : grownToHold(bounds, down);
  const isOn = (finger) => holds(place, finger) && Math.hypot(finger.x - down.x, finger.y - down.y) <= LONGEST_SLIDE;
  const release = control.onTouch(at);
  const tooLong = setTimeout(release, LONGEST_PRESS_MS);
  let noteOver;
  liftedOrHeld = settleWithin(new Promise((resolve) => (noteOver = resolve)), USUAL_PRESS_MS);

  function end(tap) {
    if (presses.delete(press)) {
      clearTimeout(tooLong);
      noteOver();
      release(tap?.());
    }
  }

  function tapAt({stamp}) {
    lastTap = {control, action, place, stamp};
    // Two fingers on one control are one tap.
    [...presses].filter((other) => other.control === control).forEach((other) => other.cancel());
    return onTap(at);
  }

  const isTap = (finger) => isOn(finger) && finger.stamp - down.stamp <= LONGEST_PRESS_MS && !control.disabled;
  const press = {
    control,
    move: (finger) => isOn(finger) || end(),
    lift: (finger) => end(() => (isTap(finger) ? tapAt(finger) : undefined)),
    cancel: () => end(),
  };
  presses.add(press);
  return press;
}
