import {act, fireEventAsync, screen} from '@testing-library/react-native';
import {addHours} from 'date-fns/addHours';
import {
  createTestAlert,
  createTestCheckIn,
} from '../../../../dev/testing/emergencies';
import {
  createFakeServer,
  createHttpError,
  failWith,
} from '../../../../dev/testing/fakeServer';
import {
  advanceSeconds,
  confirmDialog,
  pressButton,
  signInAs,
} from '../../../../dev/testing/interactions';
import {createFeedPage, createItemRoutes} from '../../../../dev/testing/items';
import {createTestUser, renderApp} from '../../../../dev/testing/render';

const ANSWER_ROUTE = 'PUT /items/:id/check-in';
const OWN_ANSWER_ROUTE = 'GET /items/:id/check-in';

const openApp = async ({
  alert = createTestAlert(),
  checkIn,
  ...options
} = {}) => {
  let storedCheckIn = checkIn;
  const server = createFakeServer({
    ...createItemRoutes([alert]),
    'GET /feed': createFeedPage([], {pinnedItems: [alert]}),
    [OWN_ANSWER_ROUTE]: () => ({checkIn: storedCheckIn}),
    [ANSWER_ROUTE]: ({body}) => {
      storedCheckIn = createTestCheckIn(body);
      return storedCheckIn;
    },
  });
  const app = await renderApp({server, user: createTestUser(), ...options});
  await screen.findByText(alert.title);
  await advanceSeconds(1);
  return app;
};

const sendAnswer = async buttonName => {
  await pressButton(buttonName);
  await advanceSeconds(1);
};

const listSentAnswers = server =>
  server.getRequests(ANSWER_ROUTE).map(({body}) => body);

const changeAnswerToSafe = async () => {
  await pressButton(/You asked for help/);
  await fireEventAsync.press(
    await screen.findByRole('radio', {name: 'I’m safe'}),
  );
  await confirmDialog('Send answer');
};

beforeEach(() => jest.useFakeTimers());

test('one tap in the feed marks the member safe', async () => {
  const {server} = await openApp();

  await sendAnswer('I’m safe');

  expect(listSentAnswers(server)).toMatchObject([{status: 'safe'}]);
  expect(screen.getByText('You said you’re safe')).toBeOnTheScreen();
});

test('a request for help is sent before its note', async () => {
  const {server} = await openApp();

  await sendAnswer('I need help');
  await fireEventAsync.changeText(
    screen.getByLabelText('Note (optional)'),
    'No fuel ',
  );
  await confirmDialog('Send note');

  expect(listSentAnswers(server)).toMatchObject([
    {status: 'need_help', note: ''},
    {status: 'need_help', note: 'No fuel'},
  ]);
});

test('a note is kept when its sheet is closed and opened again', async () => {
  await openApp();
  await sendAnswer('I need help');
  await fireEventAsync.changeText(
    screen.getByLabelText('Note (optional)'),
    'No fuel',
  );
  await confirmDialog('Close');

  await pressButton(/^Add a note/);

  expect(await screen.findByDisplayValue('No fuel')).toBeOnTheScreen();
});

test('an offline request for help says that it has not been sent', async () => {
  const {controls} = await openApp();
  await act(async () => controls.setOnline(false));

  await sendAnswer('I need help');

  expect(
    screen.getByText('Your request hasn’t been sent yet'),
  ).toBeOnTheScreen();
});

test('a queued answer keeps the time at which it was given', async () => {
  const {controls, server} = await openApp();
  await act(async () => controls.setOnline(false));
  const expectedAnsweredAt = new Date().toISOString();
  await sendAnswer('I’m safe');
  await advanceSeconds(30);

  await act(async () => controls.setOnline(true));
  await advanceSeconds(1);

  expect(listSentAnswers(server)).toMatchObject([
    {answeredAt: expectedAnsweredAt},
  ]);
});

test('changing the status drops the note of the previous answer', async () => {
  const {server} = await openApp({checkIn: createTestCheckIn()});

  await changeAnswerToSafe();

  expect(listSentAnswers(server)).toMatchObject([{status: 'safe', note: ''}]);
});

test('a change is dated after the previous answer when the clock is slow', async () => {
  const previousTime = addHours(new Date(), 1);
  const {server} = await openApp({
    checkIn: createTestCheckIn({answeredAt: previousTime.toISOString()}),
  });

  await changeAnswerToSafe();

  const [{answeredAt}] = listSentAnswers(server);
  expect(Date.parse(answeredAt)).toBeGreaterThan(previousTime.getTime());
});

test('a superseded answer shows the newer one and the reason', async () => {
  const {server} = await openApp();
  server.on(
    ANSWER_ROUTE,
    failWith(createHttpError(409, 'check_in_superseded')),
  );
  server.on(OWN_ANSWER_ROUTE, {checkIn: createTestCheckIn()});

  await sendAnswer('I’m safe');

  expect(await screen.findByText('You asked for help')).toBeOnTheScreen();
  expect(screen.getByText(/already has a newer answer/)).toBeOnTheScreen();
});

test('a member without a phone number adds one after answering', async () => {
  const {server} = await openApp();
  await sendAnswer('I’m safe');

  await pressButton(/Add yours so the band office can call you/);
  await fireEventAsync.changeText(
    await screen.findByLabelText('Phone number'),
    '250-555-0199',
  );
  await confirmDialog('Save');

  expect(server.getRequests('PATCH /me')[0].body).toEqual({
    phone: '250-555-0199',
  });
});

test('a member with a phone number is not asked for one', async () => {
  await openApp({user: createTestUser({phone: '250-555-0199'})});

  await sendAnswer('I’m safe');

  expect(screen.queryByText('Phone number')).not.toBeOnTheScreen();
});

test('the answer of a visitor is sent after sign-in', async () => {
  const {server} = await openApp({user: undefined});
  const user = createTestUser();
  server.addUser(user);

  await sendAnswer('I’m safe');
  await signInAs(user);
  await advanceSeconds(1);

  expect(listSentAnswers(server)).toMatchObject([{status: 'safe'}]);
});

test('an ended alert shows the all-clear instead of the question', async () => {
  const alert = createTestAlert({endedAt: new Date().toISOString()});

  await openApp({alert, route: `/items/${alert.id}`});

  expect(screen.getByText(/This emergency ended/)).toBeOnTheScreen();
  expect(screen.queryByText('Are you safe?')).not.toBeOnTheScreen();
});
