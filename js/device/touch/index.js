import {useLayoutEffect, useRef, useState} from 'react';
import {View} from 'react-native';
import {Gesture, GestureDetector} from 'react-native-gesture-handler';
import {scheduleOnRN} from 'react-native-worklets';
import {MAX_SLIDE} from './Slide';

// The tap handler gives up after half a second unless told otherwise.
const LONGEST_PRESS_MS = 60 * 60 * 1000;

/** Makes the tap handler of one area. `latest.current` has the area's callbacks and `size`. */
function followPresses(latest) {
  let press = null;

  function begin(at, x, y, absoluteX, absoluteY) {
    press = {at, onTap: latest.current.onTap, left: absoluteX - x, top: absoluteY - y};
    latest.current.onTouch();
  }

  function finish(tapped) {
    const ended = press;
    press = null;
    if (ended) {
      latest.current.onRelease(tapped ? ended.onTap(ended.at) : undefined);
    }
  }

  // A finger is judged against where the area was at touch-down, because a ticker row can move during the press.
  function lift(tapped, absoluteX, absoluteY) {
    const {width, height} = latest.current.size ?? {};
    const [x, y] = [absoluteX - press?.left, absoluteY - press?.top];
    finish(tapped && !(x < 0 || y < 0 || x > width || y > height));
  }

  // The time is read on the UI thread, so that a busy JavaScript thread cannot make it late.
  const gesture = Gesture.Tap()
    .maxDuration(LONGEST_PRESS_MS)
    .maxDistance(MAX_SLIDE)
    .shouldCancelWhenOutside(false)
    .onBegin(({x, y, absoluteX, absoluteY}) => {
      'worklet';
      scheduleOnRN(begin, Date.now(), x, y, absoluteX, absoluteY);
    })
    .onFinalize(({absoluteX, absoluteY}, tapped) => {
      'worklet';
      scheduleOnRN(lift, tapped, absoluteX, absoluteY);
    });
  return {gesture, finish};
}

/**
 * A View that calls `onTap(at)` on release, with the time of touch-down in ms. Each one has a native tap handler of its
 * own, since Pressable follows only one finger at a time. The `onTap` of the moment of touch-down is the one called.
 * `onTouch()` and `onRelease(result of onTap)` mark the two ends of each touch.
 */
export function TouchArea({onTap, onTouch, onRelease, ...props}) {
  const latest = useRef({});
  Object.assign(latest.current, {onTap, onTouch, onRelease});
  const [{gesture, finish}] = useState(() => followPresses(latest));
  // An energy or an Undo whose time runs out under the finger gets no release, but it was touched in time.
  useLayoutEffect(() => () => finish(true), [finish]);

  // A screen reader or a keyboard has no touch-down. A click that comes from a finger has a pointer type.
  const activate = () => onTap(Date.now());
  const onClick = (event) => event.nativeEvent.pointerType === undefined && activate();
  const onLayout = (event) => (latest.current.size = event.nativeEvent.layout);

  return (
    <GestureDetector gesture={gesture}>
      <View
        accessible
        focusable
        collapsable={false}
        {...props}
        {...{onClick, onLayout}}
        onAccessibilityTap={activate}
      />
    </GestureDetector>
  );
}

/** For a container that never scrolls. Only a browser needs telling. */
export const unscrolled = null;
