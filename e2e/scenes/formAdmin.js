import {createPdfFile} from '../../dev/seed/sampleFiles';
import {
  ALL_TYPE_FIELDS,
  createForm,
  reviewSubmission,
  submitForm,
  TRAVEL_ANSWERS,
  updateForm,
} from '../support/forms';
import {createGroup, publishItem} from '../support/posts';
import {createStateScenes} from '../support/stateScenes';

const LONG_TITLE =
  'Nəxʷsƛ̕ay̓əmúcən language camp registration and travel consent for youth';

const createForms = async admin => {
  const elders = await createGroup(admin, 'Elders');
  return {
    travelForm: await createForm(admin, {
      fields: ALL_TYPE_FIELDS,
      requiresSignature: true,
      reviewPolicy: 'chosen_admins',
      reviewerIds: [admin.user.id],
    }),
    eldersForm: await createForm(admin, {
      title: 'Firewood delivery',
      audience: 'groups',
      groupIds: [elders.id],
    }),
    campForm: await createForm(admin, {title: LONG_TITLE, audience: 'public'}),
    closedForm: await createForm(admin, {
      title: 'ᒥᔪ ᐱᒫᑎᓯᐃᐧᐣ survey',
      open: false,
    }),
  };
};

const createSubmissions = async ({server, admin, travelForm, campForm}) => {
  const mary = await server.signIn('mary@example.org', {
    displayName: 'Mary Joe',
  });
  const sam = await server.signIn('sam@example.org', {
    displayName: 'ᓵᒥ Featherstone-Williams',
  });
  const letter = await mary.upload(
    await createPdfFile({name: 'Clinic letter.pdf', title: 'Your appointment'}),
  );
  const submission = await submitForm(mary, travelForm);
  await reviewSubmission(admin, submission, {
    status: 'returned',
    adminComment: 'Please add your appointment letter.',
  });
  const answers = {
    ...TRAVEL_ANSWERS,
    supports: ['Hotel', 'Meals'],
    letter: letter.path,
  };
  await submitForm(mary, travelForm, answers, {id: submission.id});
  await reviewSubmission(admin, await submitForm(sam, campForm), {
    status: 'in_review',
  });
  await submitForm(sam, travelForm);
  return submission;
};

const createPostRoute = async (admin, form) => {
  const item = await publishItem(admin, {
    category: 'form',
    title: 'Apply before the end of the month',
    body: 'It takes about five minutes, and you can finish it offline.',
    formId: form.id,
  });
  return `/items/${item.id}`;
};

const ROUTE_FACTORIES = {
  forms: () => '/admin/forms',
  newForm: () => '/admin/form-builder',
  builder: ({travelForm}) => `/admin/form-builder?formId=${travelForm.id}`,
  compose: () => '/admin/compose',
  submissions: data => createSubmissions(data).then(() => '/admin/submissions'),
  review: async data =>
    `/admin/submissions/${(await createSubmissions(data)).id}`,
  openPost: ({admin, campForm}) => createPostRoute(admin, campForm),
  closedPost: ({admin, closedForm}) => createPostRoute(admin, closedForm),
};

const scrollToText = (page, text) =>
  page
    .getByText(text)
    .last()
    .evaluate(element => element.scrollIntoView({block: 'center'}));

/** Opens a route as the admin, presses `buttonNames` in order, and shows `visibleText`. */
const createScene = (name, routeName, buttonNames, visibleText) => ({
  name,
  open: async ({server, admin, openApp}) => {
    const route = await ROUTE_FACTORIES[routeName]({
      server,
      admin,
      ...(await createForms(admin)),
    });
    const page = await openApp({account: admin, route});
    for (const buttonName of buttonNames) {
      await page.getByRole('button', {name: buttonName}).click();
    }
    await scrollToText(page, visibleText);
    return page;
  },
});

export default [
  createScene('forms', 'forms', [], 'Elders'),
  createScene('form-menu', 'forms', ['Options for Firewood'], 'Close form'),
  ...createStateScenes('forms', {route: '/admin/forms', role: 'admin'}),
  createScene('builder-new', 'newForm', [], 'Title'),
  createScene(
    'builder-invalid',
    'newForm',
    ['Save form'],
    'Add at least one question',
  ),
  createScene('builder', 'builder', [], '3. How will you travel?'),
  createScene('builder-settings', 'builder', [], 'Only chosen admins'),
  createScene(
    'builder-unfinished',
    'builder',
    ['Move up: License plate'],
    'Not finished',
  ),
  createScene(
    'builder-preview',
    'builder',
    ['Preview'],
    'nothing here is saved',
  ),
  {
    name: 'builder-conflict',
    open: async ({admin, openApp}) => {
      const form = await createForm(admin);
      const page = await openApp({
        account: admin,
        route: ROUTE_FACTORIES.builder({travelForm: form}),
      });
      await page
        .getByRole('textbox', {name: 'Title'})
        .fill('Patient travel request');
      await updateForm(admin, form, {requiresSignature: true});
      await page.getByRole('button', {name: 'Save form'}).click();
      await page.getByText('Replace the other changes?').waitFor();
      return page;
    },
  },
  createScene(
    'question-choice',
    'builder',
    ['3. How will you travel?'],
    'Kind of answer',
  ),
  createScene(
    'question-condition',
    'builder',
    ['4. License plate'],
    'Which answer?',
  ),
  createScene(
    'question-invalid',
    'newForm',
    ['Add question', 'Done'],
    'Enter the question',
  ),
  createScene(
    'question-removal',
    'builder',
    ['3. How will you travel?', 'Remove question'],
    'Remove question 3?',
  ),
  createScene('submissions', 'submissions', [], 'Mary Joe'),
  createScene(
    'submissions-form-filter',
    'submissions',
    ['Filter by form'],
    'Firewood delivery',
  ),
  ...createStateScenes('submissions', {
    route: '/admin/submissions',
    role: 'admin',
  }),
  createScene('review', 'submissions', ['Mary Joe'], 'Next'),
  createScene(
    'review-history',
    'review',
    [],
    'Please add your appointment letter.',
  ),
  createScene('review-comment', 'review', ['Comment'], 'Add a comment'),
  createScene(
    'review-accepted',
    'review',
    ['Accept', 'Accept submission'],
    'No. 1001 accepted',
  ),
  createScene('review-accept', 'review', ['Accept'], 'Accept this submission?'),
  createScene(
    'review-return',
    'review',
    ['Return', 'Return submission'],
    'Say what needs to change',
  ),
  ...createStateScenes('review', {
    route: '/admin/submissions/00000000-0000-4000-8000-000000000000',
    role: 'admin',
  }),
  createScene(
    'compose-linked-form',
    'compose',
    ['Link a form', 'Firewood delivery'],
    'It is for: Elders',
  ),
  createScene('post-open-form', 'openPost', [], LONG_TITLE),
  createScene('post-closed-form', 'closedPost', [], 'This form is closed'),
];
