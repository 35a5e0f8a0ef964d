import {getDeviceName, getModel, isTablet} from 'react-native-device-info';

const isKnown = (name) => Boolean(name?.trim()) && name !== 'unknown';

/** Resolves the device's own name, such as "iPad" or "Pixel Tablet"; failing that its model, or its kind. */
export async function hardwareName() {
  const name = [await getDeviceName().catch(() => null), getModel()].find(isKnown);
  return name?.trim() ?? (isTablet() ? 'Tablet' : 'Phone');
}
