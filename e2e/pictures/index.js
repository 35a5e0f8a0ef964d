// Takes the pictures in docs/images from the production build, with a held clock so that each run gives the same.
require('@babel/register');
const path = require('node:path');
const {chromium} = require('@playwright/test');
const {launchOptions} = require('../support/Browser');
const {pass} = require('../support/Clock');
const {spaceOutTouches} = require('../support/Fixtures');
const {startServer} = require('../support/Server');
const {control, tap} = require('../support/ShortCase');
const {beginCase, enter, inSettings, launchHeld, logApart, restartTimer, tapShowing} = require('../support/Steps');
const {fileOf, importAndOpen, mergeFile, readJson, reference} = require('../support/Transfers');
const {rootDir} = require('../../web/Paths');

const tablet = {width: 1180, height: 820};
const phone = {width: 390, height: 844};

async function checkRhythmAndShock(page, afterS) {
  await logApart(page, afterS, 'cpr_pause');
  await logApart(page, 2, 'rhythm_check');
  await tapShowing(page, 'detail', 'VF');
  await logApart(page, 6, 'shock');
}

async function resumeCpr(page, joules) {
  await tap(page, `energy-${joules}`);
  await logApart(page, 2, 'cpr_start');
  await restartTimer(page);
}

/** A drill in VF, two seconds after its third shock, with the energy still to choose. */
async function drill(page) {
  await beginCase(page, {label: 'Ward 4 drill', training: true});
  await logApart(page, 6, 'cpr_start');
  await checkRhythmAndShock(page, 121);
  await resumeCpr(page, 150);
  await logApart(page, 50, 'access');
  await tapShowing(page, 'detail', /^IV$/);
  await checkRhythmAndShock(page, 62);
  await resumeCpr(page, 200);
  await logApart(page, 4, 'adrenaline');
  await tapShowing(page, 'detail', '1 mg IV');
  await logApart(page, 40, 'airway');
  await tapShowing(page, 'detail', 'Supraglottic');
  await pass(page, 6);
  await restartTimer(page);
  await checkRhythmAndShock(page, 98);
  await pass(page, 2);
}

async function openRecord(page, name) {
  await inSettings(page, () => enter(page, 'device-name', 'Tablet 4KD7'));
  await importAndOpen(page, reference(name));
  // The clock runs from here, so that the toast goes and the lists fill.
  await page.clock.resume();
  await control(page, 'message').waitFor({state: 'hidden'});
}

async function previewMerge(page) {
  await openRecord(page, 'copy-a.json');
  const copy = await readJson(reference('copy-b.json'));
  copy.entries.findLast(({type}) => type === 'note').text = 'Blood pressure measured';
  await mergeFile(page, fileOf(copy));
  await control(page, 'conflict-row').first().waitFor();
}

async function openReport(page) {
  await openRecord(page, 'vf-midnight.json');
  await tap(page, 'open-report');
  await control(page, 'measure-fraction').waitFor();
}

const pictures = [
  ['live-tablet', tablet, drill],
  ['live-phone', phone, drill],
  ['timeline', tablet, (page) => openRecord(page, 'vf-midnight.json')],
  ['report', {...tablet, height: 1100}, openReport],
  ['merge-preview', tablet, previewMerge],
];

/** Stops each animation at 2 s, when a flash is over and the strip's bar is part way, and waits for the fonts. */
const settle = `
  document.getAnimations().forEach((animation) => {
    animation.pause();
    animation.currentTime = 2000;
  });
  document.fonts.ready.then(() => null);
`;

async function main() {
  const server = await startServer();
  const browser = await chromium.launch(launchOptions);
  try {
    for (const [name, viewport, arrange] of pictures) {
      const page = await browser.newPage({
        viewport,
        baseURL: server.url,
        deviceScaleFactor: 1.5,
        hasTouch: true,
        locale: 'en-GB',
        timezoneId: 'UTC',
        serviceWorkers: 'block',
      });
      await page.addInitScript(spaceOutTouches);
      await launchHeld(page);
      await arrange(page);
      await page.evaluate(settle);
      const file = path.join('docs', 'images', `${name}.png`);
      await page.screenshot({path: path.join(rootDir, file)});
      await page.close();
      console.log(file);
    }
  } finally {
    await browser.close();
    await server.stop();
  }
}

main().catch((error) => {
  console.error(error);
  process.exitCode = 1;
});
