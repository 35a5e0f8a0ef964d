import {isoAt, pass} from './support/Clock';
import {centreOf, touchScreen} from './support/Fingers';
import {expect, test} from './support/Fixtures';
import {coveredTiles, tileBoxes} from './support/Geometry';
import {control, tap} from './support/ShortCase';
import {expectFill, fillOf, listenForTones} from './support/Signals';
import {
  beginCase,
  endCase,
  enter,
  expectMessage,
  expectRows,
  inSettings,
  launchHeld,
  launchIntoCase,
  log,
  logApart,
  restart,
  restartTimer,
  startTimer,
} from './support/Steps';
import {expectStored, expectStoredTypes, setWrites, storedRows} from './support/StoredRows';

const expectCountdown = (page, reading) => expect(control(page, 'countdown')).toHaveText(reading);

test.describe('the controls', () => {
  test.beforeEach(({page}) => launchIntoCase(page));

  test('each preset runs, Restart takes the last duration, and Reset stops it @phone', async ({page}) => {
    for (const minutes of [2, 3, 4, 5]) {
      await startTimer(page, `timer-preset-${minutes * 60}`);
      await pass(page, 1);
      await expectCountdown(page, `0${minutes - 1}:59`);
    }
    await tap(page, 'timer-restart');
    await expectCountdown(page, '05:00');
    await pass(page, 10);
    await expectCountdown(page, '04:50');
    await tap(page, 'open-timer', 'timer-reset');
    await expectCountdown(page, '05:00');
    await pass(page, 400);
    await expectCountdown(page, '05:00');
  });

  test('a custom value is from 10 to 600 s, and anything else is refused with the range', async ({page}) => {
    await tap(page, 'open-timer');
    for (const text of ['9', '601', '12.5', 'soon']) {
      await enter(page, 'timer-custom', text);
      await tap(page, 'timer-start');
      await expectMessage(page, '10 to 600');
      await expect(control(page, 'timer-custom')).toHaveValue(text);
    }
    await enter(page, 'timer-custom', '600');
    await tap(page, 'timer-set');
    await expectCountdown(page, '10:00');
    await enter(page, 'timer-custom', '10');
    await tap(page, 'timer-start');
    await expectCountdown(page, '00:10');
    await pass(page, 10);
    await expectStored(page, [{type: 'timer_end', at: isoAt(10)}]);
  });

  test('the clocks neither skip nor repeat a second, and elapsed gains hours after 59:59', async ({page}) => {
    await pass(page, 3597.4);
    await restartTimer(page);
    for (const [elapsed, countdown] of [
      ['59:58', '01:59'],
      ['59:59', '01:58'],
      ['1:00:00', '01:57'],
      ['1:00:01', '01:56'],
    ]) {
      await page.clock.runFor(1000);
      await expect(control(page, 'elapsed')).toHaveText(elapsed);
      await expectCountdown(page, countdown);
    }
  });

  test('the header’s button names what it will do', async ({page}) => {
    await expect(control(page, 'timer-restart')).toContainText('Start 2:00');
    await startTimer(page, 'timer-preset-240');
    await expect(control(page, 'timer-restart')).toContainText('Restart 4:00');
  });

  test('Restart works above an open sheet, and leaves the sheet as it is @phone', async ({page}) => {
    await restartTimer(page);
    await tap(page, 'open-phrases', 'type-note');
    await enter(page, 'note-input', 'Family at');
    await expect.poll(async () => JSON.stringify(await storedRows(page))).toContain('Family at');
    await pass(page, 125);
    await expectCountdown(page, 'Done');
    await tap(page, 'timer-restart');
    await expectCountdown(page, '02:00');
    await expect(control(page, 'note-input')).toHaveValue('Family at');
  });

  test('pausing and resuming adds no time, and a typed length is not called Resume', async ({page}) => {
    await restartTimer(page);
    await pass(page, 10.9);
    await tap(page, 'open-timer', 'timer-pause');
    await expect(control(page, 'timer-start')).toHaveText('Resume');
    await enter(page, 'timer-custom', '90');
    await expect(control(page, 'timer-start')).toHaveText('Start');
    await enter(page, 'timer-custom', '');
    await pass(page, 50);
    await tap(page, 'timer-start');
    await pass(page, 120);
    await expectStored(page, [{type: 'timer_end', at: isoAt(170)}]);
  });

  for (const [touch, pressS, ends, reading] of [
    ['Restart touched before zero and released after it logs no end', 1, [], '01:59'],
    ['a hand resting on Restart holds the end back for 3 s at most', 3.1, [{at: isoAt(120)}], 'Done'],
  ]) {
    test(touch, async ({page}) => {
      await restartTimer(page);
      await pass(page, 119.5);
      const screen = await touchScreen(page);
      await screen.down(await centreOf(control(page, 'timer-restart')));
      await pass(page, pressS);
      await screen.up();
      await log(page, 'cpr_start');
      await expectCountdown(page, reading);
      await expectStored(page, [...ends, {type: 'cpr_start'}]);
    });
  }

  test('a press on Pause does nothing once that is disabled', async ({page}) => {
    await restartTimer(page);
    await tap(page, 'open-timer');
    const screen = await touchScreen(page);
    await screen.down(await centreOf(control(page, 'timer-pause')), {id: 0});
    await screen.down(await centreOf(control(page, 'timer-reset')), {id: 1});
    await screen.up({id: 1});
    await expect(control(page, 'timer-pause')).toHaveAttribute('aria-disabled', 'true');
    await control(page, 'timer-restart').press('Enter');
    await screen.up({id: 0});
    await pass(page, 5);
    await expectCountdown(page, '01:55');
  });

  test('Start with CPR begins a 2:00 for each new cycle, and only then', async ({page}) => {
    await log(page, 'cpr_start');
    await expect(control(page, 'timer-card')).toContainText('Not started');
    await tap(page, 'open-timer', 'timer-preset-240', 'timer-with-cpr', 'go-back');
    await logApart(page, 5, 'cpr_start', 'cpr_pause', 'cpr_start');
    await expectCountdown(page, '01:50');
    for (const type of ['rhythm_check', 'shock']) {
      await logApart(page, 5, type, 'cpr_start');
      await expectCountdown(page, '02:00');
    }
  });

  test('an undone timer end stays undone after a restart', async ({page}) => {
    await restartTimer(page);
    await pass(page, 120);
    await tap(page, 'undo');
    await expect(control(page, 'restore')).toBeVisible();
    await restart(page, 60);
    await log(page, 'cpr_start');
    await expectStored(page, [{type: 'timer_end', deleted: true}, {type: 'cpr_start'}]);
  });

  test('End case stops the timer', async ({page}) => {
    await restartTimer(page);
    await endCase(page);
    await pass(page, 200);
    await tap(page, 'reopen-case');
    await log(page, 'cpr_start');
    await expectCountdown(page, '02:00');
    await expectStoredTypes(page, ['cpr_start']);
  });
});

