const path = require('node:path');
const {defineConfig} = require('@playwright/test');
const {launchOptions} = require('./e2e/support/Browser');
const {distDir} = require('./web/Paths');

module.exports = defineConfig({
  testDir: 'e2e',
  testMatch: '*.spec.js',
  // A run empties this folder first, so runs on different builds each have their own.
  outputDir: path.join('test-results', path.basename(distDir)),
  fullyParallel: true,
  workers: 2,
  // A shared machine can stall. A test that passes only the second time is listed as flaky.
  retries: 1,
  forbidOnly: Boolean(process.env.CI),
  timeout: 90_000,
  expect: {timeout: 15_000},
  reporter: 'list',
  use: {
    launchOptions,
    hasTouch: true,
    locale: 'en-GB',
    timezoneId: 'UTC',
    serviceWorkers: 'block',
    screenshot: 'only-on-failure',
  },
  projects: [
    {name: 'tablet', use: {viewport: {width: 1180, height: 820}}},
    {name: 'phone', use: {viewport: {width: 390, height: 844}}, grep: /@phone/},
  ],
});
