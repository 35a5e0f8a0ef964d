import {isoAt, pass} from './support/Clock';
import {centreOf, touchScreen} from './support/Fingers';
import {expect, test} from './support/Fixtures';
import {control, tap} from './support/ShortCase';
import {
  expectCounts,
  expectRows,
  launchIntoCase,
  log,
  logApart,
  restart,
  restartTimer,
  showing,
  tapShowing,
} from './support/Steps';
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
  await log(page, 'adrenaline');
  const screen = await touchScreen(page);
  await screen.down(await centreOf(control(page, 'undo')), {id: 0});
  await screen.down(await centreOf(control(page, 'log-cpr_start')), {id: 1});
  await screen.up({id: 1});
  await expectRows(page, 'ticker-row', ['CPR start', 'Adrenaline']);
  await screen.up({id: 0});
  await expectStored(page, [
    {type: 'adrenaline', deleted: true},
    {type: 'cpr_start', deleted: false},
  ]);
});

test('the timer’s end is stored at once, but moves no Undo @phone', async ({page}) => {
  await restartTimer(page);
  await logApart(page, 118, 'adrenaline');
  const place = await centreOf(control(page, 'undo'));
  await pass(page, 2.2);
  await expectStored(page, [{type: 'adrenaline'}, {type: 'timer_end', at: isoAt(120)}]);
  await expectRows(page, 'ticker-row', ['Adrenaline']);
  await (await touchScreen(page)).tapAt(place);
  await expectStored(page, [{deleted: true}, {deleted: false}]);
  await pass(page, 10);
  await expectRows(page, 'ticker-row', ['Timer ended']);
});

test('a ticker row moves its entry back, or deletes it, without leaving the panel @phone', async ({page}) => {
  await logApart(page, 200, 'adrenaline');
  await pass(page, 30);
  await control(page, 'ticker-row').getByText('Adrenaline').tap();
  await tap(page, 'shift-10', 'shift-30', 'shift-60');
  await expect(control(page, 'since-adrenaline')).toContainText('02:10');
  await tapShowing(page, 'detail', '1 mg IO');
  await expectRows(page, 'ticker-row', [/\+01:40.*Adrenaline.*1 mg IO/]);
  await expectStored(page, [{at: isoAt(100), text: '1 mg IO', editedAt: expect.any(String)}]);

  await control(page, 'ticker-row').getByText('Adrenaline').tap();
  await tap(page, 'correction-delete');
  await expectCounts(page, {'count-adrenaline': 0});
  await tap(page, 'restore');
  await expectCounts(page, {'count-adrenaline': 1});
});

test('a tile works during a correction, and brings the ticker back', async ({page}) => {
  await logApart(page, 20, 'cpr_start', 'cpr_pause');
  await control(page, 'ticker-row').getByText('CPR start').tap();
  await expect(control(page, 'correction')).toBeVisible();
  await log(page, 'rosc');
  await expectRows(page, 'ticker-row', ['ROSC', 'CPR pause', 'CPR start']);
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
