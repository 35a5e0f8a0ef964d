import fs from 'node:fs';
import {START, isoAt, pass} from './support/Clock';
import {expect, test} from './support/Fixtures';
import {makeNotes, makeRecord} from './support/MadeRecords';
import {control, tap} from './support/ShortCase';
import {
  beginCase,
  expectCounts,
  expectLivePanel,
  expectMessage,
  expectRows,
  launch,
  launchHeld,
  log,
  restart,
  showing,
  tapShowing,
} from './support/Steps';
import {setWrites, storedRows} from './support/StoredRows';
import {
  applyMerge,
  exportFile,
  exportFiles,
  exportedEntries,
  fileOf,
  importAndOpen,
  importFile,
  mergeFile,
  readJson,
  reference,
} from './support/Transfers';

const FIVE_MB = 5 * 1024 * 1024;
const clean = reference('accepted/clean.json');

/** The clean record, padded with spaces to a size in bytes. */
const cleanOfSize = (bytes) => fileOf(fs.readFileSync(clean, 'utf8') + ' '.repeat(bytes - fs.statSync(clean).size));

const causes = {
  '30-february.json': /Entry 2.*no real date/,
  'another-app.json': /not a record from this app/,
  'cut-short.json': /not JSON, or is incomplete/,
  'energy-4000.json': /Entry 2.*energy.*outside 1 to 400 J/,
  'newer-version.json': /version is 2.*reads version 1/,
  'no-time-zone.json': /Entry 2.*no time zone/,
  'one-id-two-entries.json': /Entries 1 and 3 differ but share an id/,
  'plain-text.json': /not JSON, or is incomplete/,
  'utf-16.json': /not UTF-8/,
};

/** Offers each `[file, cause]` through `choose`, and checks that it is refused and that nothing stored changes. */
async function expectRefusals(page, choose, refusals) {
  const before = await storedRows(page);
  for (const [file, cause] of refusals) {
    await choose(page, file);
    await expectMessage(page, cause);
    await tap(page, 'dismiss-message');
    await expect(control(page, 'message')).toBeHidden();
  }
  expect(await storedRows(page)).toEqual(before);
}

test('each accepted file gives the same case and entries as the clean one', async ({page}) => {
  const expected = await readJson(clean);
  await launchHeld(page);
  const names = fs.readdirSync(reference('accepted'));
  expect(names).toHaveLength(6);
  for (const name of names) {
    await importAndOpen(page, reference(`accepted/${name}`));
    await expectRows(page, 'timeline-row', [/08:00:05.*CPR start/, /08:01:01.*200 J/, 'Adrénaline – 心拍再開']);
    expect((await exportFile(page)).record, name).toEqual({...expected, exportedAt: isoAt(0)});
    await tap(page, 'go-back', 'delete-case', 'confirm');
    await expectRows(page, 'case-row', []);
  }
});

test('each refused file names its cause and changes nothing, on import and on merge', async ({page}) => {
  expect(fs.readdirSync(reference('refused')).sort()).toEqual(Object.keys(causes));
  const refusals = Object.entries(causes).map(([name, cause]) => [reference(`refused/${name}`), cause]);
  await launch(page);
  await importAndOpen(page, clean);
  await expectRefusals(page, mergeFile, refusals);
  await tap(page, 'go-back');
  await expectRefusals(page, importFile, refusals);
});

test('a refusal stays until it is dismissed', async ({page}) => {
  await launchHeld(page);
  await importFile(page, fileOf(''));
  await expectMessage(page, 'empty');
  await page.clock.runFor(60_000);
  await expectMessage(page, 'empty');
});

test('cancelling the chooser does nothing', async ({page}) => {
  await launch(page);
  await importFile(page, []);
  await importFile(page, clean);
  await expectRows(page, 'case-row', ['3 events']);
  await expect(control(page, 'dismiss-message')).toBeHidden();
});

test('an import that cannot be stored says so and leaves nothing behind', async ({page}) => {
  await launch(page);
  await expect.poll(() => storedRows(page)).toHaveProperty('settings');
  await setWrites(page, 'failing');
  await expectRefusals(page, importFile, [[clean, 'could not store']]);
  await expectRows(page, 'case-row', []);
});

test('an Active case comes in Closed at its last entry while another is Active', async ({page}) => {
  const startedAt = START - 3600_000;
  await launchHeld(page);
  await beginCase(page);
  await tap(page, 'open-cases');
  await importFile(page, fileOf(makeRecord({startedAt, entries: [{type: 'rosc', at: startedAt + 95_000}]})));
  await expectMessage(page, 'came in Closed');
  await expectRows(page, 'case-row', ['Active', /01:35.*Closed/]);
  await pass(page, 1);
  await restart(page);
  await expect(control(page, 'elapsed')).toHaveText('00:01');
});

