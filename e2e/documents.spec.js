import {
  acceptSignature,
  answerDocument,
  authorizeDocument,
  fillCorrection,
  getRequest,
  openRequest,
  REJECTION,
  sendDocument,
} from './support/documents';
import {expect, test} from './support/fixtures';
import {
  getButton,
  getVisibleText,
  selectTab,
  signInMember,
} from './support/formFill';
import {restartApp, setOnline} from './support/phone';

const getPrompt = page =>
  page.getByRole('button', {name: '1 document to sign'});

test('acceptance check 8: Reject needs a reason, and then Authorize is hidden', async ({
  server,
  admin,
  openApp,
}) => {
  const {page, member, sentDocument} = await openRequest({
    server,
    admin,
    openApp,
  });
  await getButton(page, 'Reject').click();
  const reasonField = page.getByRole('textbox', {name: 'Reason'});
  await reasonField.waitFor();

  await getButton(page, 'Reject').click();
  await expect(page.getByText('Give a reason of 5 or more')).toBeVisible();

  await reasonField.fill(REJECTION.reason);
  await getButton(page, 'Reject').click();
  await acceptSignature(page);
  await expect(getVisibleText(page, 'Your answer was sent')).toBeVisible();
  await getButton(page, 'Back').click();

  await expect(page.getByText('You rejected this document')).toBeVisible();
  await expect(getButton(page, 'Authorize')).toBeHidden();
  expect(await getRequest(member, sentDocument)).toMatchObject(REJECTION);
});

test('the prompt appears on an open feed, and leaves once the document is authorized', async ({
  server,
  admin,
  openApp,
}) => {
  const member = await signInMember(server);
  const page = await openApp({account: member});
  await page.getByText('Nothing posted yet').waitFor();

  await sendDocument(admin, [member]);
  await getPrompt(page).click();
  await authorizeDocument(page);
  await getButton(page, 'Done').click();

  await expect(page.getByRole('heading', {name: 'Feed'})).toBeVisible();
  await expect(getPrompt(page)).toBeHidden();
});

test('the Inbox entry opens the member’s own request', async ({
  server,
  admin,
  openApp,
}) => {
  const member = await signInMember(server);
  const sentDocument = await sendDocument(admin, [admin, member]);
  const page = await openApp({account: member});

  await selectTab(page, 'Inbox');
  await page.getByRole('button', {name: 'Please review and sign'}).click();
  await authorizeDocument(page);

  await expect
    .poll(() => getRequest(member, sentDocument))
    .toMatchObject({state: 'authorized', signature: {method: 'drawn'}});
});

test('a correction signed offline arrives whole after a restart and a reconnect', async ({
  server,
  admin,
  openApp,
}) => {
  const {page, member, sentDocument} = await openRequest({
    server,
    admin,
    openApp,
  });
  await setOnline(page, false);
  await fillCorrection(page, 'My name is ᒫᕆ.');
  await getButton(page, 'Submit correction').click();
  await acceptSignature(page);
  await expect(
    page.getByRole('heading', {name: 'Will send when online'}),
  ).toBeVisible();

  await restartApp(page);
  await setOnline(page, true);

  await expect
    .poll(() => getRequest(member, sentDocument))
    .toMatchObject({
      state: 'corrected',
      correctionText: 'My name is ᒫᕆ.',
      correctionPath: expect.stringMatching(/^\/files\//),
      signaturePath: expect.stringMatching(/^\/files\//),
    });
});

test('the phone that answers second shows the first answer', async ({
  server,
  admin,
  openApp,
}) => {
  const {page, member, sentDocument} = await openRequest({
    server,
    admin,
    openApp,
  });
  await setOnline(page, false);
  await authorizeDocument(page);
  await getButton(page, 'Done').waitFor();
  await getButton(page, 'Back').click();
  await answerDocument(member, sentDocument, REJECTION);

  await setOnline(page, true);

  await expect(page.getByRole('alert')).toContainText(
    'already has your answer',
  );
  await expect(page.getByText('You rejected this document')).toHaveCount(1);
  await expect(getButton(page, 'Authorize')).toBeHidden();
});
