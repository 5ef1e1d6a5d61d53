import {act, screen} from '@testing-library/react-native';
import {AppState} from 'react-native';
import {createHttpError, failWith} from '../../../../dev/testing/fakeServer';
import {
  attachLetter,
  listRequestAnswers,
  renderForm,
  SAVE_ROUTE,
  setOnline,
  UPLOADED_FILE,
} from '../../../../dev/testing/forms';
import {
  advanceSeconds,
  confirmDialog,
  fillField,
  pressButton,
} from '../../../../dev/testing/interactions';
import {renderApp} from '../../../../dev/testing/render';

const moveAppToBackground = () =>
  act(async () =>
    AppState.addEventListener.mock.calls.forEach(([, listener]) =>
      listener('background'),
    ),
  );

beforeEach(() => {
  jest.useFakeTimers();
  AppState.addEventListener.mockClear();
});

test('continuous typing is saved every 5 seconds', async () => {
  const {server} = await renderForm();

  for (let second = 1; second <= 10; second += 1) {
    await fillField('Nights away', String(second));
    await advanceSeconds(1);
  }

  expect(listRequestAnswers(server, SAVE_ROUTE)).toEqual([
    {nights: '5'},
    {nights: '10'},
  ]);
});

test('backgrounding saves at once', async () => {
  const {server} = await renderForm();
  await fillField('Nights away', '2');

  await moveAppToBackground();

  expect(listRequestAnswers(server, SAVE_ROUTE)).toEqual([{nights: '2'}]);
});

test('leaving saves at once', async () => {
  const {server} = await renderForm();
  await fillField('Nights away', '2');

  await pressButton('Back');
  await advanceSeconds(1);

  expect(listRequestAnswers(server, SAVE_ROUTE)).toEqual([{nights: '2'}]);
});

test('a form that was only opened leaves no draft', async () => {
  const {server} = await renderForm();
  await screen.findByLabelText('Nights away');

  await pressButton('Back');
  await advanceSeconds(6);

  expect(server.getRequests(SAVE_ROUTE)).toEqual([]);
});

test('deleting the open draft does not save its last change', async () => {
  const {server} = await renderForm();
  await fillField('Nights away', '2');
  await advanceSeconds(5);
  await fillField('Nights away', '3');

  await pressButton('Delete draft of Medical travel request');
  await confirmDialog('Delete');
  await advanceSeconds(6);

  expect(listRequestAnswers(server, SAVE_ROUTE)).toEqual([{nights: '2'}]);
  expect(server.getRequests('DELETE /submissions/:id')).toHaveLength(1);
});

test('a save that storage refuses is shown', async () => {
  const {services} = await renderForm();
  await fillField('Nights away', '2');
  jest
    .spyOn(services.storage, 'setItem')
    .mockRejectedValue(new Error('ENOSPC'));

  await advanceSeconds(5);

  expect(screen.getByText('Draft not saved')).toBeOnTheScreen();
});

test('a blank form opens offline after a restart, without an earlier visit to Forms', async () => {
  const {services, server, controls} = await renderForm({route: '/feed'});
  await advanceSeconds(2);
  await setOnline(controls, false);
  await screen.unmountAsync();

  await renderApp({services, server, route: '/forms/form-1'});

  expect(await screen.findByLabelText('Nights away')).toBeOnTheScreen();
});

test('an attachment outlives the picker’s temporary file and uploads after reconnecting', async () => {
  const {services, server, controls} = await renderForm();
  await screen.findByLabelText('Nights away');
  await setOnline(controls, false);
  await attachLetter(controls);
  await pressButton('Back');
  await services.files.removeTemporaryFiles();

  await setOnline(controls, true);

  expect(listRequestAnswers(server, SAVE_ROUTE).at(-1)).toEqual({
    letter: UPLOADED_FILE.path,
  });
});

test('Retry repeats a failed upload', async () => {
  const {server, controls} = await renderForm({
    handlers: {
      'POST /files': failWith(createHttpError(503, 'storage_unavailable')),
    },
  });
  await attachLetter(controls);
  server.on('POST /files', UPLOADED_FILE);

  await pressButton('Retry');

  expect(screen.getByText(/^Uploaded/)).toBeOnTheScreen();
});
