import {useMemo, useState} from 'react';
import {showProblems} from '../../controls/Field';
import {Pill} from '../../controls/Pill';
import {TimeEntry, useTimeDraft} from '../../controls/TimeEntry';
import {present} from '../../device/clock';
import {doubtsAboutSpan, eventTimesOf} from '../../record/CaseEnds';
import {endLimits, endOf, presentFor, startLimits} from '../../record/Cases';
import {toIso, toMs} from '../../record/Instants';
import {correctCase} from '../../state/CaseActions';
import {useRecords, useSettings} from '../../state/Records';
import {words} from '../../wording';
import {confirmDespite} from '../common/flows/Doubts';
import {leave, unlessLeft} from '../common/frame/Leaving';
import {RouteSheet} from '../common/frame/RouteSheet';
import {CaseFields, readLabel} from '../common/parts/CaseFields';

export function CaseDetailsSheet({navigation, route}) {
  const record = useRecords((data) => data.records[route.params.caseId]);
  const {details, entries} = record;
  const clock24h = useSettings((settings) => settings.clock24h);
  const closed = details.status === 'closed';
  const [values, setValues] = useState({label: details.label ?? '', training: details.training});
  const [before] = useState({start: toMs(details.startedAt), end: endOf(details, present())});
  const around = useMemo(() => eventTimesOf(record), [record]);
  const now = () => presentFor(details, present());
  const start = useTimeDraft({at: before.start, clock24h, limits: () => startLimits(now())});
  const end = useTimeDraft({at: before.end, around, clock24h, limits: () => endLimits(start.instant, now())});

  const save = unlessLeft(navigation, async () => {
    const label = readLabel(values.label);
    const passesEnd = closed && !end.changed && start.instant > before.end;
    const after = {start: start.accept(passesEnd ? 'startAfterEnd' : null), end: end.accept()};
    if (label.problem || after.start === null || after.end === null) {
      showProblems();
    } else if (await confirmDespite(doubtsAboutSpan(entries, before, after))) {
      const times = {startedAt: toIso(after.start), endedAt: closed ? toIso(after.end) : null};
      correctCase(details.id, {label: label.value, training: values.training, ...times});
      leave(navigation);
    }
  });

  return (
    <RouteSheet
      title={words.cases.details}
      changed={
        values.label !== (details.label ?? '') || values.training !== details.training || start.changed || end.changed
      }
      footer={<Pill testID="case-save" kind="filled" text={words.common.save} onTap={save} />}
    >
      <CaseFields values={values} onChange={setValues} onSubmit={save} testIDPrefix="case" />
      <TimeEntry label={words.cases.start} draft={start} onSubmit={save} testIDPrefix="start-" />
      {closed && <TimeEntry label={words.cases.end} draft={end} onSubmit={save} testIDPrefix="end-" />}
    </RouteSheet>
  );
}
