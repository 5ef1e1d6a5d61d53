import ServiceError from './ServiceError';

/** The device calendar, over react-native-calendar-events. */
const createCalendarService = calendarEvents => {
  const requestPermission = async () =>
    (await calendarEvents.requestPermissions()) === 'authorized'
      ? 'granted'
      : 'denied';

  // Without a calendarId Android writes to calendar 1, which may be read-only.
  const findWritableCalendarId = async () => {
    const calendars = await calendarEvents.findCalendars();
    const writableCalendars = calendars.filter(
      calendar => calendar.allowsModifications,
    );
    if (writableCalendars.length === 0) {
      throw new ServiceError(
        'no_writable_calendar',
        `none of ${calendars.length} calendars allows modifications`,
      );
    }
    const primaryCalendar = writableCalendars.find(({isPrimary}) => isPrimary);
    return (primaryCalendar ?? writableCalendars[0]).id;
  };

  // Android reports success for an update of a deleted event, and gives the
  // same id to an unrelated event after its calendar data has been reset.
  const hasEvent = async (eventId, url) => {
    const event = eventId && (await calendarEvents.findEventById(eventId));
    const notes = event?.notes ?? event?.description ?? '';
    return notes.includes(url);
  };

  /**
   * Updates the event `eventId` if it still exists, else creates one. `url` is
   * appended to the notes, where it marks the event as this app's.
   */
  const saveEvent = async ({
    eventId,
    title,
    startAt,
    endAt,
    location,
    notes,
    url,
  }) => {
    const notesWithUrl = notes ? `${notes}\n\n${url}` : url;
    const isUpdate = await hasEvent(eventId, url);
    const target = isUpdate
      ? {id: eventId}
      : {calendarId: await findWritableCalendarId()};
    const savedEventId = await calendarEvents.saveEvent(title, {
      ...target,
      // Android parses only UTC with milliseconds.
      startDate: new Date(startAt).toISOString(),
      endDate: new Date(endAt).toISOString(),
      // An empty string clears the previous value; an omitted key keeps it.
      location: location ?? '',
      // iOS reads `notes` and Android reads `description`.
      notes: notesWithUrl,
      description: notesWithUrl,
    });
    return {eventId: savedEventId, isUpdate};
  };

  return {requestPermission, saveEvent};
};

export default createCalendarService;
