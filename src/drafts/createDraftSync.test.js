import {createTestUser} from '../../dev/testing/accounts';
import {
  createFakeServer,
  createHttpError,
  failWith,
  withholdResponse,
} from '../../dev/testing/fakeServer';
import {
  createTestSubmission,
  listRequestAnswers,
  SAVE_ROUTE,
  TEST_FORM,
} from '../../dev/testing/forms';
import {createLocalFile, startTestRuntime} from '../../dev/testing/testRuntime';
import {draftDeleted, draftSaved, selectDraft} from '../store/draftsSlice';
import {createBlankDraft} from './draft';
import {storeDraftFile} from './draftFiles';

const USER = createTestUser();
const DRAFT = createBlankDraft(TEST_FORM, 'draft-1');

let runtime;

const startRuntime = async handlers => {
  runtime = await startTestRuntime({
    server: createFakeServer(handlers),
    user: USER,
  });
  return runtime;
};

const dispatchAndSync = async action => {
  runtime.store.dispatch(action);
  await jest.advanceTimersByTimeAsync(0);
};

const saveAnswers = answers => dispatchAndSync(draftSaved({...DRAFT, answers}));

const acceptSave = ({params}) =>
  createTestSubmission({id: params.id, draftVersion: 7});

beforeEach(() => jest.useFakeTimers());
afterEach(() => runtime.stop());

test('a save is based on the version that the previous one returned', async () => {
  const {server} = await startRuntime({[SAVE_ROUTE]: acceptSave});

  await saveAnswers({nights: '1'});
  await saveAnswers({nights: '2'});

  expect(
    server.getRequests(SAVE_ROUTE).map(({body}) => body.baseDraftVersion),
  ).toEqual([0, 7]);
});

test('a change made during a save is sent after it', async () => {
  const {server, store} = await startRuntime({[SAVE_ROUTE]: acceptSave});

  store.dispatch(draftSaved({...DRAFT, answers: {nights: '1'}}));
  await saveAnswers({nights: '2'});

  expect(listRequestAnswers(server, SAVE_ROUTE)).toEqual([
    {nights: '1'},
    {nights: '2'},
  ]);
});

test('after a conflict, later saves go to the copy', async () => {
  const {server} = await startRuntime({
    [SAVE_ROUTE]: createTestSubmission({id: 'copy', isConflictCopy: true}),
  });

  await saveAnswers({nights: '1'});
  await saveAnswers({nights: '2'});

  expect(listRequestAnswers(server, 'PUT /submissions/copy')).toEqual([
    {nights: '2'},
  ]);
});

test('changes to a draft that another device has submitted become a separate draft', async () => {
  const {server} = await startRuntime({
    'PUT /submissions/draft-1': failWith(
      createHttpError(409, 'already_submitted'),
    ),
    [SAVE_ROUTE]: acceptSave,
  });

  await saveAnswers({nights: '1'});

  const {params, body} = server.getRequests(SAVE_ROUTE).at(-1);
  expect(params.id).not.toBe('draft-1');
  expect(body.answers).toEqual({nights: '1'});
});

test('a save that fails with a 503 is repeated after a delay', async () => {
  const {server} = await startRuntime({
    [SAVE_ROUTE]: failWith(createHttpError(503, 'unavailable')),
  });
  await saveAnswers({nights: '1'});
  server.on(SAVE_ROUTE, acceptSave);

  await jest.advanceTimersByTimeAsync(60_000);

  expect(server.getRequests(SAVE_ROUTE)).toHaveLength(2);
});

test('a refused save is not repeated, and the draft stays on the phone', async () => {
  const {server, store} = await startRuntime({
    [SAVE_ROUTE]: failWith(createHttpError(409, 'form_closed')),
  });
  await saveAnswers({nights: '1'});

  await jest.advanceTimersByTimeAsync(60_000);

  expect(server.getRequests(SAVE_ROUTE)).toHaveLength(1);
  expect(selectDraft(store.getState(), DRAFT.id).answers).toEqual({
    nights: '1',
  });
});

test('an upload in progress does not delay a save', async () => {
  const {server, services} = await startRuntime({
    [SAVE_ROUTE]: acceptSave,
    'POST /files': withholdResponse,
  });
  const localFile = await createLocalFile(services);

  await saveAnswers({nights: '1', letter: {localFile}});

  expect(listRequestAnswers(server, SAVE_ROUTE)).toEqual([{nights: '1'}]);
});

test('deleting a draft removes its files from the phone', async () => {
  const {services} = await startRuntime({'DELETE /submissions/:id': undefined});
  const {path} = await storeDraftFile(
    services.files,
    {userId: USER.id, draftId: DRAFT.id},
    await createLocalFile(services),
  );

  await dispatchAndSync(draftDeleted(DRAFT));

  expect(await services.files.getFileInfo(path)).toBeNull();
});

test('a draft saved during sign-out is not sent', async () => {
  const {server, signOut} = await startRuntime({[SAVE_ROUTE]: acceptSave});
  await signOut();

  await saveAnswers({nights: '1'});

  expect(server.getRequests(SAVE_ROUTE)).toEqual([]);
});
