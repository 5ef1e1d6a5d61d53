import createFakeServices from '../../dev/fakes/createFakeServices';

test('an export resolves to the rendered image', async () => {
  const {services, modules} = createFakeServices();
  modules.svgRenderer.toDataURL = (svgInstance, callback) => callback('iVBOR');

  expect(await services.svgExport.exportPng({})).toBe('iVBOR');
});

test('an export without an image fails', async () => {
  const {services, modules} = createFakeServices();
  modules.svgRenderer.toDataURL = (svgInstance, callback) => callback();

  await expect(services.svgExport.exportPng({})).rejects.toMatchObject({
    code: 'export_failed',
  });
});
