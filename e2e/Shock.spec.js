import {isoAt, pass} from './support/Clock';
import {centreOf, touchScreen} from './support/Fingers';
import {expect, test} from './support/Fixtures';
import {coveredTiles, tileBoxes} from './support/Geometry';
import {control, tap} from './support/ShortCase';
import {expectCounts, expectRows, launchIntoCase, log, logApart, restart, tapShowing} from './support/Steps';
import {expectStored, storedEntries} from './support/StoredRows';

test.beforeEach(({page}) => launchIntoCase(page));

test('a shock whose strip was open survives a restart', async ({page}) => {
  await logApart(page, 12, 'shock');
  await expect(control(page, 'energy-200')).toBeVisible();
  await restart(page);
  await expectCounts(page, {'count-shock': 1});
  await expectStored(page, [{type: 'shock', at: isoAt(12), energyJ: null}]);
});

test('the strip moves and covers no tile, and stays open while others are tapped', async ({page}) => {
  const boxes = await tileBoxes(page);
  await log(page, 'shock');
  const [{id}] = await storedEntries(page);
  expect(await tileBoxes(page)).toEqual(boxes);
  expect(await coveredTiles(page)).toEqual([]);
  await logApart(page, 2.4, 'cpr_start', 'adrenaline');
  await tap(page, 'energy-360');
  await expect(control(page, 'energy-360')).toBeHidden();
  await expectStored(page, [{id, at: isoAt(0), energyJ: 360, editedAt: null}, {energyJ: null}, {energyJ: null}]);
});

test('a second shock takes the strip over, for 5 s of its own', async ({page}) => {
  await log(page, 'shock');
  await logApart(page, 4, 'shock');
  await expectCounts(page, {'count-shock': 2});
  await pass(page, 4);
  await tap(page, 'energy-150');
  await expectStored(page, [{energyJ: null}, {energyJ: 150, editedAt: null}]);
});

test('a late tap where an energy was logs nothing @phone', async ({page}) => {
  await log(page, 'shock');
  const place = await centreOf(control(page, 'energy-200'));
  await pass(page, 5);
  await expect(control(page, 'energy-200')).toBeHidden();
  await (await touchScreen(page)).tapAt(place);
  await log(page, 'cpr_start');
  await expectStored(page, [{type: 'shock', energyJ: null}, {type: 'cpr_start'}]);
});

test('an energy touched just before the strip closes still counts', async ({page}) => {
  await log(page, 'shock');
  const screen = await touchScreen(page);
  await pass(page, 4.9);
  await screen.down(await centreOf(control(page, 'energy-200')));
  await pass(page, 0.2);
  await screen.up();
  await expectStored(page, [{type: 'shock', energyJ: 200}]);
});

test('undoing the shock, or leaving the panel, closes the strip', async ({page}) => {
  const energy = control(page, 'energy-200');
  for (const steps of [['undo'], ['open-timeline', 'go-back']]) {
    await tap(page, 'log-shock');
    await expect(energy).toBeVisible();
    await tap(page, ...steps);
    await expect(control(page, 'log-shock')).toBeVisible();
    await expect(energy).toBeHidden();
  }
});

test('Add energy in the ticker reopens the strip, and the choice is an edit @phone', async ({page}) => {
  await log(page, 'shock');
  await pass(page, 20);
  await control(page, 'ticker-row').getByText('Add energy').tap();
  await tap(page, 'energy-120');
  await expectRows(page, 'ticker-row', ['120 J']);
  await expectStored(page, [{at: isoAt(0), energyJ: 120, editedAt: isoAt(20)}]);
});

for (const [type, id, text, field] of [
  ['shock', 'energy-200', '200 J', {energyJ: 200}],
  ['adrenaline', 'detail', '1 mg IV', {text: '1 mg IV'}],
]) {
  test(`undoing a repeated ${type} hands ${text} to the one that it repeats @phone`, async ({page}) => {
    await (await touchScreen(page)).doubleTap(control(page, `log-${type}`));
    await expectCounts(page, {[`count-${type}`]: 2});
    await tapShowing(page, id, text);
    await expectRows(page, 'ticker-row', ['Repeat?', 'Add']);
    await tap(page, 'undo');
    await expectStored(page, [{...field, at: isoAt(0), deleted: false}, {deleted: true}]);
  });
}
