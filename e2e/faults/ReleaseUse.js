import {pass} from '../support/Clock';
import {expect} from '../support/Fixtures';
import {control, tap} from '../support/ShortCase';
import {
  addPresets,
  beginCase,
  endCase,
  enter,
  expectLivePanel,
  inSettings,
  launchHeld,
  log,
  logApart,
  showing,
  startTimer,
  tapShowing,
} from '../support/Steps';
import {applyMerge, exportFile, importAndOpen, mergeFile, reference} from '../support/Transfers';

const onNewest = (page, id) => control(page, 'ticker-row').first().getByTestId(id);

async function changePreferences(page) {
  await addPresets(page, 75);
  await enter(page, 'device-name', 'Resus bay 2');
  await tap(page, 'interval-240', 'sound-on', 'clock-24h', 'edit-phrases', 'phrase-down', 'add-phrase');
  await enter(page, 'phrase-text', 'Família présente 家族');
  await tap(page, 'phrase-save', 'go-back');
}

async function shock(page, joules) {
  await logApart(page, 20, 'shock');
  await tap(page, `energy-${joules}`);
  await expect(control(page, 'ticker-row').first()).toContainText(`${joules} J`);
}

async function reopen(page) {
  await pass(page, 30);
  await tap(page, 'reopen-case');
  await expectLivePanel(page);
}

/** A Closed case of two devices whose clocks differed. Returns its export. */
async function mergeTwoDevices(page) {
  await importAndOpen(page, reference('pea-tablet.json'));
  await mergeFile(page, reference('pea-phone.json'));
  await tap(page, 'confirm', 'clock-move');
  await applyMerge(page);
  await tap(page, 'delete-copies', 'confirm');
  await expect(control(page, 'duplicates')).toHaveCount(0);
  await reopen(page);
  await log(page, 'rearrest');
  await shock(page, 150);
  await endCase(page);
  const exported = await exportFile(page);
  await tap(page, 'go-back');
  return exported;
}

/** A Closed case that was reopened for one more entry, and then corrected. */
async function recordAndReopen(page) {
  await beginCase(page, {label: 'Ward 7'});
  await logApart(page, 15, 'cpr_start', 'adrenaline', 'rosc');
  await endCase(page);
  await reopen(page);
  await log(page, 'airway');
  await endCase(page);
  await tapShowing(page, 'timeline-row', 'Adrenaline');
  await enter(page, 'note-input', '1 mg IO');
  await tap(page, 'entry-save');
  await expect(showing(page, 'timeline-row', 'Edited')).toBeVisible();
  await tap(page, 'go-back');
}

/** An Active case, itself reopened, with two pages of entries, an undone one, a timer's end and a running timer. */
async function leaveRecording(page) {
  await beginCase(page, {label: 'Long drill', training: true});
  await tap(page, 'timer-restart');
  for (let cycle = 0; cycle < 21; cycle++) {
    await logApart(page, 2, 'cpr_start', 'adrenaline', 'cpr_pause', 'rhythm_check');
    await shock(page, cycle % 2 ? 200 : 75);
    await pass(page, 5);
  }
  await endCase(page);
  await reopen(page);
  await tap(page, 'quick-phrase');
  await logApart(page, 5, 'amiodarone');
  await onNewest(page, 'undo').tap();
  await expect(showing(page, 'ticker-row', 'Undone')).toBeVisible();
  await startTimer(page, 'timer-preset-240');
  await logApart(page, 20, 'access');
}

/** Uses a fresh app so that it stores something of every kind. Returns one export, as `exportFile` does. */
export async function useEverything(page) {
  await launchHeld(page, '2026-03-12T14:20:00Z');
  await inSettings(page, () => changePreferences(page));
  const exported = await mergeTwoDevices(page);
  await pass(page, 3600);
  await recordAndReopen(page);
  await pass(page, 3600);
  await leaveRecording(page);
  return exported;
}
