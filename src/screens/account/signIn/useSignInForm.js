import {useState} from 'react';
import {useForm} from 'react-hook-form';
import {useAsyncPress} from '../../../hooks/useAsyncPress';
import {useCountdown} from '../../../hooks/useCountdown';
import {applyFieldErrors} from '../../../utils/fieldErrors';

/**
 * The form of one sign-in step. After a 429, `waitSeconds` counts down and the
 * form cannot be submitted. `error` is any failure that belongs to no field.
 */
export const useSignInForm = ({defaultValues, onSubmit}) => {
  const form = useForm({defaultValues});
  const [error, setError] = useState(null);
  const [waitSeconds, startWait] = useCountdown();

  const submitValues = async values => {
    if (waitSeconds > 0) {
      return;
    }
    setError(null);
    try {
      await onSubmit(values);
    } catch (submitError) {
      startWait(submitError.retryAfterSeconds ?? 0);
      if (!applyFieldErrors(submitError, form)) {
        setError(submitError);
      }
    }
  };
  const {isPending, handlePress} = useAsyncPress(
    form.handleSubmit(submitValues),
  );

  return {
    control: form.control,
    submitForm: handlePress,
    isSubmitting: isPending,
    error,
    waitSeconds,
  };
};
