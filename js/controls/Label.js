import {PlainText, StyleSheet} from '../device/plain';
import {colours} from '../theme/Colours';
import {fonts} from '../theme/Shapes';
import {enlarged, useTextScale} from '../theme/TextScale';

/** The height of a line, for its text's size. */
export const leadings = {tight: 8 / 7, usual: 1.2, loose: 1.375};

const looks = new Map();

/** One style for each look in use, so that a browser gets a class and not a style to parse for every element. */
function lookOf(fontSize, leading, color, strong) {
  const key = `${fontSize}/${leading}${color}${strong}`;
  if (!looks.has(key)) {
    const look = {
      fontSize,
      color,
      lineHeight: Math.round(fontSize * leading),
      fontFamily: strong ? fonts.medium : fonts.regular,
    };
    looks.set(key, StyleSheet.create({look}).look);
  }
  return looks.get(key);
}

/** Text in the app's type. `dense` is for places whose size is fixed: it follows large system text only so far. */
export function Label({
  size = 16,
  leading = 'usual',
  strong,
  colour = colours.text,
  centred,
  lines,
  dense,
  style,
  ...props
}) {
  const fontSize = enlarged(size, useTextScale(), dense ? 'dense' : 'free');
  return (
    <PlainText
      numberOfLines={lines}
      allowFontScaling={false}
      {...props}
      style={[lookOf(fontSize, leadings[leading], colour, strong), centred && styles.centred, style]}
    />
  );
}

/** Small grey text that explains something near it. */
export const Hint = (props) => <Label size={14} colour={colours.muted} {...props} />;

const styles = StyleSheet.create({
  centred: {textAlign: 'center'},
});