test.describe('large files', () => {
  test.slow();
  test.beforeEach(({page}) => launch(page));

  test('those past a limit are refused, and one of exactly 5 MB is read', async ({page}) => {
    await importFile(page, cleanOfSize(FIVE_MB));
    await expectRows(page, 'case-row', ['3 events']);
    await expectRefusals(page, importFile, [
      [cleanOfSize(FIVE_MB + 1), /larger than 5 MB/],
      [fileOf(makeNotes(5001)), /5,001 entries.*5,000/],
      [fileOf('['.repeat(500_000) + ']'.repeat(500_000)), /not JSON|not a record/],
    ]);
  });

  test('one of 2 GB is refused unread', async ({page}, testInfo) => {
    const file = testInfo.outputPath('huge.json');
    fs.writeFileSync(file, '');
    fs.truncateSync(file, 2 * 1024 ** 3);
    await page.evaluate(() => {
      for (const method of ['arrayBuffer', 'bytes', 'text', 'stream']) {
        Blob.prototype[method] = () => Promise.reject(new Error('The file was read.'));
      }
    });
    await expectRefusals(page, importFile, [[file, /larger than 5 MB/]]).finally(() => fs.rmSync(file));
  });

  test('5,000 Japanese notes are readable to the last after a restart, and preview against themselves', async ({
    page,
  }) => {
    const record = makeNotes(5000, 200);
    await importFile(page, fileOf(record));
    await expectRows(page, 'case-row', ['5,000 events']);
    await restart(page);
    await tap(page, 'case-row');
    await expect(control(page, 'timeline-row').first()).toContainText(record.entries[0].text);
    await expect(async () => {
      await control(page, 'timeline-list').hover();
      await page.mouse.wheel(0, 1e7);
      await expect(showing(page, 'timeline-row', record.entries[4999].text)).toBeInViewport({timeout: 2000});
    }).toPass({timeout: 40_000});
    expect(await exportedEntries(page)).toEqual(record.entries);
    await mergeFile(page, fileOf(record));
    await expect(control(page, 'merge-skipped')).toHaveText(/^5,?000$/);
  });

  test('the screen takes no touch or key while a large file is being stored', async ({page}) => {
    // Stalling the launch's write, or the sync just after it, would hold the import up before it came to saving.
    await expect.poll(() => storedRows(page)).toHaveProperty('settings');
    await page.evaluate(() => new Promise((resolve) => setTimeout(resolve, 200)));
    await setWrites(page, 'stalled');
    await importFile(page, fileOf(makeNotes(1000)));
    await expect(control(page, 'progress')).toContainText('Saving');
    const {x, y} = await control(page, 'new-case').first().boundingBox();
    await page.touchscreen.tap(x + 20, y + 20);
    await control(page, 'new-case').first().press('Enter');
    await setWrites(page, 'working');
    await expectRows(page, 'case-row', ['1,000 events']);
    await expect(page.getByRole('dialog')).toBeHidden();
  });

  test('a case past 5,000 entries goes out in parts that merge back into one', async ({page}) => {
    await importAndOpen(page, fileOf(makeNotes(5000)));
    await tap(page, 'reopen-case');
    await expectLivePanel(page);
    await log(page, 'adrenaline', 'rosc');
    await tap(page, 'end-case', 'confirm');
    const parts = await exportFiles(page, 2);
    await expectMessage(page, '2 parts');
    expect(parts.map(({name}) => name)).toEqual([expect.stringContaining('1-of-2'), expect.stringContaining('2-of-2')]);
    const entries = parts.flatMap(({record}) => record.entries);
    expect(entries).toHaveLength(5002);

    await tap(page, 'dismiss-message', 'go-back', 'delete-case', 'confirm');
    await expectRows(page, 'case-row', []);
    await importFile(page, parts[1].file);
    await expectRows(page, 'case-row', ['2 events']);
    await importFile(page, parts[0].file);
    await expectCounts(page, {'merge-skipped': 0, 'merge-conflicts': 0});
    await applyMerge(page);
    await restart(page);
    await tapShowing(page, 'case-row', '5,002 events');
    expect((await exportFiles(page, 2)).flatMap(({record}) => record.entries)).toEqual(entries);
  });
});
