import {useMemo, useRef} from 'react';
import {View} from 'react-native';
import {Gesture, GestureDetector} from 'react-native-gesture-handler';
import {scheduleOnRN} from 'react-native-worklets';
import {MAX_SLIDE} from './Slide';

// The tap handler gives up after half a second unless told otherwise.
const LONGEST_PRESS_MS = 60 * 60 * 1000;

/**
 * A View that calls `onTap(at)` on release, with the time of touch-down in ms. Each one has a native tap handler of its
 * own, since Pressable follows only one finger at a time. The `onTap` of the moment of touch-down is the one called.
 * `onTouch()` and `onRelease(result of onTap)` mark the two ends of each touch.
 */
export function TouchArea({onTap, onTouch, onRelease, ...props}) {
  const latest = useRef(null);
  latest.current = {onTap, onTouch, onRelease};

  const gesture = useMemo(() => {
    let release = null;
    const begin = (at) => {
      const tap = latest.current.onTap;
      release = () => tap(at);
      latest.current.onTouch();
    };
    const finish = (tapped) => {
      if (release) {
        latest.current.onRelease(tapped ? release() : undefined);
      }
      release = null;
    };
    // The time is read on the UI thread, so that a busy JavaScript thread cannot make it late.
    return Gesture.Tap()
      .maxDuration(LONGEST_PRESS_MS)
      .maxDistance(MAX_SLIDE)
      .shouldCancelWhenOutside(true)
      .onBegin(() => {
        'worklet';
        scheduleOnRN(begin, Date.now());
      })
      .onFinalize((_event, tapped) => {
        'worklet';
        scheduleOnRN(finish, tapped);
      });
  }, []);

  // A screen reader or a keyboard has no touch-down. A click that comes from a finger has a pointer type.
  const activate = () => onTap(Date.now());
  const onClick = (event) => event.nativeEvent.pointerType === undefined && activate();

  return (
    <GestureDetector gesture={gesture}>
      <View accessible focusable collapsable={false} {...props} onAccessibilityTap={activate} onClick={onClick} />
    </GestureDetector>
  );
}

/** For a container that never scrolls. Only a browser needs telling. */
export const unscrolled = null;
