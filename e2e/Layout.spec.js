import {isoAt, pass, START} from './support/Clock';
import {expect, test} from './support/Fixtures';
import {countScrollers, layoutFaults, tileBoxes} from './support/Geometry';
import {control, tap} from './support/ShortCase';
import {
  addPresets,
  beginCase,
  enter,
  expectCounts,
  expectRows,
  inSettings,
  launchHeld,
  launchIntoCase,
  log,
  logApart,
  renamePhrase,
  restartTimer,
  tapShowing,
} from './support/Steps';
import {expectStored} from './support/StoredRows';
import {tours} from './support/Tour';

const size = (width, height) => ({width, height});
const turned = ({width, height}) => size(height, width);
const nameOf = ({width, height}) => `${width}×${height}`;
const tablets = [size(1366, 1024), size(1180, 820), size(1024, 768), size(960, 600)].flatMap((wide) => [
  wide,
  turned(wide),
]);
const phones = [size(390, 844), size(360, 640), size(844, 390), size(667, 375), size(640, 360)];

const longPhrase = 'Mechanical compression device repositioned and restarted after pad change by ICU';
const longestDetails = Object.entries({
  rhythm_check: 'Organised rhythm',
  adrenaline: '1 mg IO',
  amiodarone: '300 mg',
  airway: 'Supraglottic airway',
  access: 'Central line',
});
const headerIds = ['elapsed', 'countdown', 'timer-restart', 'since-adrenaline', 'count-adrenaline', 'count-shock'];

/** Eight presets in an open strip, an 80-character phrase, over an hour elapsed, every recall and a full ticker. */
async function crowdThePanel(page) {
  await launchHeld(page);
  await inSettings(page, async () => {
    await addPresets(page, 100, 250, 300, 400);
    await tap(page, 'edit-phrases');
    await renamePhrase(page, 'Defibrillator pads attached', longPhrase);
    await tap(page, 'go-back');
  });
  await beginCase(page, {label: 'Emergency department resuscitation bay 2', training: true});
  for (const [type, detail] of longestDetails) {
    await log(page, type, type);
    await tapShowing(page, 'detail', detail);
  }
  await log(page, 'cpr_pause');
  await pass(page, 4000);
  await restartTimer(page);
  await log(page, 'amiodarone');
  await tap(page, 'undo');
  await expect(control(page, 'restore')).toBeVisible();
  await tapShowing(page, 'quick-phrase', longPhrase);
  await log(page, 'rhythm_check', 'shock');
  await expect(control(page, 'elapsed')).toHaveText('1:06:40');
  await expect(page.getByTestId(/^energy-\d+$/)).toHaveCount(8);
}

async function expectInView(page, ids) {
  for (const id of ids) {
    await expect(control(page, id).first(), id).toBeInViewport({ratio: 0.99});
  }
}

/** Checks the strip with each thing that it can hold, and that no tile moves or changes size for any of them. */
async function expectEachSlotToFit(page) {
  const places = async () =>
    (await tileBoxes(page)).map(({x, y, width, height}, _, [first]) => [x, y - first.y, width, height]);
  const before = await places();
  await pass(page, 5);
  const slots = {
    'the rhythms': () => log(page, 'rhythm_check'),
    'the airways': () => log(page, 'airway'),
    'a correction': () => control(page, 'ticker-row').first().getByText('Add type').tap(),
    'the question after ROSC': () => log(page, 'rosc'),
    async 'a changed clock'() {
      await tap(page, 'cancel');
      await expect(control(page, 'cancel')).toBeHidden();
      await pass(page, 2);
      await page.clock.setSystemTime(START);
      await pass(page, 2);
      await expect(control(page, 'clock-changed')).toBeVisible();
    },
  };
  for (const [name, open] of Object.entries(slots)) {
    await open();
    expect.soft(await layoutFaults(page), name).toEqual([]);
    expect.soft(await places(), name).toEqual(before);
  }
}

for (const viewport of tablets) {
  test.describe(`a tablet of ${nameOf(viewport)}`, () => {
    test.use({viewport});

    test('holds a crowded Live panel with no scrolling', async ({page}) => {
      await crowdThePanel(page);
      expect(await countScrollers(page)).toBe(0);
      const sides = (await tileBoxes(page)).flatMap(({width, height}) => [width, height]);
      expect(Math.min(...sides)).toBeGreaterThanOrEqual(96);
      await expectInView(page, [...headerIds, 'log-termination', 'energy-400', 'end-case', 'aid-banner']);
      expect(await layoutFaults(page)).toEqual([]);
      await expectEachSlotToFit(page);
    });
  });
}

