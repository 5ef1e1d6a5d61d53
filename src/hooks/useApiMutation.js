import {useMutation, useQueryClient} from '@tanstack/react-query';
import {invalidateResources} from '../api/queryClient';
import {useApiClient} from '../context/RuntimeContext';

/**
 * Sends a write that needs a connection. Takes the options of `useMutation`.
 *
 * @param {object} options
 * @param {(client: object, variables: any) => Promise<any>} options.mutationFn
 * @param {string[]} [options.invalidates] Resources to refetch after a success,
 *   and after a 409, which means that the cached state is out of date.
 */
export const useApiMutation = ({
  mutationFn,
  invalidates = [],
  onSettled,
  ...options
}) => {
  const client = useApiClient();
  const queryClient = useQueryClient();

  return useMutation({
    ...options,
    mutationFn: variables => mutationFn(client, variables),
    onSettled: (result, error, ...details) => {
      if (!error || error.status === 409) {
        // Not awaited: a slow refetch must not delay the confirmation.
        invalidateResources(queryClient, invalidates);
      }
      return onSettled?.(result, error, ...details);
    },
  });
};
