import uuid from 'react-native-uuid';
import {sanitizeFileName} from '../services/filePaths';

const getDraftDirectory = (fileService, {userId, draftId}) =>
  `${fileService.getStorageDirectory(userId)}/drafts/${draftId}`;

/** Copies a temporary file to where it lasts as long as the draft does. */
export const storeDraftFile = async (fileService, owner, localFile) => {
  const directory = `${getDraftDirectory(fileService, owner)}/${uuid.v4()}`;
  const path = `${directory}/${sanitizeFileName(localFile.name)}`;
  await fileService.copyFile(localFile.path, path);
  return {...localFile, path};
};

export const removeDraftFiles = (fileService, owner) =>
  fileService.removePath(getDraftDirectory(fileService, owner));
