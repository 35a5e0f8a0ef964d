import {loadAdapter, never, platforms, settle} from './support/device';

const NOW = Date.parse('2026-03-01T10:00:00.000Z');
const alertIn = (ms, more) => ({
  at: NOW + ms,
  title: 'Timer ended',
  body: '2:00',
  channelName: 'Timer',
  sound: true,
  ...more,
});

let device, system, alerts;

function start(os, options) {
  ({device, ...alerts} = loadAdapter(os, 'alerts', options));
  system = device.notifications;
  jest.setSystemTime(NOW);
}

async function moveTo(state) {
  device.setAppState(state);
  await settle();
}

async function waitingInBackground() {
  await moveTo('background');
  return system.waiting();
}

// Asks for alerts, makes `change` in the system's settings and comes back.
async function requestThroughSettings(change) {
  const request = alerts.requestAlerts();
  await settle();
  await moveTo('background');
  Object.assign(system, change);
  await moveTo('active');
  return request;
}

describe.each(platforms)('alerts on %s', (os) => {
  beforeEach(() => {
    start(os);
    system.exactAlarms = true;
  });

  test('only a request prompts', async () => {
    expect(await alerts.alertStatus()).toBe('unasked');
    await alerts.scheduleAlert(alertIn(5000));
    await moveTo('background');
    await alerts.cancelAlert();
    expect(system.opened).toEqual([]);
    expect(await alerts.requestAlerts()).toBe('allowed');
    expect(await alerts.requestAlerts()).toBe('allowed');
    expect(system.opened).toEqual(['prompt']);
  });

  test('after a refusal a request opens the settings, and reports what was chosen there', async () => {
    system.promptAnswer = 'denied';
    expect(await alerts.requestAlerts()).toBe('denied');
    expect(await requestThroughSettings({permission: 'allowed'})).toBe('allowed');
    expect(system.opened).toEqual(['prompt', os === 'ios' ? 'app settings' : 'notification settings']);
  });

  test('a failing module reads as unavailable, and scheduling still resolves', async () => {
    const fail = () => Promise.reject(new Error('gone'));
    Object.assign(system.native, {getNotificationSettings: fail, createTriggerNotification: fail});
    await moveTo('background');
    await alerts.scheduleAlert(alertIn(5000));
    expect(await alerts.requestAlerts()).toBe('unavailable');
  });

  test('the alert is exact, sounds the bundled tone and is never early', async () => {
    alerts.scheduleAlert(alertIn(120001));
    expect(await waitingInBackground()).toMatchObject([
      {at: NOW + 121000, title: 'Timer ended', body: '2:00', exact: true, sounds: true},
    ]);
  });

  test('switching sound off silences an alert after one that sounded', async () => {
    await moveTo('background');
    await alerts.scheduleAlert(alertIn(5000));
    await alerts.scheduleAlert(alertIn(5000, {sound: false}));
    expect(system.waiting()).toMatchObject([{sounds: false}]);
  });

  test('nothing can show over the app, and leaving again rearms the alert', async () => {
    const overApp = () => system.waiting().filter((alert) => alert.overApp);
    await alerts.scheduleAlert(alertIn(5000));
    expect(overApp()).toEqual([]);
    await moveTo('background');
    await moveTo('active');
    expect(overApp()).toEqual([]);
    expect(await waitingInBackground()).toHaveLength(1);
  });

  test('a time that has passed replaces the earlier alert with none', async () => {
    await moveTo('background');
    await alerts.scheduleAlert(alertIn(5000));
    await alerts.scheduleAlert(alertIn(-1000));
    expect(system.waiting()).toEqual([]);
  });

  test('the last of several unawaited calls wins', async () => {
    alerts.scheduleAlert(alertIn(5000));
    alerts.cancelAlert();
    alerts.scheduleAlert(alertIn(9000));
    expect(await waitingInBackground()).toMatchObject([{at: NOW + 9000}]);
  });

  test('a cancel waits for a slow schedule instead of overtaking it', async () => {
    const create = system.native.createTriggerNotification;
    let finish;
    system.native.createTriggerNotification = (...args) =>
      new Promise((resolve) => (finish = () => resolve(create(...args))));
    alerts.scheduleAlert(alertIn(5000));
    await moveTo('background');
    alerts.cancelAlert();
    await settle();
    finish();
    await settle();
    expect(system.waiting()).toEqual([]);
  });

  test('a call that is never answered does not hold up the next alert', async () => {
    jest.spyOn(system.native, 'createTriggerNotification').mockImplementationOnce(never);
    await moveTo('background');
    alerts.scheduleAlert(alertIn(60000));
    await settle();
    alerts.scheduleAlert(alertIn(90000));
    await jest.runAllTimersAsync();
    expect(system.waiting()).toMatchObject([{at: NOW + 90000}]);
  });

  test('an alert that fell in the background stays until the user is back', async () => {
    alerts.scheduleAlert(alertIn(5000));
    await moveTo('background');
    jest.setSystemTime(NOW + 5000);
    await alerts.cancelAlert();
    expect(system.waiting()).toHaveLength(1);
    await moveTo('active');
    expect(system.waiting()).toEqual([]);
  });

  test('a cancel after a relaunch withdraws the alert of the earlier launch', async () => {
    alerts.scheduleAlert(alertIn(5000));
    expect(await waitingInBackground()).toHaveLength(1);
    const earlier = system;
    start(os);
    Object.assign(system.native, earlier.native);
    await alerts.cancelAlert();
    expect(earlier.waiting()).toEqual([]);
  });
});

describe('alerts on Android alone', () => {
  test('without leave for exact alarms an inexact one is set, and a request opens that setting', async () => {
    start('android');
    expect(await alerts.requestAlerts()).toBe('inexact');
    alerts.scheduleAlert(alertIn(5000));
    expect(await waitingInBackground()).toMatchObject([{exact: false, workManager: false}]);
    expect(await requestThroughSettings({exactAlarms: true})).toBe('allowed');
    expect(system.opened).toEqual(['prompt', 'alarm settings']);
  });

  test('Android 12 has no prompt, so alerts that are off are denied', async () => {
    start('android', {version: 32});
    system.permission = 'denied';
    expect(await alerts.alertStatus()).toBe('denied');
  });

  test('a blocked channel is denied', async () => {
    start('android');
    Object.assign(system, {permission: 'allowed', exactAlarms: true, channelBlocked: true});
    expect(await alerts.alertStatus()).toBe('denied');
  });
});
