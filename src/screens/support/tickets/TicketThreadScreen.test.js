import {focusManager} from '@tanstack/react-query';
import {act, screen} from '@testing-library/react-native';
import {
  createFakeServer,
  createHttpError,
  failWith,
} from '../../../../dev/testing/fakeServer';
import {
  advanceSeconds,
  confirmDialog,
  pressButton,
} from '../../../../dev/testing/interactions';
import {createTestUser, renderApp} from '../../../../dev/testing/render';
import {
  createMessageHandler,
  createTestTicket,
  sendMessage,
  typeMessage,
} from '../../../../dev/testing/threads';

const REPLY_ROUTE = 'POST /tickets/:id/messages';
const READ_ROUTE = 'POST /tickets/:id/read';

const openTicket = async overrides => {
  const user = createTestUser();
  const ticket = createTestTicket(user, overrides);
  const route = `/tickets/${ticket.id}`;
  const server = createFakeServer({
    'GET /tickets': {items: [], nextCursor: null},
    'GET /tickets/:id': ticket,
    'POST /tickets': createTestTicket(user),
    [REPLY_ROUTE]: createMessageHandler(ticket, user),
    [READ_ROUTE]: undefined,
  });
  const device = await renderApp({server, user, route});
  await screen.findByText('How do I print the agenda?');
  return {...device, ticket, route};
};

const closeTicketOnReply = ({server, ticket}) =>
  server.on(REPLY_ROUTE, () => {
    ticket.state = 'closed';
    throw createHttpError(409, 'ticket_closed');
  });

const getSendButton = () => screen.getByRole('button', {name: 'Send'});

beforeEach(() => {
  jest.useFakeTimers();
  focusManager.setFocused(true);
});

test('a sent reply moves from the input to the thread', async () => {
  await openTicket();

  await sendMessage('Thank you.');

  expect(screen.getByText('Thank you.')).toBeOnTheScreen();
  expect(screen.getByLabelText('Write a reply')).toHaveDisplayValue('');
});

test('a blank reply cannot be sent', async () => {
  await openTicket();

  await typeMessage(' \n');

  expect(getSendButton()).toBeDisabled();
});

test('a reply over the length limit shows the limit and cannot be sent', async () => {
  await openTicket();

  await typeMessage('a'.repeat(4001));

  expect(screen.getByText('Use 4,000 characters or fewer')).toBeOnTheScreen();
  expect(getSendButton()).toBeDisabled();
});

test('a draft reply is restored after a restart', async () => {
  const {services, server, route} = await openTicket();
  await typeMessage('It is the Jan');
  await advanceSeconds(1);

  screen.unmount();
  await renderApp({services, server, route});

  expect(await screen.findByDisplayValue('It is the Jan')).toBeOnTheScreen();
});

test('replies written offline are sent in order after reconnecting', async () => {
  const {controls, server} = await openTicket();
  await act(async () => controls.setOnline(false));
  await sendMessage('First');
  await sendMessage('Second');
  expect(screen.getAllByText('Will send when online')).toHaveLength(2);

  await act(async () => controls.setOnline(true));
  await advanceSeconds(1);

  expect(server.getRequests(REPLY_ROUTE).map(({body}) => body.text)).toEqual([
    'First',
    'Second',
  ]);
});

test('a refused reply is not lost by sending another', async () => {
  const {server} = await openTicket();
  server.on(REPLY_ROUTE, failWith(createHttpError(400, 'validation_failed')));
  await sendMessage('First');

  await sendMessage('Second');

  expect(screen.getByText('First')).toBeOnTheScreen();
  expect(screen.getByDisplayValue('Second')).toBeOnTheScreen();
});

test('a reply to a ticket that was closed meanwhile is kept, and the thread becomes read-only', async () => {
  closeTicketOnReply(await openTicket());

  await sendMessage('It still fails.');

  expect(await screen.findByText(/^This ticket was closed/)).toBeOnTheScreen();
  expect(screen.getByText('It still fails.')).toBeOnTheScreen();
  expect(screen.queryByLabelText('Write a reply')).toBeNull();
});

test('a reply to a closed ticket can be sent as a new ticket', async () => {
  const {server, ticket} = await openTicket();
  closeTicketOnReply({server, ticket});
  await sendMessage('It still fails.');

  await pressButton('Send my reply as a new ticket');
  await pressButton('Send ticket');
  await advanceSeconds(1);

  expect(server.getRequests('POST /tickets')[0].body).toEqual({
    subject: ticket.subject,
    text: 'It still fails.',
  });
  expect(
    screen.queryByText('Not sent', {includeHiddenElements: true}),
  ).toBeNull();
});

test('a draft reply stays visible after the ticket is closed', async () => {
  const {server, ticket} = await openTicket();
  server.on('POST /tickets/:id/close', () =>
    Object.assign(ticket, {state: 'closed'}),
  );
  await typeMessage('One more question');

  await pressButton('Close this ticket');
  await confirmDialog('Close ticket');

  expect(await screen.findByText('One more question')).toBeOnTheScreen();
});

test('a failed close is shown and leaves the ticket open', async () => {
  const {server} = await openTicket();
  server.on(
    'POST /tickets/:id/close',
    failWith(createHttpError(500, 'internal_error')),
  );
  await pressButton('Close this ticket');

  await confirmDialog('Close ticket');

  expect(screen.getByText(/having trouble/)).toBeOnTheScreen();
  expect(screen.getByLabelText('Write a reply')).toBeOnTheScreen();
});

test('opening an unread ticket marks its version read', async () => {
  const {server} = await openTicket({isUnread: true, version: 3});

  await advanceSeconds(1);

  expect(server.getRequests(READ_ROUTE).map(({body}) => body)).toEqual([
    {version: 3},
  ]);
});

test('an answer that arrives while the app is in the background stays unread', async () => {
  const {server, ticket} = await openTicket();
  await act(async () => focusManager.setFocused(false));
  Object.assign(ticket, {state: 'answered', isUnread: true, version: 2});

  await sendMessage('Is anyone there?');
  await screen.findByText('Answered');
  await advanceSeconds(1);

  expect(server.getRequests(READ_ROUTE)).toEqual([]);
});
