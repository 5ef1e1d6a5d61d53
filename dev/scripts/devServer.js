const {execFileSync, spawn} = require('node:child_process');
const {once} = require('node:events');
const path = require('node:path');
const readline = require('node:readline');

const SERVER_DIRECTORY = path.resolve(__dirname, '../../server');
const BINARY_PATH = path.resolve(__dirname, '../../build/dev-server');
const READY_LINE_PATTERN = /^listening on (\S+)/;

const buildDevServer = () =>
  execFileSync('go', ['build', '-o', BINARY_PATH, './dev'], {
    cwd: SERVER_DIRECTORY,
    stdio: 'inherit',
  });

/**
 * Starts the server's dev entry and resolves once it accepts requests.
 * `onOutput` receives each line of its stdout and stderr.
 */
const startDevServer = ({args, env, onOutput}) =>
  new Promise((resolve, reject) => {
    const child = spawn(BINARY_PATH, args, {
      cwd: SERVER_DIRECTORY,
      env: {...process.env, ...env},
    });
    const closed = once(child, 'close');
    const stop = () => {
      child.kill('SIGTERM');
      return closed;
    };

    readline.createInterface(child.stderr).on('line', onOutput);
    readline.createInterface(child.stdout).on('line', line => {
      const url = READY_LINE_PATTERN.exec(line)?.[1];
      if (url) {
        resolve({url, stop, closed});
      } else {
        onOutput(line);
      }
    });
    closed.then(([exitCode]) => {
      const error = new Error(`server exited with code ${exitCode}`);
      reject(Object.assign(error, {exitCode}));
    }, reject);
  });

module.exports = {buildDevServer, startDevServer};
