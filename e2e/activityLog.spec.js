import {expect, test} from './support/fixtures';
import {createForm, submitForm} from './support/forms';
import {filterByAction, pressDialogButton, updateUser} from './support/people';
import {openLink} from './support/phone';
import {publishItem} from './support/posts';

const addSuspendedUser = async admin => {
  const user = await admin.post('/admin/users', {
    email: 'mary@example.org',
    displayName: 'Mary Joe',
  });
  return updateUser(admin, user, {isSuspended: true});
};

const getEntries = page =>
  page.getByText(/^Dana Williams \w+ /).filter({visible: true});

test('the log is filtered by action', async ({admin, openApp}) => {
  await publishItem(admin);
  await addSuspendedUser(admin);
  const page = await openApp({account: admin, route: '/admin/activity'});

  await filterByAction(page, 'Posts', 'Published a post');

  await expect(getEntries(page)).toHaveText([
    'Dana Williams published the post “New clinic hours”',
  ]);
});

test('an account links to the activity of that person', async ({
  admin,
  openApp,
}) => {
  await publishItem(admin);
  const user = await addSuspendedUser(admin);
  const page = await openApp({
    account: admin,
    route: `/admin/users/${user.id}`,
  });

  await page.getByRole('button', {name: /^Activity/}).click();

  await expect(getEntries(page)).toHaveText([
    'Dana Williams suspended Mary Joe',
    'Dana Williams added an account for Mary Joe',
  ]);
});

test('after choosing another reviewer, an admin sees that they viewed a submission but not whose', async ({
  server,
  admin,
  openApp,
}) => {
  const rita = await server.signIn('rita@example.org', {
    displayName: 'Rita Sam',
  });
  await updateUser(admin, rita.user, {role: 'admin'});
  const form = await createForm(admin);
  const submission = await submitForm(
    await server.signIn('mary@example.org'),
    form,
  );
  const page = await openApp({
    account: admin,
    route: `/admin/form-builder?formId=${form.id}`,
  });
  await page.getByRole('radio', {name: 'Only chosen admins'}).click();
  await page.getByRole('button', {name: 'Choose reviewers'}).click();
  await page.getByRole('checkbox', {name: 'Dana Williams'}).click();
  await page.getByRole('checkbox', {name: 'Rita Sam'}).click();
  await pressDialogButton(page, 'Done (1 chosen)');
  await page.getByRole('button', {name: 'Save form'}).click();
  await expect(page.getByText('Form saved')).toBeVisible();

  await rita.get(`/admin/submissions/${submission.id}`);
  await openLink(page, '/admin/activity');

  await expect(page.getByText('Reviewers: Rita Sam')).toBeVisible();
  await expect(
    page.getByText('Rita Sam viewed someone’s answers to a form'),
  ).toBeVisible();
});
