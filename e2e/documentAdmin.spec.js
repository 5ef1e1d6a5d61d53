import {
  addDocumentFile,
  answerDocument,
  createCorrection,
  getCommunityDate,
  getRequest,
  REJECTION,
  sendDocument,
} from './support/documents';
import {expect, test} from './support/fixtures';
import {getButton, signInMember} from './support/formFill';
import {createGroup} from './support/posts';

const getHeading = (page, name) => page.getByRole('heading', {name});

const confirmSending = async page => {
  await getButton(page, 'Send').click();
  await getButton(page, 'Send now').click();
};

const listOpenRequests = async member =>
  (await member.get('/document-requests?isOpen=true')).items;

/** Fills in Send document for the group Elders, whose one member it returns. */
const fillDocumentForElders = async ({server, admin, openApp}) => {
  const elder = await server.signIn('elder@example.org');
  const group = await createGroup(admin, 'Elders');
  await admin.patch(`/admin/users/${elder.user.id}`, {groupIds: [group.id]});
  const page = await openApp({account: admin, route: '/admin/documents'});
  await getButton(page, 'Send document').click();
  await addDocumentFile(page);
  await page.getByRole('textbox', {name: 'Title'}).fill('Lease ᐊ');
  await page.getByRole('checkbox', {name: 'Elders'}).click();
  return {page, elder};
};

const openTracking = async ({server, admin, openApp}) => {
  const member = await signInMember(server);
  const sentDocument = await sendDocument(admin, [member]);
  const route = `/admin/documents/${sentDocument.id}`;
  const page = await openApp({account: admin, route});
  await getHeading(page, '0 of 1 answered').waitFor();
  return {page, member, sentDocument};
};

test('an admin sends a document with a due date to a group and a person', async ({
  server,
  admin,
  openApp,
}) => {
  const member = await signInMember(server);
  const dueAt = getCommunityDate(3);
  const {page, elder} = await fillDocumentForElders({server, admin, openApp});
  await page.getByRole('button', {name: 'Choose people'}).click();
  await page.getByRole('checkbox', {name: 'Mary Joe'}).click();
  await getButton(page, 'Done (1 chosen)').click();
  await getButton(page, 'Due date').click();
  await page.getByLabel('Due date picker').fill(dueAt);
  await getButton(page, 'Confirm').click();

  await confirmSending(page);

  await expect(getHeading(page, '0 of 2 answered')).toBeVisible();
  const expectedRequests = [{title: 'Lease ᐊ', dueAt}];
  expect(await listOpenRequests(member)).toMatchObject(expectedRequests);
  expect(await listOpenRequests(elder)).toMatchObject(expectedRequests);
});

test('sending again after a lost response makes one request', async ({
  server,
  admin,
  openApp,
}) => {
  const {page, elder} = await fillDocumentForElders({server, admin, openApp});
  const dropResponse = async route => {
    await route.fetch();
    await route.abort();
  };
  await page.route('**/admin/document-requests', dropResponse, {times: 1});
  await confirmSending(page);
  await page.getByText('Check your connection').waitFor();

  await confirmSending(page);

  await expect(getHeading(page, '0 of 1 answered')).toBeVisible();
  expect(await listOpenRequests(elder)).toHaveLength(1);
});

test('the tracking screen shows a response as it arrives', async ({
  server,
  admin,
  openApp,
}) => {
  const {page, member, sentDocument} = await openTracking({
    server,
    admin,
    openApp,
  });

  await answerDocument(member, sentDocument, REJECTION);

  await expect(getHeading(page, '1 of 1 answered')).toBeVisible();
  await page.getByRole('button', {name: /Mary Joe.*Rejected/}).click();
  await expect(page.getByText(REJECTION.reason)).toBeVisible();
});

test('a reminder reaches a person who has not answered', async ({
  server,
  admin,
  openApp,
}) => {
  const {page, member} = await openTracking({server, admin, openApp});

  await getButton(page, 'Remind 1 person').click();
  await getButton(page, 'Send reminder').click();

  await expect
    .poll(async () => (await member.get('/notifications')).items[0].kind)
    .toBe('document_reminder');
});

test('a corrected version is a new request for the person who asked for it', async ({
  server,
  admin,
  openApp,
}) => {
  const {page, member, sentDocument} = await openTracking({
    server,
    admin,
    openApp,
  });
  await answerDocument(member, sentDocument, await createCorrection(member));
  await page.getByRole('button', {name: /Mary Joe.*Corrected/}).click();
  await page.getByText('Letter.jpg').waitFor();

  await getButton(page, 'Send corrected version').click();
  await addDocumentFile(page);
  await confirmSending(page);

  await expect(getHeading(page, '0 of 1 answered')).toBeVisible();
  const {replacementId} = await getRequest(member, sentDocument);
  expect(await listOpenRequests(member)).toMatchObject([
    {id: replacementId, title: 'Travel consent', isCorrectedVersion: true},
  ]);
});
