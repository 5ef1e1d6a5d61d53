import {fireEventAsync, screen} from '@testing-library/react-native';
import {Keyboard} from 'react-native';
import {
  attachLetter,
  renderForm,
  TEST_FORM,
} from '../../../../dev/testing/forms';
import {confirmDialog, pressButton} from '../../../../dev/testing/interactions';
import {drawSignature} from '../../../../dev/testing/signature';

const getButton = name => screen.getByRole('button', {name});

const renderDrawnSignature = async () => {
  await renderForm({form: {...TEST_FORM, requiresSignature: true}});
  await pressButton('Tap to sign: Signature');
  await drawSignature();
};

beforeEach(() => jest.useFakeTimers());

test('closing the signature sheet keeps its strokes', async () => {
  await renderDrawnSignature();

  await confirmDialog('Close');
  await pressButton('Tap to sign: Signature');

  expect(getButton('Accept')).toBeEnabled();
});

test('Sign again starts with an empty pad', async () => {
  await renderDrawnSignature();
  await confirmDialog('Accept');

  await pressButton('Sign again: Signature');

  expect(getButton('Accept')).toBeDisabled();
});

test('a signature stays if its removal is not confirmed', async () => {
  await renderDrawnSignature();
  await confirmDialog('Accept');

  await pressButton('Remove: Signature');
  await confirmDialog('Keep');

  expect(getButton('Submit')).toBeEnabled();
});

test('an attachment is removed after a confirmation', async () => {
  const {controls} = await renderForm();
  await attachLetter(controls);

  await pressButton('Remove Letter.pdf');
  await confirmDialog('Remove');

  expect(screen.queryByText('Letter.pdf')).toBeNull();
});

test('choosing an option closes the keyboard', async () => {
  await renderForm();
  const checkbox = await screen.findByRole('checkbox');
  const dismissKeyboard = jest.spyOn(Keyboard, 'dismiss');

  await fireEventAsync.press(checkbox);

  expect(dismissKeyboard).toHaveBeenCalled();
});
