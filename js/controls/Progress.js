import {ActivityIndicator, StyleSheet, View} from 'react-native';
import {create} from 'zustand';
import {colours} from '../theme/Colours';
import {shapes} from '../theme/Shapes';
import {Label} from './Label';

/** The words for the long piece of work that is under way, or null. */
export const useProgress = create(() => null);

const painted = () => new Promise((resolve) => requestAnimationFrame(() => setTimeout(resolve)));

/** Runs `work` and resolves with its result. If it is `large`, a spinner and `text` are on screen before it begins. */
export async function withProgress(text, large, work) {
  if (!large) {
    return work();
  }
  useProgress.setState(text);
  try {
    await painted();
    return await work();
  } finally {
    useProgress.setState(null);
  }
}

export function Progress({text}) {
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
