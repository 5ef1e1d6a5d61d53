/** Waits until the app has connected `connectionCount` times since it started. */
export const waitForLiveConnection = (page, connectionCount = 1) =>
  page.waitForFunction(
    count => window.previewControls?.getLiveConnectionCount() >= count,
    connectionCount,
  );

export const getBanner = (page, title) =>
  page.getByRole('button', {name: `Open notification: ${title}`});
