import {createTestUser} from '../../dev/testing/accounts';
import {
  createHttpError,
  failWith,
  withholdResponse,
} from '../../dev/testing/fakeServer';
import {
  createNote,
  NOTE_ROUTE,
  startTestRuntime,
} from '../../dev/testing/testRuntime';
import {invalidateResources} from '../api/queryClient';
import {selectEntries} from '../store/offlineQueueSlice';
import {selectSession} from '../store/sessionSlice';

const mary = createTestUser();
const tom = createTestUser({email: 'tom@example.org', displayName: 'Tom Paul'});
let app;
let server;
let controls;

const advanceTime = (durationMs = 0) =>
  jest.advanceTimersByTimeAsync(durationMs);
const getSession = () => selectSession(app.store.getState());
const getAuthorizations = route =>
  server.getRequests(route).map(({headers}) => headers.Authorization);

const replaceRuntime = async () => {
  await app.stop();
  app = await startTestRuntime({server, services: app.services});
  await advanceTime();
};

const signIn = async user => {
  await app.signIn({token: server.addUser(user), user});
  await advanceTime();
};

const signOut = async () => {
  await app.signOut();
  await replaceRuntime();
};

const cacheFeed = async text => {
  await app.queryClient.prefetchQuery({
    queryKey: ['feed'],
    queryFn: () => text,
    meta: {persist: true},
  });
  await advanceTime(3_000);
};

beforeEach(async () => {
  jest.useFakeTimers();
  app = await startTestRuntime({user: mary});
  ({server, controls} = app);
  await advanceTime();
});

afterEach(() => app.stop());

describe('start', () => {
  test('restores the session and the cache without any response', async () => {
    await cacheFeed('posts');
    server.on('GET /me', withholdResponse);

    await replaceRuntime();

    expect(getSession().user).toEqual(mary);
    expect(app.queryClient.getQueryData(['feed'])).toBe('posts');
  });

  test('an unreadable keychain starts a visitor', async () => {
    app.services.secureStorage.getItem = () =>
      Promise.reject(new Error('key invalidated'));

    await replaceRuntime();

    expect(getSession().isSignedIn).toBe(false);
  });
});

test('the session token is stored only in the keychain', async () => {
  const {storage} = app.services;

  const values = await Promise.all(
    (await storage.getAllKeys()).map(storage.getItem),
  );

  expect(values.join()).not.toContain(getSession().token);
});

test('a role change on the server reaches the session', async () => {
  server.on('GET /me', {...mary, role: 'admin'});

  await invalidateResources(app.queryClient, ['me']);

  expect(getSession().isAdmin).toBe(true);
});

test('sign-in discards what was loaded for the visitor', async () => {
  await signOut();
  await cacheFeed('public posts');

  await signIn(tom);

  expect(app.queryClient.getQueryData(['feed'])).toBeUndefined();
});

describe('sign-out', () => {
  test('removes the persisted cache', async () => {
    await cacheFeed('member posts');

    await signOut();
    await signIn(mary);

    expect(app.queryClient.getQueryData(['feed'])).toBeUndefined();
  });

  test('removes downloads', async () => {
    const {files} = app.services;
    const path = `${files.getStorageDirectory(mary.id)}/downloads/1/Letter.pdf`;
    await files.writeText(path, '%PDF-');

    await signOut();

    expect(await files.getFileInfo(path)).toBeNull();
  });

  test('removes system notifications', async () => {
    controls.setPermission('notifications', 'granted');
    await app.services.systemNotifications.displayNotification({
      id: '1',
      title: 'Support replied',
      body: '',
    });
    expect(controls.getState().notifications).toHaveLength(1);

    await signOut();

    expect(controls.getState().notifications).toEqual([]);
  });

  test('offline, takes effect on the phone at once', async () => {
    controls.setOnline(false);

    await signOut();

    expect(getSession().isSignedIn).toBe(false);
  });

  test('offline, is revoked once after reconnecting, with its own token', async () => {
    controls.setOnline(false);
    await signOut();
    await signIn(tom);

    controls.setOnline(true);
    await advanceTime();
    await replaceRuntime();

    expect(getAuthorizations('DELETE /auth/session')).toEqual([
      `Bearer token-${mary.id}`,
    ]);
  });

  test('is revoked even if the stored revocations are unreadable', async () => {
    await app.services.secureStorage.setItem(
      'tokensPendingRevocation',
      'not JSON',
    );

    await signOut();

    expect(server.getRequests('DELETE /auth/session')).toHaveLength(1);
  });

  test('a 401 for the revoked token does not end the next session', async () => {
    server.on(
      'DELETE /auth/session',
      failWith(createHttpError(401, 'unauthenticated')),
    );
    controls.setOnline(false);
    await signOut();
    await signIn(tom);

    controls.setOnline(true);
    await advanceTime();

    expect(app.sessionEndReasons).toEqual([]);
  });
});

describe('after a session expires with a queued write', () => {
  beforeEach(async () => {
    server.on(NOTE_ROUTE, failWith(createHttpError(401, 'unauthenticated')));
    await app.queue.enqueue(createNote());
    await advanceTime();
    await replaceRuntime();
    server.on(NOTE_ROUTE, {});
  });

  test('another account neither holds nor sends it', async () => {
    await signIn(tom);
    await advanceTime(600_000);

    expect(selectEntries(app.store.getState())).toEqual([]);
    expect(server.getRequests(NOTE_ROUTE)).toHaveLength(1);
  });

  test('it is sent when its own account returns', async () => {
    await signIn(tom);
    await signOut();

    await signIn(mary);

    expect(getAuthorizations(NOTE_ROUTE)).toEqual(
      Array(2).fill(`Bearer token-${mary.id}`),
    );
    expect(selectEntries(app.store.getState())).toEqual([]);
  });
});
