const {spawnSync} = require('node:child_process');
const {rootDir} = require('../../web/Paths');

/** Runs a program in the checkout, and ends this process with its status if it fails. */
function run(program, args, options) {
  const {status, error} = spawnSync(program, args, {cwd: rootDir, stdio: 'inherit', ...options});
  if (status !== 0) {
    console.error(`"${program} ${args.join(' ')}" failed. ${error?.message ?? ''}`);
    process.exit(status ?? 1);
  }
}

/** Runs npm, which on Windows is a batch file and so needs a shell. */
function npm(args, options) {
  run('npm', args, {shell: process.platform === 'win32', ...options});
}

module.exports = {npm, run};
