const {assertHttpsUrl, assertNoDevelopmentSources} = require('./releaseChecks');

test('an HTTPS server URL is accepted', () => {
  expect(() =>
    assertHttpsUrl('serverUrl', 'https://app.example.org'),
  ).not.toThrow();
});

test.each(['http://app.example.org', 'app.example.org', undefined])(
  'the server URL %s is refused',
  serverUrl => {
    expect(() => assertHttpsUrl('serverUrl', serverUrl)).toThrow(
      'not an HTTPS URL',
    );
  },
);

test('a source from dev/ is refused by name', () => {
  const sources = ['/app/index.js', '/app/dev/fakes/bytes.js'];

  expect(() => assertNoDevelopmentSources(sources, '/app')).toThrow('bytes.js');
});

test('other directories named dev are accepted', () => {
  const sources = ['/home/dev/app/node_modules/library/dev/index.js'];

  expect(() =>
    assertNoDevelopmentSources(sources, '/home/dev/app'),
  ).not.toThrow();
});
