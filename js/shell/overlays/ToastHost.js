import {useEffect} from 'react';
import {StyleSheet, View} from 'react-native';
import Toast from 'react-native-toast-message';
import {BANNER_HEIGHT} from '../../controls/Banner';
import {Label} from '../../controls/Label';
import {BAR_HEIGHT} from '../../controls/Menu';
import {IconButton} from '../../controls/Pill';
import {useSpokenAlert} from '../../device/speech';
import {colours} from '../../theme/Colours';
import {useLayout} from '../../theme/Layout';
import {shapes} from '../../theme/Shapes';
import {words} from '../../wording';

function Passing({isVisible, type, text1, props}) {
  const {phone, landscape} = useLayout();
  useSpokenAlert(isVisible && text1);
  return (
    isVisible && (
      <View
        role="status"
        testID={props.testID}
        style={[styles.toast, styles[type], phone && !landscape && styles.twoLines]}
      >
        <Label dense centred size={type === 'band' ? 14 : 16} colour={colours.page}>
          {text1}
        </Label>
      </View>
    )
  );
}

function Standing({isVisible, text1, hide}) {
  useSpokenAlert(isVisible && text1);
  return (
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
    )
  );
}

const config = {
  passing: (toast) => <Passing {...toast} />,
  band: (toast) => <Passing {...toast} />,
  standing: (toast) => <Standing {...toast} />,
};

/** Shows each new `message` of Toasts.js. */
export function ToastHost({message}) {
  const {phone, insets, railWidth} = useLayout();
  useEffect(() => {
    const {type, text, testID} = message;
    Toast.show({type, text1: text, autoHide: type !== 'standing', props: {testID}});
  }, [message]);
  return (
    <View style={[styles.area, {right: railWidth}]}>
      <Toast
        config={config}
        type="passing"
        position="bottom"
        swipeable={false}
        keyboardOffset={0}
        bottomOffset={insets.bottom + (phone ? BAR_HEIGHT : 0)}
      />
    </View>
  );
}

const floating = {maxWidth: '96%', marginBottom: 110, borderRadius: 14};

const styles = StyleSheet.create({
  area: {position: 'absolute', top: 0, bottom: 0, left: 0, overflow: 'hidden', pointerEvents: 'box-none'},
  toast: {justifyContent: 'center', backgroundColor: colours.text},
  band: {width: '100%', minHeight: BANNER_HEIGHT, pointerEvents: 'none'},
  twoLines: {minHeight: 40},
  passing: {...floating, paddingVertical: 12, paddingHorizontal: 18, pointerEvents: 'none'},
  standing: {...floating, flexDirection: 'row', alignItems: 'center', padding: 8, paddingLeft: 16},
  pressed: {backgroundColor: colours.slate},
});
