import {getErrorMessage} from '../../api/errorMessages';
import {useServices} from '../../context/ServicesContext';
import Button from '../Button';
import ConfirmDialog from '../modals/ConfirmDialog';
import Dialog from '../modals/Dialog';

const PERMISSION_TEXT = {
  camera: {
    title: 'Allow camera access in settings',
    message:
      'Riverpost needs your permission to take a photo. You can also choose a photo that is already on your phone.',
  },
  library: {
    title: 'Allow photo access in settings',
    message: 'Riverpost needs your permission to attach one of your photos.',
  },
};

/** Explains why nothing was picked. Takes useFilePicker's errorDialogProps. */
const PickerErrorDialog = ({isVisible, failure, onClose}) => {
  const {links} = useServices();

  if (!failure) {
    return null;
  }
  if (failure.code === 'permission_denied') {
    return (
      <ConfirmDialog
        {...PERMISSION_TEXT[failure.source]}
        isVisible={isVisible}
        confirmLabel="Open settings"
        cancelLabel="Not now"
        onConfirm={links.openSettings}
        onClose={onClose}
      />
    );
  }
  return (
    <Dialog
      isVisible={isVisible}
      title="We couldn’t add that"
      message={getErrorMessage(failure)}
      onClose={onClose}>
      <Button label="OK" onPress={onClose} />
    </Dialog>
  );
};

export default PickerErrorDialog;
