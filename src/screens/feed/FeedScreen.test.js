import {
  act,
  fireEventAsync,
  screen,
  waitFor,
} from '@testing-library/react-native';
import {subDays} from 'date-fns/subDays';
import {FlatList, RefreshControl} from 'react-native';
import {
  createFakeServer,
  createHttpError,
  failWith,
} from '../../../dev/testing/fakeServer';
import {pressButton} from '../../../dev/testing/interactions';
import {
  createFeedPage,
  createItemRoutes,
  createTestItem,
} from '../../../dev/testing/items';
import {createTestUser, renderApp} from '../../../dev/testing/render';

const EXPIRY_DELAY_MS = 10_000;

const news = createTestItem({title: 'New clinic hours'});
const job = createTestItem({
  category: 'job',
  title: 'Community nurse',
  body: 'Full time, with housing.',
});

const openFeed = async ({routes, user} = {}) => {
  const server = createFakeServer({
    ...createItemRoutes([news, job]),
    ...routes,
  });
  return renderApp({server, user});
};

const selectCategory = async name =>
  fireEventAsync.press(await screen.findByRole('radio', {name}));
const scrollToEnd = () =>
  fireEventAsync(screen.UNSAFE_getByType(FlatList), 'endReached');
const pullToRefresh = () =>
  fireEventAsync(screen.UNSAFE_getByType(RefreshControl), 'refresh');
const failRequest = failWith(createHttpError(500, 'internal_error'));

beforeEach(() => jest.useFakeTimers());

describe('listing', () => {
  test('an empty feed says that nothing is posted', async () => {
    await openFeed({routes: {'GET /feed': createFeedPage([])}});

    expect(await screen.findByText('Nothing posted yet')).toBeOnTheScreen();
  });

  test('a category tab lists only its category', async () => {
    await openFeed();

    await selectCategory('Jobs');

    expect(await screen.findByText(job.title)).toBeOnTheScreen();
    expect(screen.queryByText(news.title)).not.toBeOnTheScreen();
  });

  test('a category chosen in Search filters the feed', async () => {
    await openFeed();
    await pressButton('Search');

    await pressButton('Jobs');

    expect(await screen.findByRole('radio', {name: 'Jobs'})).toBeChecked();
    expect(screen.queryByText(news.title)).not.toBeOnTheScreen();
  });

  test('a link to an unknown category lists every category', async () => {
    await renderApp({route: '/feed?category=unknown'});

    expect(await screen.findByRole('radio', {name: /^All/})).toBeChecked();
  });

  test('reaching the end loads the next page', async () => {
    const getPage = ({query}) =>
      query.cursor === 'next'
        ? createFeedPage([job])
        : createFeedPage([news], {nextCursor: 'next'});
    await openFeed({routes: {'GET /feed': getPage}});
    await screen.findByText(news.title);

    await scrollToEnd();

    expect(await screen.findByText(job.title)).toBeOnTheScreen();
  });

  test('a next page that failed can be retried', async () => {
    const {server} = await openFeed({
      routes: {'GET /feed': createFeedPage([news], {nextCursor: 'next'})},
    });
    await screen.findByText(news.title);
    server.on('GET /feed', failRequest);
    await scrollToEnd();
    await screen.findByText('We couldn’t load more.');

    server.on('GET /feed', createFeedPage([job]));
    await pressButton('Retry');

    expect(await screen.findByText(job.title)).toBeOnTheScreen();
  });

  test('pull to refresh shows a newly published item', async () => {
    const {server} = await openFeed({
      routes: {'GET /feed': createFeedPage([news])},
    });
    await screen.findByText(news.title);
    server.on('GET /feed', createFeedPage([job, news]));

    await pullToRefresh();

    expect(await screen.findByText(job.title)).toBeOnTheScreen();
  });

  test('a failed refresh keeps the loaded items', async () => {
    const {server} = await openFeed();
    await screen.findByText(news.title);
    server.on('GET /feed', failRequest);

    await pullToRefresh();

    expect(await screen.findByText(/Could not refresh/)).toBeOnTheScreen();
    expect(screen.getByText(news.title)).toBeOnTheScreen();
  });

  test('a feed that failed to load can be retried', async () => {
    const {server} = await openFeed({routes: {'GET /feed': failRequest}});
    await screen.findByText('We couldn’t load this');
    server.on('GET /feed', createFeedPage([news]));

    await pressButton('Retry');

    expect(await screen.findByText(news.title)).toBeOnTheScreen();
  });

  test('an account that awaits approval is told so', async () => {
    await openFeed({user: createTestUser({isApprovalPending: true})});

    expect(await screen.findByText('Waiting for approval')).toBeOnTheScreen();
  });
});

