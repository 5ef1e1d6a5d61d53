import {randomUUID} from 'node:crypto';
import {restartApp} from './phone';
import {publishItem} from './posts';

export const LONG_FEED_ITEM_COUNT = 1000;
export const MAX_MOUNTED_CARD_COUNT = 80;

/** Opens a feed whose first page has all `LONG_FEED_ITEM_COUNT` items. */
export const openLongFeed = async ({server, admin, openApp}) => {
  await publishItem(admin, {body: 'Open until 7 p.m. on Tuesdays.'});
  const feed = await admin.get('/feed');
  const items = Array.from({length: LONG_FEED_ITEM_COUNT}, (_, index) => ({
    ...feed.items[0],
    id: randomUUID(),
    title: `Post ${index}`,
  }));
  const page = await openApp();
  await page.route(`${server.url}/feed`, route =>
    route.fulfill({json: {...feed, items}}),
  );
  await restartApp(page);
  return page.getByRole('article');
};

/** Returns the item index of the last mounted card after the scroll. */
export const scrollToLastCard = async cards => {
  await cards.last().evaluate(card => card.scrollIntoView());
  return Number(/Post (\d+)/.exec(await cards.last().innerText())?.[1]);
};
