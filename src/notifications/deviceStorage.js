import {loadSecret, saveSecret} from '../session/secrets';
import {loadSession} from '../session/sessionStorage';

const DEVICE_KEY = 'device';

/** Returns the stored `{token, userId}`, or null. A visitor's `userId` is null. */
export const loadDevice = services => loadSecret(services, DEVICE_KEY);

export const saveDevice = (services, {token, userId}) =>
  saveSecret(services, DEVICE_KEY, {token, userId});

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
