import {BehaviorSubject} from 'rxjs';

const createCompletedUpload = file => ({
  key: file.path,
  status: 'uploaded',
  file,
});

export const getUploadedFiles = uploads =>
  uploads.filter(({status}) => status === 'uploaded').map(({file}) => file);

/**
 * Holds the uploads of one form field in the order in which they were added.
 * `sendFile(localFile, {onProgress, signal})` resolves to the server file, and
 * `onChange(files)` is called when an upload completes or is removed.
 */
export const createUploadList = ({initialFiles, sendFile, onChange}) => {
  const uploads = new BehaviorSubject(initialFiles.map(createCompletedUpload));

  const findUpload = key => uploads.value.find(upload => upload.key === key);

  const updateUpload = (key, changes) =>
    uploads.next(
      uploads.value.map(upload =>
        upload.key === key ? {...upload, ...changes} : upload,
      ),
    );

  const startUpload = async key => {
    const controller = new AbortController();
    updateUpload(key, {status: 'uploading', progress: 0, controller});
    try {
      const file = await sendFile(findUpload(key).localFile, {
        onProgress: progress => updateUpload(key, {progress}),
        signal: controller.signal,
      });
      updateUpload(key, {status: 'uploaded', file});
    } catch (error) {
      updateUpload(key, {status: 'failed', error});
      return;
    }
    onChange(getUploadedFiles(uploads.value));
  };

  const abortUploads = () =>
    uploads.value.forEach(({controller}) => controller?.abort());

  return {
    getUploads: () => uploads.value,
    subscribe: listener => {
      const subscription = uploads.subscribe(listener);
      return () => subscription.unsubscribe();
    },
    addFile: localFile => {
      uploads.next([...uploads.value, {key: localFile.path, localFile}]);
      startUpload(localFile.path);
    },
    retryUpload: key => {
      startUpload(key);
    },
    removeUpload: key => {
      findUpload(key)?.controller?.abort();
      uploads.next(uploads.value.filter(upload => upload.key !== key));
      onChange(getUploadedFiles(uploads.value));
    },
    resetUploads: (files = []) => {
      abortUploads();
      uploads.next(files.map(createCompletedUpload));
    },
    abortUploads,
  };
};
