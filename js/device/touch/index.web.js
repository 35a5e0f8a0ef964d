import {StyleSheet} from 'react-native';
import {attributesFor} from '../plain/Attributes.web';
import {MAX_SLIDE} from './Slide';

const pointerEvents = ['pointermove', 'pointerup', 'pointercancel'];

const preventDefault = (event) => event.preventDefault();

// These come with every touch's release. React would search the whole tree for their handlers, while the write waits.
for (const type of ['gotpointercapture', 'lostpointercapture', 'pointerout']) {
  window.addEventListener(type, (event) => event.target.closest?.('.box') && event.stopPropagation(), true);
}

/** When the event happened, which is earlier than now if the page was busy. */
const wallTimeOf = (event) => Math.round(Date.now() - Math.max(0, performance.now() - event.timeStamp));

/** Follows one pointer from the window, so that its tap stands even if the element moves or goes during the press. */
function followPress(down, {onTap, onTouch, onRelease}) {
  const at = wallTimeOf(down);
  const {pointerId, clientX, clientY} = down;
  const box = down.currentTarget.getBoundingClientRect();
  // The browser sends a touch that just misses a target to that target, so the box is grown to hold the touch.
  const isOff = (event) =>
    Math.hypot(event.clientX - clientX, event.clientY - clientY) > MAX_SLIDE ||
    event.clientX < Math.min(box.left, clientX) ||
    event.clientX > Math.max(box.right, clientX) ||
    event.clientY < Math.min(box.top, clientY) ||
    event.clientY > Math.max(box.bottom, clientY);

  const onEvent = (event) => {
    if (event.pointerId !== pointerId || (event.type === 'pointermove' && !isOff(event))) {
      return;
    }
    event.stopPropagation();
    pointerEvents.forEach((type) => window.removeEventListener(type, onEvent, true));
    onRelease(event.type === 'pointerup' && !isOff(event) ? onTap(at) : undefined);
  };
  pointerEvents.forEach((type) => window.addEventListener(type, onEvent, true));
  onTouch();
}

// The click that follows a touch would land on whatever the tap has just put under the finger.
const dropClick = (event) => event.cancelable && event.preventDefault();

/**
 * A View that calls `onTap(at)` on release, with the time of touch-down in ms. Each finger is followed apart from the
 * others. The `onTap` of the moment of touch-down is the one that is called. `onTouch()` and `onRelease(result of
 * onTap)` mark the two ends of each touch.
 */
export function TouchArea({onTap, onTouch, onRelease, style, ...props}) {
  const onPointerDown = (event) => {
    // A screen reader's pointer has no size, and is followed by a click like a keyboard's.
    if (event.button === 0 && event.width + event.height > 0) {
      event.target.addEventListener('touchend', dropClick, {once: true});
      followPress(event, {onTap, onTouch, onRelease});
    }
  };
  const onKeyDown = (event) => {
    const activates = event.key === 'Enter' || event.key === ' ';
    // A button turns these keys into a click by itself, and would do so for each repeat of a held key.
    if (activates && (event.repeat || props.role !== 'button')) {
      event.preventDefault();
      if (!event.repeat) {
        onTap(Date.now());
      }
    }
  };
  const Element = props.role === 'button' ? 'button' : 'div';
  return (
    <Element
      {...attributesFor('box', {...props, style: [styles.area, style]})}
      tabIndex={0}
      onPointerDown={onPointerDown}
      onKeyDown={onKeyDown}
      onClick={(event) => event.detail === 0 && onTap(Date.now())}
      onContextMenu={preventDefault}
    />
  );
}

const styles = StyleSheet.create({
  area: {cursor: 'pointer', touchAction: 'pan-y', userSelect: 'none'},
  unscrolled: {touchAction: 'none'},
});

/** For a container that never scrolls: the browser then leaves a wobbling finger to the tile under it. */
export const unscrolled = styles.unscrolled;
