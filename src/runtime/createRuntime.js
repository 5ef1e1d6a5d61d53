import {Subscription} from 'rxjs';
import {createApiClient} from '../api/client';
import {createQueryClient} from '../api/queryClient';
import {startQueryPersistence} from '../api/queryPersistence';
import {createReachability} from '../api/reachability';
import {createDraftSync} from '../drafts/createDraftSync';
import {createOfflineQueue} from '../queue/createOfflineQueue';
import {getQueueOperation} from '../queue/operations';
import {PROFILE_QUERY_KEY, startProfileSync} from '../session/profileSync';
import {scheduleRevocation, startRevocation} from '../session/revocation';
import {
  loadSession,
  removeSession,
  saveSession,
} from '../session/sessionStorage';
import {SIGN_OUT_TASKS} from '../session/signOutTasks';
import {clockOffsetMeasured} from '../store/clockSlice';
import {createStore, PERSISTED_SLICES} from '../store/createStore';
import {selectSession, sessionStarted} from '../store/sessionSlice';
import {createStorePersistence} from '../store/storePersistence';
import {connectAppLifecycle} from './appLifecycle';

/**
 * Creates everything that holds a user's data: the store, the query cache, the
 * API client, the offline queue and the draft sync.
 *
 * Phones are shared, so a runtime serves at most one user. Sign-in turns a
 * visitor's runtime into that user's. When the session ends, the owner replaces
 * the runtime, so a late response or autosave can only reach the objects of
 * the user who started it.
 *
 * @param {object} options
 * @param {object} options.services
 * @param {(reason: 'signedOut' | 'expired') => void} options.onSessionEnded
 * @param {(type: string) => object} [options.getOperation] Looks up the
 *   queue's operations.
 */
export const createRuntime = ({
  services,
  onSessionEnded,
  getOperation = getQueueOperation,
}) => {
  const {storage} = services;
  const store = createStore();
  const queryClient = createQueryClient();
  const reachability = createReachability(services);
  const {flushStore, restoreStore, stopSaving} = createStorePersistence({
    store,
    storage,
    slices: PERSISTED_SLICES,
  });
  const getSession = () => selectSession(store.getState());

  const createClient = headers =>
    createApiClient({
      services,
      reachability,
      headers,
      getToken: () => getSession().token,
      onUnauthorized: () => endSession('expired'),
      onClockOffset: offsetMs => store.dispatch(clockOffsetMeasured(offsetMs)),
    });
  const apiClient = createClient();

  const queue = createOfflineQueue({
    store,
    flushStore,
    queryClient,
    createClient,
    getOperation,
    fileService: services.files,
  });

  const draftSync = createDraftSync({
    services,
    store,
    flushStore,
    queryClient,
    apiClient,
  });

  // Adding to a closed subscription runs the teardown at once, so work that
  // starts after `stop` does not outlive it.
  const backgroundWork = new Subscription();
  let queryPersistence;

  const restoreQueryCache = async userId => {
    queryPersistence = await startQueryPersistence({
      queryClient,
      storage,
      userId,
    });
    backgroundWork.add(queryPersistence.stopSaving);
  };

  const startUserSync = () => {
    queue.start();
    backgroundWork.add(queue.stop);
    backgroundWork.add(draftSync.start());
    backgroundWork.add(
      startProfileSync({services, store, queryClient, apiClient}),
    );
  };

  /** Restores the last session from the phone, without any request. */
  const start = async () => {
    connectAppLifecycle(reachability);
    const session = await loadSession(services);
    const userId = session?.user.id ?? null;
    await Promise.all([restoreStore(userId), restoreQueryCache(userId)]);
    backgroundWork.add(startRevocation({services, reachability}));
    if (session) {
      store.dispatch(sessionStarted(session));
      startUserSync();
    }
  };

  const stop = async () => {
    backgroundWork.unsubscribe();
    await stopSaving();
    queryClient.clear();
  };

  /** Starts the `{token, user}` session while the screens stay mounted. */
  const signIn = async session => {
    if (getSession().isSignedIn) {
      throw new Error('signIn called on a runtime that already has a user');
    }
    await saveSession(services, session);
    await restoreStore(session.user.id);
    queryPersistence.stopSaving();
    store.dispatch(sessionStarted(session));
    // Only the community is the same for a visitor and a member.
    queryClient.resetQueries({
      predicate: ({queryKey}) => queryKey[0] !== 'community',
    });
    queryClient.setQueryData(PROFILE_QUERY_KEY, session.user);
    startUserSync();
    await restoreQueryCache(session.user.id);
  };

  const endSession = async reason => {
    if (backgroundWork.closed) {
      return;
    }
    backgroundWork.unsubscribe();
    const {token, user} = getSession();
    // A step that fails must not prevent the others or keep the user signed in.
    await Promise.allSettled([
      reason === 'signedOut' && scheduleRevocation(services, token),
      removeSession(services),
      queryPersistence.removeCache(),
      ...SIGN_OUT_TASKS.map(runTask => runTask(services, user.id)),
    ]);
    onSessionEnded(reason);
  };

  return {
    store,
    queryClient,
    apiClient,
    queue,
    draftSync,
    flushStore,
    start,
    stop,
    signIn,
    signOut: () => endSession('signedOut'),
  };
};
