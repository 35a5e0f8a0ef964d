import fs from 'node:fs/promises';
import {expect, test} from './support/Fixtures';
import {makeRecord} from './support/MadeRecords';
import {printedPages} from './support/Printing';
import {control, tap} from './support/ShortCase';
import {enter, expectMessage, expectRows, launch, launchIntoCase, logApart, restart, retime} from './support/Steps';
import {fileOf, importAndOpen, importFile, readJson, reference} from './support/Transfers';

const BANNER = 'Recording and teaching aid. It does not replace clinical judgement.';
const STARTED = Date.parse('2026-03-01T08:00:00Z');

/** A Closed case of `[seconds, type, fields]` entries that ends with the last of them. */
const caseOf = (entries, fields) =>
  fileOf(
    makeRecord({
      startedAt: STARTED,
      endedAt: STARTED + entries.at(-1)[0] * 1000,
      entries: entries.map(([seconds, type, own]) => ({type, at: STARTED + seconds * 1000, ...own})),
      ...fields,
    }),
  );

async function openTimeline(page, file) {
  await launch(page);
  await importAndOpen(page, file);
}

async function openReport(page, file) {
  await openTimeline(page, file);
  await tap(page, 'open-report');
}

async function expectMeasures(page, values) {
  for (const [name, value] of Object.entries(values)) {
    const tile = control(page, `measure-${name}`);
    await expect(tile).toContainText(value);
    if (value === 'Withheld') {
      await expect(tile).not.toContainText(/\d/);
    }
  }
}

test('the case across midnight has its figures in the summary and the report @phone', async ({page}) => {
  await openTimeline(page, reference('vf-midnight.json'));
  await expect(control(page, 'summary-first-shock')).toContainText(/23:54:15.*\+02:15/);
  await expect(control(page, 'summary-rosc')).toContainText(/00:03:04 · 00:17:00.*\+11:04 and \+25:00/);
  await expect(control(page, 'summary-arrest-time')).toContainText('17:54');
  await expect(control(page, 'summary-start')).toContainText('Wed 11 March, 23:52:00');
  await expect(control(page, 'summary-end')).toContainText('Thu 12 March, 00:18:00');

  await tap(page, 'open-report');
  await expectMeasures(page, {
    'first-cpr': '+00:50',
    'first-shock': '+02:15',
    'first-adrenaline': '+04:50',
    'arrest-time': '17 min 54 s',
    fraction: '92%',
    'longest-pause': '18 s',
    'dose-intervals': '04:15 · 04:00',
  });
  await expect(control(page, 'report')).toContainText('The checks found no gap.');
  await expect(control(page, 'report-chart')).toContainText('Pulse');
  await expect(control(page, 'report-row')).toHaveCount(57);
  expect(await control(page, 'report').evaluate(({firstChild: list}) => list.scrollWidth - list.clientWidth)).toBe(0);
  await tap(page, 'go-back');
  await expect(control(page, 'summary')).toBeVisible();
});

test('a missed CPR start withholds the pauses until it is added from its gap @phone', async ({page}) => {
  const record = await readJson(reference('vf-midnight.json'));
  record.entries = record.entries.filter(({at}) => !at.includes('23:58:46'));
  await openReport(page, fileOf(record));
  await expectRows(page, 'record-gap', ['CPR pause at 23:58:28 and again at 00:00:46']);
  await expectMeasures(page, {fraction: 'Withheld', 'longest-pause': 'Withheld', 'arrest-time': '17 min 54 s'});

  await tap(page, 'close-gap');
  await expect(control(page, 'time-input')).toHaveValue('23:58:36');
  await enter(page, 'time-input', '23:58:46');
  await tap(page, 'entry-save');
  await expectRows(page, 'record-gap', []);
  await expectMeasures(page, {fraction: '92%', 'longest-pause': '18 s'});
});

test('CPR after ROSC with no Re-arrest is not drawn as time with a pulse', async ({page}) => {
  const entries = [
    [0, 'cpr_start'],
    [100, 'rosc'],
    [200, 'cpr_start'],
    [400, 'termination'],
  ];
  await openTimeline(page, caseOf(entries));
  await expect(control(page, 'phase-bar')).toHaveAccessibleName('Arrest, ROSC, Re-arrest');
  await expect(control(page, 'summary-arrest-time')).toContainText('Withheld');
  await tap(page, 'open-report');
  await expectMeasures(page, {'arrest-time': 'Withheld', fraction: '100%'});
  await tap(page, 'close-gap', 'entry-save');
  await expectMeasures(page, {'arrest-time': '5 min 01 s'});
});

test('a long pause can be confirmed, which lasts, and taken back', async ({page}) => {
  const entries = [
    [0, 'cpr_start'],
    [120, 'cpr_pause'],
    [200, 'cpr_start'],
    [400, 'rosc'],
  ];
  await openReport(page, caseOf(entries));
  await tap(page, 'confirm-gap');
  await expectMeasures(page, {fraction: '80%', 'longest-pause': '1 min 20 s'});
  await restart(page);
  await tap(page, 'case-row', 'open-report');
  await expectRows(page, 'confirmed-gap', ['confirmed as real']);
  await tap(page, 'take-back-gap');
  await expectMeasures(page, {fraction: 'Withheld'});
});

