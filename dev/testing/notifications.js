import uuid from 'react-native-uuid';

/** Returns a notification that serves as an Inbox entry and as a push. */
export const createTestNotification = overrides => ({
  id: uuid.v4(),
  kind: 'news',
  title: 'New clinic hours',
  body: 'News',
  route: '/items/1',
  isEmergency: false,
  createdAt: new Date().toISOString(),
  ...overrides,
});

/** Returns fake server routes that serve `entries` and remember which are read. */
export const createInboxRoutes = entries => {
  const readTimes = new Map(entries.map(({id, readAt}) => [id, readAt]));

  return {
    'GET /notifications': () => ({
      items: entries.map(entry => ({
        ...entry,
        readAt: readTimes.get(entry.id),
      })),
      nextCursor: null,
      unreadCount: entries.filter(({id}) => !readTimes.get(id)).length,
    }),
    'POST /notifications/read': ({body}) => {
      const ids = body.ids ?? entries.map(({id}) => id);
      ids.forEach(id => readTimes.set(id, new Date().toISOString()));
    },
  };
};
