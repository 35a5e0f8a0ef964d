import {expect, test} from './support/Fixtures';
import {control, endAndExport, logDose, tap} from './support/ShortCase';
import {beginCase, launch} from './support/Steps';

const laterScript = /static\/later\./;

/** Holds the later script back. Resolves with a function that lets it through. */
async function holdLaterCode(page) {
  let release;
  const released = new Promise((resolve) => (release = resolve));
  await page.route(laterScript, (route) => released.then(() => route.continue()));
  return release;
}

test('New case, touched before its form has arrived, starts at the touch', async ({page}) => {
  const release = await holdLaterCode(page);
  await page.clock.setFixedTime('2026-04-15T10:00:00Z');
  await launch(page);
  await tap(page, 'new-case');
  await expect(control(page, 'arriving')).toBeVisible();
  await page.clock.setFixedTime('2026-04-15T10:00:20Z');
  release();
  await tap(page, 'new-case-save');
  await expect(control(page, 'elapsed')).toHaveText('00:20');
});

test('the Live panel records without the later code, which is asked for again until it comes', async ({page}) => {
  await launch(page);
  await beginCase(page);
  await page.route(laterScript, (route) => route.abort());
  await launch(page);
  await tap(page, 'log-shock', 'energy-200', 'open-phrases');
  await expect(control(page, 'arriving')).toBeVisible();
  await tap(page, 'go-back');
  await logDose(page, 1);

  await tap(page, 'open-phrases');
  await expect(control(page, 'arriving')).toBeVisible();
  await page.unroute(laterScript);
  await tap(page, 'phrase');
  expect(await endAndExport(page)).toEqual(['shock', 'adrenaline', 'note']);
});

test('without the later code, Cases and End case say so, lead back to the Live panel and end nothing', async ({
  page,
}) => {
  await launch(page);
  await beginCase(page);
  const release = await holdLaterCode(page);
  await launch(page);
  for (const action of ['open-cases', 'end-case']) {
    await tap(page, action);
    await expect(control(page, 'arriving')).toBeVisible();
    await tap(page, 'go-back');
  }
  await logDose(page, 1);

  release();
  await tap(page, 'open-phrases', 'phrase');
  expect(await endAndExport(page)).toEqual(['adrenaline', 'note']);
});

test('after one failed fetch, the later code is fetched again before anything needs it', async ({page}) => {
  await page.route(laterScript, (route) => route.abort(), {times: 1});
  const arrived = page.waitForResponse(laterScript);
  await launch(page);
  expect((await arrived).ok()).toBe(true);
});
