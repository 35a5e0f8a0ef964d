import {Label} from '../../../controls/Label';
import {Pill} from '../../../controls/Pill';
import {Box, StyleSheet} from '../../../device/plain';
import {useSpokenAlert} from '../../../device/speech';
import {dismissErasure, readAgain, useStrandedElsewhere} from '../../../state/Launch';
import {useRecords} from '../../../state/Records';
import {colours} from '../../../theme/Colours';
import {useLayout} from '../../../theme/Layout';
import {words} from '../../../wording';

function describeUnread(data, caseId) {
  const {parts, unread} = words.storage;
  const record = data.records[caseId];
  const faults = [
    ...['cases', 'settings', 'phrases'].filter((part) => data.faults[part]).map((part) => parts[part]),
    record?.details.rebuilt && parts.details,
    record?.faults.timer && parts.timer,
    record?.faults.entries && parts.entries(record.faults.entries),
    record?.faults.history && parts.history,
  ].filter(Boolean);
  return faults.length > 0 ? unread(faults) : null;
}

/** The one thing that most needs saying, as `{text, isUrgent, action}`, or null. */
function useNotice(caseId) {
  const {storage, common} = words;
  const unsaved = useRecords((data) => (data.troubled ? storage.unsaved(data.unsavedIds.size) : null));
  const stranded = useStrandedElsewhere();
  const erased = useRecords((data) => data.faults.erased);
  const unread = useRecords((data) => describeUnread(data, caseId));
  if (unsaved || stranded) {
    return {text: unsaved ?? storage.strandedElsewhere, isUrgent: true};
  }
  if (erased) {
    const action = {text: common.dismiss, onTap: dismissErasure, testID: 'dismiss-erasure'};
    return {text: storage.erased(erased.lostCases), action};
  }
  return unread && {text: unread, action: {text: storage.tryAgain, onTap: readAgain, testID: 'read-again'}};
}

/** Stands for as long as something is not saved, could not be read, or was erased. */
export function StorageNotice({caseId, offersRetry}) {
  const {text, isUrgent, action} = useNotice(caseId) ?? {};
  const {menu} = useLayout();
  useSpokenAlert(action && text);
  if (!text) {
    return null;
  }
  return (
    <Box role="alert" testID="storage-notice" style={[styles.notice, styles[menu], isUrgent && styles.unsaved]}>
      <Label dense centred strong size={14} colour={isUrgent ? colours.page : colours.text} style={styles.text}>
        {text}
      </Label>
      {action && offersRetry && <Pill {...action} size={14} style={styles.retry} />}
    </Box>
  );
}

const styles = StyleSheet.create({
  notice: {gap: 6, padding: 6, backgroundColor: colours.sand},
  unsaved: {backgroundColor: colours.red, borderColor: colours.page},
  bar: {flexGrow: 1, flexDirection: 'row', alignItems: 'center', justifyContent: 'center'},
  rail: {borderRadius: 10, borderWidth: 1, borderColor: colours.sand},
  narrowRail: {borderRadius: 10, borderWidth: 1, borderColor: colours.sand, paddingHorizontal: 1},
  text: {flexShrink: 1},
  retry: {paddingHorizontal: 10},
});
