import {fireEventAsync, screen} from '@testing-library/react-native';
import {createTestUser} from '../../../../dev/testing/accounts';
import {createTestSubmissionForReview} from '../../../../dev/testing/adminForms';
import {createHttpError} from '../../../../dev/testing/fakeHttpAdapter';
import {createFakeServer} from '../../../../dev/testing/fakeServer';
import {
  advanceSeconds,
  confirmDialog,
  pressButton,
} from '../../../../dev/testing/interactions';
import {renderApp} from '../../../../dev/testing/render';

const LIST_ROUTE = 'GET /admin/submissions';
const DETAIL_ROUTE = 'GET /admin/submissions/:id';
const REVIEW_ROUTE = 'PATCH /admin/submissions/:id';

const openList = async () => {
  const submissions = [
    createTestSubmissionForReview(1001),
    createTestSubmissionForReview(1002, {userName: 'Sam Paul'}),
  ];
  const findSubmission = ({params}) =>
    submissions.find(({id}) => id === params.id);
  const server = createFakeServer({
    [LIST_ROUTE]: ({query}) => ({
      items: submissions.filter(
        ({status}) => query.status?.includes(status) ?? true,
      ),
      nextCursor: null,
    }),
    [DETAIL_ROUTE]: findSubmission,
    [REVIEW_ROUTE]: request =>
      Object.assign(findSubmission(request), request.body),
  });
  await renderApp({
    server,
    user: createTestUser({role: 'admin'}),
    route: '/admin/submissions',
  });
  return {server, submissions};
};

const openSubmission = async name => {
  const fixture = await openList();
  await pressButton(name);
  return fixture;
};

const openSheet = async buttonName => {
  await pressButton(buttonName);
  await advanceSeconds(1);
};

const sendReview = async buttonName => {
  await confirmDialog(buttonName);
  await advanceSeconds(1);
};

const enterReason = text =>
  fireEventAsync.changeText(
    screen.getByLabelText('What needs to change?'),
    text,
  );

beforeEach(() => jest.useFakeTimers());

test('the list starts with the waiting submissions, oldest first', async () => {
  const {server} = await openList();

  await screen.findByText('Sam Paul');

  expect(server.getRequests(LIST_ROUTE)[0].query).toMatchObject({
    status: 'submitted,in_review',
    oldestFirst: true,
  });
});

test('a submission opened from the waiting list shows the length of that list', async () => {
  await openSubmission(/Mary Joe/);

  expect(await screen.findByText('No. 1001 · 2 waiting')).toBeOnTheScreen();
});

test('a decision opens the next waiting submission', async () => {
  const {submissions} = await openSubmission(/Mary Joe/);

  await openSheet('Accept');
  await sendReview('Accept submission');

  expect(
    await screen.findByRole('heading', {name: 'Sam Paul'}),
  ).toBeOnTheScreen();
  expect(submissions.map(({status}) => status)).toEqual([
    'accepted',
    'submitted',
  ]);
});

test('a decision on the last submission returns to the list', async () => {
  await openSubmission(/Sam Paul/);

  await openSheet('Accept');
  await sendReview('Accept submission');

  expect(
    await screen.findByRole('heading', {name: 'Submissions'}),
  ).toBeOnTheScreen();
  expect(screen.queryByRole('button', {name: /Sam Paul/})).toBeNull();
});

test('returning needs a comment', async () => {
  const {server} = await openSubmission(/Mary Joe/);
  await openSheet('Return');
  await enterReason('   ');

  await pressButton('Return submission');

  expect(screen.getByText('Say what needs to change')).toBeOnTheScreen();
  expect(server.getRequests(REVIEW_ROUTE)).toEqual([]);
});

test('accepting needs no comment after Return was cancelled', async () => {
  const {submissions} = await openSubmission(/Mary Joe/);
  await openSheet('Return');
  await pressButton('Return submission');
  await confirmDialog('Close');

  await openSheet('Accept');
  await sendReview('Accept submission');

  expect(submissions[0].status).toBe('accepted');
});

test('a failed return shows the error and keeps the comment', async () => {
  const {server} = await openSubmission(/Mary Joe/);
  server.on(REVIEW_ROUTE, () => {
    throw createHttpError(500, 'internal_error');
  });
  await openSheet('Return');
  await enterReason('Add your letter.');

  await sendReview('Return submission');

  expect(screen.getByText(/having trouble/)).toBeOnTheScreen();
  expect(screen.getByDisplayValue('Add your letter.')).toBeOnTheScreen();
});

test('losing a race to another reviewer shows the current status', async () => {
  const {server, submissions} = await openSubmission(/Mary Joe/);
  server.on(REVIEW_ROUTE, () => {
    submissions[0].status = 'returned';
    throw createHttpError(409, 'invalid_submission_status');
  });
  await openSheet('Accept');

  await sendReview('Accept submission');

  expect(await screen.findByText(/updated in the meantime/)).toBeOnTheScreen();
  expect(screen.getByText('Returned')).toBeOnTheScreen();
  expect(screen.queryByRole('button', {name: 'Accept'})).toBeNull();
});

test('marking in review shows the new status without another audited read', async () => {
  const {server} = await openSubmission(/Mary Joe/);

  await pressButton('Mark in review');

  expect(await screen.findByText('In review')).toBeOnTheScreen();
  expect(server.getRequests(DETAIL_ROUTE)).toHaveLength(1);
});
