import {fireEventAsync, screen} from '@testing-library/react-native';
import {pressButton} from '../../../dev/testing/interactions';
import {renderScreen} from '../../../dev/testing/render';
import {drawSignature} from '../../../dev/testing/signature';
import SignatureSheet from './SignatureSheet';

const renderSheet = async (onAccept = jest.fn()) => {
  const onClose = jest.fn();
  const {services} = await renderScreen(
    <SignatureSheet isVisible onAccept={onAccept} onClose={onClose} />,
  );
  return {services, onAccept, onClose};
};

const getAcceptButton = () => screen.getByRole('button', {name: 'Accept'});

const typeName = async name => {
  await pressButton('Type my name');
  await fireEventAsync.changeText(screen.getByLabelText('Full name'), name);
};

beforeEach(() => jest.useFakeTimers({now: new Date('2027-01-08T17:30:00Z')}));

test('an empty pad cannot be accepted', async () => {
  await renderSheet();

  expect(getAcceptButton()).toBeDisabled();
});

test('a tap is not a signature', async () => {
  await renderSheet();

  await drawSignature({length: 2});

  expect(getAcceptButton()).toBeDisabled();
});

test('Clear removes the strokes', async () => {
  await renderSheet();
  await drawSignature();

  await pressButton('Clear');

  expect(getAcceptButton()).toBeDisabled();
});

test('Accept gives a PNG file and the signing time', async () => {
  const {services, onAccept} = await renderSheet();
  await drawSignature();

  await pressButton('Accept');

  const [{localFile, signedAt, method}] = onAccept.mock.lastCall;
  const content = await services.files.readBase64(localFile.path);
  expect(atob(content).slice(1, 4)).toBe('PNG');
  expect(signedAt).toMatch(/^2027-01-08T17:30/);
  expect(method).toBe('drawn');
});

test('a typed name is recorded as typed', async () => {
  const {onAccept} = await renderSheet();
  await typeName('Mary Joe');

  await pressButton('Accept');

  expect(onAccept).toHaveBeenCalledWith(
    expect.objectContaining({method: 'typed'}),
  );
});

test.each([
  ['blank', '   '],
  ['too long', 'a'.repeat(81)],
])('a typed name that is %s cannot be accepted', async (_, name) => {
  await renderSheet();

  await typeName(name);

  expect(getAcceptButton()).toBeDisabled();
});

test('a failed save keeps the sheet open with its strokes', async () => {
  const {onClose} = await renderSheet(() =>
    Promise.reject(new Error('ENOSPC')),
  );
  await drawSignature();

  await pressButton('Accept');

  expect(screen.getByRole('alert')).toHaveTextContent(/couldn’t be saved/);
  expect(getAcceptButton()).toBeEnabled();
  expect(onClose).not.toHaveBeenCalled();
});
