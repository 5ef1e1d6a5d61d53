import FormOptionGroup from '../../components/inputs/FormOptionGroup';
import FormTextField from '../../components/inputs/FormTextField';

const MAX_NOTE_LENGTH = 500;

export const createAnswerValues = checkIn => ({
  status: checkIn?.status ?? '',
  note: checkIn?.note ?? '',
});

/** Edits `checkIn`, which is optional. Without `statusOptions` it shows only the note. */
const AnswerFields = ({
  form,
  checkIn,
  statusLabel,
  statusOptions,
  noteHelp,
}) => {
  // The saved note explains the previous status, such as "Needs a ride".
  const handleStatusChange = ({target}) => {
    const hasSavedNote = form.getValues('note') === checkIn?.note;
    if (hasSavedNote && target.value !== checkIn.status) {
      form.setValue('note', '');
    }
  };

  return (
    <>
      {statusOptions && (
        <FormOptionGroup
          control={form.control}
          name="status"
          label={statusLabel}
          options={statusOptions}
          rules={{required: 'Choose an answer', onChange: handleStatusChange}}
        />
      )}
      <FormTextField
        multiline
        control={form.control}
        name="note"
        label="Note (optional)"
        help={noteHelp}
        maxLength={MAX_NOTE_LENGTH}
      />
    </>
  );
};

export default AnswerFields;
