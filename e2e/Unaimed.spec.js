import {isoAt, pass} from './support/Clock';
import {centreOf, touchScreen} from './support/Fingers';
import {expect, test} from './support/Fixtures';
import {control, tap} from './support/ShortCase';
import {fillOf} from './support/Signals';
import {expectLivePanel, launchHeld, launchIntoCase, log, showing} from './support/Steps';
import {expectStored, expectStoredTypes} from './support/StoredRows';
import {exportedEntries} from './support/Transfers';

test('a double tap on any phrase in view logs that phrase alone @phone', async ({page}) => {
  test.slow();
  await launchIntoCase(page);
  const screen = await touchScreen(page);
  await tap(page, 'open-phrases');
  const phrases = (await control(page, 'phrase').allTextContents()).slice(0, 20);
  for (const [index] of phrases.entries()) {
    await screen.doubleTap(control(page, 'phrase').nth(index), () => expect(control(page, 'phrase')).toHaveCount(0));
    await pass(page, 2);
    await tap(page, 'open-phrases');
  }
  await expectStored(
    page,
    phrases.map((text) => ({text, deleted: false})),
  );
});

test.describe('a hand that holds the tablet logs nothing', () => {
  test.beforeEach(({page}) => launchIntoCase(page));

  test('in the margin beside a tile', async ({page}) => {
    const screen = await touchScreen(page);
    const tile = control(page, 'log-adrenaline');
    const {x} = await tile.boundingBox();
    for (const restS of [0.1, 90]) {
      await screen.down({...(await centreOf(tile)), x: x - 8, radiusX: 20, radiusY: 20});
      await pass(page, restS);
      await screen.up();
    }
    await log(page, 'airway');
    await expectStoredTypes(page, ['airway']);
  });

  test('on a tile, which goes dark at 3 s and still takes another finger’s tap', async ({page}) => {
    const screen = await touchScreen(page);
    const tile = control(page, 'log-cpr_start');
    const point = await centreOf(tile);
    await screen.down(point);
    await pass(page, 2.9);
    await expect.poll(() => fillOf(tile)).not.toBe('white');
    await pass(page, 0.2);
    await expect.poll(() => fillOf(tile)).toBe('white');
    await screen.up();

    await screen.down(point, {id: 0});
    await pass(page, 20);
    await screen.down({...point, x: point.x + 30}, {id: 1});
    await screen.up({id: 1});
    await screen.up({id: 0});
    await log(page, 'airway');
    await expectStored(page, [{type: 'cpr_start', at: isoAt(23.1)}, {type: 'airway'}]);
  });
});

test('a touch whose stamp is far off is timed by the present', async ({page}) => {
  await launchIntoCase(page);
  await pass(page, 100);
  await page.evaluate(() => Object.defineProperty(PointerEvent.prototype, 'timeStamp', {get: () => 1}));
  await log(page, 'shock');
  await expectStored(page, [{at: isoAt(100)}]);
});

const sizes = [
  '1366×1024',
  '1180×820',
  '960×600',
  '820×1180',
  '600×960',
  '390×844',
  '360×640',
  '844×390',
  '640×360',
  '568×320',
];

for (const size of sizes) {
  test(`at ${size} an arrest recorded by clumsy hands is exactly the one that was meant`, async ({page}) => {
    const [width, height] = size.split('×').map(Number);
    await page.setViewportSize({width, height});
    await launchHeld(page);
    const screen = await touchScreen(page);
    const gone = (id) => () => expect(control(page, id)).toHaveCount(0);
    const there = (id) => () => expect(control(page, id).first()).toBeVisible();
    const fumble = (id, shown, text) =>
      screen.doubleTap((text ? showing(page, id, text) : control(page, id)).first(), shown);

    await fumble('new-case', there('new-case-save'));
    await fumble('new-case-save', () => expectLivePanel(page));
    await fumble('timer-restart', () => expect(control(page, 'timer-restart')).toContainText('Restart'));

    // Two fingers land on one tile, and then a palm rests on another.
    const start = await centreOf(control(page, 'log-cpr_start'));
    await screen.down(start, {id: 0});
    await screen.down({...start, x: start.x + 20}, {id: 1});
    await screen.up({id: 0});
    await screen.up({id: 1});
    await screen.down(await centreOf(control(page, 'log-cpr_pause')));
    await pass(page, 60);
    await screen.up();

    await log(page, 'cpr_pause', 'rhythm_check');
    await fumble('detail', gone('detail'), 'VF');
    await fumble('log-shock', there('energy-200'));
    await expect(control(page, 'ticker-row').first()).toContainText('Repeat?');
    await fumble('energy-200', gone('energy-200'));
    await fumble('undo', there('restore'));
    await pass(page, 2);
    await log(page, 'cpr_start');
    await fumble('open-phrases', there('phrase'));
    await fumble('phrase', gone('phrase'), 'Oxygen given');

    // A wrong dose just before the timer's end, undone just after it.
    await pass(page, 54);
    await log(page, 'adrenaline');
    const undo = await centreOf(control(page, 'undo').first());
    await pass(page, 4);
    await screen.tapAt(undo);
    await fumble('timer-restart', () => expect(control(page, 'countdown')).toHaveText('02:00'));

    // The energy is tapped too late, when the question after ROSC is waiting for its place.
    await log(page, 'shock', 'rosc');
    const energy = await centreOf(control(page, 'energy-360'));
    await pass(page, 5.3);
    await gone('energy-360')();
    await screen.tapAt(energy);
    await pass(page, 2);
    await fumble('confirm', gone('confirm'));
    await pass(page, 200);
    await fumble('end-case', there('cancel'));
    await fumble('cancel', gone('cancel'));
    await fumble('end-case', there('confirm'));
    await fumble('confirm', there('export-json'));

    const entries = (await exportedEntries(page)).filter(({deleted}) => !deleted);
    expect(entries.map(({type, energyJ, text}) => [type, energyJ ?? text].filter(Boolean).join(' '))).toEqual([
      'cpr_start',
      'cpr_pause',
      'rhythm_check VF',
      'shock 200',
      'cpr_start',
      'note Oxygen given',
      'timer_end',
      'shock',
      'rosc',
    ]);
  });
}
