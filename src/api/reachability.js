import {getBackoffDelayMs} from '../utils/backoff';
import {createApiClient} from './client';

const MAX_PROBE_DELAY_MS = 30_000;

/**
 * Decides whether the app is online: the device has a network and the server
 * answers. One bar of signal counts as a network, so a request that gets no
 * response marks the app offline until a probe or another request gets one.
 */
export const createReachability = services => {
  const probeClient = createApiClient({services});
  let hasNetwork = true;
  let isServerReachable = true;
  let probeCount = 0;
  let probeTimer;
  let listener = null;

  const setServerReachable = isReachable => {
    isServerReachable = isReachable;
    clearTimeout(probeTimer);
    if (listener && hasNetwork && !isReachable) {
      probeCount += 1;
      const delayMs = getBackoffDelayMs(probeCount, MAX_PROBE_DELAY_MS);
      probeTimer = setTimeout(probeServer, delayMs);
    }
    listener?.(hasNetwork && isReachable);
  };

  // A successful probe keeps `probeCount`, so a connection that carries probes
  // but no real request still backs off.
  const probeServer = () =>
    probeClient.get('/healthz').then(
      () => setServerReachable(true),
      () => setServerReachable(isServerReachable),
    );

  const resetBackoff = () => {
    probeCount = 0;
    setServerReachable(true);
  };

  const handleConnectivityChange = isConnected => {
    hasNetwork = isConnected;
    resetBackoff();
  };

  return {
    hasNetwork: () => hasNetwork,

    recordResponse: resetBackoff,

    recordNetworkError: () => {
      if (isServerReachable) {
        setServerReachable(false);
      }
    },

    /** Calls `onChange(isOnline)` until the returned function is called. */
    startMonitoring: onChange => {
      listener = onChange;
      resetBackoff();
      const unsubscribe = services.connectivity.subscribe(
        handleConnectivityChange,
      );
      return () => {
        listener = null;
        clearTimeout(probeTimer);
        unsubscribe();
      };
    },
  };
};
