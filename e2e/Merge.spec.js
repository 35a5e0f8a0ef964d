import {START, isoAt, pass} from './support/Clock';
import {expect, test} from './support/Fixtures';
import {makeEntry} from './support/MadeRecords';
import {control, tap} from './support/ShortCase';
import {
  enter,
  expectCounts,
  expectMessage,
  expectRows,
  launch,
  launchIntoCase,
  log,
  logApart,
  restart,
  restartTimer,
  showing,
  tapShowing,
} from './support/Steps';
import {setWrites, storedEntries, storedRows} from './support/StoredRows';
import {
  applyMerge,
  exportFile,
  exportedEntries,
  fileOf,
  importAndOpen,
  importFile,
  mergeFile,
  readJson,
  reference,
} from './support/Transfers';

const [copyA, copyB, peaTablet, peaPhone] = ['copy-a', 'copy-b', 'pea-tablet', 'pea-phone'].map((name) =>
  reference(`${name}.json`),
);

const expectPreview = (page, added, skipped, conflicts) =>
  expectCounts(page, {'merge-new': added, 'merge-skipped': skipped, 'merge-conflicts': conflicts});

test.describe('two copies of one case', () => {
  const version = (page, event, side) => showing(page, 'conflict-row', event).getByTestId(`choose-${side}`);

  test.beforeEach(async ({page}) => {
    await launch(page);
    await importAndOpen(page, copyA);
    await mergeFile(page, copyB);
    await expectPreview(page, 3, 6, 4);
  });

  test('the later version of each conflict is pre-selected, and the merge keeps it @phone', async ({page}) => {
    await expectCounts(page, {'merge-flagged': 1});
    await expect(control(page, 'clock-move')).toBeHidden();
    for (const [event, side] of Object.entries({
      Shock: 'incoming',
      Airway: 'incoming',
      'IV/IO access': 'stored',
      Adrenaline: 'stored',
    })) {
      await expect(version(page, event, side)).toBeChecked();
    }
    await expect(version(page, 'Shock', 'stored')).toContainText('150 J');
    await expect(version(page, 'Shock', 'incoming')).toContainText('200 J');
    await applyMerge(page);
    await expectCounts(page, {'summary-shocks': 3, 'summary-doses': 1});
    await expect(control(page, 'summary-shocks')).toContainText('Not final');
    await expect(showing(page, 'timeline-row', 'Possible duplicate')).not.toHaveCount(0);
    await expect(showing(page, 'timeline-row', 'EtCO₂ 38 <b>&</b> "ok"')).toContainText('Phone 9QX2');

    const {record} = await exportFile(page);
    expect(record.entries).toHaveLength(13);
    expect(record.entries.filter(({deleted}) => deleted)).toMatchObject([{type: 'adrenaline'}, {type: 'airway'}]);
    expect(record.case).toEqual({...(await readJson(copyA)).case, updatedAt: expect.any(String)});
  });

  test('merging twice changes nothing, and the other way round gives the same entries', async ({page}) => {
    await applyMerge(page);
    const merged = await exportedEntries(page);
    await mergeFile(page, copyB);
    await expectCounts(page, {'merge-new': 0});
    await applyMerge(page);
    expect(await exportedEntries(page)).toEqual(merged);

    await tap(page, 'go-back', 'delete-case', 'confirm');
    await expectRows(page, 'case-row', []);
    await importFile(page, copyB);
    await expectRows(page, 'case-row', ['Two copies']);
    await importFile(page, copyA);
    await applyMerge(page);
    expect(await exportedEntries(page)).toEqual(merged);
  });

  test('choosing the version that brings back an undone dose is marked, and obeyed', async ({page}) => {
    await version(page, 'Adrenaline', 'incoming').tap();
    await expect(showing(page, 'conflict-row', 'Adrenaline')).toContainText('Brings back an undone entry');
    await applyMerge(page);
    await expectCounts(page, {'summary-doses': 2});
  });

  test('Cancel changes nothing', async ({page}) => {
    await tap(page, 'merge-cancel');
    expect(await exportedEntries(page)).toEqual((await readJson(copyA)).entries);
  });

  test('a failed write says so, leaves the old record whole, and can be tried again', async ({page}) => {
    const before = await storedRows(page);
    await setWrites(page, 'failing');
    await tap(page, 'merge-apply');
    await expectMessage(page, 'Nothing was changed');
    expect(await storedRows(page)).toEqual(before);
    await expectPreview(page, 3, 6, 4);
    await setWrites(page, 'working');
    await applyMerge(page);
    await expect(showing(page, 'message', 'Nothing was changed')).toBeHidden();
    expect(await storedEntries(page)).toHaveLength(13);
  });
});

