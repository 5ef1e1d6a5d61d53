import {useQueryClient} from '@tanstack/react-query';
import {
  requestSignInCode,
  updateProfile,
  verifySignInCode,
} from '../api/account';
import {useRuntime} from '../context/RuntimeContext';
import {PROFILE_QUERY_KEY} from '../session/profileSync';
import {useApiMutation} from './useApiMutation';

/** Takes `{email}`. */
export const useRequestSignInCode = () =>
  useApiMutation({mutationFn: requestSignInCode});

/** Takes `{email, code}`, and starts the session. */
export const useSignIn = () => {
  const {signIn} = useRuntime();
  return useApiMutation({
    mutationFn: async (client, credentials) =>
      signIn(await verifySignInCode(client, credentials)),
  });
};

/** Takes `{displayName?, phone?}`. An empty `phone` removes the number. */
export const useUpdateProfile = () => {
  const queryClient = useQueryClient();
  return useApiMutation({
    mutationFn: updateProfile,
    onSuccess: user => queryClient.setQueryData(PROFILE_QUERY_KEY, user),
  });
};
