import {useState} from 'react';
import {cycleS, intervalPresetsS} from '../../catalog/Defaults';
import {limits} from '../../catalog/Limits';
import {Field} from '../../controls/Field';
import {Hint, Label} from '../../controls/Label';
import {Pill} from '../../controls/Pill';
import {Tile} from '../../controls/Tile';
import {Toggle} from '../../controls/Toggle';
import {present} from '../../device/clock';
import {Box, StyleSheet} from '../../device/plain';
import {readSeconds} from '../../record/TypedInput';
import {takeDeviceClock} from '../../state/ClockActions';
import {changeSettings} from '../../state/PreferenceActions';
import {useActive, useSettings} from '../../state/Records';
import {holdTimerEnd, pauseTimer, resetTimer, setTimerDuration, startTimer} from '../../state/TimerActions';
import {showPreset} from '../../time/Display';
import {words} from '../../wording';
import {leave} from '../common/frame/Leaving';
import {LiveSheet} from '../common/frame/LiveSheet';

function captionOf(seconds, intervalS) {
  if (seconds === cycleS) {
    return words.timer.cycle;
  }
  return seconds === intervalS ? words.timer.defaultInterval : words.timer.interval;
}

export function TimerSheet({navigation}) {
  const timer = useActive((record) => record.timer);
  const clocksDiffer = useActive(({details}) => Boolean(details.clockJumps));
  const {adrenalineIntervalS: intervalS, startWithCpr} = useSettings((settings) => settings);
  const [custom, setCustom] = useState({text: ''});

  function choose(at, seconds) {
    setCustom({text: ''});
    setTimerDuration(at, seconds);
  }

  function chooseCustom(at) {
    const {value, problem} = readSeconds(custom.text, limits.timerS);
    if (problem) {
      setCustom({...custom, problem});
    } else {
      choose(at, value);
    }
    return !problem;
  }

  function start(at) {
    if (!custom.text.trim() || chooseCustom(at)) {
      startTimer(at);
      leave(navigation);
    }
  }

  // A typed length starts afresh, even from a pause. Otherwise a running timer is left as it is.
  const untypedAction = {paused: words.timer.resume, running: words.common.close}[timer.status];
  const control = {whileHeld: holdTimerEnd, style: styles.control};
  const footer = (
    <>
      <Pill {...control} testID="timer-reset" text={words.timer.reset} onTap={resetTimer} />
      <Pill
        {...control}
        testID="timer-pause"
        text={words.timer.pause}
        onTap={pauseTimer}
        disabled={timer.status !== 'running'}
      />
      <Pill
        {...control}
        testID="timer-start"
        kind="filled"
        text={(!custom.text.trim() && untypedAction) || words.timer.start}
        onTap={start}
      />
    </>
  );
  return (
    <LiveSheet title={words.timer.title} footer={footer}>
      <Box role="radiogroup" aria-label={words.timer.title} style={styles.presets}>
        {[cycleS, ...intervalPresetsS].map((seconds) => (
          <Tile
            key={seconds}
            testID={`timer-preset-${seconds}`}
            selected={seconds === timer.durationS}
            onTap={(at) => choose(at, seconds)}
            whileHeld={holdTimerEnd}
            style={styles.preset}
          >
            <Label strong size={30}>
              {showPreset(seconds)}
            </Label>
            <Hint centred>{captionOf(seconds, intervalS)}</Hint>
          </Tile>
        ))}
      </Box>
      <Field
        testID="timer-custom"
        label={words.timer.custom(limits.timerS)}
        value={custom.text}
        problem={custom.problem}
        keyboardType="number-pad"
        onChangeText={(text) => setCustom({text})}
        onSubmitEditing={() => chooseCustom(present())}
      >
        <Pill testID="timer-set" text={words.timer.set} onTap={chooseCustom} whileHeld={holdTimerEnd} />
      </Field>
      <Toggle
        testID="timer-with-cpr"
        label={words.timer.withCpr}
        hint={words.timer.withCprHint}
        value={startWithCpr}
        onChange={(on) => changeSettings({startWithCpr: on})}
      />
      {clocksDiffer && (
        <Pill
          testID="timer-device-clock"
          text={words.deviceClock.take}
          onTap={() => takeDeviceClock(words.deviceClock.takenNote)}
        />
      )}
    </LiveSheet>
  );
}

const styles = StyleSheet.create({
  presets: {flexDirection: 'row', flexWrap: 'wrap', gap: 10},
  preset: {flexGrow: 1, flexBasis: 140, minHeight: 80, paddingHorizontal: 2},
  control: {flex: 1, paddingHorizontal: 4},
});
