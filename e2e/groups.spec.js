import {expect, test} from './support/fixtures';
import {pressDialogButton, updateUser} from './support/people';
import {createGroup, publishItem} from './support/posts';

const openGroupList = async (openApp, admin) => {
  const page = await openApp({account: admin, route: '/admin/users'});
  await page.getByRole('tab', {name: 'Groups'}).click();
  return page;
};

const deleteGroup = async (page, name) => {
  await page.getByRole('button', {name}).click();
  await page.getByRole('button', {name: 'Delete group'}).click();
  await pressDialogButton(page, 'Delete');
};

test('an admin creates a group and adds two people to it', async ({
  admin,
  openApp,
}) => {
  await admin.post('/admin/users', {email: 'mary@example.org'});
  const page = await openGroupList(openApp, admin);

  await page.getByRole('button', {name: 'New group'}).click();
  await page.getByRole('textbox', {name: 'Group name'}).fill('Staff');
  await pressDialogButton(page, 'Create group');
  await page.getByRole('button', {name: 'Staff 0 people'}).click();
  await page.getByRole('button', {name: 'Add people'}).click();
  await page.getByRole('checkbox', {name: 'mary@example.org'}).click();
  await page.getByRole('checkbox', {name: 'Dana Williams'}).click();
  await pressDialogButton(page, 'Add to group');

  await expect(page.getByRole('button', {name: /^Remove/})).toHaveCount(2);
});

test('removal from a group takes its posts off the member’s open feed', async ({
  server,
  admin,
  openApp,
}) => {
  const group = await createGroup(admin, 'Staff');
  const member = await server.signIn('mary@example.org');
  await updateUser(admin, member.user, {groupIds: [group.id]});
  await publishItem(admin, {audience: 'groups', groupIds: [group.id]});
  const memberPage = await openApp({account: member});
  await expect(memberPage.getByRole('article')).toHaveCount(1);
  const adminPage = await openApp({
    account: admin,
    route: `/admin/groups/${group.id}`,
  });

  await adminPage.getByRole('button', {name: 'Remove mary'}).click();
  await pressDialogButton(adminPage, 'Remove');

  await expect(memberPage.getByText('Nothing posted yet')).toBeVisible();
});

test('a rename to a name in use is refused and can be corrected', async ({
  admin,
  openApp,
}) => {
  await createGroup(admin, 'Elders');
  const group = await createGroup(admin, 'Staff');
  const page = await openApp({
    account: admin,
    route: `/admin/groups/${group.id}`,
  });
  const nameField = page.getByRole('textbox', {name: 'Group name'});
  await page.getByRole('button', {name: 'Name and description'}).click();

  await nameField.fill('elders');
  await pressDialogButton(page, 'Save');
  await expect(page.getByText('already a group with this name')).toBeVisible();
  await nameField.fill('Clinic staff');
  await pressDialogButton(page, 'Save');

  await expect(page.getByRole('heading', {name: 'Clinic staff'})).toBeVisible();
});

test('deleting a group returns to the list without it', async ({
  admin,
  openApp,
}) => {
  await createGroup(admin, 'Staff');
  const page = await openGroupList(openApp, admin);

  await deleteGroup(page, 'Staff');

  await expect(
    page.getByRole('heading', {name: 'No groups yet'}),
  ).toBeVisible();
});

test('a group that a post is shared with is not deleted', async ({
  admin,
  openApp,
}) => {
  const group = await createGroup(admin, 'Staff');
  await publishItem(admin, {audience: 'groups', groupIds: [group.id]});
  const page = await openGroupList(openApp, admin);

  await deleteGroup(page, 'Staff');

  await expect(page.getByText('shared with this group')).toBeVisible();
});