test.describe('two records of one arrest, with clocks 40 s apart', () => {
  async function previewPhone(page) {
    await mergeFile(page, peaPhone);
    await tap(page, 'confirm');
  }

  test.beforeEach(async ({page}) => {
    await launch(page);
    await importAndOpen(page, peaTablet);
  });

  test('the question about the other case shows both, and says if only one is Training', async ({page}) => {
    const record = await readJson(peaPhone);
    await mergeFile(page, fileOf({...record, case: {...record.case, label: 'Bed 9', training: false}}));
    await expect(control(page, 'dialog')).toContainText(/PEA.*14:00.*Bed 9.*14:00.*This case is Training/s);
    await tap(page, 'cancel');
    expect(await exportedEntries(page)).toEqual((await readJson(peaTablet)).entries);
  });

  test('moving the times and deleting the copies leaves one true record @phone', async ({page}) => {
    await previewPhone(page);
    await expectPreview(page, 20, 0, 0);
    await expect(control(page, 'clock-question')).toContainText(/Phone 9QX2.* (39|40|41|42) s ahead.*1[89] of its 20/);
    await expect(control(page, 'merge-apply')).toBeDisabled();
    await tap(page, 'clock-move');
    await expect(control(page, 'merge-flagged')).toHaveText(/^1[89]$/);
    await applyMerge(page);
    await expectCounts(page, {'summary-doses': 6});
    await expect(control(page, 'summary-doses')).toContainText('Not final');
    await tap(page, 'delete-copies', 'confirm');
    await expectCounts(page, {'summary-doses': 3});
    await expect(control(page, 'count-caution')).toBeHidden();

    await restart(page);
    await tap(page, 'case-row');
    const {record} = await exportFile(page);
    const standing = (type) => record.entries.filter((entry) => entry.type === type && !entry.deleted);
    expect(standing('rosc')).toHaveLength(1);
    expect(standing('airway')).toMatchObject([{source: 'Phone 9QX2', caseId: record.case.id}]);
    expect(standing('note').filter(({text}) => text.startsWith('Clocks aligned'))).toHaveLength(1);

    await previewPhone(page);
    await expectCounts(page, {'merge-new': 0});
    await applyMerge(page);
    expect(await exportedEntries(page)).toEqual(record.entries);
  });

  test('kept times carry the caution on every screen, and can still be moved', async ({page}) => {
    await previewPhone(page);
    await tap(page, 'clock-move', 'clock-keep');
    await expectCounts(page, {'merge-flagged': 0, 'outcome-adrenaline': 6});
    await expect(control(page, 'count-caution')).toBeVisible();
    await applyMerge(page);
    await expect(control(page, 'summary-doses')).toContainText(/6.*Not final/);
    await tap(page, 'open-report');
    await expect(control(page, 'report').getByTestId('count-caution')).toContainText('adrenaline doses is not final');
    await restart(page);
    await expectRows(page, 'case-row', ['Counts not final']);
    await tap(page, 'case-row', 'reopen-case');
    await expectCounts(page, {'count-adrenaline': 6});
    await tap(page, 'count-caution', 'clock-move', 'counts-save');
    await expectCounts(page, {'count-adrenaline': 3});
    await expect(control(page, 'count-caution')).toBeHidden();
  });

  test('a typed amount moves the times with no further tap, and is reported', async ({page}) => {
    await previewPhone(page);
    await tap(page, 'clock-by-hand');
    await enter(page, 'clock-amount', '7201');
    await expectMessage(page, '7200');
    await expect(control(page, 'merge-apply')).toBeDisabled();
    await enter(page, 'clock-amount', '0:43');
    await applyMerge(page);
    await expectMessage(page, '20 entries from Phone 9QX2 moved 43 s earlier');
    const moved = (await readJson(peaPhone)).entries.map(({id, at, createdAt}) =>
      expect.objectContaining({id, createdAt, at: new Date(Date.parse(at) - 43_000).toISOString()}),
    );
    expect(await exportedEntries(page)).toEqual(expect.arrayContaining(moved));
  });

  test('one shared event sets the clocks', async ({page}) => {
    await previewPhone(page);
    await tap(page, 'clock-by-hand', 'shared-adrenaline');
    await tapShowing(page, 'shared-ours', '14:01:50');
    await tapShowing(page, 'shared-theirs', '14:02:29');
    await expect(control(page, 'set-clocks')).toContainText(/will move (39|40) s earlier/);
    await expectCounts(page, {'outcome-adrenaline': 3});
  });

  test('an amount that goes against the records is questioned', async ({page}) => {
    await previewPhone(page);
    await tap(page, 'clock-by-hand');
    await enter(page, 'clock-amount', '41');
    await tap(page, 'clock-later', 'merge-apply');
    await expect(control(page, 'dialog')).toContainText('The records suggest 41 s earlier');
    await tap(page, 'cancel', 'clock-earlier', 'merge-apply-paired');
    await expectCounts(page, {'summary-doses': 3});
  });

  test('a device that merges the aligned record back moves its start with its entries', async ({page}) => {
    await previewPhone(page);
    await tap(page, 'clock-move', 'merge-apply-paired');
    const aligned = await exportFile(page);
    await tap(page, 'go-back', 'delete-case', 'confirm');
    await expectRows(page, 'case-row', []);
    await importAndOpen(page, peaPhone);
    const sinceStart = async () => (await showing(page, 'timeline-row', 'Airway').innerText()).match(/\+[\d:]+/)[0];
    const before = await sinceStart();
    await mergeFile(page, aligned.file);
    await tap(page, 'confirm');
    await expect(control(page, 'case-moves')).toContainText(/move (39|4[012]) s earlier/);
    await applyMerge(page);
    await expectCounts(page, {'summary-doses': 3});
    expect(await sinceStart()).toBe(before);
  });
});

