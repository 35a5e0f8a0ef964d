// Bundles iOS and Android into build/ with the commands of a release build, through to Hermes bytecode.
// Usage: node scripts/native/bundle.js [--no-bytecode] [--entry FILE]
const {execFileSync, spawnSync} = require('node:child_process');
const fs = require('node:fs');
const path = require('node:path');
const {parseArgs} = require('node:util');
const {root, runExpo} = require('./Expo');

const {values: options} = parseArgs({
  options: {entry: {type: 'string', default: 'index.js'}, 'no-bytecode': {type: 'boolean'}},
});

const bundleNames = {ios: 'main.jsbundle', android: 'index.android.bundle'};
const shippedCompilers = {darwin: 'osx-bin/hermesc', linux: 'linux64-bin/hermesc', win32: 'win64-bin/hermesc.exe'};

// The shipped Linux compiler is for x86-64 only. Skipping is limited to that case, so it cannot hide a broken install.
function findCompiler() {
  const folder = path.join(path.dirname(require.resolve('hermes-compiler/package.json')), 'hermesc');
  const compiler = process.env.HERMESC ?? path.join(folder, shippedCompilers[process.platform] ?? '');
  if (spawnSync(compiler, ['-version']).status === 0) {
    return compiler;
  }
  if (process.env.HERMESC || process.platform === 'darwin' || process.arch === 'x64') {
    throw new Error(`${compiler} does not run. Set HERMESC to one that does, or pass --no-bytecode.`);
  }
  console.warn(
    `Bytecode is NOT checked: no hermesc ships for ${process.platform} ${process.arch}. Set HERMESC to one.`,
  );
  return null;
}

const report = (file) => console.log(`${path.relative(root, file)}: ${Math.round(fs.statSync(file).size / 1000)} kB`);

const compiler = options['no-bytecode'] ? null : findCompiler();
for (const [platform, name] of Object.entries(bundleNames)) {
  const folder = path.join(root, 'build', platform);
  const bundle = path.join(folder, name);
  fs.rmSync(folder, {recursive: true, force: true});
  fs.mkdirSync(folder, {recursive: true});
  const flags = {
    platform,
    dev: false,
    minify: false,
    'entry-file': path.resolve(root, options.entry),
    'bundle-output': bundle,
    'assets-dest': folder,
  };
  runExpo(['export:embed', ...Object.entries(flags).flatMap(([flag, value]) => [`--${flag}`, String(value)])]);
  report(bundle);
  if (compiler) {
    execFileSync(compiler, ['-w', '-O', '-emit-binary', '-out', `${bundle}.hbc`, bundle], {stdio: 'inherit'});
    report(`${bundle}.hbc`);
  }
}
