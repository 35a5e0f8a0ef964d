import {View} from 'react-native';
import {Gesture, GestureDetector} from 'react-native-gesture-handler';
import Animated, {useAnimatedStyle, useSharedValue} from 'react-native-reanimated';
import {scheduleOnRN} from 'react-native-worklets';
import {colours} from '../../theme/Colours';

const {page, selected} = colours;

/** A row that follows its `handle` up and down, and calls `onDrop` with how far it went, in points. */
export function Draggable({handle, onDrop, style, children}) {
  const offset = useSharedValue(0);
  const drag = Gesture.Pan()
    .minDistance(2)
    .onUpdate(({translationY}) => {
      'worklet';
      offset.set(translationY);
    })
    .onFinalize(({translationY}, dropped) => {
      'worklet';
      offset.set(0);
      if (dropped) {
        scheduleOnRN(onDrop, translationY);
      }
    });
  const lifted = useAnimatedStyle(() => ({
    transform: [{translateY: offset.get()}],
    zIndex: offset.get() === 0 ? 0 : 1,
    backgroundColor: offset.get() === 0 ? page : selected,
  }));
  return (
    <Animated.View style={[style, lifted]}>
      <GestureDetector gesture={drag}>
        <View collapsable={false} testID="drag-phrase">
          {handle}
        </View>
      </GestureDetector>
      {children}
    </Animated.View>
  );
}
