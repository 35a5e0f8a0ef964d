import {isAppleTouch} from '../AppleTouch.web';

const statuses = {granted: 'whileRunning', denied: 'denied', default: 'unasked'};

let dueAt = Infinity;
let timeout;
let dismiss;

function readStatus() {
  // An alert here is a timer in the page, and an iPad or iPhone runs none in a hidden page, whatever it has allowed.
  if (isAppleTouch) {
    return 'stoppedWhenHidden';
  }
  return (window.isSecureContext && statuses[window.Notification?.permission]) || 'unavailable';
}

async function show({title, body, sound}) {
  if (!document.hidden || readStatus() !== 'whileRunning') {
    return;
  }
  const options = {body, tag: 'timer', renotify: true, silent: !sound};
  // Phones and tablets show notifications only through a service worker.
  const worker = await navigator.serviceWorker?.getRegistration();
  if (worker?.active) {
    await worker.showNotification(title, options);
    dismiss = async () => (await worker.getNotifications({tag: options.tag})).forEach((shown) => shown.close());
  } else {
    const shown = new Notification(title, options);
    shown.onclick = () => window.focus();
    dismiss = async () => shown.close();
  }
}

/**
 * Resolves 'whileRunning' (allowed), 'unasked', 'denied', 'stoppedWhenHidden' or 'unavailable' (plain http, or no such
 * feature). Never prompts.
 */
export const alertStatus = async () => readStatus();

/** Prompts if the browser still allows that, and resolves the new status. */
export async function requestAlerts() {
  if (readStatus() === 'unasked') {
    await Notification.requestPermission();
  }
  return readStatus();
}

function withdraw() {
  clearTimeout(timeout);
  dismiss?.().catch(() => {});
  dismiss = undefined;
  dueAt = Infinity;
}

/** Withdraws the alert, unless its time has come with the tab hidden: the user has yet to see that one. */
export function cancelAlert() {
  if (!document.hidden || dueAt > Date.now()) {
    withdraw();
  }
}

/** Replaces the one alert with `{at, title, body, sound}`, shown at `at` (ms) if the tab is then hidden. */
export function scheduleAlert(alert) {
  withdraw();
  if (alert.at > Date.now()) {
    dueAt = alert.at;
    timeout = setTimeout(() => show(alert).catch(() => {}), alert.at - Date.now());
  }
}
