const {defineConfig} = require('@playwright/test');

// Playwright only runs the scenario. The browsers are the system's own, driven over WebDriver.
module.exports = defineConfig({
  testMatch: '*.scenario.js',
  outputDir: '../../test-results/engines',
  workers: 1,
  forbidOnly: Boolean(process.env.CI),
  timeout: 180_000,
  expect: {timeout: 20_000, toPass: {timeout: 20_000}},
  reporter: 'list',
});
