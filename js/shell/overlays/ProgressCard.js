import {ActivityIndicator, StyleSheet, View} from 'react-native';
import {Label} from '../../controls/Label';
import {colours} from '../../theme/Colours';
import {shapes} from '../../theme/Shapes';

export function ProgressCard({text}) {
  return (
    <View style={[StyleSheet.absoluteFill, shapes.centre]}>
      <View role="status" testID="progress" style={[shapes.card, styles.card]}>
        <ActivityIndicator aria-label={text} size="large" color={colours.teal} />
        <Label strong size={18}>
          {text}
        </Label>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  card: {alignItems: 'center', gap: 14, padding: 28, borderRadius: 22},
});
