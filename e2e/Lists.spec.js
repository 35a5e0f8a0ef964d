import {centreOf, touchScreen} from './support/Fingers';
import {expect, test} from './support/Fixtures';
import {makeNotes, makeRecord} from './support/MadeRecords';
import {control, tap} from './support/ShortCase';
import {addPastEntry, launch, log, showing} from './support/Steps';
import {fileOf, importAndOpen, importFile} from './support/Transfers';

async function reopen(page, record) {
  await launch(page);
  await importAndOpen(page, fileOf(record));
  await tap(page, 'reopen-case');
}

for (const count of [90, 401]) {
  test(`a Timeline of ${count} entries is built during the press, and opens at its end @phone`, async ({page}) => {
    await reopen(page, makeNotes(count));
    await log(page, 'airway');
    const fingers = await touchScreen(page);
    await fingers.down(await centreOf(control(page, 'open-timeline')));
    await expect(page.getByTestId('timeline-list')).toBeAttached();
    await expect(page.getByRole('heading', {name: 'Timeline'})).toHaveCount(0);
    await fingers.up();
    await expect(showing(page, 'timeline-row', 'Airway')).toBeInViewport({ratio: 0.9});
    await showing(page, 'timeline-row', 'Airway').tap();
    await expect(control(page, 'entry-save')).toBeVisible();
  });
}

test.describe('a Timeline keeps its place', () => {
  const note = (page, number) => showing(page, 'timeline-row', `${number}心`);
  async function openAtEnd(page, count) {
    await launch(page);
    await importAndOpen(page, fileOf(makeNotes(count)));
    await expect(async () => {
      await control(page, 'timeline-list').evaluate((list) => (list.scrollTop = list.scrollHeight));
      await expect(note(page, count)).toBeInViewport({timeout: 1000});
    }).toPass();
  }

  test('as it shrinks to 100 rows', async ({page}) => {
    await openAtEnd(page, 101);
    await note(page, 101).tap();
    await tap(page, 'entry-delete', 'confirm');
    await expect(control(page, 'entry-delete')).toBeHidden();
    await expect(note(page, 101)).toBeHidden();
    await expect(note(page, 100)).toBeInViewport();
  });

  test('as it grows past 100 rows', async ({page}) => {
    await openAtEnd(page, 100);
    await addPastEntry(page, 'airway', '08:03:15');
    await expect(note(page, 98)).toBeInViewport();
  });
});

test('a press on the menu that slides away leaves nothing behind', async ({page}) => {
  await reopen(page, makeNotes(3));
  const fingers = await touchScreen(page);
  const parts = {'open-phrases': 'type-note', 'open-timeline': 'timeline-list', 'open-cases': 'filter-all'};
  for (const [opener, part] of Object.entries(parts)) {
    const point = await centreOf(control(page, opener));
    await fingers.down(point);
    await expect(page.getByTestId(part)).toBeAttached();
    await fingers.move({...point, y: point.y + 100});
    await fingers.up();
    await expect(page.getByTestId(part)).not.toBeAttached();
  }
  await log(page, 'airway');
});

test('an imported case is scrolled into view, wherever its date puts it', async ({page}) => {
  await page.setViewportSize({width: 844, height: 390});
  await launch(page);
  for (const day of [10, 11, 12, 13, 14, 1, 20]) {
    const startedAt = Date.UTC(2026, 0, day);
    await importFile(page, fileOf(makeRecord({startedAt, endedAt: startedAt + 60000, label: `Bed ${day}.`})));
    await expect(showing(page, 'case-row', `Bed ${day}.`)).toBeInViewport({ratio: 0.9});
  }
});
