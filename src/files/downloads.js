import {getFileName, sanitizeFileName} from '../services/filePaths';

// A download is `<file id>/<file name>` and its record `<file id>.json`. The
// record is written last, so an interrupted copy is never listed.

const getDownloadsDirectory = (files, userId) =>
  `${files.getStorageDirectory(userId)}/downloads`;

const getDownloadPaths = (files, userId, serverPath) => {
  const directory = `${getDownloadsDirectory(files, userId)}/${getFileName(serverPath)}`;
  return {directory, recordPath: `${directory}.json`};
};

const readRecord = async (files, recordPath) =>
  JSON.parse(await files.readText(recordPath));

/** Keeps a copy of the server file `file`, whose content is at `sourcePath`. */
export const saveDownload = async (
  files,
  userId,
  {file, title, sourcePath},
) => {
  const {directory, recordPath} = getDownloadPaths(files, userId, file.path);
  const localPath = `${directory}/${sanitizeFileName(file.fileName)}`;
  await files.copyFile(sourcePath, localPath);
  const savedAt = new Date().toISOString();
  await files.writeText(
    recordPath,
    JSON.stringify({file, title, localPath, savedAt}),
  );
};

/** Returns the download of the file at `serverPath`, or null. */
export const findDownload = async (files, userId, serverPath) => {
  const {recordPath} = getDownloadPaths(files, userId, serverPath);
  const recordInfo = await files.getFileInfo(recordPath);
  return recordInfo?.sizeBytes ? readRecord(files, recordPath) : null;
};

/** Returns the user's downloads, newest first. */
export const listDownloads = async (files, userId) => {
  const entries = await files.listFiles(getDownloadsDirectory(files, userId));
  const downloads = await Promise.all(
    entries
      // A full disk leaves an empty record.
      .filter(entry => !entry.isDirectory && entry.sizeBytes > 0)
      .map(entry => readRecord(files, entry.path)),
  );
  return downloads.sort((first, second) =>
    second.savedAt.localeCompare(first.savedAt),
  );
};

export const removeDownload = async (files, userId, serverPath) => {
  const {directory, recordPath} = getDownloadPaths(files, userId, serverPath);
  await files.removePath(recordPath);
  await files.removePath(directory);
};

export const removeAllDownloads = (files, userId) =>
  files.removePath(getDownloadsDirectory(files, userId));
