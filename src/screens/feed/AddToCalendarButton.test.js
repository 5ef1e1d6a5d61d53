import {act, screen, waitFor} from '@testing-library/react-native';
import createFakeServices from '../../../dev/fakes/createFakeServices';
import {pressButton} from '../../../dev/testing/interactions';
import {createTestItem} from '../../../dev/testing/items';
import {createTestUser, renderScreen} from '../../../dev/testing/render';
import AddToCalendarButton from './AddToCalendarButton';

const EVENT = createTestItem({
  category: 'event',
  title: 'Winter wellness gathering',
  eventStart: '2027-01-23T19:00:00Z',
  eventEnd: '2027-01-23T23:00:00Z',
  eventLocation: 'Community hall',
});

const addToCalendar = async (item, options) => {
  await renderScreen(<AddToCalendarButton item={item} />, options);
  await pressButton('Add to calendar');
};

beforeEach(() => jest.useFakeTimers());

test('permission is not requested before the first press', async () => {
  const {controls} = await renderScreen(<AddToCalendarButton item={EVENT} />);

  await screen.findByRole('button', {name: 'Add to calendar'});

  expect(controls.getState().permissionRequests).toEqual([]);
});

test('the first press requests permission and adds the event', async () => {
  const {services, controls} = createFakeServices();

  await addToCalendar(EVENT, {services});

  expect(await screen.findByText('Added to your calendar')).toBeOnTheScreen();
  expect(controls.getState()).toMatchObject({
    permissionRequests: ['calendar'],
    calendarEvents: [
      {
        title: 'Winter wellness gathering',
        startDate: '2027-01-23T19:00:00.000Z',
        endDate: '2027-01-23T23:00:00.000Z',
        location: 'Community hall',
      },
    ],
  });
});

test('an event whose time changed updates its entry', async () => {
  const {services, controls} = createFakeServices();
  await addToCalendar(EVENT, {services});
  screen.unmount();

  await addToCalendar(
    {...EVENT, eventStart: '2027-01-23T21:00:00Z'},
    {services},
  );

  expect(await screen.findByText('Updated in your calendar')).toBeOnTheScreen();
  expect(controls.getState().calendarEvents).toMatchObject([
    {startDate: '2027-01-23T21:00:00.000Z'},
  ]);
});

test('an entry that the user deleted is created again', async () => {
  const {services, controls} = createFakeServices();
  await addToCalendar(EVENT, {services});
  const [entry] = controls.getState().calendarEvents;
  act(() => controls.removeCalendarEvent(entry.id));

  await pressButton('Add to calendar');

  expect(controls.getState().calendarEvents).toHaveLength(1);
});

test('an event added by a visitor is not duplicated after sign-in', async () => {
  const {services, controls} = createFakeServices();
  await addToCalendar(EVENT, {services});
  screen.unmount();

  await addToCalendar(EVENT, {services, user: createTestUser()});

  expect(await screen.findByText('Updated in your calendar')).toBeOnTheScreen();
  expect(controls.getState().calendarEvents).toHaveLength(1);
});

test('a phone without a writable calendar is offered only the file', async () => {
  const {services, modules} = createFakeServices();
  modules.calendarEvents.findCalendars = async () => [];

  await addToCalendar(EVENT, {services});

  expect(
    await screen.findByRole('button', {name: 'Share calendar file'}),
  ).toBeOnTheScreen();
  expect(screen.queryByRole('button', {name: 'Open settings'})).toBeNull();
});

describe('when permission is denied', () => {
  const denyPermission = async () => {
    const device = createFakeServices();
    device.controls.setPromptResponse('calendar', 'denied');
    await addToCalendar(EVENT, {services: device.services});
    return device;
  };

  test('the user is told to allow access in settings', async () => {
    await denyPermission();

    expect(
      await screen.findByText('Allow calendar access in settings'),
    ).toBeOnTheScreen();
  });

  test('Open settings opens the system settings of the app', async () => {
    const {controls} = await denyPermission();

    await pressButton('Open settings');

    await waitFor(() =>
      expect(controls.getState().openedUrls).toEqual(['app-settings:']),
    );
  });

  test('the event can be shared as an .ics file', async () => {
    const {controls} = await denyPermission();

    await pressButton('Share calendar file');

    await waitFor(() =>
      expect(controls.getState().shares).toMatchObject([
        {name: 'Winter wellness gathering.ics', mime: 'text/calendar'},
      ]),
    );
  });

  test('a failed share is reported', async () => {
    const {modules} = await denyPermission();
    modules.share.open = () => Promise.reject(new Error('no activity found'));

    await pressButton('Share calendar file');

    expect(await screen.findByText(/couldn’t share/)).toBeOnTheScreen();
  });
});
