import {useState} from 'react';
import FileSourceSheet from '../../components/files/FileSourceSheet';
import PickerErrorDialog from '../../components/files/PickerErrorDialog';
import UploadRow from '../../components/files/UploadRow';
import ChipGroup from '../../components/inputs/ChipGroup';
import FormField from '../../components/inputs/FormField';
import FormTextField from '../../components/inputs/FormTextField';
import {useFilePicker} from '../../hooks/useFilePicker';
import {CATEGORIES} from '../../utils/categories';
import MessageField from './MessageField';
import {MAX_FILE_COUNT, MAX_TITLE_LENGTH, TITLE_RULES} from './postRules';

const CATEGORY_OPTIONS = CATEGORIES.map(({value, label}) => ({value, label}));
const ATTACHMENT_MIME_TYPES = ['application/pdf', 'image/jpeg'];

const renderUploads = ({uploads, retryUpload, removeUpload}) =>
  uploads.map(upload => (
    <UploadRow
      key={upload.key}
      upload={upload}
      onRetry={retryUpload}
      onRemove={removeUpload}
    />
  ));

/** `images` and `attachments` are results of useUploads. */
const ContentFields = ({control, images, attachments}) => {
  const [isPhotoSheetVisible, setIsPhotoSheetVisible] = useState(false);
  const attachmentPicker = useFilePicker({
    mimeTypes: ATTACHMENT_MIME_TYPES,
    onPick: attachments.addFile,
  });
  const remainingImageCount = MAX_FILE_COUNT - images.uploads.length;

  const fileActions = [
    {
      label: 'Add a photo',
      icon: 'image-plus',
      disabled: remainingImageCount <= 0,
      onPress: () => setIsPhotoSheetVisible(true),
    },
    {
      label: 'Attach a file',
      icon: 'paperclip',
      disabled: attachments.uploads.length >= MAX_FILE_COUNT,
      onPress: () => attachmentPicker.pickFiles('file'),
    },
  ];

  return (
    <>
      <FormField
        component={ChipGroup}
        control={control}
        name="category"
        label="Category"
        options={CATEGORY_OPTIONS}
        isScrollable
      />
      <FormTextField
        control={control}
        name="title"
        label="Title"
        rules={TITLE_RULES}
        maxLength={MAX_TITLE_LENGTH}
      />
      <MessageField control={control} extraActions={fileActions} />
      {renderUploads(images)}
      {renderUploads(attachments)}
      <FileSourceSheet
        isVisible={isPhotoSheetVisible}
        title="Add a photo"
        sources={['camera', 'library']}
        maxCount={remainingImageCount}
        onPick={images.addFile}
        onClose={() => setIsPhotoSheetVisible(false)}
      />
      <PickerErrorDialog {...attachmentPicker.errorDialogProps} />
    </>
  );
};

export default ContentFields;
