import {setTimeout as pause} from 'node:timers/promises';
import {merge as mergeWords} from '../../js/wording/Merging';
import {tap} from '../support/ShortCase';
import {expectMessage} from '../support/Steps';
import {goingBackTo} from './Ledger';
import {merge, previewMerge} from './Merging';
import {record} from './Recording';
import {nextWrite} from './Sabotage';

// Writes are brief, so most kills are aimed at one. Work that ends first is killed as its last change is shown.
const moments = {
  'at any time': ({random}) => pause(random.whole(0, 400)),
  'as a write begins': ({page}) => nextWrite(page, 'begun'),
  'soon after a write begins': ({page, random}) => nextWrite(page, 'begun').then(() => pause(random.whole(1, 25))),
  'as a write commits': ({page}) => nextWrite(page, 'committed'),
  'as a change is shown': () => new Promise(() => {}),
};

// Each prepares, and returns the work that the kill cuts short.
const activities = {
  async recording(run) {
    await record(run, run.random.whole(1, 3));
    return () => record(run, 2);
  },
  async merging(run, file) {
    const entries = await previewMerge(run, file);
    return () => merge(run, entries);
  },
  async 'undoing a merge'(run, file) {
    const {page, ledger} = run;
    await merge(run, await previewMerge(run, file));
    await tap(page, 'undo-merge');
    return async () => {
      ledger.begin(goingBackTo(file.entries));
      await tap(page, 'confirm');
      await expectMessage(page, mergeWords.undone(0));
      ledger.shownAsSaved();
    };
  },
};

const round = ['recording', 'recording', 'merging', 'recording', 'recording', 'undoing a merge'];

/** Picks what the kill with this number, from 0, interrupts and when. */
export const planKill = (number, random) => ({
  activity: round[number % round.length],
  moment: random.pick(Object.keys(moments)),
});

/** Works on the Active case, whose last export is `file`, and kills the browser as planned. */
export async function killDuring(run, {activity, moment}, file) {
  const work = await activities[activity](run, file);
  const due = moments[moment](run);
  const working = work();
  await Promise.race([due, working]);
  await Promise.all([run.device.kill(), working.catch(() => {})]);
}
