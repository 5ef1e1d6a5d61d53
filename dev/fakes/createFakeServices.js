import {Platform} from 'react-native';
import createServices from '../../src/services/createServices';
import {buildFileUri} from '../../src/services/filePaths';
import createFakeModules from './createFakeModules';
import createFakePushGateway from './createFakePushGateway';
import {createFakePdf} from './modules/fakePdf';

const ONE_PIXEL_PNG =
  'iVBORw0KGgoAAAANSUhEUgAAAAEAAAABCAQAAAC1HAwCAAAAC0lEQVR42mNkYAAAAAYAAjCB0C8AAAAASUVORK5CYII=';

/**
 * Returns the real services over in-memory fake modules, for Jest. A test can
 * replace a function of `modules` to make a library fail.
 */
const createFakeServices = ({
  platform = Platform.OS,
  config = {serverUrl: 'https://riverpost.test'},
  initialUrl = null,
} = {}) => {
  const fileSelections = [];
  let handleDownload = () => ({status: 404});

  const {modules, controls} = createFakeModules({
    platform,
    initialUrl,
    store: new Map(),
    host: {
      chooseFiles: async () => fileSelections.shift() ?? [],
      createFileUri: (disk, path) => buildFileUri(path),
      createPdfComponent: createFakePdf,
      download: async ({url, headers}) => handleDownload({url, headers}),
      renderSvg: (svgInstance, callback) => callback(ONE_PIXEL_PNG),
      resizeImage: async bytes => bytes,
    },
  });

  return {
    services: {
      ...createServices({modules, config}),
      pushGateway: createFakePushGateway(),
    },
    modules,
    controls: {
      ...controls,
      selectFiles: files => {
        fileSelections.push(files);
      },
      setDownloadHandler: handler => {
        handleDownload = handler;
      },
    },
  };
};

export default createFakeServices;
