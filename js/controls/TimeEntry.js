import {useState} from 'react';
import {SECOND} from '../catalog/Limits';
import {DatePicker} from '../device/datePicker';
import {Box, StyleSheet} from '../device/plain';
import {shapes} from '../theme/Shapes';
import {useRoomForText} from '../theme/TextScale';
import {dayOf, showDate, showDay} from '../time/Dates';
import {showClock} from '../time/Display';
import {brokenLimit} from '../time/Limiting';
import {readTime} from '../time/Reading';
import {words} from '../wording';
import {boxStyle, Field, Labelled, Problem} from './Field';
import {Tile} from './Tile';

const largeStepsS = [-600, -300, -60];
const smallStepsS = [-10, -1, 1, 10];

/**
 * The state of a TimeEntry that starts `at` an instant (ms). A typed time is read near that, or near those `around`
 * if there are any. `limits()` gives the limits of the moment, which a time left alone need not keep.
 * `accept(rule)` returns the instant, or shows the rule that it breaks (its own, or the one given) and returns null.
 */
export function useTimeDraft({at, around = [], limits, clock24h}) {
  const [initial] = useState(at);
  const draftAt = (shown) => ({shown, text: showClock(shown, clock24h), day: null});
  const [draft, setDraft] = useState(() => draftAt(initial));
  const anchors = draft.shown === initial ? around : [draft.shown];
  const reading = readTime({...draft, around: anchors, limits: limits(), clock24h});
  const changed = reading.value !== initial;
  function problem() {
    const rule = reading.problem?.rule ?? (changed ? brokenLimit(reading.value, limits()) : null);
    return rule && {rule};
  }
  return {
    ...draft,
    instant: reading.value ?? draft.shown,
    changed,
    problem,
    accept(rule = null) {
      const refusal = problem() ?? (rule && {rule});
      setDraft({...draft, refusal});
      return refusal ? null : reading.value;
    },
    change: (changes) => setDraft({...draft, ...changes, refusal: null}),
    moveTo: (instant) => setDraft(draftAt(instant)),
  };
}

/** Takes a time by typing or by steps, and a date. `draft` comes from `useTimeDraft`. */
export function TimeEntry({label = words.timeEntry.time, draft, onNow = draft.moveTo, onSubmit, testIDPrefix = ''}) {
  const tile = (text, onTap) => <Tile key={text} text={text} onTap={onTap} style={styles.step} textProps={stepText} />;
  const step = (seconds) => tile(words.timeEntry.step(seconds), () => draft.moveTo(draft.instant + seconds * SECOND));
  return (
    <Box role="group" aria-label={label} style={styles.entry}>
      <Box style={styles.boxes}>
        <Field
          label={label}
          testID={`${testIDPrefix}time-input`}
          value={draft.text}
          onChangeText={(text) => draft.change({text})}
          onSubmitEditing={onSubmit}
          invalid={Boolean(draft.refusal)}
          keyboardType="numbers-and-punctuation"
          autoCapitalize="none"
          selectTextOnFocus
          style={useRoomForText(125)}
        />
        <Labelled label={words.timeEntry.dateOf(showDay(draft.instant))} style={useRoomForText(165)}>
          <DatePicker
            label={words.timeEntry.date}
            testID={`${testIDPrefix}date-input`}
            value={draft.day ?? dayOf(draft.instant)}
            text={showDate(draft.instant)}
            onChange={(day) => draft.change({day})}
            style={boxStyle}
          />
        </Labelled>
      </Box>
      <Problem problem={draft.refusal} />
      <Box style={shapes.wrap}>
        <Box style={[shapes.row, styles.steps]}>
          {tile(words.timeEntry.now, onNow)}
          {largeStepsS.map(step)}
        </Box>
        <Box style={[shapes.row, styles.steps]}>{smallStepsS.map(step)}</Box>
      </Box>
    </Box>
  );
}

const stepText = {size: 15, dense: true};

const styles = StyleSheet.create({
  entry: {gap: 8},
  boxes: {flexDirection: 'row', flexWrap: 'wrap', gap: 8},
  steps: {flexGrow: 1, flexBasis: 256},
  step: {flex: 1, paddingHorizontal: 0},
});
