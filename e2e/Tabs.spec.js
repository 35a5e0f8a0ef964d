import {overPlainHttp} from './support/Browser';
import {expect, test} from './support/Fixtures';
import {control, endAndExport, expectDoses, logDose, startCase, tap} from './support/ShortCase';
import {expectCounts} from './support/Steps';
import {setWrites} from './support/StoredRows';

const origins = {'a secure origin': (url) => url, 'plain http': overPlainHttp};

const expectBlocked = (page) => expect(control(page, 'other-tab')).toBeVisible();

for (const [origin, addressOf] of Object.entries(origins)) {
  test.describe(`on ${origin}`, () => {
    async function openTab(first) {
      const tab = await first.context().newPage();
      await tab.goto(first.url());
      return tab;
    }

    async function openBlockedTab(first) {
      const tab = await openTab(first);
      await expectBlocked(tab);
      return tab;
    }

    test.beforeEach(async ({page, baseURL}) => {
      await page.goto(addressOf(baseURL));
      await startCase(page);
      await logDose(page, 1);
    });

    test('a second tab says so, and the two hand the case back and forth', async ({page}) => {
      const second = await openBlockedTab(page);
      await logDose(page, 2);

      await tap(second, 'take-over');
      await expectBlocked(page);
      await logDose(second, 3);

      await tap(page, 'take-over');
      await expectBlocked(second);
      await logDose(page, 4);
      expect(await endAndExport(page)).toHaveLength(4);
    });

    async function logUnsavedShocks(page) {
      await setWrites(page, 'failing');
      await tap(page, 'log-shock', 'log-shock', 'log-shock');
      await expect(control(page, 'storage-notice')).toContainText('3 entries not saved');
    }

    test('entries that a tab could not save go to the tab that takes over, once', async ({page}) => {
      await logUnsavedShocks(page);
      const second = await openBlockedTab(page);
      await tap(second, 'take-over');
      await expectCounts(second, {'count-shock': 3});
      await expect(control(second, 'storage-notice')).toHaveCount(0);
      await expect.poll(() => second.evaluate(() => JSON.stringify(localStorage))).not.toContain('shock');

      await setWrites(page, 'working');
      await tap(page, 'take-over');
      await expectBlocked(second);
      expect(await endAndExport(page)).toEqual(['adrenaline', 'shock', 'shock', 'shock']);
    });

    test('entries that can be neither saved nor passed on are named in both tabs', async ({page}) => {
      await page.evaluate(() => {
        Storage.prototype.setItem = new Proxy(Storage.prototype.setItem, {
          apply(set, storage, [key, text]) {
            if (text.length > 100) {
              throw new DOMException('', 'QuotaExceededError');
            }
            set.call(storage, key, text);
          },
        });
      });
      await logUnsavedShocks(page);
      const second = await openBlockedTab(page);
      await tap(second, 'take-over');
      await expect(control(second, 'storage-notice')).toContainText('The other tab has changes that are not saved');
      await expectBlocked(page);
      await expect(control(page, 'storage-notice')).toContainText('3 entries not saved');

      await setWrites(page, 'working');
      await tap(page, 'take-over');
      await expectBlocked(second);
      expect(await endAndExport(page)).toEqual(['adrenaline', 'shock', 'shock', 'shock']);
    });

    test('a waiting tab goes on when the writer closes', async ({page}) => {
      const second = await openBlockedTab(page);
      await logDose(page, 2);
      await page.close();
      await logDose(second, 3);
    });

    test('a writer that reloads stays the writer', async ({page}) => {
      const second = await openBlockedTab(page);
      await page.reload();
      await logDose(page, 2);
      await expectBlocked(second);
    });

    test('a tab opened after a crash records without a question', async ({context, page}) => {
      const session = await context.newCDPSession(page);
      await Promise.race([page.waitForEvent('crash'), session.send('Page.crash').catch(() => {})]);
      await logDose(await openTab(page), 2);
    });

    test('a frozen writer does not block a take-over, and stands aside when it wakes', async ({context, page}) => {
      const second = await openBlockedTab(page);
      const session = await context.newCDPSession(page);
      await session.send('Debugger.enable');
      await Promise.all([
        new Promise((resolve) => session.once('Debugger.paused', resolve)),
        session.send('Debugger.pause'),
      ]);

      await tap(second, 'take-over');
      await logDose(second, 2);
      await session.send('Debugger.resume');
      await expectBlocked(page);
      await logDose(second, 3);
    });

    test('a tab that never heard of a take-over leaves its entries to the new writer', async ({page}) => {
      await page.addInitScript(() => {
        window.addEventListener('storage', (event) => event.stopImmediatePropagation());
        const listen = BroadcastChannel.prototype.addEventListener;
        BroadcastChannel.prototype.addEventListener = function (type, listener) {
          listen.call(this, type, (event) => event.data.question === 'yield' || listener(event));
        };
      });
      await page.reload();
      await expectDoses(page, 1);
      const second = await openBlockedTab(page);
      await tap(second, 'take-over');
      await logDose(second, 2);

      await tap(page, 'log-shock');
      await expect(control(page, 'ticker-row').first()).toContainText('Not saved');
      await expectCounts(second, {'count-shock': 1});
      await second.reload();
      expect(await endAndExport(second)).toEqual(['adrenaline', 'adrenaline', 'shock']);
    });
  });
}
