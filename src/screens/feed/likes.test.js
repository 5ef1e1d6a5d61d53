import {
  act,
  fireEventAsync,
  screen,
  waitFor,
} from '@testing-library/react-native';
import {
  createFakeServer,
  createHttpError,
} from '../../../dev/testing/fakeServer';
import {pressButton} from '../../../dev/testing/interactions';
import {
  createFeedPage,
  createItemRoutes,
  createTestItem,
} from '../../../dev/testing/items';
import {createTestUser, renderApp} from '../../../dev/testing/render';

const item = createTestItem({title: 'Elders lunch'});

const openFeed = async (items = [item]) => {
  const app = await renderApp({
    server: createFakeServer(createItemRoutes(items)),
    user: createTestUser(),
  });
  await waitFor(() =>
    expect(app.server.getRequests('GET /likes')).toHaveLength(1),
  );
  return app;
};

const findButton = name => screen.findByRole('button', {name});
const openLikedTab = () =>
  fireEventAsync.press(screen.getByRole('tab', {name: 'Liked'}));
const waitForLikeRequests = (server, expectedCount) =>
  waitFor(() =>
    expect(server.getRequests('PUT /items/:id/like')).toHaveLength(
      expectedCount,
    ),
  );

const refuseLikes = server =>
  server.on('PUT /items/:id/like', () => {
    throw createHttpError(404, 'not_found');
  });

beforeEach(() => jest.useFakeTimers());

test('a visitor is asked to sign in before liking', async () => {
  await renderApp({server: createFakeServer(createItemRoutes([item]))});

  await pressButton('Like Elders lunch');

  expect(
    await screen.findByText(/Sign in to like this post/),
  ).toBeOnTheScreen();
});

test('an offline like is listed in the Liked tab as waiting', async () => {
  const {controls} = await openFeed();
  await act(async () => controls.setOnline(false));

  await pressButton('Like Elders lunch');
  await openLikedTab();

  expect(await screen.findByText('Will send when online')).toBeOnTheScreen();
  expect(screen.getByText(item.title)).toBeOnTheScreen();
});

test('an offline unlike removes the item from the Liked tab', async () => {
  const {controls} = await openFeed([{...item, liked: true}]);
  await act(async () => controls.setOnline(false));
  await openLikedTab();

  await pressButton('Unlike Elders lunch');

  expect(
    await screen.findByText('Tap the heart on a post to keep it here'),
  ).toBeOnTheScreen();
});

test('only the last of several offline toggles is sent', async () => {
  const {controls, server} = await openFeed();
  await act(async () => controls.setOnline(false));
  await pressButton('Like Elders lunch');
  await pressButton('Unlike Elders lunch');
  await pressButton('Like Elders lunch');
  await findButton('Unlike Elders lunch');

  await act(async () => controls.setOnline(true));

  await waitForLikeRequests(server, 1);
  expect(server.getRequests('DELETE /items/:id/like')).toEqual([]);
});

test('a refused like leaves the item not liked', async () => {
  const {server} = await openFeed();
  refuseLikes(server);

  await pressButton('Like Elders lunch');

  await findButton(/^Retry/);
  expect(await findButton('Like Elders lunch')).toBeOnTheScreen();
});

test('Retry sends a refused like again', async () => {
  const {server} = await openFeed();
  refuseLikes(server);
  await pressButton('Like Elders lunch');
  await findButton(/^Retry/);
  server.on('PUT /items/:id/like', {});

  await pressButton(/^Retry/);

  await waitForLikeRequests(server, 2);
  expect(await findButton('Unlike Elders lunch')).toBeOnTheScreen();
});

test('a feed response that was read before a like does not undo it', async () => {
  const {server} = await openFeed();
  let sendStaleResponse;
  server.on(
    'GET /feed',
    () => new Promise(resolve => (sendStaleResponse = resolve)),
  );
  await fireEventAsync.press(screen.getByRole('radio', {name: 'News'}));
  await waitFor(() => expect(sendStaleResponse).toBeDefined());
  server.on('GET /feed', createFeedPage([{...item, liked: true}]));
  await pressButton('Like Elders lunch');
  await waitFor(() => expect(server.getRequests('GET /feed')).toHaveLength(3));

  await act(async () => sendStaleResponse(createFeedPage([item])));

  expect(await findButton('Unlike Elders lunch')).toBeOnTheScreen();
});

describe('with 1,000 loaded items', () => {
  const items = Array.from({length: 1000}, (_, index) =>
    createTestItem({title: `Post ${index}`, publishAt: item.publishAt}),
  );
  const getTitleElements = () => screen.getAllByText(/^Post \d+$/);

  test('only the cards near the viewport are mounted', async () => {
    await openFeed(items);

    expect(getTitleElements().length).toBeLessThanOrEqual(50);
  });

  test('a like re-renders one card', async () => {
    const {server} = await openFeed(items);
    // An element receives a new props object whenever its parent renders.
    const initialProps = new Set(getTitleElements().map(({props}) => props));

    await pressButton('Like Post 3');
    await waitForLikeRequests(server, 1);
    await act(async () => jest.advanceTimersByTime(1000));

    const renderedTitles = getTitleElements()
      .filter(({props}) => !initialProps.has(props))
      .map(({props}) => props.children);
    expect(renderedTitles).toEqual(['Post 3']);
  });
});
