import {expect, test} from './support/fixtures';
import {getButton} from './support/formFill';
import {getBanner, waitForLiveConnection} from './support/notifications';
import {
  APPROVAL_REQUEST,
  createAdminThread,
  fillThreadFields,
  getComposer,
  signInSecondAdmin,
} from './support/threads';

test('an admin asks for approval and sees the decision live', async ({
  server,
  admin,
  openApp,
}) => {
  const approverPage = await openApp({
    account: await signInSecondAdmin({server, admin}),
  });
  await waitForLiveConnection(approverPage);
  const page = await openApp({account: admin, route: '/admin/threads'});
  await getButton(page, 'New conversation').click();
  await getButton(page, 'Choose admins').click();
  await page.getByRole('checkbox', {name: /Sam Paul/}).click();
  await page.getByRole('button', {name: /^Done/}).click();
  await page.getByRole('dialog').waitFor({state: 'hidden'});
  await fillThreadFields(page, APPROVAL_REQUEST);
  await page.getByRole('switch', {name: 'Ask for approval'}).click();
  await getButton(page, 'Send message').click();

  await getBanner(approverPage, 'Approval requested').click();
  await getButton(approverPage, 'Approve').click();
  const sheet = approverPage.getByRole('dialog');
  await sheet.getByRole('textbox', {name: 'Note'}).fill('This once.');
  await getButton(sheet, 'Approve').click();

  await expect(page.getByText(/^Approved by Sam Paul, today at/)).toBeVisible();
  await expect(page.getByText('This once.')).toBeVisible();
});

test('a thread is NEW until it has been opened', async ({
  server,
  admin,
  openApp,
}) => {
  await createAdminThread(await signInSecondAdmin({server, admin}), [admin]);
  const page = await openApp({account: admin, route: '/admin/threads'});
  const card = page.getByRole('button').filter({hasText: 'With Sam Paul'});
  await expect(card).toContainText('NEW');

  await card.click();
  await getComposer(page).waitFor();
  await getButton(page, 'Back').click();

  await expect(card).not.toContainText('NEW');
});
