import {StyleSheet} from 'react-native';
import {PlainText} from '../device/plain';
import {colours} from '../theme/Colours';
import {fonts} from '../theme/Shapes';

/** Text in the app's type. `dense` is for places whose size is fixed: it follows large system text only so far. */
export function Label({size = 16, strong, colour = colours.text, centred, lines, dense, style, ...props}) {
  return (
    <PlainText
      numberOfLines={lines}
      maxFontSizeMultiplier={dense ? 1.2 : 2}
      {...props}
      look={{color: colour, fontSize: size, lineHeight: Math.round(size * 1.2)}}
      style={[strong ? styles.strong : styles.regular, centred && styles.centred, style]}
    />
  );
}

/** Small grey text that explains something near it. */
export const Hint = (props) => <Label size={14} colour={colours.muted} {...props} />;

const styles = StyleSheet.create({
  regular: {fontFamily: fonts.regular},
  strong: {fontFamily: fonts.medium},
  centred: {textAlign: 'center'},
});
