import {screen} from '@testing-library/react-native';
import {createHttpError, failWith} from '../../../../dev/testing/fakeServer';
import {
  acceptSubmit,
  attachLetter,
  listRequestAnswers,
  renderForm,
  setOnline,
  SUBMIT_ROUTE,
  UPLOADED_FILE,
} from '../../../../dev/testing/forms';
import {
  advanceSeconds,
  confirmDialog,
  fillField,
  pressButton,
} from '../../../../dev/testing/interactions';
import {renderApp} from '../../../../dev/testing/render';

const FIELD_REFUSAL = createHttpError(400, 'invalid_request', {
  fieldErrors: [{field: 'answers.letter', code: 'invalid_file'}],
});

const submitWithRefusal = async refusal => {
  const device = await renderForm({
    handlers: {[SUBMIT_ROUTE]: failWith(refusal)},
  });
  await fillField('Nights away', '2');
  await pressButton('Submit');
  await screen.findByText('Not sent');
  device.server.on(SUBMIT_ROUTE, acceptSubmit);
  return device;
};

const restartOnTab = async ({services, server}, tab) => {
  await advanceSeconds(2);
  await screen.unmountAsync();
  await renderApp({services, server, route: `/forms?tab=${tab}`});
};

beforeEach(() => jest.useFakeTimers());

test('an attachment that is already uploaded is not uploaded again', async () => {
  const {server, controls} = await renderForm();
  await fillField('Nights away', '2');
  await attachLetter(controls);

  await pressButton('Submit');

  expect(server.getRequests('POST /files')).toHaveLength(1);
  expect(listRequestAnswers(server, SUBMIT_ROUTE)).toEqual([
    {nights: '2', letter: UPLOADED_FILE.path},
  ]);
});

test('a queued form is not under Drafts', async () => {
  const device = await renderForm();
  await fillField('Nights away', '2');
  await setOnline(device.controls, false);
  await pressButton('Submit');

  await restartOnTab(device, 'drafts');

  expect(await screen.findByText('No drafts')).toBeOnTheScreen();
});

test('a submit that storage refuses keeps the form open', async () => {
  const {services} = await renderForm();
  await fillField('Nights away', '2');
  jest
    .spyOn(services.storage, 'setItem')
    .mockRejectedValue(new Error('ENOSPC'));

  await pressButton('Submit');

  expect(screen.getByRole('alert')).toHaveTextContent(/couldn’t be saved/);
  expect(screen.getByLabelText('Nights away')).toHaveDisplayValue('2');
});

test('Edit shows the server’s error on its question', async () => {
  await submitWithRefusal(FIELD_REFUSAL);

  await pressButton('Edit');

  expect(await screen.findByText(/Please add it again/)).toBeOnTheScreen();
});

test('an edited submit takes a new Idempotency-Key', async () => {
  const {server} = await submitWithRefusal(FIELD_REFUSAL);
  await pressButton('Edit');
  await fillField('Nights away', '3');

  await pressButton('Submit');

  const [refused, edited] = server.getRequests(SUBMIT_ROUTE);
  expect(edited.body.answers).toEqual({nights: '3'});
  expect(edited.headers['Idempotency-Key']).not.toBe(
    refused.headers['Idempotency-Key'],
  );
});

test('saving an edit moves a refused submit back to Drafts', async () => {
  const device = await submitWithRefusal(FIELD_REFUSAL);
  await pressButton('Edit');
  await setOnline(device.controls, false);

  await fillField('Nights away', '3');
  await pressButton('Back');
  await advanceSeconds(1);
  await pressButton('Go to Drafts');

  expect(await screen.findByText(/1 of 1 answered/)).toBeOnTheScreen();
});

test('answers to a submission that another device has sent go as a new submission', async () => {
  const {server} = await submitWithRefusal(
    createHttpError(409, 'already_submitted'),
  );
  await pressButton('Edit');

  await pressButton('Submit');

  const [refused, repeated] = server.getRequests(SUBMIT_ROUTE);
  expect(repeated.params.id).not.toBe(refused.params.id);
});

test('Discard deletes the draft from the account too', async () => {
  const {server} = await submitWithRefusal(FIELD_REFUSAL);

  await pressButton('Discard');
  await confirmDialog('Discard');

  const [{params}] = server.getRequests(SUBMIT_ROUTE);
  expect(server.getRequests(`DELETE /submissions/${params.id}`)).toHaveLength(
    1,
  );
});
