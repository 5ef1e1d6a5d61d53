import {act, fireEventAsync, screen} from '@testing-library/react-native';
import {
  createFakeServer,
  createHttpError,
} from '../../../dev/testing/fakeServer';
import {advanceSeconds, pressButton} from '../../../dev/testing/interactions';
import {createItemRoutes, createTestItem} from '../../../dev/testing/items';
import {
  createInboxRoutes,
  createTestNotification,
} from '../../../dev/testing/notifications';
import {createTestUser, renderApp} from '../../../dev/testing/render';

const item = createTestItem({id: '1'});
const clinicEntry = createTestNotification();
const supportEntry = createTestNotification({
  kind: 'ticket_answered',
  title: 'Support replied',
  createdAt: '2026-01-05T20:00:00Z',
});

const renderInbox = async ({route = '/inbox'} = {}) => {
  const server = createFakeServer({
    ...createItemRoutes([item]),
    ...createInboxRoutes([clinicEntry, supportEntry]),
  });
  const device = await renderApp({server, route, user: createTestUser()});
  await screen.findByRole('tab', {name: 'Inbox, 2 unread'});
  return device;
};

beforeEach(() => jest.useFakeTimers());

test('lists entries under Today and Earlier', async () => {
  await renderInbox();

  const lines = await screen.findAllByText(
    /^(Today|Earlier|New clinic hours|Support replied)$/,
  );

  expect(lines.map(line => line.props.children)).toEqual([
    'Today',
    'New clinic hours',
    'Earlier',
    'Support replied',
  ]);
});

test('pressing an entry opens its target', async () => {
  await renderInbox();

  await pressButton(/New clinic hours/);

  expect(await screen.findByText(item.body)).toBeOnTheScreen();
});

test('an entry opened offline looks read at once', async () => {
  const {controls} = await renderInbox();
  await act(async () => controls.setOnline(false));

  await pressButton(/New clinic hours/);
  await pressButton('Back');

  expect(
    await screen.findByRole('tab', {name: 'Inbox, 1 unread'}),
  ).toBeOnTheScreen();
});

test('an entry opened offline is marked read after reconnecting', async () => {
  const {controls, server} = await renderInbox();
  await act(async () => controls.setOnline(false));
  await pressButton(/New clinic hours/);

  await act(async () => controls.setOnline(true));

  expect(server.getRequests('POST /notifications/read')).toMatchObject([
    {body: {ids: [clinicEntry.id]}},
  ]);
});

test('Mark all read clears the badges and the count', async () => {
  await renderInbox();

  await pressButton('Mark all read');

  await advanceSeconds(1);
  expect(screen.queryByRole('tab', {name: /unread/})).not.toBeOnTheScreen();
  expect(screen.queryByText('NEW')).not.toBeOnTheScreen();
});

test('a failed Mark all read says so and keeps the badges', async () => {
  const {server} = await renderInbox();
  server.on('POST /notifications/read', () => {
    throw createHttpError(500, 'internal_error');
  });

  await pressButton('Mark all read');

  expect(await screen.findByText(/try again/i)).toBeOnTheScreen();
  expect(screen.getAllByText('NEW')).toHaveLength(2);
});

test('is readable after an offline restart without having been opened', async () => {
  const {services, controls, server} = await renderInbox({route: '/more'});
  await advanceSeconds(10);
  screen.unmount();
  controls.setOnline(false);
  await renderApp({services, server});

  await fireEventAsync.press(await screen.findByRole('tab', {name: /Inbox/}));

  expect(await screen.findByText('Support replied')).toBeOnTheScreen();
});
