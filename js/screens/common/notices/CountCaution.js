import {useNavigation} from '@react-navigation/native';
import {useEffect, useState} from 'react';
import {Callout} from '../../../controls/Callout';
import {Pill} from '../../../controls/Pill';
import {cautionIfMerged} from '../../../record/merge/LazyCaution';
import {activeRecord, useRecords} from '../../../state/Records';
import {words} from '../../../wording';

// Long enough for a tap to be painted before the records are compared again.
const AFTER_TAP_MS = 250;

/** States a caution (see `cautionAbout`). The children are the ways to end it. */
export const CautionCallout = ({caution, children}) => (
  <Callout testID="count-caution" icon="alert" title={words.caution.title(caution)} body={words.caution.why(caution)}>
    {children}
  </Callout>
);

/** The caution on a stored record's counts, if it has one. It leads to the entries in question. */
export function CountCaution({record, children}) {
  const navigation = useNavigation();
  const check = () => navigation.navigate('CountCheck', {caseId: record.details.id});
  const caution = cautionIfMerged(record);
  return (
    caution && (
      <CautionCallout caution={caution}>
        {children}
        <Pill testID="check-counts" text={words.caution.check} onTap={check} />
      </CautionCallout>
    )
  );
}

const activeCautionedId = (data) => (cautionIfMerged(activeRecord(data)) ? data.activeId : null);

/** The Active case's id while its counts carry a caution, or else null. A tap never waits for it. */
export function useCautionedCaseId() {
  const [caseId, setCaseId] = useState(() => activeCautionedId(useRecords.getState()));
  useEffect(() => {
    let timeout;
    const unsubscribe = useRecords.subscribe(() => {
      clearTimeout(timeout);
      timeout = setTimeout(() => setCaseId(activeCautionedId(useRecords.getState())), AFTER_TAP_MS);
    });
    return () => {
      unsubscribe();
      clearTimeout(timeout);
    };
  }, []);
  return caseId;
}
