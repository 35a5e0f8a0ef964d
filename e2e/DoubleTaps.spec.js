import {holdClock, pass} from './support/Clock';
import {touchScreen} from './support/Fingers';
import {expect, test} from './support/Fixtures';
import {openWithRows, readRows} from './support/RawRows';
import {control, tap} from './support/ShortCase';
import {beginCase, launch, log, restartTimer, showing} from './support/Steps';
import {importFile, mergeFile, reference} from './support/Transfers';

const sizes = {
  tablet: {width: 1180, height: 820},
  'upright tablet': {width: 820, height: 1180},
  phone: {width: 390, height: 844},
};

const openClosedCase = async (page) => {
  await tap(page, 'open-cases');
  await showing(page, 'case-row', 'Closed').tap();
};

const previewMerge = async (page) => {
  await openClosedCase(page);
  await mergeFile(page, reference('copy-b.json'));
};

// The way from the Live panel to each screen, sheet and dialog, as test ids and steps, and then a control that it has.
const scenes = {
  'the Live panel': ['log-shock', 'energy-200'],
  'a correction': ['log-airway', 'ticker-row', 'correction'],
  'the question after ROSC': ['log-rosc', 'confirm'],
  Phrases: ['open-phrases', 'phrase'],
  'a typed note': ['open-phrases', 'type-note', (page) => control(page, 'note-input').fill('A note'), 'note-save'],
  Timer: ['open-timer', 'timer-start'],
  'End case': ['end-case', 'confirm'],
  'the case list': ['open-cases', 'case-row'],
  'the delete question': ['open-cases', 'delete-case', 'confirm'],
  'the question before New case': ['open-cases', 'new-case', 'confirm'],
  'New case': ['open-cases', 'new-case', 'confirm', 'new-case-save'],
  'the months': ['open-cases', 'filter-month', 'month'],
  Settings: ['open-cases', 'open-settings', 'energy-preset'],
  'Edit phrases': ['open-phrases', 'edit-phrases', 'drag-phrase'],
  'a phrase’s form': ['open-phrases', 'edit-phrases', 'phrase-row', 'phrase-save'],
  'a group’s form': ['open-phrases', 'edit-phrases', 'group-row', 'group-save'],
  'the Timeline': [openClosedCase, 'reopen-case'],
  'the entry editor': ['open-timeline', 'timeline-row', 'entry-save'],
  'Add entry': ['open-timeline', 'add-entry', 'choose-shock', 'entry-save'],
  'Case details': ['open-timeline', 'edit-case', 'case-save'],
  'the Report': [openClosedCase, 'open-report', 'report'],
  'the merge preview': [previewMerge, 'merge-cancel'],
  'Check counts': [previewMerge, 'merge-apply', 'check-counts', 'pair-row'],
};

// The part of a scene that no earlier one has.
const newParts = {
  'a correction': '[data-testid=correction], [data-testid=energy-strip]',
  'the question after ROSC': '[data-testid=dialog]',
  'a typed note': '[data-testid^=note-]',
};

/**
 * Runs in the page. Where to tap each kind of control that a finger can reach. Of many alike, the first and the last.
 */
function findControls(part = 'body') {
  const kinds = new Map();
  for (const element of document.querySelectorAll('[role=button], [role=radio], [role=switch], [data-testid=scrim]')) {
    const {x, y, width, height} = element.getBoundingClientRect();
    const kind = element.dataset.testid ?? element.className;
    const point = kind === 'scrim' ? {x: 4, y: height * 0.6} : {x: x + width / 2, y: y + height / 2};
    if (
      element.closest(part) &&
      !element.ariaDisabled &&
      element.contains(document.elementFromPoint(point.x, point.y))
    ) {
      const family = kind.replace(/^(log|choose|energy|timer-preset|interval)-.*/, '$1');
      const found = {point, name: element.dataset.testid ?? element.textContent};
      kinds.set(family, kinds.has(family) ? [kinds.get(family)[0], found] : [found]);
    }
  }
  return [...kinds.values()].flat();
}

/**
 * Runs in the page. Whether the control at a point is the one, with the same action, that was there at the last call.
 */
function isStillThere({x, y}) {
  const element = document.elementFromPoint(x, y)?.closest('[role=button], [role=radio], [role=switch]');
  const [before, now] = [
    window.lastFound,
    [element, element?.dataset.testid, element?.ariaLabel, element?.ariaChecked],
  ];
  window.lastFound = now;
  return Boolean(element) && now.every((part, index) => part === before?.[index]);
}

/** Runs in the page. All that is shown, and what has the focus. */
const whatIsShown = () => [
  document.body.innerText,
  [...document.querySelectorAll('[aria-checked]')].map(({ariaChecked}) => ariaChecked).join(),
  document.activeElement.matches('input, textarea') && document.activeElement.ariaLabel,
];

async function prepare(page) {
  await holdClock(page);
  await page.addInitScript(() => (window.print = () => console.info('printed')));
  await launch(page);
  await importFile(page, reference('copy-a.json'));
  await expect(control(page, 'case-row')).toBeVisible();
  await beginCase(page);
  await restartTimer(page);
  await log(page, 'cpr_start', 'adrenaline');
  return readRows(page);
}

for (const [size, viewport] of Object.entries(sizes)) {
  test.describe(`at ${size} size, a double tap is one action on every control of`, () => {
    test.use({viewport});

    for (const [scene, way] of Object.entries(scenes)) {
      test(scene, async ({page, baseURL}) => {
        test.slow();
        const rows = await prepare(page);
        const screen = await touchScreen(page);
        let handedOut = 0;
        ['download', 'filechooser'].forEach((event) => page.on(event, () => handedOut++));
        page.on('console', (message) => message.text() === 'printed' && handedOut++);

        async function enterScene() {
          await openWithRows(page, baseURL, rows);
          for (const step of way.slice(0, -1)) {
            await (typeof step === 'string' ? tap(page, step) : step(page));
          }
          await expect(control(page, way.at(-1)).first()).toBeAttached();
          handedOut = 0;
        }

        async function stateAfter(settlingMs) {
          await page.waitForTimeout(settlingMs);
          return [await readRows(page), await page.evaluate(whatIsShown)];
        }

        async function doubleTap({point, name}, settlingMs) {
          await page.evaluate(isStillThere, point);
          await screen.tapAt(point);
          await pass(page, 0.3);
          const afterOne = await stateAfter(settlingMs);
          const repeats = await page.evaluate(isStillThere, point);
          await screen.tapAgainAt(point);
          const afterTwo = await stateAfter(settlingMs);
          expect(handedOut, name).toBeLessThanOrEqual(1);
          // A tile or a step that is still there acts again, by design.
          if (!repeats) {
            expect(afterTwo, name).toEqual(afterOne);
          }
        }

        await enterScene();
        const controls = await page.evaluate(findControls, newParts[scene]);
        expect(controls.length).toBeGreaterThan(1);
        for (const each of controls) {
          // On a busy machine the first tap's work can outlast the wait, so a difference is tried again with a long
          // one.
          await doubleTap(each, 60).catch(() => enterScene().then(() => doubleTap(each, 1500)));
          handedOut = 0;
          if (JSON.stringify(await page.evaluate(findControls, newParts[scene])) !== JSON.stringify(controls)) {
            await enterScene();
          }
        }
      });
    }
  });
}
