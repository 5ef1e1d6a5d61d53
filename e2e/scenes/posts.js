import {addDays, addHours, startOfHour, subDays} from 'date-fns';
import {createPdfFile, createPhotoFile} from '../../dev/seed/sampleFiles';
import {openLink, setOnline} from '../support/phone';
import {
  attachFile,
  createGroup,
  fillField,
  publishItem,
} from '../support/posts';
import {createStateScenes} from '../support/stateScenes';

const clickButton = (page, name) =>
  page.getByRole('button', {name, exact: true}).click();
const waitForText = (page, text) => page.getByText(text).first().waitFor();

const openNewPost = async ({server, admin, openApp}) => {
  await server.signIn('mary@example.org');
  for (const name of ['Elders', 'Staff', 'Youth', 'Parents']) {
    await createGroup(admin, name);
  }
  const page = await openApp({account: admin, route: '/admin/compose'});
  await fillField(page, 'Title', 'Elders’ lunch moves to Friday');
  await fillField(
    page,
    'Message',
    'The hall kitchen is being repaired, so this week’s lunch is on Friday at noon.',
  );
  await waitForText(page, 'Goes to 2 people');
  return page;
};

const openNewAlert = async ({server, admin, openApp}) => {
  await server.signIn('mary@example.org');
  const page = await openApp({
    account: admin,
    route: '/admin/compose?isEmergency=true',
  });
  await fillField(page, 'Title', 'Evacuation order for River Road');
  await waitForText(page, 'Goes to 2 people');
  return page;
};

const openEvent = async ({admin, openApp}) => {
  const photo = await admin.upload(await createPhotoFile({name: 'River.jpg'}));
  const agenda = await admin.upload(
    await createPdfFile({name: 'Agenda.pdf', title: 'Agenda'}),
  );
  const eventStart = startOfHour(addDays(new Date(), 15));
  const item = await publishItem(admin, {
    category: 'event',
    title: 'Winter wellness gathering',
    body: 'Lunch, a flu clinic and a walk by the river. **Rides are free for Elders.**',
    imagePaths: [photo.path],
    attachmentIds: [agenda.id],
    eventStart,
    eventEnd: addHours(eventStart, 4),
    eventLocation: 'Community hall',
  });
  const page = await openApp({
    account: admin,
    route: `/admin/compose?itemId=${item.id}`,
  });
  await waitForText(page, 'River.jpg');
  return page;
};

const openList = async ({admin, openApp}) => {
  const now = new Date();
  const elders = await createGroup(admin, 'Elders');
  const items = [
    {title: 'Boil water advisory', isEmergency: true},
    {title: 'Elders’ lunch', audience: 'groups', groupIds: [elders.id]},
    {title: 'Community health nurse', category: 'job'},
    {
      title:
        'ᓀᐦᐃᔭᐍᐏᐣ language classes for families start again at the learning centre this month',
      audience: 'members',
    },
    {title: 'Annual report', category: 'document', audience: 'members'},
  ];
  for (const [index, item] of items.entries()) {
    await publishItem(admin, {...item, publishAt: subDays(now, index)});
  }
  await publishItem(admin, {
    title: 'Band meeting reminder',
    status: 'scheduled',
    publishAt: startOfHour(addDays(now, 3)),
  });
  const page = await openApp({account: admin, route: '/admin/items'});
  await waitForText(page, 'News · Elders');
  return page;
};

const openSettings = async ({admin, openApp}) => {
  const page = await openApp({account: admin, route: '/admin/community'});
  await waitForText(page, 'Community name');
  return page;
};

const createScene = (name, openScreen, interact) => ({
  name,
  open: async fixtures => {
    const page = await openScreen(fixtures);
    await interact?.(page);
    return page;
  },
});

const createClickSequence = (buttonNames, expectedText) => async page => {
  for (const name of buttonNames) {
    await clickButton(page, name);
  }
  await waitForText(page, expectedText);
};

export default [
  createScene('compose', openNewPost),
  createScene('compose-groups', openNewPost, async page => {
    await page.getByRole('tab', {name: 'Groups'}).click();
    await page.getByRole('checkbox', {name: 'Elders'}).click();
    await waitForText(page, 'Goes to 0 people');
  }),
  createScene('compose-job', openNewPost, page =>
    page.getByRole('radio', {name: 'Job'}).click(),
  ),
  createScene('compose-invalid', openNewPost, async page => {
    await fillField(page, 'Title', '');
    await page.getByRole('radio', {name: 'Event', exact: true}).click();
    await clickButton(page, 'Publish');
    await waitForText(page, 'Enter a title');
  }),
  createScene('compose-offline', openNewPost, async page => {
    await setOnline(page, false);
    await clickButton(page, 'Publish');
    await page.getByRole('alert').waitFor();
  }),
  createScene('compose-leave-upload', openNewPost, async page => {
    await setOnline(page, false);
    await attachFile(
      page,
      await createPdfFile({name: 'Menu.pdf', title: 'Menu'}),
    );
    await waitForText(page, 'Menu.pdf');
    await clickButton(page, 'Back');
    await waitForText(page, 'Keep editing');
  }),
  createScene('compose-restored', openNewPost, async page => {
    await clickButton(page, 'Back');
    await page.getByLabel('Title').waitFor({state: 'detached'});
    await openLink(page, '/admin/compose');
    await waitForText(page, 'Start over');
  }),
  createScene(
    'link',
    openNewPost,
    createClickSequence(['Add a link'], 'Text to show'),
  ),
  createScene(
    'schedule',
    openNewPost,
    createClickSequence(['Schedule'], 'Publish on'),
  ),
  createScene('alert', openNewAlert, page =>
    page.getByRole('button', {name: 'Pinned until'}).scrollIntoViewIfNeeded(),
  ),
  createScene(
    'alert-confirmation',
    openNewAlert,
    createClickSequence(['Send alert'], 'Send now'),
  ),
  createScene('edit', openEvent),
  createScene(
    'preview',
    openEvent,
    createClickSequence(['Preview'], 'How people will see'),
  ),
  createScene('list', openList),
  createScene('list-scheduled', openList, async page => {
    await page.getByRole('radio', {name: 'Scheduled'}).click();
    await waitForText(page, 'Band meeting reminder');
  }),
  createScene(
    'list-menu',
    openList,
    createClickSequence(['Options for Elders’ lunch'], 'Takes it off'),
  ),
  createScene(
    'list-archive',
    openList,
    createClickSequence(
      ['Options for Elders’ lunch', 'Archive'],
      'Archive post',
    ),
  ),
  createScene('community', openSettings),
  createScene(
    'community-time-zone',
    openSettings,
    createClickSequence([/^Time zone/], 'Yukon'),
  ),
  ...createStateScenes('list', {route: '/admin/items', role: 'admin'}),
  ...createStateScenes('edit', {
    route: '/admin/compose?itemId=00000000-0000-4000-8000-000000000000',
    role: 'admin',
  }),
  ...createStateScenes('community', {
    route: '/admin/community',
    role: 'admin',
    states: ['loading', 'error', 'offline'],
  }),
];
