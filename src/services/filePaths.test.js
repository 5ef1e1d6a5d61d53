import {buildFileUri, sanitizeFileName} from './filePaths';

test.each([
  ['syllabics, accents and spaces', 'ᐊᓂᔑ résumé 2.pdf', 'ᐊᓂᔑ résumé 2.pdf'],
  ['a decomposed accent', 'e\u0301.pdf', '\u00e9.pdf'],
  ['path separators', '../a/b\\c.pdf', '_a_b_c.pdf'],
  ['a control character', 'a\nb.pdf', 'a_b.pdf'],
  ['only dots', '..', 'file'],
  ['only an extension', '.pdf', 'file.pdf'],
  ['no characters', '', 'file'],
])('a name with %s becomes a valid file name', (_, name, expectedName) => {
  expect(sanitizeFileName(name)).toBe(expectedName);
});

test('a long name is truncated by bytes and keeps its extension', () => {
  expect(sanitizeFileName(`${'ᐊ'.repeat(120)}.ics`)).toBe(
    `${'ᐊ'.repeat(65)}.ics`,
  );
});

test('a file URI percent-encodes each path segment', () => {
  expect(buildFileUri('/files/100% #1.pdf')).toBe(
    'file:///files/100%25%20%231.pdf',
  );
});
