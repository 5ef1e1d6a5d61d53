import {NativeModules, Platform} from 'react-native';
import createFakeServices from '../../dev/fakes/createFakeServices';
import {DIRECTORIES} from '../../dev/fakes/modules/fakeFileSystem';

const {services: fakeServices, modules: fakeModules} = createFakeServices();
const doNothing = () => {};

// What the libraries read from their native modules on import. No native code
// runs in this test.
const NATIVE_MODULE_STUBS = {
  ReactNativeBlobUtil: {fetchBlob: doNothing, fetchBlobForm: doNothing},
  ReactNativeFs: {
    getConstants: () => DIRECTORIES[Platform.OS],
    stopDownload: doNothing,
  },
  RNBackgroundFetch: {},
  RNCDatePicker: {},
  RNCMaterialDatePicker: {},
  RNCMaterialTimePicker: {},
  RNCNetInfo: {configure: doNothing},
  RNCTimePicker: {},
  RNDeviceInfo: {},
  RNKeychainManager: {},
  RNPrint: {print: doNothing},
  RNShare: {},
  NotifeeApiModule: {},
};

const importNativeServices = () => {
  for (const [name, members] of Object.entries(NATIVE_MODULE_STUBS)) {
    NativeModules[name] = {
      addListener: doNothing,
      getConstants: () => ({}),
      removeListeners: doNothing,
      ...members,
    };
  }
  // React Native defines this global, and Node 20 does not.
  global.WebSocket = class {};
  return require('./createNativeServices');
};

/** Maps each function to "function", so that two objects can be compared. */
const describeMembers = (value, template = value) => {
  if (typeof template === 'function') {
    // React's `memo` returns an object that wraps the component.
    return typeof (value?.type ?? value);
  }
  if (typeof template !== 'object') {
    return value;
  }
  return Object.fromEntries(
    Object.keys(template).map(key => [
      key,
      describeMembers(value?.[key], template[key]),
    ]),
  );
};

const {default: createNativeServices, nativeModules} = importNativeServices();

test('the fake services have every method of the native services', () => {
  const nativeServices = createNativeServices(fakeServices.config);

  expect(describeMembers(fakeServices, nativeServices)).toEqual(
    describeMembers(nativeServices),
  );
});

test('the libraries have every function and constant of their fakes', () => {
  expect(describeMembers(nativeModules, fakeModules)).toEqual(
    describeMembers(fakeModules),
  );
});

test('an upload part refers to its file by URI', () => {
  const {files} = createNativeServices(fakeServices.config);

  const part = files.createUploadPart({
    path: 'storage/user-1/a b.pdf',
    name: 'Agenda.pdf',
    mime: 'application/pdf',
  });

  expect(part).toEqual({
    uri: expect.stringMatching(/^file:\/\/.*\/storage\/user-1\/a%20b\.pdf$/),
    name: 'Agenda.pdf',
    type: 'application/pdf',
  });
});
