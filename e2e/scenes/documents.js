import {
  answerDocument,
  authorizeDocument,
  chooseResponse,
  createCorrection,
  fillCorrection,
  getCommunityDate,
  openRequest,
  REJECTION,
  sendDocument,
} from '../support/documents';
import {getButton, signInMember} from '../support/formFill';
import {openLink, setOnline} from '../support/phone';
import {createStateScenes} from '../support/stateScenes';

const LONG_TITLE = 'ᐊᓂᔑᓈᐯᒧᐎᐣ camp photo and recording permission for families';

const waitForHeading = (page, name) =>
  page.getByRole('heading', {name}).waitFor();

const createRequestScene = (name, interact, overrides) => ({
  name,
  open: async fixtures => {
    const {page, ...request} = await openRequest(fixtures, overrides);
    await interact?.(page, request);
    return page;
  },
});

/** `prepare({admin, member, sentDocument})` runs before the app starts on `getRoute(sentDocument)`. */
const createPreparedScene = (name, {prepare, getRoute, expectedText}) => ({
  name,
  open: async ({server, admin, openApp}) => {
    const member = await signInMember(server);
    const sentDocument = await sendDocument(admin, [member]);
    await prepare?.({admin, member, sentDocument});
    const route = getRoute?.(sentDocument);
    const page = await openApp({account: member, route});
    await page.getByText(expectedText).waitFor();
    return page;
  },
});

const sendDocumentsInEveryState = async ({admin, member}) => {
  const responsesByTitle = {
    'Housing repair agreement': {},
    'Hotel booking': REJECTION,
    'Status card renewal': await createCorrection(member),
  };
  for (const [title, response] of Object.entries(responsesByTitle)) {
    const sentDocument = await sendDocument(admin, [member], {title});
    await answerDocument(member, sentDocument, response);
  }
  const dueAt = getCommunityDate(-2);
  await sendDocument(admin, [member], {title: LONG_TITLE, dueAt});
};

const authorizeOffline = async page => {
  await setOnline(page, false);
  await authorizeDocument(page);
  await waitForHeading(page, 'Will send when online');
};

const getRequestRoute = ({id}) => `/documents/${id}`;

export default [
  createPreparedScene('feed-prompt', {expectedText: '1 document to sign'}),
  createPreparedScene('list', {
    prepare: sendDocumentsInEveryState,
    getRoute: () => '/documents',
    expectedText: 'Hotel booking',
  }),
  ...createStateScenes('list', {route: '/documents', role: 'member'}),
  ...createStateScenes('list-visitor', {
    route: '/documents?tab=requests',
    states: ['empty'],
  }),
  ...createStateScenes('downloads', {route: '/documents', states: ['empty']}),
  createRequestScene('downloads', async page => {
    await getButton(page, 'Download').click();
    await getButton(page, 'Saved').waitFor();
    await openLink(page, '/documents?tab=downloads');
    await getButton(page, 'Remove Travel consent').waitFor();
  }),
  createRequestScene('list-queued', async page => {
    await authorizeOffline(page);
    await openLink(page, '/documents');
    await waitForHeading(page, 'Documents');
  }),
  createRequestScene('request'),
  createRequestScene('request-overdue', undefined, {
    title: LONG_TITLE,
    dueAt: getCommunityDate(-2),
  }),
  ...createStateScenes('request', {
    route: '/documents/00000000-0000-4000-8000-000000000000',
    role: 'member',
  }),
  createPreparedScene('request-answered', {
    prepare: ({member, sentDocument}) => answerDocument(member, sentDocument),
    getRoute: getRequestRoute,
    expectedText: 'Page 1 of 2',
  }),
  createPreparedScene('request-replaced', {
    prepare: ({admin, member, sentDocument}) =>
      sendDocument(admin, [member], {previousDocumentId: sentDocument.id}),
    getRoute: getRequestRoute,
    expectedText: 'Page 1 of 2',
  }),
  createRequestScene('request-failed', async (page, {member, sentDocument}) => {
    await authorizeOffline(page);
    await getButton(page, 'Back').click();
    await answerDocument(member, sentDocument, REJECTION);
    await setOnline(page, true);
    await getButton(page, 'Discard').waitFor();
    await getButton(page, 'View your answer').waitFor();
  }),
  createRequestScene('reject-invalid', async page => {
    await chooseResponse(page, 'Reject');
    await page.getByRole('textbox', {name: 'Reason'}).fill('No');
    await getButton(page, 'Reject').click();
    await page.getByRole('alert').waitFor();
  }),
  createRequestScene('correction', page =>
    fillCorrection(page, 'My appointment is on March 3, not March 1.'),
  ),
  createRequestScene('optional-signature', async page => {
    await fillCorrection(page, 'Wrong date');
    await getButton(page, 'Submit correction').click();
    await waitForHeading(page, 'Sign your correction');
  }),
  createRequestScene('confirmation', async page => {
    await authorizeDocument(page);
    await waitForHeading(page, 'Your answer was sent');
  }),
  createRequestScene('confirmation-queued', authorizeOffline),
];
