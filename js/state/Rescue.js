import {storeUnsavedCopy, releaseUnsavedCopy, copiesLeftByOthers, onCopyLeftByOthers} from '../device/rescue';
import {isWriter} from '../device/tabs';
import {describeUnsaved, takeOverUnsaved} from '../storage/Unsaved';
import {onUnsaved, repository} from './Records';

// While storage refuses changes, a copy of them is stored elsewhere. Whichever tab records next takes it over.

let unsaved = null;

async function canTakeOver({id}) {
  await repository().openCase(id);
  return Boolean(repository().latest().records[id]) || !(await repository().holds(id));
}

async function takeOver({value, forget}) {
  if ((await Promise.all(value.cases.map(canTakeOver))).every(Boolean)) {
    await repository().saveWithRetry(takeOverUnsaved(value));
    repository()
      .idle()
      .then(() => isWriter() && forget());
  }
}

/** Takes over what other tabs, or earlier launches, could not save. What it cannot take stays for the next time. */
export async function takeOverLeftChanges() {
  for (const left of isWriter() && !repository().latest().faults.cases ? copiesLeftByOthers() : []) {
    await takeOver(left).catch(() => {});
  }
}

/** Leaves this tab's unsaved changes to the tab that records now. If no copy can be kept, they go on waiting here. */
export function leaveUnsavedChanges() {
  if (unsaved && storeUnsavedCopy(unsaved)) {
    releaseUnsavedCopy();
    repository().discardWaiting();
  }
}

/** Whether this tab has unsaved changes that no other tab could take over. */
export const hasStrandedChanges = () => Boolean(unsaved) && !storeUnsavedCopy(unsaved);

export function watchUnsavedChanges() {
  onUnsaved((versions) => {
    unsaved = versions && describeUnsaved(versions.saved, versions.shown);
    storeUnsavedCopy(unsaved);
  });
  onCopyLeftByOthers(takeOverLeftChanges);
}
