import {useState} from 'react';
import {Pill} from '../../controls/Pill';
import {TimeEntry, useTimeDraft} from '../../controls/TimeEntry';
import {correctedEndProblem, correctedStartProblem, endOf} from '../../record/Cases';
import {toIso, toMs} from '../../record/Instants';
import {correctCase} from '../../state/CaseActions';
import {useRecords, useSettings} from '../../state/Records';
import {words} from '../../wording';
import {CaseFields, readLabel} from '../common/CaseFields';
import {leave, whileInFront} from '../common/InFront';
import {RouteSheet} from '../common/RouteSheet';

export function CaseDetailsSheet({navigation, route}) {
  const details = useRecords((data) => data.records[route.params.caseId].details);
  const clock24h = useSettings((settings) => settings.clock24h);
  const [values, setValues] = useState({label: details.label ?? '', training: details.training});
  const closed = details.status === 'closed';
  const start = useTimeDraft(toMs(details.startedAt), clock24h);
  const end = useTimeDraft(endOf(details, Date.now()), clock24h);

  const save = whileInFront(navigation, () => {
    const now = Date.now();
    const label = readLabel(values.label);
    const startedAt = start.accept((instant) => correctedStartProblem(instant, closed ? end.instant : null, now));
    const endedAt = closed && end.accept((instant) => correctedEndProblem(start.instant, instant, now));
    if (!label.problem && startedAt !== null && endedAt !== null) {
      const times = {startedAt: toIso(startedAt), endedAt: closed ? toIso(endedAt) : null};
      correctCase(details.id, {label: label.value, training: values.training, ...times});
      leave(navigation);
    }
  });

  return (
    <RouteSheet
      title={words.cases.details}
      dirty={values.label !== (details.label ?? '')}
      changed={start.changed || end.changed || values.training !== details.training}
      footer={<Pill testID="case-save" kind="filled" text={words.common.save} onTap={save} />}
    >
      <CaseFields values={values} onChange={setValues} onSubmit={save} testIDPrefix="case" />
      <TimeEntry label={words.cases.start} draft={start} onSubmit={save} testIDPrefix="start-" />
      {closed && <TimeEntry label={words.cases.end} draft={end} onSubmit={save} testIDPrefix="end-" />}
    </RouteSheet>
  );
}
