import {getFileName} from '../services/filePaths';
import {downloadFromServer} from './downloadFromServer';
import {findDownload} from './downloads';

const MAX_CACHE_SIZE_BYTES = 200 * 1024 * 1024;

/** Removes the oldest files in `directory` until the rest fit `maxSizeBytes`. */
export const trimDirectory = async (files, directory, maxSizeBytes) => {
  const entries = await files.listFiles(directory);
  entries.sort((first, second) =>
    second.modifiedAt.localeCompare(first.modifiedAt),
  );
  let totalSizeBytes = 0;
  for (const entry of entries) {
    totalSizeBytes += entry.sizeBytes;
    if (totalSizeBytes > maxSizeBytes) {
      await files.removePath(entry.path);
    }
  }
};

/**
 * Returns the local path of the server file at `path`, and fetches the file if
 * the user has no copy. Server files never change, so a copy never expires.
 */
export const loadFile = async (access, {path, variant, onProgress, signal}) => {
  const {files} = access.services;
  const isOriginal = variant === 'original';
  const directory = `${files.getCacheDirectory(access.userId)}/files`;
  // iOS appends ".png" to an image path that has no extension.
  const cachePath = `${directory}/${getFileName(path)}.${variant}`;
  if (await files.getFileInfo(cachePath)) {
    return cachePath;
  }

  const download =
    isOriginal && (await findDownload(files, access.userId, path));
  if (download) {
    return download.localPath;
  }

  await downloadFromServer(access, {
    path,
    params: isOriginal ? undefined : {variant},
    destinationPath: cachePath,
    onProgress,
    signal,
  });
  if (isOriginal) {
    await trimDirectory(files, directory, MAX_CACHE_SIZE_BYTES);
  }
  return cachePath;
};