for (const viewport of phones) {
  test.describe(`a phone of ${nameOf(viewport)}`, () => {
    test.use({viewport});

    test('scrolls two columns of a crowded Live panel under a pinned header', async ({page}) => {
      await crowdThePanel(page);
      expect(new Set((await tileBoxes(page)).map(({x}) => x)).size).toBe(2);
      for (const end of [control(page, 'log-cpr_start'), control(page, 'ticker-row').last()]) {
        await end.scrollIntoViewIfNeeded();
        await expectInView(page, [...headerIds, 'arrest-state', 'undo', 'energy-400', 'end-case', 'aid-banner']);
        expect.soft(await layoutFaults(page)).toEqual([]);
      }
      await expectEachSlotToFit(page);
    });

    test('has the last five entries, each with its Undo, one tap away', async ({page}) => {
      await launchIntoCase(page);
      await log(page, 'cpr_start', 'cpr_pause', 'rhythm_check', 'shock', 'adrenaline');
      await control(page, 'log-cpr_start').scrollIntoViewIfNeeded();
      await tap(page, 'show-last-entries');
      await expect(control(page, 'undo')).toHaveCount(5);
      for (const undo of await control(page, 'undo').all()) {
        await expect(undo).toBeInViewport({ratio: 0.7});
      }
      await tap(page, 'show-tiles');
      await expectInView(page, ['log-cpr_start']);
    });
  });
}

for (const viewport of [size(960, 600), size(600, 960), size(360, 640), size(844, 390)]) {
  test.describe(`at ${nameOf(viewport)} nothing is cut, small or overlapping in`, () => {
    test.use({viewport});

    for (const [name, tour] of Object.entries(tours)) {
      test(name, ({page}) => tour(page, async (place) => expect.soft(await layoutFaults(page), place).toEqual([])));
    }
  });
}

test.describe('with the browser’s text size doubled', () => {
  test.beforeEach(async ({page, context}) => {
    const session = await context.newCDPSession(page);
    await session.send('Page.setFontSizes', {fontSizes: {standard: 32}});
  });

  for (const viewport of [...tablets.slice(2, 6), size(430, 932), size(390, 844), size(844, 390)]) {
    test(`a crowded Live panel is whole at ${nameOf(viewport)}`, async ({page}) => {
      await page.setViewportSize(viewport);
      await crowdThePanel(page);
      await expect(control(page, 'recall-shock')).not.toHaveCSS('font-size', '14px');
      expect(await layoutFaults(page)).toEqual([]);
      await expectEachSlotToFit(page);
    });
  }

  for (const [name, tour] of Object.entries(tours)) {
    test(`nothing is cut or overlapping in ${name} @phone`, ({page}) =>
      tour(page, async (place) => expect.soft(await layoutFaults(page), place).toEqual([])));
  }
});

test('rotating and resizing mid-case loses no entry, timer, open strip or typed text', async ({page}) => {
  async function turnThroughSizes(check) {
    for (const viewport of [size(820, 1180), size(390, 844), size(844, 390), size(1180, 820)]) {
      await page.setViewportSize(viewport);
      await expect(async () => {
        const {x, width} = await page.getByRole('navigation', {includeHidden: true}).boundingBox();
        expect(x + width).toBe(viewport.width);
      }).toPass({timeout: 15_000});
      await check();
    }
  }
  await launchIntoCase(page);
  await restartTimer(page);
  await logApart(page, 3, 'adrenaline', 'shock');
  await turnThroughSizes(async () => {
    await expectRows(page, 'ticker-row', ['Shock', 'Adrenaline']);
    await expectCounts(page, {'count-shock': 1, 'count-adrenaline': 1});
    await expect(control(page, 'countdown')).toHaveText('01:54');
    await expectInView(page, ['energy-200']);
  });
  await tap(page, 'energy-200', 'open-phrases', 'type-note');
  await enter(page, 'note-input', 'Half typed');
  await turnThroughSizes(() => expect(control(page, 'note-input')).toHaveValue('Half typed'));
  await tap(page, 'note-save');
  await expectStored(page, [{type: 'adrenaline'}, {energyJ: 200, at: isoAt(6)}, {text: 'Half typed'}]);
});
