import {Icon} from '../device/icons';
import {StyleSheet} from '../device/plain';
import {colours} from '../theme/Colours';
import {Label} from './Label';
import {Target} from './Target';

const look = (backgroundColor, borderColor, ink, pressedColour) => ({
  ink,
  ...StyleSheet.create({rest: {backgroundColor, borderColor}, pressed: {backgroundColor: pressedColour}}),
});

const looks = {
  filled: look(colours.teal, colours.teal, colours.page, colours.deepTeal),
  outlined: look(colours.page, colours.teal, colours.teal, colours.selected),
  danger: look(colours.page, colours.red, colours.red, colours.paleRed),
  onRail: look('transparent', 'rgba(255, 255, 255, 0.75)', colours.page, colours.deepTeal),
  filledOnRail: look(colours.page, colours.page, colours.teal, colours.selected),
};

/** A rounded button. `kind` is one of `looks`. */
export function Pill({text, icon, kind = 'outlined', size = 16, style, ...props}) {
  const {rest, pressed, ink} = looks[kind];
  return (
    <Target {...props} style={[styles.pill, rest, style]} pressedStyle={pressed}>
      {icon && <Icon name={icon} size={size + 4} color={ink} />}
      <Label strong centred dense size={size} colour={ink} style={styles.text}>
        {text}
      </Label>
    </Target>
  );
}

/** A round button that shows only an icon, and so needs a `name`. */
export function IconButton({icon, colour = colours.teal, style, ...props}) {
  return (
    <Target {...props} style={[styles.round, style]}>
      <Icon name={icon} size={26} color={colour} />
    </Target>
  );
}

const styles = StyleSheet.create({
  pill: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: 6,
    paddingHorizontal: 18,
    borderRadius: 40,
    borderWidth: 1,
  },
  text: {flexShrink: 1},
  round: {alignItems: 'center', justifyContent: 'center', borderRadius: 40},
});
