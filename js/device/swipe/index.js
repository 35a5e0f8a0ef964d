import {useRef} from 'react';
import {StyleSheet} from 'react-native';
import ReanimatedSwipeable from 'react-native-gesture-handler/ReanimatedSwipeable';

/**
 * Lets its child be swiped to the left, showing `behind`, which is `reach` wide. Then calls `onSwipe`
 * and slides back.
 */
export function Swipe({behind, reach, onSwipe, children}) {
  const swipeable = useRef(null);
  const onOpen = () => {
    swipeable.current?.close();
    onSwipe();
  };
  return (
    <ReanimatedSwipeable
      ref={swipeable}
      renderRightActions={() => behind}
      rightThreshold={reach / 2}
      onSwipeableWillOpen={onOpen}
      overshootRight={false}
      containerStyle={styles.fill}
      childrenContainerStyle={styles.fill}
    >
      {children}
    </ReanimatedSwipeable>
  );
}

const styles = StyleSheet.create({
  fill: {flex: 1},
});
