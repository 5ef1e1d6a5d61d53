const INDEX_DATABASE_NAME = 'keychain-index';

/** Key-value storage for secrets, over the keychain. */
const createSecureStorageService = ({keychain, asyncStorage}) => {
  // The iOS keychain outlives an uninstall and this index does not, so a
  // reinstalled app cannot resume the previous user's session.
  const keyIndex = asyncStorage.createAsyncStorage(INDEX_DATABASE_NAME);

  const getItem = async key => {
    if ((await keyIndex.getItem(key)) === null) {
      return null;
    }
    const credentials = await keychain.getGenericPassword({service: key});
    return credentials ? credentials.password : null;
  };

  const setItem = async (key, value) => {
    await keychain.setGenericPassword(key, value, {
      service: key,
      // Background fetch reads the session token while the screen is locked.
      accessible: keychain.ACCESSIBLE.AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY,
      storage: keychain.STORAGE_TYPE.AES_GCM_NO_AUTH,
    });
    await keyIndex.setItem(key, 'true');
  };

  // Either removal hides the secret from getItem, so one runs even if the
  // other fails.
  const removeItem = async key => {
    await Promise.all([
      keychain.resetGenericPassword({service: key}),
      keyIndex.removeItem(key),
    ]);
  };

  return {getItem, setItem, removeItem};
};

export default createSecureStorageService;
