import {createDownloadDevice} from '../../dev/testing/files';
import {createApiClient} from '../api/client';
import {loadFile, trimDirectory} from './fileCache';

const THUMBNAIL = {path: '/files/1', variant: 'thumbnail'};

const createAccess = (services, userId) => ({
  services,
  client: createApiClient({services}),
  userId,
  token: userId && `token-${userId}`,
});

test('a thumbnail is requested with the Bearer header', async () => {
  const {services, handleDownload} = createDownloadDevice();

  await loadFile(createAccess(services, 'mary'), THUMBNAIL);

  expect(handleDownload).toHaveBeenCalledWith({
    url: 'https://riverpost.test/files/1?variant=thumbnail',
    headers: {Authorization: 'Bearer token-mary'},
  });
});

test('a visitor sends no Authorization header', async () => {
  const {services, handleDownload} = createDownloadDevice();

  await loadFile(createAccess(services, null), THUMBNAIL);

  expect(handleDownload.mock.lastCall[0].headers).toEqual({});
});

test('a cached file loads offline', async () => {
  const {services, controls} = createDownloadDevice('pixels');
  await loadFile(createAccess(services, 'mary'), THUMBNAIL);

  controls.setOnline(false);
  const localPath = await loadFile(createAccess(services, 'mary'), THUMBNAIL);

  expect(await services.files.readText(localPath)).toBe('pixels');
});

test('a cached file does not load for another user', async () => {
  const {services, handleDownload} = createDownloadDevice();
  await loadFile(createAccess(services, 'mary'), THUMBNAIL);

  handleDownload.mockReturnValue({status: 404});

  await expect(
    loadFile(createAccess(services, 'tom'), THUMBNAIL),
  ).rejects.toMatchObject({code: 'file_not_found'});
});

test('trimDirectory removes the oldest files first', async () => {
  jest.useFakeTimers();
  const {files} = createDownloadDevice().services;
  for (const name of ['oldest', 'older', 'newest']) {
    await files.writeText(`cache/${name}`, '12345');
    jest.advanceTimersByTime(1000);
  }

  await trimDirectory(files, 'cache', 10);

  const names = (await files.listFiles('cache')).map(entry => entry.name);
  expect(names.sort()).toEqual(['newest', 'older']);
});
