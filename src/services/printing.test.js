import createFakeServices from '../../dev/fakes/createFakeServices';

const PATH = 'storage/user-1/ᐊ notice';

const printFile = async (platform, mime) => {
  const {services, controls} = createFakeServices({platform});
  await services.files.writeBase64(PATH, 'AAEC');
  await services.printing.printFile({path: PATH, name: 'Notice', mime});
  return controls.getState().printJobs;
};

test.each([
  ['android', 'application/pdf'],
  ['ios', 'application/pdf'],
  ['ios', 'image/jpeg'],
])('%s prints %s from an unencoded path', async (platform, mime) => {
  expect(await printFile(platform, mime)).toEqual([
    {name: 'Notice', filePath: expect.stringMatching(/^\/.*\/ᐊ notice$/)},
  ]);
});

test('android prints a JPEG as an HTML page', async () => {
  expect(await printFile('android', 'image/jpeg')).toEqual([
    {
      name: 'Notice',
      html: expect.stringContaining('src="data:image/jpeg;base64,AAEC"'),
    },
  ]);
});

test('HTML is printed unchanged', async () => {
  const {services, controls} = createFakeServices();
  const job = {html: '<h1>ᐊ</h1>', name: 'Record'};

  await services.printing.printHtml(job);

  expect(controls.getState().printJobs).toEqual([job]);
});
