import {existsSync, readFileSync} from 'node:fs';
import {join} from 'node:path';
import {mixesAudio} from '../../../../scripts/native/IosRules';
import {emitterCalls} from './Answers';

const BUNDLE = '/var/CardiacArrestRecord.app';
const fromRoot = (path) => join(__dirname, '../../../..', path);
const inProject = (path) => existsSync(fromRoot(path));

// A sound loads only if the native project really holds it, under the name that the platform looks up.
const isBundled = {
  ios: (name) => name.startsWith(BUNDLE) && inProject(name.replace(BUNDLE, 'ios/CardiacArrestRecord')),
  android: (name) => inProject(`android/app/src/main/res/raw/${name}.wav`),
};

/** Whether a notification's sound is in the native project. */
export const hasSound = (os, name) => isBundled[os](os === 'ios' ? `${BUNDLE}/${name}` : name);

function sessionAtLaunch(os) {
  if (os === 'android') {
    return {category: undefined, mixes: true};
  }
  const mixes = mixesAudio(readFileSync(fromRoot('ios/CardiacArrestRecord/AppDelegate.swift'), 'utf8'));
  return {category: mixes ? 'Playback' : 'SoloAmbient', mixes};
}

/**
 * The native side of react-native-sound. `played` holds the category that each tone was loaded under, `players`
 * those not yet released, and `broken` fails every load. `otherAppPlays` ends for good at a tone that does not mix.
 */
export function createSpeaker(os) {
  let {category, mixes} = sessionAtLaunch(os);
  const speaker = {broken: false, otherAppPlays: true, played: [], players: new Map()};
  speaker.native = {
    ...emitterCalls,
    getDirectories: () => ({MainBundlePath: BUNDLE}),
    setCategory(name, mixWithOthers) {
      // On iOS the library adds a Bluetooth option to mixing, which only a recording category takes.
      if (os === 'android' || !mixWithOthers) {
        [category, mixes] = [name, mixWithOthers];
      }
    },
    prepare(name, key, options, done) {
      const loads = !speaker.broken && isBundled[os](name);
      if (loads) {
        speaker.players.set(key, category);
      }
      Promise.resolve().then(() => (loads ? done(null, {duration: 1}) : done({message: 'resource not found'})));
    },
    play(key, done) {
      speaker.otherAppPlays &&= mixes;
      speaker.played.push(speaker.players.get(key));
      Promise.resolve(true).then(done);
    },
    release: (key) => speaker.players.delete(key),
  };
  return speaker;
}
