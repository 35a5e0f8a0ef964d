import {isoAt, pass} from './support/Clock';
import {centreOf, touchScreen} from './support/Fingers';
import {expect, test} from './support/Fixtures';
import {tileBoxes} from './support/Geometry';
import {makeRecord} from './support/MadeRecords';
import {control, tap} from './support/ShortCase';
import {expectRows, launchHeld, launchIntoCase, log, logApart, showing, tapShowing} from './support/Steps';
import {expectStored, setWrites} from './support/StoredRows';
import {fileOf, importFile, readJson, reference} from './support/Transfers';

const expectText = (page, id, text) => expect(control(page, id)).toHaveText(text);

test.describe('at 250 ms a tap', () => {
  test.use({hurried: true});

  async function tapInTurn(page, targets, gapS) {
    const screen = await touchScreen(page);
    for (const target of targets) {
      const locator = typeof target === 'string' ? control(page, target) : showing(page, ...target);
      await expect(locator).toBeInViewport({ratio: 1});
      await screen.tapAt(await centreOf(locator));
      await pass(page, gapS);
    }
  }

  const cycle = ['log-cpr_pause', 'log-rhythm_check', ['detail', 'VF'], 'log-shock', 'energy-200', 'log-cpr_start'];
  const logged = [{type: 'cpr_pause'}, {text: 'VF', editedAt: null}, {energyJ: 200}, {type: 'cpr_start'}];

  test.beforeEach(async ({page}) => {
    await launchHeld(page);
    await tapInTurn(page, ['new-case', 'new-case-save'], 0.5);
  });

  test('a cycle and its countdown take six taps and no change of screen @phone', async ({page}) => {
    await tapInTurn(page, ['open-timer', 'timer-with-cpr', 'go-back'], 0.5);
    await tapInTurn(page, cycle, 0.25);
    await expectStored(page, logged);
    await pass(page, 1);
    await expectText(page, 'countdown', '01:59');
    await expect(control(page, 'recall-rhythm_check')).toContainText('VF');
    await expect(control(page, 'recall-shock')).toContainText('200 J');
  });

  test('a cycle with Restart and a phrase takes eight', async ({page}) => {
    await tapInTurn(page, [...cycle, 'timer-restart', ['quick-phrase', 'Compressor change']], 0.25);
    await expectStored(page, [...logged, {text: 'Compressor change'}]);
    await expect(control(page, 'timer-card')).toContainText('of 02:00');
  });

  test('half of a double tap on a dose does not choose the next entry’s, which has taken its place', async ({page}) => {
    await tapInTurn(page, ['log-adrenaline'], 0.5);
    await setWrites(page, 'slow');
    await tapInTurn(page, ['log-amiodarone'], 0);
    const screen = await touchScreen(page);
    const place = await centreOf(showing(page, 'detail', '1 mg IV'));
    await screen.tapAt(place);
    await setWrites(page, 'working');
    await expectText(page, 'detail', ['300 mg', '150 mg']);
    await screen.tapAgainAt(place);
    await log(page, 'cpr_start');
    await expectStored(page, [{text: '1 mg IV'}, {type: 'amiodarone', text: null}, {type: 'cpr_start'}]);
  });
});

