import {screen} from '@testing-library/react-native';
import {
  createFakeServer,
  createHttpError,
  failWith,
} from '../../../../dev/testing/fakeServer';
import {createTestFile} from '../../../../dev/testing/files';
import {
  advanceSeconds,
  fillField,
  pressButton,
} from '../../../../dev/testing/interactions';
import {createTestUser, renderApp} from '../../../../dev/testing/render';
import {createTestTicket} from '../../../../dev/testing/threads';

const CREATE_ROUTE = 'POST /tickets';
const SCREENSHOT = createTestFile({
  mime: 'image/jpeg',
  fileName: 'Screenshot.jpg',
});

const writeTicket = async () => {
  const user = createTestUser();
  const server = createFakeServer({
    'GET /tickets': {items: [], nextCursor: null},
    [CREATE_ROUTE]: createTestTicket(user),
  });
  const device = await renderApp({server, user, route: '/tickets'});
  await pressButton('New ticket');
  await fillField('Subject', 'Printing');
  await fillField('Message', 'Nothing happens.');
  return device;
};

const addScreenshot = async ({server, controls}, uploadHandler) => {
  server.on('POST /files', uploadHandler);
  controls.selectFiles([{name: 'photo.jpg', content: 'photo'}]);
  await pressButton('Add a screenshot');
  await advanceSeconds(1);
};

const sendTicket = async () => {
  await pressButton('Send ticket');
  await advanceSeconds(1);
};

beforeEach(() => jest.useFakeTimers());

test('a visitor is offered the office’s phone number', async () => {
  await renderApp({route: '/tickets'});

  expect(
    await screen.findByRole('button', {name: /250-555-0142/}),
  ).toBeOnTheScreen();
});

test('a ticket needs a subject', async () => {
  const {server} = await writeTicket();
  await fillField('Subject', '  ');

  await sendTicket();

  expect(screen.getByText('Say what this is about')).toBeOnTheScreen();
  expect(server.getRequests(CREATE_ROUTE)).toEqual([]);
});

test('an unfinished ticket is kept after leaving the screen', async () => {
  await writeTicket();
  await pressButton('Back');
  await advanceSeconds(1);

  await pressButton('New ticket');

  expect(screen.getByDisplayValue('Nothing happens.')).toBeOnTheScreen();
});

test('the next ticket starts empty', async () => {
  await writeTicket();
  await sendTicket();

  await pressButton('New ticket');

  expect(screen.getByLabelText('Message')).toHaveDisplayValue('');
});

test('a screenshot whose upload failed is attached after Retry', async () => {
  const device = await writeTicket();
  await addScreenshot(
    device,
    failWith(createHttpError(503, 'storage_unavailable')),
  );
  device.server.on('POST /files', SCREENSHOT);

  await pressButton('Retry');
  await screen.findByText(/^Uploaded/);
  await sendTicket();

  expect(device.server.getRequests(CREATE_ROUTE)[0].body).toEqual({
    subject: 'Printing',
    text: 'Nothing happens.',
    imagePath: SCREENSHOT.path,
  });
});

test('a removed screenshot is not sent', async () => {
  const device = await writeTicket();
  await addScreenshot(device, SCREENSHOT);

  await pressButton('Remove Screenshot.jpg');
  await sendTicket();

  expect(device.server.getRequests(CREATE_ROUTE)[0].body).not.toHaveProperty(
    'imagePath',
  );
});

test('a screenshot that the server rejects blocks sending', async () => {
  await addScreenshot(
    await writeTicket(),
    failWith(createHttpError(400, 'invalid_image')),
  );

  expect(screen.getByRole('button', {name: 'Send ticket'})).toBeDisabled();
});

test('a refused ticket opens for editing with its text', async () => {
  const {server} = await writeTicket();
  server.on(CREATE_ROUTE, failWith(createHttpError(400, 'validation_failed')));
  await sendTicket();

  await pressButton('Edit');

  expect(screen.getByDisplayValue('Printing')).toBeOnTheScreen();
  expect(screen.getByDisplayValue('Nothing happens.')).toBeOnTheScreen();
});
