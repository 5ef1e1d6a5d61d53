import {useFilePicker} from '../../hooks/useFilePicker';
import ActionSheet from '../modals/ActionSheet';
import PickerErrorDialog from './PickerErrorDialog';

const ACTIONS_BY_SOURCE = {
  camera: {label: 'Take a photo', icon: 'camera-outline'},
  library: {
    label: 'Choose a photo',
    icon: 'image-multiple-outline',
    tone: 'purple',
  },
  file: {
    label: 'Choose a file',
    description: 'A PDF or a picture, up to 10 MB',
    icon: 'file-document-outline',
    tone: 'teal',
  },
};

/**
 * Asks where a file comes from, and calls onPick with each local file picked.
 * maxCount applies to the photo library, and mimeTypes to the file browser.
 */
const FileSourceSheet = ({
  isVisible,
  title = 'Add an attachment',
  sources = Object.keys(ACTIONS_BY_SOURCE),
  maxCount,
  mimeTypes,
  onPick,
  onClose,
}) => {
  const {pickFiles, errorDialogProps} = useFilePicker({
    maxCount,
    mimeTypes,
    onPick,
  });

  return (
    <>
      <ActionSheet
        isVisible={isVisible}
        title={title}
        onClose={onClose}
        actions={sources.map(source => ({
          ...ACTIONS_BY_SOURCE[source],
          onPress: () => pickFiles(source),
        }))}
      />
      <PickerErrorDialog {...errorDialogProps} />
    </>
  );
};

export default FileSourceSheet;
