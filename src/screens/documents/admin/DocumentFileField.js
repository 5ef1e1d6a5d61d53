import {useController} from 'react-hook-form';
import UploadRow from '../../../components/files/UploadRow';
import AddFileButton from '../../../components/forms/AddFileButton';
import Field from '../../../components/inputs/Field';
import {PDF_MIME} from '../../../files/fileTypes';

const MIME_TYPES = [PDF_MIME, 'image/jpeg'];

const MESSAGES_BY_UPLOAD_STATUS = {
  uploading: 'Wait until the upload has finished',
  failed: 'Retry the upload, or choose another file',
};

/** The field `attachmentId`, which `uploadList`, a result of useUploads, sets. */
const DocumentFileField = ({control, uploadList}) => {
  const [upload] = uploadList.uploads;
  const {fieldState} = useController({
    control,
    name: 'attachmentId',
    rules: {required: true},
  });
  const errorMessage =
    MESSAGES_BY_UPLOAD_STATUS[upload?.status] ?? 'Add the document to send';

  return (
    <Field
      isRequired
      label="Document"
      error={fieldState.invalid ? errorMessage : undefined}>
      {upload ? (
        <UploadRow
          upload={upload}
          onRetry={uploadList.retryUpload}
          onRemove={uploadList.removeUpload}
        />
      ) : (
        <AddFileButton
          icon="paperclip"
          label="Add a PDF or photo"
          mimeTypes={MIME_TYPES}
          onPick={uploadList.addFile}
        />
      )}
    </Field>
  );
};

export default DocumentFileField;
