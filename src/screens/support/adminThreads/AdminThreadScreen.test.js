import {screen} from '@testing-library/react-native';
import {
  createFakeServer,
  createHttpError,
  failWith,
} from '../../../../dev/testing/fakeServer';
import {
  advanceSeconds,
  confirmDialog,
  fillField,
  pressButton,
  pressControl,
} from '../../../../dev/testing/interactions';
import {createTestUser, renderApp} from '../../../../dev/testing/render';
import {
  createMessageHandler,
  createTestMessage,
  createTestThread,
  sendMessage,
} from '../../../../dev/testing/threads';

const MESSAGE_ROUTE = 'POST /admin/threads/:id/messages';
const DECISION_ROUTE = 'POST /admin/threads/:id/messages/:messageId/decision';
const ADMIN = createTestUser({role: 'admin'});

const createRequest = overrides =>
  createTestMessage({
    threadId: 'hall',
    text: 'Can we waive the fee?',
    authorName: 'Sam Paul',
    approval: 'requested',
    ...overrides,
  });

const openThread = async overrides => {
  const thread = createTestThread({
    id: 'hall',
    otherMemberNames: ['Sam Paul'],
    ...overrides,
  });
  const server = createFakeServer({
    'GET /admin/threads/:id': thread,
    [MESSAGE_ROUTE]: createMessageHandler(thread, ADMIN),
    [DECISION_ROUTE]: ({body}) => createRequest(body),
  });
  await renderApp({server, user: ADMIN, route: '/admin/threads/hall'});
  await screen.findByText('With Sam Paul');
  return server;
};

beforeEach(() => jest.useFakeTimers());

test('an admin’s own request has no decision buttons', async () => {
  await openThread({messages: [createRequest({authorId: ADMIN.id})]});

  expect(
    screen.getByText('Waiting for another admin to decide'),
  ).toBeOnTheScreen();
  expect(screen.queryByRole('button', {name: 'Approve'})).toBeNull();
});

test('Ask for approval applies to one message', async () => {
  const server = await openThread();
  await pressControl('checkbox', 'Ask for approval');

  await sendMessage('Can we waive the fee?');
  await sendMessage('It is for Friday.');

  expect(
    server.getRequests(MESSAGE_ROUTE).map(({body}) => body.approval),
  ).toEqual(['requested', undefined]);
});

test('a failed decision shows the error and keeps the note', async () => {
  const server = await openThread({messages: [createRequest()]});
  server.on(DECISION_ROUTE, failWith(createHttpError(500, 'internal_error')));
  await pressButton('Decline');
  await fillField('Note (optional)', 'Not this year.');

  await confirmDialog('Decline');

  expect(screen.getByText(/having trouble/)).toBeOnTheScreen();
  expect(screen.getByDisplayValue('Not this year.')).toBeOnTheScreen();
});

test('losing a race to another admin shows their decision', async () => {
  const request = createRequest();
  const server = await openThread({messages: [request]});
  server.on(DECISION_ROUTE, () => {
    Object.assign(request, {
      approval: 'declined',
      deciderName: 'Lee George',
      decidedAt: request.createdAt,
    });
    throw createHttpError(409, 'approval_not_requested');
  });
  await pressButton('Approve');

  await confirmDialog('Approve');
  await advanceSeconds(1);

  expect(screen.getByText(/already been decided/)).toBeOnTheScreen();
  expect(screen.getByText(/^Declined by Lee George/)).toBeOnTheScreen();
});

test('a request that is older than the loaded messages can be decided', async () => {
  const request = createRequest();
  const server = await openThread({
    oldestWaitingApproval: request,
    waitingApprovalCount: 1,
  });

  await pressButton('1 request to decide');
  await confirmDialog('Approve');

  expect(server.getRequests(DECISION_ROUTE)).toMatchObject([
    {params: {messageId: request.id}, body: {approval: 'approved'}},
  ]);
});
