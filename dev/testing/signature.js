import {act, screen} from '@testing-library/react-native';
import {State} from 'react-native-gesture-handler';
import {
  fireGestureHandler,
  getByGestureTestId,
} from 'react-native-gesture-handler/jest-utils';

/** Draws one horizontal stroke of `length` points on the open signature sheet. */
export const drawSignature = async ({length = 120} = {}) => {
  await screen.findByRole('img', {name: 'Signature pad'});
  await act(async () =>
    fireGestureHandler(getByGestureTestId('signature-pad'), [
      {state: State.BEGAN, x: 0, y: 50},
      {state: State.ACTIVE, x: length / 2, y: 50},
      {state: State.ACTIVE, x: length, y: 50},
      {state: State.END, x: length, y: 50},
    ]),
  );
};
