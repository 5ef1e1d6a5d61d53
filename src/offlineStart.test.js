import {fireEventAsync, screen} from '@testing-library/react-native';
import {
  createFakeServer,
  exceedTimeout,
  withholdResponse,
} from '../dev/testing/fakeServer';
import {
  createTestSubmission,
  renderForm,
  TEST_FORM,
} from '../dev/testing/forms';
import {advanceSeconds, pressButton} from '../dev/testing/interactions';
import {
  createFeedPage,
  createItemRoutes,
  createTestItem,
} from '../dev/testing/items';
import {
  createInboxRoutes,
  createTestNotification,
} from '../dev/testing/notifications';
import {renderApp} from '../dev/testing/render';

const ANY_ROUTE = '.*';

const feedItem = createTestItem({title: 'New clinic hours'});
const likedItem = createTestItem({
  title: 'Canning workshop',
  body: 'Bring your own jars.',
  liked: true,
});
const inboxEntry = createTestNotification({title: 'Support replied'});

/** Returns a phone on which a member has opened only the feed, and quit. */
const createUsedDevice = async () => {
  const device = await renderForm({
    route: '/feed',
    submissions: [createTestSubmission({answers: {nights: '4'}})],
    handlers: {
      ...createItemRoutes([feedItem, likedItem]),
      ...createInboxRoutes([inboxEntry]),
      'GET /feed': createFeedPage([feedItem]),
    },
  });
  await screen.findByText(feedItem.title);
  // The first interval renders the prefetches, and the second stores them.
  await advanceSeconds(2);
  await advanceSeconds(2);
  await screen.unmountAsync();
  return device;
};

const selectTab = async name =>
  fireEventAsync.press(await screen.findByRole('tab', {name}));

const pressText = async text =>
  fireEventAsync.press(await screen.findByText(text));

beforeEach(() => jest.useFakeTimers());

describe('after a start without a network', () => {
  beforeEach(async () => {
    const {services, controls} = await createUsedDevice();
    controls.setOnline(false);
    await renderApp({services});
  });

  test('a feed item shows its full text', async () => {
    await pressText(feedItem.title);

    expect(await screen.findByText(feedItem.body)).toBeOnTheScreen();
  });

  test('a liked item that has left the feed shows its full text', async () => {
    await selectTab('Liked');
    await pressText(likedItem.title);

    expect(await screen.findByText(likedItem.body)).toBeOnTheScreen();
  });

  test('the Inbox lists its entries', async () => {
    await selectTab(/Inbox/);

    expect(await screen.findByText(inboxEntry.title)).toBeOnTheScreen();
  });

  test('a blank form opens', async () => {
    await selectTab('Forms');
    await pressText(TEST_FORM.title);

    expect(await screen.findByLabelText('Nights away')).toHaveDisplayValue('');
  });

  test('a draft from the account opens with its answers', async () => {
    await selectTab('Forms');
    await selectTab(/Drafts/);
    await pressText(TEST_FORM.title);

    expect(await screen.findByLabelText('Nights away')).toHaveDisplayValue('4');
  });
});

test('the cached feed shows before any response', async () => {
  const {services} = await createUsedDevice();
  const server = createFakeServer({[ANY_ROUTE]: withholdResponse});

  await renderApp({services, server});

  expect(screen.getByText(feedItem.title)).toBeOnTheScreen();
});

describe('with a server that is slower than the timeout', () => {
  beforeEach(async () => {
    const {services} = await createUsedDevice();
    const server = createFakeServer({[ANY_ROUTE]: exceedTimeout});
    await renderApp({services, server});
  });

  test('the app is still online after 14 seconds', async () => {
    await advanceSeconds(14);

    expect(screen.queryByText('Offline')).not.toBeOnTheScreen();
  });

  test('after 15 seconds the app is offline and keeps the cached feed', async () => {
    await advanceSeconds(15);

    expect(screen.getByText('Offline')).toBeOnTheScreen();
    expect(screen.getByText(feedItem.title)).toBeOnTheScreen();
  });

  test('a like stays queued', async () => {
    await pressButton(`Like ${feedItem.title}`);

    await advanceSeconds(15);

    expect(screen.getByText('Will send when online')).toBeOnTheScreen();
  });
});
