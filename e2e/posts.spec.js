import {addDays, format} from 'date-fns';
import {createPdfFile} from '../dev/seed/sampleFiles';
import {expect, test} from './support/fixtures';
import {getButton} from './support/formFill';
import {openLink, restartApp, setOnline} from './support/phone';
import {
  attachFile,
  createGroup,
  fillField,
  pickDateTime,
  publishItem,
  publishToGroup,
} from './support/posts';

const DAY_SECONDS = 86_400;

const listFeedTitles = async account =>
  (await account.get('/feed')).items.map(item => item.title);

const startPost = async (openApp, admin) => {
  const page = await openApp({account: admin, route: '/admin/compose'});
  await fillField(page, 'Title', 'Lunch on Friday');
  return page;
};

const signInGroupMember = async ({server, admin}, groupName) => {
  const group = await createGroup(admin, groupName);
  const member = await server.signIn(`${groupName.toLowerCase()}@example.org`);
  await admin.patch(`/admin/users/${member.user.id}`, {groupIds: [group.id]});
  return member;
};

test('acceptance check 2: a post for one group reaches its member and not a member of another group', async ({
  server,
  admin,
  openApp,
}) => {
  const elder = await signInGroupMember({server, admin}, 'Elders');
  const youth = await signInGroupMember({server, admin}, 'Youth');

  await publishToGroup(await startPost(openApp, admin), 'Elders');

  const elderPage = await openApp({account: elder});
  await expect(elderPage.getByRole('article')).toHaveText([/Lunch on Friday/]);
  const youthPage = await openApp({account: youth});
  await expect(youthPage.getByText('Nothing posted yet')).toBeVisible();
});

test('a link to another group’s post shows nothing of it', async ({
  server,
  admin,
  openApp,
}) => {
  const elders = await createGroup(admin, 'Elders');
  const youth = await signInGroupMember({server, admin}, 'Youth');
  const item = await publishItem(admin, {
    audience: 'groups',
    groupIds: [elders.id],
  });

  const page = await openApp({account: youth, route: `/items/${item.id}`});

  await expect(
    page.getByText(/This post is(n’t| no longer) available/),
  ).toBeVisible();
});

test('a post written offline survives a restart with its attachment and is published later', async ({
  admin,
  openApp,
}) => {
  const page = await startPost(openApp, admin);
  await attachFile(
    page,
    await createPdfFile({name: 'Menu.pdf', title: 'Menu'}),
  );
  await expect(page.getByText(/^Uploaded/)).toBeVisible();
  await setOnline(page, false);
  await getButton(page, 'Publish').click();
  await expect(page.getByRole('alert')).toContainText(/You.re offline/);

  await restartApp(page);
  await setOnline(page, true);
  await openLink(page, '/admin/compose');
  await expect(page.getByText('Menu.pdf')).toBeVisible();
  await getButton(page, 'Publish').click();

  await expect.poll(() => listFeedTitles(admin)).toEqual(['Lunch on Friday']);
});

test('a post corrected after a lost response is published once', async ({
  server,
  admin,
  openApp,
}) => {
  const page = await startPost(openApp, admin);
  const dropResponse = async route => {
    await route.fetch();
    await route.abort();
  };
  await page.route(`${server.url}/admin/items`, dropResponse, {times: 1});
  await getButton(page, 'Publish').click();
  await expect(page.getByRole('alert')).toBeVisible();

  await fillField(page, 'Title', 'Lunch on Thursday');
  await getButton(page, 'Publish').click();

  await expect(page.getByText('Post published')).toBeVisible();
  expect(await listFeedTitles(admin)).toEqual(['Lunch on Thursday']);
});

test('a scheduled post is published when its time passes', async ({
  server,
  admin,
  openApp,
}) => {
  const page = await startPost(openApp, admin);
  await getButton(page, 'Schedule').click();
  await pickDateTime(
    page,
    'Publish on',
    format(addDays(new Date(), 2), "yyyy-MM-dd'T09:00'"),
  );
  await getButton(page, 'Schedule post').click();
  await expect(page.getByText(/^Scheduled for/)).toBeVisible();
  expect(await listFeedTitles(admin)).toEqual([]);

  await server.setClockOffset(4 * DAY_SECONDS);

  await expect.poll(() => listFeedTitles(admin)).toEqual(['Lunch on Friday']);
});

test('the post list shows an edit after saving', async ({admin, openApp}) => {
  await publishItem(admin, {title: 'Lunch on Friday'});
  const page = await openApp({account: admin, route: '/admin/items'});
  await getButton(page, /^Lunch on Friday/).click();

  await fillField(page, 'Title', 'Lunch on Thursday');
  await getButton(page, 'Save changes').click();

  await expect(getButton(page, 'Options for Lunch on Thursday')).toBeVisible();
});

test('an archived post leaves an open feed', async ({admin, openApp}) => {
  await publishItem(admin, {title: 'Lunch on Friday'});
  const visitorPage = await openApp();
  await expect(visitorPage.getByText('Lunch on Friday')).toBeVisible();
  const page = await openApp({account: admin, route: '/admin/items'});

  await getButton(page, 'Options for Lunch on Friday').click();
  await getButton(page, 'Archive').click();
  await getButton(page, 'Archive post').click();

  await expect(visitorPage.getByText('Nothing posted yet')).toBeVisible();
});
