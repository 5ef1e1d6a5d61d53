/**
 * Merges notify-kit's three sources of presses (foreground event, background
 * event and initial notification) and returns the function that subscribes.
 */
const observeNotificationPresses = ({default: notifee, EventType}) => {
  const listeners = new Set();
  let undeliveredData = null;
  let hasReadInitialNotification = false;
  let lastPress = null;

  // A cold start reports one press as an event and as the initial
  // notification, in either order.
  const handlePress = (source, {id, data = {}}) => {
    const isDuplicate = lastPress?.id === id && lastPress.source !== source;
    lastPress = isDuplicate ? null : {id, source};
    if (isDuplicate) {
      return;
    }
    undeliveredData = listeners.size === 0 ? data : null;
    listeners.forEach(listener => listener(data));
  };

  const handleEvent = async ({type, detail}) => {
    if (type === EventType.PRESS) {
      handlePress('event', detail.notification);
    }
  };

  const readInitialNotification = async () => {
    hasReadInitialNotification = true;
    const initialPress = await notifee.getInitialNotification();
    if (initialPress) {
      handlePress('launch', initialPress.notification);
    }
  };

  notifee.onBackgroundEvent(handleEvent);
  notifee.onForegroundEvent(handleEvent);

  return listener => {
    listeners.add(listener);
    if (undeliveredData) {
      listener(undeliveredData);
      undeliveredData = null;
    }
    if (!hasReadInitialNotification) {
      readInitialNotification();
    }
    return () => {
      listeners.delete(listener);
    };
  };
};

export default observeNotificationPresses;
