import {seededRandom} from '../../js/__tests__/support/SeededRandom';
import {test as base, expect} from '../support/Fixtures';
import {beginCase} from '../support/Steps';
import {createDevice} from './Device';
import {createLedger} from './Ledger';

export const seed = process.env.FAULT_SEED ?? '1';

const STEP_TIMEOUT_MS = 30_000;

/** Playwright's `test`, with a `run`: `{device, page, ledger, random}`, at the Live panel of a new case. */
export const test = base.extend({
  // These tests start their own browser, so this stands in for the fixture that watches Playwright's.
  // eslint-disable-next-line no-empty-pattern
  pageErrors: async ({}, provide) => {
    const errors = [];
    await provide(errors);
    expect(errors, 'errors in the page').toEqual([]);
  },

  actionTimeout: STEP_TIMEOUT_MS,

  run: async ({playwright, baseURL, pageErrors}, provide, {title}) => {
    const device = await createDevice({chromium: playwright.chromium, url: baseURL, errors: pageErrors});
    try {
      await device.start();
      await device.openApp();
      await beginCase(device.page);
      await provide({
        device,
        get page() {
          return device.page;
        },
        ledger: createLedger(),
        random: seededRandom(`${seed}/${title}`),
      });
    } finally {
      await device.discard();
    }
  },
});
