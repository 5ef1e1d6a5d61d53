import {useUploads} from '../../hooks/useUploads';

const useFieldUploads = (form, name) =>
  useUploads({
    initialFiles: form.getValues(name),
    onChange: files => form.setValue(name, files),
  });

const getBlockingMessage = uploadLists => {
  if (uploadLists.some(list => list.hasFailure)) {
    return 'A file didn’t upload. Retry it or remove it first.';
  }
  if (uploadLists.some(list => list.isUploading)) {
    return 'Wait for your files to finish uploading.';
  }
  return null;
};

/** Keeps the form's files equal to the finished uploads. `blockingMessage` says why it cannot be saved yet. */
export const usePostUploads = form => {
  const images = useFieldUploads(form, 'images');
  const attachments = useFieldUploads(form, 'attachments');
  return {
    images,
    attachments,
    hasUnfinishedUploads: !images.isComplete || !attachments.isComplete,
    blockingMessage: getBlockingMessage([images, attachments]),
  };
};
