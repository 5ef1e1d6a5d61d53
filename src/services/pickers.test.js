import createFakeServices from '../../dev/fakes/createFakeServices';

const PHOTO = {name: 'IMG_1.heic', content: 'pixels'};

const createDevice = (...selectedFiles) => {
  const {services, controls, modules} = createFakeServices();
  controls.selectFiles(selectedFiles);
  return {...services, controls, modules};
};

test.each([
  ['takePhoto', null],
  ['pickPhotos', []],
  ['pickDocument', null],
  ['pickSpreadsheet', null],
])('cancelling %s resolves to %j', async (methodName, expectedResult) => {
  const {pickers} = createDevice();

  expect(await pickers[methodName]()).toEqual(expectedResult);
});

test('a photo is resized to a JPEG without metadata', async () => {
  const {pickers, modules} = createDevice(PHOTO);
  const resize = jest.spyOn(modules.imageResizer, 'createResizedImage');

  const photo = await pickers.takePhoto();

  const [, maxWidth, maxHeight, format, , , , keepMetadata] =
    resize.mock.lastCall;
  expect({maxWidth, maxHeight, format, keepMetadata}).toEqual({
    maxWidth: 2048,
    maxHeight: 2048,
    format: 'JPEG',
    keepMetadata: false,
  });
  expect(photo).toMatchObject({mime: 'image/jpeg', sizeBytes: 6});
});

test('no copy of a photo remains after temporary files are removed', async () => {
  const {pickers, files, modules} = createDevice(PHOTO);
  const {readDir, CachesDirectoryPath} = modules.fileSystem;
  await pickers.takePhoto();

  await files.removeTemporaryFiles();

  expect(await readDir(CachesDirectoryPath)).toEqual([]);
});

test('photos beyond maxCount are dropped', async () => {
  const {pickers} = createDevice(PHOTO, PHOTO, PHOTO);

  expect(await pickers.pickPhotos({maxCount: 2})).toHaveLength(2);
});

test('photos picked together have different names', async () => {
  const {pickers} = createDevice(PHOTO, PHOTO);

  const [firstPhoto, secondPhoto] = await pickers.pickPhotos({maxCount: 2});

  expect(firstPhoto.name).not.toBe(secondPhoto.name);
});

test('a denied camera permission is reported', async () => {
  const {pickers, controls} = createDevice(PHOTO);
  controls.setPermission('camera', 'denied');

  await expect(pickers.takePhoto()).rejects.toMatchObject({
    code: 'permission_denied',
  });
});

test('a photo that cannot be decoded is reported', async () => {
  const {pickers, modules} = createDevice(PHOTO);
  modules.imageResizer.createResizedImage = () =>
    Promise.reject(new Error('invalid Bitmap result'));

  await expect(pickers.pickPhotos()).rejects.toMatchObject({
    code: 'picker_failed',
  });
});

test('a document keeps its name and bytes', async () => {
  const {pickers, files} = createDevice({
    name: 'ᐊᓂᔑ résumé.pdf',
    content: '%PDF-1.7',
  });

  const file = await pickers.pickDocument();

  expect(file).toMatchObject({name: 'ᐊᓂᔑ résumé.pdf', sizeBytes: 8});
  expect(await files.readText(file.path)).toBe('%PDF-1.7');
});

test.each([
  ['application/pdf', '%PDF-1.7'],
  ['image/jpeg', [0xff, 0xd8, 0xff, 0xe0]],
  ['image/png', [0x89, 0x50, 0x4e, 0x47]],
])('%s is detected from the content', async (expectedMime, content) => {
  const {pickers} = createDevice({name: 'scan.txt', content});

  expect((await pickers.pickDocument()).mime).toBe(expectedMime);
});

test.each([
  ['text', 'plain text'],
  ['an empty file', ''],
])('%s named .pdf is refused', async (_, content) => {
  const {pickers} = createDevice({name: 'letter.pdf', content});

  await expect(pickers.pickDocument()).rejects.toMatchObject({
    code: 'unsupported_file_type',
  });
});

test.each([
  ['roster.csv', 'email,name', /csv$/],
  ['roster.xlsx', 'PK\x03\x04', /spreadsheetml\.sheet$/],
])('%s is accepted as a spreadsheet', async (name, content, expectedMime) => {
  const {pickers} = createDevice({name, content});

  expect((await pickers.pickSpreadsheet()).mime).toMatch(expectedMime);
});
