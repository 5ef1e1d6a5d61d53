import {expect, test} from './support/fixtures';
import {
  MAX_MOUNTED_CARD_COUNT,
  openLongFeed,
  scrollToLastCard,
} from './support/longFeed';

test('scrolling a feed of 1,000 items unmounts the cards that are far above', async ({
  server,
  admin,
  openApp,
}) => {
  const cards = await openLongFeed({server, admin, openApp});

  await expect
    .poll(() => scrollToLastCard(cards), {intervals: [100], timeout: 60_000})
    .toBeGreaterThan(2 * MAX_MOUNTED_CARD_COUNT);

  expect(await cards.count()).toBeLessThanOrEqual(MAX_MOUNTED_CARD_COUNT);
});
