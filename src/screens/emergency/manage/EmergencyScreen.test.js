import {fireEventAsync, screen} from '@testing-library/react-native';
import {createTestAlert} from '../../../../dev/testing/emergencies';
import {
  createFakeServer,
  createHttpError,
  failWith,
} from '../../../../dev/testing/fakeServer';
import {
  advanceSeconds,
  pressButton,
} from '../../../../dev/testing/interactions';
import {createTestUser, renderApp} from '../../../../dev/testing/render';

const UPDATE_ROUTE = 'POST /admin/emergencies/:id/updates';

const openEmergency = async overrides => {
  const alert = createTestAlert(overrides);
  const {server} = await renderApp({
    server: createFakeServer({
      'GET /admin/emergencies/:id': alert,
      [UPDATE_ROUTE]: alert,
    }),
    user: createTestUser({role: 'admin'}),
    route: `/admin/emergencies/${alert.id}`,
  });
  await screen.findByText(alert.title);
  return server;
};

const pressButtonAndWait = async buttonName => {
  await pressButton(buttonName);
  await advanceSeconds(1);
};

const writeUpdate = async text => {
  await pressButton('Post an update');
  await fireEventAsync.changeText(
    await screen.findByLabelText('What has changed?'),
    text,
  );
};

beforeEach(() => jest.useFakeTimers({now: new Date('2027-01-15T18:00:00Z')}));

test('an update requires text', async () => {
  const server = await openEmergency();

  await writeUpdate(' ');
  await pressButtonAndWait('Post update');

  expect(screen.getByText('Say what has changed')).toBeOnTheScreen();
  expect(server.getRequests(UPDATE_ROUTE)).toEqual([]);
});

test('a retry sends the same text with the same idempotency key', async () => {
  const server = await openEmergency();
  server.on(UPDATE_ROUTE, failWith(createHttpError(500, 'internal_error')));
  await writeUpdate('Road closed');

  await pressButtonAndWait('Post update');
  await pressButtonAndWait('Post update');

  const [first, second] = server.getRequests(UPDATE_ROUTE);
  expect(second.body).toEqual({
    kind: 'update',
    text: 'Road closed',
    notify: true,
  });
  expect(second.headers).toHaveProperty(
    'Idempotency-Key',
    first.headers['Idempotency-Key'],
  );
});

test('leaving an unposted update asks first', async () => {
  await openEmergency();
  await writeUpdate('Road closed');

  await pressButtonAndWait('Back');

  expect(
    screen.getByText('Your message hasn’t been posted.'),
  ).toBeOnTheScreen();
});

test.each([
  [
    'an active alert from its expiry',
    '2027-01-16T06:00:00Z',
    '2027-01-19T06:00:00.000Z',
  ],
  [
    'an expired alert from now',
    '2027-01-10T06:00:00Z',
    '2027-01-18T18:00:00.000Z',
  ],
])(
  'a suggested duration extends %s',
  async (_, expiresAt, expectedExpiresAt) => {
    const server = await openEmergency({expiresAt});
    await pressButton(/Extend the alert/);

    await fireEventAsync.press(
      await screen.findByRole('radio', {name: '+3 days'}),
    );
    await pressButtonAndWait('Extend alert');

    expect(server.getRequests(UPDATE_ROUTE)[0].body).toMatchObject({
      kind: 'extension',
      expiresAt: expectedExpiresAt,
    });
  },
);

test('an update to an alert that another admin ended says so', async () => {
  const server = await openEmergency();
  server.on(UPDATE_ROUTE, failWith(createHttpError(409, 'emergency_ended')));
  await writeUpdate('Road closed');

  await pressButtonAndWait('Post update');

  expect(screen.getByText(/already ended with an all-clear/)).toBeOnTheScreen();
});

test('an ended alert offers no further update', async () => {
  await openEmergency({endedAt: '2027-01-15T17:00:00Z'});

  expect(
    screen.queryByText(/Post an update|Extend the alert|End with/),
  ).not.toBeOnTheScreen();
});
