import {isoAt, pass} from './support/Clock';
import {expect, test} from './support/Fixtures';
import {makeRecord} from './support/MadeRecords';
import {control, tap} from './support/ShortCase';
import {
  addPastEntry,
  endCase,
  enter,
  expectCounts,
  expectMessage,
  expectRows,
  inSettings,
  launchHeld,
  launchIntoCase,
  logApart,
  restart,
  retime,
  showing,
  tapShowing,
} from './support/Steps';
import {expectStored} from './support/StoredRows';
import {exportFile, fileOf, importAndOpen, reference} from './support/Transfers';

/** Opens the Timeline of a Closed case with one adrenaline dose, given at `at`. */
async function openDose(page, startedAt, at, endedAt, {twelveHour} = {}) {
  await launchHeld(page, '2026-11-02T12:00:00Z');
  if (twelveHour) {
    await inSettings(page, () => tap(page, 'clock-24h'));
  }
  await importAndOpen(page, fileOf(makeRecord({startedAt, endedAt, entries: [{type: 'adrenaline', at}]})));
}

/** Types a time for that dose, and checks its row and what is stored. */
async function expectRetimed(page, typed, row, at) {
  await retime(page, 'Adrenaline', typed);
  await expectRows(page, 'timeline-row', [row]);
  await expectStored(page, [{at}]);
}

test('a case across midnight shows its summary @phone', async ({page}) => {
  await launchHeld(page);
  await importAndOpen(page, reference('vf-midnight.json'));
  await expect(control(page, 'summary-first-shock')).toContainText('02:15');
  await expectCounts(page, {'summary-shocks': 5, 'summary-doses': 4});
  await expect(control(page, 'summary-rosc')).toContainText(/11:04.*25:00/);
  await expect(control(page, 'summary-total')).toContainText('26:00');
  await expect(control(page, 'phase-bar')).toHaveAccessibleName(
    'Arrest 11:04, ROSC 07:06, Re-arrest 06:50, ROSC 01:00',
  );
});

test('what did not happen reads Not recorded', async ({page}) => {
  await launchIntoCase(page);
  await endCase(page);
  for (const figure of ['first-shock', 'shocks', 'doses', 'rosc']) {
    await expect(control(page, `summary-${figure}`)).toContainText('Not recorded');
  }
});

