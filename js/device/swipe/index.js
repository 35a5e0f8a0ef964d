import {useRef} from 'react';
import ReanimatedSwipeable from 'react-native-gesture-handler/ReanimatedSwipeable';

/** Lets its child be swiped left to show `behind`, which is `reach` wide. Then calls `onSwipe` and slides back. */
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
    >
      {children}
    </ReanimatedSwipeable>
  );
}
