import {useQuery} from '@tanstack/react-query';
import {getAdminSummary} from '../api/adminSummary';
import {useApiClient} from '../context/RuntimeContext';

export const useAdminSummary = () => {
  const client = useApiClient();
  return useQuery({
    queryKey: ['adminSummary'],
    queryFn: () => getAdminSummary(client),
  });
};
