import {fireEventAsync, screen} from '@testing-library/react-native';
import {
  createFakeServer,
  createHttpError,
  failWith,
  withholdResponse,
} from '../../../../dev/testing/fakeServer';
import {UPLOADED_FILE} from '../../../../dev/testing/forms';
import {
  confirmDialog,
  fillField,
  pressButton,
} from '../../../../dev/testing/interactions';
import {createTestUser, renderScreen} from '../../../../dev/testing/render';
import SendDocumentScreen from './SendDocumentScreen';

const SEND_ROUTE = 'POST /admin/document-requests';

const renderSendForm = ({params, handlers} = {}) =>
  renderScreen(<SendDocumentScreen />, {
    params,
    user: createTestUser({role: 'admin'}),
    server: createFakeServer({
      'GET /admin/groups': {
        items: [{id: 'group-1', name: 'Elders', memberCount: 58}],
      },
      'POST /files': UPLOADED_FILE,
      [SEND_ROUTE]: withholdResponse,
      ...handlers,
    }),
  });

const addFile = async controls => {
  controls.selectFiles([{name: 'Letter.pdf', content: '%PDF-1.7'}]);
  await pressButton('Add a PDF or photo');
  await confirmDialog(/Choose a file/);
};

const fillForm = async controls => {
  await addFile(controls);
  await fillField('Title', 'Lease');
  await fireEventAsync.press(screen.getByRole('checkbox', {name: 'Elders'}));
};

beforeEach(() => jest.useFakeTimers());

test('an empty form names everything that is missing', async () => {
  await renderSendForm();

  await pressButton('Send');

  expect(screen.getByText('Add the document to send')).toBeVisible();
  expect(screen.getByText('Enter a title')).toBeVisible();
  expect(screen.getByText(/at least one group or person/)).toBeVisible();
});

test('a document cannot be sent during its upload', async () => {
  const {controls} = await renderSendForm({
    handlers: {'POST /files': withholdResponse},
  });
  await fillForm(controls);

  await pressButton('Send');

  expect(screen.getByText('Wait until the upload has finished')).toBeVisible();
});

test('the confirmation names the recipients', async () => {
  await fillForm((await renderSendForm()).controls);

  await pressButton('Send');

  expect(screen.getByText(/It goes to Elders \(58 people\)/)).toBeOnTheScreen();
});

test('a refusal is explained and the form keeps its values', async () => {
  const refusal = createHttpError(400, 'validation_failed', {
    fieldErrors: [{field: 'userIds', code: 'no_recipients'}],
  });
  const {controls} = await renderSendForm({
    handlers: {[SEND_ROUTE]: failWith(refusal)},
  });
  await fillForm(controls);

  await pressButton('Send');
  await confirmDialog('Send now');

  expect(await screen.findByText(/nobody to send this to/)).toBeVisible();
  expect(screen.getByLabelText('Title')).toHaveDisplayValue('Lease');
});

test('a corrected version can go to those who rejected or corrected', async () => {
  const {server, controls} = await renderSendForm({
    params: {previousDocumentId: 'document-1', title: 'Lease'},
  });
  await addFile(controls);
  await fireEventAsync.press(screen.getByRole('radio', {name: /Those who/}));

  await pressButton('Send');
  await confirmDialog('Send now');

  expect(server.getRequests(SEND_ROUTE)[0].body).toEqual({
    title: 'Lease',
    attachmentId: UPLOADED_FILE.id,
    dueAt: null,
    previousDocumentId: 'document-1',
    previousStates: ['rejected', 'corrected'],
  });
});
