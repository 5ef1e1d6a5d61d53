import {fireEventAsync, screen} from '@testing-library/react-native';
import {advanceSeconds, pressButton} from '../../../dev/testing/interactions';
import {createTestUser, renderApp} from '../../../dev/testing/render';
import {createTestDevice} from '../../../dev/testing/testDevice';

const PROMPT_TITLE = 'Get alerts on this phone';

const renderWithPermission = async (permission, route) => {
  const {services, controls, server} = await createTestDevice({
    user: createTestUser(),
  });
  controls.setPermission('notifications', permission);
  await renderApp({services, server, route});
  return {controls, server};
};

beforeEach(() => jest.useFakeTimers());

test('switching a topic off registers the remaining topics', async () => {
  const {server} = await renderWithPermission('granted', '/settings');

  await fireEventAsync.press(await screen.findByRole('switch', {name: 'Jobs'}));

  expect(server.getRequests('PUT /devices').at(-1).body.topics).toEqual([
    'news',
    'event',
    'document',
    'form',
    'press',
  ]);
});

test('Settings requests a permission that is undetermined', async () => {
  await renderWithPermission('undetermined', '/settings');

  await pressButton(/Turn on notifications/);

  expect(await screen.findByText('Notifications are on')).toBeOnTheScreen();
});

test('Settings opens the system settings when permission is denied', async () => {
  const {controls} = await renderWithPermission('denied', '/settings');

  await pressButton(/Allow notifications in phone settings/);

  expect(controls.getState().openedUrls).toEqual(['app-settings:']);
});

test('the system prompt appears only after the explanation is accepted', async () => {
  const {controls} = await renderWithPermission('undetermined', '/inbox');
  await screen.findByText(PROMPT_TITLE);
  expect(controls.getState().permissionRequests).toEqual([]);

  await pressButton('Turn on');

  expect(controls.getState().permissionRequests).toEqual(['notifications']);
});

test('declining the explanation hides it', async () => {
  await renderWithPermission('undetermined', '/inbox');

  await pressButton('No thanks');
  await advanceSeconds(1);

  expect(screen.queryByText(PROMPT_TITLE)).not.toBeOnTheScreen();
});
