import {useQuery} from '@tanstack/react-query';
import {getFileMetadata} from '../api/files';
import {useApiClient} from '../context/RuntimeContext';

export const useFileMetadata = path => {
  const client = useApiClient();
  return useQuery({
    queryKey: ['fileMetadata', path],
    queryFn: () => getFileMetadata(client, path),
    staleTime: Infinity,
    meta: {persist: true},
  });
};