async function previewPair(page, name) {
  await launch(page);
  await importAndOpen(page, reference(`${name}-a.json`));
  await mergeFile(page, reference(`${name}-b.json`));
  await tap(page, 'confirm');
}

test('late taps merge to the true counts, and the merge is undone after a restart @phone', async ({page}) => {
  await previewPair(page, 'late-taps');
  await expectCounts(page, {'outcome-shock': 8, 'outcome-adrenaline': 4});
  await tap(page, 'merge-apply-paired');
  await expectCounts(page, {'summary-shocks': 8, 'summary-doses': 4});
  await expect(control(page, 'count-caution')).toBeHidden();

  await restart(page);
  await tap(page, 'case-row', 'undo-merge');
  await expect(control(page, 'dialog')).toContainText(/will show \d shocks, \d adrenaline doses/);
  await tap(page, 'confirm');
  await expect(control(page, 'undo-merge')).toBeHidden();
  const {entries} = await readJson(reference('late-taps-a.json'));
  expect(new Set(await exportedEntries(page))).toEqual(new Set(entries));
});

test('two devices of one name pair, and Both happened keeps a pair with no caution', async ({page}) => {
  await previewPair(page, 'one-name');
  await expectCounts(page, {'outcome-shock': 8, 'outcome-adrenaline': 4});
  await showing(page, 'pair-row', 'Shock').first().getByTestId('pair-both').tap();
  await expectCounts(page, {'outcome-shock': 9});
  await tap(page, 'merge-apply-paired');
  await expectCounts(page, {'summary-shocks': 9, 'summary-doses': 4});
  await expect(control(page, 'count-caution')).toBeHidden();
});

test('the export of two devices of one name says if its counts are not final', async ({page}) => {
  await previewPair(page, 'one-name');
  await tap(page, 'merge-apply');
  await exportFile(page);
  await expectMessage(page, 'two devices have one name');
});

