import {StyleSheet} from 'react-native';
import {PlainText} from '../device/plain';
import {colours} from '../theme/Colours';
import {fonts} from '../theme/Shapes';

const looks = new Map();

/** One style for each look in use, so that a browser gets a class and not a style to parse for every element. */
function lookOf(fontSize, color, strong) {
  const key = `${fontSize}${color}${strong}`;
  if (!looks.has(key)) {
    const look = {
      fontSize,
      color,
      lineHeight: Math.round(fontSize * 1.2),
      fontFamily: strong ? fonts.medium : fonts.regular,
    };
    looks.set(key, StyleSheet.create({look}).look);
  }
  return looks.get(key);
}

/** Text in the app's type. `dense` is for places whose size is fixed: it follows large system text only so far. */
export function Label({size = 16, strong, colour = colours.text, centred, lines, dense, style, ...props}) {
  return (
    <PlainText
      numberOfLines={lines}
      maxFontSizeMultiplier={dense ? 1.2 : 2}
      {...props}
      style={[lookOf(size, colour, strong), centred && styles.centred, style]}
    />
  );
}

/** Small grey text that explains something near it. */
export const Hint = (props) => <Label size={14} colour={colours.muted} {...props} />;

const styles = StyleSheet.create({
  centred: {textAlign: 'center'},
});
