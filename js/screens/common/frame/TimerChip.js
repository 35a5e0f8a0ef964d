import {useNavigation} from '@react-navigation/native';
import {Pill} from '../../../controls/Pill';
import {Tag} from '../../../controls/Tag';
import {StyleSheet} from '../../../device/plain';
import {useIsInFront} from '../../../device/stack';
import {activeRecord, useRecords} from '../../../state/Records';
import {words} from '../../../wording';
import {useTimerReading} from '../parts/TimerReading';
import {showLive} from './Routes';

/** The Active case's timer, if it has been started and this screen or sheet is in front. */
function useShownTimer() {
  const timer = useRecords((data) => activeRecord(data)?.timer);
  return useIsInFront() && timer?.status !== 'idle' && timer;
}

function Chip({timer}) {
  const navigation = useNavigation();
  const {reading} = useTimerReading(timer);
  return (
    <Pill
      testID="timer-chip"
      icon="timer-outline"
      name={words.timer.chip(reading)}
      text={timer.status === 'done' ? words.timer.tag(reading) : reading}
      kind={timer.status === 'done' ? 'filled' : 'outlined'}
      onTap={() => showLive(navigation)}
      style={styles.chip}
    />
  );
}

function Reading({timer}) {
  const {reading} = useTimerReading(timer);
  return <Tag testID="timer-chip" tone={timer.status === 'done' ? 'done' : 'plain'} text={words.timer.tag(reading)} />;
}

/** Keeps the timer in sight away from the Live panel, and leads back there. */
export function TimerChip() {
  const timer = useShownTimer();
  return timer && <Chip timer={timer} />;
}

/** Keeps the timer in sight in a sheet. It leads nowhere, since leaving would drop what was typed. */
export function TimerTag() {
  const timer = useShownTimer();
  return timer && <Reading timer={timer} />;
}

const styles = StyleSheet.create({
  chip: {paddingHorizontal: 12},
});
