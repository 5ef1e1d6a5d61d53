import {fireEvent, screen, waitFor} from '@testing-library/react-native';
import {useState} from 'react';
import {Modal} from 'react-native';
import {renderScreen} from '../../../dev/testing/render';
import ActionSheet from './ActionSheet';

const PhotoMenu = ({onTakePhoto}) => {
  const [isVisible, setIsVisible] = useState(true);
  return (
    <ActionSheet
      isVisible={isVisible}
      title="Add a photo"
      actions={[{label: 'Take a photo', onPress: onTakePhoto}]}
      onClose={() => setIsVisible(false)}
    />
  );
};

const isSheetOpen = () => screen.queryByText('Add a photo') !== null;

beforeEach(() => jest.useFakeTimers());

test('the chosen action runs after the sheet has closed', async () => {
  const onTakePhoto = jest.fn(isSheetOpen);
  await renderScreen(<PhotoMenu onTakePhoto={onTakePhoto} />);

  fireEvent.press(screen.getByRole('button', {name: 'Take a photo'}));

  await waitFor(() => expect(onTakePhoto).toHaveReturnedWith(false));
});

test('the Android back button closes the sheet', async () => {
  await renderScreen(<PhotoMenu onTakePhoto={jest.fn()} />);

  fireEvent(screen.UNSAFE_getByType(Modal), 'requestClose');

  await waitFor(() => expect(isSheetOpen()).toBe(false));
});
