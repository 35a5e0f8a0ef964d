const fs = require('node:fs');
const path = require('node:path');
const {packages} = require('../../package-lock.json');
const {rootDir} = require('../../web/Paths');
const {npm} = require('./Run');

// Set-up reports on stderr, which leaves stdout to the caller: `npm pack` prints its file's name there.
const onStderr = {stdio: ['inherit', process.stderr, process.stderr]};
// An outer npm passes its flags down, and under `npm install --global` or `npm pack --dry-run` these would do nothing.
const inCheckout = ['--global=false', '--dry-run=false'];

function installedVersion(folder) {
  try {
    return JSON.parse(fs.readFileSync(path.join(rootDir, folder, 'package.json'))).version;
  } catch {
    return undefined;
  }
}

function matchesLockFile() {
  return Object.entries(packages).every(
    ([folder, {version, optional, devOptional}]) =>
      folder === '' || optional || devOptional || installedVersion(folder) === version,
  );
}

/** Installs the locked packages unless they are there already, then writes the production browser build. */
function installAndBuild() {
  if (!matchesLockFile()) {
    npm(['ci', '--include=dev', '--ignore-scripts', '--no-audit', '--no-fund', ...inCheckout], onStderr);
  }
  npm(['run', 'build:web', ...inCheckout], onStderr);
}

module.exports = {installAndBuild};
