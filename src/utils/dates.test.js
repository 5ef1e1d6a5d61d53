import fc from 'fast-check';
import {
  formatDateTime,
  formatDayAndTime,
  formatDeadline,
  formatLongDate,
  formatRelativeTime,
  getDateInTimeZone,
  parseDate,
  formatDateOnly,
} from './dates';

const NOW = new Date(2027, 0, 8, 9, 41);

test('a date-only value keeps its day in a zone behind UTC', () => {
  expect(formatLongDate('2027-03-01')).toBe('March 1, 2027');
});

test('any date-only value survives parsing and serializing', () => {
  const dateOnlyValues = fc
    .date({
      min: new Date('1900-01-01'),
      max: new Date('2100-01-01'),
      noInvalidDate: true,
    })
    .map(date => date.toISOString().slice(0, 10));

  fc.assert(
    fc.property(dateOnlyValues, value => {
      expect(formatDateOnly(parseDate(value))).toBe(value);
    }),
    {seed: 1},
  );
});

test.each([
  ['America/Vancouver', '2027-01-08'],
  ['America/Toronto', '2027-01-09'],
])('the date at 07:30 UTC on January 9 in %s is %s', (timeZone, expected) => {
  expect(getDateInTimeZone('2027-01-09T07:30:00Z', timeZone)).toBe(expected);
});

test('formatDateTime converts an instant to local time', () => {
  expect(formatDateTime('2027-07-24T18:00:00Z', NOW)).toBe(
    'Sat, Jul 24 · 11:00\u00A0a.m.',
  );
});

test.each([
  ['2027-01-08T09:45', 'Just now'],
  ['2027-01-08T09:36', '5 min ago'],
  ['2027-01-08T07:40', '2 h ago'],
  ['2027-01-07T23:00', 'Yesterday'],
  ['2027-01-05T12:00', 'Jan 5'],
  ['2026-12-14T12:00', 'Dec 14, 2026'],
])('formatRelativeTime formats %s as "%s"', (value, expected) => {
  expect(formatRelativeTime(value, NOW)).toBe(expected);
});

test.each([
  ['2027-01-08T07:40', 'today at 7:40\u00A0a.m.'],
  ['2027-01-07T19:00', 'yesterday at 7:00\u00A0p.m.'],
  ['2027-01-09T12:00', 'tomorrow at 12:00\u00A0p.m.'],
  ['2027-01-05T00:05', 'Jan 5 at 12:05\u00A0a.m.'],
])('formatDayAndTime formats %s as "%s"', (value, expected) => {
  expect(formatDayAndTime(value, NOW)).toBe(expected);
});

test.each([
  ['2027-01-08T18:00', '6:00\u00A0p.m.'],
  ['2027-01-10T18:00', 'Sun 6:00\u00A0p.m.'],
  ['2027-01-15T18:00', 'Jan 15, 6:00\u00A0p.m.'],
])('formatDeadline formats %s as "%s"', (value, expected) => {
  expect(formatDeadline(value, NOW)).toBe(expected);
});
