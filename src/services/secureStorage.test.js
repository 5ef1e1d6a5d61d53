import createFakeServices from '../../dev/fakes/createFakeServices';
import createSecureStorageService from './secureStorage';

test('a stored secret is read back', async () => {
  const {secureStorage} = createFakeServices().services;

  await secureStorage.setItem('sessionToken', 'secret');

  expect(await secureStorage.getItem('sessionToken')).toBe('secret');
});

test('a removed secret is deleted from the keychain', async () => {
  const {services, modules} = createFakeServices();
  await services.secureStorage.setItem('sessionToken', 'secret');

  await services.secureStorage.removeItem('sessionToken');

  expect(
    await modules.keychain.getGenericPassword({service: 'sessionToken'}),
  ).toBe(false);
});

test('a secret is removed even if the index cannot be written', async () => {
  const {keychain, asyncStorage} = createFakeServices().modules;
  const keyIndex = {
    ...asyncStorage.createAsyncStorage('index'),
    removeItem: () => Promise.reject(new Error('disk is full')),
  };
  const secureStorage = createSecureStorageService({
    keychain,
    asyncStorage: {createAsyncStorage: () => keyIndex},
  });
  await secureStorage.setItem('sessionToken', 'secret');

  await expect(secureStorage.removeItem('sessionToken')).rejects.toThrow(
    'disk is full',
  );

  expect(await secureStorage.getItem('sessionToken')).toBeNull();
});

test('a secret stays on the device and is readable while it is locked', async () => {
  const {services, modules} = createFakeServices();

  await services.secureStorage.setItem('sessionToken', 'secret');

  expect(
    await modules.keychain.getGenericPassword({service: 'sessionToken'}),
  ).toMatchObject({
    accessible: 'AccessibleAfterFirstUnlockThisDeviceOnly',
    storage: 'KeystoreAESGCM_NoAuth',
  });
});

test('a keychain entry from before a reinstall is ignored', async () => {
  const firstInstall = createFakeServices();
  await firstInstall.services.secureStorage.setItem('sessionToken', 'secret');

  const secureStorage = createSecureStorageService({
    keychain: firstInstall.modules.keychain,
    asyncStorage: createFakeServices().modules.asyncStorage,
  });

  expect(await secureStorage.getItem('sessionToken')).toBeNull();
});

test('ordinary storage does not list secrets', async () => {
  const {secureStorage, storage} = createFakeServices().services;

  await secureStorage.setItem('sessionToken', 'secret');
  await storage.setItem('theme', 'dark');

  expect(await storage.getAllKeys()).toEqual(['theme']);
});
