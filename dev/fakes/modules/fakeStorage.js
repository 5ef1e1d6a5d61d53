/** Fake of @react-native-async-storage/async-storage. */
export const createFakeAsyncStorage = ({store}) => ({
  createAsyncStorage: databaseName => {
    const prefix = `database:${databaseName}:`;
    return {
      getItem: async key => store.get(prefix + key) ?? null,
      setItem: async (key, value) => {
        if (typeof value !== 'string') {
          throw new TypeError(`value of key "${key}" is not a string`);
        }
        await store.set(prefix + key, value);
      },
      removeItem: async key => {
        await store.delete(prefix + key);
      },
      getAllKeys: async () =>
        [...store.keys()]
          .filter(key => key.startsWith(prefix))
          .map(key => key.slice(prefix.length)),
    };
  },
});

/** Fake of react-native-keychain. A missing entry is `false`. */
export const createFakeKeychain = ({store}) => ({
  ACCESSIBLE: {
    AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY:
      'AccessibleAfterFirstUnlockThisDeviceOnly',
  },
  STORAGE_TYPE: {AES_GCM_NO_AUTH: 'KeystoreAESGCM_NoAuth'},
  getGenericPassword: async ({service}) =>
    store.get(`keychain:${service}`) ?? false,
  setGenericPassword: async (username, password, options) => {
    const credentials = {...options, username, password};
    await store.set(`keychain:${options.service}`, credentials);
  },
  resetGenericPassword: async ({service}) => {
    await store.delete(`keychain:${service}`);
  },
});
