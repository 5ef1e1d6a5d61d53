import {getFileName, getParentPath, buildFileUri} from './filePaths';

/** The system share sheet, over react-native-share. Cancelling resolves. */
const createSharingService = ({share, blobUtil}, files) => {
  // The receiver sees the name on disk, and on Android the library's
  // FileProvider serves only the cache, so a temporary copy is shared.
  const shareFile = async ({path, name = getFileName(path), mime}) => {
    const copyPath = files.getAbsolutePath(files.createTemporaryPath(name));
    await blobUtil.fs.mkdir(getParentPath(copyPath));
    await blobUtil.fs.cp(files.getAbsolutePath(path), copyPath);
    await share.open({
      url: buildFileUri(copyPath),
      type: mime,
      failOnCancel: false,
    });
  };

  return {shareFile};
};

export default createSharingService;
