import {useForm} from 'react-hook-form';
import {getErrorMessage} from '../../api/errorMessages';
import Button from '../../components/Button';
import FormOptionGroup from '../../components/FormOptionGroup';
import FormTextField from '../../components/FormTextField';
import Notice from '../../components/Notice';
import Sheet from '../../components/Sheet';

const MAX_NOTE_LENGTH = 500;

/**
 * Edits `checkIn`, or only its note if there are no `statusOptions`. The sheet
 * closes once `onSubmit({status, note})` resolves. The form outlives the sheet,
 * so closing it by accident keeps the typed text.
 */
const AnswerSheet = ({
  checkIn,
  statusLabel,
  statusOptions,
  noteHelp,
  submitLabel,
  onSubmit,
  onClose,
  children,
  ...sheetProps
}) => {
  const savedValues = {
    status: checkIn?.status ?? '',
    note: checkIn?.note ?? '',
  };
  const form = useForm({values: savedValues});
  const {errors, isSubmitting} = form.formState;

  // The saved note explains the previous status, such as "Needs a ride".
  const handleStatusChange = ({target}) => {
    const hasSavedNote = form.getValues('note') === savedValues.note;
    if (hasSavedNote && target.value !== savedValues.status) {
      form.setValue('note', '');
    }
  };

  const handleSubmit = form.handleSubmit(async values => {
    try {
      await onSubmit(values);
      onClose();
    } catch (error) {
      form.setError('root', {message: getErrorMessage(error)});
    }
  });

  return (
    <Sheet
      {...sheetProps}
      // The sheet stays until the request ends, so that a failure is seen.
      onClose={() => !isSubmitting && onClose()}
      footer={
        <>
          {errors.root && (
            <Notice tone="danger" message={errors.root.message} />
          )}
          <Button label={submitLabel} onPress={handleSubmit} />
        </>
      }>
      {children}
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
        label="Note"
        help={noteHelp}
        maxLength={MAX_NOTE_LENGTH}
      />
    </Sheet>
  );
};

export default AnswerSheet;
