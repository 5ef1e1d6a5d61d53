/* global jest */
import {act, fireEventAsync, screen} from '@testing-library/react-native';
import {TEST_SIGN_IN_CODE} from './fakeServer';

export const pressControl = async (role, name) =>
  fireEventAsync.press(await screen.findByRole(role, {name}));

export const pressButton = name => pressControl('button', name);

export const fillField = async (label, text) =>
  fireEventAsync.changeText(await screen.findByLabelText(label), text);

/** Completes the email step of the sign-in screen. */
export const requestCode = async email => {
  await fillField('Email', email);
  await pressButton('Send my code');
};

export const enterCode = code => fillField('6-digit code', code);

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
