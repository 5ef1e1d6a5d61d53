const {execFileSync, spawn} = require('node:child_process');
const {once} = require('node:events');
const path = require('node:path');
const readline = require('node:readline');

const PROJECT_DIRECTORY = path.resolve(__dirname, '../..');
const BINARY_PATH = path.join(PROJECT_DIRECTORY, 'build/dev-server');
const READY_LINE_PATTERN = /^listening on (\S+)/;

const buildDevServer = () =>
  execFileSync('go', ['-C', 'server', 'build', '-o', BINARY_PATH, './dev'], {
    cwd: PROJECT_DIRECTORY,
    stdio: 'inherit',
  });

/**
 * Starts the server's dev entry and resolves once it accepts requests.
 * `onOutput` receives each line of its stdout and stderr.
 */
const startDevServer = ({args, env, onOutput}) =>
  new Promise((resolve, reject) => {
    const child = spawn(BINARY_PATH, args, {env: {...process.env, ...env}});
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
    closed.then(
      ([exitCode]) => reject(new Error(`server exited with code ${exitCode}`)),
      reject,
    );
  });

module.exports = {PROJECT_DIRECTORY, buildDevServer, startDevServer};
