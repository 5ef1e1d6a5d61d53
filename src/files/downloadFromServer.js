import {ApiError} from '../api/ApiError';

const ERROR_CODES_BY_STATUS = {
  401: 'unauthenticated',
  403: 'admin_required',
  404: 'file_not_found',
};

/**
 * Saves the response to `GET path` at `destinationPath`. The transfer runs in
 * native code, so that a large file never passes through JavaScript.
 */
export const downloadFromServer = async (
  {services, client, token},
  {path, params, destinationPath, onProgress, signal},
) => {
  const {status} = await services.files.downloadFile({
    url: client.getUri({url: path, params}),
    headers: token ? {Authorization: `Bearer ${token}`} : {},
    path: destinationPath,
    onProgress: ({receivedBytes, totalBytes}) =>
      onProgress?.(totalBytes ? receivedBytes / totalBytes : 0),
    signal,
  });
  if (status !== 200) {
    throw new ApiError({
      status,
      code: ERROR_CODES_BY_STATUS[status] ?? 'download_failed',
      message: `GET ${path} returned status ${status}`,
    });
  }
};
