// A seeded run of faults. FAULT_KILLS sets how often the browser is killed, and FAULT_SEED picks another run.
import {HOUR, MINUTE} from '../js/catalog/Limits';
import {seededRandom} from '../js/__tests__/support/SeededRandom';
import release from '../js/__tests__/fixtures/releases/1.0.0/storage.json';
import {common, events, marks} from '../js/wording/General';
import {damages, targetsFor} from './faults/Damage';
import {auditHistory} from './faults/History';
import {killDuring, planKill} from './faults/Kills';
import {createLedger, logging} from './faults/Ledger';
import {mergeRefused, mergeWhole} from './faults/Merging';
import {readRows} from './support/RawRows';
import {audit, record, seeAllSaved, seeOnTicker, unsavedNotice} from './faults/Recording';
import {seed, test} from './faults/Run';
import {nextWrite, sabotage} from './faults/Sabotage';
import {expect} from './support/Fixtures';
import {control, tap} from './support/ShortCase';
import {beginCase, endCase, tapShowing} from './support/Steps';
import {exportFile} from './support/Transfers';

const kills = Number(process.env.FAULT_KILLS ?? 6);
const KILLS_A_CASE = 10;

test.skip(process.platform === 'win32', 'The browser is killed by its process group.');
// A fault that loses data only now and then must not pass on a second try.
test.describe.configure({timeout: 5 * MINUTE, retries: 0});

/** Ends the Active case and starts another. Returns the export of the ended one. */
async function nextCase(run) {
  await endCase(run.page);
  const {record: ended} = await exportFile(run.page);
  run.ledger.audit(ended.entries);
  await tap(run.page, 'go-back');
  await beginCase(run.page);
  run.ledger = createLedger();
  return ended;
}

/** The end of every fault: the browser is killed, nothing shown as saved is missing, and the app records again. */
async function expectSurvival(run) {
  await run.device.restart();
  await audit(run);
  await record(run);
  const {file, inDoubt} = await audit(run);
  expect(inDoubt).toBe(0);
  await auditHistory(run.page, file.case.id);
}

async function recordUnsaved(run) {
  await record(run, 2);
  await expect(control(run.page, 'ticker-row').first()).toContainText(marks.notSaved);
  await expect(unsavedNotice(run.page)).toBeVisible();
}

test(`the browser is killed ${kills} times while recording, merging and undoing a merge`, async ({run}) => {
  test.setTimeout((kills + 2) * MINUTE);
  const tally = {};
  let closedRows = {};
  let {file} = await audit(run);
  for (let number = 0; number < kills; number++) {
    // Where a kill falls decides how many numbers were drawn before it, so each has a source of its own.
    run.random = seededRandom(`${seed}/kill ${number}`);
    if (number > 0 && number % KILLS_A_CASE === 0) {
      await nextCase(run);
      ({file} = await audit(run));
      const isOfClosedCase = ([key]) => key.includes(':') && !key.includes(file.case.id);
      closedRows = {
        ...Object.fromEntries(Object.entries(await readRows(run.page)).filter(isOfClosedCase)),
        ...closedRows,
      };
    }
    const plan = planKill(number, run.random);
    await test.step(`seed ${seed}, kill ${number + 1}: ${plan.activity}, ${plan.moment}`, async () => {
      await killDuring(run, plan, file);
      await run.device.start();
      await run.device.openApp();
      const outcome = await audit(run);
      file = outcome.file;
      await auditHistory(run.page, file.case.id);
      tally[plan.activity] ??= {kills: 0, inDoubt: 0, landed: 0};
      tally[plan.activity].kills += 1;
      tally[plan.activity].inDoubt += Math.sign(outcome.inDoubt);
      tally[plan.activity].landed += Math.sign(outcome.landed);
    });
  }
  await expectSurvival(run);
  expect(await readRows(run.page)).toMatchObject(closedRows);
  for (const [activity, {kills: count, inDoubt, landed}] of Object.entries(tally)) {
    console.log(`${activity}: ${count} kills, ${inDoubt} with a change not yet shown, which was stored in ${landed}`);
  }
});

