import {useCallback, useEffect, useState} from 'react';
import {AppState} from 'react-native';
import {Subscription} from 'rxjs';
import {useServices} from '../context/ServicesContext';
import {useIsRouteOpen} from '../navigation/OpenRouteContext';
import {
  displaySystemNotification,
  fetchMissedPushes,
} from '../notifications/missedPushes';
import {claimNewPushes} from '../notifications/shownPushes';
import {runBestEffort} from '../utils/bestEffort';
import {useMarkNotificationRead} from './useNotifications';

const selectBannerPush = (currentPush, newPush) =>
  currentPush?.isEmergency && !newPush.isEmergency ? currentPush : newPush;

/**
 * Receives live pushes, and missed ones after each reconnect. In the background
 * they go to the system tray; in the foreground one becomes `bannerPush`,
 * unless its screen is already open.
 */
export const useIncomingPush = () => {
  const services = useServices();
  const isRouteOpen = useIsRouteOpen();
  const markRead = useMarkNotificationRead();
  const [bannerPush, setBannerPush] = useState(null);
  const dismissBanner = useCallback(() => setBannerPush(null), []);

  useEffect(() => {
    const subscriptions = new Subscription();

    const showPush = async push => {
      if (subscriptions.closed) {
        return;
      }
      if (AppState.currentState === 'background') {
        await displaySystemNotification(services, push);
      } else if (!push.isEmergency && isRouteOpen(push.route)) {
        markRead(push.id);
      } else {
        setBannerPush(currentPush => selectBannerPush(currentPush, push));
      }
    };

    const showPushes = loadPushes =>
      runBestEffort(async () => {
        for (const push of await loadPushes()) {
          await showPush(push);
        }
      });

    const handleMessage = push =>
      showPushes(() => claimNewPushes(services, [push]));

    const handleLiveEvent = ({type}) => {
      if (type === 'connected') {
        showPushes(() => fetchMissedPushes(services));
      }
    };

    subscriptions.add(services.pushGateway.onMessage(handleMessage));
    subscriptions.add(services.pushGateway.onLiveEvent(handleLiveEvent));
    return () => subscriptions.unsubscribe();
  }, [services, isRouteOpen, markRead]);

  return {bannerPush, dismissBanner};
};
