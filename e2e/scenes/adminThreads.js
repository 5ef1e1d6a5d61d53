import {randomUUID} from 'node:crypto';
import {getButton} from '../support/formFill';
import {setOnline} from '../support/phone';
import {createStateScenes} from '../support/stateScenes';
import {
  addMessage,
  createAdminThread,
  sendMessage,
  signInSecondAdmin,
} from '../support/threads';

const addDecidedRequest = async (
  threadPath,
  {requester, decider, text, ...decision},
) => {
  const {id} = await addMessage(requester, threadPath, text, {
    approval: 'requested',
  });
  await decider.post(`${threadPath}/messages/${id}/decision`, decision);
};

/** Returns the routes that show the threads. */
const createThreads = async ({server, admin}) => {
  const otherAdmin = await signInSecondAdmin({server, admin});
  const decided = await createAdminThread(admin, [otherAdmin], {
    subject: 'ᐊᓂᔑᓈᐯᒧᐎᐣ language and culture camp: travel and supplies for July',
    text: 'Two things for the camp.',
    approval: 'none',
  });
  await addDecidedRequest(decided, {
    requester: admin,
    decider: otherAdmin,
    text: 'Charter a second boat?',
    approval: 'declined',
    note: 'One boat can make two trips.',
  });
  await addDecidedRequest(decided, {
    requester: otherAdmin,
    decider: admin,
    text: 'Order 40 life jackets?',
    approval: 'approved',
  });
  const waiting = await createAdminThread(otherAdmin, [admin]);
  await addMessage(admin, waiting, 'How many people are coming?');
  await addMessage(otherAdmin, waiting, 'About sixty, with the drummers.');
  return {decided, waiting, list: '/admin/threads', new: '/admin/new-thread'};
};

const createScene = (name, routeName, prepare) => ({
  name,
  open: async ({server, admin, openApp}) => {
    const routes = await createThreads({server, admin});
    const page = await openApp({account: admin, route: routes[routeName]});
    await page
      .getByText(/With Sam Paul|Choose admins/)
      .first()
      .waitFor();
    await prepare?.(page);
    return page;
  },
});

const openSheet = async (page, buttonName) => {
  await getButton(page, buttonName).click();
  await page.getByRole('textbox', {name: 'Note'}).waitFor();
};

export default [
  createScene('list', 'list'),
  createScene('new', 'new'),
  createScene('new-invalid', 'new', page =>
    getButton(page, 'Send message').click(),
  ),
  {
    name: 'new-only-admin',
    open: async ({admin, openApp}) => {
      const page = await openApp({account: admin, route: '/admin/new-thread'});
      await getButton(page, 'Choose admins').click();
      await page.getByText('You’re the only admin').waitFor();
      return page;
    },
  },
  createScene('thread', 'waiting'),
  createScene('thread-decided', 'decided'),
  createScene('thread-queued', 'decided', async page => {
    await setOnline(page, false);
    await page.getByRole('checkbox', {name: 'Ask for approval'}).click();
    await sendMessage(page, 'Hire a second cook?');
    await page.getByText('Will send when online').waitFor();
  }),
  createScene('decline', 'waiting', page => openSheet(page, 'Decline')),
  createScene('decide', 'waiting', page =>
    openSheet(page, '1 request to decide'),
  ),
  ...createStateScenes('list', {route: '/admin/threads', role: 'admin'}),
  ...createStateScenes('thread', {
    route: `/admin/threads/${randomUUID()}`,
    role: 'admin',
  }),
];
