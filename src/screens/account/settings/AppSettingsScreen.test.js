import {act, fireEventAsync, screen} from '@testing-library/react-native';
import {privacyPolicyUrl} from '../../../../app.json';
import {createHttpError, failWith} from '../../../../dev/testing/fakeServer';
import {
  advanceSeconds,
  pressButton,
} from '../../../../dev/testing/interactions';
import {createTestUser, renderApp} from '../../../../dev/testing/render';

const openSettings = options => renderApp({route: '/settings', ...options});

const saveField = async (label, text) => {
  await pressButton(new RegExp(`^${label}`));
  await fireEventAsync.changeText(await screen.findByLabelText(label), text);
  await pressButton('Save');
  await advanceSeconds(1);
};

beforeEach(() => jest.useFakeTimers());

describe('profile', () => {
  test('groups are shown and cannot be edited', async () => {
    const groups = [
      {id: '1', name: 'Elders'},
      {id: '2', name: 'Staff'},
    ];

    await openSettings({user: createTestUser({groups})});

    expect(screen.getByText('Elders, Staff')).toBeOnTheScreen();
    expect(screen.queryByRole('button', {name: /Groups/})).toBeNull();
  });

  test('a saved name is shown', async () => {
    await openSettings({user: createTestUser()});

    await saveField('Name', 'Mary Charlie');

    expect(await screen.findByText('Mary Charlie')).toBeOnTheScreen();
  });

  test('an empty phone number removes the saved one', async () => {
    const {server} = await openSettings({
      user: createTestUser({phone: '250-555-0199'}),
    });

    await saveField('Phone number', '');

    expect(server.getRequests('PATCH /me')[0].body).toEqual({phone: ''});
  });

  test('a field error from the server appears on its field', async () => {
    const {server} = await openSettings({user: createTestUser()});
    const fieldErrors = [{field: 'phone', code: 'too_long'}];
    server.on(
      'PATCH /me',
      failWith(createHttpError(400, 'validation_failed', {fieldErrors})),
    );

    await saveField('Phone number', '250-555-0199');

    expect(screen.getByHintText('This is too long')).toHaveDisplayValue(
      '250-555-0199',
    );
  });

  test('offline, saving fails at once and keeps the text', async () => {
    const {controls} = await openSettings({user: createTestUser()});
    await act(async () => controls.setOnline(false));

    await saveField('Name', 'Mary Charlie');

    expect(screen.getByText(/You’re offline/)).toBeOnTheScreen();
    expect(screen.getByLabelText('Name')).toHaveDisplayValue('Mary Charlie');
  });
});

describe('display', () => {
  const restartApp = async services => {
    await screen.unmountAsync();
    await openSettings({services});
  };

  test('dark mode is kept after a restart', async () => {
    const {services} = await openSettings();
    await fireEventAsync.press(screen.getByRole('switch', {name: /Dark mode/}));

    await restartApp(services);

    expect(screen.getByRole('switch', {name: /Dark mode/})).toBeChecked();
    expect(screen.getByRole('switch', {name: /Match my/})).not.toBeChecked();
  });

  test('a larger text size applies to text and is kept after a restart', async () => {
    const {services} = await openSettings();
    await pressButton('Larger text');
    await pressButton('Larger text');
    await pressButton('Larger text');

    await restartApp(services);

    expect(screen.getByText('Text size')).toHaveStyle({fontSize: 24});
  });
});

test('a visitor can open the privacy policy', async () => {
  const {controls} = await openSettings();

  await pressButton('Privacy policy');

  expect(controls.getState().openedUrls).toEqual([privacyPolicyUrl]);
});
