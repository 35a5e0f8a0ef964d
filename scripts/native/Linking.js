const fs = require('node:fs');
const path = require('node:path');
const {dependencies} = require('../../package.json');
const {root} = require('./Expo');

const leftOut = {ios: ['react-native-share'], android: []};

const hasNativeCode = (name) =>
  name !== 'react-native' && fs.existsSync(path.join(root, 'node_modules', name, 'android'));

/** The rules that autolinking breaks on a platform, given the names of the packages that it links there. */
function linkingProblems(platform, linked) {
  const isWanted = (name) => !leftOut[platform].includes(name);
  return Object.keys(dependencies)
    .filter((name) => hasNativeCode(name) && linked.includes(name) !== isWanted(name))
    .map((name) => `${name} is ${isWanted(name) ? 'linked' : 'not linked'} on ${platform}`);
}

/** The texts of the Android manifests in these packages' folders. */
const manifestsIn = (folders) =>
  folders
    .flatMap((folder) => ['', 'New'].map((kind) => path.join(folder, `android/src/main/AndroidManifest${kind}.xml`)))
    .filter((file) => fs.existsSync(file))
    .map((file) => fs.readFileSync(file, 'utf8'));

module.exports = {linkingProblems, manifestsIn};
