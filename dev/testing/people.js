import uuid from 'react-native-uuid';
import {createTestUser} from './accounts';
import {createFakeServer} from './fakeServer';
import {renderApp} from './render';

export const TEST_ADMIN = createTestUser({
  displayName: 'Dana Williams',
  email: 'dana@example.org',
  role: 'admin',
});

export const ELDERS_GROUP = {id: uuid.v4(), name: 'Elders', memberCount: 1};

export const createPage = (...items) => ({items, nextCursor: null});

export const createTestAuditEvent = overrides => ({
  id: uuid.v4(),
  action: 'item_published',
  actorId: TEST_ADMIN.id,
  actorName: TEST_ADMIN.displayName,
  details: {},
  reviewerNames: [],
  isRestricted: false,
  createdAt: '2027-01-04T17:00:00Z',
  ...overrides,
});

/** Opens `route` as TEST_ADMIN, on a fake server with ELDERS_GROUP and `handlers`. */
export const openAdminRoute = (route, handlers) =>
  renderApp({
    user: TEST_ADMIN,
    route,
    server: createFakeServer({
      'GET /admin/groups': {items: [ELDERS_GROUP]},
      'GET /admin/users': createPage(TEST_ADMIN),
      ...handlers,
    }),
  });
