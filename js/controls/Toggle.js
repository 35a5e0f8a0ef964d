import {Box, StyleSheet} from '../device/plain';
import {colours} from '../theme/Colours';
import {shapes} from '../theme/Shapes';
import {words} from '../wording';
import {Hint, Label} from './Label';
import {Target} from './Target';

/** An on/off choice. The whole row is its target. */
export function Toggle({label, hint, value, onChange, testID}) {
  return (
    <Target
      role="switch"
      aria-checked={value}
      name={label}
      testID={testID}
      onTap={() => onChange(!value)}
      style={styles.row}
    >
      <Box style={shapes.fill}>
        <Label strong>{label}</Label>
        {hint && <Hint>{hint}</Hint>}
      </Box>
      <Hint>{value ? words.common.on : words.common.off}</Hint>
      <Box style={[styles.track, value && styles.trackOn]}>
        <Box style={styles.thumb} />
      </Box>
    </Target>
  );
}

const styles = StyleSheet.create({
  row: {flexDirection: 'row', alignItems: 'center', gap: 10, borderRadius: 8},
  track: {width: 52, padding: 4, borderRadius: 16, backgroundColor: colours.fieldLine},
  trackOn: {backgroundColor: colours.teal, alignItems: 'flex-end'},
  thumb: {width: 24, height: 24, borderRadius: 12, backgroundColor: colours.page},
});
