import {activateKeepAwakeAsync, deactivateKeepAwake} from 'expo-keep-awake';
import {AppState} from 'react-native';

let holdCount = 0;

/** Keeps the screen on until the returned function is called. Never throws. */
export function keepAwake() {
  const tag = `hold-${++holdCount}`;
  const take = () => activateKeepAwakeAsync(tag).catch(() => {});
  const drop = () => deactivateKeepAwake(tag).catch(() => {});
  let steps = take();
  // Android sets the flag on the window that exists at the time, and only for a first tag, so a window made since
  // needs the hold dropped and taken again.
  const subscription = AppState.addEventListener('change', (state) => {
    if (state === 'active') {
      steps = steps.then(drop).then(take);
    }
  });
  return () => {
    subscription.remove();
    steps = steps.then(drop);
  };
}
