import createFakeServices from '../../dev/fakes/createFakeServices';

const REQUEST = {
  url: 'https://riverpost.test/files/1',
  headers: {Authorization: 'Bearer token'},
  path: 'storage/user-1/agenda.pdf',
};

const createDevice = (response = {status: 200, content: 'new'}) => {
  const {services, controls, modules} = createFakeServices();
  const handleDownload = jest.fn(() => response);
  controls.setDownloadHandler(handleDownload);
  return {files: services.files, controls, modules, handleDownload};
};

test('a download sends its headers', async () => {
  const {files, handleDownload} = createDevice();

  await files.downloadFile(REQUEST);

  expect(handleDownload).toHaveBeenCalledWith({
    url: REQUEST.url,
    headers: REQUEST.headers,
  });
});

test('a successful download replaces the file', async () => {
  const {files} = createDevice();
  await files.writeText(REQUEST.path, 'old');

  const result = await files.downloadFile(REQUEST);

  expect(result).toEqual({status: 200, sizeBytes: 3});
  expect(await files.readText(REQUEST.path)).toBe('new');
});

test('a download reports its progress', async () => {
  const {files} = createDevice();
  const onProgress = jest.fn();

  await files.downloadFile({...REQUEST, onProgress});

  expect(onProgress).toHaveBeenCalledWith({receivedBytes: 3, totalBytes: 3});
});

test('an error status is returned and keeps the existing file', async () => {
  const {files} = createDevice({status: 404});
  await files.writeText(REQUEST.path, 'old');

  const result = await files.downloadFile(REQUEST);

  expect(result.status).toBe(404);
  expect(await files.readText(REQUEST.path)).toBe('old');
});

test.each(['Content-Type', 'content-type'])(
  'a response with %s text/html fails and is not saved',
  async headerName => {
    const {files} = createDevice({
      status: 200,
      headers: {[headerName]: 'text/html; charset=utf-8'},
      content: '<h1>Down for maintenance</h1>',
    });

    await expect(files.downloadFile(REQUEST)).rejects.toMatchObject({
      code: 'network_error',
    });
    expect(await files.getFileInfo(REQUEST.path)).toBeNull();
  },
);

test('a download without a network fails', async () => {
  const {files, controls} = createDevice();
  controls.setOnline(false);

  await expect(files.downloadFile(REQUEST)).rejects.toMatchObject({
    code: 'network_error',
  });
});

test('an interruption that is reported only as resumable fails', async () => {
  const {files, modules} = createDevice();
  modules.fileSystem.downloadFile = ({resumable}) => {
    resumable();
    return {jobId: 1, promise: new Promise(() => {})};
  };

  await expect(files.downloadFile(REQUEST)).rejects.toMatchObject({
    code: 'network_error',
  });
});

test('an interrupted download leaves no partial file', async () => {
  const {files, modules} = createDevice();
  modules.fileSystem.downloadFile = ({toFile}) => ({
    promise: modules.fileSystem
      .writeFile(toFile, 'partial', 'utf8')
      .then(() => Promise.reject(new Error('connection reset'))),
  });

  await expect(files.downloadFile(REQUEST)).rejects.toThrow('failed');

  expect(await files.getFileInfo(REQUEST.path)).toBeNull();
  expect(await files.listFiles('temporary')).toEqual([]);
});

test('aborting the signal cancels a running download', async () => {
  const {files, controls} = createDevice();
  const abortController = new AbortController();
  controls.setDownloadHandler(async () => {
    await Promise.resolve();
    abortController.abort();
    return {status: 200, content: 'new'};
  });

  await expect(
    files.downloadFile({...REQUEST, signal: abortController.signal}),
  ).rejects.toMatchObject({code: 'cancelled'});
  expect(await files.getFileInfo(REQUEST.path)).toBeNull();
});
