import {ApiError} from './ApiError';

/** @typedef {import('./schema').components['schemas']['File']} ServerFile */

export const MAX_FILE_SIZE_BYTES = 10 * 1024 * 1024;
export const UPLOAD_STALL_TIMEOUT_MS = 15_000;

const MAX_SOCKET_BUFFER_BYTES = 1024 * 1024;
const MIN_UPLOAD_BYTES_PER_MS = 5;

// Progress counts the bytes handed to the socket, so it pauses for as long as
// a slow connection takes to send what the socket has buffered.
const getBufferDrainTimeMs = loadedBytes =>
  Math.min(loadedBytes, MAX_SOCKET_BUFFER_BYTES) / MIN_UPLOAD_BYTES_PER_MS;

/**
 * Posts `part`, the result of `services.files.createUploadPart`, to `path`. The
 * upload may take any time, and times out only when it stops making progress.
 */
export const postFile = async (
  client,
  path,
  part,
  {params, onProgress, signal, stallTimeoutMs = UPLOAD_STALL_TIMEOUT_MS} = {},
) => {
  const formData = new FormData();
  formData.append('file', part);

  const controller = new AbortController();
  const abortUpload = () => controller.abort();
  let stallTimer = setTimeout(abortUpload, stallTimeoutMs);
  signal?.addEventListener('abort', abortUpload);
  if (signal?.aborted) {
    abortUpload();
  }

  const handleUploadProgress = ({loaded, progress = 0}) => {
    clearTimeout(stallTimer);
    stallTimer = setTimeout(
      abortUpload,
      stallTimeoutMs + getBufferDrainTimeMs(loaded),
    );
    onProgress?.(progress);
  };

  try {
    const response = await client.post(path, formData, {
      params,
      headers: {'Content-Type': 'multipart/form-data'},
      onUploadProgress: handleUploadProgress,
      signal: controller.signal,
      timeout: 0,
    });
    return response.data;
  } catch (error) {
    if (controller.signal.aborted && !signal?.aborted) {
      throw new ApiError({
        code: 'timeout',
        message: `upload made no progress for at least ${stallTimeoutMs} ms`,
      });
    }
    throw error;
  } finally {
    clearTimeout(stallTimer);
    signal?.removeEventListener('abort', abortUpload);
  }
};

/** @returns {Promise<ServerFile>} */
export const uploadFile = (client, part, options) =>
  postFile(client, '/files', part, options);

/** @returns {Promise<ServerFile>} */
export const getFileMetadata = async (client, path) =>
  (await client.get(`${path}/metadata`)).data;
