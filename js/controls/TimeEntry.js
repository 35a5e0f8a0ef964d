import {useState} from 'react';
import {StyleSheet, View} from 'react-native';
import {SECOND} from '../catalog/Limits';
import {DatePicker} from '../device/datePicker';
import {shapes} from '../theme/Shapes';
import {dayOf, showClock, showDate, showDay} from '../time/Display';
import {readTime} from '../time/Reading';
import {words} from '../wording';
import {boxStyle, Field, Labelled, Problem} from './Field';
import {Tile} from './Tile';

const stepsS = [-600, -300, -60, -10, -1, 1, 10];

/**
 * The state of a TimeEntry that starts at an instant (ms). `accept(check)` returns the instant that it stands for, or
 * shows why not and returns null. `check` names the rule that an instant breaks; a time left alone is not checked.
 */
export function useTimeDraft(startsAt, clock24h) {
  const [initial] = useState(startsAt);
  const draftAt = (near) => ({near, text: showClock(near, clock24h), day: null});
  const [draft, setDraft] = useState(() => draftAt(initial));
  const reading = readTime({...draft, clock24h});
  return {
    ...draft,
    instant: reading.value ?? draft.near,
    changed: reading.value !== initial,
    accept(check) {
      const rule = reading.problem?.rule ?? (reading.value === initial ? null : check(reading.value));
      setDraft({...draft, problem: rule && {rule}});
      return rule ? null : reading.value;
    },
    change: (changes) => setDraft({...draft, ...changes, problem: null}),
    moveTo: (instant) => setDraft(draftAt(instant)),
  };
}

/** Takes a time by typing or by steps, and a date. `draft` comes from `useTimeDraft`. */
export function TimeEntry({label = words.timeEntry.time, draft, onSubmit, testIDPrefix = ''}) {
  const step = (text, onTap) => <Tile key={text} text={text} onTap={onTap} style={styles.step} textProps={stepText} />;
  return (
    <View role="group" aria-label={label} style={styles.entry}>
      <View style={styles.boxes}>
        <Field
          label={label}
          testID={`${testIDPrefix}time-input`}
          value={draft.text}
          onChangeText={(text) => draft.change({text})}
          onSubmitEditing={onSubmit}
          invalid={Boolean(draft.problem)}
          keyboardType="numbers-and-punctuation"
          autoCapitalize="none"
          selectTextOnFocus
          style={styles.time}
        />
        <Labelled label={words.timeEntry.dateOf(showDay(draft.instant))} style={styles.date}>
          <DatePicker
            label={words.timeEntry.date}
            testID={`${testIDPrefix}date-input`}
            value={draft.day ?? dayOf(draft.instant)}
            text={showDate(draft.instant)}
            onChange={(day) => draft.change({day})}
            style={boxStyle}
          />
        </Labelled>
      </View>
      <Problem problem={draft.problem} />
      <View style={shapes.wrap}>
        {step(words.timeEntry.now, draft.moveTo)}
        {stepsS.map((seconds) =>
          step(words.timeEntry.step(seconds), () => draft.moveTo(draft.instant + seconds * SECOND)),
        )}
      </View>
    </View>
  );
}

const stepText = {size: 15};

const styles = StyleSheet.create({
  entry: {gap: 8},
  boxes: {flexDirection: 'row', flexWrap: 'wrap', gap: 8},
  time: {flexGrow: 1, flexBasis: 125},
  date: {flexGrow: 1, flexBasis: 165},
  step: {flexGrow: 1, flexBasis: 68, paddingHorizontal: 0},
});
