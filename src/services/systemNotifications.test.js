import createFakeServices from '../../dev/fakes/createFakeServices';

const NOTIFICATION = {
  id: '1',
  title: 'Support replied',
  body: 'Tap to read',
  data: {route: '/tickets/1'},
};

const displayNotification = async (overrides, permission = 'granted') => {
  const {services, controls, modules} = createFakeServices();
  const {systemNotifications} = services;
  controls.setPermission('notifications', permission);
  await systemNotifications.displayNotification({
    ...NOTIFICATION,
    ...overrides,
  });
  return {systemNotifications, controls, notifee: modules.notifyKit.default};
};

const flushPromises = () => new Promise(setImmediate);

test('reading the permission does not prompt', async () => {
  const {systemNotifications} = createFakeServices().services;

  expect(await systemNotifications.getPermission()).toBe('undetermined');
});

test.each(['granted', 'denied'])(
  'the answer %s to the prompt is returned',
  async answer => {
    const {services, controls} = createFakeServices();
    controls.setPromptResponse('notifications', answer);

    expect(await services.systemNotifications.requestPermission()).toBe(answer);
  },
);

test.each([
  [false, 'general'],
  [true, 'emergency'],
])('isEmergency %s selects the %s channel', async (isEmergency, channelId) => {
  const {controls} = await displayNotification({isEmergency});

  expect(controls.getState().notifications).toEqual([
    {...NOTIFICATION, channelId},
  ]);
});

test('only the emergency channel has high importance', async () => {
  const {services, controls, modules} = createFakeServices();
  const {default: notifee, AndroidImportance} = modules.notifyKit;
  const createChannels = jest.spyOn(notifee, 'createChannels');
  controls.setPermission('notifications', 'granted');

  await services.systemNotifications.displayNotification(NOTIFICATION);

  expect(createChannels.mock.lastCall[0]).toMatchObject([
    {id: 'general', importance: AndroidImportance.DEFAULT},
    {id: 'emergency', importance: AndroidImportance.HIGH},
  ]);
});

test('markup in a title is displayed as text', async () => {
  const title = 'Ages <12 & <b>Elders</b> &lt;';

  const {controls} = await displayNotification({title});

  expect(controls.getState().notifications).toMatchObject([{title}]);
});

test('nothing is displayed without permission', async () => {
  const {controls} = await displayNotification({}, 'denied');

  expect(controls.getState().notifications).toEqual([]);
});

test('cancelling removes displayed notifications', async () => {
  const {systemNotifications, controls} = await displayNotification();

  await systemNotifications.cancelAllNotifications();

  expect(controls.getState().notifications).toEqual([]);
});

test('a press delivers the data of the notification', async () => {
  const {systemNotifications, controls} = await displayNotification();
  const listener = jest.fn();
  systemNotifications.subscribeToPresses(listener);

  controls.pressNotification(NOTIFICATION.id);

  expect(listener.mock.calls).toEqual([[NOTIFICATION.data]]);
});

test('a press that starts the app is delivered once', async () => {
  const {systemNotifications, controls} = await displayNotification();
  const listener = jest.fn();
  controls.pressNotification(NOTIFICATION.id);

  systemNotifications.subscribeToPresses(listener);
  await flushPromises();

  expect(listener.mock.calls).toEqual([[NOTIFICATION.data]]);
});

test('an initial notification without a press event is delivered', async () => {
  const {systemNotifications, notifee} = await displayNotification();
  const listener = jest.fn();
  notifee.getInitialNotification = async () => ({notification: NOTIFICATION});

  systemNotifications.subscribeToPresses(listener);
  await flushPromises();

  expect(listener.mock.calls).toEqual([[NOTIFICATION.data]]);
});

test('a delivered press is not repeated to a later subscriber', async () => {
  const {systemNotifications, controls} = await displayNotification();
  const laterListener = jest.fn();
  controls.pressNotification(NOTIFICATION.id);
  const unsubscribe = systemNotifications.subscribeToPresses(() => {});
  unsubscribe();

  systemNotifications.subscribeToPresses(laterListener);
  await flushPromises();

  expect(laterListener).not.toHaveBeenCalled();
});
