import {countCodePoints, formatCount, getInitials} from './text';

test.each([
  ['syllabics', 'ᐊᐃᐅ', 3],
  ['a surrogate pair', '🔥', 1],
  ['a combining mark with a composed form', 'e\u0301', 1],
  ['a combining mark without a composed form', 'ƛ\u0315', 2],
])('countCodePoints counts %s', (_, text, expectedCount) => {
  expect(countCodePoints(text)).toBe(expectedCount);
});

test.each([
  [0, '0 people'],
  [1, '1 person'],
  [1500, '1,500 people'],
])('formatCount formats %d as "%s"', (count, expected) => {
  expect(formatCount(count, 'person', 'people')).toBe(expected);
});

test.each([
  [' mary ann  joe ', 'MJ'],
  ['ᐊᓂ', 'ᐊ'],
  ['', ''],
])('the initials of "%s" are "%s"', (name, expected) => {
  expect(getInitials(name)).toBe(expected);
});
