import {useRef, useState} from 'react';
import {Box, StyleSheet} from '../device/plain';
import {TouchArea} from '../device/touch';
import {colours} from '../theme/Colours';
import {TARGET} from '../theme/Shapes';

/**
 * The base of everything that can be tapped. `onTap` gets the time of touch-down in ms. `name` is for screen readers,
 * where the visible text does not say enough. One that `waits` stays lit until the promise from `onTap` resolves, so
 * that no repaint comes before its result. `whileHeld(at)` runs at touch-down and returns what to run when the
 * press is over. A double tap acts twice only where the second half finds the same action, and never on one that is
 * `single`.
 */
export function Target({
  name,
  role = 'button',
  onTap,
  whileHeld,
  waits,
  single,
  reach,
  disabled,
  style,
  pressedStyle = styles.pressed,
  ...props
}) {
  const [fingers, setFingers] = useState(0);
  const control = useRef({});

  function onTouch(at) {
    const afterHold = whileHeld?.(at);
    let lit = true;
    const darken = () => {
      if (lit) {
        lit = false;
        setFingers((count) => count - 1);
        afterHold?.();
      }
    };
    setFingers((count) => count + 1);
    return (result) => (waits && result ? result.then(darken) : darken());
  }

  const shared = {role, 'aria-label': name, ...props};
  if (disabled) {
    // Presses that are under way stay with the old control, so none of them can become a tap.
    control.current.disabled = true;
    control.current = {};
    return <Box accessible aria-disabled {...shared} style={[styles.target, style, styles.disabled]} />;
  }
  const action = `${props.testID}/${name}/${props['aria-checked']}`;
  Object.assign(control.current, {onTap, onTouch, action, single, reach});
  return (
    <TouchArea {...shared} control={control.current} style={[styles.target, style, fingers > 0 && pressedStyle]} />
  );
}

const styles = StyleSheet.create({
  target: {minWidth: TARGET, minHeight: TARGET},
  pressed: {backgroundColor: colours.selected},
  disabled: {opacity: 0.4},
});
