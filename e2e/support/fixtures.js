import {test as baseTest, expect} from '@playwright/test';
import {startDevServer} from '../../dev/scripts/devServer';
import {createDevServerClient} from '../../dev/seed/devServerClient.mjs';
import {launchApp} from './phone';

const EXPECTED_LOG_PREFIXES = [
  // Chromium logs each refused request, including those that a test provokes.
  'Failed to load resource',
  'WebSocket connection',
  // react-native-modal subscribes to Android's back button.
  'BackHandler is not supported on web',
];

const isUnexpectedError = message =>
  message.type() === 'error' &&
  !EXPECTED_LOG_PREFIXES.some(prefix => message.text().startsWith(prefix));

const collectPageErrors = (page, pageErrors) => {
  page.on('pageerror', error => pageErrors.push(error.stack ?? error.message));
  page.on('console', message => {
    if (isUnexpectedError(message)) {
      pageErrors.push(message.text());
    }
  });
};

export const test = baseTest.extend({
  textScale: [1, {option: true}],

  /** Dropping a database waits for a checkpoint, so it overlaps the next test. */
  serverShutdowns: [
    async ({}, provide) => {
      const shutdowns = [];
      await provide(shutdowns);
      await Promise.all(shutdowns);
    },
    {scope: 'worker'},
  ],

  /** A server of this test's own, on an empty database. */
  server: async ({serverShutdowns}, provide, testInfo) => {
    const outputLines = [];
    const {url, stop} = await startDevServer({
      args: ['-temporary'],
      env: {LISTEN_ADDRESS: '127.0.0.1:0'},
      onOutput: line => outputLines.push(line),
    }).catch(error => {
      throw new Error([error.message, ...outputLines].join('\n'));
    });
    await provide(createDevServerClient(url));
    serverShutdowns.push(stop());
    await testInfo.attach('server errors', {
      body: outputLines.filter(line => line.includes('ERROR')).join('\n'),
    });
  },

  /** The first account, after it has set up the community. */
  admin: async ({server}, provide) => {
    const admin = await server.signIn('admin@example.org', {
      displayName: 'Dana Williams',
    });
    await admin.patch('/admin/community', {
      name: 'Cedar River Health',
      timeZone: 'America/Vancouver',
      officePhone: '250-555-0100',
      membershipPolicy: 'open',
    });
    await provide(admin);
  },

  /** Starts the app on a new phone and returns its page. */
  openApp: async ({browser, server, textScale}, provide) => {
    const contexts = [];
    const pageErrors = [];

    await provide(async ({account, route, network, isFirstLaunch} = {}) => {
      const context = await browser.newContext();
      contexts.push(context);
      const page = await context.newPage();
      collectPageErrors(page, pageErrors);
      const {token, user} = account ?? {};
      await launchApp(page, {
        serverUrl: server.url,
        network,
        startState: {token, user, route, textScale, isFirstLaunch},
      });
      return page;
    });

    await Promise.all(contexts.map(context => context.close()));
    expect(pageErrors).toEqual([]);
  },
});

export {expect};
