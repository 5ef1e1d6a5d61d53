import {publishItem} from './posts';

export const ALERT_TITLE = 'Evacuation order';

/** Publishes an emergency for all members, with a check-in. */
export const publishAlert = (admin, overrides) =>
  publishItem(admin, {
    title: ALERT_TITLE,
    body: 'The river is rising. **Leave the lower village now** and go to the community hall. Bring your medications.',
    audience: 'members',
    isEmergency: true,
    checkInRequested: true,
    ...overrides,
  });

export const getEmergencyRoute = alert => `/admin/emergencies/${alert.id}`;

export const getCheckInRoute = alert => `${getEmergencyRoute(alert)}/check-in`;

export const postUpdate = (admin, alert, input) =>
  admin.post(`${getEmergencyRoute(alert)}/updates`, input);
