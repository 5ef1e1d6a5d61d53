import createDeviceService from './device';

test.each([
  ['Android', 'android'],
  ['iOS', 'ios'],
  ['iPadOS', 'ios'],
])('the system name %s is the platform %s', (systemName, expectedPlatform) => {
  const device = createDeviceService({getSystemName: () => systemName});

  expect(device.getPlatform()).toBe(expectedPlatform);
});
