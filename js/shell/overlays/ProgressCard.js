import {ActivityIndicator} from 'react-native';
import {Label} from '../../controls/Label';
import {Box, StyleSheet} from '../../device/plain';
import {colours} from '../../theme/Colours';
import {shapes} from '../../theme/Shapes';

export function ProgressCard({text}) {
  return (
    <Box style={[StyleSheet.absoluteFill, shapes.centre]}>
      <Box role="status" testID="progress" style={[shapes.card, styles.card]}>
        <ActivityIndicator aria-label={text} size="large" color={colours.teal} />
        <Label strong size={18}>
          {text}
        </Label>
      </Box>
    </Box>
  );
}

const styles = StyleSheet.create({
  card: {alignItems: 'center', gap: 14, padding: 28, borderRadius: 22},
});
