import {pass} from './support/Clock';
import {expect, test} from './support/Fixtures';
import {control, tap} from './support/ShortCase';
import {listenForTones} from './support/Signals';
import {
  addPresets,
  beginCase,
  enter,
  expectMessage,
  expectRows,
  inSettings,
  launchHeld,
  log,
  restart,
  tapShowing,
} from './support/Steps';
import {expectStored, expectStoredSettings} from './support/StoredRows';

const switches = ['sound-on', 'log-timer-end', 'clock-24h'];

async function expectRefused(page, id, texts, rule, ...submit) {
  for (const text of texts) {
    await enter(page, id, text);
    await tap(page, ...submit);
    await expectMessage(page, rule);
    await expect(control(page, id)).toHaveValue(text);
  }
}

test.describe('Settings', () => {
  test.beforeEach(async ({page}) => {
    await launchHeld(page);
    await tap(page, 'open-settings');
  });

  test('start with everything on, and a device name that lasts', async ({page}) => {
    for (const id of switches) {
      await expect(control(page, id)).toBeChecked();
    }
    await expect(control(page, 'device-name')).toHaveValue(/^.+ \w{4}$/);
    const name = await control(page, 'device-name').inputValue();
    await expectStoredSettings(page, {deviceName: name});
    await restart(page);
    await tap(page, 'open-settings');
    await expect(control(page, 'device-name')).toHaveValue(name);
  });

  test('take effect at once, and survive a restart @phone', async ({page}) => {
    await addPresets(page, 70);
    await tapShowing(page, 'energy-preset', '360 J');
    await enter(page, 'adrenaline-interval', '240');
    await enter(page, 'device-name', 'Trolley 2');
    await tap(page, ...switches, 'go-back');

    await beginCase(page);
    await log(page, 'adrenaline', 'shock');
    await expect(page.getByTestId(/^energy-\d+$/)).toHaveText(['70 J', '120 J', '150 J', '200 J']);
    await expectStored(page, Array(2).fill({source: 'Trolley 2'}));
    await pass(page, 209);
    await expect(control(page, 'since-adrenaline')).toContainText(/03:29(?!.*interval)/);
    await pass(page, 1);
    await expect(control(page, 'since-adrenaline')).toContainText('Near interval');
    await tap(page, 'open-timer');
    await expect(page.getByRole('radio', {name: 'default'})).toContainText('4:00');
    await tap(page, 'go-back', 'open-timeline');
    await expectRows(page, 'timeline-row', Array(2).fill('10:00:00 am'));

    await restart(page);
    await tap(page, 'open-cases', 'open-settings');
    await expectRows(page, 'energy-preset', ['70 J', '120 J', '150 J', '200 J']);
    await expect(control(page, 'adrenaline-interval')).toHaveValue('240');
    await expect(control(page, 'device-name')).toHaveValue('Trolley 2');
    for (const id of switches) {
      await expect(control(page, id)).not.toBeChecked();
    }
  });

  test('refuse a bad, repeated or ninth preset, and keep the last one', async ({page}) => {
    await expectRefused(page, 'new-preset', ['0', '401', '150.5', '-5', ''], '1 to 400 J', 'add-preset');
    await expectRefused(page, 'new-preset', ['200'], 'already', 'add-preset');
    await addPresets(page, 1, 50, 300, 400);
    await expectRefused(page, 'new-preset', ['250'], '1 to 8', 'add-preset');
    await enter(page, 'new-preset', '');
    for (let left = 7; left >= 1; left--) {
      await tap(page, 'energy-preset');
      await expect(control(page, 'energy-preset')).toHaveCount(left);
    }
    await tap(page, 'energy-preset');
    await expectMessage(page, '1 to 8');
    await expectStoredSettings(page, {energyPresetsJ: [400]});
  });

  test('bring back removed presets, the last first @phone', async ({page}) => {
    await tapShowing(page, 'energy-preset', '200 J');
    await expect(page.getByText('200 J was removed.')).toBeInViewport();
    await tapShowing(page, 'energy-preset', '120 J');
    await expectRows(page, 'energy-preset', ['150 J', '360 J']);
    await tap(page, 'restore-preset');
    await expectRows(page, 'energy-preset', ['120 J', '150 J', '360 J']);
    await tap(page, 'restore-preset');
    await expectStoredSettings(page, {energyPresetsJ: [120, 150, 200, 360]});
    await expect(control(page, 'restore-preset')).toBeHidden();
  });

  test('ask before leaving a preset that was typed and not added', async ({page}) => {
    await enter(page, 'new-preset', '70');
    await tap(page, 'go-back');
    await expect(control(page, 'dialog')).toContainText('Add 70 J as a preset?');
    await tap(page, 'cancel');
    await expect(control(page, 'new-preset')).toHaveValue('70');
    await tap(page, 'go-back', 'other', 'open-settings');
    await enter(page, 'new-preset', '300');
    await tap(page, 'go-back', 'confirm');
    await expect(control(page, 'new-preset')).toBeHidden();
    await expectStoredSettings(page, {energyPresetsJ: [120, 150, 200, 300, 360]});
  });

  test('refuse a bad interval or device name, and keep what stood before', async ({page}) => {
    const deviceName = await control(page, 'device-name').inputValue();
    await expectRefused(page, 'adrenaline-interval', ['59', '90.5', ''], '60 to 600');
    await control(page, 'adrenaline-interval').pressSequentially('601');
    await expectMessage(page, '60 to 600');
    await expectRefused(page, 'device-name', [' '], 'cannot be empty');
    await tap(page, 'sound-on');
    await expectStoredSettings(page, {soundOn: false, adrenalineIntervalS: 180, deviceName});
  });

  test('keep the last good value, not the first, when a later one is refused', async ({page}) => {
    await enter(page, 'adrenaline-interval', '240');
    await expectRefused(page, 'adrenaline-interval', ['30'], '60 to 600');
    await expectStoredSettings(page, {adrenalineIntervalS: 240});
    await enter(page, 'device-name', '');
    await control(page, 'device-name').pressSequentially('Bay');
    for (const key of Array(3).fill('Backspace')) {
      await page.keyboard.press(key);
    }
    await tap(page, 'sound-on');
    await expectStoredSettings(page, {soundOn: false, deviceName: 'Bay'});
  });
});

test('the tone can be heard from Settings', async ({page}) => {
  const expectTones = await listenForTones(page);
  await launchHeld(page);
  await tap(page, 'open-settings', 'play-tone');
  await expectTones(1);
});

test('background alerts are offered only while no case is Active, and Settings shows the answer', async ({page}) => {
  await page.addInitScript(() => {
    let permission = 'default';
    Object.defineProperty(Notification, 'permission', {get: () => permission});
    Notification.requestPermission = async () => (permission = 'granted');
  });
  const offer = page.getByRole('button', {name: 'Allow alerts'});
  await launchHeld(page);
  await expect(offer).toBeVisible();
  await beginCase(page);
  await tap(page, 'timer-restart', 'open-cases');
  await inSettings(page, async () => {
    await expect(control(page, 'alert-status')).toHaveText('Not allowed yet.');
    await expect(offer).toBeHidden();
  });
  await expect(offer).toBeHidden();
  await tap(page, 'delete-case', 'confirm', 'allow-alerts', 'open-settings');
  await expect(control(page, 'alert-status')).toHaveText(/^Allowed\./);
});
