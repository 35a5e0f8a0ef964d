import {Platform} from 'react-native';
import Sound from 'react-native-sound';
import {CHIME_NAME} from './Chime';

/** A native app may play sound at any time, so there is nothing to unlock or give back. */
export const prepareTone = () => () => {};

/** Plays the timer's tone once, even with the ringer silenced, and over any other app's sound. Never throws. */
export function playTone() {
  try {
    // Without mixing, the library takes the audio focus for good. On iOS it cannot ask for mixing without a Bluetooth
    // option that Playback refuses, so plugins/SharedAudio.js sets the category there.
    if (Platform.OS === 'android') {
      Sound.setCategory('Alarm', true);
    }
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
