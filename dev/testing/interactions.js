import {fireEventAsync, screen} from '@testing-library/react-native';
import {TEST_SIGN_IN_CODE} from './fakeServer';

export const pressButton = async name =>
  fireEventAsync.press(await screen.findByRole('button', {name}));

/** Completes the email step of the sign-in screen. */
export const requestCode = async email => {
  await fireEventAsync.changeText(await screen.findByLabelText('Email'), email);
  await pressButton('Send my code');
};

export const enterCode = async code =>
  fireEventAsync.changeText(await screen.findByLabelText('6-digit code'), code);

/** Signs in, on the open sign-in screen, a user whom the fake server knows. */
export const signInAs = async user => {
  await requestCode(user.email);
  await enterCode(TEST_SIGN_IN_CODE);
};
