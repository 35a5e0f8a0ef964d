import fs from 'node:fs/promises';
import os from 'node:os';
import path from 'node:path';
import {launchOptions} from '../support/Browser';
import {spaceOutTouches} from '../support/Fixtures';
import {installSabotage, SIGNAL} from './Sabotage';
import {openWithRows, STORE} from '../support/RawRows';

// The storage library leaves the promise of an aborted transaction unhandled, beside the one that the app handles.
const isAbortedWrite = ({name}) => name === 'AbortError' || name === 'QuotaExceededError';

async function processIdOf(context) {
  const session = await context.browser().newBrowserCDPSession();
  const {processInfo} = await session.send('SystemInfo.getProcessInfo');
  return processInfo.find(({type}) => type === 'browser').id;
}

/** A browser with a profile of its own on disk, which outlives it. Uncaught errors of its pages go to `errors`. */
export async function createDevice({chromium, url, errors}) {
  const folder = await fs.mkdtemp(path.join(os.tmpdir(), 'faults-'));
  let context = null;
  let processId = null;
  let quotaSession = null;

  const device = {
    page: null,

    /** Starts the browser on a blank page. */
    async start() {
      // A killed browser leaves its temporary files, so they are kept beside the profile.
      const env = {...process.env, TMPDIR: folder};
      context = await chromium.launchPersistentContext(path.join(folder, 'profile'), {...launchOptions, env});
      context.on('weberror', (failure) => isAbortedWrite(failure.error()) || errors.push(failure.error().stack));
      await context.addInitScript(installSabotage, {...STORE, signal: SIGNAL});
      await context.addInitScript(spaceOutTouches);
      processId = await processIdOf(context);
      [device.page] = context.pages();
      quotaSession = null;
    },

    /** Opens the app, or opens it again. */
    openApp: () => device.page.goto(url),

    /** Opens the app with exactly these `{key: text}` rows in storage. */
    openWithRows: (rows) => openWithRows(device.page, url, rows),

    async openTab() {
      const tab = await context.newPage();
      await tab.goto(url);
      return tab;
    },

    /** Ends all of the browser's processes at once. Playwright starts it as the leader of a group of its own. */
    async kill() {
      const closed = context.waitForEvent('close');
      process.kill(-processId, 'SIGKILL');
      await closed;
    },

    async restart() {
      await device.kill();
      await device.start();
      await device.openApp();
    },

    /** Limits the app's storage to some bytes, or with none lifts the limit. */
    async setQuota(quotaSize) {
      quotaSession ??= await context.newCDPSession(device.page);
      await quotaSession.send('Storage.overrideQuotaForOrigin', {origin: new URL(url).origin, quotaSize});
    },

    async discard() {
      await context?.close();
      await fs.rm(folder, {recursive: true, force: true, maxRetries: 5});
    },
  };
  return device;
}
