import {
  enterWrongCode,
  exhaustCodeRequests,
  openSignOutDialog,
  requestCode,
  signInWithCode,
  submitEmail,
} from '../support/account';
import {openLink, setOnline} from '../support/phone';
import {publishItem} from '../support/posts';
import {createStateScenes} from '../support/stateScenes';

const EMAIL = 'margaret.charlie-williams@example.org';
const PROFILE = {displayName: 'Margaret ᒫᑲᕆᐟ Charlie-Williams'};
const POST_TITLE = 'Winter wellness gathering and flu clinic at the hall';

const createSignInScene = (name, prepareScene, expectedText) => ({
  name,
  open: async ({server, openApp}) => {
    const page = await openApp({route: '/sign-in'});
    await page.getByRole('button', {name: /Call 250/}).waitFor();
    await prepareScene?.(page, server);
    await page.getByText(expectedText).first().waitFor();
    return page;
  },
});

const createMemberScene = (name, route, prepareScene) => ({
  name,
  open: async ({server, admin, openApp}) => {
    const item = await publishItem(admin, {title: POST_TITLE});
    const account = await server.signIn(EMAIL, PROFILE);
    const page = await openApp({account, route});
    await prepareScene(page, {admin, account, item});
    return page;
  },
});

const createVisitorScene = (name, route, expectedText) => ({
  name,
  open: async ({openApp}) => {
    const page = await openApp({route});
    await page.getByText(expectedText).waitFor();
    return page;
  },
});

const queueLike = async page => {
  const likeButton = page.getByRole('button', {name: `Like ${POST_TITLE}`});
  await likeButton.waitFor();
  await setOnline(page, false);
  await likeButton.click();
  await page.getByText('Will send when online').waitFor();
};

const failQueuedLike = async (page, {admin, item}) => {
  await queueLike(page);
  await admin.post(`/admin/items/${item.id}/archive`);
  await setOnline(page, true);
  await page.getByRole('tab', {name: 'More, 1 not sent'}).click();
};

const openFailedEntry = async (page, records) => {
  await failQueuedLike(page, records);
  await page.getByRole('button', {name: /^Waiting to send/}).click();
  await page.getByRole('button', {name: 'Retry'}).waitFor();
};

export default [
  createSignInScene('sign-in', null, 'Welcome'),
  createSignInScene(
    'sign-in-invalid-email',
    page => submitEmail(page, 'margaret'),
    'Enter an email address',
  ),
  createSignInScene(
    'sign-in-offline',
    async page => {
      await setOnline(page, false);
      await submitEmail(page, EMAIL);
    },
    'Check your connection',
  ),
  createSignInScene(
    'sign-in-rate-limited',
    async (page, server) => {
      await exhaustCodeRequests(server, EMAIL);
      await submitEmail(page, EMAIL);
    },
    'Too many tries',
  ),
  createSignInScene(
    'sign-in-code',
    page => requestCode(page, EMAIL),
    'Check your email',
  ),
  createSignInScene(
    'sign-in-wrong-code',
    async (page, server) => {
      await requestCode(page, EMAIL);
      await enterWrongCode(page, server, EMAIL);
    },
    'wrong or has expired',
  ),
  createSignInScene(
    'sign-in-name',
    (page, server) => signInWithCode(page, server, EMAIL),
    'What’s your name?',
  ),
  {
    name: 'sign-in-expired',
    open: async ({admin, openApp}) => {
      await admin.delete('/auth/session');
      const page = await openApp({account: admin});
      await page.getByText('You were signed out').waitFor();
      return page;
    },
  },
  {
    name: 'sign-in-reason',
    open: async ({admin, openApp}) => {
      await publishItem(admin, {title: POST_TITLE});
      const page = await openApp();
      await page.getByRole('button', {name: `Like ${POST_TITLE}`}).click();
      await page.getByText('Sign in to like this post').waitFor();
      return page;
    },
  },
  createVisitorScene('sign-in-required', '/liked', 'Sign in to continue'),
  createVisitorScene('link-not-found', '/canoes', 'This link can’t be opened'),
  {
    name: 'crash',
    open: async ({openApp}) => {
      const page = await openApp();
      await page.evaluate(() => {
        // eslint-disable-next-line no-console -- React logs the render error that this scene provokes.
        console.error = () => {};
      });
      await page.route('**/items/malformed', route =>
        route.fulfill({json: {}}),
      );
      await openLink(page, '/items/malformed');
      await page.getByText('Riverpost ran into a problem').waitFor();
      return page;
    },
  },
  createMemberScene('admin-required', '/admin/items', page =>
    page.getByText('You don’t have access').waitFor(),
  ),
  createVisitorScene('more-visitor', '/more', 'You’re not signed in'),
  createMemberScene('more-member', '/feed', failQueuedLike),
  {
    name: 'more-admin',
    open: async ({admin, openApp}) => {
      const page = await openApp({account: admin, route: '/more'});
      await page.getByText(admin.user.email).waitFor();
      return page;
    },
  },
  createVisitorScene('settings-visitor', '/settings', 'You’re not signed in'),
  createMemberScene('settings', '/settings', page =>
    page.getByText('Call the band office').waitFor(),
  ),
  createMemberScene('settings-end', '/settings', async page => {
    await page.getByText('Call the band office').waitFor();
    await page.getByRole('button', {name: 'Sign out'}).scrollIntoViewIfNeeded();
  }),
  createMemberScene('settings-phone', '/settings', async page => {
    await page.getByRole('button', {name: /^Phone number/}).click();
    await page.getByRole('textbox', {name: 'Phone number'}).fill('555');
    await page.getByRole('button', {name: 'Save'}).click();
    await page.getByText('Enter a phone number').waitFor();
  }),
  createMemberScene('sign-out', '/feed', async page => {
    await queueLike(page);
    await openSignOutDialog(page);
  }),
  createMemberScene('waiting-to-send', '/feed', async page => {
    await queueLike(page);
    await openLink(page, '/waiting-to-send');
    await page.getByRole('button', {name: /^Discard/}).waitFor();
  }),
  createMemberScene('waiting-to-send-failed', '/feed', openFailedEntry),
  createMemberScene(
    'waiting-to-send-discard',
    '/feed',
    async (page, records) => {
      await openFailedEntry(page, records);
      await page.getByRole('button', {name: 'Discard'}).click();
      await page.getByText('Discard without sending?').waitFor();
    },
  ),
  ...createStateScenes('waiting-to-send', {
    route: '/waiting-to-send',
    role: 'member',
    states: ['empty'],
  }),
];
