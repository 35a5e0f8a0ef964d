import {createHash} from 'node:crypto';
import fs from 'node:fs';
import path from 'node:path';
import {distDir} from '../web/Paths';
import {expect, test} from './support/Fixtures';
import {control, endAndExport, logDose, recordAndExport, startCase} from './support/ShortCase';

test.use({serviceWorkers: 'allow'});

async function visitOnce(page, url) {
  await page.goto(url);
  await page.waitForFunction(() => navigator.serviceWorker.controller);
}

/** Replaces the build in `dir` as a release does: every script gets a new name, and the page gets `marker`. */
function publishUpdate(dir, marker) {
  const inDir = (file) => path.join(dir, file);
  const scripts = fs.readdirSync(inDir('static')).filter((name) => name.endsWith('.js'));
  const hashes = scripts.map((name) => name.split('.').at(-2));
  const rehash = (text) => hashes.reduce((result, hash) => result.replaceAll(hash, `${hash}n`), text);
  const rewrite = (file, change) => {
    const text = fs.readFileSync(inDir(file), 'utf8');
    fs.rmSync(inDir(file));
    fs.writeFileSync(inDir(rehash(file)), change(rehash(text)));
  };
  const revision = () =>
    createHash('md5')
      .update(fs.readFileSync(inDir('index.html')))
      .digest('hex');

  const oldRevision = revision();
  scripts.forEach((name) => rewrite(`static/${name}`, (text) => text));
  rewrite('index.html', (text) => text.replace('<title>', `<title>${marker} `));
  rewrite('service-worker.js', (text) => text.replace(oldRevision, revision()));
}

for (const base of ['/', '/wards/4b/']) {
  test(`after one visit to ${base}, a case is recorded and exported with the server stopped`, async ({
    context,
    serve,
  }) => {
    const server = await serve({base});
    const firstVisit = await context.newPage();
    await visitOnce(firstVisit, server.url);
    await (await context.newCDPSession(firstVisit)).send('Network.clearBrowserCache');
    await firstVisit.close();
    await server.stop();

    const failed = [];
    const page = await context.newPage();
    page.on('requestfailed', (request) => failed.push(request.url()));
    await page.goto(`${server.url}?from=home-screen`);
    await recordAndExport(page);
    expect(failed).toEqual([]);
  });
}

test('every file that the app can ask for is kept for offline use', async ({page, baseURL}) => {
  await visitOnce(page, baseURL);
  const kept = await page.evaluate(async () => {
    const cache = await caches.open((await caches.keys())[0]);
    return (await cache.keys()).map((request) => new URL(request.url).pathname.slice(1));
  });
  const built = fs
    .readdirSync(distDir, {recursive: true})
    .map((file) => file.replaceAll(path.sep, '/'))
    .filter((file) => !['', '.txt'].includes(path.extname(file)) && file !== 'service-worker.js');
  expect(kept.sort()).toEqual(built.sort());
});

test('an update leaves an Active case alone, and takes over at a later launch', async ({
  context,
  page,
  serve,
}, info) => {
  const dir = info.outputPath('site');
  fs.cpSync(distDir, dir, {recursive: true});
  const server = await serve({dir});
  await visitOnce(page, server.url);
  await page.reload();
  await startCase(page);
  await logDose(page, 1);
  let loads = 0;
  page.on('load', () => loads++);

  publishUpdate(dir, 'Updated');
  await page.evaluate(async () => (await navigator.serviceWorker.ready).update());
  await expect.poll(() => page.evaluate(async () => Boolean((await navigator.serviceWorker.ready).waiting))).toBe(true);
  await (await context.newCDPSession(page)).send('Network.clearBrowserCache');

  await logDose(page, 2);
  const oldScript = await page.locator('script').first().getAttribute('src');
  expect((await context.request.get(server.url + oldScript)).status()).toBe(404);
  expect(await page.evaluate(async (script) => (await fetch(script)).status, oldScript)).toBe(200);
  expect(await endAndExport(page)).toEqual(['adrenaline', 'adrenaline']);
  expect(loads).toBe(0);
  await expect(page).not.toHaveTitle(/Updated/);

  await page.close();
  let relaunched;
  await expect(async () => {
    await relaunched?.close();
    relaunched = await context.newPage();
    await relaunched.goto(server.url);
    expect(await relaunched.title()).toMatch(/Updated/);
  }).toPass();
  await expect(control(relaunched, 'case-row')).toHaveCount(1);
});