test.describe('a recorded case', () => {
  test.beforeEach(async ({page}) => {
    await launchIntoCase(page);
    await logApart(page, 135.25, 'shock');
    await logApart(page, 15, 'airway');
    await pass(page, 149.75);
    await endCase(page);
    await pass(page, 600);
  });

  test('an edited time is marked and re-sorted @phone', async ({page}) => {
    await expectRows(page, 'timeline-row', [/10:02:15.*02:15.*Shock/, /10:02:30.*02:30.*Airway/]);
    await retime(page, 'Shock', '10:02:40');
    await expectRows(page, 'timeline-row', ['Airway', /10:02:40.*02:40.*Shock.*Edited/]);
    await expect(control(page, 'summary-first-shock')).toContainText('02:40');
    await expectStored(page, [{at: isoAt(160), editedAt: isoAt(900)}, {editedAt: null}]);
  });

  test('the editor shows what was first logged, after any number of corrections', async ({page}) => {
    await tapShowing(page, 'timeline-row', 'Shock');
    await expect(control(page, 'entry-save')).toBeVisible();
    await expect(control(page, 'first-logged')).toHaveCount(0);
    await tap(page, 'choose-energy-150', 'entry-save');
    await retime(page, 'Shock', '10:00:40');
    await expectRows(page, 'timeline-row', [/^(?!.*Added later).*10:00:40.*150 J.*Edited/, 'Airway']);
    await restart(page);
    await tap(page, 'case-row', 'timeline-row');
    await expect(control(page, 'first-logged')).toContainText(/First logged: 10:02:15$/);
  });

  test('times are read as people type them, back to an hour before the start', async ({page}) => {
    for (const [typed, row] of [
      ['9:05:07', /09:05:07.*-54:53/],
      ['095930', /09:59:30.*-00:30/],
      ['09.05.08', /09:05:08/],
      ['9:00:00 am', /09:00:00.*-1:00:00/],
    ]) {
      await retime(page, 'Airway', typed);
      await expectRows(page, 'timeline-row', [row, 'Shock']);
    }
  });

  test('bad input is refused with its rule, and stays to be corrected', async ({page}) => {
    await tapShowing(page, 'timeline-row', 'Shock');
    for (const [id, rule, good, ...bad] of [
      ['time-input', 'hh:mm:ss', '10:02:15', '10:61:00', 'noon'],
      ['time-input', '1 hour before', '10:02:15', '08:59:59'],
      ['time-input', 'future', '10:02:15', '10:15:01'],
      ['energy-input', '1 to 400', '175', '0', '401', '150.5'],
      ['note-input', '200 characters', '💉'.repeat(200), 'x'.repeat(201)],
    ]) {
      for (const text of bad) {
        await enter(page, id, text);
        await tap(page, 'entry-save');
        await expectMessage(page, rule);
        await expect(control(page, id)).toHaveValue(text);
      }
      await enter(page, id, good);
    }
    await tap(page, 'entry-save');
    await expectStored(page, [{at: isoAt(135.25), energyJ: 175, text: '💉'.repeat(200)}, {type: 'airway'}]);
  });

  test('an entry is added later, and another deleted @phone', async ({page}) => {
    await addPastEntry(page, 'adrenaline', '10:02:20');
    await tapShowing(page, 'timeline-row', 'Shock');
    await tap(page, 'entry-delete', 'confirm');
    await expectRows(page, 'timeline-row', [/Adrenaline.*Added later/, 'Airway']);
    await expectCounts(page, {'summary-shocks': 0, 'summary-doses': 1});
    await expectStored(page, [
      {deleted: true, editedAt: isoAt(900)},
      {deleted: false},
      {at: isoAt(140), createdAt: isoAt(900)},
    ]);
  });

  test('digits of any script are read', async ({page}) => {
    await tapShowing(page, 'timeline-row', 'Shock');
    await enter(page, 'time-input', '١٠:٠٠:٣٠');
    await enter(page, 'energy-input', '٢٠٠');
    await tap(page, 'entry-save');
    await expectStored(page, [{at: isoAt(30), energyJ: 200}, {type: 'airway'}]);
  });

  test('closing a sheet asks before it drops a changed time', async ({page}) => {
    for (const [opener, field] of [
      ['timeline-row', 'time-input'],
      ['edit-case', 'end-time-input'],
    ]) {
      await tap(page, opener);
      await enter(page, field, '10:03:00');
      await tap(page, 'go-back', 'cancel');
      await expect(control(page, field)).toHaveValue('10:03:00');
      await tap(page, 'go-back', 'confirm');
      await expect(control(page, field)).toHaveCount(0);
    }
  });

  test('the cause of a refusal is scrolled into view, at each try', async ({page}) => {
    await page.setViewportSize({width: 360, height: 640});
    await tap(page, 'add-entry', 'choose-shock');
    await enter(page, 'time-input', '10:20:00');
    for (const note of ['One', 'Two']) {
      await control(page, 'note-input').scrollIntoViewIfNeeded();
      await enter(page, 'note-input', note);
      await expect(control(page, 'time-input')).not.toBeInViewport();
      await tap(page, 'entry-save');
      await expect(showing(page, 'message', 'future')).toBeInViewport({ratio: 1});
      await expect(control(page, 'time-input')).toBeInViewport();
    }
  });

  test('the editor offers details with none chosen, and takes any other text @phone', async ({page}) => {
    await tapShowing(page, 'timeline-row', 'Airway');
    await expectRows(page, 'choose-detail', ['Bag-mask', 'Supraglottic airway', 'Tracheal tube', 'Surgical airway']);
    await expect(page.getByRole('radio', {checked: true})).toHaveCount(0);
    await tapShowing(page, 'choose-detail', 'Tracheal tube');
    await tap(page, 'entry-save', 'add-entry', 'choose-amiodarone');
    await enter(page, 'note-input', '5 mg/kg');
    await tap(page, 'entry-save');
    await expectStored(page, [{text: null}, {text: 'Tracheal tube'}, {type: 'amiodarone', text: '5 mg/kg'}]);
  });

  test('Add entry offers the phrases, and a tapped text does not follow to another event @phone', async ({page}) => {
    await tap(page, 'add-entry');
    await tapShowing(page, 'choose-phrase', 'Family informed');
    await tap(page, 'entry-save', 'add-entry', 'choose-adrenaline');
    await tapShowing(page, 'choose-detail', '1 mg IV');
    await tap(page, 'choose-amiodarone', 'entry-save');
    await expectStored(page, [{}, {}, {type: 'note', text: 'Family informed'}, {type: 'amiodarone', text: null}]);
  });

  test('a start after the first entry or a year out, and an end before the last, are questioned', async ({page}) => {
    await tap(page, 'edit-case');
    for (const [id, text, doubt, original] of [
      ['start-time-input', '10:04:00', 'start 01:45 after its first entry', '10:00:00'],
      ['end-time-input', '10:02:20', 'end 00:10 before its last event', '10:05:00'],
      ['start-date-input', '2025-04-15', 'last 8760:05:00', '2025-04-15'],
    ]) {
      await enter(page, id, text);
      await tap(page, 'case-save');
      await expect(control(page, 'dialog')).toContainText(doubt);
      await tap(page, 'cancel');
      await enter(page, id, original);
    }
    await expect(control(page, 'summary-total')).toContainText(/[^:\d]05:00/);
    await tap(page, 'case-save', 'confirm');
    await expect(control(page, 'summary-total')).toContainText('8760:05:00');
  });

  test('saving Case details as they are changes nothing', async ({page}) => {
    const before = (await exportFile(page)).record.case;
    await tap(page, 'edit-case', 'case-save');
    expect((await exportFile(page)).record.case).toEqual(before);
  });

  test('its label, Training flag, start and end are corrected @phone', async ({page}) => {
    await tap(page, 'edit-case', 'case-training');
    await enter(page, 'case-label', 'Bay 3');
    await enter(page, 'start-time-input', '09:59:00');
    await enter(page, 'end-time-input', '09:58:00');
    await tap(page, 'case-save');
    await expectMessage(page, 'earlier than the start');
    await enter(page, 'end-time-input', '10:06:00');
    await tap(page, 'case-save');
    await expect(control(page, 'summary-total')).toContainText('07:00');
    await expect(showing(page, 'timeline-row', 'Shock')).toContainText('03:15');
    expect((await exportFile(page)).record.case).toMatchObject({
      label: 'Bay 3',
      training: true,
      startedAt: isoAt(-60),
      endedAt: isoAt(360),
    });
  });
});

