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
