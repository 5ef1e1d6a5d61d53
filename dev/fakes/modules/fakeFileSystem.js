import uuid from 'react-native-uuid';
import {getFileName} from '../../../src/services/filePaths';
import {formatBytes, parseBytes, convertToBytes} from '../bytes';
import {createFakeDownloader} from './fakeDownloader';

export const DIRECTORIES = {
  android: {
    DocumentDirectoryPath: '/data/user/0/ca.riverpost.app/files',
    CachesDirectoryPath: '/data/user/0/ca.riverpost.app/cache',
  },
  ios: {
    DocumentDirectoryPath: '/Containers/Riverpost/Documents',
    CachesDirectoryPath: '/Containers/Riverpost/Library/Caches',
  },
};
const PICKED_FILE_SCHEMES = {android: 'content', ios: 'bookmark'};

/** Fake of @dr.pogodin/react-native-fs, with the project's patch. */
export const createFakeFileSystem = context => {
  const {platform, disk, host} = context;
  const pathsByPickedUri = new Map();
  const resolvePath = uri => pathsByPickedUri.get(uri) ?? uri;

  const getStats = path => {
    const {bytes, modifiedAtMs} = disk.getEntry(path);
    return {
      size: bytes?.length ?? 0,
      mtime: new Date(modifiedAtMs),
      isDirectory: () => !bytes,
    };
  };

  const copyFile = async (source, destination) => {
    if (platform === 'ios' && disk.hasEntry(destination)) {
      throw new Error(`an item named "${destination}" already exists`);
    }
    await disk.writeBytes(destination, disk.readBytes(resolvePath(source)));
  };

  const pickFile = async ({mimeTypes}) => {
    const [file] = await host.chooseFiles({mimeTypes, isMultiple: false});
    if (!file) {
      return [];
    }
    const uri = `${PICKED_FILE_SCHEMES[platform]}://${uuid.v4()}`;
    pathsByPickedUri.set(uri, `/Downloads/${file.name}`);
    await disk.createFile(resolvePath(uri), convertToBytes(file.content));
    return [uri];
  };

  return {
    ...DIRECTORIES[platform],
    ...createFakeDownloader(context),
    copyFile,
    pickFile,
    exists: async path => disk.hasEntry(path),
    mkdir: path => disk.createDirectory(path),
    moveFile: async (source, destination) => {
      await copyFile(source, destination);
      await disk.removeEntry(source);
    },
    read: async (path, length, position, encoding) => {
      const bytes = disk.readBytes(path).slice(position, position + length);
      if (platform === 'android' && bytes.length === 0) {
        throw new RangeError(`read past the end of "${path}"`);
      }
      return formatBytes(bytes, encoding);
    },
    readDir: async path =>
      disk
        .listChildren(path)
        .map(child => ({...getStats(child), name: getFileName(child)})),
    readFile: async (path, encoding) =>
      formatBytes(disk.readBytes(path), encoding),
    stat: async uri => ({
      ...getStats(resolvePath(uri)),
      originalFilepath: resolvePath(uri),
    }),
    unlink: path => disk.removeEntry(path),
    writeFile: (path, content, encoding) =>
      disk.writeBytes(path, parseBytes(content, encoding)),
  };
};

/** Fake of react-native-blob-util, over the same disk. */
export const createFakeBlobUtil = ({copyFile, mkdir, readFile}) => ({
  fs: {cp: copyFile, mkdir, readFile},
});

/** Stands in for React Native's support of file: URIs in Image and FormData. */
export const createFakeFileReferences = ({disk, host}) => ({
  createUri: path => host.createFileUri(disk, path),
  // React Native's FormData percent-encodes the file name.
  createFormDataPart: (path, {name, type}) =>
    new File([disk.readBytes(path)], encodeURIComponent(name), {type}),
});
