import {screen} from '@testing-library/react-native';
import {
  chooseResponse,
  renderRequests,
  REQUEST_LINK,
} from '../../../../dev/testing/documents';
import {fillField, pressButton} from '../../../../dev/testing/interactions';

const rejectWithReason = async reason => {
  await renderRequests({route: REQUEST_LINK});
  await chooseResponse('Reject');
  await fillField('Reason', reason);
  await pressButton('Reject');
};

beforeEach(() => jest.useFakeTimers());

test('a reason of 4 characters is refused', async () => {
  await rejectWithReason('Late');

  expect(screen.getByText(/Give a reason of 5 or more/)).toBeOnTheScreen();
});

test('a reason of 5 characters is accepted', async () => {
  await rejectWithReason('Wrong');

  expect(await screen.findByText('Sign your rejection')).toBeOnTheScreen();
});
