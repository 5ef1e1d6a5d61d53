import {fireEventAsync, screen} from '@testing-library/react-native';
import {
  createPage,
  ELDERS_GROUP,
  openAdminRoute,
} from '../../../../dev/testing/people';

const LIST_ROUTE = 'GET /admin/users';

beforeEach(() => jest.useFakeTimers());

test.each([
  ['Waiting for approval', {status: 'pending'}],
  ['Admins', {role: 'admin'}],
  ['Suspended', {status: 'suspended'}],
  ['Elders', {groupId: ELDERS_GROUP.id}],
])('the "%s" chip filters on the server', async (name, expectedQuery) => {
  const {server} = await openAdminRoute('/admin/users');

  await fireEventAsync.press(await screen.findByRole('radio', {name}));

  expect(server.getRequests(LIST_ROUTE).at(-1).query).toEqual(expectedQuery);
});

test('the filter parameter opens the accounts that await approval', async () => {
  await openAdminRoute('/admin/users?filter=pending', {
    [LIST_ROUTE]: createPage(),
  });

  expect(await screen.findByText('Nobody is waiting')).toBeOnTheScreen();
});
