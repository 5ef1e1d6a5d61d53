import {
  enterCode,
  enterWrongCode,
  exhaustCodeRequests,
  requestCode,
  signInWithCode,
  signOut,
  submitEmail,
} from './support/account';
import {expect, test} from './support/fixtures';
import {openLink, restartApp, setOnline} from './support/phone';
import {publishItem} from './support/posts';

const EMAIL = 'mary@example.org';

const openMoreTab = page => page.getByRole('tab', {name: 'More'}).click();

test('acceptance check 1: the first account becomes admin and sees an empty feed', async ({
  server,
  openApp,
}) => {
  const page = await openApp({isFirstLaunch: true});

  await signInWithCode(page, server, EMAIL);
  await page.getByRole('button', {name: 'Skip for now'}).click();

  await expect(
    page.getByRole('heading', {name: 'Nothing posted yet'}),
  ).toBeVisible();
  await openMoreTab(page);
  await expect(page.getByText('Admin account')).toBeVisible();
});

test('a new account keeps its name and session after an offline restart', async ({
  server,
  openApp,
}) => {
  const page = await openApp({isFirstLaunch: true});
  await signInWithCode(page, server, EMAIL);
  await page.getByRole('textbox', {name: 'Name'}).fill('ᒣᕆ Joe');
  await page.getByRole('button', {name: 'Continue'}).click();
  await openMoreTab(page);

  await setOnline(page, false);
  await restartApp(page);

  await openMoreTab(page);
  await expect(page.getByText('ᒣᕆ Joe')).toBeVisible();
});

test('an address in another letter case is the same account', async ({
  server,
  openApp,
}) => {
  await server.signIn(EMAIL, {displayName: 'Mary Joe'});
  const page = await openApp({isFirstLaunch: true});

  await signInWithCode(page, server, 'Mary@Example.ORG');

  await openMoreTab(page);
  await expect(page.getByText('Mary Joe', {exact: true})).toBeVisible();
});

test('a wrong code can be corrected', async ({server, openApp}) => {
  const page = await openApp({isFirstLaunch: true});
  await requestCode(page, EMAIL);
  await enterWrongCode(page, server, EMAIL);
  await expect(page.getByRole('alert')).toContainText('wrong or has expired');

  await enterCode(page, await server.getSignInCode(EMAIL));

  await expect(page.getByRole('textbox', {name: 'Name'})).toBeVisible();
});

test('too many code requests show the wait time', async ({server, openApp}) => {
  await exhaustCodeRequests(server, EMAIL);
  const page = await openApp({isFirstLaunch: true});

  await submitEmail(page, EMAIL);

  await expect(page.getByText(/Try again in \d+ minutes/)).toBeVisible();
});

test('a request that exceeds the timeout marks the app offline', async ({
  openApp,
}) => {
  const page = await openApp({route: '/more', network: 'pending'});

  await expect(page.getByText('Offline', {exact: true}).last()).toBeVisible({
    timeout: 45_000,
  });
});

test('a sign-out made offline is revoked after reconnecting', async ({
  admin,
  openApp,
}) => {
  const page = await openApp({account: admin, network: 'offline'});
  await signOut(page);

  await setOnline(page, true);

  await expect(() =>
    expect(admin.get('/me')).rejects.toThrow('unauthenticated'),
  ).toPass();
});

test('an unsent like waits for its own account after the session is revoked', async ({
  server,
  admin,
  openApp,
}) => {
  await publishItem(admin, {title: 'Elders’ lunch', audience: 'members'});
  const mary = await server.signIn(EMAIL, {displayName: 'Mary Joe'});
  const page = await openApp({account: mary});
  const likeButton = page.getByRole('button', {
    name: 'Like Elders’ lunch',
    exact: true,
  });
  await likeButton.waitFor();
  await setOnline(page, false);
  await likeButton.click();
  await mary.delete('/auth/session');
  await setOnline(page, true);
  await expect(page.getByText('You were signed out')).toBeVisible();

  await signInWithCode(page, server, admin.user.email);
  await expect(likeButton).toBeVisible();
  await signOut(page);
  await openLink(page, '/sign-in');
  const likeResponse = page.waitForResponse(/\/like$/);
  await signInWithCode(page, server, EMAIL);
  await likeResponse;

  const maryOnAnotherPhone = await server.signIn(EMAIL);
  expect((await maryOnAnotherPhone.get('/likes')).items).toHaveLength(1);
  expect((await admin.get('/likes')).items).toEqual([]);
});
