import imageResizer from '@bam.tech/react-native-image-resizer';
import * as fileSystem from '@dr.pogodin/react-native-fs';
import * as asyncStorage from '@react-native-async-storage/async-storage';
import netInfo from '@react-native-community/netinfo';
import {Linking} from 'react-native';
import backgroundFetch from 'react-native-background-fetch';
import blobUtil from 'react-native-blob-util';
import calendarEvents from 'react-native-calendar-events';
import deviceInfo from 'react-native-device-info';
import * as imagePicker from 'react-native-image-picker';
import * as keychain from 'react-native-keychain';
import DateTimePickerModal from 'react-native-modal-datetime-picker';
import * as notifyKit from 'react-native-notify-kit';
import Pdf from 'react-native-pdf';
import print from 'react-native-print';
import share from 'react-native-share';
import EventSource from 'react-native-sse';
import createServices from './createServices';
import {buildFileUri} from './filePaths';

export const nativeModules = {
  asyncStorage,
  backgroundFetch,
  blobUtil,
  calendarEvents,
  DateTimePickerModal,
  deviceInfo,
  EventSource,
  fileSystem,
  imagePicker,
  imageResizer,
  keychain,
  linking: Linking,
  netInfo,
  notifyKit,
  Pdf,
  print,
  share,
  WebSocket,
  // React Native's Image and FormData read a local file through its URI.
  fileReferences: {
    createUri: buildFileUri,
    createFormDataPart: (absolutePath, {name, type}) => ({
      uri: buildFileUri(absolutePath),
      name,
      type,
    }),
  },
  svgRenderer: {
    toDataURL: (svgInstance, callback) => svgInstance.toDataURL(callback),
  },
};

/** Returns the services of a real phone. */
const createNativeServices = config =>
  createServices({modules: nativeModules, config});

export default createNativeServices;
