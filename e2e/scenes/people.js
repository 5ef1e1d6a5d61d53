import {createForm, submitForm, updateForm} from '../support/forms';
import {filterByAction} from '../support/people';
import {setOnline} from '../support/phone';
import {publishItem} from '../support/posts';
import {createSamplePeople} from '../support/samplePeople';
import {createStateScenes} from '../support/stateScenes';

const UNKNOWN_ID = '00000000-0000-4000-8000-000000000000';
const FAILURE_STATES = ['loading', 'error', 'offline'];

const waitUntilLoaded = async page => {
  await page.getByRole('button', {name: 'Back'}).waitFor();
  await page
    .getByRole('progressbar', {name: 'Loading', exact: true})
    .first()
    .waitFor({state: 'hidden'});
};

/** `getRoute(people, admin)` may add more data, and `interact(page)` runs once it has loaded. */
const createScene = (name, getRoute, interact) => ({
  name,
  open: async ({server, admin, openApp}) => {
    const route = await getRoute(
      await createSamplePeople({server, admin}),
      admin,
    );
    const page = await openApp({account: admin, route});
    await waitUntilLoaded(page);
    await interact?.(page);
    return page;
  },
});

const pressAndWait = (name, expectedText) => async page => {
  await page.getByRole('button', {name}).click();
  await page.getByText(expectedText).last().waitFor();
};

const openGroupsTab = page => page.getByRole('tab', {name: 'Groups'}).click();

const getListRoute = () => '/admin/users';
const getPendingAccountRoute = ({pending}) => `/admin/users/${pending.user.id}`;
const getPendingListRoute = () => '/admin/users?filter=pending';
const getAddRoute = () => '/admin/add-user';
const getAccountRoute = ({mary}) => `/admin/users/${mary.id}`;
const getGroupRoute = ({elders}) => `/admin/groups/${elders.id}`;

const prepareActivityLog = async ({rita, pending}, admin) => {
  const form = await createForm(admin, {audience: 'public'});
  const submission = await submitForm(pending, form);
  await admin.get(`/admin/submissions/export?formId=${form.id}`);
  await admin.delete(`/admin/users/${pending.user.id}/sessions`);
  await updateForm(admin, form, {
    reviewPolicy: 'chosen_admins',
    reviewerIds: [rita.user.id],
  });
  await rita.get(`/admin/submissions/${submission.id}`);
  await publishItem(rita, {title: 'Elders’ lunch moves to Friday'});
  return '/admin/activity';
};

const prepareRestrictedForm = async ({rita}, admin) => {
  const form = await createForm(admin, {
    reviewPolicy: 'chosen_admins',
    reviewerIds: [admin.user.id, rita.user.id],
  });
  return `/admin/form-builder?formId=${form.id}`;
};

export default [
  createScene('list', getListRoute),
  createScene('list-cached', getListRoute, page => setOnline(page, false)),
  createScene('list-waiting', getPendingListRoute),
  createScene('list-no-results', getListRoute, async page => {
    await page.getByRole('searchbox').fill('zachary');
    await page.getByText('Nobody found').waitFor();
  }),
  createScene(
    'approve-dialog',
    getPendingAccountRoute,
    pressAndWait('Approve account', 'Anyone can type'),
  ),
  createScene('add', getAddRoute),
  createScene(
    'add-invalid',
    getAddRoute,
    pressAndWait('Add person', 'Enter a name'),
  ),
  createScene('account', getAccountRoute),
  createScene('account-end', getAccountRoute, page =>
    page.getByText('Removes their').scrollIntoViewIfNeeded(),
  ),
  createScene('account-long', ({longNamed}) => `/admin/users/${longNamed.id}`),
  createScene('account-waiting', getPendingAccountRoute),
  createScene(
    'account-suspended',
    ({suspended}) => `/admin/users/${suspended.id}`,
  ),
  createScene(
    'account-groups',
    getAccountRoute,
    pressAndWait(/^Groups/, 'Youth'),
  ),
  createScene(
    'role-dialog',
    getAccountRoute,
    pressAndWait('Make an admin', 'Whoever signs in'),
  ),
  createScene(
    'suspend-dialog',
    getAccountRoute,
    pressAndWait('Suspend account', 'records are kept'),
  ),
  createScene('groups', getListRoute, openGroupsTab),
  createScene('group-new', getListRoute, async page => {
    await openGroupsTab(page);
    await pressAndWait('New group', 'Create group')(page);
  }),
  createScene('group', getGroupRoute),
  createScene('group-no-members', ({youth}) => `/admin/groups/${youth.id}`),
  createScene('group-add-people', getGroupRoute, async page => {
    await page.getByRole('button', {name: 'Add people'}).click();
    await page.getByRole('checkbox', {name: 'Dana Williams'}).click();
  }),
  createScene(
    'group-delete-dialog',
    getGroupRoute,
    pressAndWait('Delete group', 'will be lost'),
  ),
  createScene('activity', prepareActivityLog),
  createScene(
    'activity-person-filter',
    prepareActivityLog,
    pressAndWait('Filter by person', 'agnes@'),
  ),
  createScene(
    'activity-action-filter',
    prepareActivityLog,
    pressAndWait('Filter by action', 'Everything in'),
  ),
  createScene('activity-no-results', prepareActivityLog, async page => {
    await filterByAction(page, 'Emergencies', 'Extended an alert');
    await page.getByText('No activity found').waitFor();
  }),
  createScene('picker', prepareRestrictedForm, page =>
    page.getByText('Choose reviewers').scrollIntoViewIfNeeded(),
  ),
  createScene(
    'picker-sheet',
    prepareRestrictedForm,
    pressAndWait('Choose reviewers', '2 chosen'),
  ),
  {
    name: 'groups-empty',
    open: async ({admin, openApp}) => {
      const page = await openApp({account: admin, route: getListRoute()});
      await openGroupsTab(page);
      await page.getByText('No groups yet').waitFor();
      return page;
    },
  },
  ...createStateScenes('list', {
    route: getListRoute(),
    role: 'admin',
    states: FAILURE_STATES,
  }),
  ...createStateScenes('account', {
    route: `/admin/users/${UNKNOWN_ID}`,
    role: 'admin',
  }),
  ...createStateScenes('group', {
    route: `/admin/groups/${UNKNOWN_ID}`,
    role: 'admin',
  }),
  ...createStateScenes('activity', {
    route: '/admin/activity',
    role: 'admin',
    states: FAILURE_STATES,
  }),
];
