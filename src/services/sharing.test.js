import createFakeServices from '../../dev/fakes/createFakeServices';

const FILE = {
  path: 'storage/user-1/1',
  name: 'ᐊᓂᔑ résumé #2.pdf',
  mime: 'application/pdf',
};

test('a shared file keeps its name and bytes', async () => {
  const {services, controls} = createFakeServices();
  await services.files.writeBase64(FILE.path, 'JVBERi0A/w==');

  await services.sharing.shareFile(FILE);

  expect(controls.getState().shares).toEqual([
    {name: FILE.name, mime: FILE.mime, base64: 'JVBERi0A/w=='},
  ]);
});

test('a file is shared from the cache directory', async () => {
  const {services, modules} = createFakeServices();
  const open = jest.spyOn(modules.share, 'open');
  await services.files.writeText(FILE.path, '%PDF-');

  await services.sharing.shareFile(FILE);

  const [{url}] = open.mock.lastCall;
  expect(url).toContain(`file://${modules.fileSystem.CachesDirectoryPath}/`);
});

test('dismissing the share sheet is not an error', async () => {
  const {services, modules} = createFakeServices();
  modules.share.open = async ({failOnCancel = true}) => {
    if (failOnCancel) {
      throw new Error('User did not share');
    }
  };
  await services.files.writeText(FILE.path, '%PDF-');

  await expect(services.sharing.shareFile(FILE)).resolves.toBeUndefined();
});
