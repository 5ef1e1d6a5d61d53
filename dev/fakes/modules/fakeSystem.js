import {getFileName} from '../../../src/services/filePaths';
import {formatBytes} from '../bytes';

/** Fake of react-native-device-info. */
export const createFakeDeviceInfo = ({platform}) => ({
  getSystemName: () => (platform === 'ios' ? 'iOS' : 'Android'),
  getVersion: () => '1.0.0',
  getBuildNumber: () => '1',
});

/** Fake of netinfo, which also calls listeners when nothing has changed. */
export const createFakeNetInfo = ({deviceState}) => ({
  configure: () => {},
  addEventListener: listener => {
    const notifyListener = () =>
      listener({isConnected: deviceState.getState().isOnline});
    notifyListener();
    return deviceState.subscribe(notifyListener);
  },
});

/** Fake of React Native's Linking, and the control that opens a link. */
export const createFakeLinking = ({deviceState}, initialUrl) => {
  const listeners = new Set();
  const openURL = async url => deviceState.appendRecord('openedUrls', url);

  return {
    linking: {
      getInitialURL: async () => initialUrl,
      addEventListener: (type, listener) => {
        listeners.add(listener);
        return {remove: () => listeners.delete(listener)};
      },
      openURL,
      openSettings: () => openURL('app-settings:'),
    },
    openLink: url => listeners.forEach(listener => listener({url})),
  };
};

/** Fake of react-native-share. */
export const createFakeShare = ({disk, deviceState}) => ({
  open: async ({url, type}) => {
    deviceState.appendRecord('shares', {
      name: decodeURIComponent(getFileName(url)),
      mime: type,
      base64: formatBytes(disk.readBytes(url), 'base64'),
    });
    return {success: true};
  },
});

/** Fake of react-native-print, which takes a path and not a file: URI. */
export const createFakePrint = ({disk, deviceState}) => ({
  print: async ({jobName, ...source}) => {
    if (source.filePath && !disk.hasEntry(source.filePath)) {
      throw new Error('File not found');
    }
    deviceState.appendRecord('printJobs', {name: jobName, ...source});
    return jobName;
  },
});
