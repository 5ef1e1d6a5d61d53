import {useQuery} from '@tanstack/react-query';
import {getCommunity} from '../api/community';
import {useApiClient} from '../context/RuntimeContext';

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
