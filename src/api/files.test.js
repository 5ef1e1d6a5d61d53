import {CanceledError} from 'axios';
import {createApiClient} from './client';
import {UPLOAD_STALL_TIMEOUT_MS, uploadFile} from './files';

const PART = new File(['%PDF-1.7'], 'Agenda.pdf');
const FILE_SIZE_BYTES = 300_000;

/** Starts an upload whose progress and response the test controls. */
const startUpload = async options => {
  const upload = {};
  const httpAdapter = config =>
    new Promise((resolve, reject) => {
      upload.reportProgress = progress =>
        config.onUploadProgress({progress, loaded: progress * FILE_SIZE_BYTES});
      upload.sendResponse = data => resolve({status: 201, data, config});
      config.signal.addEventListener('abort', () =>
        reject(new CanceledError()),
      );
    });
  const client = createApiClient({services: {config: {}, httpAdapter}});
  upload.outcome = uploadFile(client, PART, options).catch(error => error);
  await jest.advanceTimersByTimeAsync(0);
  return upload;
};

beforeEach(() => jest.useFakeTimers());

test('an upload that makes progress outlasts the timeout', async () => {
  const upload = await startUpload();

  for (const progress of [0.25, 0.5, 0.75, 1]) {
    jest.advanceTimersByTime(UPLOAD_STALL_TIMEOUT_MS - 1);
    upload.reportProgress(progress);
  }
  upload.sendResponse({path: '/files/1'});

  expect(await upload.outcome).toEqual({path: '/files/1'});
});

test('a buffered upload has time to be sent at 5 kB a second', async () => {
  const upload = await startUpload();

  upload.reportProgress(1);
  jest.advanceTimersByTime(60_000);
  upload.sendResponse({path: '/files/1'});

  expect(await upload.outcome).toEqual({path: '/files/1'});
});

test('an upload that does not start within 15 s times out', async () => {
  const upload = await startUpload();

  jest.advanceTimersByTime(15_000);

  expect(await upload.outcome).toMatchObject({code: 'timeout'});
});

test('an upload that stalls fails with a retryable timeout', async () => {
  const upload = await startUpload();

  upload.reportProgress(0.5);
  jest.advanceTimersByTime(45_000);

  expect(await upload.outcome).toMatchObject({
    code: 'timeout',
    isRetryable: true,
  });
});

test('an aborted upload fails as cancelled', async () => {
  const controller = new AbortController();
  const upload = await startUpload({signal: controller.signal});

  controller.abort();

  expect(await upload.outcome).toMatchObject({code: 'cancelled'});
});

test('onProgress receives the uploaded fraction', async () => {
  const onProgress = jest.fn();
  const upload = await startUpload({onProgress});

  upload.reportProgress(0.4);

  expect(onProgress).toHaveBeenCalledWith(0.4);
});
