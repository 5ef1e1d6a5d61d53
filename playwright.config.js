const {defineConfig} = require('@playwright/test');
const which = require('which');

// The headless shell opens a page in about half the time of the full browser.
const findChromium = () =>
  process.env.CHROMIUM_PATH ??
  which.sync('chromium-headless-shell', {nothrow: true}) ??
  which.sync('chromium');

// Test data is dated in Node, which must be in the browser's time zone.
process.env.TZ = 'America/Vancouver';

module.exports = defineConfig({
  testDir: 'e2e',
  globalSetup: './e2e/support/globalSetup.js',
  fullyParallel: true,
  forbidOnly: Boolean(process.env.CI),
  // The default is one worker on two cores.
  workers: process.env.CI ? '100%' : undefined,
  reporter: 'list',
  timeout: 120_000,
  expect: {timeout: 20_000},
  use: {
    actionTimeout: 30_000,
    launchOptions: {
      executablePath: findChromium(),
      args: ['--disable-gpu'],
    },
    contextOptions: {reducedMotion: 'reduce'},
    locale: 'en-CA',
    timezoneId: process.env.TZ,
    viewport: {width: 390, height: 844},
  },
  projects: [
    {name: 'acceptance', testMatch: '*.spec.js'},
    {name: 'screenshots', testMatch: 'screenshots.js'},
    {name: 'benchmark', testMatch: 'benchmark.js'},
  ],
});
