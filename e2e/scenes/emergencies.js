import {subDays} from 'date-fns';
import {
  getCheckInRoute,
  getEmergencyRoute,
  postUpdate,
  publishAlert,
} from '../support/emergency';
import {getButton} from '../support/formFill';
import {createStateScenes} from '../support/stateScenes';

const UNKNOWN_ALERT = {id: '00000000-0000-4000-8000-000000000000'};

const RESPONDENTS = [
  {
    displayName: 'Mary Joe',
    phone: '250-555-0142',
    status: 'need_help',
    note: 'Needs a ride, uses a walker',
  },
  {
    displayName: 'Sam Paul',
    phone: '250-555-0177',
    status: 'need_help',
    note: 'Four people, no fuel',
  },
  {displayName: 'ᒣᕆ ᐊᐦᒑᐦᐠ', status: 'need_help'},
  {displayName: 'Rose Charlie', status: 'safe'},
  {displayName: 'Ben George', status: 'safe'},
  {displayName: 'Alexandria Thunderchild-Williams', phone: '250-555-0163'},
  {displayName: '', phone: '250-555-0119'},
];

const publishAnsweredAlert = async ({server, admin}) => {
  const alert = await publishAlert(admin);
  for (const [index, {status, note, ...profile}] of RESPONDENTS.entries()) {
    const email = `member${index}@example.org`;
    const user = await admin.post('/admin/users', {email, ...profile});
    if (note) {
      const member = await server.signIn(email);
      await member.put(`/items/${alert.id}/check-in`, {status, note});
    } else if (status) {
      await admin.put(`${getEmergencyRoute(alert)}/check-ins/${user.id}`, {
        status,
      });
    }
  }
  return alert;
};

const publishExpiredAlert = admin =>
  publishAlert(admin, {
    title:
      'Boil water advisory for the lower village, the school and the health centre ᓂᐱᐩ',
    body: '',
    checkInRequested: false,
    publishAt: subDays(new Date(), 5),
  });

const openCheckIn = async context => {
  const route = getCheckInRoute(await publishAnsweredAlert(context));
  const page = await context.openApp({account: context.admin, route});
  await getButton(page, 'Call Sam Paul').waitFor();
  return page;
};

const openEmergency = async ({admin, openApp}, alert) => {
  const page = await openApp({account: admin, route: getEmergencyRoute(alert)});
  await page.getByText('Edit the post').waitFor();
  return page;
};

const createUpdateFormScene = (name, actionName) => ({
  name,
  open: async context => {
    const page = await openEmergency(
      context,
      await publishAlert(context.admin),
    );
    await page.getByRole('button', {name: actionName}).click();
    await page.getByText('emails 1 person').waitFor();
    return page;
  },
});

/** Presses the control with `role` and `controlName`, then waits for `expectedText`. */
const createCheckInScene = (
  name,
  {role = 'button', controlName, expectedText},
) => ({
  name,
  open: async context => {
    const page = await openCheckIn(context);
    await page.getByRole(role, {name: controlName}).click();
    await page.getByText(expectedText).waitFor();
    return page;
  },
});

export default [
  ...createStateScenes('list', {route: '/admin/emergencies', role: 'admin'}),
  {
    name: 'list',
    open: async ({server, admin, openApp}) => {
      await publishAnsweredAlert({server, admin});
      await publishExpiredAlert(admin);
      const outage = await publishAlert(admin, {title: 'Power outage'});
      await postUpdate(admin, outage, {kind: 'all_clear'});
      const page = await openApp({account: admin, route: '/admin/emergencies'});
      await page.getByText('3 need help').waitFor();
      return page;
    },
  },
  {
    name: 'manage',
    open: async context =>
      openEmergency(context, await publishAnsweredAlert(context)),
  },
  {
    name: 'manage-expired',
    open: async context =>
      openEmergency(context, await publishExpiredAlert(context.admin)),
  },
  {
    name: 'manage-ended',
    open: async context => {
      const alert = await publishAlert(context.admin);
      await postUpdate(context.admin, alert, {kind: 'all_clear'});
      return openEmergency(context, alert);
    },
  },
  ...createStateScenes('manage', {
    route: getEmergencyRoute(UNKNOWN_ALERT),
    role: 'admin',
  }),
  createUpdateFormScene('update-form', 'Post an update'),
  createUpdateFormScene('extension-form', 'Extend the alert'),
  createUpdateFormScene('all-clear-form', 'End with an all-clear'),
  {name: 'check-in', open: openCheckIn},
  createCheckInScene('check-in-no-answer', {
    role: 'tab',
    controlName: 'No answer',
    expectedText: '250-555-0163',
  }),
  createCheckInScene('check-in-search', {
    controlName: 'Find a person',
    expectedText: 'Ben George',
  }),
  createCheckInScene('check-in-record', {
    controlName: /^Sam Paul/,
    expectedText: 'What did they tell you?',
  }),
  createCheckInScene('check-in-reminder', {
    controlName: 'Remind 3 people',
    expectedText: 'Send reminder',
  }),
  {
    name: 'check-in-no-requests',
    open: async ({admin, openApp}) => {
      const route = getCheckInRoute(await publishAlert(admin));
      const page = await openApp({account: admin, route});
      await page.getByText('No requests for help').waitFor();
      return page;
    },
  },
  ...createStateScenes('check-in', {
    route: getCheckInRoute(UNKNOWN_ALERT),
    role: 'admin',
    states: ['loading', 'error', 'offline'],
  }),
];
