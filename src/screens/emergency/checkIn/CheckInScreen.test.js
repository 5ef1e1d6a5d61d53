import {fireEventAsync, screen} from '@testing-library/react-native';
import {
  createTestAlert,
  createTestCheckIn,
} from '../../../../dev/testing/emergencies';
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

const LIST_ROUTE = 'GET /admin/emergencies/:id/check-ins';
const RECORD_ROUTE = 'PUT /admin/emergencies/:id/check-ins/:userId';
const REMIND_ROUTE = 'POST /admin/emergencies/:id/reminders';

const RESPONDENTS = [
  createTestUser({
    displayName: 'Sam Paul',
    phone: '250-555-0199',
    checkIn: createTestCheckIn(),
  }),
  createTestUser({displayName: 'Rose Charlie'}),
];

const openCheckIn = async (alert = createTestAlert()) => {
  const app = await renderApp({
    server: createFakeServer({
      'GET /admin/emergencies/:id': alert,
      [LIST_ROUTE]: {items: RESPONDENTS, nextCursor: null},
      [REMIND_ROUTE]: {recipientCount: 40},
    }),
    user: createTestUser({role: 'admin'}),
    route: `/admin/emergencies/${alert.id}/check-in`,
  });
  await screen.findByText('Sam Paul');
  return app;
};

beforeEach(() => jest.useFakeTimers());

test('the heading adds up the counts', async () => {
  await openCheckIn();

  expect(screen.getByText('371 of 412 answered')).toBeOnTheScreen();
});

test('the call button dials the member', async () => {
  const {controls} = await openCheckIn();

  await pressButton('Call Sam Paul');

  expect(controls.getState().openedUrls).toEqual(['tel:2505550199']);
});

test('a search covers every status', async () => {
  const {server} = await openCheckIn();

  await pressButton('Find a person');
  await fireEventAsync.changeText(
    screen.getByLabelText('Search by name'),
    'ro',
  );
  await advanceSeconds(1);

  expect(server.getRequests(LIST_ROUTE).at(-1).query).toEqual({query: 'ro'});
});

test('recording requires an answer', async () => {
  await openCheckIn();

  await pressButton(/^Rose Charlie/);
  await confirmDialog('Record answer');

  expect(screen.getByText('Choose an answer')).toBeOnTheScreen();
});

test('a failed recording shows the error and keeps the note', async () => {
  const {server} = await openCheckIn();
  server.on(RECORD_ROUTE, failWith(createHttpError(500, 'internal_error')));
  await pressButton(/^Sam Paul/);
  await fireEventAsync.changeText(
    await screen.findByLabelText('Note (optional)'),
    'No fuel',
  );

  await confirmDialog('Record answer');

  expect(screen.getByText(/having trouble/)).toBeOnTheScreen();
  expect(screen.getByLabelText('Note (optional)')).toHaveDisplayValue(
    'No fuel',
  );
});

test('an unsaved note does not carry over to another person', async () => {
  await openCheckIn();
  await pressButton(/^Sam Paul/);
  await fireEventAsync.changeText(
    await screen.findByLabelText('Note (optional)'),
    'No fuel',
  );
  await confirmDialog('Close');

  await pressButton(/^Rose Charlie/);

  expect(await screen.findByLabelText('Note (optional)')).toHaveDisplayValue(
    '',
  );
});

test('a reminder reports the number that the server reminded', async () => {
  await openCheckIn();

  await pressButton('Remind 41 people');
  await confirmDialog('Send reminder');

  expect(
    await screen.findByText('Reminder sent to 40 people'),
  ).toBeOnTheScreen();
});

test('an ended alert offers no reminder', async () => {
  await openCheckIn(createTestAlert({endedAt: new Date().toISOString()}));

  expect(screen.queryByText(/^Remind/)).not.toBeOnTheScreen();
});
