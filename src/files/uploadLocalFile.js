import {ApiError} from '../api/ApiError';
import {uploadFile} from '../api/files';

/** Uploads a file that was stored earlier. `options` are those of uploadFile. */
export const uploadLocalFile = async (
  {apiClient, fileService},
  localFile,
  options,
) => {
  // React Native reports a missing file as a network error, which would be
  // retried forever.
  if (!(await fileService.getFileInfo(localFile.path))) {
    throw new ApiError({
      code: 'local_file_missing',
      message: `local file ${localFile.path} does not exist`,
    });
  }
  return uploadFile(
    apiClient,
    fileService.createUploadPart(localFile),
    options,
  );
};
