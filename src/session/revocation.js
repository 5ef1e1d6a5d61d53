import {revokeSession} from '../api/account';
import {createApiClient} from '../api/client';
import {subscribeToResume} from '../runtime/appLifecycle';
import {runBestEffort} from '../utils/bestEffort';
import {loadSecret, saveSecret} from './secrets';

const PENDING_TOKENS_KEY = 'tokensPendingRevocation';

const loadPendingTokens = async services =>
  (await loadSecret(services, PENDING_TOKENS_KEY)) ?? [];

const updatePendingTokens = async (services, updateTokens) => {
  const tokens = updateTokens(await loadPendingTokens(services));
  await saveSecret(services, PENDING_TOKENS_KEY, tokens);
};

const revokeToken = async ({services, reachability}, token) => {
  try {
    await revokeSession(
      createApiClient({services, reachability, getToken: () => token}),
    );
  } catch (error) {
    // A 401 means that the session has already ended.
    if (error.status !== 401) {
      throw error;
    }
  }
  await updatePendingTokens(services, tokens =>
    tokens.filter(pendingToken => pendingToken !== token),
  );
};

/** Keeps a signed-out token in the keychain until the server has revoked it. */
export const scheduleRevocation = (services, token) =>
  updatePendingTokens(services, tokens => [...tokens, token]);

/**
 * Revokes the scheduled tokens now, and whatever remains on each reconnect and
 * foreground, until the returned function is called.
 */
export const startRevocation = ({services, reachability}) => {
  const revokePendingTokens = () =>
    runBestEffort(async () => {
      for (const token of await loadPendingTokens(services)) {
        await revokeToken({services, reachability}, token);
      }
    });

  revokePendingTokens();
  return subscribeToResume(revokePendingTokens);
};
