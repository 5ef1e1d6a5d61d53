import {randomUUID} from 'node:crypto';
import {createPdfFile} from '../../dev/seed/sampleFiles';
import {
  getButton,
  getFormCard,
  getNightsField,
  getVisibleText,
  openBlankForm,
  selectTab,
  signInMember,
  submitOffline,
} from '../support/formFill';
import {
  ALL_TYPE_FIELDS,
  createForm,
  reviewSubmission,
  saveDraft,
  submitForm,
  TRAVEL_ANSWERS,
  updateForm,
} from '../support/forms';
import {setOnline} from '../support/phone';
import {createStateScenes} from '../support/stateScenes';

const LONG_TITLE =
  'ᐊᓂᔑᓈᐯᒧᐎᐣ language and culture camp registration for families';
const RETURN_REVIEW = {
  status: 'returned',
  adminComment: 'Please add your appointment letter.',
};

const openAvailableForms = async ({server, admin, openApp}) => {
  await createForm(admin, {fields: ALL_TYPE_FIELDS, requiresSignature: true});
  await createForm(admin, {title: 'Firewood delivery', description: ''});
  await createForm(admin, {
    title: LONG_TITLE,
    description:
      'One form for each household. Meals, cabins and the boat ride from the village dock are provided for everyone.',
  });
  const page = await openApp({
    account: await signInMember(server),
    route: '/forms',
  });
  await getFormCard(page).waitFor();
  return page;
};

const openDrafts = async ({server, admin, openApp}) => {
  const member = await signInMember(server);
  const closedForm = await createForm(admin, {title: LONG_TITLE});
  await saveDraft(member, closedForm, TRAVEL_ANSWERS);
  await updateForm(admin, closedForm, {open: false});
  await saveDraft(
    member,
    await createForm(admin, {title: 'Home repair request'}),
    {nights: '1'},
  );
  await saveDraft(member, await createForm(admin), {});
  const page = await openApp({account: member, route: '/forms?tab=drafts'});
  await getFormCard(page).click();
  await setOnline(page, false);
  await getNightsField(page).fill('2');
  await getButton(page, 'Back').click();
  await getVisibleText(page, 'Saved on this phone').waitFor();
  return page;
};

const openSubmitted = async ({server, admin, openApp}) => {
  const member = await signInMember(server);
  const reviewsByTitle = {
    'Youth camp sign-up': {status: 'accepted'},
    'Clinic feedback': null,
    'Home repair request': {status: 'in_review'},
    'Medical travel request': RETURN_REVIEW,
  };
  for (const [title, review] of Object.entries(reviewsByTitle)) {
    const submission = await submitForm(
      member,
      await createForm(admin, {title}),
    );
    if (review) {
      await reviewSubmission(admin, submission, review);
    }
  }
  await createForm(admin, {title: 'Firewood delivery'});
  const page = await openApp({account: member, route: '/forms'});
  await getFormCard(page, 'Firewood delivery').click();
  await submitOffline(page);
  return page;
};

const openFailedSubmit = async context => {
  const {page, form} = await openBlankForm(context);
  await submitOffline(page);
  await updateForm(context.admin, form, {open: false});
  await setOnline(page, true);
  await getButton(page, 'Retry').waitFor();
  return page;
};

const openReturnedDetail = async ({server, admin, openApp}) => {
  const member = await signInMember(server);
  const form = await createForm(admin, {
    fields: ALL_TYPE_FIELDS,
    requiresSignature: true,
  });
  const letter = await member.upload(
    await createPdfFile({
      name: 'Referral.pdf',
      title: 'Referral',
      paragraphs: [],
    }),
  );
  const submission = await submitForm(member, form, {
    ...TRAVEL_ANSWERS,
    supports: ['Hotel', 'Meals'],
    letter: letter.path,
  });
  await reviewSubmission(admin, submission, RETURN_REVIEW);
  const page = await openApp({
    account: member,
    route: `/submissions/${submission.id}`,
  });
  await getVisibleText(page, 'History').waitFor();
  return page;
};

export default [
  {name: 'available', open: openAvailableForms},
  {name: 'drafts', open: openDrafts},
  {
    name: 'drafts-delete',
    open: async context => {
      const page = await openDrafts(context);
      await getButton(page, 'Delete draft of Home repair request').click();
      await getButton(page, 'Keep').waitFor();
      return page;
    },
  },
  {
    name: 'drafts-visitor',
    open: async ({openApp}) => {
      const page = await openApp({route: '/forms'});
      await selectTab(page, 'Drafts');
      return page;
    },
  },
  {name: 'submitted', open: openSubmitted},
  {name: 'submitted-failed', open: openFailedSubmit},
  {name: 'detail', open: openReturnedDetail},
  {
    name: 'detail-signature',
    open: async context => {
      const page = await openReturnedDetail(context);
      await page.getByText(/^Signed today/).scrollIntoViewIfNeeded();
      return page;
    },
  },
  {
    name: 'detail-queued',
    open: async context => {
      const {page} = await openBlankForm(context);
      await submitOffline(page);
      await getFormCard(page).click();
      await getVisibleText(page, 'Answers').waitFor();
      return page;
    },
  },
  {
    name: 'detail-failed',
    open: async context => {
      const page = await openFailedSubmit(context);
      await getFormCard(page).click();
      await getVisibleText(page, 'Answers').waitFor();
      return page;
    },
  },
  {
    name: 'detail-draft',
    open: async ({server, admin, openApp}) => {
      const member = await signInMember(server);
      const {id} = await saveDraft(member, await createForm(admin), {});
      const page = await openApp({
        account: member,
        route: `/submissions/${id}`,
      });
      await getButton(page, 'Go to Drafts').waitFor();
      return page;
    },
  },
  ...createStateScenes('available', {route: '/forms', role: 'member'}),
  ...['drafts', 'submitted'].flatMap(tab =>
    createStateScenes(tab, {
      route: `/forms?tab=${tab}`,
      role: 'member',
      states: ['empty'],
    }),
  ),
  ...createStateScenes('detail', {
    route: `/submissions/${randomUUID()}`,
    role: 'member',
  }),
];
