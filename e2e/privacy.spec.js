import {expect, test} from './support/fixtures';
import {getDeviceState} from './support/phone';
import {
  confirmDeletion,
  deleteAccount,
  getDeletionRoute,
  openDeletionDialog,
} from './support/privacy';

const signInMember = server =>
  server.signIn('mary@example.org', {displayName: 'Mary Joe'});

test('a request reaches an admin, whose deletion signs the member out', async ({
  server,
  admin,
  openApp,
}) => {
  const adminPage = await openApp({
    account: admin,
    route: '/admin/deletion-requests',
  });
  await adminPage.getByText('No deletion requests').waitFor();
  const memberPage = await openApp({
    account: await signInMember(server),
    route: '/settings',
  });

  await memberPage.getByRole('button', {name: /^Delete my data/}).click();
  await memberPage.getByRole('button', {name: 'Send request'}).click();
  await adminPage.getByRole('button', {name: /Mary Joe Asked on/}).click();
  await deleteAccount(adminPage);

  await expect(memberPage.getByText('You were signed out')).toBeVisible();
});

test('a deletion from a person’s screen returns to a list without them', async ({
  server,
  admin,
  openApp,
}) => {
  await signInMember(server);
  const page = await openApp({account: admin, route: '/admin/users'});
  await page.getByRole('button', {name: /Mary Joe/}).click();
  await page.getByRole('button', {name: /^Delete account/}).click();

  await deleteAccount(page);
  await page.getByRole('button', {name: 'Done'}).click();

  await expect(page.getByRole('button', {name: /Dana Williams/})).toBeVisible();
  await expect(page.getByText('Mary Joe')).toHaveCount(0);
});

test('a request that is withdrawn during the confirmation stops the deletion', async ({
  server,
  admin,
  openApp,
}) => {
  const member = await signInMember(server);
  await member.post('/me/deletion-request');
  const page = await openApp({account: admin, route: getDeletionRoute(member)});
  await openDeletionDialog(page);

  await member.delete('/me/deletion-request');
  await confirmDeletion(page);

  await expect(page.getByText(/nothing was deleted/)).toBeVisible();
  expect((await member.get('/me')).id).toBe(member.user.id);
});

test('a member’s data opens in the share sheet as a ZIP archive', async ({
  server,
  openApp,
}) => {
  const page = await openApp({
    account: await signInMember(server),
    route: '/settings',
  });
  const listShares = async () => (await getDeviceState(page)).shares;

  await page.getByRole('button', {name: /^Download my data/}).click();

  await expect.poll(listShares).toMatchObject([{mime: 'application/zip'}]);
  const [{name, base64}] = await listShares();
  expect(name).toMatch(/^Mary Joe Riverpost .*\.zip$/);
  expect(atob(base64)).toMatch(/^PK.*index\.html.*data\.json/s);
});
