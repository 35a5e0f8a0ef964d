import {Label} from '../../controls/Label';
import {Pill} from '../../controls/Pill';
import {Box, StyleSheet} from '../../device/plain';
import {useSpokenAlert} from '../../device/speech';
import {useQuestion} from '../../prompts/Questions';
import {totalJump} from '../../record/ClockJumps';
import {keepCaseClock, takeDeviceClock} from '../../state/ClockActions';
import {useActive} from '../../state/Records';
import {holdTimerEnd, keepTimerRunning, resetTimer} from '../../state/TimerActions';
import {shapes} from '../../theme/Shapes';
import {words} from '../../wording';

function Question({text, no, yes, narrow, testID}) {
  useSpokenAlert(text);
  // A dialog's answers have the same test ids, so these give theirs up while one is open.
  const idOf = useQuestion((question) => question !== null) ? () => undefined : (id) => id;
  const answer = {size: narrow ? 14 : 16, style: narrow && styles.narrowAnswer};
  return (
    <Box role="alert" testID={idOf(testID)} style={[shapes.fill, shapes.row]}>
      <Label strong dense size={narrow || text.length > 30 ? 14 : 17} style={styles.text}>
        {text}
      </Label>
      <Pill {...answer} {...no} testID={idOf(no.testID)} />
      <Pill {...answer} kind="filled" {...yes} testID={idOf(yes.testID)} />
    </Box>
  );
}

const StopTimer = ({narrow}) => (
  <Question
    testID="dialog"
    narrow={narrow}
    text={words.live.stopTimerQuestion}
    no={{testID: 'cancel', text: words.live.keepTimer, onTap: keepTimerRunning}}
    yes={{testID: 'confirm', text: words.live.stopTimer, onTap: resetTimer, whileHeld: holdTimerEnd}}
  />
);

function DeviceClock({narrow}) {
  const {said, keep, take, takenNote} = words.deviceClock;
  return (
    <Question
      testID="clock-changed"
      narrow={narrow}
      text={said(useActive(({details}) => totalJump(details.clockJumps)))}
      no={{testID: 'take-device-clock', text: take, onTap: () => takeDeviceClock(takenNote)}}
      yes={{testID: 'keep-case-clock', text: keep, onTap: keepCaseClock}}
    />
  );
}

/** What the strip can ask, by the name that `questionAbout` gives it. */
export const stripQuestions = {stopTimer: StopTimer, deviceClock: DeviceClock};

const styles = StyleSheet.create({
  text: {flex: 1, paddingLeft: 4},
  narrowAnswer: {maxWidth: 104, paddingHorizontal: 10},
});
