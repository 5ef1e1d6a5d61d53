import {randomUUID} from 'node:crypto';
import {expect, test} from './support/fixtures';
import {restartApp} from './support/phone';
import {publishItem} from './support/posts';

const MAX_MOUNTED_CARD_COUNT = 80;

test('scrolling a feed of 1,000 items unmounts the cards that are far above', async ({
  server,
  admin,
  openApp,
}) => {
  await publishItem(admin, {body: 'Open until 7 p.m. on Tuesdays.'});
  const feed = await admin.get('/feed');
  const items = Array.from({length: 1000}, (_, index) => ({
    ...feed.items[0],
    id: randomUUID(),
    title: `Post ${index}`,
  }));
  const page = await openApp();
  await page.route(`${server.url}/feed`, route =>
    route.fulfill({json: {...feed, items}}),
  );
  await restartApp(page);
  const cards = page.getByRole('article');
  const scrollToLastCard = async () => {
    await cards.last().evaluate(card => card.scrollIntoView());
    return Number(/Post (\d+)/.exec(await cards.last().innerText())?.[1]);
  };

  await expect
    .poll(scrollToLastCard, {intervals: [100], timeout: 60_000})
    .toBeGreaterThan(2 * MAX_MOUNTED_CARD_COUNT);

  expect(await cards.count()).toBeLessThanOrEqual(MAX_MOUNTED_CARD_COUNT);
});
