// Browsers differ in which of these counts as the user's permission, and a click can miss a control that has gone.
const GESTURES = ['keydown', 'pointerup', 'touchend', 'click'];

/** Calls `listener` within each touch, click and key press, more than once for some. Returns an unsubscribe. */
export function onGestures(listener) {
  GESTURES.forEach((gesture) => window.addEventListener(gesture, listener, {capture: true, passive: true}));
  return () => GESTURES.forEach((gesture) => window.removeEventListener(gesture, listener, true));
}
