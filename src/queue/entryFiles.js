import {ApiError} from '../api/ApiError';
import {uploadFile} from '../api/files';
import {getFileName} from '../services/filePaths';

/**
 * Manages the queue's own copies of attachments. The originals may be in a
 * temporary directory, or belong to a draft that is about to be deleted.
 */
export const createEntryFiles = ({fileService, apiClient, getUserId}) => {
  const getEntryDirectory = entryId =>
    `${fileService.getStorageDirectory(getUserId())}/queue/${entryId}`;

  /** Returns `localFiles` with each `path` replaced by that of its copy. */
  const copyFiles = async (entryId, localFiles) => {
    const copies = {};
    for (const [index, fileKey] of Object.keys(localFiles).entries()) {
      const localFile = localFiles[fileKey];
      const fileName = getFileName(localFile.path);
      const path = `${getEntryDirectory(entryId)}/${index}/${fileName}`;
      await fileService.copyFile(localFile.path, path);
      copies[fileKey] = {...localFile, path};
    }
    return copies;
  };

  /** Returns the server path of the uploaded file. */
  const uploadCopy = async (localFile, signal) => {
    // React Native reports a missing file as a network error, which the queue
    // would retry forever.
    if (!(await fileService.getFileInfo(localFile.path))) {
      throw new ApiError({
        code: 'local_file_missing',
        message: `queued file ${localFile.path} does not exist`,
      });
    }
    const uploadPart = fileService.createUploadPart(localFile);
    return (await uploadFile(apiClient, uploadPart, {signal})).path;
  };

  const removeCopies = entryId =>
    fileService.removePath(getEntryDirectory(entryId));

  return {copyFiles, uploadCopy, removeCopies};
};
