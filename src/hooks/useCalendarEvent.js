import {useServices} from '../context/ServicesContext';
import ServiceError from '../services/ServiceError';
import {getDeviceStorageKey} from '../store/storageKeys';
import {createCalendarEvent, formatICalendar} from '../utils/calendarEvent';

/** Returns the actions that export the event of `item` to a calendar. */
export const useCalendarEvent = item => {
  const {calendar, files, sharing, storage} = useServices();

  /** Resolves to `{isUpdate}`, which is true if the entry already existed. */
  const saveToCalendar = async () => {
    if ((await calendar.requestPermission()) !== 'granted') {
      throw new ServiceError('permission_denied', 'calendar access is denied');
    }
    // The calendar belongs to the phone, so the key names no user: signing in
    // after adding an event must not lead to a second entry.
    const storageKey = getDeviceStorageKey(`calendarEventIds/${item.id}`);
    const {eventId, isUpdate} = await calendar.saveEvent({
      ...createCalendarEvent(item),
      eventId: await storage.getItem(storageKey),
    });
    await storage.setItem(storageKey, eventId);
    return {isUpdate};
  };

  const shareCalendarFile = async () => {
    const path = files.createTemporaryPath(`${item.title}.ics`);
    await files.writeText(path, formatICalendar(createCalendarEvent(item)));
    await sharing.shareFile({path, mime: 'text/calendar'});
  };

  return {saveToCalendar, shareCalendarFile};
};
