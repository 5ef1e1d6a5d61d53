import {focusManager} from '@tanstack/react-query';
import {createTestUser} from '../../dev/testing/accounts';
import {
  createFakeServer,
  createHttpError,
  createNetworkError,
  createProxyError,
  createTimeoutError,
  failWith,
  HTML_PAGE,
  withholdResponse,
} from '../../dev/testing/fakeServer';
import {
  createLocalFile,
  createNote,
  NOTE_ROUTE,
  startTestRuntime,
} from '../../dev/testing/testRuntime';
import {selectEntries} from '../store/offlineQueueSlice';

let app;
let server;
let controls;

const advanceTime = (durationMs = 0) =>
  jest.advanceTimersByTimeAsync(durationMs);
const getEntries = () => selectEntries(app.store.getState());
const getNoteRequests = () => server.getRequests(NOTE_ROUTE);
const getSentTexts = () => getNoteRequests().map(({body}) => body.text);
const getSentKeys = () =>
  getNoteRequests().map(({headers}) => headers['Idempotency-Key']);
const acceptNotes = () => server.on(NOTE_ROUTE, {referenceNumber: 1042});
const refuseNotes = error => server.on(NOTE_ROUTE, failWith(error));

const setOnline = isOnline => {
  controls.setOnline(isOnline);
  return advanceTime();
};

const sendNote = async overrides => {
  const {entryId, firstAttempt} = await app.queue.enqueue(
    createNote(overrides),
  );
  return {entryId, ...(await firstAttempt)};
};

const sendRefusedNote = async overrides => {
  refuseNotes(createHttpError(409, 'form_closed'));
  const outcome = await sendNote(overrides);
  acceptNotes();
  return outcome;
};

const restartApp = async () => {
  await app.stop();
  app = await startTestRuntime({server, services: app.services});
  await advanceTime();
};

beforeEach(async () => {
  jest.useFakeTimers();
  server = createFakeServer({
    'POST /files': () => ({
      path: `/files/${server.getRequests('POST /files').length}`,
    }),
  });
  acceptNotes();
  app = await startTestRuntime({server, user: createTestUser()});
  ({controls} = app);
});

afterEach(() => app.stop());

describe('enqueue', () => {
  test('online, the caller gets the result and no entry remains', async () => {
    const outcome = await sendNote();

    expect(outcome).toMatchObject({
      status: 'sent',
      result: {referenceNumber: 1042},
    });
    expect(getEntries()).toEqual([]);
  });

  test('offline, the entry stays queued without a request', async () => {
    await setOnline(false);

    expect(await sendNote()).toMatchObject({status: 'queued'});
    expect(getNoteRequests()).toEqual([]);
  });

  test('a write that cannot be stored is rejected and never sent', async () => {
    app.services.storage.setItem = () => Promise.reject(new Error('disk full'));

    await expect(sendNote()).rejects.toThrow('disk full');
    await advanceTime(60_000);

    expect(getNoteRequests()).toEqual([]);
    expect(getEntries()).toEqual([]);
  });

  test('an operation that keeps the latest entry sends only that', async () => {
    await app.stop();
    app = await startTestRuntime({
      server,
      services: app.services,
      operation: {keepsLatestOnly: true},
    });
    await setOnline(false);
    await sendNote({payload: {text: 'like'}});
    await sendNote({payload: {text: 'unlike'}});

    await setOnline(true);

    expect(getSentTexts()).toEqual(['unlike']);
  });
});

