import {DocumentDirectoryPath, exists, writeFile} from '@dr.pogodin/react-native-fs';
import notifee, {
  AlarmType,
  AndroidCategory,
  AndroidImportance,
  AndroidNotificationSetting,
  AuthorizationStatus,
} from '@notifee/react-native';
import {Platform} from 'react-native';
import {CHIME_NAME} from '../tone/Chime';
import {visitSettings} from './SettingsVisit';

// Android reports "never asked" as "denied", so an empty file remembers the prompt.
const PROMPTED_MARK = `${DocumentDirectoryPath}/alerts-prompted`;
const FIRST_VERSION_THAT_PROMPTS = 33;
// A channel's sound is fixed when it is made, so each setting has its own.
const TONE_CHANNEL = 'timer-tone';
const SILENT_CHANNEL = 'timer-silent';

const allowsExact = (settings) => settings.android.alarm !== AndroidNotificationSetting.DISABLED;

/** Android shows an alert over the app too, so it is armed only while the app is in the background. */
export const showsInForeground = true;

/** Resolves 'allowed', 'inexact', 'unasked' or 'denied'. */
export async function readStatus() {
  const settings = await notifee.getNotificationSettings();
  if (settings.authorizationStatus !== AuthorizationStatus.AUTHORIZED) {
    const canPrompt = Platform.Version >= FIRST_VERSION_THAT_PROMPTS && !(await exists(PROMPTED_MARK));
    return canPrompt ? 'unasked' : 'denied';
  }
  if (await notifee.isChannelBlocked(TONE_CHANNEL)) {
    return 'denied';
  }
  return allowsExact(settings) ? 'allowed' : 'inexact';
}

/** Takes the next step towards exact alerts: the prompt, the notification settings or "Alarms and reminders". */
export async function askSystem(status) {
  if (status === 'unasked') {
    await notifee.requestPermission();
    await writeFile(PROMPTED_MARK, '');
  } else {
    await visitSettings(() =>
      status === 'inexact' ? notifee.openAlarmPermissionSettings() : notifee.openNotificationSettings(),
    );
  }
}

/** The Android part of an alert's notification, and its kind of alarm. Makes the channel if need be. */
export async function describeTrigger({channelName, sound}) {
  const tone = sound && {sound: CHIME_NAME};
  const [settings, channelId] = await Promise.all([
    notifee.getNotificationSettings(),
    notifee.createChannel({
      id: sound ? TONE_CHANNEL : SILENT_CHANNEL,
      name: channelName,
      importance: AndroidImportance.HIGH,
      ...tone,
    }),
  ]);
  return {
    options: {
      android: {
        channelId,
        smallIcon: 'notification_icon',
        category: AndroidCategory.ALARM,
        pressAction: {id: 'default'},
        // Android 7 has no channels and reads these two from the notification.
        importance: AndroidImportance.HIGH,
        ...tone,
      },
    },
    // Notifee's default, WorkManager, runs minutes late, and an exact alarm without permission is dropped silently.
    alarmManager: {
      type: allowsExact(settings) ? AlarmType.SET_EXACT_AND_ALLOW_WHILE_IDLE : AlarmType.SET_AND_ALLOW_WHILE_IDLE,
    },
  };
}
