import {test as base, expect} from '@playwright/test';
import {startServer} from './Server';

export {expect};

/**
 * Runs in the page. Makes each touch seem to come half a second after the last, with no waiting and no clock moved,
 * unless `doubleTap` has said that it follows at once.
 */
export function spaceOutTouches() {
  let pausedMs = 0;
  const restamp = (event) => Object.defineProperty(event, 'timeStamp', {value: event.timeStamp + pausedMs});
  const pause = (event) => {
    pausedMs += event.isPrimary && !window.nextTouchFollowsAtOnce ? 500 : 0;
    window.nextTouchFollowsAtOnce = false;
  };
  window.addEventListener('pointerdown', pause, true);
  window.addEventListener('pointerdown', restamp, true);
  window.addEventListener('pointerup', restamp, true);
}

/**
 * Playwright's `test`, with the production build at `baseURL`. An uncaught error or a policy violation
 * fails the test.
 */
export const test = base.extend({
  // A test taps faster than a person, which the app would take for double taps. `hurried` leaves its timing alone.
  hurried: [false, {option: true}],

  context: async ({context, hurried}, provide) => {
    if (!hurried) {
      await context.addInitScript(spaceOutTouches);
    }
    await provide(context);
  },

  sharedServer: [
    // Playwright reads a fixture's needs from this pattern, so it must be there even when empty.
    // eslint-disable-next-line no-empty-pattern
    async ({}, provide) => {
      const server = await startServer();
      await provide(server);
      await server.stop();
    },
    {scope: 'worker'},
  ],

  baseURL: ({sharedServer}, provide) => provide(sharedServer.url),

  // `await serve({dir, base})` starts a server of the test's own, which is stopped when the test ends.
  // eslint-disable-next-line no-empty-pattern
  serve: async ({}, provide) => {
    const servers = [];
    await provide(async (options) => {
      const server = await startServer(options);
      servers.push(server);
      return server;
    });
    await Promise.all(servers.map((server) => server.stop()));
  },

  // The messages so far, from every tab. A test that expects one takes it out with `pageErrors.splice(0)`.
  pageErrors: [
    async ({context}, provide) => {
      const errors = [];
      context.on('weberror', (failure) => errors.push(failure.error().stack || failure.error().message));
      context.on('console', (message) => /Content Security Policy/.test(message.text()) && errors.push(message.text()));
      await provide(errors);
      expect(errors, 'errors in the page').toEqual([]);
    },
    {auto: true},
  ],
});
