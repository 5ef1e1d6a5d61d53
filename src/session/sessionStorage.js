import {getDeviceStorageKey} from '../store/storageKeys';

const TOKEN_KEY = 'sessionToken';
const USER_KEY = getDeviceStorageKey('sessionUser');

/**
 * Returns the stored `{token, user}`, or null. The user is stored too, so the
 * app starts without waiting for the server.
 */
export const loadSession = async ({storage, secureStorage}) => {
  try {
    const [token, userText] = await Promise.all([
      secureStorage.getItem(TOKEN_KEY),
      storage.getItem(USER_KEY),
    ]);
    return token && userText ? {token, user: JSON.parse(userText)} : null;
  } catch {
    // Android can invalidate a keystore entry. Signing in again replaces it.
    return null;
  }
};

export const saveSessionUser = ({storage}, user) =>
  storage.setItem(USER_KEY, JSON.stringify(user));

/** An interruption at any step never pairs a token with another user. */
export const saveSession = async (services, {token, user}) => {
  await services.storage.removeItem(USER_KEY);
  await services.secureStorage.setItem(TOKEN_KEY, token);
  await saveSessionUser(services, user);
};

export const removeSession = ({storage, secureStorage}) =>
  Promise.all([
    storage.removeItem(USER_KEY),
    secureStorage.removeItem(TOKEN_KEY),
  ]);
