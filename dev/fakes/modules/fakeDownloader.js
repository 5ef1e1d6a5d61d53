import {convertToBytes} from '../bytes';

/** The download functions of the react-native-fs fake. */
export const createFakeDownloader = ({disk, deviceState, host}) => {
  const abortControllers = [];

  const runJob = async ({fromUrl, headers, toFile, progress}, signal) => {
    if (!deviceState.getState().isOnline) {
      throw new Error('The Internet connection appears to be offline.');
    }
    const response = await host.download({url: fromUrl, headers, signal});
    if (signal.aborted) {
      throw new Error('Download has been aborted');
    }
    const result = {statusCode: response.status, headers: response.headers};
    if (response.status < 200 || response.status > 299) {
      return result;
    }
    const bytes = convertToBytes(response.content);
    progress({bytesWritten: bytes.length, contentLength: bytes.length});
    await disk.writeBytes(toFile, bytes);
    return {...result, bytesWritten: bytes.length};
  };

  return {
    downloadFile: options => {
      const jobId = abortControllers.length;
      abortControllers.push(new AbortController());
      return {jobId, promise: runJob(options, abortControllers[jobId].signal)};
    },
    stopDownload: jobId => abortControllers[jobId].abort(),
  };
};