test('the browser is killed while it migrates the cases of release 1.0.0', async ({run}) => {
  const {device, random} = run;
  const closedId = Object.keys(release)
    .find((key) => release[key].includes('Ward 7'))
    .split(':')[1];
  const copyAs = (id) => Object.entries(release).map((row) => row.map((text) => text.replaceAll(closedId, id)));
  const rows = Object.fromEntries(Array.from({length: 300}, () => copyAs(random.id())).flat());
  const closed = (texts) =>
    Object.values(texts)
      .filter((text) => text.includes('Ward 7'))
      .map((text) => JSON.parse(text));
  const migrating = nextWrite(run.page, 'begun', 4);
  await device.openWithRows(rows);
  await migrating;
  await device.restart();

  await expect
    .poll(async () => closed(await readRows(run.page)).map(({ending}) => ending), {timeout: MINUTE})
    .toEqual(Array(300).fill('rosc'));
  const migrated = await readRows(run.page);
  const activeId = JSON.parse(release.active);
  // The Active case's timer has run out since, which is logged.
  const keys = Object.keys(rows).filter((key) => !key.includes(activeId));
  expect(keys.map((key) => JSON.parse(migrated[key]))).toMatchObject(keys.map((key) => JSON.parse(rows[key])));
});

// Each makes writes go wrong, and resolves with the way to end that.
const inPage =
  (fault) =>
  async ({page}) => {
    await sabotage(page, fault);
    return () => sabotage(page, 'heal');
  };
const troubles = {
  'writes fail': inPage('failWrites'),
  'writes stall': inPage('stallWrites'),
  async 'the disk is full'({device}) {
    // Chromium goes on using the room that it last saw, so the limit is set before a new browser's first write.
    await device.kill();
    await device.start();
    await device.setQuota(1);
    await device.openApp();
    return () => device.setQuota();
  },
};

for (const [trouble, cause] of Object.entries(troubles)) {
  test(`while ${trouble}, entries are marked, and are saved once that ends`, async ({run}) => {
    await record(run, 2);
    const end = await cause(run);
    await recordUnsaved(run);
    await end();
    await seeAllSaved(run);

    await cause(run);
    await recordUnsaved(run);
    await expectSurvival(run);
  });
}

test('a merge whose write fails part of the way, or finds the disk full, changes nothing', async ({run}) => {
  await record(run, 2);
  await mergeWhole(run);
  for (const rowsLeft of [1, 2]) {
    await mergeRefused(run, () => sabotage(run.page, 'failWrites', rowsLeft));
    await sabotage(run.page, 'heal');
    await run.device.openApp();
  }
  await troubles['the disk is full'](run);
  await mergeRefused(run);
  await expectSurvival(run);
});

test('entries are saved after the browser has closed the connection to storage', async ({run}) => {
  await record(run);
  await sabotage(run.page, 'dropConnections');
  await record(run, 2);
  await seeAllSaved(run);
  await expectSurvival(run);
});

test('a case begun while storage does not answer is saved, and closes the earlier one whole', async ({run}) => {
  await record(run, 2);
  const {file: earlier} = await audit(run);
  await run.page.addInitScript(() => window.sabotage.stallWrites());
  await run.device.openApp();
  await tap(run.page, 'stop-waiting');
  await beginCase(run.page);
  run.ledger = createLedger();
  await recordUnsaved(run);
  await sabotage(run.page, 'heal');
  await seeAllSaved(run);

  await tap(run.page, 'open-cases');
  await tapShowing(run.page, 'case-row', common.closed);
  expect((await exportFile(run.page)).record).toMatchObject({case: {status: 'closed'}, entries: earlier.entries});
  await expectSurvival(run);
});

