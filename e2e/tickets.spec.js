import {createPhotoFile} from '../dev/seed/sampleFiles';
import {expect, test} from './support/fixtures';
import {getButton, getVisibleText, signInMember} from './support/formFill';
import {getBanner, waitForLiveConnection} from './support/notifications';
import {restartApp, setOnline} from './support/phone';
import {chooseFile} from './support/posts';
import {
  addMessage,
  ANSWER,
  createTicket,
  fillThreadFields,
  getComposer,
  openOwnTicket,
  sendMessage,
  TICKET,
} from './support/threads';

const getTicketCard = page =>
  page.getByRole('button').filter({hasText: TICKET.subject});

test('acceptance check 10: an admin’s reply answers the ticket, and its push opens the thread', async ({
  server,
  admin,
  openApp,
}) => {
  const page = await openApp({
    account: await signInMember(server),
    route: '/more',
  });
  await waitForLiveConnection(page);
  await page.getByRole('button', {name: 'Support'}).click();
  await getButton(page, 'New ticket').click();
  await fillThreadFields(page, TICKET);
  await getButton(page, 'Send ticket').click();
  await getTicketCard(page).waitFor();
  const adminPage = await openApp({account: admin, route: '/admin/tickets'});
  await getTicketCard(adminPage).filter({hasText: 'Mary Joe'}).click();

  await sendMessage(adminPage, ANSWER);
  await getBanner(page, 'Support replied').click();

  await expect(page.getByRole('heading', {name: TICKET.subject})).toBeVisible();
  await expect(getVisibleText(page, ANSWER)).toBeVisible();
  await expect(getVisibleText(page, 'Answered')).toBeVisible();
});

test('a ticket written offline arrives with its screenshot after a restart', async ({
  server,
  admin,
  openApp,
}) => {
  const page = await openApp({
    account: await signInMember(server),
    route: '/new-ticket',
  });
  await setOnline(page, false);
  await fillThreadFields(page, TICKET);
  await chooseFile(page, 'Add a screenshot', await createPhotoFile());
  await page.getByText('Goes with your message').waitFor();
  await getButton(page, 'Send ticket').click();
  await page.getByText('Will send when online').waitFor();
  await restartApp(page);

  await setOnline(page, true);

  const adminPage = await openApp({account: admin, route: '/admin/tickets'});
  await getTicketCard(adminPage).filter({hasText: 'Mary Joe'}).click();
  await expect(
    getButton(adminPage, 'Open screenshot').locator('img'),
  ).toBeAttached();
});

test('an open thread shows an answer live and marks it read', async ({
  server,
  admin,
  openApp,
}) => {
  const {page, member, ticketPath} = await openOwnTicket({server, openApp});

  await addMessage(admin, ticketPath, ANSWER);

  await expect(page.getByText(ANSWER)).toBeVisible();
  await expect
    .poll(async () => (await member.get(ticketPath)).isUnread)
    .toBe(false);
});

test('a reply whose response is lost is stored and shown once', async ({
  server,
  openApp,
}) => {
  const {page, member, ticketPath} = await openOwnTicket({server, openApp});
  const dropResponse = async route => {
    await route.fetch();
    await route.abort('connectionreset');
  };
  await page.route('**/messages', dropResponse, {times: 1});
  const resendResponse = page.waitForResponse('**/messages');

  await sendMessage(page, 'It is the January agenda.');

  expect((await resendResponse).status()).toBe(201);
  expect((await member.get(ticketPath)).messages).toHaveLength(2);
  await expect(page.getByText('It is the January agenda.')).toHaveCount(1);
});

test('closing a ticket makes it read-only', async ({server, openApp}) => {
  const {page} = await openOwnTicket({server, openApp});

  await getButton(page, 'Close this ticket').click();
  await getButton(page, 'Close ticket').click();

  await expect(page.getByText(/^This ticket was closed/)).toBeVisible();
  await expect(getComposer(page)).toBeHidden();
});

test('a link to another member’s ticket shows nothing of it', async ({
  server,
  openApp,
}) => {
  const route = await createTicket(await signInMember(server));

  const page = await openApp({
    account: await server.signIn('sam@example.org'),
    route,
  });

  await expect(
    page.getByText('This ticket is no longer available'),
  ).toBeVisible();
  await expect(page.getByText(TICKET.subject)).toBeHidden();
});

test('a long thread opens at its newest message and scrolls back to its first', async ({
  server,
  openApp,
}) => {
  const member = await signInMember(server);
  const route = await createTicket(member);
  for (let number = 1; number <= 45; number++) {
    await addMessage(member, route, `Reply ${number}`);
  }
  const page = await openApp({account: member, route});
  await expect(page.getByText('Reply 45')).toBeInViewport();
  await expect(page.getByText(TICKET.text)).not.toBeAttached();

  await page.getByText('Reply 45').hover();

  await expect(async () => {
    await page.mouse.wheel(0, -2000);
    await expect(page.getByText(TICKET.text)).toBeInViewport({timeout: 500});
  }).toPass();
});
