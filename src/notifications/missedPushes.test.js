import {createTestUser} from '../../dev/testing/accounts';
import {createFakeServer} from '../../dev/testing/fakeServer';
import {createTestNotification} from '../../dev/testing/notifications';
import {createTestDevice} from '../../dev/testing/testDevice';
import {removeSession} from '../session/sessionStorage';
import {saveDevice} from './deviceStorage';
import {displayMissedPushes, fetchMissedPushes} from './missedPushes';
import {claimNewPushes} from './shownPushes';

const push = createTestNotification();

const createRegisteredDevice = async user => {
  const server = createFakeServer({'GET /devices/pushes': {items: [push]}});
  const device = await createTestDevice({server, user});
  device.controls.setPermission('notifications', 'granted');
  await saveDevice(device.services, {token: 'token', userId: user?.id ?? null});
  return device;
};

test('background fetch displays a push that a visitor missed', async () => {
  const {services, controls} = await createRegisteredDevice();

  await displayMissedPushes(services);

  expect(controls.getState().notifications).toMatchObject([
    {title: push.title, data: {route: push.route}},
  ]);
});

test('background fetch displays a push only once', async () => {
  const {services, controls} = await createRegisteredDevice(createTestUser());
  await displayMissedPushes(services);
  expect(controls.getState().notifications).toHaveLength(1);
  await services.systemNotifications.cancelAllNotifications();

  await displayMissedPushes(services);

  expect(controls.getState().notifications).toEqual([]);
});

test('background fetch without permission leaves the push for a banner', async () => {
  const {services, controls} = await createRegisteredDevice();
  controls.setPermission('notifications', 'denied');

  await displayMissedPushes(services);

  expect(await fetchMissedPushes(services)).toEqual([push]);
});

test('the token of an account that signed out is not used', async () => {
  const {services, server} = await createRegisteredDevice(createTestUser());
  await removeSession(services);

  await displayMissedPushes(services);

  expect(server.getRequests('GET /devices/pushes')).toEqual([]);
});

test('a response that arrives after sign-out is discarded', async () => {
  const {services, server} = await createRegisteredDevice(createTestUser());
  server.on('GET /devices/pushes', async () => {
    await removeSession(services);
    return {items: [push]};
  });

  expect(await fetchMissedPushes(services)).toEqual([]);
});

test('simultaneous claims of one push succeed once', async () => {
  const {services} = await createRegisteredDevice();

  const claims = await Promise.all([
    claimNewPushes(services, [push]),
    claimNewPushes(services, [push]),
  ]);

  expect(claims).toEqual([[push], []]);
});
