import {signInMember} from './formFill';
import {waitForLiveConnection} from './notifications';

export const TICKET = {
  subject: 'Printing a document',
  text: 'How do I print the agenda from my phone?',
};
export const ANSWER =
  'Open the agenda and tap Print under the page. We can also print it for you at the front desk.';
export const APPROVAL_REQUEST = {
  subject: 'Hall rental',
  text: 'Can we waive the $150 hall fee for the Elders’ lunch?',
  approval: 'requested',
};

/** Returns the ticket's API path, which is also its link. */
export const createTicket = async (owner, overrides) => {
  const {id} = await owner.post('/tickets', {...TICKET, ...overrides});
  return `/tickets/${id}`;
};

/** Returns the thread's API path, which is also its link. */
export const createAdminThread = async (creator, members, overrides) => {
  const {id} = await creator.post('/admin/threads', {
    ...APPROVAL_REQUEST,
    memberAdminIds: members.map(({user}) => user.id),
    ...overrides,
  });
  return `/admin/threads/${id}`;
};

export const addMessage = (author, threadPath, text, overrides) =>
  author.post(`${threadPath}/messages`, {text, ...overrides});

export const signInSecondAdmin = async ({server, admin}) => {
  const account = await server.signIn('sam@example.org', {
    displayName: 'Sam Paul',
  });
  await admin.patch(`/admin/users/${account.user.id}`, {role: 'admin'});
  return {...account, user: await account.get('/me')};
};

export const fillThreadFields = async (page, {subject, text}) => {
  await page.getByRole('textbox', {name: 'Subject'}).fill(subject);
  await page.getByRole('textbox', {name: 'Message'}).fill(text);
};

export const getComposer = page =>
  page.getByRole('textbox', {name: /^Write a/});

export const sendMessage = async (page, text) => {
  await getComposer(page).fill(text);
  await page.getByRole('button', {name: 'Send', exact: true}).click();
};

/** Opens a new ticket on its owner's phone. */
export const openOwnTicket = async ({server, openApp}) => {
  const member = await signInMember(server);
  const ticketPath = await createTicket(member);
  const page = await openApp({account: member, route: ticketPath});
  await getComposer(page).waitFor();
  await waitForLiveConnection(page);
  return {page, member, ticketPath};
};
