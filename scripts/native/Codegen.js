const {spawnSync} = require('node:child_process');
const fs = require('node:fs');
const os = require('node:os');
const path = require('node:path');
const {root} = require('./Expo');

const generator = path.join(root, 'node_modules/react-native/scripts/generate-codegen-artifacts.js');

const specNameOf = (folder) => JSON.parse(fs.readFileSync(path.join(folder, 'package.json'))).codegenConfig?.name;

/** The paths, under `folder`, of the headers that declare anything. A library with no specs gets empty ones. */
const filledHeaders = (folder) =>
  fs
    .readdirSync(folder, {recursive: true})
    .filter((name) => name.endsWith('.h') && /^class /m.test(fs.readFileSync(path.join(folder, name), 'utf8')));

/**
 * Runs React Native's codegen, the first step of a native build, and returns the rules that it shows to be broken.
 * `linked` is what `linkedPackages` returns for the platform.
 */
function codegenProblems(platform, linked, project = root) {
  const scratch = fs.mkdtempSync(path.join(os.tmpdir(), 'native-codegen-'));
  try {
    const output = path.join(scratch, 'output');
    const flags = ['--path', project, '--targetPlatform', platform, '--outputPath', output, '--forceOutputPath'];
    // It leaves a temporary folder for each library.
    const env = {...process.env, TMPDIR: scratch, NO_COLOR: '1'};
    const {status, stdout, stderr} = spawnSync(process.execPath, [generator, ...flags], {encoding: 'utf8', env});
    if (status !== 0) {
      return [`Codegen runs for ${platform}:\n${stdout.split('\n').slice(-8).join('\n')}${stderr}`];
    }
    const headers = filledHeaders(output);
    const lacksCode = (specName) => specName && !headers.some((header) => header.includes(specName));
    return Object.keys(linked)
      .filter((name) => lacksCode(specNameOf(linked[name])))
      .map((name) => `Codegen finds the specs of ${name} on ${platform}`);
  } finally {
    fs.rmSync(scratch, {recursive: true, force: true});
  }
}

module.exports = {codegenProblems};