for (const [damage, spoil] of Object.entries(damages)) {
  test(`one ${damage} value is reported and kept, and the rest opens`, async ({run}) => {
    await record(run, 2);
    const closed = await nextCase(run);
    await record(run, 2);
    await mergeWhole(run);
    const {file} = await audit(run);
    const rows = await readRows(run.page);

    for (const {key, check, rewrite} of targetsFor(file, closed)) {
      await test.step(key, async () => {
        const spoilt = spoil(rows[key], run.random);
        const isHidden = ({id}) => key.startsWith('entries:') && rows[key].includes(id);
        run.ledger = createLedger(file.entries.filter((entry) => !isHidden(entry)));
        await run.device.openWithRows({...rows, [key]: spoilt});
        await check?.(run.page);
        await rewrite?.(run.page);
        await record(run);
        await run.device.openApp();
        await audit(run);
        expect((await readRows(run.page))[key]).toBe(spoilt);
      });
    }
  });
}

test.describe('with a second tab', () => {
  /** Opens another tab, which takes over and records. */
  async function recordElsewhere(run) {
    const second = {...run, page: await run.device.openTab()};
    await tap(second.page, 'take-over');
    await record(second, 2);
    return second;
  }

  test('the two record in turn', async ({run}) => {
    await record(run, 2);
    const second = await recordElsewhere(run);
    for (const tab of [run, second, run]) {
      await tap(tab.page, 'take-over');
      await record(tab);
    }
    await expectSurvival(run);
  });

  test('entries that a tab could not save are saved by the other, and not again by itself', async ({run}) => {
    await sabotage(run.page, 'failWrites');
    await recordUnsaved(run);
    await recordElsewhere(run);
    await sabotage(run.page, 'heal');
    await tap(run.page, 'take-over');
    await record(run);
    await seeAllSaved(run);
    await expectSurvival(run);
  });

  test('a tab that takes over again and cannot read does not write over the other’s entries', async ({run}) => {
    await record(run);
    await recordElsewhere(run);
    await sabotage(run.page, 'failReads');
    await tap(run.page, 'take-over');
    await record(run);
    await sabotage(run.page, 'heal');
    await seeAllSaved(run);
    await expectSurvival(run);
  });
});

test('the clock is set back and forward, which is noted each time and does not end the timer', async ({run}) => {
  const {page, random} = run;
  const storedNotes = async () =>
    Object.values(await readRows(page))
      .join()
      .match(/"type":"note"/g) ?? [];
  const expectSoundClocks = async (...ids) => {
    for (const id of ids) {
      await expect(control(page, id), id).toHaveText(/\d:\d\d/);
      expect(await control(page, id).innerText(), id).not.toMatch(/[-−]\d|NaN|Invalid|Infinity/);
    }
  };
  const shifts = [
    -random.whole(MINUTE, 5 * MINUTE),
    -random.whole(HOUR, 48 * HOUR),
    random.whole(49 * HOUR, 400 * HOUR),
    -9000 * HOUR,
  ];

  await tap(page, 'open-timer', 'timer-preset-300', 'timer-start');
  run.ledger.begin(logging('adrenaline'));
  await tap(page, 'log-adrenaline');
  await seeOnTicker(run, [events.adrenaline]);
  await audit(run);
  const puttingRight = -shifts.reduce((sum, shiftMs) => sum + shiftMs);
  for (const [earlier, shiftMs] of [...shifts, puttingRight].entries()) {
    run.ledger.begin(logging('note'));
    await sabotage(page, 'shiftClock', shiftMs);
    await expect.poll(storedNotes).toHaveLength(earlier + 1);
    await record(run, 2);
    await audit(run);
    await expectSoundClocks('elapsed', 'countdown', 'since-adrenaline');
    await tap(page, 'open-timeline');
    await expectSoundClocks('summary-total');
    // A time before the case's start rightly shows a minus.
    await expect(control(page, 'summary')).not.toContainText(/NaN|Invalid/);
    await tap(page, 'go-back');
  }
  await expectSurvival(run);
});
