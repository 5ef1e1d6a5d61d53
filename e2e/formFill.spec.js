import {expect, test} from './support/fixtures';
import {
  attachLetter,
  fillTravelAnswers,
  getButton,
  getFormCard,
  getNightsField,
  getVisibleText,
  listSubmissions,
  openBlankForm,
  selectTab,
  signForm,
  signInMember,
} from './support/formFill';
import {
  ALL_TYPE_FIELDS,
  createForm,
  reviewSubmission,
  submitForm,
  TRAVEL_ANSWERS,
  updateForm,
} from './support/forms';

test('acceptance check 6: a form that requires a signature can be submitted only once it is signed', async ({
  server,
  admin,
  openApp,
}) => {
  const {page} = await openBlankForm(
    {server, admin, openApp},
    {requiresSignature: true},
  );
  await fillTravelAnswers(page);
  await expect(getButton(page, 'Submit')).toBeDisabled();

  await signForm(page);
  await getButton(page, 'Submit').click();
  await getButton(page, 'Done').click();

  await expect(getFormCard(page)).toContainText('Submitted');
});

test('the confirmation shows the reference number', async ({
  server,
  admin,
  openApp,
}) => {
  const {page, member} = await openBlankForm({server, admin, openApp});
  await fillTravelAnswers(page);

  await getButton(page, 'Submit').click();

  await expect(getVisibleText(page, 'Your form was sent')).toBeVisible();
  const [{referenceNumber}] = await listSubmissions(member);
  await expect(getVisibleText(page, `No. ${referenceNumber}`)).toBeVisible();
});

test('answers of all nine types reach the server', async ({
  server,
  admin,
  openApp,
}) => {
  const {page, member} = await openBlankForm(
    {server, admin, openApp},
    {fields: ALL_TYPE_FIELDS},
  );
  await fillTravelAnswers(page);
  await page.getByRole('radio', {name: 'My own vehicle'}).click();
  await page.getByRole('textbox', {name: 'License plate'}).fill('AB1 23C');
  await page.getByRole('checkbox', {name: 'Hotel'}).click();
  await page.getByRole('checkbox', {name: 'Meals'}).click();
  await attachLetter(page);
  await page.getByRole('textbox', {name: /^Anything else/}).fill('ᐊᓂᔑᓈᐯ');
  await page.getByRole('checkbox', {name: /^Someone is travelling/}).click();
  await signForm(page, 'Escort’s signature');

  await getButton(page, 'Submit').click();

  await expect(getVisibleText(page, 'Your form was sent')).toBeVisible();
  const [submission] = await listSubmissions(member);
  expect(submission.answers).toEqual({
    ...TRAVEL_ANSWERS,
    travelMode: 'My own vehicle',
    licensePlate: 'AB1 23C',
    supports: ['Hotel', 'Meals'],
    letter: expect.stringMatching(/^\/files\//),
    notes: 'ᐊᓂᔑᓈᐯ',
    hasEscort: true,
    escortSignature: expect.stringMatching(/^\/files\//),
  });
});

test('Submit scrolls to the first invalid answer', async ({
  server,
  admin,
  openApp,
}) => {
  const fields = Array.from({length: 40}, (_, index) => ({
    key: `question${index}`,
    label: `Question ${index}`,
    type: 'text',
    required: index === 20 || index === 39,
  }));
  const {page} = await openBlankForm({server, admin, openApp}, {fields});

  await getButton(page, 'Submit').click();

  await expect(
    page.getByRole('textbox', {name: 'Question 20'}),
  ).toBeInViewport();
  await expect(
    getVisibleText(page, 'Enter an answer').first(),
  ).toBeInViewport();
});

test('a returned submission needs a new signature to be resubmitted', async ({
  server,
  admin,
  openApp,
}) => {
  const form = await createForm(admin, {requiresSignature: true});
  const member = await signInMember(server);
  const submission = await submitForm(member, form);
  await reviewSubmission(admin, submission, {
    status: 'returned',
    adminComment: 'The clinic booked three nights.',
  });
  const page = await openApp({account: member, route: '/forms'});
  await selectTab(page, 'Submitted');

  await getButton(page, 'Edit and resubmit').click();
  await getNightsField(page).fill('3');
  await expect(getButton(page, 'Submit')).toBeDisabled();
  await signForm(page);
  await getButton(page, 'Submit').click();
  await getButton(page, 'View your form').click();

  await expect(getVisibleText(page, 'Resubmitted')).toBeVisible();
  const [resubmission] = await listSubmissions(member);
  expect(resubmission).toMatchObject({
    id: submission.id,
    answers: {nights: '3'},
  });
  expect(resubmission.signaturePath).not.toBe(submission.signaturePath);
});

test('a submission still shows an option that was later removed', async ({
  server,
  admin,
  openApp,
}) => {
  const field = {
    key: 'modes',
    label: 'Travel by',
    type: 'multichoice',
    required: true,
    options: ['Bus', 'Ferry', 'Van'],
  };
  const form = await createForm(admin, {fields: [field]});
  const member = await signInMember(server);
  const {id} = await submitForm(member, form, {modes: ['Bus', 'Ferry']});
  await updateForm(admin, form, {
    fields: [{...field, options: ['Bus', 'Van']}],
  });

  const page = await openApp({account: member, route: `/submissions/${id}`});

  await expect(getVisibleText(page, 'Bus')).toBeVisible();
  await expect(getVisibleText(page, 'Ferry')).toBeVisible();
});
