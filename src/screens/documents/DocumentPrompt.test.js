import {screen} from '@testing-library/react-native';
import {
  authorizeDocument,
  createTestRequest,
  renderRequests,
  restartOffline,
} from '../../../dev/testing/documents';
import {withholdResponse} from '../../../dev/testing/fakeServer';
import {pressButton} from '../../../dev/testing/interactions';

// 23:30 on July 15 in Vancouver, where the test community is.
const LATE_ON_DUE_DATE = new Date('2027-07-16T06:30:00Z');
const AFTER_DUE_DATE = new Date('2027-07-16T07:01:00Z');

const renderRequestDueJuly15 = () =>
  renderRequests({requests: [createTestRequest({dueAt: '2027-07-15'})]});

beforeEach(() => jest.useFakeTimers({now: LATE_ON_DUE_DATE}));

test('no request is loaded before the feed has loaded', async () => {
  const {server} = await renderRequests({
    handlers: {'GET /feed': withholdResponse},
  });

  expect(server.getRequests('GET /document-requests')).toEqual([]);
});

test('a request due today is not overdue at 23:30 in the community’s time zone', async () => {
  await renderRequestDueJuly15();

  expect(await screen.findByText('Travel consent · due today')).toBeVisible();
});

test('a cached request becomes overdue without a connection', async () => {
  const device = await renderRequestDueJuly15();

  jest.setSystemTime(AFTER_DUE_DATE);
  await restartOffline(device, '/documents');

  expect(await screen.findByText('Overdue')).toBeOnTheScreen();
});

test('the prompt names the request with the earliest due date', async () => {
  await renderRequests({
    requests: [
      createTestRequest(),
      createTestRequest({id: 'request-2', title: 'Lease', dueAt: '2027-07-20'}),
    ],
  });

  expect(await screen.findByText('2 documents to sign')).toBeVisible();
  expect(screen.getByText('Lease · due Jul 20')).toBeVisible();
});

test('a request that only the feed has shown opens offline after a restart', async () => {
  await restartOffline(await renderRequests());

  await pressButton(/1 document to sign/);

  expect(await screen.findByText('Page 1 of 2')).toBeOnTheScreen();
});

test('the link of a notification opens its request offline', async () => {
  await restartOffline(await renderRequests(), '/documents/document-1');

  expect(await screen.findByText('Page 1 of 2')).toBeOnTheScreen();
});

test('a queued response removes the prompt', async () => {
  await restartOffline(await renderRequests());
  await pressButton(/1 document to sign/);

  await authorizeDocument();
  await pressButton('Done');

  expect(await screen.findByText('Nothing posted yet')).toBeOnTheScreen();
  expect(screen.queryByText('1 document to sign')).toBeNull();
});
