import {arrangeFeed} from './feed';

const EXPIRES_AT = '2027-01-08T12:00:00Z';
const EXPIRY_MS = Date.parse(EXPIRES_AT);

const newerItem = {id: 'newer', publishAt: '2027-01-08T11:30:00Z'};
const emergency = {
  id: 'emergency',
  publishAt: '2027-01-08T11:00:00Z',
  isEmergency: true,
  expiresAt: EXPIRES_AT,
};
const olderItem = {id: 'older', publishAt: '2027-01-08T10:00:00Z'};

test('an emergency stays pinned until its expiry', () => {
  const feed = {pinnedItems: [emergency], items: [newerItem, olderItem]};

  expect(arrangeFeed(feed, EXPIRY_MS - 1)).toEqual(feed);
});

test('an emergency falls into time order at its expiry', () => {
  const feed = {pinnedItems: [emergency], items: [newerItem, olderItem]};

  expect(arrangeFeed(feed, EXPIRY_MS)).toEqual({
    pinnedItems: [],
    items: [newerItem, emergency, olderItem],
  });
});

test('an expired emergency that a later page repeats is listed once', () => {
  const feed = {pinnedItems: [emergency], items: [newerItem, {...emergency}]};

  expect(arrangeFeed(feed, EXPIRY_MS).items).toEqual([newerItem, emergency]);
});
