/** Facts about the device and the installed build, over device-info. */
const createDeviceService = deviceInfo => ({
  // Apple devices report "iOS" or "iPadOS".
  getPlatform: () =>
    deviceInfo.getSystemName() === 'Android' ? 'android' : 'ios',
  getAppVersion: () =>
    `${deviceInfo.getVersion()} (${deviceInfo.getBuildNumber()})`,
});

export default createDeviceService;
