import {useRef, useState} from 'react';
import {PanResponder, StyleSheet, View} from 'react-native';

const isSideways = (_event, {dx, dy}) => dx < -10 && Math.abs(dx) > 2 * Math.abs(dy);

/** As in index.js, with PanResponder: Reanimated on every row would make the first screen wait for its code. */
export function Swipe({behind, reach, onSwipe, children}) {
  const [offset, setOffset] = useState(0);
  const latest = useRef(onSwipe);
  latest.current = onSwipe;
  const [{panHandlers}] = useState(() =>
    PanResponder.create({
      onMoveShouldSetPanResponder: isSideways,
      onPanResponderMove: (_event, {dx}) => setOffset(Math.max(-reach, Math.min(0, dx))),
      onPanResponderTerminate: () => setOffset(0),
      onPanResponderRelease(_event, {dx}) {
        setOffset(0);
        if (dx < -reach / 2) {
          latest.current();
        }
      },
    }),
  );
  return (
    <View {...panHandlers} style={[styles.row, offset < 0 && {transform: [{translateX: offset}]}]}>
      {children}
      {offset < 0 && <View style={styles.behind}>{behind}</View>}
    </View>
  );
}

const styles = StyleSheet.create({
  row: {touchAction: 'pan-y'},
  behind: {position: 'absolute', top: 0, bottom: 0, left: '100%', flexDirection: 'row'},
});
