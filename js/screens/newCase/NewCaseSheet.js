import {useState} from 'react';
import {Pill} from '../../controls/Pill';
import {TimeEntry, useTimeDraft} from '../../controls/TimeEntry';
import {newStartProblem} from '../../record/Cases';
import {startCase} from '../../state/CaseActions';
import {useSettings} from '../../state/Records';
import {words} from '../../wording';
import {CaseFields, readLabel} from '../common/CaseFields';
import {useOneAtATime} from '../common/OneAtATime';
import {showLive} from '../common/Routes';
import {RouteSheet} from '../common/RouteSheet';

/** `touchedAt` is the touch-down on New case, which is the start unless the user moves it. */
export function NewCaseSheet({navigation, route}) {
  const [values, setValues] = useState({label: '', training: false});
  const start = useTimeDraft(
    route.params.touchedAt,
    useSettings((settings) => settings.clock24h),
  );

  const save = useOneAtATime(async () => {
    const label = readLabel(values.label);
    const startedAt = start.accept((instant) => newStartProblem(instant, Date.now()));
    if (startedAt !== null && !label.problem) {
      await startCase({label: label.value, training: values.training, startedAt});
      showLive(navigation);
    }
  });

  return (
    <RouteSheet
      title={words.cases.newCase}
      dirty={values.label !== ''}
      footer={
        <Pill testID="new-case-save" kind="filled" size={20} text={words.cases.begin} onTap={save} style={wide} />
      }
    >
      <CaseFields values={values} onChange={setValues} onSubmit={save} testIDPrefix="new-case" />
      <TimeEntry label={words.cases.start} draft={start} onSubmit={save} />
    </RouteSheet>
  );
}

const wide = {flex: 1, minHeight: 64};
