import {addHours, subMinutes} from 'date-fns';
import {expect, test} from './support/fixtures';
import {restartApp, setOnline} from './support/phone';
import {publishItem} from './support/posts';

const HOUR_SECONDS = 3600;

const getButton = (page, name) => page.getByRole('button', {name, exact: true});
const getCards = page => page.getByRole('article');
const getBanner = page => page.getByRole('button', {name: /^EMERGENCY/});

const listLikedTitles = async account =>
  (await account.get('/likes')).items.map(item => item.title);

test('acceptance check 3: an emergency is pinned until it expires, then falls into time order', async ({
  server,
  admin,
  openApp,
}) => {
  const now = new Date();
  await publishItem(admin, {
    title: 'Older news',
    publishAt: subMinutes(now, 10),
  });
  await publishItem(admin, {
    title: 'Boil water advisory',
    audience: 'members',
    publishAt: subMinutes(now, 5),
    isEmergency: true,
    expiresAt: addHours(now, 1),
  });
  await publishItem(admin, {title: 'Newer news'});
  const page = await openApp({
    account: await server.signIn('mary@example.org'),
  });
  await page.clock.install();
  await restartApp(page);
  await expect(getBanner(page)).toContainText('Boil water advisory');
  await expect(getCards(page)).toHaveText([/Newer news/, /Older news/]);

  await server.setClockOffset(HOUR_SECONDS);
  await page.clock.fastForward(HOUR_SECONDS * 1000);

  await expect(getBanner(page)).toBeHidden();
  await expect(getCards(page)).toHaveText([
    /Newer news/,
    /Boil water advisory/,
    /Older news/,
  ]);
});

test('a category tab filters the feed and keeps the emergency pinned', async ({
  admin,
  openApp,
}) => {
  await publishItem(admin, {title: 'Boil water advisory', isEmergency: true});
  await publishItem(admin, {title: 'New clinic hours'});
  await publishItem(admin, {category: 'press', title: 'Agreement signed'});
  const page = await openApp();

  await page.getByRole('radio', {name: 'Press releases'}).click();

  await expect(getCards(page)).toHaveText([/Agreement signed/]);
  await expect(getBanner(page)).toBeVisible();
});

test('a visitor finds a post by search and reads it', async ({
  admin,
  openApp,
}) => {
  await publishItem(admin, {title: 'New clinic hours'});
  await publishItem(admin, {category: 'job', title: 'Café cook'});
  const page = await openApp();

  await getButton(page, 'Search').click();
  await page.getByRole('searchbox', {name: 'Search posts'}).fill('cafe');
  await expect(getCards(page)).toHaveText([/Café cook/]);
  await getCards(page).getByText('Café cook').click();

  await expect(page.getByRole('heading', {name: 'Café cook'})).toBeVisible();
});

test('acceptance check 9: the Liked tab lists the newest like first and drops an unliked item', async ({
  server,
  admin,
  openApp,
}) => {
  await publishItem(admin, {title: 'Elders lunch'});
  await publishItem(admin, {title: 'Youth camp'});
  const member = await server.signIn('mary@example.org');
  const page = await openApp({account: member});

  await getButton(page, 'Like Youth camp').click();
  await getButton(page, 'Like Elders lunch').click();
  await page.getByRole('tab', {name: 'Liked'}).click();
  await expect(getCards(page)).toHaveText([/Elders lunch/, /Youth camp/]);

  await getButton(page, 'Unlike Elders lunch').click();
  await expect(getCards(page)).toHaveText([/Youth camp/]);
  await expect.poll(() => listLikedTitles(member)).toEqual(['Youth camp']);
});

test('acceptance check 12: an offline like is queued and reaches the server after reconnecting', async ({
  server,
  admin,
  openApp,
}) => {
  await publishItem(admin, {title: 'Elders lunch'});
  const member = await server.signIn('mary@example.org');
  const page = await openApp({account: member});
  await expect(getCards(page)).toHaveCount(1);

  await setOnline(page, false);
  await getButton(page, 'Like Elders lunch').click();
  await expect(getCards(page)).toContainText('Will send when online');
  expect(await listLikedTitles(member)).toEqual([]);

  await setOnline(page, true);
  await expect.poll(() => listLikedTitles(member)).toEqual(['Elders lunch']);
  await expect(getCards(page)).not.toContainText('Will send when online');
  await expect(getButton(page, 'Unlike Elders lunch')).toBeVisible();
});
