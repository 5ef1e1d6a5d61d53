import {useCallback} from 'react';
import {createLinkAction, isSameRoute, resolveLink} from './linking';
import {usePendingRoute} from './OpenRouteContext';

/**
 * Navigates to each link that is opened. Returns a function that tells whether
 * a link's screen is the one being displayed.
 */
export const useLinkNavigation = ({navigationRef, routes, isReady}) => {
  const isRouteOpen = useCallback(
    link => {
      const target = resolveLink(link, routes);
      return (
        target !== null &&
        isSameRoute(target, navigationRef.current?.getCurrentRoute())
      );
    },
    [navigationRef, routes],
  );

  const navigateToLink = useCallback(
    link => {
      const target = resolveLink(link, routes);
      if (target && !isRouteOpen(link)) {
        navigationRef.dispatch(createLinkAction(target));
      }
    },
    [navigationRef, routes, isRouteOpen],
  );
  usePendingRoute(navigateToLink, isReady);

  return isRouteOpen;
};
