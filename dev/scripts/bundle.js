// Builds the release bundles for Android and iOS and compiles them to Hermes
// bytecode, as Gradle and Xcode do. It needs neither platform's SDK.
const {execFileSync} = require('node:child_process');
const fs = require('node:fs');
const path = require('node:path');
const {privacyPolicyUrl, serverUrl} = require('../../app.json');
const {assertHttpsUrl, assertNoDevelopmentSources} = require('./releaseChecks');

const PROJECT_DIRECTORY = path.resolve(__dirname, '../..');
const HERMESC_PATHS = {
  darwin: 'hermesc/osx-bin/hermesc',
  linux: 'hermesc/linux64-bin/hermesc',
  win32: 'hermesc/win64-bin/hermesc.exe',
};

const resolvePackageFile = (packageName, filePath) =>
  path.join(require.resolve(`${packageName}/package.json`), '..', filePath);

const runCommand = (command, args) =>
  execFileSync(command, args, {cwd: PROJECT_DIRECTORY, stdio: 'inherit'});

const buildBundle = (platform, bundlePath) =>
  runCommand(process.execPath, [
    resolvePackageFile('react-native', 'cli.js'),
    'bundle',
    `--platform=${platform}`,
    '--entry-file=index.js',
    '--dev=false',
    '--minify=false',
    `--bundle-output=${bundlePath}`,
    `--sourcemap-output=${bundlePath}.map`,
    `--assets-dest=${path.dirname(bundlePath)}`,
  ]);

const compileBundle = (bundlePath, bytecodePath) =>
  runCommand(
    resolvePackageFile('hermes-compiler', HERMESC_PATHS[process.platform]),
    ['-emit-binary', '-O', '-w', '-out', bytecodePath, bundlePath],
  );

const buildRelease = platform => {
  const outputDirectory = path.join(PROJECT_DIRECTORY, 'build', platform);
  const bundlePath = path.join(outputDirectory, 'index.bundle');
  const bytecodePath = path.join(outputDirectory, 'index.hbc');
  fs.rmSync(outputDirectory, {recursive: true, force: true});
  fs.mkdirSync(outputDirectory, {recursive: true});

  buildBundle(platform, bundlePath);
  const {sources} = JSON.parse(fs.readFileSync(`${bundlePath}.map`, 'utf8'));
  assertNoDevelopmentSources(sources, PROJECT_DIRECTORY);
  compileBundle(bundlePath, bytecodePath);

  const sizeMiB = (fs.statSync(bytecodePath).size / 2 ** 20).toFixed(1);
  process.stdout.write(
    `${bytecodePath}: ${sources.length} modules, ${sizeMiB} MiB\n`,
  );
};

try {
  assertHttpsUrl('serverUrl', serverUrl);
  assertHttpsUrl('privacyPolicyUrl', privacyPolicyUrl);
  ['android', 'ios'].forEach(buildRelease);
} catch (error) {
  process.stderr.write(`${error.message}\n`);
  process.exitCode = 1;
}
