import {fireEvent, screen} from '@testing-library/react-native';
import {RefreshControl} from 'react-native';
import {
  createFakeServer,
  createHttpError,
} from '../../../dev/testing/fakeServer';
import {createItemRoutes, createTestItem} from '../../../dev/testing/items';
import {createTestUser, renderScreen} from '../../../dev/testing/render';
import ItemDetailScreen from './ItemDetailScreen';

const openItem = item =>
  renderScreen(<ItemDetailScreen route={{params: {itemId: item.id}}} />, {
    server: createFakeServer(createItemRoutes([item])),
    user: createTestUser(),
  });

beforeEach(() => jest.useFakeTimers());

test('an event shows its date, times and location', async () => {
  await openItem(
    createTestItem({
      category: 'event',
      eventStart: '2032-07-24T18:00:00Z',
      eventEnd: '2032-07-24T22:00:00Z',
      eventLocation: 'Community hall',
    }),
  );

  expect(await screen.findByText(/^Saturday, July 24/)).toBeOnTheScreen();
  expect(screen.getByText('11:00 a.m. to 3:00 p.m.')).toBeOnTheScreen();
  expect(screen.getByText('Community hall')).toBeOnTheScreen();
});

test('a past event cannot be added to the calendar', async () => {
  await openItem(
    createTestItem({category: 'event', eventStart: '2020-01-31T20:00:00Z'}),
  );

  expect(await screen.findByText('This event is over')).toBeOnTheScreen();
  expect(screen.queryByRole('button', {name: 'Add to calendar'})).toBeNull();
});

test('a job past its closing date says that it is closed', async () => {
  await openItem(createTestItem({category: 'job', jobClosesAt: '2020-01-31'}));

  expect(
    await screen.findByText('Closed Friday, January 31, 2020'),
  ).toBeOnTheScreen();
});

test('an expired emergency says that it has ended', async () => {
  await openItem(
    createTestItem({isEmergency: true, expiresAt: '2020-01-31T20:00:00Z'}),
  );

  expect(
    await screen.findByText(/^This alert ended Jan 31, 2020/),
  ).toBeOnTheScreen();
});

test('a cached item is hidden once the server no longer shows it', async () => {
  const item = createTestItem();
  const {server} = await openItem(item);
  await screen.findByText(item.body);
  server.on('GET /items/:id', () => {
    throw createHttpError(404, 'not_found');
  });

  fireEvent(screen.UNSAFE_getByType(RefreshControl), 'refresh');

  expect(
    await screen.findByText('This post is no longer available'),
  ).toBeOnTheScreen();
  expect(screen.queryByText(item.body)).not.toBeOnTheScreen();
});
