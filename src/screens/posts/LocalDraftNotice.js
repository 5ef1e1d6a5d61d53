import {useState} from 'react';
import ConfirmDialog from '../../components/ConfirmDialog';
import Notice from '../../components/Notice';

const RESTORED_PROPS = {
  icon: 'history',
  message: 'We kept what you were writing. Nobody else can see it yet.',
  actionLabel: 'Start over',
};

const OUTDATED_PROPS = {
  tone: 'warning',
  message:
    'This post was changed after you started editing. Saving replaces those changes.',
  actionLabel: 'Load the latest version',
};

const LocalDraftNotice = ({isOutdated, onDiscard}) => {
  const [isConfirming, setIsConfirming] = useState(false);

  return (
    <>
      <Notice
        {...(isOutdated ? OUTDATED_PROPS : RESTORED_PROPS)}
        onAction={() => setIsConfirming(true)}
      />
      <ConfirmDialog
        isVisible={isConfirming}
        title="Discard what you wrote?"
        message="The text, files and choices that you haven’t saved will be lost."
        confirmLabel="Discard"
        cancelLabel="Keep editing"
        isDestructive
        onConfirm={onDiscard}
        onClose={() => setIsConfirming(false)}
      />
    </>
  );
};

export default LocalDraftNotice;
