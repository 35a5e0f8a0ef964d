// Installs the app outside the checkout, from `npm pack` and from the git address, and fetches it from each install.
const assert = require('node:assert/strict');
const {spawn} = require('node:child_process');
const {once} = require('node:events');
const fs = require('node:fs');
const os = require('node:os');
const path = require('node:path');
const {pathToFileURL} = require('node:url');
const {name, version} = require('../../package.json');
const {rootDir} = require('../../web/Paths');
const {npm} = require('./Run');

const scratch = fs.mkdtempSync(path.join(os.tmpdir(), `${name}-`));
const env = {...process.env, DIST_DIR: ''};
process.on('exit', () => fs.rmSync(scratch, {recursive: true, force: true}));

async function fetchText(address, file) {
  const response = await fetch(new URL(file, address));
  assert.equal(response.status, 200, `${file} is not served`);
  return response.text();
}

async function checkInstall(label, source) {
  const cwd = fs.mkdtempSync(path.join(scratch, 'install-'));
  fs.writeFileSync(path.join(cwd, 'package.json'), '{}');
  npm(['install', '--no-audit', '--no-fund', source], {cwd, env});

  const server = spawn(path.join(cwd, 'node_modules/.bin', name), ['--port', '0'], {cwd, env, stdio: [0, 'pipe', 2]});
  try {
    const [greeting] = await Promise.race([once(server.stdout, 'data'), once(server, 'exit')]);
    const [address] = String(greeting).match(/http:\S+/) ?? assert.fail('The installed command did not start.');
    const files = [...(await fetchText(address, 'service-worker.js')).matchAll(/url:"([^"]+)"/g)].map(([, url]) => url);
    assert.ok(files.includes('index.html'), 'The service worker does not list the page.');
    await Promise.all(files.map((file) => fetchText(address, file)));
    console.log(`Installed from ${label}: all ${files.length} files of the app are served.`);
  } finally {
    server.kill();
  }
}

async function main() {
  npm(['pack', '--pack-destination', scratch], {env});
  await checkInstall('npm pack', path.join(scratch, `${name}-${version}.tgz`));
  await checkInstall('git', `git+${pathToFileURL(rootDir)}`);
}

main();
