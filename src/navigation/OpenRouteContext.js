import {createContext, useContext, useEffect, useState} from 'react';
import {useServices} from '../context/ServicesContext';

const OpenRouteContext = createContext(null);
const PendingRouteContext = createContext(null);
export const IsRouteOpenContext = createContext(null);

/**
 * Holds the route that a link or a notification asked for until a navigator is
 * ready for it, which on a cold start is later than the request.
 */
export const OpenRouteProvider = ({children}) => {
  const {links} = useServices();
  const [pendingRoute, setPendingRoute] = useState(null);

  useEffect(() => {
    links.getInitialUrl().then(url => setPendingRoute(route => route ?? url));
    return links.subscribe(setPendingRoute);
  }, [links]);

  return (
    <OpenRouteContext value={setPendingRoute}>
      <PendingRouteContext value={pendingRoute}>{children}</PendingRouteContext>
    </OpenRouteContext>
  );
};

/** Returns `openRoute(route)`, which takes "/tickets/12" or a riverpost:// URL. */
export const useOpenRoute = () => useContext(OpenRouteContext);

/** Returns `isRouteOpen(route)`. Only children of RootNavigator have it. */
export const useIsRouteOpen = () => useContext(IsRouteOpenContext);

/** Calls `navigateToRoute` once for each requested route, when `isReady`. */
export const usePendingRoute = (navigateToRoute, isReady) => {
  const pendingRoute = useContext(PendingRouteContext);
  const setPendingRoute = useContext(OpenRouteContext);

  useEffect(() => {
    if (isReady && pendingRoute) {
      setPendingRoute(null);
      navigateToRoute(pendingRoute);
    }
  }, [isReady, pendingRoute, setPendingRoute, navigateToRoute]);
};
