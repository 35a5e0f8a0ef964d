import notifee, {AuthorizationStatus} from '@notifee/react-native';
import {Linking} from 'react-native';
import {CHIME_NAME} from '../tone/Chime';
import {visitSettings} from './SettingsVisit';

/** iOS can hide an alert that falls while the app is in front, so it is armed at once. */
export const showsInForeground = false;

/** Resolves 'allowed', 'unasked' or 'denied'. */
export async function readStatus() {
  const {authorizationStatus} = await notifee.getNotificationSettings();
  if (authorizationStatus === AuthorizationStatus.NOT_DETERMINED) {
    return 'unasked';
  }
  return authorizationStatus === AuthorizationStatus.DENIED ? 'denied' : 'allowed';
}

/** Prompts if that has not been done. iOS prompts only once, so after that it opens Settings. */
export async function askSystem(status) {
  if (status === 'unasked') {
    await notifee.requestPermission({alert: true, sound: true, badge: false, carPlay: false});
  } else {
    await visitSettings(() => Linking.openSettings());
  }
}

/** The iOS part of an alert's notification. */
export async function describeTrigger({sound}) {
  const foregroundPresentationOptions = {alert: false, badge: false, banner: false, list: false, sound: false};
  return {options: {ios: {foregroundPresentationOptions, ...(sound && {sound: `${CHIME_NAME}.wav`})}}};
}
