import {act, fireEventAsync, screen} from '@testing-library/react-native';
import {
  createTestSubmission,
  listRequestAnswers,
  renderForm,
  SUBMIT_ROUTE,
  TEST_FORM,
} from '../../../../dev/testing/forms';
import {
  advanceSeconds,
  confirmDialog,
  fillField,
  pressButton,
} from '../../../../dev/testing/interactions';

const DRAFT_ROUTE = '/forms/form-1?submissionId=submission-1';

const toggleEscort = async () =>
  fireEventAsync.press(
    await screen.findByRole('checkbox', {name: 'I have an escort'}),
  );

const publishForm = async ({server, services}, form) => {
  server.on('GET /forms', {items: form.open ? [form] : [], nextCursor: null});
  server.on('GET /forms/:id', form);
  await act(async () =>
    services.pushGateway.emitLiveEvent({type: 'refresh', resources: ['forms']}),
  );
  await advanceSeconds(1);
};

beforeEach(() => jest.useFakeTimers());

test('a keystroke in a 100-field form re-renders one field, autosave included', async () => {
  const fields = Array.from({length: 100}, (_, index) => ({
    key: `question${index}`,
    label: `Question ${index}`,
    type: 'text',
    required: true,
  }));
  await renderForm({form: {...TEST_FORM, fields}});
  await screen.findByLabelText('Question 99');
  // React gives an element a new props object each time its parent renders.
  const listInputProps = () =>
    screen.getAllByLabelText(/^Question/).map(input => input.props);
  const initialProps = listInputProps();

  await fillField('Question 5', 'a');
  await advanceSeconds(6);

  const renderedLabels = listInputProps()
    .filter(props => !initialProps.includes(props))
    .map(props => props['aria-label']);
  expect(renderedLabels).toEqual(['Question 5']);
});

test('leaving a field shows its error', async () => {
  await renderForm();
  await fillField('Nights away', 'two');

  await fireEventAsync(screen.getByLabelText('Nights away'), 'blur');

  expect(screen.getByRole('alert')).toHaveTextContent('Enter a number, like 2');
});

test('an invalid form is not sent', async () => {
  const {server} = await renderForm();

  await pressButton('Submit');

  expect(screen.getByText('1 answer to check')).toBeOnTheScreen();
  expect(server.getRequests(SUBMIT_ROUTE)).toEqual([]);
});

test('correcting an answer removes its error', async () => {
  await renderForm();
  await pressButton('Submit');

  await fillField('Nights away', '2');

  expect(screen.queryByRole('alert')).not.toBeOnTheScreen();
});

test('progress counts a conditional field once it is shown', async () => {
  await renderForm();
  await fillField('Nights away', '2');

  await toggleEscort();

  expect(screen.getByText('1 of 2 required answers')).toBeOnTheScreen();
});

test('the answer of a field that is hidden again is not sent', async () => {
  const {server} = await renderForm();
  await fillField('Nights away', '2');
  await toggleEscort();
  await fillField('Escort’s name', 'Sam Paul');
  await toggleEscort();

  await pressButton('Submit');

  expect(listRequestAnswers(server, SUBMIT_ROUTE)).toEqual([{nights: '2'}]);
});

test('a blank form offers the existing draft', async () => {
  await renderForm({submissions: [createTestSubmission()]});

  await pressButton('Continue that draft');

  expect(await screen.findByDisplayValue('2')).toBeOnTheScreen();
});

test('a draft of an older version is submitted as the current version', async () => {
  const {server} = await renderForm({
    form: {...TEST_FORM, version: 2},
    submissions: [createTestSubmission()],
    route: DRAFT_ROUTE,
  });

  await pressButton('Submit');

  expect(server.getRequests(SUBMIT_ROUTE)[0].body).toMatchObject({
    formVersion: 2,
    answers: {nights: '2'},
  });
});

test('a new version does not replace the questions while the member types', async () => {
  const device = await renderForm();
  await fillField('Nights away', '2');

  await publishForm(device, {
    ...TEST_FORM,
    version: 2,
    fields: TEST_FORM.fields.slice(1),
  });

  expect(screen.getByLabelText('Nights away')).toHaveDisplayValue('2');
});

test('a new version does not interrupt the choice of an attachment', async () => {
  const device = await renderForm();
  device.controls.selectFiles([{name: 'Letter.pdf', content: '%PDF-1.7'}]);
  await pressButton('Add a photo or file: Letter');

  await publishForm(device, {...TEST_FORM, version: 2});
  await confirmDialog(/Choose a file/);

  expect(screen.getByText('Letter.pdf')).toBeOnTheScreen();
});

test('a form that closes while the member types shows the answers read-only', async () => {
  const device = await renderForm();
  await fillField('Nights away', '14');

  await publishForm(device, {...TEST_FORM, open: false});

  expect(await screen.findByText('This form is closed')).toBeOnTheScreen();
  expect(screen.getByText('14')).toBeOnTheScreen();
  expect(screen.queryByRole('button', {name: 'Submit'})).not.toBeOnTheScreen();
});

test('a returned submission stays editable after its form has closed', async () => {
  await renderForm({
    form: {...TEST_FORM, open: false},
    submissions: [createTestSubmission({status: 'returned'})],
    route: DRAFT_ROUTE,
  });

  await advanceSeconds(1);

  expect(screen.getByRole('button', {name: 'Submit'})).toBeEnabled();
});
