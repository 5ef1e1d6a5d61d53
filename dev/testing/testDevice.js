import {timeoutManager} from '@tanstack/react-query';
import createFakeServices from '../fakes/createFakeServices';
import {createFakeServer} from './fakeServer';
import {seedDevice} from './seedDevice';

// The garbage collection timers of react-query would keep Jest from exiting.
timeoutManager.setTimeoutProvider({
  setTimeout: (callback, delayMs) => setTimeout(callback, delayMs).unref(),
  clearTimeout: timer => clearTimeout(timer),
  setInterval: (callback, delayMs) => setInterval(callback, delayMs).unref(),
  clearInterval: timer => clearInterval(timer),
});

/**
 * Prepares a phone that talks to `server`, on which `user` (if given) is signed
 * in. Passing the `services` of an earlier phone keeps its storage.
 */
export const createTestDevice = async ({
  server = createFakeServer(),
  services: existingServices,
  user,
  isFirstLaunch = false,
} = {}) => {
  const device = existingServices
    ? {services: existingServices}
    : createFakeServices();
  const services = {...device.services, httpAdapter: server.httpAdapter};
  const isNewDevice = (await services.storage.getAllKeys()).length === 0;

  if (isNewDevice || user) {
    const token = user && server.addUser(user);
    await seedDevice(services, {token, user, hasSeenWelcome: !isFirstLaunch});
  }
  return {...device, services, server};
};
