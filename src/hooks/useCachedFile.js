import {skipToken, useQueries, useQuery} from '@tanstack/react-query';
import {loadFile} from '../files/fileCache';
import {useFileAccess} from './useFileAccess';

const getProgressKey = (path, variant) => ['fileProgress', path, variant];

const createQueryOptions = (access, path, variant) => ({
  queryKey: ['cachedFile', path, variant, access.userId],
  queryFn: ({client: queryClient, signal}) => {
    const onProgress = progress =>
      queryClient.setQueryData(getProgressKey(path, variant), progress);
    onProgress(0);
    return loadFile(access, {path, variant, onProgress, signal});
  },
  // The query reads the disk first, so it also runs offline.
  networkMode: 'always',
  refetchOnReconnect: true,
  retry: false,
  // The system can purge the cache directory, so a path is not remembered.
  gcTime: 0,
});

/** Loads the server file at `path` onto the phone. */
export const useCachedFile = (path, {variant = 'original'} = {}) => {
  const access = useFileAccess();
  const {data, error, refetch} = useQuery(
    createQueryOptions(access, path, variant),
  );
  const localPath = error ? undefined : data;
  return {
    localPath,
    uri: localPath && access.services.files.getDisplayUri(localPath),
    error,
    retry: () => refetch(),
  };
};

/** Returns the fraction of the file at `path` that has been fetched. */
export const useFileProgress = path =>
  useQuery({queryKey: getProgressKey(path, 'original'), queryFn: skipToken})
    .data ?? 0;

/** Fetches the server files at `paths`, so that they open offline. */
export const usePrefetchFiles = paths => {
  const access = useFileAccess();
  useQueries({
    queries: [...new Set(paths)].map(path =>
      createQueryOptions(access, path, 'original'),
    ),
  });
};
