import {loadSession} from '../session/sessionStorage';

const DEVICE_KEY = 'device';

/** Returns the stored `{token, userId}`, or null. A visitor's `userId` is null. */
export const loadDevice = async ({secureStorage}) => {
  try {
    return JSON.parse(await secureStorage.getItem(DEVICE_KEY));
  } catch {
    // Android can invalidate a keystore entry. Registering again replaces it.
    return null;
  }
};

export const saveDevice = ({secureStorage}, {token, userId}) =>
  secureStorage.setItem(DEVICE_KEY, JSON.stringify({token, userId}));

/**
 * Returns the stored token, or null if it belongs to another account than the
 * current one, as it does after signing out offline.
 */
export const loadCurrentDeviceToken = async services => {
  const [device, session] = await Promise.all([
    loadDevice(services),
    loadSession(services),
  ]);
  const currentUserId = session?.user.id ?? null;
  return device?.userId === currentUserId ? device.token : null;
};
