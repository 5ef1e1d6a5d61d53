import {useState} from 'react';
import {useForm} from 'react-hook-form';
import {getErrorMessage} from '../api/errorMessages';
import Button from '../components/Button';
import Notice from '../components/Notice';
import {useToast} from '../context/ToastContext';
import {applyFieldErrors} from '../utils/fieldErrors';

/**
 * Runs a form in a Sheet, which takes `sheetProps` and closes once
 * `onSave(values)` resolves. The form outlives the sheet, so closing it by
 * accident keeps the typed text. Also takes the options of `useForm`.
 */
export const useSheetForm = ({
  onSave,
  successMessage,
  saveLabel = 'Save',
  ...formOptions
}) => {
  const showToast = useToast();
  const [isVisible, setIsVisible] = useState(false);
  const form = useForm(formOptions);
  const {errors, isSubmitting} = form.formState;

  const handleSave = form.handleSubmit(async values => {
    try {
      await onSave(values);
      setIsVisible(false);
      showToast(successMessage);
    } catch (error) {
      if (!applyFieldErrors(error, form)) {
        form.setError('root', {message: getErrorMessage(error)});
      }
    }
  });

  const sheetProps = {
    isVisible,
    // The sheet stays until the request ends, so that a failure is seen.
    onClose: () => !isSubmitting && setIsVisible(false),
    footer: (
      <>
        {errors.root && <Notice tone="danger" message={errors.root.message} />}
        <Button
          label={saveLabel}
          isLoading={isSubmitting}
          onPress={handleSave}
        />
      </>
    ),
  };

  return {form, sheetProps, handleSave, openSheet: () => setIsVisible(true)};
};
