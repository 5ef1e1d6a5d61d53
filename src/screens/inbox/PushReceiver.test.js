import {act, screen} from '@testing-library/react-native';
import {AppState} from 'react-native';
import {createFakeServer} from '../../../dev/testing/fakeServer';
import {advanceSeconds, pressButton} from '../../../dev/testing/interactions';
import {createItemRoutes, createTestItem} from '../../../dev/testing/items';
import {
  createInboxRoutes,
  createTestNotification,
} from '../../../dev/testing/notifications';
import {createTestUser, renderApp} from '../../../dev/testing/render';
import {createTestDevice} from '../../../dev/testing/testDevice';
import {displaySystemNotification} from '../../notifications/missedPushes';
import {BANNER_DURATION_MS} from './PushBanner';

const item = createTestItem({id: '1'});
const news = createTestNotification();
const emergency = createTestNotification({
  kind: 'emergency',
  title: 'Boil water advisory',
  isEmergency: true,
});

const createServer = () =>
  createFakeServer({...createItemRoutes([item]), ...createInboxRoutes([])});

const startApp = async options => {
  const user = createTestUser();
  const device = await renderApp({server: createServer(), user, ...options});
  await advanceSeconds(1);
  const {emitMessage, emitLiveEvent} = device.services.pushGateway;
  return {
    ...device,
    sendPush: push => act(async () => emitMessage(push)),
    sendLiveEvent: event => act(async () => emitLiveEvent(event)),
  };
};

const queryBanner = ({title}) =>
  screen.queryByRole('button', {name: RegExp(`^Open notification: ${title}`)});

beforeEach(() => {
  jest.useFakeTimers();
  AppState.currentState = 'active';
});

describe('in the foreground', () => {
  test('pressing the banner opens its target and marks it read', async () => {
    const {sendPush, server} = await startApp();
    await sendPush(news);

    await pressButton(/^Open notification/);

    expect(await screen.findByText(item.body)).toBeOnTheScreen();
    expect(server.getRequests('POST /notifications/read')).toMatchObject([
      {body: {ids: [news.id]}},
    ]);
  });

  test('the banner disappears by itself', async () => {
    const {sendPush} = await startApp();
    await sendPush(news);
    expect(queryBanner(news)).toBeOnTheScreen();

    await advanceSeconds(BANNER_DURATION_MS / 1000);

    expect(queryBanner(news)).not.toBeOnTheScreen();
  });

  test('an emergency outlasts the timeout and later pushes', async () => {
    const {sendPush} = await startApp();
    await sendPush(emergency);

    await sendPush(news);
    await advanceSeconds(60);

    expect(queryBanner(emergency)).toBeOnTheScreen();
  });

  test('a push that is delivered again is not shown again', async () => {
    const {sendPush} = await startApp();
    await sendPush(emergency);
    await pressButton('Dismiss notification');

    await sendPush(emergency);

    expect(queryBanner(emergency)).not.toBeOnTheScreen();
  });

  test('a push for the open screen is marked read without a banner', async () => {
    const {sendPush, server} = await startApp({route: news.route});

    await sendPush(news);

    expect(queryBanner(news)).not.toBeOnTheScreen();
    expect(server.getRequests('POST /notifications/read')).toHaveLength(1);
  });

  test('an emergency is shown when storage is full', async () => {
    const {sendPush, services} = await startApp();
    jest.spyOn(services.storage, 'setItem').mockRejectedValue(Error('ENOSPC'));

    await sendPush(emergency);

    expect(queryBanner(emergency)).toBeOnTheScreen();
  });

  test('a missed push is shown after reconnecting', async () => {
    const {sendLiveEvent, server} = await startApp();
    server.on('GET /devices/pushes', {items: [news]});

    await sendLiveEvent({type: 'connected'});

    expect(queryBanner(news)).toBeOnTheScreen();
  });

  test.each([
    {type: 'refresh', resources: ['notifications']},
    {type: 'connected'},
  ])('the Inbox fills on $type although permission is denied', async event => {
    const {sendLiveEvent, server, controls} = await startApp();
    controls.setPermission('notifications', 'denied');
    server.on('GET /notifications', {
      items: [news],
      nextCursor: null,
      unreadCount: 1,
    });

    await sendLiveEvent(event);

    expect(
      await screen.findByRole('tab', {name: 'Inbox, 1 unread'}),
    ).toBeOnTheScreen();
  });
});

describe('outside the foreground', () => {
  test('pushes go to the tray, an emergency on its own channel', async () => {
    const {sendPush, controls} = await startApp();
    controls.setPermission('notifications', 'granted');
    AppState.currentState = 'background';

    await sendPush(news);
    await sendPush(emergency);

    expect(controls.getState().notifications).toMatchObject([
      {title: news.title, channelId: 'general'},
      {title: emergency.title, channelId: 'emergency'},
    ]);
  });

  test('a press that starts the app opens its target', async () => {
    const server = createServer();
    const {services, controls} = await createTestDevice({server});
    controls.setPermission('notifications', 'granted');
    await displaySystemNotification(services, news);

    controls.pressNotification(news.id);
    await renderApp({services, server});

    expect(await screen.findByText(item.body)).toBeOnTheScreen();
  });
});
