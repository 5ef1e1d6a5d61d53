import {expect, test} from './support/fixtures';
import {
  getButton,
  getNightsField,
  selectTab,
  signInMember,
} from './support/formFill';
import {
  createForm,
  reviewSubmission,
  submitForm,
  updateForm,
} from './support/forms';
import {readSharedText} from './support/phone';

const exportCsv = async page => {
  await getButton(page, 'Export').click();
  return readSharedText(page);
};

test('acceptance check 7: a returned submission shows its comment, and is edited and resubmitted', async ({
  server,
  admin,
  openApp,
}) => {
  const member = await signInMember(server);
  const submission = await submitForm(member, await createForm(admin));
  const adminPage = await openApp({
    account: admin,
    route: '/admin/submissions',
  });
  await adminPage.getByRole('button', {name: /Mary Joe/}).click();
  await getButton(adminPage, 'Return').click();
  await adminPage
    .getByRole('textbox', {name: 'What needs to change?'})
    .fill('The clinic booked three nights.');
  await getButton(adminPage, 'Return submission').click();
  await expect(adminPage.getByText('Nothing is waiting')).toBeVisible();

  const memberPage = await openApp({account: member, route: '/forms'});
  await selectTab(memberPage, 'Submitted');
  await expect(memberPage.getByText('Returned', {exact: true})).toBeVisible();
  await expect(
    memberPage.getByText('The clinic booked three nights.'),
  ).toBeVisible();
  await memberPage.getByRole('button', {name: 'Edit and resubmit'}).click();
  await getNightsField(memberPage).fill('3');
  await getButton(memberPage, 'Submit').click();

  await expect(
    adminPage.getByRole('button', {name: /Submitted.*Sent again/}),
  ).toBeVisible();
  expect(await member.get(`/submissions/${submission.id}`)).toMatchObject({
    status: 'submitted',
    answers: {nights: '3'},
  });
});

test('a clerk accepts more than a page of submissions without returning to the list', async ({
  server,
  admin,
  openApp,
}) => {
  test.slow();
  const member = await signInMember(server);
  const form = await createForm(admin);
  const referenceNumbers = [];
  for (let count = 0; count < 22; count += 1) {
    referenceNumbers.push((await submitForm(member, form)).referenceNumber);
  }
  const page = await openApp({account: admin, route: '/admin/submissions'});
  await page.getByRole('button', {name: /No\. 1001/}).click();

  for (const referenceNumber of referenceNumbers) {
    await expect(
      page.getByText(new RegExp(`${referenceNumber} · .+ waiting$`)),
    ).toBeVisible();
    await getButton(page, 'Accept').click();
    await getButton(page, 'Accept submission').click();
  }

  await expect(page.getByText('Nothing is waiting')).toBeVisible();
});

test('the shared CSV has a byte-order mark, intact text and no formula', async ({
  server,
  admin,
  openApp,
}) => {
  const member = await signInMember(server);
  const form = await createForm(admin, {
    fields: [{key: 'language', label: 'Language', type: 'text'}],
  });
  await submitForm(member, form, {language: 'Nəxʷsƛ̕ay̓əmúcən'});
  await submitForm(member, form, {language: '=1+1'});

  const csv = await exportCsv(
    await openApp({account: admin, route: '/admin/submissions'}),
  );

  expect(csv).toMatch(/^\uFEFFNumber,/);
  expect(csv).toContain(',Nəxʷsƛ̕ay̓əmúcən\r\n');
  expect(csv).toContain(",'=1+1\r\n");
});

test('the export has only the rows of the filtered list', async ({
  server,
  admin,
  openApp,
}) => {
  const member = await signInMember(server);
  const travelForm = await createForm(admin);
  const otherForm = await createForm(admin, {title: 'Dental travel'});
  await reviewSubmission(admin, await submitForm(member, travelForm), {
    status: 'accepted',
  });
  await reviewSubmission(admin, await submitForm(member, otherForm), {
    status: 'accepted',
  });
  await submitForm(member, otherForm);
  const page = await openApp({account: admin, route: '/admin/submissions'});
  await getButton(page, 'Filter by form: All forms').click();
  await page.getByRole('button', {name: /Dental travel 3 questions/}).click();
  await page.getByRole('radio', {name: 'Accepted'}).click();

  const csv = await exportCsv(page);

  expect(csv.match(/^\d+/gm)).toEqual(['1002']);
});

test('review shows an option that was since removed from the form', async ({
  server,
  admin,
  openApp,
}) => {
  const field = {
    key: 'travel',
    label: 'Travel',
    type: 'choice',
    options: ['Bus', 'Ferry'],
  };
  const form = await createForm(admin, {fields: [field]});
  const submission = await submitForm(await signInMember(server), form, {
    travel: 'Ferry',
  });
  await updateForm(admin, form, {fields: [{...field, options: ['Bus']}]});

  const page = await openApp({
    account: admin,
    route: `/admin/submissions/${submission.id}`,
  });

  await expect(page.getByText('Ferry')).toBeVisible();
});
