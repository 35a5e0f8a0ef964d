import {nativeError} from './Answers';

/**
 * Stands in for expo-keep-awake. `awake` is the window's flag, which only a first tag sets and a new window lacks.
 * Releasing an unknown tag does nothing. Without `hasWindow` both calls reject, as Android's do with no activity.
 */
export function createScreen() {
  const tags = new Set();
  const screen = {awake: false, hasWindow: true};
  const inWindow =
    (change) =>
    async (tag = 'default') => {
      if (!screen.hasWindow) {
        throw nativeError('ERR_MISSING_ACTIVITY');
      }
      change(tag);
    };
  screen.library = {
    activateKeepAwakeAsync: inWindow((tag) => {
      screen.awake ||= tags.size === 0;
      tags.add(tag);
    }),
    deactivateKeepAwake: inWindow((tag) => {
      tags.delete(tag);
      screen.awake &&= tags.size > 0;
    }),
  };
  return screen;
}