test.describe('at zero', () => {
  let expectTones;
  test.beforeEach(async ({page}) => {
    expectTones = await listenForTones(page);
    await launchHeld(page);
  });

  async function runToZero(page, ...ids) {
    await beginCase(page);
    await restartTimer(page);
    await tap(page, ...ids);
    await pass(page, 120);
  }

  /** A tone played on purpose comes after any that the timer started, so a count of one means that it started none. */
  async function expectSilence(page) {
    await tap(page, 'open-cases', 'open-settings', 'play-tone');
    await expectTones(1);
  }

  for (const [screen, opener, reading] of [
    ['Phrases', 'open-phrases', 'countdown'],
    ['the Timeline', 'open-timeline', 'timer-chip'],
  ]) {
    test(`under ${screen} it is seen and heard, and reads Done 30 s later @phone`, async ({page}) => {
      await runToZero(page, opener);
      await expectTones(1);
      const flash = control(page, 'flash');
      expect(await flash.boundingBox()).toEqual({x: 0, y: 0, ...page.viewportSize()});
      const pulses = await flash.evaluate((element) => element.getAnimations()[0].effect.getTiming());
      expect(pulses.iterations).toBeLessThanOrEqual(2);
      expect(pulses.duration).toBeGreaterThanOrEqual(500);
      await pass(page, 30);
      await expect(control(page, reading)).toContainText('Done');
      await tap(page, 'go-back');
      await expect(control(page, 'timer-card')).toContainText('00:30');
      await expectCountdown(page, 'Done');
      await expectStored(page, [{type: 'timer_end', at: isoAt(120)}]);
      await expectTones(1);
    });
  }

  test('with the entry editor open, Done stays readable @phone', async ({page}) => {
    await runToZero(page, 'log-airway', 'open-timeline', 'timeline-row');
    await expect(page.getByRole('dialog').getByTestId('timer-chip')).toHaveText('Timer Done');
  });

  test('the flash blocks no tile', async ({page}) => {
    await runToZero(page);
    await expect(control(page, 'flash')).toBeVisible();
    expect(await coveredTiles(page)).toEqual([]);
  });

  test('under Reduce Motion the card changes colour and nothing flashes', async ({page}) => {
    await page.emulateMedia({reducedMotion: 'reduce'});
    await runToZero(page);
    await expectCountdown(page, 'Done');
    await expectTones(1);
    expect(['white', 'amber', 'red']).not.toContain(await fillOf(control(page, 'timer-card')));
    await expect(page.getByTestId('flash')).toHaveCount(0);
  });

  test('with sound and logging off it only flashes', async ({page}) => {
    await inSettings(page, () => tap(page, 'sound-on', 'log-timer-end'));
    await runToZero(page);
    await expectCountdown(page, 'Done');
    await expect(control(page, 'flash')).toBeVisible();
    await log(page, 'cpr_start');
    await expectStoredTypes(page, ['cpr_start']);
    await expectSilence(page);
  });

  test('a timer found long finished does not sound', async ({page}) => {
    await beginCase(page);
    await restartTimer(page);
    await restart(page, 300);
    await expect(control(page, 'timer-card')).toContainText('03:00 ago');
    await expectSilence(page);
  });
});

