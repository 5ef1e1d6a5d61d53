import {screen} from '@testing-library/react-native';
import {createTestUser} from '../../../dev/testing/accounts';
import {createFakeServer} from '../../../dev/testing/fakeServer';
import {pressButton} from '../../../dev/testing/interactions';
import {renderScreen} from '../../../dev/testing/render';
import LinkedForm from './LinkedForm';

const renderLinkedForm = (availability, user) =>
  renderScreen(<LinkedForm formId="form-1" />, {
    user,
    server: createFakeServer({'GET /forms/:id/availability': availability}),
  });

beforeEach(() => jest.useFakeTimers());

test.each([
  ['closed', /is closed/],
  ['not_in_audience', /not for your groups/],
  ['approval_pending', /approves your account/],
])(
  'the state %s shows its reason instead of the button',
  async (state, expectedReason) => {
    await renderLinkedForm({state}, createTestUser());

    expect(await screen.findByText(expectedReason)).toBeOnTheScreen();
    expect(screen.queryByRole('button', {name: 'Open form'})).toBeNull();
  },
);

test('a visitor who opens the form is asked to sign in', async () => {
  await renderLinkedForm({state: 'sign_in_required'});

  await pressButton('Open form');

  expect(await screen.findByLabelText('Email')).toBeOnTheScreen();
});

test('the button is enabled before the availability has loaded', async () => {
  await renderLinkedForm(() => new Promise(() => {}), createTestUser());

  expect(await screen.findByRole('button', {name: 'Open form'})).toBeEnabled();
});
