import {useServices} from '../context/ServicesContext';
import {useToast} from '../context/ToastContext';
import {useDownloads, useSaveDownload} from './useDownloads';

/** Download, Share and Print for the server file `file`, held at `localPath`. */
export const useFileActions = ({file, title, localPath}) => {
  const {sharing, printing} = useServices();
  const showToast = useToast();
  const {data: downloads = []} = useDownloads();
  const saveMutation = useSaveDownload();
  const localFile = {path: localPath, name: file.fileName, mime: file.mime};

  const addFailureToast = (action, failureMessage) => async () => {
    try {
      await action();
    } catch {
      showToast(failureMessage, {tone: 'danger'});
    }
  };

  const saveFile = async () => {
    await saveMutation.mutateAsync({file, title, sourcePath: localPath});
    showToast('Saved on this phone. Find it under More, in Documents.');
  };

  return {
    isDownloaded: downloads.some(download => download.file.path === file.path),
    downloadFile: addFailureToast(
      saveFile,
      'We couldn’t save this. Your phone may be out of space.',
    ),
    shareFile: addFailureToast(
      () => sharing.shareFile(localFile),
      'We couldn’t share this. Please try again.',
    ),
    printFile: addFailureToast(
      () => printing.printFile(localFile),
      'We couldn’t print this. Please try again.',
    ),
  };
};
