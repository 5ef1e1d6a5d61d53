import {useState} from 'react';
import {ApiError} from '../../api/ApiError';
import {getErrorMessage} from '../../api/errorMessages';
import {MAX_FILE_SIZE_BYTES} from '../../api/files';
import {importRoster} from '../../api/roster';
import {useServices} from '../../context/ServicesContext';
import {useToast} from '../../context/ToastContext';
import {PEOPLE_RESOURCES} from '../../hooks/useAdminUsers';
import {useApiMutation} from '../../hooks/useApiMutation';

/** `chooseFile` also starts the preview. Both mutations take `localFile`. */
export const useRosterImport = () => {
  const {files, pickers} = useServices();
  const showToast = useToast();
  const [progress, setProgress] = useState(0);

  const sendFile = async (client, localFile, {dryRun}) => {
    if (localFile.sizeBytes > MAX_FILE_SIZE_BYTES) {
      throw new ApiError({
        code: 'file_too_large',
        message: `file size ${localFile.sizeBytes} exceeds maximum ${MAX_FILE_SIZE_BYTES}`,
      });
    }
    setProgress(0);
    const part = files.createUploadPart(localFile);
    return importRoster(client, part, {dryRun, onProgress: setProgress});
  };

  const previewMutation = useApiMutation({
    mutationFn: (client, file) => sendFile(client, file, {dryRun: true}),
  });
  const importMutation = useApiMutation({
    mutationFn: (client, file) => sendFile(client, file, {dryRun: false}),
    invalidates: PEOPLE_RESOURCES,
    onError: error => showToast(getErrorMessage(error), {tone: 'danger'}),
  });

  const chooseFile = async () => {
    try {
      const localFile = await pickers.pickSpreadsheet();
      if (localFile) {
        importMutation.reset();
        previewMutation.mutate(localFile);
      }
    } catch (error) {
      showToast(getErrorMessage(error), {tone: 'danger'});
    }
  };

  return {
    localFile: previewMutation.variables,
    progress,
    previewMutation,
    importMutation,
    chooseFile,
  };
};
