import {StyleSheet, View} from 'react-native';
import Toast from 'react-native-toast-message';
import {colours} from '../theme/Colours';
import {useLayout} from '../theme/Layout';
import {shapes} from '../theme/Shapes';
import {words} from '../wording';
import {Label} from './Label';
import {BAR_HEIGHT} from './Menu';
import {IconButton} from './Pill';

let isStanding = false;

function show(type, text, props) {
  isStanding = type === 'standing';
  Toast.show({type, text1: text, autoHide: !isStanding, props});
}

/** Shows a line for a few seconds, over the banner and clear of every tile. Touches pass through it. */
export const tell = (text, {testID = 'message'} = {}) => show('passing', text, {testID});

/** Shows a message until it is dismissed. */
export const tellUntilDismissed = (text) => show('standing', text);

export const dropStandingMessage = () => isStanding && Toast.hide();

const config = {
  passing: ({isVisible, text1, props}) =>
    isVisible && (
      <View role="status" testID={props.testID} style={[styles.toast, styles.passing]}>
        <Label dense centred size={14} colour={colours.page}>
          {text1}
        </Label>
      </View>
    ),
  standing: ({isVisible, text1, hide}) =>
    isVisible && (
      <View role="alert" testID="message" style={[styles.toast, styles.standing]}>
        <Label colour={colours.page} style={shapes.shrink}>
          {text1}
        </Label>
        <IconButton
          icon="close"
          name={words.common.dismiss}
          colour={colours.page}
          testID="dismiss-message"
          onTap={() => hide()}
          pressedStyle={styles.pressed}
        />
      </View>
    ),
};

export function Toasts() {
  const {phone, insets, railWidth} = useLayout();
  return (
    <View style={[styles.area, {right: railWidth}]}>
      <Toast
        config={config}
        type="passing"
        position="bottom"
        swipeable={false}
        bottomOffset={insets.bottom + (phone ? BAR_HEIGHT : 0)}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  area: {position: 'absolute', top: 0, bottom: 0, left: 0, overflow: 'hidden', pointerEvents: 'box-none'},
  toast: {backgroundColor: colours.text, maxWidth: '96%', borderRadius: 15},
  passing: {paddingVertical: 6, paddingHorizontal: 14, pointerEvents: 'none'},
  standing: {flexDirection: 'row', alignItems: 'center', marginBottom: 48, padding: 8, paddingLeft: 16},
  pressed: {backgroundColor: colours.slate},
});