test('a very long list in the handover is counted whole, and cut short on screen', async ({page}) => {
  await openTimeline(page, caseOf(Array.from({length: 62}, (_, n) => [30 * n, 'shock'])));
  await tap(page, 'open-report');
  await expect(control(page, 'report-handover')).toContainText(/62 shocks.*2 more\. Print and Copy text list them all/);
});

test('an Active case has a report so far', async ({page}) => {
  await launchIntoCase(page);
  await logApart(page, 30, 'cpr_start', 'adrenaline');
  await tap(page, 'open-timeline', 'open-report');
  await expect(control(page, 'report')).toContainText('still Active');
  await expectMeasures(page, {'first-cpr': '+00:30', 'first-adrenaline': '+01:00', 'first-shock': 'Not recorded'});
});

test('Copy text has the banner, the Training mark and what was first logged', async ({page, context}) => {
  await context.grantPermissions(['clipboard-read', 'clipboard-write']);
  await openTimeline(page, reference('vf-midnight.json'));
  await retime(page, '23:54:15', '23:54:14');
  await tap(page, 'open-report', 'report-copy');
  await expectMessage(page, 'copied');
  const text = await page.evaluate(() => navigator.clipboard.readText());
  expect(text).toContain(BANNER);
  expect(text).toContain('Training: not a patient');
  expect(text).toContain('23:54:14  +02:14  Shock 1: 150 J  [Edited; first logged as Shock, 150 J at 23:54:15]');
  expect(text.match(/^\d\d:\d\d:\d\d /gm)).toHaveLength(57);
});

test.describe('printing', () => {
  const fillers = [
    '',
    ' <b>&amp;</b>',
    ' with a longer remark'.repeat(8),
    ` ${'MW'.repeat(94)}`,
    ' 心拍再開'.repeat(30),
  ];
  const tag = (index) => `entry-${index + 1001}`;
  const entries = Array.from({length: 300}, (_, index) => [
    index * 7,
    ['note', 'shock', 'note', 'adrenaline', 'cpr_start', 'cpr_pause', 'note'][index % 7],
    {text: `${tag(index)}${fillers[index % fillers.length]}`},
  ]);

  test('300 entries all reach numbered pages, the same from the Timeline and the Report', async ({page}) => {
    await openTimeline(page, caseOf(entries, {training: true}));
    const fromTimeline = await printedPages(page);
    await tap(page, 'open-report');
    await expect(control(page, 'report')).toBeVisible();

    for (const format of ['A4', 'Letter']) {
      const pages = await printedPages(page, format);
      expect(pages).toEqual(fromTimeline);
      pages.forEach((text, index) => {
        expect(text).toContain(BANNER);
        expect(text).toContain(`Sun 1 March 2026, 08:00 · Training · page ${index + 1} of ${pages.length}`);
      });
      const listed = pages.join('\n').split(/^Entries$/m)[1];
      expect(listed.match(/entry-\d+/g)).toEqual(entries.map((entry, index) => tag(index)));
      expect(listed).toContain('entry-1002 <b>&amp;</b>');
    }
  });

  test('Print starts the browser’s printing, with the report in place', async ({page}) => {
    await openReport(page, reference('vf-midnight.json'));
    await page.evaluate(() => window.addEventListener('beforeprint', () => (window.printing = true)));
    await tap(page, 'report-print');
    await page.waitForFunction(() => window.printing);
    await expect(page.locator('#paper')).toContainText('page 1 of 3');
  });

  test('a case that has been left is no longer printed', async ({page}) => {
    await openTimeline(page, reference('vf-midnight.json'));
    await printedPages(page);
    await tap(page, 'go-back');
    await expect(control(page, 'new-case')).toBeVisible();
    await page.pdf();
    await expect(page.locator('#paper')).toHaveCount(0);
  });
});

test('Export table gives one row a case, as UTF-8 that Excel can tell', async ({page}) => {
  await launch(page);
  await importFile(page, reference('vf-midnight.json'));
  await expect(control(page, 'case-row')).toHaveCount(1);
  await importFile(page, caseOf([[90, 'termination']], {label: '=心拍'}));
  await expect(control(page, 'case-row')).toHaveCount(2);
  await restart(page);
  await expect(control(page, 'case-row')).toHaveCount(2);
  const [download] = await Promise.all([page.waitForEvent('download'), tap(page, 'export-table')]);
  expect(download.suggestedFilename()).toMatch(/^resus-log-cases-[\d-]+\.csv$/);
  expect((await fs.readFile(await download.path(), 'utf8')).split('\r\n')).toEqual([
    expect.stringMatching(/^\ufeffStart,/),
    expect.stringContaining('VF across midnight,Yes,VF,50,135,290,1074,92,18,'),
    "2026-03-01 08:00:00,UTC,'=心拍,No,,,,,90,,,,,0,0,0,0,Termination,0",
    '',
  ]);
});

test.describe('with no network', () => {
  test.use({serviceWorkers: 'allow'});

  test('the report and the table open after one visit', async ({page, serve}) => {
    const server = await serve();
    await launch(page, server.url);
    await page.waitForFunction(() => navigator.serviceWorker.controller);
    await server.stop();
    await launch(page, server.url);
    await importAndOpen(page, reference('vf-midnight.json'));
    await tap(page, 'open-report');
    await expectMeasures(page, {fraction: '92%'});
    await tap(page, 'go-back', 'go-back');
    const [download] = await Promise.all([page.waitForEvent('download'), tap(page, 'export-table')]);
    expect(await fs.readFile(await download.path(), 'utf8')).toContain('VF across midnight');
  });
});
