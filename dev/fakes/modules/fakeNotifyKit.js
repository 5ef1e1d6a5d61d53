const CONSTANTS = {
  AndroidImportance: {DEFAULT: 3, HIGH: 4},
  AndroidStyle: {BIGTEXT: 1},
  AndroidVisibility: {PRIVATE: 0, PUBLIC: 1},
  AuthorizationStatus: {NOT_DETERMINED: -1, DENIED: 0, AUTHORIZED: 1},
  EventType: {PRESS: 1},
};
const AUTHORIZATION_STATUSES = {
  undetermined: CONSTANTS.AuthorizationStatus.NOT_DETERMINED,
  denied: CONSTANTS.AuthorizationStatus.DENIED,
  granted: CONSTANTS.AuthorizationStatus.AUTHORIZED,
};

const createSettings = permission => ({
  authorizationStatus: AUTHORIZATION_STATUSES[permission],
});

const convertHtmlToText = html =>
  html
    .replace(/<br>/g, '\n')
    .replace(/<[^>]*>/g, '')
    .replace(/&lt;/g, '<')
    .replace(/&amp;/g, '&');

/** Fake of react-native-notify-kit, and the control that presses an entry. */
export const createFakeNotifyKit = ({platform, deviceState}) => {
  const channelIds = new Set();
  const observers = {};
  let hasLaunched = false;
  let initialNotification = null;

  const renderText = text =>
    platform === 'android' ? convertHtmlToText(text) : text;

  const displayNotification = async ({id, title, body, data, android}) => {
    const {channelId} = android;
    // Android drops a notification whose channel does not exist.
    if (platform === 'ios' || channelIds.has(channelId)) {
      const notification = {
        id,
        title: renderText(title),
        body: renderText(body),
        data,
        channelId,
      };
      deviceState.removeRecord('notifications', id);
      deviceState.appendRecord('notifications', notification);
    }
    return id;
  };

  const pressNotification = id => {
    const notification = deviceState.findRecord('notifications', id);
    if (!notification) {
      throw new Error(`notification id "${id}" is not displayed`);
    }
    deviceState.removeRecord('notifications', id);
    const event = {type: CONSTANTS.EventType.PRESS, detail: {notification}};
    if (hasLaunched) {
      observers.foreground(event);
    } else {
      initialNotification = {notification};
      observers.background(event);
    }
  };

  const notifee = {
    cancelAllNotifications: async () =>
      deviceState.updateState({notifications: []}),
    createChannels: async channels =>
      channels.forEach(channel => channelIds.add(channel.id)),
    displayNotification,
    getInitialNotification: async () => {
      hasLaunched = true;
      return initialNotification;
    },
    getNotificationSettings: async () =>
      createSettings(deviceState.getState().permissions.notifications),
    onBackgroundEvent: observer => {
      observers.background = observer;
    },
    onForegroundEvent: observer => {
      observers.foreground = observer;
    },
    requestPermission: async () =>
      createSettings(deviceState.requestPermission('notifications')),
  };

  return {notifyKit: {...CONSTANTS, default: notifee}, pressNotification};
};
