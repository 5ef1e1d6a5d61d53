import {addDays, addHours, format, set} from 'date-fns';

export const getTimeInHours = hourCount =>
  addHours(new Date(), hourCount).toISOString();

/** Returns the instant at `hours` o'clock local time, `dayCount` days from today. */
export const getTimeOnDay = (dayCount, hours) =>
  set(addDays(new Date(), dayCount), {
    hours,
    minutes: 0,
    seconds: 0,
    milliseconds: 0,
  }).toISOString();

export const getDateInDays = dayCount =>
  format(addDays(new Date(), dayCount), 'yyyy-MM-dd');
