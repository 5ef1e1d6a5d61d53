import {useQuery} from '@tanstack/react-query';
import {getErrorMessage} from '../api/errorMessages';
import {useServices} from '../context/ServicesContext';
import {useToast} from '../context/ToastContext';

/**
 * Returns `permission` ('granted', 'denied', 'undetermined', or undefined while
 * it is being read) and `enableNotifications`, which shows the system prompt
 * or, once that has been refused, the system settings.
 */
export const useNotificationPermission = () => {
  const {links, systemNotifications} = useServices();
  const showToast = useToast();
  const {data: permission, refetch} = useQuery({
    queryKey: ['notificationPermission'],
    queryFn: systemNotifications.getPermission,
    networkMode: 'always',
    refetchOnWindowFocus: 'always',
  });

  const enableNotifications = async () => {
    try {
      await (permission === 'denied'
        ? links.openSettings()
        : systemNotifications.requestPermission());
    } catch (error) {
      showToast(getErrorMessage(error), {tone: 'danger'});
    }
    await refetch();
  };

  return {permission, enableNotifications};
};
