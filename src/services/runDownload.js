import ServiceError from './ServiceError';

const IDLE_TIMEOUT_MS = 15_000;
const PROGRESS_INTERVAL_MS = 100;

/** Runs one react-native-fs download job and resolves for any HTTP status. */
const runDownload = (fileSystem, {url, headers, toFile, onProgress, signal}) =>
  new Promise((resolve, reject) => {
    const rejectAsCancelled = () =>
      reject(new ServiceError('cancelled', `download of ${url} was cancelled`));
    const rejectAsFailed = cause =>
      reject(
        new ServiceError('network_error', `download of ${url} failed`, {cause}),
      );

    if (signal?.aborted) {
      rejectAsCancelled();
      return;
    }

    const job = fileSystem.downloadFile({
      fromUrl: url,
      toFile,
      headers,
      // The shared URL cache on iOS would keep a copy after sign-out.
      cacheable: false,
      connectionTimeout: IDLE_TIMEOUT_MS,
      readTimeout: IDLE_TIMEOUT_MS,
      progressInterval: PROGRESS_INTERVAL_MS,
      progress: ({bytesWritten, contentLength}) =>
        onProgress?.({
          receivedBytes: bytesWritten,
          totalBytes: contentLength > 0 ? contentLength : null,
        }),
      // When an interrupted transfer could be resumed, iOS calls this and
      // never settles `job.promise`.
      resumable: () => rejectAsFailed(),
    });

    job.promise.then(
      ({statusCode, bytesWritten}) =>
        resolve({status: statusCode, sizeBytes: bytesWritten ?? 0}),
      rejectAsFailed,
    );
    signal?.addEventListener('abort', () => {
      rejectAsCancelled();
      fileSystem.stopDownload(job.jobId);
    });
  });

export default runDownload;
