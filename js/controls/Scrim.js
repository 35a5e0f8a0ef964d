import {StyleSheet} from '../device/plain';
import {colours} from '../theme/Colours';
import {TARGET} from '../theme/Shapes';
import {Target} from './Target';

/** Darkens its parent behind a sheet or dialog. Only a finger taps it: the keyboard has Escape. */
export const Scrim = ({onTap}) => (
  <Target
    aria-hidden
    role="none"
    testID="scrim"
    onTap={onTap}
    reach={TARGET}
    style={[StyleSheet.absoluteFill, styles.scrim]}
    pressedStyle={null}
  />
);

const styles = StyleSheet.create({
  scrim: {backgroundColor: colours.scrim},
});
