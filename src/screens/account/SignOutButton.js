import {useState} from 'react';
import Button from '../../components/Button';
import ConfirmDialog from '../../components/modals/ConfirmDialog';
import Notice from '../../components/Notice';
import {useRuntime} from '../../context/RuntimeContext';
import {useAsyncPress} from '../../hooks/useAsyncPress';
import {useQueueEntries} from '../../hooks/useOfflineQueue';
import {formatCount} from '../../utils/text';

const SignOutButton = () => {
  const {signOut} = useRuntime();
  const unsentCount = useQueueEntries().length;
  const [isConfirming, setIsConfirming] = useState(false);
  const {isPending, handlePress: handleConfirm} = useAsyncPress(signOut);

  return (
    <>
      <Button
        variant="danger"
        icon="logout"
        label="Sign out"
        isLoading={isPending}
        onPress={() => setIsConfirming(true)}
      />
      <ConfirmDialog
        isVisible={isConfirming}
        title="Sign out?"
        message="Your downloads and offline posts will be removed from this phone. Your drafts stay hidden here until you sign in again."
        confirmLabel="Sign out"
        isDestructive
        onConfirm={handleConfirm}
        onClose={() => setIsConfirming(false)}>
        {unsentCount > 0 && (
          <Notice
            tone="warning"
            title={`${formatCount(unsentCount, 'thing is', 'things are')} waiting to send`}
            message="Nothing goes out until you sign in on this phone again."
          />
        )}
      </ConfirmDialog>
    </>
  );
};

export default SignOutButton;
