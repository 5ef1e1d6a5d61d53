import {useQueryClient} from '@tanstack/react-query';
import {useEffect} from 'react';
import {useServices} from '../../context/ServicesContext';
import {useDeviceRegistration} from '../../hooks/useDeviceRegistration';
import {useIncomingPush} from '../../hooks/useIncomingPush';
import {startLiveRefresh} from '../../notifications/liveRefresh';
import PushBanner from './PushBanner';
import {useOpenNotification} from './useOpenNotification';

/** Connects the app to the push gateway. Rendered once, above the navigator. */
const PushReceiver = () => {
  const services = useServices();
  const queryClient = useQueryClient();
  const openNotification = useOpenNotification();
  const {bannerPush, dismissBanner} = useIncomingPush();
  useDeviceRegistration();

  useEffect(() => {
    const subscription = startLiveRefresh(services, queryClient);
    return () => subscription.unsubscribe();
  }, [services, queryClient]);

  useEffect(
    () => services.systemNotifications.subscribeToPresses(openNotification),
    [services, openNotification],
  );

  const handleBannerPress = () => {
    dismissBanner();
    openNotification(bannerPush);
  };

  return (
    bannerPush && (
      <PushBanner
        push={bannerPush}
        onPress={handleBannerPress}
        onDismiss={dismissBanner}
      />
    )
  );
};

export default PushReceiver;