test('rows number the shocks, give notes as their text, and add up to the clock times @phone', async ({page}) => {
  const at = (time) => `2026-03-10T${time}Z`;
  const entries = [
    {type: 'shock', at: at('23:56:00.100'), energyJ: 150},
    {type: 'shock', at: at('23:56:30'), deleted: true},
    {type: 'note', at: at('23:57:00'), text: 'Shock'},
    {type: 'shock', at: at('23:58:00')},
    {type: 'adrenaline', at: at('23:58:30'), text: 'ניתן 1 mg'},
  ];
  await launchHeld(page);
  await importAndOpen(page, fileOf(makeRecord({startedAt: at('23:55:00.900'), endedAt: at('23:59:00'), entries})));
  await expectRows(page, 'timeline-row', [
    /23:56:00\+01:00.*Shock 1\s+150 J/,
    /\+02:00\W*Shock(?! \d)/,
    'Shock 2',
    /Adrenaline\s+\u2068ניתן 1 mg\u2069/,
  ]);
});

test('a Closed case opens at its summary @phone', async ({page}) => {
  await launchHeld(page);
  await importAndOpen(page, reference('vf-midnight.json'));
  await tap(page, 'reopen-case');
  await endCase(page);
  await expect(control(page, 'summary-first-shock')).toBeInViewport({ratio: 1});
});

