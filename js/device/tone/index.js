import {Platform} from 'react-native';
import Sound from 'react-native-sound';
import {CHIME_NAME} from './Chime';

/** A native app may play sound at any time, so there is nothing to unlock. */
export function prepareTone() {}

/** Plays the timer's tone once, even with the ringer silenced. Never throws. */
export function playTone() {
  try {
    // The category applies to players made after it. Mixing stays off: on iOS the library adds a Bluetooth option to
    // it that Playback does not allow.
    Sound.setCategory(Platform.OS === 'ios' ? 'Playback' : 'Alarm', false);
    // A player for each tone, because iOS replays a finished one after an interruption such as locking the screen.
    const sound = new Sound(`${CHIME_NAME}.wav`, Sound.MAIN_BUNDLE, (error) => {
      if (!error) {
        sound.play(() => sound.release());
      }
    });
  } catch {
    // The flash and the timer's card still show that the time is up.
  }
}
