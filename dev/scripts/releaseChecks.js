const path = require('node:path');

const DEVELOPMENT_DIRECTORIES = ['dev', 'e2e'];

/** Throws unless `url`, the value of `key` in app.json, is an HTTPS URL. */
const assertHttpsUrl = (key, url) => {
  if (!URL.canParse(url) || new URL(url).protocol !== 'https:') {
    throw new Error(`${key} "${url}" in app.json is not an HTTPS URL`);
  }
};

/** Throws if a source map's `sources` include development code. */
const assertNoDevelopmentSources = (sources, projectDirectory) => {
  const developmentSources = sources
    .map(source => path.resolve(projectDirectory, source))
    .map(source => path.relative(projectDirectory, source))
    .filter(source =>
      DEVELOPMENT_DIRECTORIES.includes(source.split(path.sep)[0]),
    );
  if (developmentSources.length > 0) {
    throw new Error(
      `release bundle contains development code: ${developmentSources.join(', ')}`,
    );
  }
};

module.exports = {assertHttpsUrl, assertNoDevelopmentSources};
