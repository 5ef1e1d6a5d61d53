import {addDays, addHours, format, set, subDays, subHours} from 'date-fns';
import {createPdfFile, createPhotoFile} from '../../dev/seed/sampleFiles';
import {expect} from '../support/fixtures';
import {setOnline} from '../support/phone';
import {publishItem} from '../support/posts';
import {createStateScenes} from '../support/stateScenes';

const MISSING_ITEM_ROUTE = '/items/00000000-0000-4000-8000-000000000000';

const JOB_BODY = `Full time at the health centre, with housing.

## What you will do

- Visit Elders at home
- Run the weekly clinic and the **immunization program**

## How to apply

1. Update your résumé
2. Send it to jobs@example.org or call 250-555-0100

> Community members are encouraged to apply.

| Hours | Pay |
| --- | --- |
| 37.5 a week | $48 to $56 an hour |`;

const publishEvent = async admin => {
  const photo = await admin.upload(await createPhotoFile());
  const agenda = await admin.upload(await createPdfFile());
  const eventStart = set(addDays(new Date(), 15), {hours: 11, minutes: 0});
  return publishItem(admin, {
    category: 'event',
    title: 'Winter wellness gathering',
    body: 'Join us for lunch, a flu clinic and a walk by the river. **Rides are free for Elders.** Call the health centre by Thursday to book a seat.',
    imagePaths: [photo.path],
    attachmentIds: [agenda.id],
    eventStart,
    eventEnd: addHours(eventStart, 4),
    eventLocation: 'Community hall',
    publishAt: subHours(new Date(), 2),
  });
};

const publishJob = admin =>
  publishItem(admin, {
    category: 'job',
    title: 'Community health nurse',
    body: JOB_BODY,
    jobClosesAt: format(addDays(new Date(), 21), 'yyyy-MM-dd'),
    publishAt: subDays(new Date(), 1),
  });

const publishPastEvent = admin =>
  publishItem(admin, {
    category: 'event',
    title: 'Band meeting',
    eventStart: subDays(new Date(), 9),
    eventLocation: 'Community hall',
    publishAt: subDays(new Date(), 20),
  });

const publishClosedJob = admin =>
  publishItem(admin, {
    category: 'job',
    title: 'Medical van driver',
    jobClosesAt: format(subDays(new Date(), 3), 'yyyy-MM-dd'),
    publishAt: subDays(new Date(), 20),
  });

const publishEmergency = admin =>
  publishItem(admin, {
    title: 'Boil water advisory',
    body: 'Boil tap water for **one full minute** before drinking or cooking. Bottled water is at the community hall.',
    isEmergency: true,
  });

const publishGallery = async admin => {
  const uploadPhoto = async palette =>
    (await admin.upload(await createPhotoFile({palette}))).path;
  return publishItem(admin, {
    category: 'press',
    title:
      'ᓀᐦᐃᔭᐍᐏᐣ and Nəxʷsƛ̕ay̓əmúcən teachers sign a five-year agreement to bring language classes to every school',
    body: '',
    imagePaths: await Promise.all(
      ['dawn', 'autumn', 'night', 'winter'].map(uploadPhoto),
    ),
    publishAt: subDays(new Date(), 9),
  });
};

const openFeed = async ({server, admin, openApp}) => {
  const [event] = await Promise.all(
    [publishEvent, publishJob, publishEmergency, publishGallery].map(publish =>
      publish(admin),
    ),
  );
  const member = await server.signIn('mary@example.org', {
    displayName: 'Mary Joe',
  });
  await member.put(`/items/${event.id}/like`);
  const page = await openApp({account: member});
  await expect(page.locator('img')).toHaveCount(2);
  return page;
};

const createFeedScene = (name, interact) => ({
  name,
  open: async fixtures => {
    const page = await openFeed(fixtures);
    await interact(page);
    return page;
  },
});

const createSearchScene = (name, searchText, expectedText) =>
  createFeedScene(name, async page => {
    await page.getByRole('button', {name: 'Search'}).click();
    await page.getByRole('searchbox').fill(searchText);
    await page
      .getByRole('heading')
      .or(page.getByRole('article'))
      .filter({hasText: expectedText})
      .waitFor();
  });

const createDetailScene = (name, publish) => ({
  name,
  open: async ({admin, openApp}) => {
    const item = await publish(admin);
    const page = await openApp({route: `/items/${item.id}`});
    await page.getByRole('heading', {name: item.title}).waitFor();
    const photos = page.getByRole('button', {name: 'Open photo'});
    await expect(photos.locator('img')).toHaveCount(item.imagePaths.length);
    return page;
  },
});

export default [
  {name: 'list', open: openFeed},
  ...createStateScenes('list', {route: '/feed', role: 'member'}),
  ...['visitor', 'admin'].flatMap(role =>
    createStateScenes(`list-${role}`, {
      route: '/feed',
      role,
      states: ['empty'],
    }),
  ),
  {
    name: 'list-past',
    open: async ({admin, openApp}) => {
      await Promise.all([
        publishPastEvent(admin),
        publishClosedJob(admin),
        publishJob(admin),
      ]);
      const page = await openApp();
      await page.getByText(/^Held /).waitFor();
      return page;
    },
  },
  createFeedScene('list-category', async page => {
    await page.getByRole('radio', {name: 'Press releases'}).click();
  }),
  createFeedScene('list-like-queued', async page => {
    await setOnline(page, false);
    await page.getByRole('button', {name: /^Like Community/}).click();
    await page.getByText('Will send when online').scrollIntoViewIfNeeded();
  }),
  createFeedScene('list-like-failed', async page => {
    await page.route('**/like', route =>
      route.fulfill({
        status: 404,
        json: {code: 'not_found', message: 'item not found'},
      }),
    );
    await page.getByRole('button', {name: /^Like Community/}).click();
    await page.getByRole('button', {name: 'Retry'}).scrollIntoViewIfNeeded();
  }),
  {
    name: 'list-approval-pending',
    open: async fixtures => {
      await fixtures.admin.patch('/admin/community', {
        membershipPolicy: 'approval',
      });
      return openFeed(fixtures);
    },
  },
  createSearchScene('search-start', '', 'Browse by topic'),
  createSearchScene('search-results', 'health', 'Community health nurse'),
  createSearchScene('search-no-results', 'canoe', 'No posts found'),
  ...createStateScenes('search', {
    route: '/search',
    role: 'visitor',
    states: ['offline'],
  }),
  createDetailScene('detail-past-event', publishPastEvent),
  createDetailScene('detail-closed-job', publishClosedJob),
  createDetailScene('detail-event', publishEvent),
  createDetailScene('detail-job', publishJob),
  createDetailScene('detail-emergency', publishEmergency),
  createDetailScene('detail-gallery', publishGallery),
  ...createStateScenes('detail', {route: MISSING_ITEM_ROUTE, role: 'member'}),
  ...createStateScenes('detail-visitor', {
    route: MISSING_ITEM_ROUTE,
    role: 'visitor',
    states: ['empty'],
  }),
  createFeedScene('liked', async page => {
    await page.getByRole('button', {name: /^Like Community/}).click();
    await page.getByRole('tab', {name: 'Liked'}).click();
    await page.getByRole('heading', {name: 'Liked'}).waitFor();
  }),
  ...createStateScenes('liked', {route: '/liked', role: 'member'}),
];
