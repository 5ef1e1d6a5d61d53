import ICAL from 'ical.js';
import {formatBytes} from '../../dev/fakes/bytes';
import {createTestItem} from '../../dev/testing/items';
import {createCalendarEvent, formatICalendar} from './calendarEvent';

const createEvent = overrides =>
  createCalendarEvent(
    createTestItem({eventStart: '2027-01-23T11:00:00-08:00', ...overrides}),
  );

const parseEvent = content =>
  new ICAL.Event(
    ICAL.Component.fromString(content).getFirstSubcomponent('vevent'),
  );

test('an event without an end lasts one hour', () => {
  expect(createEvent().endAt.toISOString()).toBe('2027-01-23T20:00:00.000Z');
});

test('times are written in UTC', () => {
  const event = createEvent({eventEnd: '2027-01-23T15:00:00-08:00'});

  expect(formatICalendar(event)).toContain(
    'DTSTART:20270123T190000Z\r\nDTEND:20270123T230000Z',
  );
});

test('a title with an emoji at the fold round-trips through UTF-8', () => {
  const title = `${'a'.repeat(65)}🔥ᐊ, hall; B`;

  const bytes = new TextEncoder().encode(formatICalendar(createEvent({title})));

  expect(parseEvent(formatBytes(bytes, 'utf8')).summary).toBe(title);
});

test('no line is longer than 75 bytes', () => {
  const content = formatICalendar(createEvent({title: 'ᐊ'.repeat(120)}));

  const lineLengths = content
    .split('\r\n')
    .map(line => new TextEncoder().encode(line).length);

  expect(Math.max(...lineLengths)).toBeLessThanOrEqual(75);
});

test('a line break in the location does not start a property', () => {
  const event = createEvent({eventLocation: 'Hall\r\nSTATUS:CANCELLED'});

  expect(formatICalendar(event)).toContain('LOCATION:Hall\\nSTATUS:CANCELLED');
});

test('an absent location is omitted', () => {
  expect(formatICalendar(createEvent())).not.toContain('LOCATION');
});

test('the UID is the id of the item', () => {
  const content = formatICalendar(createEvent({id: 'item-1'}));

  expect(parseEvent(content).uid).toBe('item-1');
});
