import {pass} from './support/Clock';
import {touchScreen} from './support/Fingers';
import {expect, test} from './support/Fixtures';
import {makeNotes} from './support/MadeRecords';
import {control, tap} from './support/ShortCase';
import {launchHeld} from './support/Steps';
import {fileOf, importFile} from './support/Transfers';

test.use({hurried: true, viewport: {width: 390, height: 844}});

test('a touch that stops a fling does nothing else, and the next one is a tap', async ({page}) => {
  await launchHeld(page);
  await importFile(page, fileOf(makeNotes(95, 60)));
  await pass(page, 1);
  await tap(page, 'case-row');
  await expect(control(page, 'timeline-row')).toHaveCount(95);
  await pass(page, 5);

  const list = control(page, 'timeline-list');
  const scrolled = () => list.evaluate(({scrollTop}) => scrollTop);
  await list.evaluate((element) => element.addEventListener('scrollend', () => (window.stopped = true), true));
  const fingers = await touchScreen(page);
  const at = Date.now();
  await Promise.all([
    fingers.down({x: 200, y: 650}, {at}),
    ...[1, 2, 3, 4, 5, 6].map((step) => fingers.move({x: 200, y: 650 - 40 * step}, {at: at + 10 * step})),
    fingers.up({at: at + 65}),
  ]);
  await expect.poll(scrolled, {intervals: [10]}).toBeGreaterThan(300);
  await fingers.tapAt({x: 200, y: 500});
  await expect.poll(() => page.evaluate(() => window.stopped)).toBe(true);
  await expect(control(page, 'entry-save')).toBeHidden();

  await fingers.tapAt({x: 200, y: 300});
  await expect(control(page, 'entry-save')).toBeVisible();
});
