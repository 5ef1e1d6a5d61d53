import createFakeServices from '../../dev/fakes/createFakeServices';

const PATH = 'storage/user-1/downloads/ᐊᓂᔑ résumé.pdf';

const createFiles = () => createFakeServices().services.files;

test('a file keeps its name and content', async () => {
  const files = createFiles();

  await files.writeText(PATH, 'ᐊ');

  expect(await files.readText(PATH)).toBe('ᐊ');
  expect(await files.listFiles('storage/user-1/downloads')).toMatchObject([
    {name: 'ᐊᓂᔑ résumé.pdf', path: PATH, sizeBytes: 3, isDirectory: false},
  ]);
});

test('copying replaces an existing destination', async () => {
  const files = createFiles();
  await files.writeText('cache/user-1/source.txt', 'new');
  await files.writeText(PATH, 'old');

  await files.copyFile('cache/user-1/source.txt', PATH);

  expect(await files.readText(PATH)).toBe('new');
});

test('copying a file onto itself keeps it', async () => {
  const files = createFiles();
  await files.writeText(PATH, 'content');

  await files.copyFile(PATH, PATH);

  expect(await files.readText(PATH)).toBe('content');
});

test("removing a user's directory keeps the files of other users", async () => {
  const files = createFiles();
  const otherPath = `${files.getStorageDirectory('user-10')}/draft.txt`;
  await files.writeText(PATH, 'first');
  await files.writeText(otherPath, 'second');

  await files.removePath(files.getStorageDirectory('user-1'));

  expect(await files.getFileInfo(PATH)).toBeNull();
  expect(await files.readText(otherPath)).toBe('second');
});

test('removing a missing path succeeds', async () => {
  await expect(createFiles().removePath(PATH)).resolves.toBeUndefined();
});

test('a failure to remove an existing file is reported', async () => {
  const {services, modules} = createFakeServices();
  await services.files.writeText(PATH, 'content');
  modules.fileSystem.unlink = () => Promise.reject(new Error('EACCES'));

  await expect(services.files.removePath(PATH)).rejects.toThrow('EACCES');
});

test('a missing directory lists as empty', async () => {
  expect(await createFiles().listFiles('storage/user-1')).toEqual([]);
});

test('temporary paths for one name differ', () => {
  const files = createFiles();

  expect(files.createTemporaryPath('a.csv')).not.toBe(
    files.createTemporaryPath('a.csv'),
  );
});

test.each(['/etc/hosts', 'storage/../databases', 'other/a.pdf'])(
  'the path %s is refused',
  async path => {
    await expect(createFiles().readText(path)).rejects.toThrow(RangeError);
  },
);

test('the directory of a stored file is excluded from backups', async () => {
  const {services, modules} = createFakeServices();
  const mkdir = jest.spyOn(modules.fileSystem, 'mkdir');

  await services.files.writeText(PATH, 'content');

  expect(mkdir).toHaveBeenCalledWith(expect.stringMatching(/downloads$/), {
    NSURLIsExcludedFromBackupKey: true,
  });
});
