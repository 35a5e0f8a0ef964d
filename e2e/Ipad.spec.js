import {pass} from './support/Clock';
import {expect, test} from './support/Fixtures';
import {runOnIpad} from './support/Ipad';
import {control, tap} from './support/ShortCase';
import {endCase, expectMessage, launchHeld, launchIntoCase, log, restart, restartTimer} from './support/Steps';

test('an export goes to the share sheet, and counts only if it was shared', async ({page}) => {
  const ipad = await runOnIpad(page);
  const downloads = [];
  page.on('download', (download) => downloads.push(download));
  await launchIntoCase(page);
  await log(page, 'adrenaline');
  await endCase(page);

  for (const [count, sheetAnswer] of ['AbortError', 'NotAllowedError', 'shared'].entries()) {
    await ipad.set({sheetAnswer});
    await tap(page, 'export-json');
    await expect.poll(ipad.offers).toHaveLength(count + 1);
    if (sheetAnswer === 'NotAllowedError') {
      await expectMessage(page, 'Try again');
      await tap(page, 'dismiss-message');
    }
    await tap(page, 'go-back');
    await expect(control(page, 'case-row')).toBeVisible();
    await expect(control(page, 'not-exported'), sheetAnswer).toHaveCount(sheetAnswer === 'shared' ? 0 : 1);
    await tap(page, 'case-row');
  }
  const [file] = (await ipad.offers()).at(-1);
  expect(file.name).toMatch(/^resus-log-.*\.json$/);
  expect(JSON.parse(file.text).entries).toMatchObject([{type: 'adrenaline'}]);
  expect(downloads).toEqual([]);
});

test('Settings says that no background alert can come, whatever has been allowed', async ({page}) => {
  await runOnIpad(page);
  await launchHeld(page);
  await tap(page, 'open-settings');
  await expect(control(page, 'alert-status')).toHaveText(/^Not available.*keep it in front/);
});

test('a refused wake lock is said on the panel, and retaken at the next touch @phone', async ({page}) => {
  const ipad = await runOnIpad(page);
  const risk = control(page, 'sleep-risk');
  await launchIntoCase(page);
  await restart(page);
  await expect(risk).toHaveText('Touch the screen to keep it on.');
  await expect(risk).toBeInViewport({ratio: 1});
  await log(page, 'cpr_start');
  await expect.poll(ipad.wakeLocks).toBe(1);
  await expect(risk).toBeHidden();

  await ipad.lockAndUnlock();
  await expect.poll(ipad.wakeLocks).toBe(1);

  await ipad.set({lockPolicy: 'never'});
  await ipad.lockAndUnlock();
  await log(page, 'cpr_pause');
  await expect(risk).toHaveText('The screen cannot be kept on, and may lock.');
});

test('the panel says that the screen may lock before iPadOS 18.4, whose wake lock does nothing', async ({page}) => {
  await runOnIpad(page);
  await page.addInitScript(() => delete window.Iterator);
  await launchIntoCase(page);
  await expect(control(page, 'sleep-risk')).toContainText('cannot be kept on');
});

test('the tone comes back at the first touch after a lock, and the audio is let go with the case', async ({page}) => {
  const ipad = await runOnIpad(page);
  await launchIntoCase(page);
  await restartTimer(page);
  await pass(page, 1);
  await expect.poll(ipad.openAudio).toBe(1);
  await ipad.lockAndUnlock();
  await log(page, 'airway');
  await pass(page, 1);
  await pass(page, 118);
  await expect.poll(ipad.tonesHeard).toBe(1);
  await endCase(page);
  await expect.poll(ipad.openAudio).toBe(0);
});

test('the keyboard does not give a tablet the phone’s layout', async ({page}) => {
  await launchIntoCase(page);
  await tap(page, 'open-phrases', 'type-note');
  await expect(control(page, 'note-input')).toBeFocused();
  const phoneGrid = page.getByTestId('tile-scroller');
  await page.setViewportSize({width: 1180, height: 420});
  await page.keyboard.type('Pads on');
  await expect(control(page, 'note-save')).toBeInViewport({ratio: 1});
  await expect(phoneGrid).toHaveCount(0);
  await page.setViewportSize({width: 375, height: 820});
  await expect(phoneGrid).toHaveCount(1);
});

test('a touch on a tile is not refused, since VoiceOver would then send no click', async ({page}) => {
  await runOnIpad(page);
  await launchIntoCase(page);
  await page.evaluate(() =>
    window.addEventListener('touchstart', (event) => (window.refused = event.defaultPrevented)),
  );
  await log(page, 'shock');
  expect(await page.evaluate(() => window.refused)).toBe(false);
});
