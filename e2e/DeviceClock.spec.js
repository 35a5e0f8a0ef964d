import {isoAt, pass, START} from './support/Clock';
import {expect, test} from './support/Fixtures';
import {control, tap} from './support/ShortCase';
import {
  beginCase,
  endCase,
  expectRows,
  launchIntoCase,
  log,
  logApart,
  restart,
  restartTimer,
  retime,
  showing,
} from './support/Steps';
import {expectStored, storedRows} from './support/StoredRows';

const setDeviceClock = (page, seconds) => page.clock.setSystemTime(START + seconds * 1000);

async function expectClocks(page, {elapsed, countdown, since}) {
  await expect(control(page, 'elapsed')).toHaveText(elapsed);
  await expect(control(page, 'countdown')).toHaveText(countdown);
  await expect(control(page, 'since-adrenaline')).toContainText(since);
}

const before = [{type: 'shock'}, {type: 'adrenaline'}];

test.beforeEach(async ({page}) => {
  await launchIntoCase(page);
  await restartTimer(page);
  await logApart(page, 15, 'shock', 'adrenaline');
});

for (const [way, byS] of Object.entries({back: -600, forward: 600})) {
  test(`a clock set ${way} leaves every interval true, through a restart, with one note @phone`, async ({page}) => {
    await setDeviceClock(page, 30 + byS);
    await pass(page, 0.5);
    await pass(page, 19.5);
    await expect(control(page, 'clock-changed')).toContainText(`10 min ${way}`);
    await expectClocks(page, {elapsed: '00:50', countdown: '01:10', since: '00:20'});
    await tap(page, 'keep-case-clock');
    await expect(control(page, 'clock-changed')).toBeHidden();

    await restart(page, 10);
    await log(page, 'shock');
    await expect(control(page, 'ticker-row').first()).toContainText('+01:00Shock 2');
    await expectClocks(page, {elapsed: '01:00', countdown: '01:00', since: '00:30'});
    await pass(page, 60);
    await endCase(page);
    await expectStored(page, [
      ...before,
      {type: 'note', text: expect.stringContaining(`10 min ${way}`)},
      {type: 'shock', at: isoAt(60)},
      {type: 'timer_end', at: isoAt(120)},
    ]);

    await tap(page, 'go-back');
    await beginCase(page);
    const cases = Object.values(await storedRows(page)).filter((row) => row?.status && row.createdOn);
    expect(cases.map(({startedAt, endedAt}) => [startedAt, endedAt])).toEqual(
      expect.arrayContaining([
        [isoAt(0), isoAt(120)],
        [isoAt(120 + byS), null],
      ]),
    );
  });
}

test('a tap straight after the change is on the case’s clock', async ({page}) => {
  await setDeviceClock(page, -600);
  await log(page, 'airway');
  await expectStored(page, [...before, {type: 'airway', at: isoAt(30)}]);
});

test('after a sleep that looked like a change, one tap takes the device’s clock, for what was logged since too', async ({
  page,
}) => {
  await pass(page, 20);
  await setDeviceClock(page, 650);
  await pass(page, 1);
  await logApart(page, 9, 'cpr_start');
  await tap(page, 'take-device-clock');
  await pass(page, 1);
  await expectClocks(page, {elapsed: '11:01', countdown: 'Done', since: '10:31'});
  await expectStored(page, [
    {at: isoAt(15)},
    {at: isoAt(30)},
    {text: expect.stringContaining('the case followed it')},
    {type: 'cpr_start', at: isoAt(660)},
    {type: 'timer_end', at: isoAt(120)},
  ]);
});

test('time that passes while the app is out of view is no change', async ({page}) => {
  const setVisibility = (state) =>
    page.evaluate((value) => {
      Object.defineProperty(document, 'visibilityState', {value, configurable: true});
      document.dispatchEvent(new Event('visibilitychange'));
    }, state);
  await setVisibility('hidden');
  await setDeviceClock(page, 90);
  await setVisibility('visible');
  await logApart(page, 20, 'airway');
  await expectStored(page, [...before, {at: isoAt(110)}]);
});

test('a clock found set back at launch is said, and the case goes on from its last entry', async ({page}) => {
  await page.goto('about:blank');
  await setDeviceClock(page, -570);
  await restart(page);
  await expect(control(page, 'clock-changed')).toContainText('10 min back');
  await logApart(page, 20, 'shock');
  await expectRows(page, 'ticker-row', ['+00:50Shock 2', 'clock', 'Adrenaline', 'Shock 1']);
});

test('a case that ends ahead of a clock set back can be corrected, and reopens with no second note', async ({page}) => {
  await setDeviceClock(page, -3570);
  await logApart(page, 20, 'airway');
  await endCase(page);
  await retime(page, 'Airway', '10:00:45');
  await expect(showing(page, 'timeline-row', 'Airway')).toContainText('10:00:45');
  await expect(showing(page, 'timeline-row', 'out of range')).toHaveCount(0);
  await tap(page, 'reopen-case');
  await logApart(page, 10, 'shock');
  await expectRows(page, 'ticker-row', ['+01:00Shock 2', 'Airway', 'clock', 'Adrenaline', 'Shock 1']);
});
