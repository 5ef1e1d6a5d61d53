import uuid from 'react-native-uuid';

export const createTestItem = overrides => ({
  id: uuid.v4(),
  category: 'news',
  title: 'New clinic hours',
  excerpt: 'Open until 7 p.m.',
  body: 'Open until 7 p.m. on Tuesdays.',
  imagePaths: [],
  attachmentIds: [],
  attachments: [],
  audience: 'public',
  isEmergency: false,
  updates: [],
  checkInRequested: false,
  publishAt: new Date().toISOString(),
  updatedAt: '2027-01-01T00:00:00Z',
  liked: false,
  ...overrides,
});

export const createFeedPage = (items, overrides) => ({
  pinnedItems: [],
  items,
  nextCursor: null,
  ...overrides,
});

/** Returns fake server routes that serve items and remember likes. */
export const createItemRoutes = items => {
  let likedIds = items.filter(item => item.liked).map(item => item.id);
  const getItem = id => ({
    ...items.find(item => item.id === id),
    liked: likedIds.includes(id),
  });
  const listItems = predicate =>
    items.filter(predicate).map(item => getItem(item.id));

  return {
    'GET /feed': ({query}) =>
      createFeedPage(
        listItems(item => !query.category || item.category === query.category),
      ),
    'GET /items': ({query}) => ({
      items: listItems(item => query.ids.includes(item.id)),
    }),
    'GET /items/:id': ({params}) => getItem(params.id),
    'GET /likes': () => ({items: likedIds.map(getItem), nextCursor: null}),
    'PUT /items/:id/like': ({params}) => {
      likedIds = [params.id, ...likedIds];
    },
    'DELETE /items/:id/like': ({params}) => {
      likedIds = likedIds.filter(id => id !== params.id);
    },
  };
};
