import createFakeServices from '../../dev/fakes/createFakeServices';

test('the URL that launched the app is the initial URL', async () => {
  const {services} = createFakeServices({initialUrl: 'riverpost://inbox'});

  expect(await services.links.getInitialUrl()).toBe('riverpost://inbox');
});

test('a listener receives links until it unsubscribes', () => {
  const {services, controls} = createFakeServices();
  const listener = jest.fn();
  const unsubscribe = services.links.subscribe(listener);

  controls.openLink('riverpost://inbox');
  unsubscribe();
  controls.openLink('riverpost://liked');

  expect(listener.mock.calls).toEqual([['riverpost://inbox']]);
});

test('a URL that no application handles is reported', async () => {
  const {services, modules} = createFakeServices();
  modules.linking.openURL = () => Promise.reject(new Error('no activity'));

  await expect(services.links.openUrl('tel:2505550100')).rejects.toMatchObject({
    code: 'url_not_supported',
  });
});
