import {formatDayAndTime, formatDeadline} from '../../utils/dates';

/** Describes an Emergency or EmergencySummary at `now`, in epoch milliseconds. */
export const getEmergencyState = ({expiresAt, endedAt}, now) => {
  if (endedAt) {
    return {
      isActive: false,
      icon: 'check-circle',
      tone: 'success',
      label: `All clear ${formatDayAndTime(endedAt, now)}`,
    };
  }
  if (now < Date.parse(expiresAt)) {
    return {
      isActive: true,
      icon: 'alert',
      tone: 'danger',
      label: `Pinned until ${formatDeadline(expiresAt, now)}`,
    };
  }
  return {
    isActive: false,
    icon: 'clock-alert-outline',
    tone: 'neutral',
    label: `Expired ${formatDayAndTime(expiresAt, now)}`,
  };
};
