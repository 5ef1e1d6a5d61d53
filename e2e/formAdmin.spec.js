import {expect, test} from './support/fixtures';
import {
  createForm,
  reviewSubmission,
  submitForm,
  updateForm,
} from './support/forms';
import {openLink, readSharedText, restartApp} from './support/phone';
import {publishItem} from './support/posts';

const signInMember = server =>
  server.signIn('mary@example.org', {displayName: 'Mary Joe'});

const getButton = (page, name) => page.getByRole('button', {name, exact: true});

const getTextbox = (page, name) =>
  page.getByRole('textbox', {name, exact: true});

const getRadio = (page, name) => page.getByRole('radio', {name, exact: true});

const startQuestion = async (page, label) => {
  await getButton(page, 'Add question').click();
  await getTextbox(page, 'Question').fill(label);
};

const buildConditionalForm = async page => {
  await getTextbox(page, 'Title').fill('Clinic ride');
  await startQuestion(page, 'How will you travel?');
  await getRadio(page, 'Choose one').click();
  await getTextbox(page, 'Option 1').fill('Bus');
  await getTextbox(page, 'Option 2').fill('Ferry');
  await getButton(page, 'Done').click();
  await startQuestion(page, 'Which sailing?');
  await page.getByRole('switch', {name: 'Depends on an answer'}).click();
  await getRadio(page, 'Ferry').click();
  await getButton(page, 'Done').click();
};

const exportCsv = async page => {
  await getButton(page, 'Export').click();
  return readSharedText(page);
};

test('a member submits a form that an admin built', async ({
  server,
  admin,
  openApp,
}) => {
  const adminPage = await openApp({account: admin, route: '/admin/forms'});
  await getButton(adminPage, 'New form').click();
  await buildConditionalForm(adminPage);
  await getRadio(adminPage, 'All admins').click();
  await getButton(adminPage, 'Save form').click();
  await expect(adminPage.getByText('2 questions · All members')).toBeVisible();
  const [form] = (await admin.get('/admin/forms')).items;

  const memberPage = await openApp({
    account: await signInMember(server),
    route: `/forms/${form.id}`,
  });
  await getRadio(memberPage, 'Ferry').click();
  await getTextbox(memberPage, 'Which sailing?').fill('The first one');
  await getButton(memberPage, 'Submit').click();
  await expect(memberPage.getByText('1001').first()).toBeVisible();

  await openLink(adminPage, '/admin/submissions');
  await adminPage.getByRole('button', {name: /Mary Joe/}).click();
  await expect(adminPage.getByText('The first one')).toBeVisible();
});

test('the preview shows a conditional question only for its answer', async ({
  admin,
  openApp,
}) => {
  const page = await openApp({account: admin, route: '/admin/form-builder'});
  await buildConditionalForm(page);
  await getButton(page, 'Preview').click();

  await getRadio(page, 'Ferry').click();
  await expect(getTextbox(page, 'Which sailing?')).toBeVisible();
  await getRadio(page, 'Bus').click();
  await expect(getTextbox(page, 'Which sailing?')).toBeHidden();
});

test('an unsaved form is restored after a restart', async ({
  admin,
  openApp,
}) => {
  const page = await openApp({account: admin, route: '/admin/form-builder'});
  await buildConditionalForm(page);
  await expect(getButton(page, 'Done')).toBeHidden();

  await restartApp(page);
  await openLink(page, '/admin/form-builder');

  await expect(getTextbox(page, 'Title')).toHaveValue('Clinic ride');
  await expect(page.getByText('2. Which sailing?')).toBeVisible();
});

test('an admin who is not chosen as reviewer sees no submissions', async ({
  server,
  admin,
  openApp,
}) => {
  const otherAdmin = await server.signIn('rita@example.org', {
    displayName: 'Rita Sam',
  });
  await admin.patch(`/admin/users/${otherAdmin.user.id}`, {role: 'admin'});
  const form = await createForm(admin);
  await submitForm(await signInMember(server), form);
  const page = await openApp({
    account: admin,
    route: `/admin/form-builder?formId=${form.id}`,
  });

  await getRadio(page, 'Only chosen admins').click();
  await getButton(page, 'Remove Dana Williams').click();
  await getButton(page, 'Choose reviewers').click();
  await page.getByRole('checkbox', {name: /Rita Sam/}).click();
  await page.getByRole('button', {name: /^Done/}).click();
  await getButton(page, 'Save form').click();
  await expect(page.getByText('Form saved')).toBeVisible();
  await openLink(page, '/admin/submissions');

  await expect(page.getByText('Nothing is waiting')).toBeVisible();
  expect((await otherAdmin.get('/admin/submissions')).items).toHaveLength(1);
});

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
  await getTextbox(adminPage, 'What needs to change?').fill(
    'The clinic booked three nights.',
  );
  await getButton(adminPage, 'Return submission').click();
  await expect(adminPage.getByText('Nothing is waiting')).toBeVisible();

  const memberPage = await openApp({account: member, route: '/forms'});
  await memberPage.getByRole('tab', {name: 'Submitted'}).click();
  await expect(memberPage.getByText('Returned', {exact: true})).toBeVisible();
  await expect(
    memberPage.getByText('The clinic booked three nights.'),
  ).toBeVisible();
  await memberPage.getByRole('button', {name: 'Edit and resubmit'}).click();
  await getTextbox(memberPage, 'Nights away').fill('3');
  await memberPage.getByRole('button', {name: /^(Submit|Resubmit)$/}).click();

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
      page.getByText(`No. ${referenceNumber}`, {exact: true}),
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
  await getRadio(page, 'Accepted').click();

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

test('a member opens the form that an admin linked to a post', async ({
  server,
  admin,
  openApp,
}) => {
  await createForm(admin);
  const adminPage = await openApp({account: admin, route: '/admin/compose'});
  await getTextbox(adminPage, 'Title').fill('Travel help is available');
  await adminPage.getByRole('button', {name: 'Link a form'}).click();
  await adminPage.getByRole('button', {name: 'Medical travel request'}).click();
  await getButton(adminPage, 'Publish').click();
  await expect(getButton(adminPage, 'Publish')).toBeHidden();

  const memberPage = await openApp({account: await signInMember(server)});
  await memberPage.getByText('Travel help is available').first().click();
  await getButton(memberPage, 'Open form').click();

  await expect(getTextbox(memberPage, 'Nights away')).toBeVisible();
});

test('a post says that its form is closed', async ({
  server,
  admin,
  openApp,
}) => {
  const form = await createForm(admin, {open: false});
  const item = await publishItem(admin, {formId: form.id});

  const page = await openApp({
    account: await signInMember(server),
    route: `/items/${item.id}`,
  });

  await expect(page.getByText('This form is closed')).toBeVisible();
  await expect(getButton(page, 'Open form')).toBeHidden();
});
