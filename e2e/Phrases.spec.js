import {isoAt, pass} from './support/Clock';
import {centreOf, touchScreen} from './support/Fingers';
import {expect, test} from './support/Fixtures';
import {readRows} from './support/RawRows';
import {control, tap} from './support/ShortCase';
import {enter, expectCounts, expectMessage, expectRows, launchIntoCase, restart, showing} from './support/Steps';
import {expectStored} from './support/StoredRows';

test.beforeEach(({page}) => launchIntoCase(page));

test('the picker is grouped, starts with the quick phrases, and leaves the clocks in view @phone', async ({page}) => {
  const quick = await control(page, 'quick-phrase').allTextContents();
  expect(quick).toHaveLength(6);
  await pass(page, 1);
  await tap(page, 'open-phrases');
  const sheet = page.getByRole('dialog', {name: 'Phrases'});
  await expect(sheet.getByRole('heading', {name: 'Reversible causes'})).toBeAttached();
  expect((await control(page, 'phrase').allTextContents()).slice(0, 6)).toEqual(quick);
  const clock = await control(page, 'timer-card').boundingBox();
  expect((await sheet.boundingBox()).y).toBeGreaterThanOrEqual(clock.y + clock.height);
});

test('a phrase is timed at touch-down, and its tap does not reach the tile beneath @phone', async ({page}) => {
  await tap(page, 'open-phrases');
  const screen = await touchScreen(page);
  await pass(page, 3);
  await screen.down(await centreOf(showing(page, 'phrase', 'VF confirmed')));
  await pass(page, 1);
  await screen.up();
  await tap(page, 'open-timeline');
  await expectStored(page, [{type: 'note', text: 'VF confirmed', at: isoAt(3)}]);
});

test('a typed note is timed from the opening of its field, and counts as nothing else @phone', async ({page}) => {
  await tap(page, 'open-phrases');
  await pass(page, 5);
  await tap(page, 'type-note');
  await pass(page, 20);
  await enter(page, 'note-input', 'x'.repeat(201));
  await tap(page, 'note-save');
  await expectMessage(page, '200 characters');
  await enter(page, 'note-input', 'Shock');
  await tap(page, 'note-save');
  await expectRows(page, 'ticker-row', ['Shock']);
  await expectCounts(page, {'count-shock': 0});
  await expectStored(page, [{type: 'note', text: 'Shock', at: isoAt(5)}]);
});

for (const [way, close] of Object.entries({
  'the scrim': (page) => control(page, 'scrim').tap({position: {x: 4, y: 400}}),
  Close: (page) => tap(page, 'go-back'),
  'a restart': (page) => restart(page),
})) {
  test(`a half-typed note is kept with its time after ${way}, and nothing is asked`, async ({page}) => {
    await tap(page, 'open-phrases', 'type-note');
    await pass(page, 10);
    await enter(page, 'note-input', 'Family at');
    await expect.poll(async () => JSON.stringify(await readRows(page))).toContain('Family at');
    await close(page);
    await tap(page, 'log-shock', 'open-phrases');
    await expect(control(page, 'note-input')).toHaveValue('Family at');
    await enter(page, 'note-input', 'Family at the bedside');
    await tap(page, 'note-save', 'open-phrases');
    await expect(control(page, 'type-note')).toBeVisible();
    await expectStored(page, [{type: 'shock'}, {text: 'Family at the bedside', at: isoAt(0)}]);
  });
}

test('a half-typed note can be discarded', async ({page}) => {
  await tap(page, 'open-phrases', 'type-note');
  await enter(page, 'note-input', 'Family at');
  await tap(page, 'note-discard', 'go-back', 'log-airway', 'open-phrases');
  await expect(control(page, 'type-note')).toBeVisible();
  await expectStored(page, [{type: 'airway'}]);
});
