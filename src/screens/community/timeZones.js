const CANADIAN_TIME_ZONES = [
  {value: 'America/Vancouver', label: 'Pacific (Vancouver)'},
  {value: 'America/Whitehorse', label: 'Yukon (Whitehorse)'},
  {value: 'America/Dawson_Creek', label: 'Northeast B.C. (Dawson Creek)'},
  {value: 'America/Edmonton', label: 'Mountain (Edmonton)'},
  {value: 'America/Regina', label: 'Saskatchewan (Regina)'},
  {value: 'America/Winnipeg', label: 'Central (Winnipeg)'},
  {value: 'America/Toronto', label: 'Eastern (Toronto)'},
  {value: 'America/Halifax', label: 'Atlantic (Halifax)'},
  {value: 'America/St_Johns', label: 'Newfoundland (St. John’s)'},
];

const getCityName = timeZone => timeZone.split('/').pop().replace(/_/g, ' ');

export const getDeviceTimeZone = () =>
  new Intl.DateTimeFormat().resolvedOptions().timeZone;

/** Adds `currentTimeZone` and the phone's to Canada's, so that a community elsewhere finds its own. */
export const listTimeZoneOptions = currentTimeZone => {
  const otherOptions = [...new Set([currentTimeZone, getDeviceTimeZone()])]
    .filter(timeZone =>
      CANADIAN_TIME_ZONES.every(({value}) => value !== timeZone),
    )
    .map(timeZone => ({value: timeZone, label: getCityName(timeZone)}));
  return [...otherOptions, ...CANADIAN_TIME_ZONES];
};
