import FileCard from '../../../components/files/FileCard';
import PickerErrorDialog from '../../../components/files/PickerErrorDialog';
import UploadRow from '../../../components/files/UploadRow';
import {useIsOnline} from '../../../hooks/useIsOnline';

/** Shows the state of `screenshot`, which is the result of useScreenshot. */
const ScreenshotUpload = ({screenshot}) => {
  const {upload, isRejected, retryUpload, removeUpload, errorDialogProps} =
    screenshot;
  const isOnline = useIsOnline();

  const renderUpload = () =>
    isOnline || upload.file || isRejected ? (
      <UploadRow
        upload={upload}
        onRetry={retryUpload}
        onRemove={removeUpload}
      />
    ) : (
      <FileCard
        name={upload.localFile.name}
        subtitle="Goes with your message"
        icon="cloud-upload-outline"
        tone="teal"
        onRemove={() => removeUpload(upload.key)}
      />
    );

  return (
    <>
      {upload && renderUpload()}
      <PickerErrorDialog {...errorDialogProps} />
    </>
  );
};

export default ScreenshotUpload;
