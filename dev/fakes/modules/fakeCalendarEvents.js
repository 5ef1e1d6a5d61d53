import uuid from 'react-native-uuid';

const DATE_PATTERN = /^\d{4}-\d\d-\d\dT\d\d:\d\d:\d\d\.\d{3}Z$/;
const CALENDARS = [
  {id: '1', title: 'Holidays', allowsModifications: false, isPrimary: false},
  {id: '2', title: 'Personal', allowsModifications: true, isPrimary: true},
];
const DEFAULT_CALENDAR_IDS = {android: '1', ios: '2'};
const NOTES_KEYS = {android: 'description', ios: 'notes'};

/** Fake of react-native-calendar-events. */
export const createFakeCalendarEvents = ({platform, deviceState}) => {
  const assertPermission = () => {
    if (deviceState.getState().permissions.calendar !== 'granted') {
      throw new Error('unauthorized to access calendar');
    }
  };

  const findEventById = async id => {
    assertPermission();
    const event = deviceState.findRecord('calendarEvents', id);
    return event ? {id, [NOTES_KEYS[platform]]: event.notes} : null;
  };

  const updateEvent = (id, fields) => {
    const event = deviceState.findRecord('calendarEvents', id);
    if (event) {
      deviceState.removeRecord('calendarEvents', id);
      deviceState.appendRecord('calendarEvents', {...event, ...fields});
    } else if (platform === 'ios') {
      throw new Error('saveEvent error');
    }
    return id;
  };

  const createEvent = (fields, calendarId = DEFAULT_CALENDAR_IDS[platform]) => {
    const id = uuid.v4();
    deviceState.appendRecord('calendarEvents', {id, calendarId, ...fields});
    return id;
  };

  const saveEvent = async (title, details) => {
    assertPermission();
    const {id, calendarId, startDate, endDate, location} = details;
    if (!DATE_PATTERN.test(startDate) || !DATE_PATTERN.test(endDate)) {
      throw new Error(`Unparseable date: "${startDate}" or "${endDate}"`);
    }
    const notes = details[NOTES_KEYS[platform]];
    const fields = {title, startDate, endDate, location, notes};
    return id ? updateEvent(id, fields) : createEvent(fields, calendarId);
  };

  return {
    requestPermissions: async () =>
      deviceState.requestPermission('calendar') === 'granted'
        ? 'authorized'
        : 'denied',
    findCalendars: async () => {
      assertPermission();
      return CALENDARS;
    },
    findEventById,
    saveEvent,
  };
};
