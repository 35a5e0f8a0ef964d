import {useState} from 'react';
import {showProblems} from '../../controls/Field';
import {Pill} from '../../controls/Pill';
import {TimeEntry, useTimeDraft} from '../../controls/TimeEntry';
import {onDeviceClock, present} from '../../device/clock';
import {StyleSheet} from '../../device/plain';
import {newStartLimits} from '../../record/Cases';
import {startCase} from '../../state/CaseActions';
import {useSettings} from '../../state/Records';
import {useLayout} from '../../theme/Layout';
import {shapes} from '../../theme/Shapes';
import {words} from '../../wording';
import {useOneAtATime} from '../common/flows/OneAtATime';
import {showLive} from '../common/frame/Routes';
import {RouteSheet} from '../common/frame/RouteSheet';
import {CaseFields, readLabel} from '../common/parts/CaseFields';

/**
 * `touchedAt` is the touch-down on New case, which is the start unless the user moves it. A new case runs on the
 * device's own clock, whichever the Active one keeps.
 */
export function NewCaseSheet({navigation, route}) {
  const {touchedAt, training} = route.params;
  const {phone} = useLayout();
  const [values, setValues] = useState({label: '', training});
  const start = useTimeDraft({
    at: onDeviceClock(touchedAt),
    clock24h: useSettings((settings) => settings.clock24h),
    limits: () => newStartLimits(onDeviceClock(present())),
  });

  const save = useOneAtATime(async () => {
    const label = readLabel(values.label);
    const startedAt = start.accept();
    if (startedAt === null || label.problem) {
      showProblems();
      return;
    }
    await startCase({label: label.value, training: values.training, startedAt}, touchedAt);
    showLive(navigation);
  });

  return (
    <RouteSheet
      title={training ? words.cases.nextDrill : words.cases.newCase}
      changed={values.label !== '' || values.training !== training || start.changed}
      footer={
        <Pill
          testID="new-case-save"
          kind="filled"
          size={20}
          text={words.cases.begin}
          onTap={save}
          style={[styles.start, phone && shapes.fill]}
        />
      }
    >
      <CaseFields values={values} onChange={setValues} onSubmit={save} testIDPrefix="new-case" />
      <TimeEntry
        label={words.cases.start}
        draft={start}
        onNow={(at) => start.moveTo(onDeviceClock(at))}
        onSubmit={save}
      />
    </RouteSheet>
  );
}

const styles = StyleSheet.create({
  start: {minWidth: 240, minHeight: 64},
});
