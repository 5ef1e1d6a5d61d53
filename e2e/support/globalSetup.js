import {buildDevServer} from '../../dev/scripts/devServer';

const configFile = require.resolve('../../dev/preview/vite.config.mjs');

/** Builds the server and the preview, and serves the preview on a free port. */
const runGlobalSetup = async () => {
  const vite = await import('vite');
  buildDevServer();
  await vite.build({configFile});
  const previewServer = await vite.preview({configFile, preview: {port: 0}});
  process.env.PREVIEW_URL = previewServer.resolvedUrls.local[0];
  return () => previewServer.close();
};

export default runGlobalSetup;
