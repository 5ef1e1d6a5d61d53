import {expect, test} from './support/fixtures';
import {getButton, signInMember} from './support/formFill';
import {createForm, submitForm} from './support/forms';
import {openLink, restartApp} from './support/phone';
import {publishItem} from './support/posts';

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
