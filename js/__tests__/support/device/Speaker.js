import {existsSync} from 'node:fs';
import {join} from 'node:path';
import {emitterCalls} from './Answers';

const BUNDLE = '/var/CardiacArrestRecord.app';
const inProject = (path) => existsSync(join(__dirname, '../../../..', path));

// A sound loads only if the native project really holds it, under the name that the platform looks up.
const isBundled = {
  ios: (name) => name.startsWith(BUNDLE) && inProject(name.replace(BUNDLE, 'ios/CardiacArrestRecord')),
  android: (name) => inProject(`android/app/src/main/res/raw/${name}.wav`),
};

/** Whether a notification's sound is in the native project. */
export const hasSound = (os, name) => isBundled[os](os === 'ios' ? `${BUNDLE}/${name}` : name);

/**
 * The native side of react-native-sound. `played` holds the category that each tone was loaded under, `players`
 * those not yet released, and `broken` fails every load.
 */
export function createSpeaker(os) {
  let category;
  const speaker = {broken: false, played: [], players: new Map()};
  speaker.native = {
    ...emitterCalls,
    getDirectories: () => ({MainBundlePath: BUNDLE}),
    setCategory(name) {
      category = name;
    },
    prepare(name, key, options, done) {
      const loads = !speaker.broken && isBundled[os](name);
      if (loads) {
        speaker.players.set(key, category);
      }
      Promise.resolve().then(() => (loads ? done(null, {duration: 1}) : done({message: 'resource not found'})));
    },
    play(key, done) {
      speaker.played.push(speaker.players.get(key));
      Promise.resolve(true).then(done);
    },
    release: (key) => speaker.players.delete(key),
  };
  return speaker;
}
