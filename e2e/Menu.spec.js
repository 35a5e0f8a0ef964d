// A browser builds the next screen out of sight while a finger is on the Live panel's menu.
import {isoAt, pass} from './support/Clock';
import {centreOf, touchScreen} from './support/Fingers';
import {expect, test} from './support/Fixtures';
import {control, tap} from './support/ShortCase';
import {enter, expectLivePanel, launchIntoCase, log, showing, tapShowing} from './support/Steps';
import {expectStored, expectStoredTypes} from './support/StoredRows';

const contents = {
  'open-phrases': 'type-note',
  'open-timer': 'timer-start',
  'open-timeline': 'add-entry',
  'open-cases': 'import-json',
};

/**
 * Puts a finger on an action of the menu, and waits until its screen has been built. Resolves with the touch screen.
 */
async function hold(page, action) {
  const screen = await touchScreen(page);
  await screen.down(await centreOf(control(page, action)));
  await expect(async () => {
    await page.clock.runFor(20);
    expect(await page.getByTestId(contents[action]).count()).toBe(1);
  }).toPass({intervals: [200]});
  return screen;
}

const openSlowly = async (page, action) => (await hold(page, action)).up();

test.beforeEach(({page}) => launchIntoCase(page));

for (const [action, content] of Object.entries(contents)) {
  test(`a thumb that rests on ${action} leaves the tiles working, and opens nothing @phone`, async ({page}) => {
    const screen = await hold(page, action);
    await screen.down(await centreOf(control(page, 'log-cpr_start')), {id: 1});
    await screen.up({id: 1});
    await expectStoredTypes(page, ['cpr_start']);
    await pass(page, 3);
    await screen.up();
    await expect(page.getByTestId(content)).toHaveCount(0);
    await log(page, 'shock');
    await expectStoredTypes(page, ['cpr_start', 'shock']);
  });
}

test('each screen works after a slow tap has opened it @phone', async ({page}) => {
  await log(page, 'airway');
  await openSlowly(page, 'open-phrases');
  await tapShowing(page, 'phrase', 'VF confirmed');
  await expect(showing(page, 'ticker-row', 'VF confirmed')).toBeVisible();

  await openSlowly(page, 'open-timer');
  await tap(page, 'timer-start');
  await expect(control(page, 'timer-start')).toHaveCount(0);
  await pass(page, 60);
  await expect(control(page, 'countdown')).toHaveText('01:00');

  await openSlowly(page, 'open-timeline');
  await tapShowing(page, 'timeline-row', 'Airway');
  await enter(page, 'time-input', '10:00:30');
  await tap(page, 'entry-save');
  await expectStored(page, [{type: 'airway', at: isoAt(30)}, {text: 'VF confirmed'}]);
  await tap(page, 'go-back');

  await openSlowly(page, 'open-cases');
  await tap(page, 'case-row');
  await expectLivePanel(page);
});
