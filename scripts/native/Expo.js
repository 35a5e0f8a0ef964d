const {execFileSync} = require('node:child_process');
const fs = require('node:fs');
const path = require('node:path');

/** The project's folder. */
const root = path.join(__dirname, '../..');

// Sharp, where a machine happens to have it, resizes the icons to other pixels.
const settings = {CI: '1', EXPO_OFFLINE: '1', EXPO_NO_TELEMETRY: '1', EXPO_IMAGE_UTILS_NO_SHARP: '1'};

const run = (script, args, cwd) =>
  execFileSync(process.execPath, [require.resolve(script), ...args], {
    cwd,
    encoding: 'utf8',
    env: {...process.env, ...settings},
    maxBuffer: Infinity,
    stdio: ['ignore', 'pipe', 'inherit'],
  });

/** Runs Expo's command line offline and returns what it printed. Throws if it fails. */
const runExpo = (args, cwd = root) => run('expo/bin/cli', args, cwd);

const packageAround = (folder) =>
  fs.existsSync(path.join(folder, 'package.json')) ? folder : packageAround(path.dirname(folder));

/** The packages whose native code a build for 'ios' or 'android' links, as `{name: folder}`. */
function linkedPackages(platform) {
  const ask = (command, name) => JSON.parse(run('expo/bin/autolinking', [command, '--json', '--platform', name], root));
  const libraries = Object.values(ask('react-native-config', platform).dependencies).filter(
    (library) => library.platforms[platform],
  );
  const {modules} = ask('resolve', platform === 'ios' ? 'apple' : platform);
  const folderOf = (module) => packageAround(module.projects?.[0].sourceDir ?? module.pods[0].podspecDir);
  return Object.fromEntries([
    ...modules.map((module) => [module.packageName, folderOf(module)]),
    ...libraries.map((library) => [library.name, library.root]),
  ]);
}

module.exports = {linkedPackages, root, runExpo};
