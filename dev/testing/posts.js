import {createFakeServer} from './fakeServer';
import {fillField, pressButton} from './interactions';
import {createTestItem} from './items';
import {createTestUser, renderApp} from './render';

export const ELDERS = {id: 'elders', name: 'Elders', memberCount: 58};
const MEMBER_COUNT = 412;

export const createTestAdminItem = overrides =>
  createTestItem({
    status: 'published',
    groupIds: [],
    notify: true,
    ...overrides,
  });

/** Returns a fake server that lists `items` and accepts every change to them. */
export const createPostServer = (items = []) =>
  createFakeServer({
    'GET /admin/groups': {items: [ELDERS]},
    'GET /admin/recipient-count': ({query}) => ({
      recipientCount:
        query.audience === 'groups' ? ELDERS.memberCount : MEMBER_COUNT,
    }),
    'GET /admin/items': ({query}) => ({
      items: items.filter(item => item.status === query.status),
      nextCursor: null,
    }),
    'GET /admin/items/:id': ({params}) =>
      items.find(item => item.id === params.id),
    'POST /admin/items': ({body}) => createTestAdminItem(body),
    'PUT /admin/items/:id': ({body}) => createTestAdminItem(body),
    'DELETE /admin/items/:id': undefined,
    'POST /admin/items/:id/archive': undefined,
    'POST /admin/items/:id/restore': undefined,
  });

export const renderAsAdmin = (route, server = createPostServer()) =>
  renderApp({server, route, user: createTestUser({role: 'admin'})});

/** `localTime` has the form YYYY-MM-DD or YYYY-MM-DDTHH:mm. */
export const pickDate = async (label, localTime) => {
  await pressButton(label);
  await fillField(`${label} picker`, localTime);
  await pressButton('Confirm');
};
