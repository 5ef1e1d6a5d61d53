// ESLint rules against APIs that Node and Chromium have, so that every test
// passes, and that Hermes or React Native lacks or implements only in part.
// `no-undef` already covers crypto, structuredClone and TextDecoder.

const message = 'Hermes or React Native does not fully implement it.';

const GLOBALS = ['document', 'navigator', 'URL', 'URLSearchParams', 'window'];
const INSTANCE_METHODS = ['formatRange', 'throwIfAborted', 'toSorted'];
const STATIC_MEMBERS = {
  AbortSignal: ['abort', 'any', 'timeout'],
  Array: ['fromAsync'],
  Intl: [
    'DisplayNames',
    'ListFormat',
    'Locale',
    'PluralRules',
    'RelativeTimeFormat',
    'Segmenter',
    'supportedValuesOf',
  ],
};

module.exports = {
  'no-restricted-globals': ['error', ...GLOBALS.map(name => ({name, message}))],
  'no-restricted-properties': [
    'error',
    ...INSTANCE_METHODS.map(property => ({property, message})),
    ...Object.entries(STATIC_MEMBERS).flatMap(([object, properties]) =>
      properties.map(property => ({object, property, message})),
    ),
  ],
  'no-restricted-syntax': [
    'error',
    {
      selector:
        'MemberExpression[property.name!="next"] > CallExpression.object[arguments.length=0][callee.property.name=/^(entries|keys|values)$/]',
      message: 'Hermes has no iterator helpers. Spread the iterator first.',
    },
  ],
};
