import {setTimeout} from 'node:timers/promises';
import {startingSettings} from '../../js/catalog/Defaults';
import {tileRows} from '../../js/catalog/EventTypes';
import {timings} from '../../js/catalog/Limits';
import {common, events, marks} from '../../js/wording/General';
import {live} from '../../js/wording/Recording';
import {expect} from '../support/Fixtures';
import {control, tap} from '../support/ShortCase';
import {expectLivePanel, showing} from '../support/Steps';
import {exportFile} from '../support/Transfers';
import {changingLast, logging} from './Ledger';

// Each function here takes a `run`: `{page, ledger, random}`.

export const unsavedNotice = (page) => showing(page, 'storage-notice', /not saved/i);

/** Runs in the page. Returns the text of the ticker's top row if it is as wanted. */
function topRowSaying({has, lacks}) {
  const text = document.querySelector('[data-testid="ticker-row"]')?.textContent ?? '';
  return has.every((part) => text.includes(part)) && !lacks.some((part) => text.includes(part)) && text;
}

/** Waits until the ticker shows the last change. Unless it is marked "Not saved", the ledger takes it as saved. */
export async function seeOnTicker({page, ledger}, has, lacks = []) {
  const text = await (await page.waitForFunction(topRowSaying, {has, lacks})).jsonValue();
  if (!text.includes(marks.notSaved)) {
    ledger.shownAsSaved();
  }
}

// Undoing a repeated shock hands its energy to the first, which the ledger does not follow, so shocks are kept apart.
let nextShockAt = 0;

/** Taps up to three tiles without a pause. None is on the ticker yet, so that no older row can pass for a new one. */
async function logBurst(run) {
  const {page, ledger, random} = run;
  const ticker = (await control(page, 'ticker-row').allTextContents()).join();
  const free = tileRows.flat().filter((type) => !ticker.includes(events[type]));
  const last = free.includes('shock') && random.chance(0.5) ? 'shock' : random.pick(free);
  const others = free.filter((type) => type !== last);
  const types = [...Array.from({length: random.pick([0, 0, 1, 2])}, () => random.pick(others)), last];
  const boxes = await Promise.all(types.map((type) => control(page, `log-${type}`).boundingBox()));
  if (types.includes('shock')) {
    await setTimeout(Math.max(0, nextShockAt - Date.now()));
  }
  for (const [index, {x, y, width, height}] of boxes.entries()) {
    ledger.begin(logging(types[index]));
    await page.touchscreen.tap(x + width / 2, y + height / 2);
    nextShockAt = types[index] === 'shock' ? Date.now() + 1.2 * timings.repeatMs : nextShockAt;
  }
  await seeOnTicker(run, [events[last]]);
  return last;
}

/** Changes the newest entry by a control that is offered only for a while, so it is found and activated in one step. */
async function changeNewest(run, target, changes, has, lacks) {
  run.ledger.begin(changingLast(changes));
  const offered = await target.evaluateAll((found) => found.map((element) => element.click()).length > 0);
  await (offered ? seeOnTicker(run, has, lacks) : run.ledger.withdraw());
  return offered;
}

/** Logs at random for some turns: tiles, a shock's energy, Undo and Restore. */
export async function record(run, turns = 1) {
  const {page, random} = run;
  await expectLivePanel(page);
  const onNewest = (id) => control(page, 'ticker-row').first().getByTestId(id);
  for (let turn = 0; turn < turns; turn++) {
    const type = await logBurst(run);
    if (type === 'shock' && random.chance(0.8)) {
      const energyJ = random.pick(startingSettings.energyPresetsJ);
      await changeNewest(run, control(page, `energy-${energyJ}`), {energyJ}, [common.joules(energyJ)]);
    }
    const undone = random.chance(0.35) && (await changeNewest(run, onNewest('undo'), {deleted: true}, [live.undone]));
    if (undone && random.chance(0.4)) {
      await changeNewest(run, onNewest('restore'), {deleted: false}, [events[type]], [live.undone]);
    }
  }
}

/** Waits until the notice of unsaved changes has gone, which tells the user that all is saved. */
export async function seeAllSaved({page, ledger}) {
  await expect(unsavedNotice(page)).toHaveCount(0);
  ledger.shownAsSaved();
}

/** Checks the Active case's export against the ledger. Returns the `file`, with what the ledger's audit returns. */
export async function audit({page, ledger}) {
  await tap(page, 'open-timeline');
  const {record: file} = await exportFile(page);
  await tap(page, 'go-back');
  await expectLivePanel(page);
  return {file, ...ledger.audit(file.entries)};
}
