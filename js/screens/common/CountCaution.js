import {useNavigation} from '@react-navigation/native';
import {memo, useEffect, useState} from 'react';
import {StyleSheet} from 'react-native';
import {Callout} from '../../controls/Callout';
import {Label} from '../../controls/Label';
import {Pill} from '../../controls/Pill';
import {Target} from '../../controls/Target';
import {Icon} from '../../device/icons';
import {hasSeveralRecorders} from '../../record/merge/Recorders';
import {activeRecord, useRecords} from '../../state/Records';
import {colours} from '../../theme/Colours';
import {TARGET} from '../../theme/Shapes';
import {words} from '../../wording';

// Long enough for a tap to be painted before the records are compared again.
const AFTER_TAP_MS = 250;

// The merge rules run only once a case has a second recorder, which keeps them out of most launches.
const cautionFor = (record) =>
  record && hasSeveralRecorders(record.entries) ? require('../../record/merge/Caution').cautionOf(record) : null;

function useCountCheck(caseId) {
  const navigation = useNavigation();
  return () => navigation.navigate('CountCheck', {caseId});
}

/** States a caution (see `cautionOf`). The children are the ways to end it. */
export const CautionCallout = ({caution, children}) => (
  <Callout testID="count-caution" icon="alert" title={words.caution.title(caution)} body={words.caution.why(caution)}>
    {children}
  </Callout>
);

/** The caution on a stored record's counts, if it has one. It leads to the entries in question. */
export function CountCaution({record, children}) {
  const check = useCountCheck(record.details.id);
  const caution = cautionFor(record);
  return (
    caution && (
      <CautionCallout caution={caution}>
        {children}
        <Pill testID="check-counts" text={words.caution.check} onTap={check} />
      </CautionCallout>
    )
  );
}

const activeCautionedId = (data) => (cautionFor(activeRecord(data)) ? data.activeId : null);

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

/** The Active case's caution as one target of the least height, or nothing. */
export const CompactCountCaution = memo(function Compact({style}) {
  const caseId = useCautionedCaseId();
  const check = useCountCheck(caseId);
  return (
    caseId && (
      <Target testID="count-caution" name={words.caution.compactName} onTap={check} style={[styles.compact, style]}>
        <Icon name="alert" size={20} color={colours.brown} />
        <Label strong dense size={14} lines={2} style={styles.compactText}>
          {words.caution.compact}
        </Label>
      </Target>
    )
  );
});

const styles = StyleSheet.create({
  compact: {
    height: TARGET,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: 4,
    paddingHorizontal: 6,
    borderRadius: 10,
    backgroundColor: colours.sand,
  },
  compactText: {flexShrink: 1},
});
