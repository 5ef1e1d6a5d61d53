import {useState} from 'react';
import ConfirmDialog from '../modals/ConfirmDialog';
import Notice from '../Notice';

const RESTORED_PROPS = {
  icon: 'history',
  message: 'We kept what you were writing. Nobody else can see it yet.',
  actionLabel: 'Start over',
};

const getOutdatedProps = subject => ({
  tone: 'warning',
  message: `This ${subject} was changed after you started editing. Saving replaces those changes.`,
  actionLabel: 'Load the latest version',
});

/** Explains the state of useLocalDraftForm. subject is the user's word for the record. */
const LocalDraftNotice = ({subject, isOutdated, onDiscard}) => {
  const [isConfirming, setIsConfirming] = useState(false);

  return (
    <>
      <Notice
        {...(isOutdated ? getOutdatedProps(subject) : RESTORED_PROPS)}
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
