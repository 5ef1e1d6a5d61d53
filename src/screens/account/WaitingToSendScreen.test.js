import {act, screen} from '@testing-library/react-native';
import {
  createFakeServer,
  createHttpError,
  failWith,
} from '../../../dev/testing/fakeServer';
import {
  advanceSeconds,
  confirmDialog,
  pressButton,
  signInAs,
} from '../../../dev/testing/interactions';
import {createItemRoutes, createTestItem} from '../../../dev/testing/items';
import {createTestUser, renderApp} from '../../../dev/testing/render';

const LIKE_ROUTE = 'PUT /items/:id/like';
const TITLE = 'Elders’ lunch';
let server;
let controls;

const openLink = path =>
  act(async () => controls.openLink(`riverpost://${path}`));

const restoreConnection = async likeHandler => {
  server.on(LIKE_ROUTE, likeHandler);
  await act(async () => controls.setOnline(true));
  await advanceSeconds(1);
};

const refuseQueuedLike = () =>
  restoreConnection(failWith(createHttpError(404, 'not_found')));

beforeEach(async () => {
  jest.useFakeTimers();
  server = createFakeServer(createItemRoutes([createTestItem({title: TITLE})]));
  ({controls} = await renderApp({server, user: createTestUser()}));
  await screen.findByText(TITLE);
  await act(async () => controls.setOnline(false));
  await pressButton(`Like ${TITLE}`);
  await openLink('waiting-to-send');
});

test('a write made offline is listed as waiting', () => {
  expect(screen.getByText(TITLE)).toBeOnTheScreen();
  expect(screen.getByText('Will send when online')).toBeOnTheScreen();
});

test('the list empties after reconnecting', async () => {
  await restoreConnection({});

  expect(screen.getByText('Everything is sent')).toBeOnTheScreen();
});

test('a refused write shows its reason', async () => {
  await refuseQueuedLike();

  expect(screen.getByRole('alert')).toHaveTextContent(/no longer available/);
});

test('the More tab counts refused writes', async () => {
  await refuseQueuedLike();

  await openLink('feed');

  expect(
    await screen.findByRole('tab', {name: 'More, 1 not sent'}),
  ).toBeOnTheScreen();
});

test('Retry sends a refused write again', async () => {
  await refuseQueuedLike();
  server.on(LIKE_ROUTE, {});

  await pressButton('Retry');

  expect(await screen.findByText('Everything is sent')).toBeOnTheScreen();
  expect(server.getRequests(LIKE_ROUTE)).toHaveLength(2);
});

test('a discarded write is never sent', async () => {
  await pressButton(`Discard ${TITLE}`);
  await confirmDialog('Discard');

  await restoreConnection({});

  expect(server.getRequests(LIKE_ROUTE)).toEqual([]);
});

test('after the session expires, the next account neither sees nor sends it', async () => {
  const tom = createTestUser({email: 'tom@example.org'});
  server.addUser(tom);
  await restoreConnection(failWith(createHttpError(401, 'unauthenticated')));

  await signInAs(tom);
  await openLink('waiting-to-send');

  expect(await screen.findByText('Everything is sent')).toBeOnTheScreen();
  expect(server.getRequests(LIKE_ROUTE)).toHaveLength(1);
});
