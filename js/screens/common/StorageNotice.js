import {StyleSheet, View} from 'react-native';
import {Label} from '../../controls/Label';
import {Pill} from '../../controls/Pill';
import {useSpokenAlert} from '../../device/speech';
import {readAgain} from '../../state/Launch';
import {useRecords} from '../../state/Records';
import {colours} from '../../theme/Colours';
import {useLayout} from '../../theme/Layout';
import {words} from '../../wording';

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

/** Stands for as long as something is not saved, or could not be read. */
export function StorageNotice({caseId, offersRetry}) {
  const unsaved = useRecords((data) => (data.troubled ? words.storage.unsaved(data.unsavedIds.size) : null));
  const unread = useRecords((data) => describeUnread(data, caseId));
  const {menu} = useLayout();
  useSpokenAlert(unread);
  if (!unsaved && !unread) {
    return null;
  }
  return (
    <View role="alert" testID="storage-notice" style={[styles.notice, styles[menu], unsaved && styles.unsaved]}>
      <Label dense centred strong size={14} colour={unsaved ? colours.page : colours.text} style={styles.text}>
        {unsaved ?? unread}
      </Label>
      {!unsaved && offersRetry && (
        <Pill text={words.storage.tryAgain} size={14} onTap={readAgain} testID="read-again" style={styles.retry} />
      )}
    </View>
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
