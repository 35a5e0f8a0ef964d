import {emitterCalls} from './Answers';
import {hasSound} from './Speaker';

// Notifee's AlarmType values from this one up are exact.
const FIRST_EXACT_ALARM = 2;

/**
 * The native side of notifee. `permission` is 'unasked', 'allowed' or 'denied', and a prompt is given `promptAnswer`.
 * `waiting()` lists the alerts that the system will show, `opened` the prompts and settings pages, in order.
 */
export function createNotifications(os, version) {
  const triggers = new Map();
  const channels = new Map();
  const system = {
    permission: 'unasked',
    promptAnswer: 'allowed',
    exactAlarms: false,
    channelBlocked: false,
    opened: [],
  };

  const settings = async () => ({
    // Android cannot tell "never asked" from "denied".
    authorizationStatus: {unasked: os === 'ios' ? -1 : 0, denied: 0, allowed: 1}[system.permission],
    android: {alarm: system.exactAlarms ? 1 : 0},
    ios: {},
  });

  const describe = {
    ios({ios}, {timestamp}) {
      const overApp = Object.values(ios.foregroundPresentationOptions).some(Boolean);
      return {at: Math.floor(timestamp / 1000) * 1000, exact: true, overApp, sound: ios.sound};
    },
    android({android}, {timestamp, alarmManager}) {
      const exact = alarmManager?.type >= FIRST_EXACT_ALARM;
      const channel = channels.get(android.channelId);
      const dropped = !channel || (exact && !system.exactAlarms);
      return !dropped && {at: timestamp, exact, overApp: true, sound: channel.sound, workManager: !alarmManager};
    },
  }[os];

  system.waiting = () => [...triggers.values()];
  system.native = {
    ...emitterCalls,
    ANDROID_API_LEVEL: version,
    getNotificationSettings: settings,
    isChannelBlocked: async () => system.channelBlocked,
    requestPermission() {
      if (system.permission === 'unasked') {
        system.opened.push('prompt');
        system.permission = system.promptAnswer;
      }
      return settings();
    },
    openNotificationSettings: async () => system.opened.push('notification settings'),
    openAlarmPermissionSettings: async () => system.opened.push('alarm settings'),
    // A channel keeps the sound that it was first made with.
    createChannel: async (channel) => channels.set(channel.id, channels.get(channel.id) ?? channel),
    async createTriggerNotification(notification, trigger) {
      const alert = describe(notification, trigger);
      if (alert) {
        const {sound, ...timing} = alert;
        const {title, body} = notification;
        triggers.set(notification.id, {title, body, ...timing, sounds: Boolean(sound) && hasSound(os, sound)});
      }
    },
    cancelNotification: async (id) => triggers.delete(id),
    cancelAllNotificationsWithIds: async (ids) => ids.forEach((id) => triggers.delete(id)),
  };
  return system;
}
