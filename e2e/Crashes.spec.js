import {expect, test} from './support/Fixtures';
import {control, logDose, tap} from './support/ShortCase';
import {beginCase, expectCounts, expectMessage, launch, log} from './support/Steps';
import {setWrites} from './support/StoredRows';

/** Has React crash whenever it draws the control with this test id, or with null no longer. */
const crashAt = (page, id) =>
  page.evaluate((wanted) => {
    const {setAttribute} = Element.prototype;
    window.crashes ??= 0;
    if (!('crashAt' in window)) {
      Element.prototype.setAttribute = function (name, value) {
        if (name === 'data-testid' && value === window.crashAt) {
          window.crashes += 1;
          throw new Error('Crashed by the test');
        }
        setAttribute.call(this, name, value);
      };
    }
    window.crashAt = wanted;
  }, id);

async function launchRecording(page) {
  await launch(page);
  await beginCase(page);
}

test('a dialog that crashes leaves the Live panel in use, and the next one opens', async ({page}) => {
  await launchRecording(page);
  await crashAt(page, 'confirm');
  await tap(page, 'end-case');
  await expectMessage(page, 'Part of the app failed');
  await logDose(page, 1);
  await crashAt(page, null);
  await tap(page, 'end-case', 'confirm');
  await expect(control(page, 'reopen-case')).toBeVisible();
});

test('a toast that crashes leaves the Live panel in use', async ({page}) => {
  await launchRecording(page);
  await crashAt(page, 'message');
  await setWrites(page, 'failing');
  await log(page, 'shock');
  await page.waitForFunction(() => window.crashes > 0);
  await setWrites(page, 'working');
  await logDose(page, 1);
  await expectCounts(page, {'count-shock': 1});
});

test('a standing task that keeps crashing leaves the Live panel and the timer in use', async ({page}) => {
  await page.clock.install();
  await launch(page);
  // Keeping the screen on begins by listening for touches.
  await page.evaluate(() => {
    const {addEventListener} = window;
    window.addEventListener = (type, ...rest) => {
      if (type === 'touchend') {
        throw new Error('Crashed by the test');
      }
      addEventListener(type, ...rest);
    };
  });
  await beginCase(page);
  await expectMessage(page, 'Part of the app failed');
  await tap(page, 'timer-restart');
  await logDose(page, 1);
  await page.clock.fastForward(121_000);
  await tap(page, 'open-timeline');
  await expect(control(page, 'timeline-row').last()).toContainText('Timer ended');
});

test('a screen that crashes says that the record is saved only while it is', async ({page}) => {
  await launchRecording(page);
  await setWrites(page, 'failing');
  await log(page, 'shock');
  await crashAt(page, 'summary');
  await tap(page, 'open-timeline');
  await expect(control(page, 'crash')).toContainText('not saved yet');
  await setWrites(page, 'working');
  await expect(control(page, 'crash')).toContainText('What you recorded is saved');
  await tap(page, 'crash-live');
  await expectCounts(page, {'count-shock': 1});
});
