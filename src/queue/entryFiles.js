import {uploadLocalFile} from '../files/uploadLocalFile';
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
  const uploadCopy = async (localFile, signal) =>
    (await uploadLocalFile({apiClient, fileService}, localFile, {signal})).path;

  const removeCopies = entryId =>
    fileService.removePath(getEntryDirectory(entryId));

  return {copyFiles, uploadCopy, removeCopies};
};
