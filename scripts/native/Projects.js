const fs = require('node:fs');
const os = require('node:os');
const path = require('node:path');
const {root, runExpo} = require('./Expo');

const inputs = ['app.json', 'package.json', 'react-native.config.js', 'assets', 'plugins'];

// What CocoaPods, Xcode, Gradle and editors leave in the projects.
const leftByTools =
  /^(\.cxx|\.DS_Store|\.gradle|\.idea|\.kotlin|\.xcode\.env\.local|build|local\.properties|Podfile\.lock|Pods|xcuserdata|.*\.iml|.*\.xcworkspace)$/;

const filesUnder = (base, folder) =>
  fs
    .readdirSync(path.join(base, folder), {withFileTypes: true})
    .filter(({name}) => !leftByTools.test(name))
    .flatMap((item) => (item.isDirectory() ? filesUnder(base, `${folder}/${item.name}`) : [`${folder}/${item.name}`]));

/** The files of ios/ and android/ under `base`, as a Map from path to bytes. */
function readProjects(base = root) {
  const names = ['android', 'ios']
    .filter((folder) => fs.existsSync(path.join(base, folder)))
    .flatMap((folder) => filesUnder(base, folder));
  return new Map(names.map((name) => [name, fs.readFileSync(path.join(base, name))]));
}

/** The same Map for projects made afresh from app.json. Prebuild edits package.json, so it runs in a copy. */
function generateProjects() {
  const scratch = fs.mkdtempSync(path.join(os.tmpdir(), 'native-projects-'));
  try {
    inputs.forEach((name) => fs.cpSync(path.join(root, name), path.join(scratch, name), {recursive: true}));
    fs.symlinkSync(path.join(root, 'node_modules'), path.join(scratch, 'node_modules'), 'junction');
    runExpo(['prebuild', '--no-install'], scratch);
    return readProjects(scratch);
  } finally {
    fs.rmSync(scratch, {recursive: true, force: true});
  }
}

module.exports = {generateProjects, readProjects};
