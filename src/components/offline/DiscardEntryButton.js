import {useState} from 'react';
import {useToast} from '../../context/ToastContext';
import {useOfflineQueue} from '../../hooks/useOfflineQueue';
import Button from '../Button';
import IconButton from '../IconButton';
import ConfirmDialog from '../modals/ConfirmDialog';

/** Removes a queue entry after a confirmation. */
const DiscardEntryButton = ({entry, isIconOnly = false}) => {
  const queue = useOfflineQueue();
  const showToast = useToast();
  const [isConfirming, setIsConfirming] = useState(false);

  const handlePress = () => setIsConfirming(true);

  const handleConfirm = async () => {
    if (await queue.discard(entry.id)) {
      showToast('Discarded');
    } else {
      showToast('It’s already on its way and can’t be discarded.', {
        tone: 'warning',
      });
    }
  };

  return (
    <>
      {isIconOnly ? (
        <IconButton
          icon="delete-outline"
          color="textSecondary"
          label={`Discard ${entry.title}`}
          disabled={entry.status === 'sending'}
          onPress={handlePress}
        />
      ) : (
        <Button variant="danger" label="Discard" onPress={handlePress} />
      )}
      <ConfirmDialog
        isVisible={isConfirming}
        title="Discard without sending?"
        message={`What you entered for “${entry.title}” will be removed from this phone and won’t be sent.`}
        confirmLabel="Discard"
        cancelLabel="Keep"
        isDestructive
        onConfirm={handleConfirm}
        onClose={() => setIsConfirming(false)}
      />
    </>
  );
};

export default DiscardEntryButton;
