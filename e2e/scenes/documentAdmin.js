import {
  addDocumentFile,
  answerDocument,
  createCorrection,
  getCommunityDate,
  REJECTION,
  sendDocument,
} from '../support/documents';
import {getButton} from '../support/formFill';
import {createGroup} from '../support/posts';
import {createStateScenes} from '../support/stateScenes';

const UNKNOWN_ID = '00000000-0000-4000-8000-000000000000';

const PROFILES = [
  {displayName: 'Albert George'},
  {displayName: 'Mary Joe'},
  {displayName: 'Renée Thunderchild-Bellegarde'},
  {displayName: 'Clara Sam', phone: '250-555-0117'},
  {displayName: 'ᒫᕆ ᐊᓂ'},
];

const sendTrackedDocuments = async ({server, admin}) => {
  const members = await Promise.all(
    PROFILES.map((profile, index) =>
      server.signIn(`member${index}@example.org`, profile),
    ),
  );
  const [albert, mary, renee] = members;
  const lease = await sendDocument(admin, [albert], {
    title: 'Lease',
    dueAt: null,
  });
  await answerDocument(albert, lease);
  await sendDocument(admin, members, {
    title: 'ᐊᓂᔑᓈᐯᒧᐎᐣ camp photo and recording permission for families',
    dueAt: getCommunityDate(-2),
  });
  const consent = await sendDocument(admin, members);
  await answerDocument(albert, consent);
  await answerDocument(mary, consent, await createCorrection(mary));
  await answerDocument(renee, consent, {
    ...REJECTION,
    signaturePath: undefined,
  });
};

const pressRow = (page, name) => page.getByRole('button', {name}).click();

/** Each of `steps` receives the page, which starts on Sent documents. */
const createScene = (name, ...steps) => ({
  name,
  open: async ({server, admin, openApp}) => {
    await sendTrackedDocuments({server, admin});
    for (const groupName of ['Elders', 'Parents', 'Staff']) {
      await createGroup(admin, groupName);
    }
    const page = await openApp({account: admin, route: '/admin/documents'});
    await page.getByText('3 of 5 answered').waitFor();
    for (const step of steps) {
      await step(page);
    }
    return page;
  },
});

const openTracking = async page => {
  await pressRow(page, 'Travel consent');
  await page.getByText('Albert George').waitFor();
};

const openResponse = name => async page => {
  await pressRow(page, name);
  await getButton(page, 'Print or save record').waitFor();
};

const openSendForm = async page => {
  await getButton(page, 'Send document').click();
  await page.getByRole('checkbox', {name: 'Elders'}).waitFor();
};

const fillSendForm = async page => {
  await addDocumentFile(page);
  await page.getByRole('textbox', {name: 'Title'}).fill('Travel consent');
  await page.getByRole('checkbox', {name: 'Elders'}).click();
  await pressRow(page, 'Choose people');
  await page.getByRole('checkbox', {name: 'Mary Joe'}).click();
  await getButton(page, 'Done (1 chosen)').click();
};

const pressSend = expectedText => async page => {
  await getButton(page, 'Send').click();
  await page.getByText(expectedText).waitFor();
};

export default [
  createScene('list'),
  ...createStateScenes('list', {route: '/admin/documents', role: 'admin'}),
  createScene('send', openSendForm, fillSendForm),
  createScene('send-invalid', openSendForm, pressSend('Enter a title')),
  createScene(
    'send-dialog',
    openSendForm,
    fillSendForm,
    pressSend('Send this document?'),
  ),
  createScene('send-corrected-version', openTracking, async page => {
    await pressRow(page, 'Send corrected version');
    await getButton(page, 'Send').waitFor();
  }),
  createScene('tracking', openTracking),
  createScene('tracking-recipients', openTracking, page =>
    page
      .getByText('ᒫᕆ ᐊᓂ')
      .evaluate(element => element.scrollIntoView({block: 'center'})),
  ),
  createScene('tracking-reminder', openTracking, async page => {
    await getButton(page, 'Remind 2 people').click();
    await getButton(page, 'Send reminder').waitFor();
  }),
  ...createStateScenes('tracking', {
    route: `/admin/documents/${UNKNOWN_ID}`,
    role: 'admin',
  }),
  createScene('correction', openTracking, openResponse('Mary Joe'), page =>
    page.getByLabel('Signature').locator('img').waitFor({state: 'attached'}),
  ),
  createScene('unsigned-rejection', openTracking, openResponse('Renée')),
];
