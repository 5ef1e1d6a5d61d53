import {useState} from 'react';
import {MAX_FILE_SIZE_BYTES} from '../api/files';
import {useServices} from '../context/ServicesContext';

/**
 * `pickFiles(source)` opens the 'camera', 'library' or 'file' picker, and calls
 * `onPick` with each local file that is small enough to upload. Spread
 * `errorDialogProps` on a PickerErrorDialog.
 */
export const useFilePicker = ({maxCount, mimeTypes, onPick}) => {
  const {pickers} = useServices();
  // The failure outlives its dialog, whose text must last while it closes.
  const [failure, setFailure] = useState(null);
  const [isVisible, setIsVisible] = useState(false);

  const pickersBySource = {
    camera: async () => [await pickers.takePhoto()],
    library: () => pickers.pickPhotos({maxCount}),
    file: async () => [await pickers.pickDocument({mimeTypes})],
  };

  const pickFiles = async source => {
    const showFailure = code => {
      setFailure({code, source});
      setIsVisible(true);
    };
    const localFiles = await pickersBySource[source]().catch(error => {
      showFailure(error.code);
      return [];
    });
    for (const localFile of localFiles.filter(Boolean)) {
      if (localFile.sizeBytes > MAX_FILE_SIZE_BYTES) {
        showFailure('file_too_large');
      } else {
        onPick(localFile);
      }
    }
  };

  return {
    pickFiles,
    errorDialogProps: {isVisible, failure, onClose: () => setIsVisible(false)},
  };
};
