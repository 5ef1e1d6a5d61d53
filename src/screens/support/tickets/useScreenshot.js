import {useFilePicker} from '../../../hooks/useFilePicker';
import {useUploads} from '../../../hooks/useUploads';

/**
 * Picks and uploads one image, and calls `onChange` with its server path or
 * undefined. Sending need not wait: the offline queue uploads `queueFiles`.
 */
export const useScreenshot = ({initialPath, onChange}) => {
  const {uploads, addFile, retryUpload, removeUpload, resetUploads} =
    useUploads({
      initialFiles: initialPath ? [{path: initialPath}] : [],
      onChange: ([file]) => onChange(file?.path),
    });
  const [upload] = uploads;

  const {pickFiles, errorDialogProps} = useFilePicker({
    maxCount: 1,
    onPick: localFile => {
      resetUploads();
      onChange(undefined);
      addFile({...localFile, name: 'Screenshot.jpg'});
    },
  });

  return {
    upload,
    queueFiles: upload && !upload.file ? {image: upload.localFile} : {},
    isRejected:
      upload?.status === 'failed' && upload.error.isRetryable === false,
    pickImage: () => pickFiles('library'),
    errorDialogProps,
    retryUpload,
    removeUpload,
    resetUploads,
  };
};
