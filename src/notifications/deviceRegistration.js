import {registerDevice, unregisterDevice} from '../api/devices';
import {subscribeToResume} from '../runtime/appLifecycle';
import {getBackoffDelayMs} from '../utils/backoff';
import {loadDevice, saveDevice} from './deviceStorage';

const MAX_RETRY_DELAY_MS = 60_000;

/**
 * Keeps this phone registered for `userId` (null for a visitor), with the
 * server and with the push gateway, from the first `setTopics` until `stop`.
 */
export const startDeviceRegistration = ({services, client, userId}) => {
  const {pushGateway} = services;
  const platform = services.device.getPlatform();
  let requestedTopics = null;
  let savedTopics = null;
  let token = null;
  let isSaving = false;
  let isStopped = false;
  let failureCount = 0;
  let retryTimer;

  // Each account gets a new token, so a push that is already addressed to the
  // previous account's token cannot reach the next person.
  const takeReusableToken = async () => {
    const storedDevice = await loadDevice(services);
    if (storedDevice && storedDevice.userId !== userId) {
      await unregisterDevice(client, storedDevice.token);
      return undefined;
    }
    return storedDevice?.token;
  };

  const saveRegistration = async topics => {
    const reusableToken = await takeReusableToken();
    if (isStopped) {
      return;
    }
    const device = {token: reusableToken, platform, topics};
    token = (await registerDevice(client, device)).token;
    if (!isStopped) {
      await saveDevice(services, {token, userId});
      savedTopics = topics;
    }
  };

  const scheduleRetry = () => {
    failureCount += 1;
    const delayMs = getBackoffDelayMs(failureCount, MAX_RETRY_DELAY_MS);
    retryTimer = setTimeout(syncRegistration, delayMs);
  };

  // One request at a time, so the server ends with the latest topics.
  const syncRegistration = async () => {
    if (isSaving) {
      return;
    }
    isSaving = true;
    clearTimeout(retryTimer);
    try {
      while (!isStopped && savedTopics !== requestedTopics) {
        await saveRegistration(requestedTopics);
      }
      if (!isStopped) {
        failureCount = 0;
        pushGateway.register(token, platform, savedTopics);
      }
    } catch {
      if (!isStopped) {
        scheduleRetry();
      }
    } finally {
      isSaving = false;
    }
  };

  const unsubscribeFromResume = subscribeToResume(syncRegistration);
  const rejections = pushGateway.onLiveEvent(({type}) => {
    // If the session was revoked, this request gets the 401 that signs out.
    if (type === 'rejected') {
      savedTopics = null;
      syncRegistration();
    }
  });

  return {
    setTopics: topics => {
      requestedTopics = topics;
      syncRegistration();
    },
    stop: () => {
      isStopped = true;
      clearTimeout(retryTimer);
      unsubscribeFromResume();
      rejections.unsubscribe();
      if (token) {
        pushGateway.unregister(token);
      }
    },
  };
};
