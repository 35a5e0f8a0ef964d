import fs from 'node:fs/promises';
import {expect} from './Fixtures';

/** The control with this test id on the screen in view. Screens beneath it stay in the page, hidden. */
export const control = (page, id) => page.getByTestId(id).filter({visible: true});

/** Taps each control in turn. */
export async function tap(page, ...ids) {
  // A tab behind another paints once a second.
  await page.bringToFront();
  for (const id of ids) {
    await control(page, id).first().tap();
  }
}

/** Starts a case from the case list. */
export const startCase = (page) => tap(page, 'new-case', 'new-case-save');

/** Logs an adrenaline dose and waits until the counter, which moves once it is stored, reads `count`. */
export async function logDose(page, count) {
  await tap(page, 'log-adrenaline');
  await expectDoses(page, count);
}

/** Waits until the Live panel counts this many adrenaline doses. */
export const expectDoses = (page, count) =>
  expect(control(page, 'count-adrenaline')).toHaveText(new RegExp(`^\\D*${count}`));

/** Ends the case, exports it and returns the type of each entry in the file. */
export async function endAndExport(page) {
  await tap(page, 'end-case', 'confirm');
  const [download] = await Promise.all([page.waitForEvent('download'), tap(page, 'export-json')]);
  const {entries} = JSON.parse(await fs.readFile(await download.path(), 'utf8'));
  return entries.map((entry) => entry.type);
}

/** Records a short case from the case list, and checks that its export holds what was tapped. */
export async function recordAndExport(page) {
  await startCase(page);
  await tap(page, 'log-cpr_start', 'log-shock', 'energy-200');
  await logDose(page, 1);
  expect(await endAndExport(page)).toEqual(['cpr_start', 'shock', 'adrenaline']);
}
