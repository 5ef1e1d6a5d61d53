import EventSource from 'react-native-sse';
import createServices from '../../../src/services/createServices';
import createFakeModules from '../createFakeModules';
import browserHost from './browserHost';
import openPersistentStore from './openPersistentStore';

/**
 * Returns the real services over fake modules whose data survives a page
 * reload, for the browser preview.
 */
const createBrowserServices = async ({
  config,
  initialUrl = null,
  platform = 'android',
}) => {
  const store = await openPersistentStore();
  const {modules, controls} = createFakeModules({
    platform,
    initialUrl,
    store,
    host: browserHost,
  });

  const services = createServices({
    modules: {...modules, EventSource, WebSocket},
    config,
  });

  let liveConnectionCount = 0;
  services.pushGateway.onLiveEvent(({type}) => {
    if (type === 'connected') {
      liveConnectionCount += 1;
    }
  });

  return {
    services,
    controls: {
      ...controls,
      waitForWrites: store.waitForWrites,
      getLiveConnectionCount: () => liveConnectionCount,
    },
  };
};

export default createBrowserServices;
