import {screen} from '@testing-library/react-native';
import {
  authorizeDocument,
  chooseResponse,
  createTestRequest,
  renderRequests,
  REQUEST_LINK,
  RESPONSE_ROUTE,
  restartOffline,
} from '../../../../dev/testing/documents';
import {createHttpError, failWith} from '../../../../dev/testing/fakeServer';
import {setOnline} from '../../../../dev/testing/forms';
import {
  advanceSeconds,
  confirmDialog,
  fillField,
  pressButton,
} from '../../../../dev/testing/interactions';
import {drawSignature} from '../../../../dev/testing/signature';

const renderRequest = options =>
  renderRequests({route: REQUEST_LINK, ...options});

const renderRefusingServer = (error = createHttpError(400, 'bad_request')) =>
  renderRequest({handlers: {[RESPONSE_ROUTE]: failWith(error)}});

const queryButton = name => screen.queryByRole('button', {name});

const enterReason = async reason => {
  await chooseResponse('Reject');
  await fillField('Reason', reason);
  await pressButton('Reject');
};

const rejectWithoutSigning = async reason => {
  await enterReason(reason);
  await confirmDialog('Send without signing');
};

beforeEach(() => jest.useFakeTimers());

test('a reason of five spaces is refused', async () => {
  await renderRequest();

  await enterReason('     ');

  expect(screen.getByText(/Give a reason of 5 or more/)).toBeOnTheScreen();
  expect(screen.queryByText('Sign your rejection')).toBeNull();
});

test('a correction needs text', async () => {
  await renderRequest();
  await chooseResponse('Submit correction');

  await pressButton('Submit correction');

  expect(screen.getByText('Describe what needs to change')).toBeOnTheScreen();
});

test('an authorization cannot be sent without a signature', async () => {
  await renderRequest();

  await chooseResponse('Authorize');

  expect(queryButton('Accept')).toBeDisabled();
  expect(queryButton('Send without signing')).toBeNull();
});

test('a rejection can be sent without a signature', async () => {
  const {server} = await renderRequest();

  await rejectWithoutSigning('Wrong date');

  expect(server.getRequests(RESPONSE_ROUTE).map(({body}) => body)).toEqual([
    {state: 'rejected', reason: 'Wrong date'},
  ]);
});

test('a second tap on Accept queues no second response', async () => {
  const {server} = await renderRequest();
  await chooseResponse('Authorize');
  await drawSignature();

  await pressButton('Accept');
  await pressButton('Accept');
  await advanceSeconds(2);

  expect(server.getRequests(RESPONSE_ROUTE)).toHaveLength(1);
});

test('a response that cannot be stored keeps the signature sheet open', async () => {
  const {modules} = await renderRequest();
  modules.fileSystem.copyFile = () => Promise.reject(new Error('ENOSPC'));

  await authorizeDocument();

  expect(screen.getByText(/couldn’t be saved/)).toBeOnTheScreen();
  expect(queryButton('Accept')).toBeEnabled();
});

test('a queued response replaces the response buttons', async () => {
  const {controls} = await renderRequest();
  await setOnline(controls, false);

  await authorizeDocument();
  await pressButton('Back');

  expect(screen.getByText('Will send when online')).toBeOnTheScreen();
  expect(queryButton('Give your answer')).toBeNull();
});

test('Retry sends a refused response again', async () => {
  const {server, acceptResponse} = await renderRefusingServer();
  await authorizeDocument();
  server.on(RESPONSE_ROUTE, acceptResponse);

  await pressButton('Retry');

  expect(await screen.findByText('Your answer was sent')).toBeOnTheScreen();
});

test('Edit starts from the reason of a refused rejection', async () => {
  await renderRefusingServer();
  await rejectWithoutSigning('Wrong date');

  await pressButton('Edit');

  expect(screen.getByLabelText('Reason')).toHaveDisplayValue('Wrong date');
});

test('a response to a replaced request cannot be edited', async () => {
  await renderRefusingServer(createHttpError(409, 'document_replaced'));

  await rejectWithoutSigning('Wrong date');

  expect(screen.getByText(/answer the corrected version/)).toBeOnTheScreen();
  expect(queryButton('Edit')).toBeNull();
});

test('Discard returns to the open request', async () => {
  await renderRefusingServer();
  await authorizeDocument();

  await pressButton('Discard');
  await confirmDialog('Discard');

  expect(queryButton('Give your answer')).toBeOnTheScreen();
});

test('leaving with a typed reason asks first', async () => {
  await renderRequest();
  await chooseResponse('Reject');
  await fillField('Reason', 'Wrong date');

  await pressButton('Back');

  expect(screen.getByText('Discard your changes?')).toBeOnTheScreen();
});

test('a typed reason is restored after a restart', async () => {
  const device = await renderRequest();
  await chooseResponse('Reject');
  await fillField('Reason', 'Wrong date');

  await restartOffline(device, REQUEST_LINK);
  await chooseResponse('Reject');

  expect(screen.getByLabelText('Reason')).toHaveDisplayValue('Wrong date');
});

test('a discarded reason is not restored', async () => {
  await renderRequest();
  await chooseResponse('Reject');
  await fillField('Reason', 'Wrong date');
  await pressButton('Back');

  await confirmDialog('Discard');
  await chooseResponse('Reject');

  expect(screen.getByLabelText('Reason')).toHaveDisplayValue('');
});

test('a replaced request leads to its corrected version', async () => {
  await renderRequest({
    requests: [
      createTestRequest({isOpen: false, replacementId: 'request-2'}),
      createTestRequest({id: 'request-2', isCorrectedVersion: true}),
    ],
  });

  await pressButton('Open corrected version');

  expect(await screen.findByText('Corrected version')).toBeOnTheScreen();
  expect(queryButton('Give your answer')).toBeOnTheScreen();
});

test('printing a record offline says that it needs a connection', async () => {
  const {controls} = await renderRequest();
  await authorizeDocument();
  await setOnline(controls, false);

  await pressButton('Print or save record');

  expect(await screen.findByText(/Check your connection/)).toBeOnTheScreen();
});
