import {formatEventTimes, formatJobClosing, getKeyDate} from './itemLabels';

test.each([
  ['2027-01-29', 'Closes Jan 29'],
  ['2027-01-08', 'Closes today'],
  ['2027-01-07', 'Closed Jan 7'],
])('on January 8 a closing date of %s reads "%s"', (closesAt, expected) => {
  expect(formatJobClosing(closesAt, '2027-01-08')).toBe(expected);
});

test.each([
  [undefined, '11:00\u00A0a.m.'],
  ['2027-01-23T15:00', '11:00\u00A0a.m. to 3:00\u00A0p.m.'],
  [
    '2027-01-24T15:00',
    '11:00\u00A0a.m. to Sunday, January 24 at 3:00\u00A0p.m.',
  ],
])('an event that ends at %s reads "%s"', (eventEnd, expected) => {
  expect(formatEventTimes({eventStart: '2027-01-23T11:00', eventEnd})).toBe(
    expected,
  );
});

test.each([
  ['2027-01-24', {label: 'Sat, Jan 23 · 11:00\u00A0a.m.', isPast: false}],
  ['2027-01-25', {label: 'Held Jan 23', isPast: true}],
])('on %s an event of January 23 to 24 has the date %j', (today, expected) => {
  const event = {eventStart: '2027-01-23T11:00', eventEnd: '2027-01-24T15:00'};

  expect(getKeyDate(event, today)).toEqual(expected);
});