test('a handover is offered no move, and its caution ends when the counts are confirmed', async ({page}) => {
  await previewPair(page, 'handover');
  await expect(control(page, 'count-caution')).toContainText('clocks could not be compared');
  await expect(control(page, 'clock-move')).toBeHidden();
  await tap(page, 'merge-apply', 'check-counts');
  await expectRows(page, 'in-question-row', [/Adrenaline.*Tablet/, /Adrenaline.*Phone/]);
  await tap(page, 'confirm-counts', 'confirm');
  await expectCounts(page, {'summary-shocks': 2, 'summary-doses': 2});
  await expect(control(page, 'count-caution')).toBeHidden();
  await tap(page, 'go-back');
  await expect(control(page, 'case-row')).not.toContainText('not final');
});

test('confirmed counts leave a handover’s spans withheld until its clocks are set', async ({page}) => {
  await previewPair(page, 'handover');
  await tap(page, 'merge-apply', 'check-counts', 'confirm-counts', 'confirm', 'open-report');
  await expect(control(page, 'measure-arrest-time')).toContainText('Withheld');
  await tapShowing(page, 'close-gap', 'Set clocks');
  await tap(page, 'shared-adrenaline');
  await expectCounts(page, {'outcome-adrenaline': 2});
  await enter(page, 'clock-amount', '247');
  await tap(page, 'clock-later', 'counts-save');
  await expect(control(page, 'report')).toBeVisible();
  await expect(showing(page, 'close-gap', 'Set clocks')).toBeHidden();
  await expect(control(page, 'measure-dose-intervals')).toContainText('04:22');
});

test('a case that was imported while Active is closed by its final file, and takes its label', async ({page}) => {
  const final = await readJson(peaTablet);
  const early = {...final.case, label: null, status: 'active', endedAt: null, updatedAt: final.entries[4].at};
  await launch(page);
  await importFile(page, fileOf({...final, case: early, entries: final.entries.slice(0, 5)}));
  await expectRows(page, 'case-row', ['Active']);
  await importFile(page, peaTablet);
  await expectPreview(page, final.entries.length - 5, 5, 2);
  await applyMerge(page);
  await expectMessage(page, 'label and end taken from the file');
  expect((await exportFile(page)).record.case).toEqual({...final.case, updatedAt: expect.any(String)});
});

test('a merge into an Active case keeps its timer, its ticker and what arrives during the preview', async ({page}) => {
  await launchIntoCase(page);
  await restartTimer(page);
  await logApart(page, 60, 'cpr_start');
  await tap(page, 'open-timeline');
  const {record} = await exportFile(page);
  const dose = makeEntry(record.case.id, {type: 'adrenaline', at: START + 50_000});
  const closedCopy = {...record.case, label: 'Renamed', status: 'closed', endedAt: isoAt(55)};
  await mergeFile(page, fileOf({...record, case: closedCopy, entries: [...record.entries, dose]}));
  await expectPreview(page, 1, 1, 2);
  await expect(control(page, 'clocks-uncompared')).toBeVisible();
  await pass(page, 60);
  await applyMerge(page);
  await expectRows(page, 'timeline-row', ['Adrenaline', 'CPR start', 'Timer ended']);
  expect((await exportFile(page)).record.case).toMatchObject({label: 'Renamed', status: 'active', endedAt: null});

  await tap(page, 'go-back');
  await expectCounts(page, {'count-adrenaline': 1});
  await expect(control(page, 'since-adrenaline')).toContainText('01:10');
  await expect(control(page, 'countdown')).toHaveText('Done');
  await log(page, 'airway');
  await expectRows(page, 'ticker-row', ['Airway', 'Timer ended', 'CPR start']);
});

test('events from another day are pointed out before and after the merge @phone', async ({page}) => {
  await launch(page);
  await importAndOpen(page, reference('vf-midnight.json'));
  await mergeFile(page, peaPhone);
  await tap(page, 'confirm');
  await expect(control(page, 'after-end')).toContainText('20 events after the end');
  await applyMerge(page);
  await tap(page, 'correct-end');
  await enter(page, 'end-time-input', '14:12:00');
  await enter(page, 'end-date-input', '2026-03-12');
  await tap(page, 'case-save', 'confirm');
  await expect(control(page, 'summary-total')).toContainText('14:20:00');
  await expect(control(page, 'after-end')).toHaveCount(0);
});