test.describe('ROSC', () => {
  test.beforeEach(({page}) => launchIntoCase(page));

  test('is written first, and its question blocks nothing and leaves the timer running', async ({page}) => {
    await restartTimer(page);
    const boxes = await tileBoxes(page);
    await log(page, 'rosc');
    await expect(control(page, 'dialog')).toContainText('Stop the timer?');
    expect(await tileBoxes(page)).toEqual(boxes);
    expect(await coveredTiles(page)).toEqual([]);
    await logApart(page, 20, 'airway');
    await expectCountdown(page, '01:40');
    await expectStoredTypes(page, ['rosc', 'airway']);
  });

  test('asks only while the timer runs, and either answer is obeyed @phone', async ({page}) => {
    await log(page, 'rosc');
    await expect(control(page, 'dialog')).toBeHidden();
    await restartTimer(page);
    await tap(page, 'log-rosc', 'cancel');
    await pass(page, 20);
    await expectCountdown(page, '01:40');
    await tap(page, 'log-rosc', 'confirm');
    await expect(control(page, 'dialog')).toBeHidden();
    await pass(page, 200);
    await log(page, 'airway');
    await expectRows(page, 'ticker-row', ['Airway', 'ROSC', 'ROSC', 'ROSC']);
  });

  for (const type of ['rosc', 'termination']) {
    test(`the question stands as long as a ${type} does`, async ({page}) => {
      const question = control(page, 'dialog');
      await restartTimer(page);
      await (await touchScreen(page)).doubleTap(control(page, `log-${type}`));
      await expect(control(page, 'undo')).toHaveCount(2);
      await tap(page, 'undo');
      await expect(control(page, 'restore')).toBeVisible();
      await restart(page);
      await expect(question).toContainText('Stop the timer?');
      await tap(page, 'undo');
      await expect(question).toBeHidden();
      await tap(page, 'restore');
      await expect(question).toBeVisible();
      await log(page, 'rearrest');
      await expect(question).toBeHidden();
    });
  }

  test('its question does not hide that an entry is not saved @phone', async ({page}) => {
    await restartTimer(page);
    await setWrites(page, 'failing');
    await log(page, 'rosc');
    await expect(control(page, 'dialog')).toBeInViewport();
    await expect(control(page, 'storage-notice')).toContainText(/not saved/i);
  });

  test('keeps the adrenaline card neutral until a re-arrest, a later dose notwithstanding', async ({page}) => {
    const since = control(page, 'since-adrenaline');
    await log(page, 'rosc');
    await logApart(page, 5, 'adrenaline');
    await pass(page, 200);
    await expect(since).toContainText(/03:20(?!.*interval)/);
    await expectFill(since, 'white');
    await logApart(page, 10, 'rearrest');
    await expect(since).toContainText(/Past interval.*10:00:05/);
    await expectFill(since, 'red');
  });
});
