import {saveSession} from '../../src/session/sessionStorage';
import {getDeviceStorageKey} from '../../src/store/storageKeys';

/**
 * Stores what a phone holds after its first launch and, if `user` is given,
 * after that user's sign-in.
 */
export const seedDevice = async (
  services,
  {token, user, theme = 'system', textScale = 1, hasSeenWelcome = true} = {},
) => {
  await services.storage.setItem(
    getDeviceStorageKey('preferences'),
    JSON.stringify({version: 1, state: {theme, textScale, hasSeenWelcome}}),
  );
  if (user) {
    await saveSession(services, {token, user});
  }
};
