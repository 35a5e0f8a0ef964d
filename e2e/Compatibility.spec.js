// Every release leaves a dump of its storage and an export, which all later ones must open. They are never edited.
// To add this version's: npm run fixtures
import fs from 'node:fs';
import path from 'node:path';
import {version} from '../package.json';
import {rootDir} from '../web/Paths';
import {openWithRows, readRows} from './support/RawRows';
import {useEverything} from './faults/ReleaseUse';
import {holdClock, pass} from './support/Clock';
import {expect, test} from './support/Fixtures';
import {makeEntry} from './support/MadeRecords';
import {control, tap} from './support/ShortCase';
import {expectCounts, expectLivePanel, expectRows, launch, log, restart, showing} from './support/Steps';
import {exportFile, fileOf, importAndOpen, mergeFile} from './support/Transfers';

const releases = path.join(rootDir, 'js/__tests__/fixtures/releases');

const withKeysOf = (model, object) => Object.fromEntries(Object.keys(model).map((key) => [key, object[key]]));
const byId = (entries) => entries.toSorted((a, b) => a.id.localeCompare(b.id));

/**
 * What a dump holds, read without the app's own storage code. Cases are newest first, as in the case list. They and
 * their entries have only the keys that they have in `exported`, a file of the same release.
 */
function contentOf(rows, exported) {
  const under = (prefix) =>
    Object.keys(rows)
      .filter((key) => key.startsWith(prefix))
      .map((key) => JSON.parse(rows[key]));
  const cases = under('case:')
    .sort((a, b) => b.startedAt.localeCompare(a.startedAt))
    .map((details) => ({
      details: withKeysOf(exported.case, details),
      entries: under(`entries:${details.id}`)
        .flat()
        .map((entry) => withKeysOf(exported.entries[0], entry)),
      timer: under(`timer:${details.id}`)[0],
    }));
  const active = cases.find(({details}) => details.id === JSON.parse(rows.active));
  return {cases, active, settings: JSON.parse(rows.settings), phrases: JSON.parse(rows.phrases)};
}

async function expectExport(page, {details, entries}) {
  const {record} = await exportFile(page);
  expect(record.case).toMatchObject(details);
  expect(byId(record.entries)).toMatchObject(byId(entries));
}

function describeRelease(folder) {
  const exportPath = path.join(folder, 'export.json');
  const [rows, exported] = [path.join(folder, 'storage.json'), exportPath].map((file) =>
    JSON.parse(fs.readFileSync(file, 'utf8')),
  );
  const {cases, active, settings, phrases} = contentOf(rows, exported);

  /** Opens the dump at the moment of its last change, when its timer still runs. */
  async function openDump(page, baseURL) {
    await holdClock(page, active.details.updatedAt);
    await openWithRows(page, baseURL, rows);
    await expectLivePanel(page);
  }

  test('the Active case goes on, with its timer and counts', async ({page, baseURL}) => {
    await openDump(page, baseURL);
    const {timer, details, entries} = active;
    const leftMs = Date.parse(timer.startedAt) + timer.durationS * 1000 - Date.parse(details.updatedAt);
    await expect(control(page, 'countdown')).toHaveText(new Date(leftMs).toISOString().slice(14, 19));
    await expect(control(page, 'storage-notice')).toHaveCount(0);
    const count = (wanted) => entries.filter(({type, deleted}) => type === wanted && !deleted).length;
    await expectCounts(page, {'count-shock': count('shock'), 'count-adrenaline': count('adrenaline')});
    await expect(control(page, 'ticker-row')).toHaveCount(5);

    // Otherwise it would share its instant with the dump's last entry, and their order would fall to their ids.
    await pass(page, 1);
    await log(page, 'rosc');
    await restart(page);
    await tap(page, 'open-timeline');
    const {record} = await exportFile(page);
    expect(record.entries.at(-1)).toMatchObject({type: 'rosc', source: settings.deviceName});
    expect(byId(record.entries.slice(0, -1))).toMatchObject(byId(entries));
  });

  test('every case comes out whole', async ({page, baseURL}) => {
    await openDump(page, baseURL);
    await tap(page, 'open-timeline');
    await expectExport(page, active);
    await tap(page, 'go-back', 'open-cases');
    await expectRows(
      page,
      'case-row',
      cases.map(({details}) => details.label),
    );
    for (const closed of cases.filter((each) => each !== active)) {
      await showing(page, 'case-row', closed.details.label).tap();
      await expectExport(page, closed);
      await tap(page, 'go-back');
    }
  });

  test('the settings and phrases are kept', async ({page, baseURL}) => {
    await openDump(page, baseURL);
    await tap(page, 'open-cases', 'open-settings');
    await expectRows(
      page,
      'energy-preset',
      settings.energyPresetsJ.map((joules) => `${joules} J`),
    );
    await expect(control(page, 'device-name')).toHaveValue(settings.deviceName);
    await expect(control(page, 'adrenaline-interval')).toHaveValue(String(settings.adrenalineIntervalS));
    const switches = {
      'sound-on': settings.soundOn,
      'log-timer-end': settings.logTimerEnd,
      'clock-24h': settings.clock24h,
    };
    for (const [id, checked] of Object.entries(switches)) {
      await expect(control(page, id), id).toBeChecked({checked});
    }
    await tap(page, 'edit-phrases');
    await expectRows(
      page,
      'phrase-row',
      phrases.toSorted((a, b) => a.order - b.order).map(({text}) => text),
    );
  });

  test('a merged case remembers its clock move', async ({page, baseURL}) => {
    await openDump(page, baseURL);
    const {case: details, entries} = exported;
    const {source} = entries.find((entry) => ![details.createdOn, settings.deviceName].includes(entry.source));
    const late = makeEntry(details.id, {type: 'airway', at: details.endedAt, source});
    await tap(page, 'open-cases');
    await showing(page, 'case-row', details.label).tap();
    await mergeFile(page, fileOf({...exported, entries: [...entries, late]}));
    await expectCounts(page, {'merge-new': 1, 'merge-skipped': entries.length, 'merge-conflicts': 0});
    await expect(control(page, 'clock-move')).toBeVisible();
  });

  test('the export imports, and comes out the same', async ({page}) => {
    await launch(page);
    await importAndOpen(page, exportPath);
    await expectExport(page, {details: exported.case, entries: exported.entries});
  });
}

if (process.env.NEW_RELEASE) {
  test(`write the fixtures of ${version}`, async ({page}) => {
    const folder = path.join(releases, version);
    expect(fs.existsSync(folder), 'this version already has its fixtures').toBe(false);
    const {file} = await useEverything(page);
    const rows = await readRows(page);
    fs.mkdirSync(folder, {recursive: true});
    fs.writeFileSync(path.join(folder, 'storage.json'), `${JSON.stringify(rows, null, 2)}\n`);
    fs.copyFileSync(file, path.join(folder, 'export.json'));
  });
} else {
  for (const release of fs.readdirSync(releases)) {
    test.describe(`release ${release}`, () => describeRelease(path.join(releases, release)));
  }
}
