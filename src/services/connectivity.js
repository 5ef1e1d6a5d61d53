/** Reports whether the device has a network connection, over netinfo. */
const createConnectivityService = netInfo => {
  // By default netinfo polls a Google address to test reachability. The app
  // contacts no host but its own server.
  netInfo.configure({reachabilityShouldRun: () => false});

  const subscribe = listener => {
    let wasOnline;
    return netInfo.addEventListener(({isConnected}) => {
      // `isConnected` is null while unknown, which must not block requests.
      const isOnline = isConnected !== false;
      if (isOnline !== wasOnline) {
        wasOnline = isOnline;
        listener(isOnline);
      }
    });
  };

  return {subscribe};
};

export default createConnectivityService;
