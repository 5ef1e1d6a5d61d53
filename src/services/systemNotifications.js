import observeNotificationPresses from './notificationPresses';

const ANDROID_ICON = {smallIcon: 'ic_notification', color: '#0066CC'};

const escapeHtml = text =>
  text.replace(/&/g, '&amp;').replace(/</g, '&lt;').replace(/\n/g, '<br>');

/** Notifications in the system tray, over react-native-notify-kit. */
const createSystemNotificationsService = (notifyKit, device) => {
  const {
    default: notifee,
    AndroidImportance,
    AndroidStyle,
    AndroidVisibility,
    AuthorizationStatus,
  } = notifyKit;

  const generalChannel = {
    id: 'general',
    name: 'Posts and messages',
    importance: AndroidImportance.DEFAULT,
    visibility: AndroidVisibility.PRIVATE,
    sound: 'default',
  };
  const emergencyChannel = {
    id: 'emergency',
    name: 'Emergency alerts',
    importance: AndroidImportance.HIGH,
    visibility: AndroidVisibility.PUBLIC,
    sound: 'default',
  };

  const parsePermission = ({authorizationStatus}) => {
    if (authorizationStatus === AuthorizationStatus.NOT_DETERMINED) {
      return 'undetermined';
    }
    return authorizationStatus === AuthorizationStatus.DENIED
      ? 'denied'
      : 'granted';
  };

  const getPermission = async () =>
    parsePermission(await notifee.getNotificationSettings());

  // On Android the library parses every text as HTML.
  const formatText = text =>
    device.getPlatform() === 'android' ? escapeHtml(text) : text;

  const displayNotification = async ({id, title, body, data, isEmergency}) => {
    if ((await getPermission()) !== 'granted') {
      return;
    }
    const channel = isEmergency ? emergencyChannel : generalChannel;
    await notifee.createChannels([generalChannel, emergencyChannel]);
    // The library rejects an undefined body and an empty expanded text.
    await notifee.displayNotification({
      id,
      title: formatText(title),
      body: formatText(body ?? ''),
      data: data ?? {},
      android: {
        ...ANDROID_ICON,
        channelId: channel.id,
        importance: channel.importance,
        visibility: channel.visibility,
        pressAction: {id: 'default'},
        showTimestamp: true,
        ...(body && {
          style: {type: AndroidStyle.BIGTEXT, text: formatText(body)},
        }),
      },
      ios: {
        sound: 'default',
        interruptionLevel: isEmergency ? 'timeSensitive' : 'active',
      },
    });
  };

  return {
    getPermission,
    requestPermission: async () =>
      parsePermission(await notifee.requestPermission()),
    displayNotification,
    subscribeToPresses: observeNotificationPresses(notifyKit),
    cancelAllNotifications: () => notifee.cancelAllNotifications(),
  };
};

export default createSystemNotificationsService;
