import {isAppleTouch} from '../AppleTouch.web';
import {present} from '../clock';
import {StyleSheet} from '../plain';
import {attributesFor} from '../plain/Attributes.web';
import {stopsFling} from './Coasting.web';
import {beginPress, followsTap, isInMargin} from './Presses';

// An event that claims to be older than this has a wrong stamp, as Safari's can be after a resume.
const LONGEST_LAG_MS = 3000;

const pointerEvents = ['pointermove', 'pointerup', 'pointercancel'];

const refuse = (event) => event.cancelable && event.preventDefault();

const fingerOf = ({clientX, clientY, timeStamp}) => ({x: clientX, y: clientY, stamp: timeStamp});

// The second half of a double tap neither focuses a text field nor opens a date picker.
let isSecondHalf = false;
window.addEventListener('pointerdown', (event) => (isSecondHalf = followsTap(fingerOf(event))), true);
for (const type of ['mousedown', 'click']) {
  window.addEventListener(type, (event) => isSecondHalf && event.detail > 0 && event.preventDefault(), true);
}

/** When the event happened, which is earlier than now if the page was busy. */
function instantOf(event) {
  const lag = performance.now() - event.timeStamp;
  return Math.round(present() - (lag > 0 && lag <= LONGEST_LAG_MS ? lag : 0));
}

/** Follows one pointer from the window, so that its tap stands even if the element moves or goes during the press. */
function followPointer(down, control) {
  const finger = fingerOf(down);
  const bounds = down.currentTarget.getBoundingClientRect();
  const press =
    !stopsFling(down) &&
    !isInMargin(finger, bounds, {width: window.innerWidth, height: window.innerHeight}) &&
    beginPress(control, finger, bounds, instantOf(down));
  if (!press) {
    return;
  }
  const onEvent = (event) => {
    if (event.pointerId !== down.pointerId) {
      return;
    }
    if (event.type === 'pointermove') {
      press.move(fingerOf(event));
      return;
    }
    event.stopPropagation();
    pointerEvents.forEach((type) => window.removeEventListener(type, onEvent, true));
    press[event.type === 'pointerup' ? 'lift' : 'cancel'](fingerOf(event));
  };
  pointerEvents.forEach((type) => window.addEventListener(type, onEvent, true));
}

/** A View whose touches go to a `control` (see Presses.js). Each finger is followed apart from the others. */
export function TouchArea({control, style, ...props}) {
  const activate = () => control.onTap(present());
  const onPointerDown = (event) => {
    // A screen reader's pointer has no size, and is followed by a click like a keyboard's.
    if (event.button === 0 && event.width + event.height > 0) {
      // The click that follows a touch would land on whatever the tap has just put under the finger.
      event.target.addEventListener('touchend', refuse, {once: true});
      followPointer(event, control);
    }
  };
  const onKeyDown = (event) => {
    const activates = event.key === 'Enter' || event.key === ' ';
    // A button turns these keys into a click by itself, and would do so for each repeat of a held key.
    if (activates && (event.repeat || props.role !== 'button')) {
      event.preventDefault();
      if (!event.repeat) {
        activate();
      }
    }
  };
  const Element = props.role === 'button' ? 'button' : 'div';
  return (
    <Element
      {...attributesFor('box', {...props, style: [styles.area, style]})}
      tabIndex={props['aria-hidden'] ? undefined : 0}
      onPointerDown={onPointerDown}
      onKeyDown={onKeyDown}
      onClick={(event) => event.detail === 0 && activate()}
      onContextMenu={refuse}
    />
  );
}

// Any gesture, even a cancelled one, has Chromium draw a frame at the lift, and a tap's result then waits for the next.
// React's own listeners for this event are passive. VoiceOver sends a touch first, and no click if that is refused.
const refuseGestures = (element) => element?.addEventListener('touchstart', refuse, {passive: false});

/** A container that never scrolls. The browser leaves a wobbling finger to the tile under it. */
export const UnscrolledArea = ({style, ...props}) => (
  <div
    {...attributesFor('box', {...props, style: [styles.unscrolled, style]})}
    ref={isAppleTouch ? null : refuseGestures}
  />
);

const styles = StyleSheet.create({
  area: {cursor: 'pointer', touchAction: 'pan-y', userSelect: 'none'},
  unscrolled: {touchAction: 'none'},
});
