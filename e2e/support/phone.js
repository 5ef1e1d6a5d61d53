import {buildPhoneUrl, parsePhoneUrl} from '../../dev/preview/phoneUrl';

const NETWORK_HANDLERS = {
  offline: route => route.abort('internetdisconnected'),
  // A route that is never settled keeps its request pending.
  pending: () => {},
  failing: route =>
    route.fulfill({
      status: 500,
      json: {code: 'internal_error', message: 'simulated server failure'},
    }),
};

const waitForAppStart = page => page.locator('#root > *').waitFor();

export const launchApp = async (page, {serverUrl, network, startState}) => {
  if (network) {
    await page.route(`${serverUrl}/**`, NETWORK_HANDLERS[network]);
  }
  const phoneUrl = buildPhoneUrl(serverUrl, {
    ...startState,
    isOffline: network === 'offline',
  });
  await page.goto(process.env.PREVIEW_URL + phoneUrl);
  await waitForAppStart(page);
};

/** Switches airplane mode, which lasts across `restartApp`. */
export const setOnline = async (page, isOnline) => {
  const {serverUrl} = parsePhoneUrl(new URL(page.url()));
  if (isOnline) {
    await page.unroute(`${serverUrl}/**`);
  } else {
    await page.route(`${serverUrl}/**`, NETWORK_HANDLERS.offline);
  }
  await page.evaluate(
    value => window.previewControls.setOnline(value),
    isOnline,
  );
};

/** Discards the app's memory and keeps its storage, keychain and files. */
export const restartApp = async page => {
  // A reload aborts the IndexedDB transactions that are still open.
  await page.evaluate(() => window.previewControls.waitForWrites());
  await page.reload();
  await waitForAppStart(page);
};

export const openLink = (page, route) =>
  page.evaluate(
    url => window.previewControls.openLink(url),
    `riverpost:/${route}`,
  );

/** Returns what the fake native modules have recorded. */
export const getDeviceState = page =>
  page.evaluate(() => window.previewControls.getState());

/** Waits for the share sheet, and returns the text of the file that it received. */
export const readSharedText = async page => {
  await page.waitForFunction(
    () => window.previewControls.getState().shares.length > 0,
  );
  const [share] = (await getDeviceState(page)).shares;
  return Buffer.from(share.base64, 'base64').toString('utf8');
};
