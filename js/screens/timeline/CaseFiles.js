import {withProgress} from '../../prompts/Progress';
import {ask} from '../../prompts/Questions';
import {tellUntilDismissed} from '../../prompts/Toasts';
import {cautionIfMerged} from '../../record/merge/LazyCaution';
import {hasNamesakes} from '../../record/merge/Recorders';
import {exportCase} from '../../state/FileActions';
import {useRecords} from '../../state/Records';
import {showDate} from '../../time/Dates';
import {showClock} from '../../time/Display';
import {words} from '../../wording';
import {isLarge, pickRecord, preview} from '../common/flows/FileFlows';

function askAboutOtherCase(here, there) {
  const {clock24h} = useRecords.getState().settings;
  const describe = ({label, training, startedAt, createdOn}) =>
    words.merge.describeCase({
      label,
      training,
      createdOn,
      start: `${showDate(startedAt)}, ${showClock(startedAt, clock24h)}`,
    });
  const onlyTraining = here.training === there.training ? null : here.training ? 'here' : 'there';
  return ask({
    title: words.merge.otherCaseTitle,
    body: words.merge.otherCaseBody({here: describe(here), there: describe(there), onlyTraining}),
    confirm: words.merge.otherCaseConfirm,
  });
}

/** Merge file: previews a file against the open case, after a question if it holds another case. */
export async function mergeFile(navigation, details) {
  const record = await pickRecord();
  if (record && (record.case.id === details.id || (await askAboutOtherCase(details, record.case)))) {
    await preview(navigation, details.id, record);
  }
}

export async function exportFile(record) {
  const {details, entries, faults} = record;
  function onHandedOver(fileCount) {
    if (faults.entries > 0) {
      tellUntilDismissed(words.files.exportedDamaged);
    } else if (fileCount > 1) {
      tellUntilDismissed(words.files.exportedInParts(fileCount));
    } else if (cautionIfMerged(record) && hasNamesakes(entries)) {
      tellUntilDismissed(words.files.exportedNamesakes);
    }
  }
  try {
    await withProgress(words.files.exporting, isLarge(entries), () => exportCase(details.id, onHandedOver));
  } catch {
    tellUntilDismissed(words.files.exportFailed);
  }
}
