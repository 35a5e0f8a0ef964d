import {useNavigation} from '@react-navigation/native';
import {StyleSheet, View} from 'react-native';
import {Hint, Label} from '../../controls/Label';
import {Pill} from '../../controls/Pill';
import {activeRecord, useRecords} from '../../state/Records';
import {colours} from '../../theme/Colours';
import {useLayout} from '../../theme/Layout';
import {shapes} from '../../theme/Shapes';
import {words} from '../../wording';
import {showLive} from './Routes';
import {useTimerReading} from './TimerReading';

/** Keeps the Active case's timer in sight away from the Live panel, and leads back there. */
function TimerChip({timer}) {
  const navigation = useNavigation();
  const {reading} = useTimerReading(timer);
  return (
    <Pill
      testID="timer-chip"
      icon="timer-outline"
      name={words.timer.chip(reading)}
      text={reading}
      kind={timer.status === 'done' ? 'filled' : 'outlined'}
      onTap={() => showLive(navigation)}
      style={styles.chip}
    />
  );
}

/** A screen's title, with the children after it. */
export function Title({text, detail, children}) {
  const timer = useRecords((data) => activeRecord(data)?.timer);
  const narrow = useLayout().width < 700;
  return (
    <View style={styles.title}>
      <View style={shapes.shrink}>
        <Label strong centred dense role="heading" aria-level={1} size={20}>
          {text}
          {detail && !narrow && <Label dense size={20} colour={colours.muted}>{` · ${detail}`}</Label>}
        </Label>
        {detail && narrow && (
          <Hint centred dense>
            {detail}
          </Hint>
        )}
      </View>
      {children}
      {timer && timer.status !== 'idle' && <TimerChip timer={timer} />}
    </View>
  );
}

const styles = StyleSheet.create({
  title: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: 6,
    minHeight: 56,
    paddingHorizontal: 12,
    paddingVertical: 6,
  },
  chip: {paddingHorizontal: 12},
});
