import {randomUUID} from 'node:crypto';
import {createPhotoFile} from '../../dev/seed/sampleFiles';
import {getButton, signInMember} from '../support/formFill';
import {setOnline} from '../support/phone';
import {chooseFile} from '../support/posts';
import {createStateScenes} from '../support/stateScenes';
import {
  addMessage,
  ANSWER,
  createTicket,
  fillThreadFields,
  getComposer,
  openOwnTicket,
  sendMessage,
  TICKET,
} from '../support/threads';

const LONG_SUBJECT =
  'ᐊᓂᔑᓈᐯᒧᐎᐣ letters are missing from the culture camp registration form';

const createTickets = async ({server, admin}) => {
  const member = await signInMember(server);
  const closedPath = await createTicket(member, {
    subject: 'Bigger text',
    text: 'Can I make the words bigger?',
  });
  await addMessage(admin, closedPath, 'Yes: tap More, then Settings.');
  await member.post(`${closedPath}/close`);
  const screenshot = await member.upload(await createPhotoFile());
  const openPath = await createTicket(member, {
    subject: LONG_SUBJECT,
    text: 'I only see the picture. My granddaughter’s phone shows the whole form.',
    imagePath: screenshot.path,
  });
  const answeredPath = await createTicket(member);
  await addMessage(admin, answeredPath, ANSWER);
  return {member, openPath, answeredPath, closedPath};
};

/** `getStart` receives the fixtures and the result of createTickets. */
const createTicketScene = (name, getStart) => ({
  name,
  open: async context => {
    const page = await context.openApp(
      getStart({...context, ...(await createTickets(context))}),
    );
    await page
      .getByText(/Opened /)
      .first()
      .waitFor();
    for (const screenshot of await getButton(page, 'Open screenshot').all()) {
      await screenshot.locator('img').waitFor({state: 'attached'});
    }
    return page;
  },
});

const createNewTicketScene = (name, prepare) => ({
  name,
  open: async ({server, openApp}) => {
    const page = await openApp({
      account: await signInMember(server),
      route: '/new-ticket',
    });
    await getButton(page, 'Send ticket').waitFor();
    await prepare?.(page);
    return page;
  },
});

const createThreadScene = (name, prepare) => ({
  name,
  open: async context => {
    const {page, ticketPath} = await openOwnTicket(context);
    await prepare(page, {admin: context.admin, ticketPath});
    return page;
  },
});

const attachScreenshot = async page =>
  chooseFile(page, 'Add a screenshot', await createPhotoFile());

const sendReplyOffline = async page => {
  await setOnline(page, false);
  await sendMessage(page, 'It is the January agenda.');
  await page.getByText('Will send when online').waitFor();
};

export default [
  createTicketScene('list', ({member}) => ({
    account: member,
    route: '/tickets',
  })),
  createTicketScene('desk', ({admin}) => ({
    account: admin,
    route: '/admin/tickets',
  })),
  createTicketScene('thread', ({member, answeredPath}) => ({
    account: member,
    route: answeredPath,
  })),
  createTicketScene('thread-admin', ({admin, openPath}) => ({
    account: admin,
    route: openPath,
  })),
  createTicketScene('thread-closed', ({member, closedPath}) => ({
    account: member,
    route: closedPath,
  })),
  createThreadScene('thread-close', async page => {
    await getButton(page, 'Close this ticket').click();
    await getButton(page, 'Keep open').waitFor();
  }),
  createThreadScene('thread-queued', async page => {
    await sendReplyOffline(page);
    await attachScreenshot(page);
    await page.getByText('Goes with your message').waitFor();
    await getComposer(page).fill(
      'This is what I see when I open it on my phone.',
    );
  }),
  createThreadScene('thread-refused', async (page, {admin, ticketPath}) => {
    await sendReplyOffline(page);
    await admin.post(`${ticketPath}/close`);
    await setOnline(page, true);
    await getButton(page, 'Retry').waitFor();
    await getButton(page, 'Send my reply as a new ticket').waitFor();
  }),
  createThreadScene(
    'thread-unsent-draft',
    async (page, {admin, ticketPath}) => {
      await getComposer(page).fill('It is the January agenda, the one with');
      await admin.post(`${ticketPath}/close`);
      await page.getByText('Your reply wasn’t sent').waitFor();
    },
  ),
  createNewTicketScene('new'),
  createNewTicketScene('new-invalid', page =>
    getButton(page, 'Send ticket').click(),
  ),
  createNewTicketScene('new-uploading', async page => {
    await page.route('**/files', () => {});
    await fillThreadFields(page, TICKET);
    await attachScreenshot(page);
    await page
      .getByRole('progressbar', {name: /^Uploading/})
      .scrollIntoViewIfNeeded();
  }),
  createNewTicketScene('new-upload-failed', async page => {
    await page.route('**/files', route => route.fulfill({status: 503}));
    await attachScreenshot(page);
    await getButton(page, 'Retry').scrollIntoViewIfNeeded();
  }),
  createNewTicketScene('list-queued', async page => {
    await fillThreadFields(page, TICKET);
    await setOnline(page, false);
    await getButton(page, 'Send ticket').click();
    await page.getByText('Will send when online').waitFor();
  }),
  ...createStateScenes('visitor', {route: '/tickets', states: ['empty']}),
  ...createStateScenes('list', {route: '/tickets', role: 'member'}),
  ...createStateScenes('desk', {route: '/admin/tickets', role: 'admin'}),
  ...createStateScenes('thread', {
    route: `/tickets/${randomUUID()}`,
    role: 'member',
  }),
];
