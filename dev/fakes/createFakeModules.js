import createDeviceState from './createDeviceState';
import createFakeDisk from './createFakeDisk';
import {createFakeBackgroundFetch} from './modules/fakeBackgroundFetch';
import {createFakeCalendarEvents} from './modules/fakeCalendarEvents';
import FakeDateTimePickerModal from './modules/FakeDateTimePickerModal';
import {
  createFakeBlobUtil,
  createFakeFileReferences,
  createFakeFileSystem,
} from './modules/fakeFileSystem';
import {
  createFakeImagePicker,
  createFakeImageResizer,
} from './modules/fakeImages';
import {createFakeNotifyKit} from './modules/fakeNotifyKit';
import {
  createFakeAsyncStorage,
  createFakeKeychain,
} from './modules/fakeStorage';
import {
  createFakeDeviceInfo,
  createFakeLinking,
  createFakeNetInfo,
  createFakePrint,
  createFakeShare,
} from './modules/fakeSystem';

/**
 * Returns a fake of every module that createServices takes, and the controls
 * that act as the user and the operating system.
 *
 * `store` is a Map, or an object with its interface, that holds the device's
 * data. `host` supplies what differs between Jest and the browser.
 */
const createFakeModules = ({platform, initialUrl, store, host}) => {
  const deviceState = createDeviceState(store);
  const disk = createFakeDisk(store);
  const context = {platform, store, host, deviceState, disk};

  const fileSystem = createFakeFileSystem(context);
  const {linking, openLink} = createFakeLinking(context, initialUrl);
  const {notifyKit, pressNotification} = createFakeNotifyKit(context);
  const {backgroundFetch, runBackgroundFetch} =
    createFakeBackgroundFetch(context);

  const modules = {
    asyncStorage: createFakeAsyncStorage(context),
    backgroundFetch,
    blobUtil: createFakeBlobUtil(fileSystem),
    calendarEvents: createFakeCalendarEvents(context),
    DateTimePickerModal: FakeDateTimePickerModal,
    deviceInfo: createFakeDeviceInfo(context),
    fileReferences: createFakeFileReferences(context),
    fileSystem,
    imagePicker: createFakeImagePicker(context),
    imageResizer: createFakeImageResizer(context),
    keychain: createFakeKeychain(context),
    linking,
    netInfo: createFakeNetInfo(context),
    notifyKit,
    Pdf: host.createPdfComponent(disk),
    print: createFakePrint(context),
    share: createFakeShare(context),
    svgRenderer: {toDataURL: host.renderSvg},
  };

  const controls = {
    getState: deviceState.getState,
    subscribe: deviceState.subscribe,
    setOnline: isOnline => deviceState.updateState({isOnline}),
    setPermission: deviceState.setPermission,
    setPromptResponse: deviceState.setPromptResponse,
    removeCalendarEvent: id => deviceState.removeRecord('calendarEvents', id),
    openLink,
    pressNotification,
    runBackgroundFetch,
  };

  return {modules, controls};
};

export default createFakeModules;
