import {expect, test} from './support/fixtures';
import {createForm, submitForm} from './support/forms';

test('a new ticket is counted on Admin home without a refresh', async ({
  server,
  admin,
  openApp,
}) => {
  const member = await server.signIn('mary@example.org');
  const page = await openApp({account: admin, route: '/admin'});
  await expect(page.getByText('2 people')).toBeVisible();

  await member.post('/tickets', {subject: 'Printing', text: 'How do I print?'});

  await expect(page.getByRole('button', {name: 'Ticket desk 1'})).toBeVisible();
});

test('Admin home counts only the submissions that the admin reviews', async ({
  server,
  admin,
  openApp,
}) => {
  const clerk = await server.signIn('clerk@example.org');
  await admin.patch(`/admin/users/${clerk.user.id}`, {role: 'admin'});
  const restrictedForm = await createForm(clerk, {
    reviewPolicy: 'chosen_admins',
    reviewerIds: [clerk.user.id],
  });
  const member = await server.signIn('mary@example.org');
  await submitForm(member, restrictedForm);
  await submitForm(member, await createForm(admin));

  const page = await openApp({account: admin, route: '/admin'});

  await expect(
    page.getByRole('button', {name: /^Submissions .* 1$/}),
  ).toBeVisible();
});
