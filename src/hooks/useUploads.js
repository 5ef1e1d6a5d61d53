import {
  useEffect,
  useMemo,
  useRef,
  useState,
  useSyncExternalStore,
} from 'react';
import {uploadFile} from '../api/files';
import {useApiClient} from '../context/RuntimeContext';
import {useServices} from '../context/ServicesContext';
import {createUploadList, getUploadedFiles} from '../files/createUploadList';

/**
 * Uploads picked files while the user continues with the form. Render each of
 * `uploads` with UploadRow, and send `files` once `isComplete`. An entry of
 * `initialFiles` is a server file, or only its `{path}`.
 */
export const useUploads = ({initialFiles = [], onChange} = {}) => {
  const client = useApiClient();
  const services = useServices();

  const onChangeRef = useRef(onChange);
  useEffect(() => {
    onChangeRef.current = onChange;
  }, [onChange]);

  const [{subscribe, getUploads, abortUploads, ...actions}] = useState(() =>
    createUploadList({
      initialFiles,
      sendFile: (localFile, options) =>
        uploadFile(client, services.files.createUploadPart(localFile), options),
      onChange: uploadedFiles => onChangeRef.current?.(uploadedFiles),
    }),
  );
  useEffect(() => abortUploads, [abortUploads]);

  const uploads = useSyncExternalStore(subscribe, getUploads);
  const files = useMemo(() => getUploadedFiles(uploads), [uploads]);

  return {
    ...actions,
    uploads,
    files,
    isUploading: uploads.some(({status}) => status === 'uploading'),
    hasFailure: uploads.some(({status}) => status === 'failed'),
    isComplete: files.length === uploads.length,
  };
};
