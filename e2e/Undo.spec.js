import {isoAt, pass} from './support/Clock';
import {centreOf, touchScreen} from './support/Fingers';
import {expect, test} from './support/Fixtures';
import {control, tap} from './support/ShortCase';
import {expectCounts, expectRows, launchIntoCase, log, logApart, restart, restartTimer, showing} from './support/Steps';
import {expectStored} from './support/StoredRows';

test.beforeEach(({page}) => launchIntoCase(page));

test('the ticker holds the last five, each with undo for 10 s', async ({page}) => {
  await logApart(page, 1.5, 'cpr_start', 'cpr_pause', 'rhythm_check', 'adrenaline', 'airway', 'access');
  await expectRows(page, 'ticker-row', ['IV/IO access', 'Airway', 'Adrenaline', 'Rhythm check', 'CPR pause']);
  await expect(control(page, 'undo')).toHaveCount(5);
  await pass(page, 9.9);
  await expect(control(page, 'undo')).toHaveCount(1);
  await pass(page, 0.2);
  await expect(control(page, 'undo')).toHaveCount(0);
});

test('undo acts on the row that was touched, when an entry arrives during the press @phone', async ({page}) => {
  await restartTimer(page);
  await logApart(page, 119, 'adrenaline');
  const screen = await touchScreen(page);
  await screen.down(await centreOf(control(page, 'undo')));
  await pass(page, 1.2);
  await expectRows(page, 'ticker-row', ['Timer ended', 'Adrenaline']);
  await screen.up();
  await expectStored(page, [
    {type: 'adrenaline', deleted: true},
    {type: 'timer_end', deleted: false},
  ]);
});

test('an undone row keeps its place for 10 s, and leaves the counters at once', async ({page}) => {
  await logApart(page, 1, 'cpr_start', 'adrenaline');
  const olderUndo = showing(page, 'ticker-row', 'CPR start').getByTestId('undo');
  const place = await olderUndo.boundingBox();
  await tap(page, 'undo');
  await expectRows(page, 'ticker-row', [/Adrenaline.*Undone/, 'CPR start']);
  expect(await olderUndo.boundingBox()).toEqual(place);
  await expectCounts(page, {'count-adrenaline': 0});
  await expect(control(page, 'since-adrenaline')).not.toContainText(/\d/);
  await pass(page, 9.9);
  await expect(control(page, 'restore')).toBeVisible();
  await pass(page, 0.2);
  await expectRows(page, 'ticker-row', ['CPR start']);
});

test('Restore brings the entry back with a later stamp, also after a restart @phone', async ({page}) => {
  await log(page, 'adrenaline');
  await pass(page, 2);
  await tap(page, 'undo');
  await expectStored(page, [{deleted: true, editedAt: isoAt(2)}]);
  await restart(page);
  await tap(page, 'restore');
  await expectCounts(page, {'count-adrenaline': 1});
  await expectStored(page, [{at: isoAt(0), deleted: false, editedAt: isoAt(2.001)}]);
});
