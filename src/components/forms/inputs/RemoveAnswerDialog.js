import ConfirmDialog from '../../modals/ConfirmDialog';

/** `subject` is the user's word for the answer, such as "signature". */
const RemoveAnswerDialog = ({subject, ...dialogProps}) => (
  <ConfirmDialog
    isDestructive
    title={`Remove this ${subject}?`}
    confirmLabel="Remove"
    cancelLabel="Keep"
    {...dialogProps}
  />
);

export default RemoveAnswerDialog;
