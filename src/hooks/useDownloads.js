import {useMutation, useQuery, useQueryClient} from '@tanstack/react-query';
import {listDownloads, removeDownload, saveDownload} from '../files/downloads';
import {useFileAccess} from './useFileAccess';

export const useDownloads = () => {
  const {services, userId} = useFileAccess();
  return useQuery({
    queryKey: ['downloads', userId],
    queryFn: () => listDownloads(services.files, userId),
    networkMode: 'always',
  });
};

const useDownloadsMutation = changeDownloads => {
  const {services, userId} = useFileAccess();
  const queryClient = useQueryClient();
  return useMutation({
    mutationFn: variables => changeDownloads(services.files, userId, variables),
    onSuccess: () => queryClient.invalidateQueries({queryKey: ['downloads']}),
  });
};

/** The mutation takes `{file, title, sourcePath}`. */
export const useSaveDownload = () => useDownloadsMutation(saveDownload);

/** The mutation takes the file's server path. */
export const useRemoveDownload = () => useDownloadsMutation(removeDownload);
