import {parseLinkUrl} from './linkUrl';

test.each([
  ['https://example.org/a?b=c', 'https://example.org/a?b=c'],
  [' www.example.org/jobs ', 'https://www.example.org/jobs'],
  ['office@example.org', 'mailto:office@example.org'],
  ['+1 (250) 555-0100', 'tel:+12505550100'],
  ['811', 'tel:811'],
  ['ftp://example.org', null],
  ['the band office', null],
  ['', null],
])('parseLinkUrl converts %j to %j', (text, expectedUrl) => {
  expect(parseLinkUrl(text)).toBe(expectedUrl);
});
