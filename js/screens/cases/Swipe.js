import {useRef} from 'react';
import {StyleSheet, View} from 'react-native';
import ReanimatedSwipeable from 'react-native-gesture-handler/ReanimatedSwipeable';
import {Label} from '../../controls/Label';
import {colours} from '../../theme/Colours';
import {shapes} from '../../theme/Shapes';
import {words} from '../../wording';

const behind = () => (
  <View aria-hidden style={styles.behind}>
    <Label strong colour={colours.page}>
      {words.common.delete}
    </Label>
  </View>
);

/** Calls `onSwipe` when its child is swiped to the left, and slides back. */
export function Swipe({onSwipe, children}) {
  const swipeable = useRef(null);
  const onOpen = () => {
    swipeable.current?.close();
    onSwipe();
  };
  return (
    <ReanimatedSwipeable
      ref={swipeable}
      renderRightActions={behind}
      onSwipeableWillOpen={onOpen}
      overshootRight={false}
      containerStyle={shapes.fill}
      childrenContainerStyle={shapes.fill}
    >
      {children}
    </ReanimatedSwipeable>
  );
}

const styles = StyleSheet.create({
  behind: {width: 120, alignItems: 'center', justifyContent: 'center', backgroundColor: colours.red},
});
