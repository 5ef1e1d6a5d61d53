import {addDays} from 'date-fns/addDays';
import {createTestItem} from './items';

/** Returns an active alert with a check-in, valid as an Item and as an Emergency. */
export const createTestAlert = overrides =>
  createTestItem({
    title: 'Evacuation order',
    isEmergency: true,
    checkInRequested: true,
    expiresAt: addDays(new Date(), 3).toISOString(),
    groupIds: [],
    safeCount: 368,
    needHelpCount: 3,
    noAnswerCount: 41,
    ...overrides,
  });

export const createTestCheckIn = overrides => ({
  status: 'need_help',
  note: 'Needs a ride',
  isRecordedByAdmin: false,
  answeredAt: new Date().toISOString(),
  ...overrides,
});
