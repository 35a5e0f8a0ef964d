import {useState} from 'react';
import {StyleSheet, View} from 'react-native';
import {SECOND, timings} from '../../catalog/Limits';
import {Callout} from '../../controls/Callout';
import {Field} from '../../controls/Field';
import {Pill} from '../../controls/Pill';
import {Tile} from '../../controls/Tile';
import {readSeconds} from '../../record/TypedInput';
import {colours} from '../../theme/Colours';
import {shapes} from '../../theme/Shapes';
import {words} from '../../wording';

const range = {min: 1, max: timings.clockOffsetMaxMs / SECOND};

/** One of a plan's `clockQuestions`. `decidedMs` is the user's answer, if there is one. */
export function ClockQuestion({question, decidedMs, onMove}) {
  const answer = (testID, text, moveMs, selected) => (
    <Tile
      {...{testID, text, selected}}
      textProps={{size: 17, colour: selected ? colours.teal : colours.text}}
      onTap={() => onMove(question.source, moveMs)}
      style={styles.answer}
    />
  );
  const title = words.clocks.headings[question.reason](question);
  return (
    <Callout testID="clock-question" icon="clock-alert-outline" title={title} body={words.clocks.evidence(question)}>
      <View role="radiogroup" aria-label={title} style={styles.answers}>
        {answer('clock-move', words.clocks.move(question.moveMs), question.moveMs, decidedMs === question.moveMs)}
        {answer('clock-keep', words.clocks.keep, 0, decidedMs === 0)}
      </View>
    </Callout>
  );
}

/** Takes a move by hand for one of a plan's `movableSources`. It starts from the suggested amount, if there is one. */
export function MoveByHand({movable, onMove}) {
  const [typed, setTyped] = useState({
    text: movable.suggestedMs ? String(Math.round(Math.abs(movable.suggestedMs) / SECOND)) : '',
  });
  const move = (sign) => () => {
    const {value, problem} = readSeconds(typed.text, range);
    setTyped({...typed, problem});
    if (!problem) {
      onMove(movable.source, sign * value * SECOND);
    }
  };
  return (
    <View style={styles.byHand}>
      <Field
        testID="clock-amount"
        label={words.clocks.byHandField(movable)}
        hint={movable.moveMs !== 0 && words.clocks.byHandSet(movable)}
        value={typed.text}
        problem={typed.problem}
        keyboardType="numbers-and-punctuation"
        onChangeText={(text) => setTyped({text})}
      />
      <View style={shapes.wrap}>
        <Pill testID="clock-earlier" text={words.clocks.earlier} onTap={move(-1)} />
        <Pill testID="clock-later" text={words.clocks.later} onTap={move(1)} />
        {movable.moveMs !== 0 && (
          <Pill testID="clock-unmove" text={words.clocks.keep} onTap={() => onMove(movable.source, 0)} />
        )}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  answers: {flexGrow: 1, flexShrink: 1, flexDirection: 'row', gap: 10},
  answer: {flexGrow: 1, flexShrink: 1, minHeight: 58, paddingHorizontal: 12},
  byHand: {
    gap: 8,
    marginHorizontal: 12,
    marginBottom: 10,
    padding: 12,
    borderRadius: 10,
    backgroundColor: colours.section,
  },
});
