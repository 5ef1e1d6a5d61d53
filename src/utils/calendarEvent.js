import {addHours} from 'date-fns/addHours';
import ICAL from 'ical.js';

const DEFAULT_DURATION_HOURS = 1;

// RFC 5545 limits a line to 75 bytes, and ical.js does not count the space
// that starts a continuation line.
ICAL.foldLength = 74;

const convertToUtcTime = date => ICAL.Time.fromJSDate(date, true);

// ical.js escapes a line feed but not a carriage return.
const normalizeLineBreaks = text => text.replace(/\r\n?/g, '\n');

/** Returns the calendar event for an item that has an `eventStart`. */
export const createCalendarEvent = item => {
  const startAt = new Date(item.eventStart);
  return {
    uid: item.id,
    title: item.title,
    startAt,
    endAt: item.eventEnd
      ? new Date(item.eventEnd)
      : addHours(startAt, DEFAULT_DURATION_HOURS),
    location: item.eventLocation,
    notes: item.excerpt,
    url: `riverpost://items/${item.id}`,
    updatedAt: new Date(item.updatedAt),
  };
};

/**
 * Returns the content of an .ics file for `event`. The UID is stable, so a
 * calendar that imports the file again can recognize the event.
 */
export const formatICalendar = event => {
  const eventComponent = new ICAL.Component('vevent');
  const texts = {
    uid: event.uid,
    summary: event.title,
    location: event.location,
    description: event.notes,
    url: event.url,
  };
  for (const [name, text] of Object.entries(texts)) {
    if (text) {
      eventComponent.addPropertyWithValue(name, normalizeLineBreaks(text));
    }
  }
  eventComponent.addPropertyWithValue(
    'dtstamp',
    convertToUtcTime(event.updatedAt),
  );
  eventComponent.addPropertyWithValue(
    'dtstart',
    convertToUtcTime(event.startAt),
  );
  eventComponent.addPropertyWithValue('dtend', convertToUtcTime(event.endAt));

  const calendarComponent = new ICAL.Component('vcalendar');
  calendarComponent.addPropertyWithValue('version', '2.0');
  calendarComponent.addPropertyWithValue('prodid', '-//Riverpost//App//EN');
  calendarComponent.addSubcomponent(eventComponent);
  return `${calendarComponent.toString()}\r\n`;
};
