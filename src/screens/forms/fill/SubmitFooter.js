import {useFormState, useWatch} from 'react-hook-form';
import AppText from '../../../components/AppText';
import Button from '../../../components/Button';
import Notice from '../../../components/Notice';
import {listQuestions} from '../../../forms/questions';
import {useIsKeyboardVisible} from '../../../hooks/useIsKeyboardVisible';
import {formatCount} from '../../../utils/text';

/** Says why the form cannot be submitted yet. */
const SubmitHint = ({needsSignature, errorCount}) => {
  if (needsSignature) {
    return (
      <AppText variant="caption" align="center">
        Sign the form to submit it
      </AppText>
    );
  }
  return (
    errorCount > 0 && (
      <AppText variant="caption" color="danger" align="center">
        {formatCount(errorCount, 'answer')} to check
      </AppText>
    )
  );
};

const SubmitFooter = ({
  form,
  control,
  hasStorageFailed,
  onRetrySave,
  onSubmit,
}) => {
  const isKeyboardVisible = useIsKeyboardVisible();
  const {isSubmitted} = useFormState({control});
  const {needsSignature, errorCount} = useWatch({
    control,
    compute: values => ({
      needsSignature: form.requiresSignature && !values.signature,
      errorCount: listQuestions(form, values).filter(({errorCode}) => errorCode)
        .length,
    }),
  });

  return (
    <>
      {hasStorageFailed && (
        <Notice
          tone="danger"
          message="Your answers couldn’t be saved. Check that this phone has free space."
          actionLabel="Retry"
          onAction={onRetrySave}
        />
      )}
      {/* With large text, the hint would leave no room for the focused field. */}
      {!isKeyboardVisible && (
        <SubmitHint
          needsSignature={needsSignature}
          errorCount={isSubmitted ? errorCount : 0}
        />
      )}
      <Button label="Submit" disabled={needsSignature} onPress={onSubmit} />
    </>
  );
};

export default SubmitFooter;
