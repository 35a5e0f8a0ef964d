import axe from 'axe-core';
import {pass} from './support/Clock';
import {expect, test} from './support/Fixtures';
import {control, tap} from './support/ShortCase';
import {expectLivePanel, expectRows, launchHeld, launchIntoCase, log, restartTimer, tiles} from './support/Steps';
import {expectStored, expectStoredTypes, setWrites} from './support/StoredRows';
import {tours} from './support/Tour';

const wcag = ['wcag2a', 'wcag2aa', 'wcag21a', 'wcag21aa', 'wcag22aa'];

/** Fails the test, without stopping it, on each WCAG 2.2 AA failure that axe finds. axe needs a running clock. */
async function audit(page, place) {
  if (!(await page.evaluate(() => 'axe' in window))) {
    await page.evaluate(axe.source);
  }
  const failures = await page.evaluate(async (values) => {
    const {violations} = await window.axe.run({runOnly: {type: 'tag', values}, resultTypes: ['violations']});
    return violations.flatMap(({id, nodes}) => nodes.map((node) => `${id}: ${node.html} ${node.failureSummary}`));
  }, wcag);
  expect.soft(failures, place).toEqual([]);
}

test.describe('axe finds no failure in', {tag: '@phone'}, () => {
  test.slow();

  for (const [name, tour] of Object.entries(tours)) {
    test(name, ({page}) => tour(page, (place) => audit(page, place)));
  }

  test('the warnings of the Live panel', async ({page}) => {
    async function auditAsItStands(place) {
      await page.clock.setFixedTime(await page.evaluate(() => Date.now()));
      await page.clock.resume();
      await audit(page, place);
    }
    await page.emulateMedia({reducedMotion: 'reduce'});
    await launchIntoCase(page);
    await restartTimer(page);
    await log(page, 'adrenaline');
    await pass(page, 155);
    await log(page, 'airway');
    await tap(page, 'undo');
    await log(page, 'shock');
    await expect(control(page, 'since-adrenaline')).toContainText('Near interval');
    await auditAsItStands('amber, Done, an undone row and the strip');

    await page.clock.pauseAt((await page.evaluate(() => Date.now())) + 60_000);
    await setWrites(page, 'failing');
    await log(page, 'access');
    await expect(control(page, 'since-adrenaline')).toContainText('Past interval');
    await auditAsItStands('red and Not saved');
  });
});

test.describe('by keyboard alone', () => {
  /** Tabs forward to a control, and presses a key on it. */
  async function activate(page, id, key = 'Enter') {
    await expect(control(page, id).first()).toBeVisible();
    const focusedId = () => page.evaluate(() => document.activeElement.dataset.testid);
    for (let presses = 0; presses < 80 && (await focusedId()) !== id; presses++) {
      await page.keyboard.press('Tab');
    }
    expect(await focusedId()).toBe(id);
    await expect(page.locator(':focus')).not.toHaveCSS('outline-style', 'none');
    await page.keyboard.press(key);
  }

  test('a case is started, recorded and ended', async ({page}) => {
    await launchHeld(page);
    await activate(page, 'new-case');
    await activate(page, 'new-case-training', 'Space');
    await expect(control(page, 'new-case-training')).toBeChecked();
    await activate(page, 'new-case-save');
    const types = Object.keys(tiles);
    for (const [index, type] of types.entries()) {
      await activate(page, `log-${type}`, index % 2 ? 'Space' : 'Enter');
    }
    await activate(page, 'energy-200');
    await activate(page, 'undo');
    await activate(page, 'quick-phrase');
    await activate(page, 'timer-restart');
    await expect(control(page, 'timer-card')).toContainText('of 02:00');
    await activate(page, 'open-phrases');
    await activate(page, 'phrase');
    await activate(page, 'end-case');
    await activate(page, 'confirm');
    await expect(control(page, 'reopen-case')).toBeVisible();
    await expectStored(page, [
      ...types.map((type) => ({type, energyJ: type === 'shock' ? 200 : null, deleted: type === 'termination'})),
      ...Array(2).fill({text: 'Pulse check: no pulse'}),
    ]);
  });

  test('a held key logs once', async ({page}) => {
    await launchIntoCase(page);
    await control(page, 'log-adrenaline').focus();
    for (let repeats = 0; repeats < 4; repeats++) {
      await page.keyboard.down('Enter');
    }
    await page.keyboard.up('Enter');
    await activate(page, 'log-airway');
    await expectStoredTypes(page, ['adrenaline', 'airway']);
  });

  test('Escape closes a sheet or dialog, and the focus returns to what opened it', async ({page}) => {
    await launchIntoCase(page);
    await page.clock.resume();
    for (const opener of ['open-timer', 'end-case']) {
      await activate(page, opener);
      await expect(page.getByRole('dialog')).toBeFocused();
      await page.keyboard.press('Escape');
      await expect(page.getByRole('dialog')).toHaveCount(0);
      await expect(control(page, opener)).toBeFocused();
    }
    await expectLivePanel(page);
  });
});

test('a screen reader finds each tile by name, logs with it, and hears the entry', async ({page}) => {
  await launchIntoCase(page);
  for (const name of Object.values(tiles)) {
    await expect(page.getByRole('button', {name, exact: true})).toBeVisible();
  }
  await page.getByRole('button', {name: 'Adrenaline', exact: true}).evaluate((tile) => tile.click());
  await expectRows(page, 'ticker-row', ['Adrenaline']);
  await pass(page, 1);
  await expect(page.locator('[aria-live]').filter({hasText: 'Logged Adrenaline'})).toBeAttached();
  await expect(page.getByRole('button', {name: 'Undo Adrenaline'})).toBeVisible();
  await expect(control(page, 'log-adrenaline')).toHaveAccessibleName(/^Adrenaline ×1 00:01 ago$/);
});
