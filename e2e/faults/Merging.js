import {createEntry, reviseEntry} from '../../js/record/Entries';
import {toMs} from '../../js/record/Instants';
import {files} from '../../js/wording/Files';
import {control, tap} from '../support/ShortCase';
import {expectMessage} from '../support/Steps';
import {applyMerge, fileOf, mergeFile} from '../support/Transfers';
import {merging} from './Ledger';
import {audit} from './Recording';

/** Another device's entries for a case: more than a page of new notes, and later versions of a few of `held`. */
function entriesFromElsewhere({id: caseId, startedAt}, held, random) {
  const notes = Array.from({length: random.whole(120, 300)}, () => {
    const [id, at] = [random.id(), toMs(startedAt) + random.whole(0, 999)];
    return createEntry({id, caseId, type: 'note', at, now: at, source: 'Second device', text: id});
  });
  const corrected = held
    .filter(({type}) => type === 'note' && random.chance(0.02))
    .map((entry) => reviseEntry(entry, {text: random.id()}, 0));
  return [...notes, ...corrected];
}

/** From the Live panel, opens the preview of a made-up file for the case that `file` holds. Returns its entries. */
export async function previewMerge({page, random}, file) {
  const entries = entriesFromElsewhere(file.case, file.entries, random);
  await tap(page, 'open-timeline');
  await mergeFile(page, fileOf({...file, entries}));
  await control(page, 'merge-apply').waitFor();
  return entries;
}

/** Taps Merge, and waits for the Timeline, which tells the user that the merge is saved. */
export async function merge({page, ledger}, entries) {
  ledger.begin(merging(entries));
  await applyMerge(page);
  ledger.shownAsSaved();
}

/** Merges a made-up file into the Active case, from its Live panel and back. */
export async function mergeWhole(run) {
  await merge(run, await previewMerge(run, (await audit(run)).file));
  await tap(run.page, 'go-back');
}

/** Tries a merge whose write is made to fail by `breakStorage`, sees it refused, and goes back to the Live panel. */
export async function mergeRefused(run, breakStorage) {
  const {page} = run;
  await previewMerge(run, (await audit(run)).file);
  await breakStorage?.();
  await tap(page, 'merge-apply');
  await expectMessage(page, files.notStored);
  await tap(page, 'dismiss-message', 'merge-cancel', 'go-back');
}
