import {screen} from '@testing-library/react-native';
import {pressButton} from '../../dev/testing/interactions';
import {createTestUser, renderScreen} from '../../dev/testing/render';
import Button from '../components/Button';
import {usePersistedValue} from './usePersistedValue';

const Counter = () => {
  const [count, setCount] = usePersistedValue('count', 0);
  return (
    <Button
      label={`Count ${count}`}
      onPress={() => setCount(previous => previous + 1)}
    />
  );
};

const incrementAndQuit = async () => {
  const device = await renderScreen(<Counter />, {user: createTestUser()});
  await pressButton('Count 0');
  await screen.unmountAsync();
  return device;
};

beforeEach(() => jest.useFakeTimers());

test('a value is kept after a restart', async () => {
  const device = await incrementAndQuit();

  await renderScreen(<Counter />, device);

  expect(screen.getByText('Count 1')).toBeOnTheScreen();
});

test('another user starts from the default value', async () => {
  const device = await incrementAndQuit();

  await renderScreen(<Counter />, {...device, user: createTestUser()});

  expect(screen.getByText('Count 0')).toBeOnTheScreen();
});
