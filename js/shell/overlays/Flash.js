import {animatedView, useReducedMotion} from '../../device/motion';
import {StyleSheet} from '../../device/plain';
import {useAlarmCount} from '../../state/TimerActions';
import {colours} from '../../theme/Colours';

// Two slow pulses, far below the rate that can bring on a seizure.
const Pulses = animatedView({
  frames: {'0%': {opacity: 0}, '40%': {opacity: 1}, '100%': {opacity: 0}},
  durationMs: 900,
  count: 2,
  easing: 'ease-in-out',
});

/** Washes the screen when the timer reaches zero. Everything shows through it, and touches pass through it. */
export function Flash() {
  const alarms = useAlarmCount();
  const reducedMotion = useReducedMotion();
  return (
    alarms > 0 &&
    !reducedMotion && <Pulses key={alarms} testID="flash" style={[StyleSheet.absoluteFill, styles.flash]} />
  );
}

const styles = StyleSheet.create({
  flash: {backgroundColor: colours.flash, borderWidth: 10, borderColor: colours.teal, pointerEvents: 'none'},
});
