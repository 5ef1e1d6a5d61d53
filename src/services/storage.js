const DATABASE_NAME = 'riverpost';

/** Key-value storage for strings, over async-storage. */
const createStorageService = asyncStorage => {
  const database = asyncStorage.createAsyncStorage(DATABASE_NAME);

  return {
    getItem: key => database.getItem(key),
    setItem: (key, value) => database.setItem(key, value),
    removeItem: key => database.removeItem(key),
    getAllKeys: () => database.getAllKeys(),
  };
};

export default createStorageService;
