import {useQuery, useQueryClient} from '@tanstack/react-query';
import {getCommunity, updateCommunity} from '../api/community';
import {useApiClient} from '../context/RuntimeContext';
import {useApiMutation} from './useApiMutation';

// Every tab's header reads the community, which rarely changes.
const STALE_TIME_MS = 600_000;

export const useCommunity = () => {
  const client = useApiClient();
  return useQuery({
    queryKey: ['community'],
    queryFn: () => getCommunity(client),
    staleTime: STALE_TIME_MS,
    meta: {persist: true},
  });
};

export const useUpdateCommunity = () => {
  const queryClient = useQueryClient();
  return useApiMutation({
    mutationFn: updateCommunity,
    onSuccess: community => queryClient.setQueryData(['community'], community),
    // The membership policy decides who is waiting for approval.
    invalidates: ['adminUsers', 'adminSummary'],
  });
};
