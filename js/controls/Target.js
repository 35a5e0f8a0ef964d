import {useState} from 'react';
import {StyleSheet, View} from 'react-native';
import {TouchArea} from '../device/touch';
import {colours} from '../theme/Colours';
import {TARGET} from '../theme/Shapes';

/**
 * The base of everything that can be tapped. `onTap` gets the time of touch-down in ms. `name` is for screen readers,
 * where the visible text does not say enough.
 */
export function Target({name, role = 'button', onTap, disabled, style, pressedStyle = styles.pressed, ...props}) {
  const [pressed, setPressed] = useState(false);
  const shared = {role, 'aria-label': name, ...props};
  if (disabled) {
    return <View accessible aria-disabled {...shared} style={[styles.target, style, styles.disabled]} />;
  }
  return (
    <TouchArea
      {...shared}
      onTap={onTap}
      onPressChange={setPressed}
      style={[styles.target, style, pressed && pressedStyle]}
    />
  );
}

const styles = StyleSheet.create({
  target: {minWidth: TARGET, minHeight: TARGET},
  pressed: {backgroundColor: colours.selected},
  disabled: {opacity: 0.4},
});
