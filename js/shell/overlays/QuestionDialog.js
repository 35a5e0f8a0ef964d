import {ScrollView, StyleSheet, View} from 'react-native';
import {Dialog, MD3LightTheme, Surface, ThemeProvider} from 'react-native-paper';
import {useDismissal} from '../../controls/Dismissal';
import {Label} from '../../controls/Label';
import {Pill} from '../../controls/Pill';
import {Scrim} from '../../controls/Scrim';
import {useWindowSize} from '../../device/window';
import {colours} from '../../theme/Colours';
import {shapes} from '../../theme/Shapes';
import {words} from '../../wording';

const theme = {...MD3LightTheme, colors: {...MD3LightTheme.colors, primary: colours.teal}};

/** The one dialog, for a question from `ask`. */
export function QuestionDialog({
  question: {title, body, confirm, other, cancel = words.common.cancel, danger, answer},
}) {
  const decline = () => answer(false);
  const {width, height} = useWindowSize();
  // In points, because on iOS Paper gives the width and the limits to different layers.
  const size = {width: Math.min(480, 0.9 * width), maxHeight: 0.92 * height};
  return (
    <ThemeProvider theme={theme}>
      <View {...useDismissal(title, decline)} style={[StyleSheet.absoluteFill, shapes.centre]} testID="dialog">
        <Scrim onTap={decline} />
        <Surface elevation={3} style={[styles.dialog, size]}>
          <Dialog.Content style={styles.content}>
            <ScrollView contentContainerStyle={styles.text} focusable>
              <Label strong role="heading" aria-level={2} size={22}>
                {title}
              </Label>
              {body && <Label size={17}>{body}</Label>}
            </ScrollView>
          </Dialog.Content>
          <View style={styles.actions}>
            <Pill testID="cancel" text={cancel} onTap={decline} />
            {other && <Pill testID="other" text={other} onTap={() => answer('other')} />}
            <Pill testID="confirm" text={confirm} kind={danger ? 'danger' : 'filled'} onTap={() => answer(true)} />
          </View>
        </Surface>
      </View>
    </ThemeProvider>
  );
}

const styles = StyleSheet.create({
  dialog: {paddingTop: 24, borderRadius: 22, backgroundColor: colours.page},
  content: {flexShrink: 1},
  text: {gap: 12},
  actions: {flexDirection: 'row', flexWrap: 'wrap', justifyContent: 'flex-end', gap: 12, padding: 24, paddingTop: 0},
});
