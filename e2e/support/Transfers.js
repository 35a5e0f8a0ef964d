import fs from 'node:fs/promises';
import path from 'node:path';
import {rootDir} from '../../web/Paths';
import {expect} from './Fixtures';
import {control, tap} from './ShortCase';

/** The path of a reference record, or of a folder of them. */
export const reference = (name) => path.join(rootDir, 'js/__tests__/fixtures/cases', name);

export const readJson = async (file) => JSON.parse(await fs.readFile(file, 'utf8'));

/** A file for the chooser, from text or from a value to write as JSON. */
export const fileOf = (content) => ({
  name: 'record.json',
  mimeType: 'application/json',
  buffer: Buffer.from(typeof content === 'string' ? content : JSON.stringify(content)),
});

/** Taps a control that opens the file chooser, and picks a path or a `fileOf`. */
export async function chooseFile(page, id, file) {
  const [chooser] = await Promise.all([page.waitForEvent('filechooser'), tap(page, id)]);
  await chooser.setFiles(file);
}

export const importFile = (page, file) => chooseFile(page, 'import-json', file);
export const mergeFile = (page, file) => chooseFile(page, 'merge-file', file);

/** Imports a Closed case into an empty case list, and opens its Timeline. */
export async function importAndOpen(page, file) {
  await importFile(page, file);
  await tap(page, 'case-row');
  await expect(control(page, 'summary')).toBeVisible();
}

/** Taps Merge in the preview, and waits for the Timeline. */
export async function applyMerge(page) {
  await tap(page, 'merge-apply');
  await expect(control(page, 'summary')).toBeVisible();
}

/** Exports from the Timeline. Resolves with `count` files, each `{name, file (its path), record}`. */
export async function exportFiles(page, count) {
  const downloads = [];
  const collect = (download) => downloads.push(download);
  page.on('download', collect);
  await tap(page, 'export-json');
  await expect.poll(() => downloads.length).toBe(count);
  page.off('download', collect);
  return Promise.all(
    downloads.map(async (download) => {
      const file = await download.path();
      return {name: download.suggestedFilename(), file, record: await readJson(file)};
    }),
  );
}

export const exportFile = async (page) => (await exportFiles(page, 1))[0];
export const exportedEntries = async (page) => (await exportFile(page)).record.entries;
