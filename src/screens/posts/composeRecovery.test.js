import {screen} from '@testing-library/react-native';
import {createHttpError} from '../../../dev/testing/fakeServer';
import {
  advanceSeconds,
  confirmDialog,
  fillField,
  pressButton,
} from '../../../dev/testing/interactions';
import {
  createPostServer,
  createTestAdminItem,
  renderAsAdmin,
} from '../../../dev/testing/posts';
import {renderApp} from '../../../dev/testing/render';

beforeEach(() => jest.useFakeTimers());
afterEach(() => jest.useRealTimers());

const restartApp = async ({services, server}, route) => {
  await advanceSeconds(1);
  screen.unmount();
  await renderApp({services, server, route});
};

const failRoute = (server, route, status, code) =>
  server.on(route, () => {
    throw createHttpError(status, code);
  });

const listIdempotencyKeys = (server, route) =>
  server.getRequests(route).map(request => request.headers['Idempotency-Key']);

describe('autosave', () => {
  test('restores the text after a restart', async () => {
    const device = await renderAsAdmin('/admin/compose');
    await fillField('Message', 'Lunch is on Friday.');

    await restartApp(device, '/admin/compose');

    expect(await screen.findByLabelText('Message')).toHaveDisplayValue(
      'Lunch is on Friday.',
    );
  });

  test('is cleared by publishing', async () => {
    const device = await renderAsAdmin('/admin/compose');
    await fillField('Title', 'Elders’ lunch');
    await pressButton('Publish');

    await restartApp(device, '/admin/compose');

    expect(await screen.findByLabelText('Title')).toHaveDisplayValue('');
  });

  test('is cleared by Start over', async () => {
    const device = await renderAsAdmin('/admin/compose');
    await fillField('Title', 'Elders’ lunch');
    await restartApp(device, '/admin/compose');

    await pressButton('Start over');
    await confirmDialog('Discard');

    expect(screen.getByLabelText('Title')).toHaveDisplayValue('');
  });

  test('keeps an unfinished post out of a new alert', async () => {
    const device = await renderAsAdmin('/admin/compose');
    await fillField('Title', 'Elders’ lunch');

    await restartApp(device, '/admin/compose?isEmergency=true');

    expect(await screen.findByLabelText('Title')).toHaveDisplayValue('');
  });

  test('warns when the post has changed since the edit began', async () => {
    const item = createTestAdminItem();
    const route = `/admin/compose?itemId=${item.id}`;
    const device = await renderAsAdmin(route, createPostServer([item]));
    await fillField('Title', 'Corrected hours');
    device.server.on('GET /admin/items/:id', {
      ...item,
      updatedAt: '2027-02-01T00:00:00Z',
    });

    await restartApp(device, route);

    expect(
      await screen.findByText(/changed after you started editing/),
    ).toBeOnTheScreen();
  });
});

describe('after a failed request', () => {
  const failToPublish = async () => {
    const {server} = await renderAsAdmin('/admin/compose');
    failRoute(server, 'POST /admin/items', 502);
    await fillField('Title', 'Elders’ lunch');
    await pressButton('Publish');
    await screen.findByText(/having trouble/);
    return server;
  };

  test('publishing again reuses the idempotency key', async () => {
    const server = await failToPublish();

    await pressButton('Publish');
    await advanceSeconds(1);

    const {id} = server.getRequests('POST /admin/items')[0].body;
    expect(listIdempotencyKeys(server, 'POST /admin/items')).toEqual([id, id]);
  });

  test('a correction updates the post that the server did store', async () => {
    const server = await failToPublish();
    failRoute(server, 'POST /admin/items', 409, 'idempotency_key_reused');
    await fillField('Title', 'Elders’ lunch on Friday');

    await pressButton('Publish');

    await screen.findByText('Post published');
    const {id} = server.getRequests('POST /admin/items')[0].body;
    expect(server.getRequests('PUT /admin/items/:id')).toMatchObject([
      {params: {id}, body: {title: 'Elders’ lunch on Friday'}},
    ]);
  });

  test('an edit replaces a newer version only after a warning', async () => {
    const item = createTestAdminItem();
    const newerItem = {...item, updatedAt: '2027-02-01T00:00:00Z'};
    const {server} = await renderAsAdmin(
      `/admin/compose?itemId=${item.id}`,
      createPostServer([item]),
    );
    await fillField('Title', 'Corrected hours');
    server.on('GET /admin/items/:id', newerItem);
    failRoute(server, 'PUT /admin/items/:id', 409, 'item_changed');
    await pressButton('Save changes');
    await screen.findByText(/changed after you started editing/);

    await pressButton('Save changes');
    await advanceSeconds(1);

    expect(server.getRequests('PUT /admin/items/:id')).toMatchObject([
      {body: {baseUpdatedAt: item.updatedAt}},
      {body: {baseUpdatedAt: newerItem.updatedAt}},
    ]);
  });

  test('saving the same edit again reuses the idempotency key', async () => {
    const item = createTestAdminItem();
    const {server} = await renderAsAdmin(
      `/admin/compose?itemId=${item.id}`,
      createPostServer([item]),
    );
    failRoute(server, 'PUT /admin/items/:id', 502);
    await pressButton('Save changes');
    await screen.findByText(/having trouble/);

    await pressButton('Save changes');
    await advanceSeconds(1);

    const keys = listIdempotencyKeys(server, 'PUT /admin/items/:id');
    expect(keys).toEqual([expect.any(String), keys[0]]);
  });
});
