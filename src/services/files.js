import uuid from 'react-native-uuid';
import {getFileName, getParentPath, sanitizeFileName} from './filePaths';
import runDownload from './runDownload';

const VISITOR_DIRECTORY_NAME = 'visitor';

const createFileInfo = (path, stats) => ({
  name: getFileName(path),
  path,
  sizeBytes: stats.size,
  modifiedAt: new Date(stats.mtime).toISOString(),
  isDirectory: stats.isDirectory(),
});

/**
 * The app's private files, over react-native-fs.
 *
 * Paths are relative and start with "storage", "cache" or "temporary". An
 * absolute path must not be persisted, because iOS moves the app's container
 * on every update.
 */
const createFilesService = ({fileSystem, fileReferences}) => {
  const baseDirectories = new Map([
    ['storage', fileSystem.DocumentDirectoryPath],
    ['cache', fileSystem.CachesDirectoryPath],
    ['temporary', fileSystem.CachesDirectoryPath],
  ]);

  const getAbsolutePath = path => {
    const segments = path.split('/');
    const baseDirectory = baseDirectories.get(segments[0]);
    if (!baseDirectory || segments.includes('..')) {
      throw new RangeError(`path "${path}" is outside the app's directories`);
    }
    return `${baseDirectory}/${path}`;
  };

  const hasPath = path => fileSystem.exists(getAbsolutePath(path));

  const removePath = async path => {
    try {
      await fileSystem.unlink(getAbsolutePath(path));
    } catch (error) {
      if (await hasPath(path)) {
        throw error;
      }
    }
  };

  const createParentDirectory = path =>
    fileSystem.mkdir(getAbsolutePath(getParentPath(path)), {
      NSURLIsExcludedFromBackupKey: true,
    });

  // iOS refuses to copy or move onto an existing file.
  const prepareDestination = async path => {
    await createParentDirectory(path);
    await removePath(path);
  };

  const importFile = async (sourceUri, path) => {
    await prepareDestination(path);
    await fileSystem.copyFile(sourceUri, getAbsolutePath(path));
  };

  const writeFile = async (path, content, encoding) => {
    await createParentDirectory(path);
    await fileSystem.writeFile(getAbsolutePath(path), content, encoding);
  };

  const readFile = async (path, encoding) =>
    fileSystem.readFile(getAbsolutePath(path), encoding);

  const getFileInfo = async path =>
    (await hasPath(path))
      ? createFileInfo(path, await fileSystem.stat(getAbsolutePath(path)))
      : null;

  const listFiles = async directoryPath => {
    if (!(await hasPath(directoryPath))) {
      return [];
    }
    const entries = await fileSystem.readDir(getAbsolutePath(directoryPath));
    return entries.map(entry =>
      createFileInfo(`${directoryPath}/${entry.name}`, entry),
    );
  };

  // The body goes to a separate file first, so `path` is never incomplete.
  const downloadFile = async ({path, ...request}) => {
    const partialPath = `temporary/${uuid.v4()}.part`;
    const toFile = getAbsolutePath(partialPath);
    await createParentDirectory(partialPath);
    try {
      const result = await runDownload(fileSystem, {...request, toFile});
      if (result.status >= 200 && result.status < 300) {
        await prepareDestination(path);
        await fileSystem.moveFile(toFile, getAbsolutePath(path));
      }
      return result;
    } finally {
      await removePath(partialPath);
    }
  };

  return {
    getStorageDirectory: userId =>
      `storage/${userId ?? VISITOR_DIRECTORY_NAME}`,
    getCacheDirectory: userId => `cache/${userId ?? VISITOR_DIRECTORY_NAME}`,
    createTemporaryPath: fileName =>
      `temporary/${uuid.v4()}/${sanitizeFileName(fileName)}`,
    removeTemporaryFiles: () => removePath('temporary'),
    getAbsolutePath,
    importFile,
    copyFile: async (sourcePath, destinationPath) => {
      if (sourcePath !== destinationPath) {
        await importFile(getAbsolutePath(sourcePath), destinationPath);
      }
    },
    writeText: (path, text) => writeFile(path, text, 'utf8'),
    writeBase64: (path, base64) => writeFile(path, base64, 'base64'),
    readText: path => readFile(path, 'utf8'),
    readBase64: path => readFile(path, 'base64'),
    getFileInfo,
    listFiles,
    removePath,
    downloadFile,
    getDisplayUri: path => fileReferences.createUri(getAbsolutePath(path)),
    createUploadPart: ({path, name, mime}) =>
      fileReferences.createFormDataPart(getAbsolutePath(path), {
        name,
        type: mime,
      }),
  };
};

export default createFilesService;
