import {useIsMutating, useMutation} from '@tanstack/react-query';
import {getErrorMessage} from '../api/errorMessages';
import {useToast} from '../context/ToastContext';
import {downloadFromServer} from '../files/downloadFromServer';
import {useFileAccess} from './useFileAccess';

const EXPORT_MUTATION_KEY = ['export'];

/**
 * `shareExport({path, params, fileName, mime})` fetches an export from the
 * server and opens the share sheet. It reports a failure in a toast.
 */
export const useShareExport = () => {
  const access = useFileAccess();
  const showToast = useToast();
  const {files, sharing} = access.services;

  const {mutate, isPending, error} = useMutation({
    mutationKey: EXPORT_MUTATION_KEY,
    mutationFn: async ({path, params, fileName, mime}) => {
      const destinationPath = files.createTemporaryPath(fileName);
      await downloadFromServer(access, {path, params, destinationPath});
      await sharing.shareFile({path: destinationPath, name: fileName, mime});
    },
    onError: exportError =>
      showToast(getErrorMessage(exportError), {tone: 'danger'}),
  });

  return {shareExport: mutate, isExporting: isPending, error};
};

export const useIsAnyExportRunning = () =>
  useIsMutating({mutationKey: EXPORT_MUTATION_KEY}) > 0;
