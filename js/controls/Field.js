import {StyleSheet, TextInput, View} from 'react-native';
import {create} from 'zustand';
import {useRevealed} from '../device/reveal';
import {useSpokenAlert} from '../device/speech';
import {colours} from '../theme/Colours';
import {fonts, shapes, TARGET} from '../theme/Shapes';
import {enlarged, useTextScale} from '../theme/TextScale';
import {words} from '../wording';
import {Hint, Label} from './Label';

export const boxStyle = {
  minHeight: TARGET,
  paddingHorizontal: 12,
  borderWidth: 1,
  borderColor: colours.fieldLine,
  borderRadius: 8,
  backgroundColor: colours.page,
  color: colours.text,
  fontFamily: fonts.regular,
  fontSize: 18,
};

const useRefusalCount = create(() => 0);

/** Scrolls a form's problem into view, as when a save has been refused. */
export const showProblems = () => useRefusalCount.setState((count) => count + 1);

/** States the rule that a typed value broke, if it broke one. */
export function Problem({problem}) {
  const text = problem ? words.rules[problem.rule](problem) : null;
  const refusals = useRefusalCount();
  const view = useRevealed(text && `${refusals} ${text}`);
  useSpokenAlert(text);
  return (
    text && (
      <View ref={view} collapsable={false}>
        <Label role="alert" testID="message" size={15} colour={colours.red}>
          {text}
        </Label>
      </View>
    )
  );
}

/** A control with its label above it. */
export function Labelled({label, style, children}) {
  return (
    <View style={[styles.field, style]}>
      <Label strong size={14}>
        {label}
      </Label>
      {children}
    </View>
  );
}

/** A labelled text box, with its hint or problem beneath and the children beside it. */
export function Field({label, hint, problem, invalid = Boolean(problem), style, children, ...input}) {
  const fontSize = enlarged(boxStyle.fontSize, useTextScale(), 'free');
  return (
    <Labelled label={label} style={style}>
      <View style={shapes.row}>
        <TextInput
          aria-label={label}
          aria-invalid={invalid}
          autoComplete="off"
          autoCorrect={false}
          allowFontScaling={false}
          disableFullscreenUI
          {...input}
          style={[styles.box, {fontSize}, input.multiline && styles.tall, invalid && styles.refused]}
        />
        {children}
      </View>
      <Problem problem={problem} />
      {hint && !problem && <Hint>{hint}</Hint>}
    </Labelled>
  );
}

const styles = StyleSheet.create({
  field: {gap: 4},
  box: {...boxStyle, flex: 1, minWidth: 0},
  tall: {paddingVertical: 8, textAlignVertical: 'top'},
  refused: {borderColor: colours.red, borderWidth: 2},
});
