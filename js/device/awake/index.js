import {activateKeepAwakeAsync, deactivateKeepAwake} from 'expo-keep-awake';
import {AppState} from 'react-native';
import {useSleepRisk} from './SleepRisk';

export {useSleepRisk};

let steps = Promise.resolve();

// Android sets the flag on the window that exists at the time, and only for a first tag, so a window made since needs
// the hold dropped and taken again. Both calls reject while there is no window.
function hold(wanted) {
  steps = steps
    .then(() => deactivateKeepAwake())
    .then(() => wanted && activateKeepAwakeAsync())
    .then(
      () => useSleepRisk.setState(null),
      () => useSleepRisk.setState(wanted ? 'refused' : null),
    );
}

/** Keeps the screen on until the returned function is called. There is one hold at a time. Never throws. */
export function keepAwake() {
  hold(true);
  const subscription = AppState.addEventListener('change', (state) => state === 'active' && hold(true));
  return () => {
    subscription.remove();
    hold(false);
  };
}
