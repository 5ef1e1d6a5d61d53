import {randomUUID} from 'node:crypto';
import {
  attachLetter,
  fillTravelAnswers,
  getButton,
  getNightsField,
  getVisibleText,
  openBlankForm,
  signForm,
  signInMember,
} from '../support/formFill';
import {
  ALL_TYPE_FIELDS,
  createForm,
  reviewSubmission,
  saveDraft,
  submitForm,
  TRAVEL_ANSWERS,
  TRAVEL_FIELDS,
  updateForm,
} from '../support/forms';
import {setOnline} from '../support/phone';
import {drawSignature} from '../support/signature';
import {createStateScenes} from '../support/stateScenes';

const SIGNED_FORM = {
  description: '',
  fields: [
    ...TRAVEL_FIELDS,
    {key: 'letter', label: 'Appointment letter', type: 'file', required: true},
  ],
  requiresSignature: true,
};

const createFillScene = (name, formOverrides, interact) => ({
  name,
  open: async context => {
    const {page} = await openBlankForm(context, formOverrides);
    await interact?.(page, context.server);
    return page;
  },
});

/** `prepare` returns the submission to open, or nothing for the blank form. */
const createOpeningScene = (name, expectedText, prepare) => ({
  name,
  open: async ({server, admin, openApp}) => {
    const member = await signInMember(server);
    const form = await createForm(admin);
    const submission = await prepare({admin, member, form});
    const query = submission ? `?submissionId=${submission.id}` : '';
    const page = await openApp({
      account: member,
      route: `/forms/${form.id}${query}`,
    });
    await getVisibleText(page, expectedText).waitFor();
    return page;
  },
});

const submitAndWait = async (page, expectedText) => {
  await fillTravelAnswers(page);
  await getButton(page, 'Submit').click();
  await getVisibleText(page, expectedText).waitFor();
};

export default [
  createFillScene('blank', {fields: ALL_TYPE_FIELDS}),
  createFillScene('conditional', {fields: ALL_TYPE_FIELDS}, async page => {
    await page.getByRole('checkbox', {name: /^Someone is travelling/}).click();
    await signForm(page, 'Escort’s signature');
    await page.getByText('Sign again').scrollIntoViewIfNeeded();
  }),
  createFillScene('partial', SIGNED_FORM, async page => {
    await fillTravelAnswers(page);
    await getNightsField(page).fill('two');
    await attachLetter(page);
    await page.getByText(/^Uploaded/).waitFor();
  }),
  createFillScene('invalid', SIGNED_FORM, async page => {
    await signForm(page);
    await getButton(page, 'Submit').click();
    await getVisibleText(page, 'Choose one').waitFor();
  }),
  createFillScene('upload-failed', SIGNED_FORM, async (page, server) => {
    await page.route(`${server.url}/files`, route =>
      route.fulfill({status: 503, json: {code: 'storage_unavailable'}}),
    );
    await attachLetter(page);
    await getButton(page, 'Retry').scrollIntoViewIfNeeded();
  }),
  createFillScene('attachment-offline', SIGNED_FORM, async page => {
    await setOnline(page, false);
    await attachLetter(page);
    await page.getByText('Will upload when online').scrollIntoViewIfNeeded();
  }),
  createFillScene('attachment-removal', SIGNED_FORM, async page => {
    await attachLetter(page);
    await page.getByRole('button', {name: /^Remove/}).click();
    await getButton(page, 'Keep').waitFor();
  }),
  createFillScene('signature-removal', SIGNED_FORM, async page => {
    await signForm(page);
    await getButton(page, 'Remove: Signature').click();
    await getButton(page, 'Keep').waitFor();
  }),
  createFillScene('signature-drawn', SIGNED_FORM, async page => {
    await getButton(page, 'Tap to sign: Signature').click();
    await drawSignature(page);
  }),
  createFillScene('signature-typed', SIGNED_FORM, async page => {
    await getButton(page, 'Tap to sign: Signature').click();
    await getButton(page, 'Type my name').click();
    await page.getByRole('textbox', {name: 'Full name'}).fill('Mary Joe');
  }),
  createFillScene('sent', {}, page =>
    submitAndWait(page, 'Your form was sent'),
  ),
  createFillScene('sending', {}, async (page, server) => {
    await page.route(`${server.url}/submissions/*/submit`, () => {});
    await submitAndWait(page, 'Sending your form…');
  }),
  createFillScene('queued', {}, async page => {
    await setOnline(page, false);
    await submitAndWait(page, 'Will send when online');
  }),
  createOpeningScene(
    'earlier-draft',
    'Continue that draft',
    async ({member, form}) => {
      await saveDraft(member, form, TRAVEL_ANSWERS);
    },
  ),
  createOpeningScene(
    'new-version',
    'This form has changed',
    async ({admin, member, form}) => {
      const fields = SIGNED_FORM.fields.filter(({key}) => key !== 'nights');
      await updateForm(admin, form, {fields});
      return saveDraft(member, form, TRAVEL_ANSWERS);
    },
  ),
  createOpeningScene(
    'conflict-copy',
    'This is a second copy',
    async ({member, form}) => {
      const {id} = await saveDraft(member, form, {nights: '1'});
      return member.put(`/submissions/${id}`, {
        formId: form.id,
        formVersion: form.version,
        answers: TRAVEL_ANSWERS,
        baseDraftVersion: 0,
      });
    },
  ),
  createOpeningScene(
    'returned',
    'Returned by the band office',
    async ({admin, member, form}) =>
      reviewSubmission(admin, await submitForm(member, form), {
        status: 'returned',
        adminComment: 'The clinic booked three nights.',
      }),
  ),
  createOpeningScene(
    'already-sent',
    'This form was already sent',
    ({member, form}) => submitForm(member, form),
  ),
  createOpeningScene('closed', 'This form is closed', async ({admin, form}) => {
    await updateForm(admin, form, {open: false});
  }),
  createOpeningScene(
    'closed-draft',
    'Answers',
    async ({admin, member, form}) => {
      const draft = await saveDraft(member, form, TRAVEL_ANSWERS);
      await updateForm(admin, form, {open: false});
      return draft;
    },
  ),
  ...createStateScenes('form', {
    route: `/forms/${randomUUID()}`,
    role: 'member',
  }),
];
