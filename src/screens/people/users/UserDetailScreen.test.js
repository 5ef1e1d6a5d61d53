import {fireEventAsync, screen} from '@testing-library/react-native';
import {createTestUser} from '../../../../dev/testing/accounts';
import {createHttpError, failWith} from '../../../../dev/testing/fakeServer';
import {confirmDialog, pressButton} from '../../../../dev/testing/interactions';
import {
  ELDERS_GROUP,
  openAdminRoute,
  TEST_ADMIN,
} from '../../../../dev/testing/people';

const UPDATE_ROUTE = 'PATCH /admin/users/:id';

const openUser = user =>
  openAdminRoute(`/admin/users/${user.id}`, {
    'GET /admin/users/:id': user,
    [UPDATE_ROUTE]: user,
  });

const listUpdates = server =>
  server.getRequests(UPDATE_ROUTE).map(({body}) => body);

const selectEldersGroup = async () => {
  await pressButton(/^Groups/);
  await fireEventAsync.press(
    await screen.findByRole('checkbox', {name: 'Elders'}),
  );
};

beforeEach(() => jest.useFakeTimers());

test.each([
  ['Make an admin', 'Make admin', {}, {role: 'admin'}],
  ['Remove admin role', 'Remove role', {role: 'admin'}, {role: 'member'}],
  ['Suspend account', 'Suspend', {}, {isSuspended: true}],
  [
    'Restore account',
    'Restore',
    {suspendedAt: '2027-01-05T17:00:00Z'},
    {isSuspended: false},
  ],
  ['Approve account', 'Approve', {isApprovalPending: true}, {isApproved: true}],
])(
  '"%s" sends only its own change',
  async (title, confirmLabel, overrides, expectedChanges) => {
    const {server} = await openUser(createTestUser(overrides));
    await pressButton(new RegExp(title));

    await confirmDialog(confirmLabel);

    expect(listUpdates(server)).toEqual([expectedChanges]);
  },
);

test('cancelling the confirmation leaves the role unchanged', async () => {
  const {server} = await openUser(createTestUser());
  await pressButton(/Make an admin/);

  await confirmDialog('Cancel');

  expect(listUpdates(server)).toEqual([]);
});

test('admins are not offered their own suspension', async () => {
  await openUser(TEST_ADMIN);

  expect(await screen.findByText('Remove admin role')).toBeOnTheScreen();
  expect(screen.queryByText('Suspend account')).toBeNull();
});

test('a failed save of groups keeps the selection for another attempt', async () => {
  const {server} = await openUser(createTestUser());
  server.on(UPDATE_ROUTE, failWith(createHttpError(500, 'internal_error')));
  await selectEldersGroup();

  await pressButton('Save');
  await screen.findByText(/having trouble/);
  await pressButton('Save');

  expect(listUpdates(server)[1]).toEqual({groupIds: [ELDERS_GROUP.id]});
});

test('the groups sheet reopens with the saved groups', async () => {
  await openUser(createTestUser());
  await selectEldersGroup();
  await confirmDialog('Close');

  await pressButton(/^Groups/);

  expect(
    await screen.findByRole('checkbox', {name: 'Elders'}),
  ).not.toBeChecked();
});

test('the call button dials the number without its extension', async () => {
  const {controls} = await openUser(
    createTestUser({phone: '250-555-0142 ext. 3'}),
  );

  await pressButton('Call Mary Joe');

  expect(controls.getState().openedUrls).toEqual(['tel:2505550142']);
});
