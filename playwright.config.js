const {defineConfig} = require('@playwright/test');
const which = require('which');

module.exports = defineConfig({
  testDir: 'e2e',
  globalSetup: './e2e/support/globalSetup.js',
  fullyParallel: true,
  forbidOnly: Boolean(process.env.CI),
  reporter: 'list',
  timeout: 120_000,
  expect: {timeout: 20_000},
  use: {
    actionTimeout: 30_000,
    launchOptions: {
      executablePath: process.env.CHROMIUM_PATH ?? which.sync('chromium'),
    },
    contextOptions: {reducedMotion: 'reduce'},
    locale: 'en-CA',
    timezoneId: 'America/Vancouver',
    viewport: {width: 390, height: 844},
  },
  projects: [
    {name: 'acceptance', testMatch: '*.spec.js'},
    {name: 'screenshots', testMatch: 'screenshots.js'},
  ],
});
