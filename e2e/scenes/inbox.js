import {getBanner, waitForLiveConnection} from '../support/notifications';
import {openLink, restartApp} from '../support/phone';
import {publishItem} from '../support/posts';
import {createStateScenes} from '../support/stateScenes';

const SECONDS_PER_DAY = 24 * 60 * 60;

const EVENT = {
  category: 'event',
  title: 'ᓀᐦᐃᔭᐍᐏᐣ language circle for Elders, parents and youth at the hall',
  eventStart: '2031-01-23T11:00:00-08:00',
};

const POSTS = [
  {daysAgo: 3, category: 'document', title: 'Community health plan'},
  {daysAgo: 1, ...EVENT},
  {daysAgo: 1, category: 'job', title: 'Community health nurse'},
  {daysAgo: 0, title: 'New clinic hours'},
  {daysAgo: 0, title: 'Boil water advisory', isEmergency: true},
];

const signInMember = server =>
  server.signIn('mary@example.org', {displayName: 'Mary Joe'});

const openList = async ({server, admin, openApp}) => {
  const account = await signInMember(server);
  for (const {daysAgo, ...post} of POSTS) {
    await server.setClockOffset(-daysAgo * SECONDS_PER_DAY);
    await publishItem(admin, {...post, notify: true});
  }
  const page = await openApp({account, route: '/inbox'});
  await page.getByRole('tab', {name: 'Inbox, 5 unread'}).waitFor();
  await waitForLiveConnection(page);
  const {items} = await account.get('/notifications');
  const ids = items.slice(2).map(({id}) => id);
  await account.post('/notifications/read', {ids});
  await page.getByRole('tab', {name: 'Inbox, 2 unread'}).waitFor();
  return page;
};

const createBannerScene = (name, post) => ({
  name,
  open: async ({server, admin, openApp}) => {
    const account = await signInMember(server);
    const page = await openApp({account, route: '/more'});
    await waitForLiveConnection(page);
    await publishItem(admin, {...post, notify: true});
    await getBanner(page, post.title).waitFor();
    return page;
  },
});

const createPermissionScene = (name, {permission, route, text}) => ({
  name,
  open: async ({server, openApp}) => {
    const page = await openApp({account: await signInMember(server)});
    await page.evaluate(
      value => window.previewControls.setPermission('notifications', value),
      permission,
    );
    await restartApp(page);
    await page.getByRole('tab', {name: 'Inbox'}).waitFor();
    await openLink(page, route);
    await page.getByRole('button', {name: text}).scrollIntoViewIfNeeded();
    return page;
  },
});

export default [
  {name: 'list', open: openList},
  ...createStateScenes('list', {route: '/inbox', role: 'member'}),
  ...createStateScenes('visitor', {
    route: '/inbox',
    role: 'visitor',
    states: ['empty'],
  }),
  createBannerScene('banner', EVENT),
  createBannerScene('banner-emergency', {
    title: 'Boil water advisory',
    isEmergency: true,
  }),
  createPermissionScene('permission-prompt', {
    permission: 'undetermined',
    route: '/feed',
    text: 'Turn on',
  }),
  createPermissionScene('permission-denied', {
    permission: 'denied',
    route: '/settings',
    text: 'Allow notifications in phone settings',
  }),
];
