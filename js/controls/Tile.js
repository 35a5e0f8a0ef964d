import {StyleSheet} from '../device/plain';
import {colours} from '../theme/Colours';
import {Label} from './Label';
import {Target} from './Target';

/** A white tile with `text`, or with children of its own. One that is among choices has `selected` true or false. */
export function Tile({text, textProps, selected, style, children, ...props}) {
  const choice = selected !== undefined && {role: 'radio', 'aria-checked': selected};
  return (
    <Target {...choice} pressedStyle={styles.lit} {...props} style={[styles.tile, selected && styles.lit, style]}>
      {children}
      {text !== undefined && (
        <Label strong centred colour={colours.teal} {...textProps}>
          {text}
        </Label>
      )}
    </Target>
  );
}

const styles = StyleSheet.create({
  tile: {
    alignItems: 'center',
    justifyContent: 'center',
    paddingHorizontal: 8,
    backgroundColor: colours.page,
    borderRadius: 8,
    borderWidth: 2,
    borderColor: 'transparent',
    boxShadow: '1px 2px 4px 0 rgba(0, 0, 0, 0.3), 0 0 0 1px rgba(0, 0, 0, 0.07)',
  },
  lit: {backgroundColor: colours.selected, borderColor: colours.teal},
});
