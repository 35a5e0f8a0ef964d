import DateTimePicker from '@react-native-community/datetimepicker';
import {StyleSheet, View} from 'react-native';
import {dayOf, noonOf} from './Days';

/** The system's compact date button. `value` and the argument of `onChange` are "YYYY-MM-DD". */
export function DatePicker({value, onChange, label, testID, style}) {
  return (
    <View style={[style, styles.box]}>
      <DateTimePicker
        accessibilityLabel={label}
        display="compact"
        mode="date"
        onValueChange={(_, date) => onChange(dayOf(date))}
        testID={testID}
        themeVariant="light"
        value={noonOf(value)}
      />
    </View>
  );
}

const styles = StyleSheet.create({box: {alignItems: 'center', justifyContent: 'center'}});
