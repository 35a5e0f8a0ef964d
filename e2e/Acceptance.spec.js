import {START, holdClock, isoAt, pass} from './support/Clock';
import {expect, spaceOutTouches, test} from './support/Fixtures';
import {control, tap} from './support/ShortCase';
import {expectFill} from './support/Signals';
import {
  addPastEntry,
  beginCase,
  endCase,
  enter,
  expectCounts,
  expectMessage,
  expectRows,
  inSettings,
  launch,
  launchHeld,
  launchIntoCase,
  log,
  logApart,
  restart,
  showing,
  startTimer,
  tapShowing,
  tiles,
} from './support/Steps';
import {expectStored, storedRows} from './support/StoredRows';
import {
  applyMerge,
  exportFile,
  exportedEntries,
  fileOf,
  importAndOpen,
  importFile,
  mergeFile,
  reference,
} from './support/Transfers';

test.describe('acceptance check', {tag: '@phone'}, () => {
  test('1: start from nothing', async ({page}) => {
    await launch(page);
    await expect(page.getByText('No cases yet')).toBeVisible();
    await expect(control(page, 'new-case')).toBeVisible();
    await tap(page, 'open-settings');
    await expectRows(page, 'energy-preset', ['120 J', '150 J', '200 J', '360 J']);
  });

  test('2: log a shock with energy', async ({page}) => {
    await launchIntoCase(page);
    await logApart(page, 42, 'shock');
    await pass(page, 3);
    await tap(page, 'energy-200');
    await expectRows(page, 'ticker-row', [/00:42.*Shock.*200 J/]);
    await expectCounts(page, {'count-shock': 1});
    await tap(page, 'open-timeline');
    expect(await exportedEntries(page)).toMatchObject([{type: 'shock', energyJ: 200, at: isoAt(42), editedAt: null}]);
  });

  test('3: shock with no energy chosen', async ({page}) => {
    await launchIntoCase(page);
    await logApart(page, 10, 'shock');
    await expect(control(page, 'energy-200')).toBeVisible();
    await pass(page, 6);
    await expect(control(page, 'energy-200')).toBeHidden();
    await tap(page, 'open-timeline');
    expect(await exportedEntries(page)).toMatchObject([{type: 'shock', energyJ: null, at: isoAt(10)}]);
  });

  test('4: adrenaline warning colours', async ({page}) => {
    await launchHeld(page);
    await inSettings(page, () => expect(control(page, 'adrenaline-interval')).toHaveValue('180'));
    await beginCase(page);
    await log(page, 'adrenaline');
    const since = control(page, 'since-adrenaline');
    for (const [seconds, reading, fill] of [
      [149, /02:29(?!.*interval)/, 'white'],
      [2, /02:31.*Near interval/, 'amber'],
      [28, /02:59.*Near interval/, 'amber'],
      [2, /03:01.*Past interval/, 'red'],
    ]) {
      await pass(page, seconds);
      await expect(since).toContainText(reading);
      await expectFill(since, fill);
    }
  });

  test('5: undo', async ({page}) => {
    await launchIntoCase(page);
    await logApart(page, 2, 'cpr_start', 'airway');
    await pass(page, 5);
    await tap(page, 'undo', 'open-timeline');
    await expectRows(page, 'timeline-row', ['CPR start']);
    expect(await exportedEntries(page)).toMatchObject([
      {type: 'cpr_start', deleted: false},
      {type: 'airway', deleted: true, editedAt: isoAt(9)},
    ]);
  });

  async function expectOneEndAcrossRestarts(page, endS) {
    for (const awayS of [100, 20, 20]) {
      await restart(page, awayS);
      await expect(control(page, 'countdown')).toHaveText('Done');
      await expectRows(page, 'ticker-row', ['Timer ended']);
    }
    await tap(page, 'open-timeline');
    expect(await exportedEntries(page)).toMatchObject([{type: 'timer_end', at: isoAt(endS), deleted: false}]);
  }

  test('6: timer survives a restart', async ({page}) => {
    await launchIntoCase(page);
    await startTimer(page, 'timer-preset-120');
    await pass(page, 30);
    await expect(control(page, 'countdown')).toHaveText('01:30');
    await expectOneEndAcrossRestarts(page, 120);
  });

  test('6: timer survives a restart, after a pause and resume', async ({page}) => {
    await launchIntoCase(page);
    await startTimer(page, 'timer-preset-120');
    await pass(page, 30);
    await tap(page, 'open-timer', 'timer-pause', 'go-back');
    await expect(control(page, 'timer-card')).toContainText(/paused/i);
    await restart(page, 500);
    await expect(control(page, 'countdown')).toHaveText('01:30');
    await startTimer(page);
    await expectOneEndAcrossRestarts(page, 620);
  });

  test('7: preset phrases', async ({page}) => {
    await launchIntoCase(page);
    await tap(page, 'open-phrases');
    await pass(page, 4);
    await tapShowing(page, 'phrase', 'VF confirmed');
    await expectRows(page, 'ticker-row', ['VF confirmed']);
    await expectStored(page, [{type: 'note', text: 'VF confirmed', at: isoAt(4)}]);
  });

  test('8: export and re-import', async ({page}) => {
    await launchIntoCase(page);
    await logApart(page, 7.123, ...Object.keys(tiles).slice(0, 10));
    await endCase(page);
    await expect(control(page, 'timeline-row')).toHaveCount(10);
    const rows = await control(page, 'timeline-row').allTextContents();
    const {file, record} = await exportFile(page);

    await tap(page, 'go-back', 'delete-case', 'confirm');
    await expect(page.getByText('No cases yet')).toBeVisible();
    await restart(page, 60);
    await importAndOpen(page, file);
    await expect(control(page, 'timeline-row')).toHaveText(rows);
    expect((await exportFile(page)).record).toEqual({...record, exportedAt: expect.any(String)});
  });

  test('9: merge from a second device', async ({page, browser}) => {
    await launchIntoCase(page);
    await logApart(page, 60, 'cpr_start', 'shock');
    await endCase(page);

    const profile = await browser.newContext();
    await profile.addInitScript(spaceOutTouches);
    const other = await profile.newPage();
    await holdClock(other, START + 600_000);
    await launch(other);
    await inSettings(other, () => enter(other, 'device-name', 'Device B'));
    await importAndOpen(other, (await exportFile(page)).file);
    await addPastEntry(other, 'access', '10:01:10');
    await addPastEntry(other, 'adrenaline', '10:01:20');
    await addPastEntry(other, 'airway', '10:01:30');

    await pass(page, 600);
    await mergeFile(page, (await exportFile(other)).file);
    await expectCounts(page, {'merge-new': 3, 'merge-skipped': 2, 'merge-conflicts': 0});
    await applyMerge(page);
    await expectRows(page, 'timeline-row', ['CPR start', 'IV/IO access', 'Adrenaline', 'Airway', 'Shock']);
    await expect(showing(page, 'timeline-row', 'Device B')).toHaveText([/10:01:10/, /10:01:20/, /10:01:30/]);
    expect(await exportedEntries(page)).toEqual(await exportedEntries(other));
    await profile.close();
  });

  test('10: rejected file', async ({page}) => {
    await launchIntoCase(page);
    await log(page, 'cpr_start');
    await tap(page, 'open-cases');
    const before = await storedRows(page);
    await importFile(page, fileOf('Shopping list\nmilk\n'));
    await expectMessage(page, 'not JSON');
    await expectRows(page, 'case-row', ['1 event']);
    expect(await storedRows(page)).toEqual(before);
  });

  test('11: time edit limits', async ({page}) => {
    await launchHeld(page);
    await importAndOpen(page, reference('accepted/clean.json'));
    const before = await storedRows(page);
    await tap(page, 'timeline-row');
    await enter(page, 'date-input', '2026-04-16');
    await tap(page, 'entry-save');
    await expectMessage(page, 'future');
    await expect(control(page, 'date-input')).toHaveValue('2026-04-16');
    expect(await storedRows(page)).toEqual(before);
  });

  test('12: one active case', async ({page}) => {
    await launchIntoCase(page);
    await tap(page, 'open-cases', 'new-case');
    await expect(control(page, 'dialog')).toContainText('Close the current case first');
    await tap(page, 'cancel');
    await expectRows(page, 'case-row', ['Active']);
    await expect(control(page, 'new-case-save')).toBeHidden();
  });
});
