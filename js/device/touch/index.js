import {useLayoutEffect, useState} from 'react';
import {View} from 'react-native';
import {Gesture, GestureDetector} from 'react-native-gesture-handler';
import {scheduleOnRN} from 'react-native-worklets';
import {fromDeviceClock, present} from '../clock';
import {beginPress} from './Presses';

const fingerOf = ({absoluteX, absoluteY}, stamp) => ({x: absoluteX, y: absoluteY, stamp});

/** Follows each finger on one control by its id. gesture-handler's own tap fails on iOS at a second finger. */
function followFingers(control) {
  const fingers = new Map();
  const size = {width: Infinity, height: Infinity};

  function down(touches, stamp) {
    for (const touch of touches) {
      const [left, top] = [touch.absoluteX - touch.x, touch.absoluteY - touch.y];
      const bounds = {left, top, right: left + size.width, bottom: top + size.height};
      const press = beginPress(control, fingerOf(touch, stamp), bounds, fromDeviceClock(stamp));
      fingers.set(touch.id, {press, touch});
    }
  }

  function move(touches, stamp) {
    touches.forEach((touch) => fingers.get(touch.id)?.press?.move(fingerOf(touch, stamp)));
  }

  function lift(touches, stamp) {
    for (const touch of touches) {
      const press = fingers.get(touch.id)?.press;
      fingers.delete(touch.id);
      press?.lift(fingerOf(touch, stamp));
    }
  }

  function cancel() {
    fingers.forEach(({press}) => press?.cancel());
    fingers.clear();
  }

  // The time is read on the UI thread, so that a busy JavaScript thread cannot make it late. The gesture never
  // activates, so a scroll or a swipe cancels it.
  const gesture = Gesture.Manual()
    .onTouchesDown(({changedTouches}) => {
      'worklet';
      scheduleOnRN(down, changedTouches, Date.now());
    })
    .onTouchesMove(({changedTouches}) => {
      'worklet';
      scheduleOnRN(move, changedTouches, Date.now());
    })
    .onTouchesUp(({changedTouches, numberOfTouches}, manager) => {
      'worklet';
      scheduleOnRN(lift, changedTouches, Date.now());
      if (numberOfTouches === 0) {
        manager.fail();
      }
    })
    .onTouchesCancelled(() => {
      'worklet';
      scheduleOnRN(cancel);
    });

  const touches = () => [...fingers.values()].map(({touch}) => touch);
  return {
    gesture,
    liftAll: () => lift(touches(), Date.now()),
    onLayout: ({nativeEvent}) => Object.assign(size, nativeEvent.layout),
  };
}

/**
 * A View whose touches go to a `control` (see Presses.js). Each has a native gesture of its own, since Pressable
 * follows only one finger at a time.
 */
export function TouchArea({control, ...props}) {
  const [{gesture, liftAll, onLayout}] = useState(() => followFingers(control));
  // An energy or an Undo whose time runs out under the finger gets no release, but it was touched in time.
  useLayoutEffect(() => liftAll, [liftAll]);

  // A screen reader or a keyboard has no touch-down. A click that comes from a finger has a pointer type.
  const activate = () => control.onTap(present());
  const onClick = (event) => event.nativeEvent.pointerType === undefined && activate();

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

/** A container that never scrolls. Only a browser needs telling. */
export const UnscrolledArea = View;
