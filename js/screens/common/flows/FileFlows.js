import {pickFile} from '../../../device/files';
import {withProgress} from '../../../prompts/Progress';
import {dropMessage, tell, tellUntilDismissed} from '../../../prompts/Toasts';
import {openCase} from '../../../state/CaseActions';
import {holdsCase, importCase, readPickedFile} from '../../../state/FileActions';
import {useRecords} from '../../../state/Records';
import {words} from '../../../wording';

// Work on less than this is over before a spinner could be read.
const LARGE_FILE_BYTES = 256 * 1024;
export const isLarge = (...entryLists) => entryLists.reduce((count, entries) => count + entries.length, 0) >= 1000;

export const refuse = (cause) => tellUntilDismissed(words.files.unchanged(cause));

/** Has the user pick a file. Resolves with its `{case, entries, part}`, or with null after a cancel or a refusal. */
export async function pickRecord() {
  dropMessage();
  try {
    const file = await pickFile();
    if (!file) {
      return null;
    }
    const read = () => readPickedFile(file);
    const {record, part, problem} = await withProgress(words.files.reading, file.size > LARGE_FILE_BYTES, read);
    if (problem) {
      refuse(words.describeFileProblem(problem));
      return null;
    }
    return {...record, part};
  } catch {
    refuse(words.files.unopenable);
    return null;
  }
}

export function preview(navigation, caseId, file) {
  const large = isLarge(file.entries, useRecords.getState().records[caseId].entries);
  return withProgress(words.files.comparing, large, () => navigation.navigate('Merge', {caseId, file}));
}

async function bringIn(navigation, record) {
  const caseId = record.case.id;
  if (await holdsCase(caseId)) {
    await ((await openCase(caseId)) ? preview(navigation, caseId, record) : refuse(words.files.unreadableTwin));
    return null;
  }
  const wasClosed = await withProgress(words.files.saving, isLarge(record.entries), () => importCase(record));
  const notices = [wasClosed && words.files.importedClosed, record.part && words.merge.importedPart(record.part)];
  if (notices.some(Boolean)) {
    tellUntilDismissed(notices.filter(Boolean).join(' '));
  } else {
    tell(words.files.imported(record.entries.filter((entry) => !entry.deleted).length));
  }
  return caseId;
}

/** Import JSON: a new case comes in whole, and a known one goes to the merge preview. Resolves with a new case's id. */
export async function importFile(navigation) {
  const record = await pickRecord();
  try {
    return record && (await bringIn(navigation, record));
  } catch {
    refuse(words.files.notStored);
    return null;
  }
}
