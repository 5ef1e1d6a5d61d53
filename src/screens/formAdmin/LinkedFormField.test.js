import {screen} from '@testing-library/react-native';
import {createTestUser} from '../../../dev/testing/accounts';
import {createTestAdminForm} from '../../../dev/testing/adminForms';
import {createFakeServer} from '../../../dev/testing/fakeServer';
import {confirmDialog, pressButton} from '../../../dev/testing/interactions';
import {renderApp} from '../../../dev/testing/render';

const linkForm = async form => {
  await renderApp({
    user: createTestUser({role: 'admin'}),
    route: '/admin/compose',
    server: createFakeServer({
      'GET /admin/forms': {items: [form], nextCursor: null},
      'GET /admin/forms/:id': form,
      'GET /admin/groups': {items: [{id: 'elders', name: 'Elders'}]},
    }),
  });
  await pressButton(/Link a form/);
  await confirmDialog(/Medical travel/);
};

beforeEach(() => jest.useFakeTimers());

test('Compose warns that a linked form is closed', async () => {
  await linkForm(createTestAdminForm({open: false}));

  expect(await screen.findByText(/This form is closed/)).toBeOnTheScreen();
});

test('Compose warns that a linked form has a smaller audience than the post', async () => {
  await linkForm(
    createTestAdminForm({audience: 'groups', groupIds: ['elders']}),
  );

  expect(await screen.findByText(/It is for: Elders/)).toBeOnTheScreen();
});
