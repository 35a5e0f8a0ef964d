import {overPlainHttp} from './support/Browser';
import {expect, test} from './support/Fixtures';
import {control, expectDoses, logDose, recordAndExport, startCase, tap} from './support/ShortCase';

test('from a sub-path, the app asks for nothing but its own files', async ({context, page, serve}) => {
  const {url} = await serve({base: '/tools/arrest/'});
  const asked = [];
  const missing = [];
  context.on('request', (request) => asked.push(request.url()));
  context.on('response', (response) => response.status() >= 400 && missing.push(response.url()));
  await page.goto(url);
  await recordAndExport(page);
  expect(asked.filter((address) => !address.startsWith(url))).toEqual([]);
  expect(missing).toEqual([]);
});

test('the policy in the page stops requests to another origin', async ({page, pageErrors, serve}) => {
  const other = await serve();
  await page.goto('/');
  const outcomes = await page.evaluate((url) => {
    const load = (tag, src) =>
      new Promise((onload, onerror) =>
        document.body.append(Object.assign(document.createElement(tag), {src, onload, onerror})),
      );
    const attempts = [
      fetch(url, {mode: 'no-cors'}),
      load('img', `${url}icon-192.png`),
      load('script', `${url}service-worker.js`),
    ];
    return Promise.allSettled(attempts).then((results) => results.map((result) => result.status));
  }, other.url);
  expect(outcomes).toEqual(['rejected', 'rejected', 'rejected']);
  expect(other.requests).toEqual([]);
  expect(pageErrors.splice(0).join()).toContain('Content Security Policy');
});

test('on plain http a case is recorded and exported, even if the server then stops', async ({page, serve}) => {
  const server = await serve();
  await page.goto(overPlainHttp(server.url));
  expect(await page.evaluate(() => window.isSecureContext)).toBe(false);
  await expect(control(page, 'new-case')).toBeVisible();
  await page.waitForLoadState('networkidle');
  await server.stop();
  await recordAndExport(page);
});

test('the manifest describes a home-screen app within its sub-path', async ({context, page, serve}) => {
  const {url} = await serve({base: '/tools/arrest/'});
  await page.goto(url);
  const {errors, manifest} = await (await context.newCDPSession(page)).send('Page.getAppManifest');
  expect(errors).toEqual([]);
  expect(manifest).toMatchObject({name: 'Cardiac Arrest Record', startUrl: url, scope: url, display: 'kStandalone'});
  const widths = await page.evaluate(
    (icons) =>
      Promise.all(icons.map(async (icon) => (await createImageBitmap(await (await fetch(icon.url)).blob())).width)),
    manifest.icons,
  );
  expect(widths).toEqual([192, 512, 512]);
});

test('the app asks the browser to keep its storage', async ({page}) => {
  await page.addInitScript(() => {
    navigator.storage.persist = async () => (window.askedToPersist = true);
  });
  await page.goto('/');
  await expect.poll(() => page.evaluate(() => window.askedToPersist)).toBe(true);
});

test('a double tap logs twice, with no zoom and no pull to refresh @phone', async ({page}) => {
  await page.goto('/');
  await startCase(page);
  await tap(page, 'log-adrenaline', 'log-adrenaline');
  await expectDoses(page, 2);
  await expect(control(page, 'log-adrenaline')).toHaveCSS('touch-action', /manipulation|pan-/);
  await expect(control(page, 'elapsed')).toHaveCSS('touch-action', 'manipulation');
  await expect(page.locator('html')).toHaveCSS('overscroll-behavior-y', 'none');
});

test.describe("the browser's Back button", () => {
  async function pressBack(page) {
    await page.evaluate(() => {
      window.guardIsUp = new Promise((resolve) => window.addEventListener('popstate', ({state}) => state && resolve()));
      history.back();
      return window.guardIsUp;
    });
  }

  test.beforeEach(async ({page}) => {
    await page.goto('/licences/Roboto.txt');
    await page.goto('/');
  });

  test('never leaves the Live panel, also after a reload', async ({page}) => {
    await startCase(page);
    await logDose(page, 1);
    await pressBack(page);
    await pressBack(page);
    await logDose(page, 2);
    await page.reload();
    await expectDoses(page, 2);
    await pressBack(page);
    await logDose(page, 3);
  });

  test('goes back one screen', async ({page}) => {
    await startCase(page);
    await tap(page, 'open-timeline');
    await expect(control(page, 'summary')).toBeVisible();
    await pressBack(page);
    await expect(control(page, 'summary')).toHaveCount(0);
    await logDose(page, 1);
  });

  test('leaves the app from the case list', async ({page}) => {
    await expect(control(page, 'new-case').first()).toBeVisible();
    await page.evaluate(() => history.back());
    await expect(page).toHaveURL(/Roboto\.txt$/);
  });
});
