import notifee, {TriggerType} from '@notifee/react-native';
import {AppState} from 'react-native';
import {settleWithin} from '../SettleWithin';
import {askSystem, describeTrigger, readStatus, showsInForeground} from './System';

const ALERT_ID = 'timer';
const CALL_LIMIT_MS = 2000;

let wanted = null;
let queue = Promise.resolve();

// Notifee warns at each delivery unless there is a handler. Pressing the alert opens the app without one.
notifee.onBackgroundEvent(async () => {});

const alertToArm = () => (showsInForeground && AppState.currentState === 'active' ? null : wanted);

async function arm(alert) {
  const {options, alarmManager} = await describeTrigger(alert);
  // iOS drops the milliseconds, which would fire early, and a time that has passed throws.
  const timestamp = Math.ceil(alert.at / 1000) * 1000;
  if (alert === alertToArm() && timestamp > Date.now()) {
    await notifee.createTriggerNotification(
      {id: ALERT_ID, title: alert.title, body: alert.body, ...options},
      {type: TriggerType.TIMESTAMP, timestamp, alarmManager},
    );
  }
}

// Runs after every earlier step, whether that succeeded, failed or never answered.
function enqueue(step) {
  queue = queue.then(() => settleWithin(step(), CALL_LIMIT_MS)).catch(() => {});
}

function reconcile() {
  enqueue(() => notifee.cancelNotification(ALERT_ID));
  enqueue(async () => alertToArm() && arm(alertToArm()));
  return queue;
}

// Coming back clears an alert that was shown.
AppState.addEventListener('change', (state) => {
  if (wanted && (showsInForeground || state === 'active')) {
    reconcile();
  }
});

/** Resolves 'allowed', 'inexact' (may be late), 'unasked', 'denied' or 'unavailable'. Never prompts. */
export const alertStatus = () => readStatus().catch(() => 'unavailable');

/** Prompts, or opens the system's setting and waits for the user's return. Resolves the new status. */
export async function requestAlerts() {
  const status = await alertStatus();
  if (status !== 'allowed' && status !== 'unavailable') {
    await askSystem(status).catch(() => {});
  }
  return alertStatus();
}

/**
 * Replaces the one alert with `{at, title, body, channelName, sound}`, shown at `at` (ms) if the app is then in the
 * background. Never prompts or rejects, and need not be awaited.
 */
export function scheduleAlert(alert) {
  wanted = alert;
  return reconcile();
}

/**
 * Withdraws the alert, unless its time has come with the app in the background: the user has yet to see that one.
 * Never rejects, and need not be awaited.
 */
export function cancelAlert() {
  const unseen = wanted && wanted.at <= Date.now() && AppState.currentState !== 'active';
  return unseen ? queue : scheduleAlert(null);
}
