/* global jest */
import {act, fireEventAsync, screen} from '@testing-library/react-native';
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

/** Needs fake timers. */
export const advanceSeconds = seconds =>
  act(() => jest.advanceTimersByTimeAsync(seconds * 1000));

/**
 * Presses a button of the open dialog, whose action runs once the closing
 * animation has ended. Needs fake timers.
 */
export const confirmDialog = async name => {
  await advanceSeconds(1);
  await fireEventAsync.press(screen.getAllByRole('button', {name}).at(-1));
  await advanceSeconds(1);
  // The render that ends the animation starts the dismissal timer.
  await advanceSeconds(1);
};
