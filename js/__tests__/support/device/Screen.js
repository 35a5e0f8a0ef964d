import {nativeError} from './Answers';

/**
 * Stands in for expo-keep-awake. `awake` is the window's flag, which only a first tag sets and a new window lacks.
 * Releasing an unknown tag rejects.
 */
export function createScreen() {
  const tags = new Set();
  const screen = {awake: false};
  screen.library = {
    async activateKeepAwakeAsync(tag) {
      screen.awake ||= tags.size === 0;
      tags.add(tag);
    },
    async deactivateKeepAwake(tag) {
      if (!tags.delete(tag)) {
        throw nativeError('ERR_KEEP_AWAKE_TAG_INVALID');
      }
      screen.awake &&= tags.size > 0;
    },
  };
  return screen;
}
