import ServiceError from './ServiceError';

const IDLE_TIMEOUT_MS = 15_000;
const PROGRESS_INTERVAL_MS = 100;

// The server sends no file as HTML, so such a response comes from a proxy.
const hasHtmlContentType = (responseHeaders = {}) =>
  Object.entries(responseHeaders).some(
    ([name, value]) =>
      name.toLowerCase() === 'content-type' && /^text\/html\b/i.test(value),
  );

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

    const handleResponse = response => {
      const {statusCode: status, bytesWritten = 0} = response;
      if (status === 200 && hasHtmlContentType(response.headers)) {
        rejectAsFailed(new Error('response has Content-Type text/html'));
      } else {
        resolve({status, sizeBytes: bytesWritten});
      }
    };

    job.promise.then(handleResponse, rejectAsFailed);
    signal?.addEventListener('abort', () => {
      rejectAsCancelled();
      fileSystem.stopDownload(job.jobId);
    });
  });

export default runDownload;
