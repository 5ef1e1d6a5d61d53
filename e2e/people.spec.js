import {signInWithCode} from './support/account';
import {expect, test} from './support/fixtures';
import {pressDialogButton, requireApproval, updateUser} from './support/people';
import {createGroup, publishItem} from './support/posts';

const pressButton = (page, name) => page.getByRole('button', {name}).click();

const signInMary = server =>
  server.signIn('mary@example.org', {displayName: 'Mary Joe'});

const openAccount = ({openApp, admin}, member) =>
  openApp({account: admin, route: `/admin/users/${member.user.id}`});

const assignGroup = async (page, personName, groupName) => {
  await pressButton(page, personName);
  await pressButton(page, 'Not in any group');
  await page.getByRole('checkbox', {name: groupName}).click();
  await pressDialogButton(page, 'Save');
  await page.getByRole('button', {name: `Groups ${groupName}`}).waitFor();
  await pressButton(page, 'Back');
};

test('groups assigned in Users & groups decide who sees a post', async ({
  server,
  admin,
  openApp,
}) => {
  const elders = await createGroup(admin, 'Elders');
  await createGroup(admin, 'Youth');
  const mary = await signInMary(server);
  const ben = await server.signIn('ben@example.org', {displayName: 'Ben Paul'});
  const adminPage = await openApp({account: admin, route: '/admin/users'});

  await assignGroup(adminPage, 'Mary Joe', 'Elders');
  await assignGroup(adminPage, 'Ben Paul', 'Youth');
  await publishItem(admin, {audience: 'groups', groupIds: [elders.id]});

  const maryPage = await openApp({account: mary});
  await expect(maryPage.getByRole('article')).toHaveText([/New clinic hours/]);
  const benPage = await openApp({account: ben});
  await expect(benPage.getByText('Nothing posted yet')).toBeVisible();
});

test('approval shows members’ posts in the open app of the person who waited', async ({
  server,
  admin,
  openApp,
}) => {
  await requireApproval(admin);
  await publishItem(admin, {audience: 'members'});
  const memberPage = await openApp({account: await signInMary(server)});
  await expect(memberPage.getByText('Waiting for approval')).toBeVisible();
  const adminPage = await openApp({
    account: admin,
    route: '/admin/users?filter=pending',
  });

  await pressButton(adminPage, 'Approve Mary Joe');
  await pressDialogButton(adminPage, 'Approve');

  await expect(adminPage.getByText('Nobody is waiting')).toBeVisible();
  await expect(memberPage.getByRole('article')).toHaveText([
    /New clinic hours/,
  ]);
  await expect(memberPage.getByText('Waiting for approval')).toBeHidden();
});

test('a suspended person is signed out at once and told why at sign-in', async ({
  server,
  admin,
  openApp,
}) => {
  const mary = await signInMary(server);
  const memberPage = await openApp({account: mary});
  const adminPage = await openAccount({openApp, admin}, mary);

  await pressButton(adminPage, 'Suspend account');
  await pressDialogButton(adminPage, 'Suspend');

  await expect(memberPage.getByText('You were signed out')).toBeVisible();
  await signInWithCode(memberPage, server, mary.user.email);
  await expect(memberPage.getByText('This account is suspended')).toBeVisible();
});

test('signing out all devices ends the session of an open app', async ({
  server,
  admin,
  openApp,
}) => {
  const mary = await signInMary(server);
  const memberPage = await openApp({account: mary});
  const adminPage = await openAccount({openApp, admin}, mary);

  await pressButton(adminPage, 'Sign out all devices');
  await pressDialogButton(adminPage, 'Sign out');

  await expect(memberPage.getByText('You were signed out')).toBeVisible();
});

test('a demoted admin’s open list of people is closed to them', async ({
  server,
  admin,
  openApp,
}) => {
  const mary = await signInMary(server);
  await updateUser(admin, mary.user, {role: 'admin'});
  const maryPage = await openApp({account: mary, route: '/admin/users'});
  await expect(maryPage.getByText('admin@example.org')).toBeVisible();
  const adminPage = await openAccount({openApp, admin}, mary);

  await pressButton(adminPage, 'Remove admin role');
  await pressDialogButton(adminPage, 'Remove role');

  await expect(maryPage.getByText('You don’t have access')).toBeVisible();
});

test('the last admin is told to appoint another before stepping down', async ({
  admin,
  openApp,
}) => {
  const page = await openAccount({openApp, admin}, admin);

  await pressButton(page, 'Remove admin role');
  await pressDialogButton(page, 'Remove role');

  await expect(
    page.getByText('Make someone else an admin first'),
  ).toBeVisible();
});

test('an added person who signs in with another letter case has their name and group', async ({
  server,
  admin,
  openApp,
}) => {
  await createGroup(admin, 'Elders');
  const page = await openApp({account: admin, route: '/admin/users'});
  await pressButton(page, 'Add a person');
  await page.getByRole('textbox', {name: 'Name'}).fill('Agnès Paul');
  await page.getByRole('textbox', {name: 'Email'}).fill('Agnes@Example.org ');
  await page.getByRole('checkbox', {name: 'Elders'}).click();
  await pressButton(page, 'Add person');
  await expect(page.getByRole('heading', {name: 'Agnès Paul'})).toBeVisible();

  const {user} = await server.signIn('agnes@example.org');

  expect(user).toMatchObject({
    displayName: 'Agnès Paul',
    groups: [{name: 'Elders'}],
  });
});

test('search ignores case and accents', async ({admin, openApp}) => {
  await admin.post('/admin/users', {
    email: 'zl@example.org',
    displayName: 'Zoé Lefèvre',
  });
  const page = await openApp({account: admin, route: '/admin/users'});

  await page.getByRole('searchbox').fill('LEFEVRE');

  await expect(page.getByRole('button', {name: '@example.org'})).toHaveText([
    /Zoé Lefèvre/,
  ]);
});
