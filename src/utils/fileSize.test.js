import {formatFileSize} from './fileSize';

test.each([
  [1, '1 KB'],
  [184 * 1024, '184 KB'],
  [1023 * 1024, '1 MB'],
  [2_516_582, '2.4 MB'],
  [10 * 1024 * 1024, '10 MB'],
])('formatFileSize formats %d bytes as "%s"', (sizeBytes, expected) => {
  expect(formatFileSize(sizeBytes)).toBe(expected);
});
