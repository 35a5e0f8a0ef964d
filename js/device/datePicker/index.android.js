import {DateTimePickerAndroid} from '@react-native-community/datetimepicker';
import {Pressable, StyleSheet, Text} from 'react-native';
import {dayOf, noonOf} from './Days';

/**
 * A button that shows `text` and opens the system's calendar. `value` and the argument of `onChange`
 * are "YYYY-MM-DD".
 */
export function DatePicker({value, onChange, label, text, testID, style = {}}) {
  const {color, fontFamily, fontSize, textAlign, ...box} = style;
  const open = () =>
    DateTimePickerAndroid.open({mode: 'date', value: noonOf(value), onValueChange: (_, date) => onChange(dayOf(date))});
  return (
    <Pressable
      accessibilityLabel={label}
      accessibilityRole="button"
      accessibilityValue={{text}}
      onPress={open}
      style={({pressed}) => [box, styles.box, pressed && styles.pressed]}
      testID={testID}
    >
      <Text style={{color, fontFamily, fontSize, textAlign}}>{text}</Text>
    </Pressable>
  );
}

const styles = StyleSheet.create({box: {justifyContent: 'center'}, pressed: {opacity: 0.6}});
