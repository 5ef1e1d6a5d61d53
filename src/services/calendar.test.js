import createFakeServices from '../../dev/fakes/createFakeServices';

const EVENT = {
  title: 'Band meeting',
  startAt: '2027-01-23T11:00:00-08:00',
  endAt: '2027-01-23T12:00:00-08:00',
  location: 'Community hall',
  notes: 'Lunch is provided.',
  url: 'riverpost://items/1',
};

const createDevice = () => {
  const {services, controls} = createFakeServices();
  controls.setPermission('calendar', 'granted');
  return {
    calendar: services.calendar,
    listEvents: () => controls.getState().calendarEvents,
  };
};

test('an event is created in the writable calendar', async () => {
  const {calendar, listEvents} = createDevice();

  await calendar.saveEvent(EVENT);

  expect(listEvents()).toMatchObject([{calendarId: '2'}]);
});

test('the notes end with the link to the post', async () => {
  const {calendar, listEvents} = createDevice();

  await calendar.saveEvent(EVENT);

  expect(listEvents()).toMatchObject([
    {notes: 'Lunch is provided.\n\nriverpost://items/1'},
  ]);
});

test('an update clears a location that was removed', async () => {
  const {calendar, listEvents} = createDevice();
  const {eventId} = await calendar.saveEvent(EVENT);

  await calendar.saveEvent({...EVENT, eventId, location: undefined});

  expect(listEvents()).toMatchObject([{location: ''}]);
});

test('an unrelated event that has the stored id is not overwritten', async () => {
  const {calendar, listEvents} = createDevice();
  const {eventId} = await calendar.saveEvent({
    ...EVENT,
    title: 'Dentist',
    url: 'https://example.org',
  });

  await calendar.saveEvent({...EVENT, eventId});

  expect(listEvents()).toMatchObject([
    {title: 'Dentist'},
    {title: 'Band meeting'},
  ]);
});
