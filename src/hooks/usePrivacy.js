import {useQuery, useQueryClient} from '@tanstack/react-query';
import {
  deleteAccount,
  listDeletionRequests,
  previewDeletion,
  requestDeletion,
  withdrawDeletionRequest,
} from '../api/privacy';
import {useApiClient} from '../context/RuntimeContext';
import {PROFILE_QUERY_KEY} from '../session/profileSync';
import {PEOPLE_RESOURCES} from './useAdminUsers';
import {useApiMutation} from './useApiMutation';
import {usePagedQuery} from './usePagedQuery';

/** Takes true to open the signed-in user's request, and false to withdraw it. */
export const useSetDeletionRequested = () => {
  const queryClient = useQueryClient();
  return useApiMutation({
    mutationFn: (client, isRequested) =>
      isRequested ? requestDeletion(client) : withdrawDeletionRequest(client),
    onSuccess: user => queryClient.setQueryData(PROFILE_QUERY_KEY, user),
  });
};

export const useDeletionRequests = () =>
  usePagedQuery({
    queryKey: ['adminUsers', 'deletionRequests'],
    fetchPage: listDeletionRequests,
  });

export const useDeletionPreview = (userId, options) => {
  const client = useApiClient();
  return useQuery({
    queryKey: ['adminUsers', 'deletionPreview', userId],
    queryFn: () => previewDeletion(client, userId),
    // An admin must not confirm a deletion on the counts of an earlier visit.
    gcTime: 0,
    ...options,
  });
};

/** Takes `{userId, onlyIfRequested}`. */
export const useDeleteUser = () =>
  useApiMutation({mutationFn: deleteAccount, invalidates: PEOPLE_RESOURCES});
