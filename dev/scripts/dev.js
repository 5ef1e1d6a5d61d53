const {spawn} = require('node:child_process');
const {parseArgs} = require('node:util');
const {buildDevServer, startDevServer} = require('./devServer');

const EMPTY_DATABASE_NAME = 'riverpost_dev_empty';
const METRO_PORT = process.env.RCT_METRO_PORT ?? '8081';

const runningServices = [];

const startMetro = () => {
  const cliPath = require.resolve('react-native/cli.js');
  const child = spawn(
    process.execPath,
    [cliPath, 'start', '--no-interactive', '--port', METRO_PORT],
    {stdio: ['ignore', 'ignore', 'inherit']},
  );
  return {stop: () => child.kill()};
};

const startPreview = async ({serverUrl, isSeeded}) => {
  process.env.VITE_SERVER_URL = serverUrl;
  process.env.VITE_IS_SEEDED = isSeeded;
  const vite = await import('vite');
  const viteServer = await vite.createServer({
    configFile: require.resolve('../preview/vite.config.mjs'),
  });
  await viteServer.listen();
  return {url: viteServer.resolvedUrls.local[0], stop: viteServer.close};
};

const seedEmptyDatabase = async serverUrl => {
  const {createDevServerClient} = await import('../seed/devServerClient.mjs');
  const {seedCommunity} = await import('../seed/index.mjs');
  const server = createDevServerClient(serverUrl);
  const {isSetUp} = await server.visitor.get('/community');
  if (!isSetUp) {
    await seedCommunity(server);
  }
};

const runDevEnvironment = async () => {
  const {values} = parseArgs({options: {empty: {type: 'boolean'}}});
  const isSeeded = !values.empty;

  buildDevServer();
  const server = await startDevServer({
    args: isSeeded ? [] : ['-database', EMPTY_DATABASE_NAME],
    onOutput: console.log,
  });
  runningServices.push(server);

  if (isSeeded) {
    await seedEmptyDatabase(server.url);
  }

  runningServices.push(startMetro());
  const preview = await startPreview({serverUrl: server.url, isSeeded});
  runningServices.push(preview);

  console.log(`
  Preview  ${preview.url}
  Server   ${server.url}
  Metro    http://localhost:${METRO_PORT}

Sign-in codes are printed here. Ctrl-C stops all three.
`);
  await server.closed;
};

const stopAndExit = async exitCode => {
  await Promise.all(runningServices.map(service => service.stop()));
  process.exit(exitCode);
};

process.on('SIGINT', () => stopAndExit(0));
process.on('SIGTERM', () => stopAndExit(0));

runDevEnvironment().then(
  () => stopAndExit(0),
  error => {
    // A server that fails to start has already printed the cause.
    if (error.exitCode === undefined) {
      console.error(error.message);
    }
    return stopAndExit(1);
  },
);