describe('NEW badge', () => {
  const readItem = async item => {
    await fireEventAsync.press(await screen.findByText(item.title));
    await screen.findByText(item.body);
    await pressButton('Back');
  };

  test('is absent from an item that is over a week old', async () => {
    const oldItem = {...news, publishAt: subDays(new Date(), 8).toISOString()};
    await openFeed({routes: {'GET /feed': createFeedPage([oldItem])}});

    await screen.findByText(oldItem.title);

    expect(screen.queryByText('NEW')).not.toBeOnTheScreen();
  });

  test('is removed from the item that was opened', async () => {
    await openFeed();

    await readItem(job);

    expect(await screen.findByRole('button', {name: 'NEW'})).toHaveTextContent(
      news.title,
      {exact: false},
    );
  });

  test('stays for another user of the same phone', async () => {
    const {server, services} = await openFeed();
    await readItem(job);
    screen.unmount();

    await renderApp({server, services, user: createTestUser()});

    expect(await screen.findAllByText('NEW')).toHaveLength(2);
  });
});

describe('offline', () => {
  const openFeedThenDisconnect = async options => {
    const app = await openFeed(options);
    await waitFor(() =>
      expect(app.server.getRequests('GET /items')).not.toEqual([]),
    );
    await act(async () => app.controls.setOnline(false));
    return app;
  };

  test('the feed says when it was loaded', async () => {
    await openFeedThenDisconnect();

    expect(screen.getByText('Offline')).toBeOnTheScreen();
    expect(screen.getByText(/^Last loaded /)).toBeOnTheScreen();
  });

  test('one request prefetches all loaded items', async () => {
    const {server} = await openFeedThenDisconnect();

    expect(
      server.getRequests('GET /items').map(({query}) => query.ids),
    ).toEqual([`${news.id},${job.id}`]);
  });

  test('an item that was never opened shows its full text', async () => {
    await openFeedThenDisconnect();

    await fireEventAsync.press(screen.getByText(job.title));

    expect(await screen.findByText(job.body)).toBeOnTheScreen();
  });

  test('a category that was never opened shows its cached items', async () => {
    await openFeedThenDisconnect();

    await selectCategory('Jobs');

    expect(screen.getByText(job.title)).toBeOnTheScreen();
  });

  test('Search says that it needs a connection', async () => {
    await openFeedThenDisconnect();

    await pressButton('Search');

    expect(await screen.findByText(/needs a connection/)).toBeOnTheScreen();
  });

  test('an emergency unpins at its expiry', async () => {
    const emergency = createTestItem({
      title: 'Boil water advisory',
      isEmergency: true,
      expiresAt: new Date(Date.now() + EXPIRY_DELAY_MS).toISOString(),
    });
    await openFeedThenDisconnect({
      routes: {'GET /feed': createFeedPage([news], {pinnedItems: [emergency]})},
    });
    expect(screen.getByText(/^EMERGENCY/)).toBeOnTheScreen();

    await act(async () => jest.advanceTimersByTime(EXPIRY_DELAY_MS));

    await waitFor(() =>
      expect(screen.queryByText(/^EMERGENCY/)).not.toBeOnTheScreen(),
    );
    expect(screen.getByText(emergency.title)).toBeOnTheScreen();
  });
});
