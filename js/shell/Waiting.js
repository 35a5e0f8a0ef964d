import {SECOND} from '../catalog/Limits';
import {useHasWaited} from '../controls/HasWaited';
import {Label} from '../controls/Label';
import {Message} from '../controls/Message';
import {Pill} from '../controls/Pill';
import {recordHere, stopWaiting} from '../state/Launch';
import {useRecords} from '../state/Records';
import {colours} from '../theme/Colours';
import {words} from '../wording';

/** Blank while the records open. If storage does not answer, an arrest can still be recorded. */
export function Opening() {
  return (
    useHasWaited(3 * SECOND) && (
      <Message title={words.shell.name} body={words.storage.slow}>
        <Pill testID="stop-waiting" kind="filled" size={20} text={words.storage.goOn} onTap={stopWaiting} />
      </Message>
    )
  );
}

export function OpenElsewhere() {
  const stranded = useRecords((data) => data.troubled && words.shell.strandedHere(data.unsavedIds.size));
  return (
    <Message testID="other-tab" title={words.shell.otherTabTitle} body={words.shell.otherTab}>
      {stranded && (
        <Label centred strong role="alert" testID="storage-notice" colour={colours.red}>
          {stranded}
        </Label>
      )}
      <Pill testID="take-over" kind="filled" size={20} text={words.shell.takeOver} onTap={recordHere} />
    </Message>
  );
}
