import {BackHandler} from 'react-native';

/**
 * Offers each Back press to `handler`, newest first, which returns true if it dealt with it. Returns
 * an unsubscribe.
 */
export function interceptBack(handler) {
  const subscription = BackHandler.addEventListener('hardwareBackPress', handler);
  return () => subscription.remove();
}

/** A native app cannot ask before it is closed. Returns an unsubscribe, as in the browser. */
export function guardLeaving() {
  return () => {};
}
