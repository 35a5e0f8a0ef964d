import {useState} from 'react';
import {StyleSheet, View} from 'react-native';
import {TouchArea} from '../device/touch';
import {colours} from '../theme/Colours';
import {TARGET} from '../theme/Shapes';

/**
 * The base of everything that can be tapped. `onTap` gets the time of touch-down in ms. `name` is for screen readers,
 * where the visible text does not say enough. One that `waits` stays lit until the promise from `onTap` resolves, so
 * that the release and its result take one repaint.
 */
export function Target({
  name,
  role = 'button',
  onTap,
  waits,
  disabled,
  style,
  pressedStyle = styles.pressed,
  ...props
}) {
  const [touches, setTouches] = useState(0);
  const lift = () => setTouches((count) => count - 1);
  const shared = {role, 'aria-label': name, ...props};
  if (disabled) {
    return <View accessible aria-disabled {...shared} style={[styles.target, style, styles.disabled]} />;
  }
  return (
    <TouchArea
      {...shared}
      onTap={onTap}
      onTouch={() => setTouches((count) => count + 1)}
      onRelease={(result) => (waits && result ? result.then(lift) : lift())}
      style={[styles.target, style, touches > 0 && pressedStyle]}
    />
  );
}

const styles = StyleSheet.create({
  target: {minWidth: TARGET, minHeight: TARGET},
  pressed: {backgroundColor: colours.selected},
  disabled: {opacity: 0.4},
});