describe('a queued entry', () => {
  test('is sent in order after a restart and a reconnect', async () => {
    await setOnline(false);
    await sendNote({payload: {text: 'first'}});
    await sendNote({payload: {text: 'second'}});

    await restartApp();
    await setOnline(true);

    expect(getSentTexts()).toEqual(['first', 'second']);
  });

  test.each([
    ['a network error', createNetworkError()],
    ['a timeout', createTimeoutError()],
    ['a 408', createHttpError(408, 'request_timeout')],
    ['a 429', createHttpError(429, 'rate_limited')],
    ['a 503', createHttpError(503, 'database_unavailable')],
    ['a proxy’s 404', createProxyError(404)],
    ['a proxy’s 502', createProxyError(502)],
  ])('is resent with the same key after %s', async (_, error) => {
    refuseNotes(error);
    const {entryId} = await sendNote();

    acceptNotes();
    await advanceTime(2_000);

    expect(getSentKeys()).toEqual([entryId, entryId]);
    expect(getEntries()).toEqual([]);
  });

  test('is kept when a captive portal answers its request', async () => {
    server.on(NOTE_ROUTE, HTML_PAGE);

    await sendNote();

    expect(getEntries()).toMatchObject([{status: 'queued'}]);
  });

  test('fails when a proxy refuses it as too large', async () => {
    refuseNotes(createProxyError(413));

    await sendNote();

    expect(getEntries()).toMatchObject([
      {status: 'failed', error: {status: 413}},
    ]);
  });

  test('fails with the reason when the disk has become full', async () => {
    await setOnline(false);
    await sendNote();
    app.services.storage.setItem = () => Promise.reject(new Error('disk full'));

    await setOnline(true);

    expect(getEntries()).toMatchObject([
      {status: 'failed', error: {code: 'device_storage_failed'}},
    ]);
  });

  test('waits for Retry-After', async () => {
    refuseNotes(createHttpError(429, 'rate_limited', {retryAfterSeconds: 60}));
    await sendNote();

    await advanceTime(59_000);
    expect(getNoteRequests()).toHaveLength(1);
    await advanceTime(1_000);
    expect(getNoteRequests()).toHaveLength(2);
  });

  test('is resent when the app returns to the foreground', async () => {
    refuseNotes(createHttpError(500, 'internal_error'));
    await sendNote();
    acceptNotes();

    focusManager.setFocused(false);
    focusManager.setFocused(true);
    await advanceTime();

    expect(getEntries()).toEqual([]);
  });

  test('is resent when a restart interrupted its request', async () => {
    server.on(NOTE_ROUTE, withholdResponse);
    const {entryId} = await app.queue.enqueue(createNote());
    await advanceTime();

    acceptNotes();
    await restartApp();

    expect(getSentKeys()).toEqual([entryId, entryId]);
  });

  test('is kept, and the queue pauses, after a 401', async () => {
    refuseNotes(createHttpError(401, 'unauthenticated'));
    await sendNote();

    await advanceTime(600_000);

    expect(getEntries()).toMatchObject([{status: 'queued'}]);
    expect(getNoteRequests()).toHaveLength(1);
  });
});

describe('a refused entry', () => {
  test('keeps its reason and payload across a restart', async () => {
    await sendRefusedNote();

    await restartApp();

    expect(getEntries()).toMatchObject([
      {
        status: 'failed',
        error: {code: 'form_closed'},
        payload: {text: 'first'},
      },
    ]);
  });

  test('does not block another record', async () => {
    await sendRefusedNote({recordId: 'a'});

    expect(await sendNote({recordId: 'b'})).toMatchObject({status: 'sent'});
  });

  test('blocks its own record until it is discarded', async () => {
    await setOnline(false);
    const {entryId} = await sendNote({payload: {text: 'first'}});
    await sendNote({payload: {text: 'second'}});
    refuseNotes(createHttpError(400, 'validation_failed'));
    await setOnline(true);
    expect(getSentTexts()).toEqual(['first']);

    await app.queue.discard(entryId);
    await advanceTime();

    expect(getSentTexts()).toEqual(['first', 'second']);
  });

  test('is retried with the same key', async () => {
    const {entryId} = await sendRefusedNote();

    await app.queue.retry(entryId);

    expect(getSentKeys()).toEqual([entryId, entryId]);
    expect(getEntries()).toEqual([]);
  });

  test('is replaced by an edit, which has a new key', async () => {
    await sendRefusedNote();

    await sendNote({payload: {text: 'edited'}});

    expect(new Set(getSentKeys()).size).toBe(2);
    expect(getEntries()).toEqual([]);
  });
});

describe('files', () => {
  const queueNoteWithPhoto = async () => {
    await setOnline(false);
    await sendNote({files: {photo: await createLocalFile(app.services)}});
    return getEntries()[0].files.photo;
  };

  test('are sent even if the original is removed', async () => {
    await queueNoteWithPhoto();
    await app.services.files.removeTemporaryFiles();

    await setOnline(true);

    expect(getNoteRequests()[0].body.filePaths).toEqual({photo: '/files/1'});
  });

  test('are uploaded once, so a resend has the same body', async () => {
    refuseNotes(createNetworkError());
    await sendNote({files: {photo: await createLocalFile(app.services)}});

    acceptNotes();
    await restartApp();

    const [firstRequest, secondRequest] = getNoteRequests();
    expect(secondRequest.body).toEqual(firstRequest.body);
    expect(server.getRequests('POST /files')).toHaveLength(1);
  });

  test('are removed from the phone once the entry is sent', async () => {
    const copy = await queueNoteWithPhoto();

    await setOnline(true);

    expect(await app.services.files.getFileInfo(copy.path)).toBeNull();
  });

  test('that are missing fail the entry', async () => {
    const copy = await queueNoteWithPhoto();
    await app.services.files.removePath(copy.path);

    await setOnline(true);

    expect(getEntries()).toMatchObject([
      {status: 'failed', error: {code: 'local_file_missing'}},
    ]);
  });
});
