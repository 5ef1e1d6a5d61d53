import {createApiClient} from '../api/client';
import {listRecentPushes} from '../api/devices';
import {runBestEffort} from '../utils/bestEffort';
import {loadCurrentDeviceToken} from './deviceStorage';
import {claimNewPushes} from './shownPushes';

/** Returns the pushes that this phone has not shown yet, oldest first. */
export const fetchMissedPushes = async services => {
  const token = await loadCurrentDeviceToken(services);
  if (!token) {
    return [];
  }
  const pushes = await listRecentPushes(createApiClient({services}), token);
  const hasAccountChanged = token !== (await loadCurrentDeviceToken(services));
  return hasAccountChanged ? [] : claimNewPushes(services, pushes.reverse());
};

/** Shows `push` in the system tray. A press reports its `{id, route}`. */
export const displaySystemNotification = ({systemNotifications}, push) => {
  const {id, title, body, route, isEmergency} = push;
  return systemNotifications.displayNotification({
    id,
    title,
    body,
    isEmergency,
    data: {id, route},
  });
};

/** The background fetch task. It runs without any mounted component. */
export const displayMissedPushes = services =>
  runBestEffort(async () => {
    // Without permission they stay unclaimed, for a banner at the next start.
    if ((await services.systemNotifications.getPermission()) !== 'granted') {
      return;
    }
    for (const push of await fetchMissedPushes(services)) {
      await displaySystemNotification(services, push);
    }
  });
