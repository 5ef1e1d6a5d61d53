import {useState} from 'react';
import Button from '../../components/Button';
import ConfirmDialog from '../../components/modals/ConfirmDialog';
import {useIsAnyExportRunning} from '../../hooks/useShareExport';
import {getPersonName} from '../../utils/people';

/** onConfirm receives `{onlyIfRequested}`, true if a request was open when the dialog opened. */
const DeleteAccountButton = ({preview, isDeleting, onConfirm}) => {
  const {user, isLastAdmin} = preview;
  // Deleting removes the files that a running export has yet to read.
  const isExporting = useIsAnyExportRunning();
  const [isConfirming, setIsConfirming] = useState(false);
  const [onlyIfRequested, setOnlyIfRequested] = useState(false);

  const handlePress = () => {
    setOnlyIfRequested(Boolean(user.deletionRequestedAt));
    setIsConfirming(true);
  };

  return (
    <>
      <Button
        variant="danger"
        icon="delete-outline"
        label="Delete account"
        disabled={isLastAdmin || isExporting}
        isLoading={isDeleting}
        onPress={handlePress}
      />
      <ConfirmDialog
        isVisible={isConfirming}
        title="Delete this account?"
        message={`${getPersonName(user)} will be signed out everywhere, and their records and files will be deleted. This can’t be undone.`}
        confirmLabel="Delete for good"
        isDestructive
        onConfirm={() => onConfirm({onlyIfRequested})}
        onClose={() => setIsConfirming(false)}
      />
    </>
  );
};

export default DeleteAccountButton;
