import {useCurrentTime} from '../../../hooks/useCurrentTime';
import {usePersistedValue} from '../../../hooks/usePersistedValue';

export const CODE_LIFETIME_MINUTES = 10;

/**
 * Stores the address that a code was sent to, because the system may terminate
 * the app while the user reads the email. `pendingEmail` is undefined once the
 * code has expired.
 */
export const usePendingCodeRequest = () => {
  const [request, setRequest] = usePersistedValue('pendingCodeRequest');
  const now = useCurrentTime();

  return {
    pendingEmail: request?.expiresAt > now ? request.email : undefined,
    saveRequest: email =>
      setRequest({
        email,
        expiresAt: Date.now() + CODE_LIFETIME_MINUTES * 60_000,
      }),
    clearRequest: () => setRequest(undefined),
  };
};