test('in a case ended a day late, typed times land beside its events', async ({page}) => {
  await openDose(page, '2026-03-10T14:00:00Z', '2026-03-10T14:03:00Z', '2026-03-11T13:30:00Z');
  await addPastEntry(page, 'shock', '14:05:00');
  await tap(page, 'edit-case');
  await enter(page, 'end-time-input', '14:15:00');
  await tap(page, 'case-save');
  await expectStored(page, [{type: 'adrenaline'}, {at: '2026-03-10T14:05:00.000Z'}]);
  expect((await exportFile(page)).record.case.endedAt).toBe('2026-03-10T14:15:00.000Z');

  await retime(page, 'Shock', '11:00:00');
  await expect(control(page, 'dialog')).toContainText('20:45:00 after the end');
});

test('an edit across midnight lands on the nearest day', async ({page}) => {
  await openDose(page, '2026-03-10T23:52:00Z', '2026-03-11T00:01:00Z', '2026-03-11T00:18:00Z');
  await expectRetimed(page, '23:59:30', /23:59:30.*07:30/, '2026-03-10T23:59:30.000Z');
  await expectRetimed(page, '00:02:00', /00:02:00.*10:00/, '2026-03-11T00:02:00.000Z');
});

test('a 12-hour display never loses am or pm', async ({page}) => {
  await openDose(page, '2026-03-10T21:00:00Z', '2026-03-10T21:05:07Z', '2026-03-10T21:30:00Z', {twelveHour: true});
  await expectRows(page, 'timeline-row', ['9:05:07 pm']);
  await expectRetimed(page, '9:06:00', '9:06:00 pm', '2026-03-10T21:06:00.000Z');
  await expectRetimed(page, '9:07:00 pm', '9:07:00 pm', '2026-03-10T21:07:00.000Z');
  await expectRetimed(page, '21:08:00', '9:08:00 pm', '2026-03-10T21:08:00.000Z');
});

test('a case beyond 24 h keeps its hours and its days', async ({page}) => {
  await openDose(page, '2026-03-10T08:00:00Z', '2026-03-11T09:00:00Z', '2026-03-11T10:30:00Z');
  await expect(control(page, 'summary-total')).toContainText('26:30:00');
  await expectRetimed(page, '09:10:00', '25:10:00', '2026-03-11T09:10:00.000Z');
  await tap(page, 'timeline-row');
  await enter(page, 'date-input', '2026-03-10');
  await tap(page, 'entry-save');
  await expectStored(page, [{at: '2026-03-10T09:10:00.000Z'}]);
});

test.describe('in London', () => {
  test.use({timezoneId: 'Europe/London'});

  test('when the clocks go forward, the missing hour is refused and not counted', async ({page}) => {
    await openDose(page, '2026-03-29T00:50:00Z', '2026-03-29T00:58:00Z', '2026-03-29T01:10:00Z');
    await expect(control(page, 'summary-total')).toContainText(/[^:\d]20:00/);
    await retime(page, 'Adrenaline', '01:30:00');
    await expectMessage(page, 'does not exist');
    await tap(page, 'go-back', 'confirm');
    await expectRetimed(page, '02:03:00', /02:03:00.*13:00/, '2026-03-29T01:03:00.000Z');
  });

  test('when the clocks go back, a repeated time means the nearer one', async ({page}) => {
    await openDose(page, '2026-10-25T00:50:00Z', '2026-10-25T01:02:00Z', '2026-10-25T01:10:00Z');
    await expect(control(page, 'summary-total')).toContainText(/[^:\d]20:00/);
    await expectRetimed(page, '01:03:00', /01:03:00.*13:00/, '2026-10-25T01:03:00.000Z');
    await expectRetimed(page, '01:58:00', /01:58:00.*08:00/, '2026-10-25T00:58:00.000Z');
  });
});

test('an Active case opens at its last entry @phone', async ({page}) => {
  await launchIntoCase(page);
  await logApart(page, 2, ...Array.from({length: 8}, () => ['cpr_start', 'cpr_pause']).flat(), 'airway');
  await tap(page, 'open-timeline');
  await expect(showing(page, 'timeline-row', 'Airway')).toBeInViewport();
});
