import {fireEventAsync, screen} from '@testing-library/react-native';
import {
  createFakeServer,
  createHttpError,
  failWith,
} from '../../../../dev/testing/fakeServer';
import {createTestFile} from '../../../../dev/testing/files';
import {
  advanceSeconds,
  confirmDialog,
  fillField,
  pressButton,
} from '../../../../dev/testing/interactions';
import {createTestUser, renderApp} from '../../../../dev/testing/render';

const REQUESTS_ROUTE = 'GET /admin/documents/:id/requests';

const SENT_DOCUMENT = {
  id: 'document-1',
  title: 'Travel consent',
  attachment: createTestFile(),
  recipientCount: 20,
  openCount: 6,
  answeredCount: 14,
  authorizedCount: 14,
  rejectedCount: 0,
  correctedCount: 0,
  createdAt: '2027-01-04T17:00:00Z',
};

const PENDING_REQUEST = {
  id: 'request-1',
  recipient: createTestUser({phone: '250-555-0117'}),
  state: 'pending',
  isOpen: true,
};

const renderTracking = () =>
  renderApp({
    route: '/admin/documents/document-1',
    user: createTestUser({role: 'admin'}),
    server: createFakeServer({
      'GET /admin/documents/:id': SENT_DOCUMENT,
      [REQUESTS_ROUTE]: {items: [PENDING_REQUEST], nextCursor: null},
    }),
  });

const getLastFilter = server => server.getRequests(REQUESTS_ROUTE).at(-1).query;

beforeEach(() => jest.useFakeTimers());

test('a chip filters the recipients by state', async () => {
  const {server} = await renderTracking();

  await fireEventAsync.press(
    await screen.findByRole('radio', {name: 'Rejected'}),
  );

  expect(getLastFilter(server).state).toBe('rejected');
});

test('a search filters the recipients by name', async () => {
  const {server} = await renderTracking();

  await fillField('Search by name', 'Mary');
  await advanceSeconds(1);

  expect(getLastFilter(server).query).toBe('Mary');
});

test('a recipient who has not answered can be called', async () => {
  const {controls} = await renderTracking();

  await pressButton('Call Mary Joe');

  expect(controls.getState().openedUrls).toEqual(['tel:2505550117']);
});

test('a reminder that is too soon is explained', async () => {
  const {server} = await renderTracking();
  const refusal = createHttpError(409, 'document_reminder_too_soon');
  server.on('POST /admin/documents/:id/reminders', failWith(refusal));

  await pressButton('Remind 6 people');
  await confirmDialog('Send reminder');

  expect(await screen.findByText(/less than an hour ago/)).toBeOnTheScreen();
});
