import {useState} from 'react';
import {useDispatch} from 'react-redux';
import IconButton from '../../components/IconButton';
import ConfirmDialog from '../../components/modals/ConfirmDialog';
import {useToast} from '../../context/ToastContext';
import {draftDeleted} from '../../store/draftsSlice';

const getTexts = ({isResubmission, form: {title}}) =>
  isResubmission
    ? {
        label: `Discard changes to ${title}`,
        question: 'Discard your changes?',
        message: `“${title}” will go back to the answers you last sent.`,
        confirmLabel: 'Discard',
        outcome: 'Changes discarded',
      }
    : {
        label: `Delete draft of ${title}`,
        question: 'Delete this draft?',
        message: `Your answers and attachments for “${title}” will be deleted from this phone and your account.`,
        confirmLabel: 'Delete',
        outcome: 'Draft deleted',
      };

const DeleteDraftButton = ({draft, onDeleted}) => {
  const dispatch = useDispatch();
  const showToast = useToast();
  const [isConfirming, setIsConfirming] = useState(false);
  const texts = getTexts(draft);

  const handleConfirm = () => {
    dispatch(draftDeleted(draft));
    showToast(texts.outcome);
    onDeleted?.();
  };

  return (
    <>
      <IconButton
        icon="delete-outline"
        color="textSecondary"
        label={texts.label}
        onPress={() => setIsConfirming(true)}
      />
      <ConfirmDialog
        isVisible={isConfirming}
        title={texts.question}
        message={texts.message}
        confirmLabel={texts.confirmLabel}
        cancelLabel="Keep"
        isDestructive
        onConfirm={handleConfirm}
        onClose={() => setIsConfirming(false)}
      />
    </>
  );
};

export default DeleteDraftButton;
