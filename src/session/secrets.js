/** Returns the JSON value that the keychain holds for `key`, or null. */
export const loadSecret = async ({secureStorage}, key) => {
  try {
    return JSON.parse(await secureStorage.getItem(key));
  } catch {
    // Android can invalidate a keystore entry. The next save replaces it.
    return null;
  }
};

export const saveSecret = ({secureStorage}, key, value) =>
  secureStorage.setItem(key, JSON.stringify(value));
