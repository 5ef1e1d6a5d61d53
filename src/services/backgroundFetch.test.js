import createFakeServices from '../../dev/fakes/createFakeServices';

test('a fetch event runs the registered task', async () => {
  const {services, controls} = createFakeServices();
  const task = jest.fn();
  await services.backgroundFetch.registerTask(task);

  await controls.runBackgroundFetch();

  expect(task).toHaveBeenCalledTimes(1);
});

test('a task that fails is still finished', async () => {
  const {services, controls, modules} = createFakeServices();
  const finish = jest.spyOn(modules.backgroundFetch, 'finish');
  await services.backgroundFetch.registerTask(() =>
    Promise.reject(new Error('offline')),
  );

  await expect(controls.runBackgroundFetch()).rejects.toThrow('offline');

  expect(finish).toHaveBeenCalledTimes(1);
});

test('a headless timeout event finishes without running the task', async () => {
  const {services, modules} = createFakeServices();
  const register = jest.spyOn(modules.backgroundFetch, 'registerHeadlessTask');
  const finish = jest.spyOn(modules.backgroundFetch, 'finish');
  const task = jest.fn();
  await services.backgroundFetch.registerTask(task);
  const [runHeadlessTask] = register.mock.lastCall;

  await runHeadlessTask({taskId: 'fetch', timeout: true});

  expect(finish).toHaveBeenCalledWith('fetch');
  expect(task).not.toHaveBeenCalled();
});

test('registering succeeds when background refresh is turned off', async () => {
  const {services, modules} = createFakeServices();
  const deniedStatus = 1;
  modules.backgroundFetch.status = async () => deniedStatus;
  modules.backgroundFetch.configure = () => Promise.reject(new Error('1'));

  await expect(
    services.backgroundFetch.registerTask(jest.fn()),
  ).resolves.toBeUndefined();
});
