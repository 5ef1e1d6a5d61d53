import uuid from 'react-native-uuid';
import {getFileName, buildFileUri} from '../../../src/services/filePaths';
import {convertToBytes} from '../bytes';
import {DIRECTORIES} from './fakeFileSystem';

const writeCachedImage = async ({platform, disk}, bytes) => {
  const path = `${DIRECTORIES[platform].CachesDirectoryPath}/${uuid.v4()}.jpg`;
  await disk.createFile(path, bytes);
  return path;
};

/** Fake of react-native-image-picker, which reports errors by resolving. */
export const createFakeImagePicker = context => {
  const {platform, deviceState, host} = context;

  const createAsset = async file => {
    const path = await writeCachedImage(context, convertToBytes(file.content));
    return {uri: buildFileUri(path), fileName: getFileName(path)};
  };

  const launchImageLibrary = async ({selectionLimit = 1}) => {
    const files = await host.chooseFiles({
      mimeTypes: ['image/*'],
      isMultiple: selectionLimit !== 1,
    });
    return files.length === 0
      ? {didCancel: true}
      : {assets: await Promise.all(files.map(createAsset))};
  };

  // Android opens the system's camera app and never prompts.
  const launchCamera = async options => {
    const permission =
      platform === 'ios'
        ? deviceState.requestPermission('camera')
        : deviceState.getState().permissions.camera;
    return permission === 'denied'
      ? {errorCode: 'permission'}
      : launchImageLibrary(options);
  };

  return {launchCamera, launchImageLibrary};
};

/** Fake of @bam.tech/react-native-image-resizer. */
export const createFakeImageResizer = context => ({
  createResizedImage: async (uri, maxWidth, maxHeight, format, quality) => {
    const bytes = await context.host.resizeImage(context.disk.readBytes(uri), {
      maxWidth,
      maxHeight,
      mime: `image/${format.toLowerCase()}`,
      quality: quality / 100,
    });
    const path = await writeCachedImage(context, bytes);
    return {path, uri: buildFileUri(path), size: bytes.length};
  },
});
