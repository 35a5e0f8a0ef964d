import {randomFillSync} from 'node:crypto';
import {emitterCalls} from './Answers';
import {createDisk} from './Disk';
import {createNotifications} from './Notifications';
import {createClipboard, createPrinter} from './Output';
import {createPicker} from './Picker';
import {createScreen} from './Screen';
import {createSheet} from './Sheet';
import {createSpeaker} from './Speaker';
import {resolveTwinsAs} from './Twins';

export {nativeError, never} from './Answers';

/** The platforms that `installDevice` can be, for `describe.each`. */
export const platforms = ['ios', 'android'];

const models = {ios: 'iPad', android: 'Pixel Tablet'};

function installAppState(AppState) {
  const listeners = new Set();
  AppState.currentState = 'active';
  AppState.addEventListener = (type, listener) => {
    if (type === 'change') {
      listeners.add(listener);
    }
    return {remove: () => listeners.delete(listener)};
  };
  return (state) => {
    AppState.currentState = state;
    [...listeners].forEach((listener) => listener(state));
  };
}

/**
 * Makes this test a new 'ios' or 'android' device and returns its parts. The doubles replace the native modules, so
 * the libraries' own JavaScript runs. Libraries hold on to those, so call it before requiring the code under test,
 * and after `jest.resetModules()` if that has been required already. `modules` adds other native
 * modules by name; the store is not among those built in.
 */
export function installDevice(os, {version = os === 'ios' ? '18.0' : 35, modules} = {}) {
  const {AppState, Linking, NativeModules, Platform} = require('react-native');
  Object.defineProperties(Platform, {
    OS: {configurable: true, value: os},
    Version: {configurable: true, value: version},
    select: {configurable: true, value: (choices) => choices[[os, 'native', 'default'].find((key) => key in choices)]},
  });
  resolveTwinsAs(os);

  const disk = createDisk(os);
  const device = {
    calendar: {open: jest.fn(async () => ({action: 'dismissedAction'}))},
    clipboard: createClipboard(),
    disk,
    host: {invokeDefaultBackPressHandler: jest.fn()},
    info: {...emitterCalls, model: models[os], isTablet: true, getDeviceName: async () => models[os]},
    notifications: createNotifications(os, version),
    picker: createPicker(os, disk),
    printer: createPrinter(),
    screen: createScreen(),
    setAppState: installAppState(AppState),
    sheet: createSheet(disk),
    speaker: createSpeaker(os),
  };

  Object.assign(
    NativeModules,
    {
      NotifeeApiModule: device.notifications.native,
      ReactNativeFs: disk.native,
      RNDeviceInfo: device.info,
      RNDocumentPicker: device.picker.native,
      RNSound: device.speaker.native,
    },
    os === 'ios'
      ? {ActionSheetManager: device.sheet.iosNative}
      : {
          DeviceEventManager: device.host,
          RNCDatePicker: device.calendar,
          RNCMaterialDatePicker: {},
          RNCMaterialTimePicker: {},
          RNCTimePicker: {},
          RNShare: device.sheet.androidNative,
        },
    modules,
  );
  Linking.openSettings = async () => device.notifications.opened.push('app settings');
  jest.doMock('expo-clipboard', () => device.clipboard.library);
  jest.doMock('expo-print', () => device.printer.library);
  jest.doMock('expo-crypto', () => ({getRandomValues: randomFillSync}));
  jest.doMock('expo-keep-awake', () => device.screen.library);
  return device;
}

/** Starts afresh as `os`, with fake timers, and returns the device with the exports of `js/device/<capability>`. */
export function loadAdapter(os, capability, options) {
  jest.resetModules();
  jest.useFakeTimers();
  return {device: installDevice(os, options), ...require(`../../../device/${capability}`)};
}

/** Lets pending promises finish, without moving the fake clock. */
export const settle = () => jest.advanceTimersByTimeAsync(0);
