import {act, fireEvent, screen} from '@testing-library/react-native';
import {renderScreen} from '../../dev/testing/render';
import Button from './Button';

const getButton = () => screen.getByRole('button', {name: 'Save'});

beforeEach(() => jest.useFakeTimers());

test('a second press is ignored while the first is pending', async () => {
  const onPress = jest.fn(() => new Promise(() => {}));
  await renderScreen(<Button label="Save" onPress={onPress} />);

  act(() => {
    fireEvent.press(getButton());
    fireEvent.press(getButton());
  });

  expect(onPress).toHaveBeenCalledTimes(1);
});

test('the button is busy until its action settles', async () => {
  let finishSaving;
  const saveRecord = () => new Promise(resolve => (finishSaving = resolve));
  await renderScreen(<Button label="Save" onPress={saveRecord} />);

  fireEvent.press(getButton());
  expect(getButton()).toBeBusy();

  await act(async () => finishSaving());
  expect(getButton()).not.toBeBusy();
});