test.describe('on the Live panel', () => {
  test.beforeEach(({page}) => launchIntoCase(page));

  test('five tiles offer their details for 15 s, and an entry is complete without one @phone', async ({page}) => {
    for (const [type, details] of Object.entries({
      rhythm_check: ['VF', 'Pulseless VT', 'PEA', 'Asystole', 'Organised rhythm'],
      adrenaline: ['1 mg IV', '1 mg IO'],
      amiodarone: ['300 mg', '150 mg'],
      airway: ['Bag-mask', 'Supraglottic airway', 'Tracheal tube', 'Surgical airway'],
      access: ['IV', 'IO', 'Central line'],
    })) {
      await log(page, type);
      await expectText(page, 'detail', details);
    }
    await logApart(page, 14.9, 'cpr_start');
    await expect(control(page, 'detail')).toHaveCount(3);
    await pass(page, 0.2);
    await expect(control(page, 'detail')).toHaveCount(0);
    await expectStored(page, Array(6).fill({text: null}));
  });

  test('an open energy strip keeps its place, and earlier choices do not come back', async ({page}) => {
    await log(page, 'rhythm_check', 'shock', 'adrenaline');
    await tap(page, 'energy-150');
    await expectRows(page, 'ticker-row', ['Add dose', '150 J', 'Add rhythm']);
    await pass(page, 2);
    await expect(control(page, 'detail')).toHaveCount(0);
  });

  test('each tile recalls its count, last detail and age, and none moves for it @phone', async ({page}) => {
    const boxes = await tileBoxes(page);
    for (const [type, detail] of [
      ['rhythm_check', 'PEA'],
      ['amiodarone', '300 mg'],
      ['amiodarone', '150 mg'],
      ['adrenaline', '1 mg IV'],
    ]) {
      await logApart(page, 30, type);
      await tapShowing(page, 'detail', detail);
    }
    await logApart(page, 10, 'adrenaline', 'rhythm_check');
    await expectText(page, 'recall-rhythm_check', 'PEA 01:50 ago');
    await expectText(page, 'recall-amiodarone', '×2 · 150 mg 00:50 ago');
    await expectText(page, 'recall-adrenaline', '×2 00:10 ago');
    await tapShowing(page, 'ticker-row', '150 mg');
    await tap(page, 'correction-delete');
    await expectText(page, 'recall-amiodarone', '×1 · 300 mg 01:20 ago');
    await control(page, 'log-cpr_start').scrollIntoViewIfNeeded();
    await page.getByTestId('tile-scroller').evaluateAll((all) => all.forEach((scroller) => scroller.scrollTo(0, 0)));
    expect(await tileBoxes(page)).toEqual(boxes);
  });

  test('the strip says what the record last said, beside the wall clock @phone', async ({page}) => {
    await expectText(page, 'arrest-state', 'No CPR recorded');
    for (const [type, state, pause] of [
      ['cpr_start', 'CPR 00:45', ''],
      ['cpr_pause', 'CPR paused 00:45', 'paused 00:45'],
      ['rosc', 'ROSC 00:45', ''],
      ['rearrest', 'Re-arrest 00:45', ''],
      ['termination', 'Terminated', ''],
    ]) {
      await log(page, type);
      await pass(page, 45);
      await expectText(page, 'arrest-state', state);
      await expect(page.getByTestId('recall-cpr_pause')).toHaveText(pause);
    }
    await expect(control(page, 'elapsed-card')).toContainText('now 10:03:45');
  });

  test('a ticking second changes nothing but the text of the clocks', async ({page}) => {
    await logApart(page, 0.3, 'cpr_pause', 'adrenaline', 'shock', 'amiodarone');
    await pass(page, 20);
    await expect(control(page, 'undo')).toHaveCount(0);
    await page.evaluate(() => {
      window.changes = new Set();
      const note = ({type, target}) =>
        window.changes.add(`${type} ${target.parentElement.closest('[data-testid]').dataset.testid}`);
      new MutationObserver((records) => records.forEach(note)).observe(document.querySelector('[role=main]'), {
        subtree: true,
        childList: true,
        attributes: true,
        characterData: true,
      });
    });
    await page.clock.runFor(2000);
    await expectText(page, 'recall-amiodarone', '×1 00:22 ago');
    const ticking = [
      'elapsed',
      'elapsed-card',
      'since-adrenaline',
      'arrest-state',
      'recall-cpr_pause',
      'recall-adrenaline',
      'recall-shock',
      'recall-amiodarone',
    ];
    expect((await page.evaluate(() => [...window.changes])).sort()).toEqual(
      ticking.map((id) => `characterData ${id}`).sort(),
    );
  });
});

test.describe('on a phone', () => {
  test.use({viewport: {width: 390, height: 844}});

  test('the strip names its entry, and keeps the state in view', async ({page}) => {
    await launchIntoCase(page);
    await logApart(page, 10, 'cpr_pause', 'shock', 'airway');
    await expect(control(page, 'strip-entry')).toHaveText('+00:30 Airway');
    await expectText(page, 'arrest-state', 'CPR paused 00:20');
    await expectStored(page, [{}, {}, {at: isoAt(30)}]);
  });
});

test('a record whose rhythms are notes recalls the last of them', async ({page}) => {
  const record = await readJson(reference('vf-midnight.json'));
  const entries = record.entries.slice(
    0,
    record.entries.findIndex(({type}) => type === 'shock'),
  );
  await launchHeld(page, Date.parse('2026-03-11T23:55:12Z'));
  await importFile(page, fileOf({...record, case: {...record.case, status: 'active', endedAt: null}, entries}));
  await tap(page, 'case-row');
  await expect(control(page, 'recall-rhythm_check')).toHaveText(/^VF\s0(0:59|1:00) ago$/);
});

test('entries from a clock that is ahead give no false age, and do not hold the state', async ({page}) => {
  const entries = ['adrenaline', 'rosc'].map((type) => ({type, at: isoAt(300)}));
  await launchHeld(page);
  await importFile(page, fileOf(makeRecord({startedAt: isoAt(0), entries})));
  await tap(page, 'case-row');
  await log(page, 'cpr_start');
  await pass(page, 20);
  await expectText(page, 'arrest-state', 'CPR 00:20');
  await expectText(page, 'recall-adrenaline', '×1');
  await expect(control(page, 'since-adrenaline')).toContainText('--:--');
});
