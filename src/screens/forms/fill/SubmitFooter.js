import {useFormState, useWatch} from 'react-hook-form';
import AppText from '../../../components/AppText';
import Button from '../../../components/Button';
import Notice from '../../../components/Notice';
import {listQuestions} from '../../../forms/questions';
import {formatCount} from '../../../utils/text';

const SubmitFooter = ({
  form,
  control,
  hasStorageFailed,
  onRetrySave,
  onSubmit,
}) => {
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
      {needsSignature && (
        <AppText variant="caption" align="center">
          Sign the form to submit it
        </AppText>
      )}
      {!needsSignature && isSubmitted && errorCount > 0 && (
        <AppText variant="caption" color="danger" align="center">
          {formatCount(errorCount, 'answer needs', 'answers need')} another look
        </AppText>
      )}
      <Button label="Submit" disabled={needsSignature} onPress={onSubmit} />
    </>
  );
};

export default SubmitFooter;
