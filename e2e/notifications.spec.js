import {signInWithCode, signOut} from './support/account';
import {expect, test} from './support/fixtures';
import {getBanner, waitForLiveConnection} from './support/notifications';
import {getDeviceState, openLink} from './support/phone';
import {publishItem} from './support/posts';

const POST = {
  title: 'Elders’ lunch moves to Friday',
  body: 'The hall kitchen is being repaired.',
  audience: 'members',
  notify: true,
};

const expectPostDetail = page =>
  expect(page.getByRole('heading', {name: POST.title})).toBeVisible();

const getInboxRow = page => page.getByRole('button', {name: POST.title});

const openConnectedApp = async (openApp, options) => {
  const page = await openApp(options);
  await waitForLiveConnection(page);
  return page;
};

/** Restarts the app on a network that refuses WebSockets. */
const blockWebSockets = async page => {
  await page.routeWebSocket(/websocket/, socket => socket.close());
  await page.reload();
};

test('a post arrives as a banner that opens it', async ({
  server,
  admin,
  openApp,
}) => {
  const account = await server.signIn('mary@example.org');
  const page = await openConnectedApp(openApp, {account, route: '/more'});

  await publishItem(admin, POST);
  await getBanner(page, POST.title).click();

  await expectPostDetail(page);
});

test('the open feed and the Inbox count update live', async ({
  server,
  admin,
  openApp,
}) => {
  const account = await server.signIn('mary@example.org');
  const page = await openConnectedApp(openApp, {account});
  await page.getByText('Nothing posted yet').waitFor();

  await publishItem(admin, POST);

  await expect(page.getByText(POST.body)).toBeVisible();
  await expect(page.getByRole('tab', {name: 'Inbox, 1 unread'})).toBeVisible();
});

test('an emergency reaches a visitor whose network blocks WebSockets', async ({
  admin,
  openApp,
}) => {
  const page = await openApp();
  await blockWebSockets(page);
  await waitForLiveConnection(page);

  await publishItem(admin, {...POST, audience: 'public', isEmergency: true});

  await expect(getBanner(page, POST.title)).toBeVisible();
});

test('a topic that is switched off fills the Inbox without a push', async ({
  server,
  admin,
  openApp,
}) => {
  const account = await server.signIn('mary@example.org');
  const page = await openConnectedApp(openApp, {account, route: '/settings'});
  await Promise.all([
    page.waitForResponse('**/devices'),
    page.getByRole('switch', {name: 'News'}).click(),
  ]);
  await openLink(page, '/inbox');

  await publishItem(admin, POST);

  await expect(page.getByRole('tab', {name: 'Inbox, 1 unread'})).toBeVisible();
  expect(await server.visitor.get('/dev/pushes')).toEqual([]);
});

test('background fetch raises a missed post once, and it opens', async ({
  admin,
  openApp,
}) => {
  const page = await openConnectedApp(openApp);
  await page.route('**/event-stream', route => route.abort());
  await blockWebSockets(page);
  await page.getByText('Nothing posted yet').waitFor();
  await publishItem(admin, {...POST, audience: 'public'});

  await page.evaluate(() => window.previewControls.runBackgroundFetch());
  const {notifications} = await getDeviceState(page);
  await page.evaluate(
    id => window.previewControls.pressNotification(id),
    notifications[0].id,
  );
  await page.evaluate(() => window.previewControls.runBackgroundFetch());

  await expectPostDetail(page);
  expect((await getDeviceState(page)).notifications).toEqual([]);
});

test('an Inbox entry opens its post and becomes read', async ({
  server,
  admin,
  openApp,
}) => {
  const account = await server.signIn('mary@example.org');
  await publishItem(admin, POST);
  const page = await openApp({account, route: '/inbox'});

  await getInboxRow(page).click();

  await expectPostDetail(page);
  await expect
    .poll(() => account.get('/notifications'))
    .toMatchObject({unreadCount: 0});
});

test('the route of an entry opens its post from a cold start', async ({
  server,
  admin,
  openApp,
}) => {
  const account = await server.signIn('mary@example.org');
  await publishItem(admin, POST);
  await expect
    .poll(() => account.get('/notifications'))
    .toMatchObject({unreadCount: 1});
  const {items} = await account.get('/notifications');

  const page = await openApp({account, route: items[0].route});

  await expectPostDetail(page);
});

test('a link to a members’ post continues after sign-in', async ({
  server,
  admin,
  openApp,
}) => {
  await server.signIn('mary@example.org', {displayName: 'Mary Joe'});
  const item = await publishItem(admin, POST);
  const page = await openApp({route: `/items/${item.id}`});

  await page.getByRole('button', {name: 'Sign in'}).click();
  await signInWithCode(page, server, 'mary@example.org');

  await expectPostDetail(page);
});

test('a notification whose post is gone says so', async ({
  server,
  admin,
  openApp,
}) => {
  const account = await server.signIn('mary@example.org');
  const page = await openConnectedApp(openApp, {account});
  const item = await publishItem(admin, {...POST, isEmergency: true});
  await getBanner(page, POST.title).waitFor();
  await admin.post(`/admin/items/${item.id}/archive`);

  await getBanner(page, POST.title).click();

  await expect(
    page.getByText('This post is no longer available'),
  ).toBeVisible();
});

test('after an account switch nothing for the first account arrives', async ({
  server,
  admin,
  openApp,
}) => {
  await server.signIn('mary@example.org', {displayName: 'Mary Joe'});
  await admin.patch('/admin/community', {membershipPolicy: 'approval'});
  const adminOnPhone = await server.signIn(admin.user.email);
  const page = await openConnectedApp(openApp, {account: adminOnPhone});
  await signOut(page);
  await waitForLiveConnection(page, 2);
  await openLink(page, '/sign-in');
  await signInWithCode(page, server, 'mary@example.org');
  await waitForLiveConnection(page, 3);

  // A new account notifies the admins. The post that follows notifies everyone.
  await server.signIn('newcomer@example.org');
  await publishItem(admin, {...POST, audience: 'public'});

  await expect(getBanner(page, POST.title)).toBeVisible();
  expect(await server.visitor.get('/dev/pushes')).toMatchObject([
    {payload: {title: POST.title}},
  ]);
});

test('a session that is revoked elsewhere ends on the open app', async ({
  server,
  admin,
  openApp,
}) => {
  const account = await server.signIn(admin.user.email);
  const page = await openConnectedApp(openApp, {account});
  await page.getByText('Nothing posted yet').waitFor();

  await account.delete('/auth/session');

  await expect(page.getByRole('textbox', {name: 'Email'})).toBeVisible();
});
