import {screen} from '@testing-library/react-native';
import {createTestUser} from '../../../dev/testing/accounts';
import {createTestAdminForm} from '../../../dev/testing/adminForms';
import {createFakeServer} from '../../../dev/testing/fakeServer';
import {
  advanceSeconds,
  confirmDialog,
  pressButton,
} from '../../../dev/testing/interactions';
import {renderApp} from '../../../dev/testing/render';

const openFormMenu = async form => {
  const device = await renderApp({
    user: createTestUser({role: 'admin'}),
    route: '/admin/forms',
    server: createFakeServer({
      'GET /admin/forms': {items: [form], nextCursor: null},
      'PUT /admin/forms/:id': ({body}) => ({...form, open: body.open}),
    }),
  });
  await pressButton(`Options for ${form.title}`);
  await advanceSeconds(1);
  return device;
};

beforeEach(() => jest.useFakeTimers());

test('closing a form applies only to the version that the list shows', async () => {
  const form = createTestAdminForm();
  const {server} = await openFormMenu(form);

  await confirmDialog('Close form');

  expect(await screen.findByText('Form closed')).toBeOnTheScreen();
  expect(server.getRequests('PUT /admin/forms/:id')).toMatchObject([
    {body: {open: false, fields: form.fields, baseUpdatedAt: form.updatedAt}},
  ]);
});

test('submissions are not offered to an admin who does not review the form', async () => {
  await openFormMenu(createTestAdminForm({isReviewer: false}));

  expect(screen.getByRole('button', {name: 'Make a copy'})).toBeOnTheScreen();
  expect(screen.queryByRole('button', {name: 'See submissions'})).toBeNull();
});
