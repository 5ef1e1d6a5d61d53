import createFakeServices from '../../dev/fakes/createFakeServices';
import {createTestFile} from '../../dev/testing/files';
import {SIGN_OUT_TASKS} from '../session/signOutTasks';
import {
  findDownload,
  listDownloads,
  removeDownload,
  saveDownload,
} from './downloads';

const USER_ID = 'mary';

const saveContent = async (files, file, content = '%PDF-') => {
  const sourcePath = files.createTemporaryPath('source');
  await files.writeText(sourcePath, content);
  await saveDownload(files, USER_ID, {file, title: file.fileName, sourcePath});
  return findDownload(files, USER_ID, file.path);
};

test('a download keeps a name with syllabics, accents and spaces', async () => {
  const {files} = createFakeServices().services;
  const fileName = 'ᐊᓂᔑᓈᐯ réunion 1.pdf';

  const {localPath} = await saveContent(files, createTestFile({fileName}));

  expect(await files.getFileInfo(localPath)).toMatchObject({name: fileName});
});

test('two downloads with one name do not overwrite each other', async () => {
  const {files} = createFakeServices().services;

  const first = await saveContent(files, createTestFile(), 'January');
  const second = await saveContent(files, createTestFile(), 'February');

  expect(await files.readText(first.localPath)).toBe('January');
  expect(await files.readText(second.localPath)).toBe('February');
});

test('a file that is saved twice is listed once', async () => {
  const {files} = createFakeServices().services;
  const file = createTestFile();

  await saveContent(files, file);
  await saveContent(files, file);

  expect(await listDownloads(files, USER_ID)).toHaveLength(1);
});

test('a download is not listed for another user or a visitor', async () => {
  const {files} = createFakeServices().services;

  await saveContent(files, createTestFile());

  expect(await listDownloads(files, 'tom')).toEqual([]);
  expect(await listDownloads(files, null)).toEqual([]);
});

test('removing a download deletes its content', async () => {
  const {files} = createFakeServices().services;
  const {file, localPath} = await saveContent(files, createTestFile());

  await removeDownload(files, USER_ID, file.path);

  expect(await files.getFileInfo(localPath)).toBeNull();
});

test('sign-out deletes the downloads', async () => {
  const {services} = createFakeServices();
  const {localPath} = await saveContent(services.files, createTestFile());

  await Promise.all(SIGN_OUT_TASKS.map(task => task(services, USER_ID)));

  expect(await services.files.getFileInfo(localPath)).toBeNull();
});
