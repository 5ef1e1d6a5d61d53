import {useEffect, useState} from 'react';
import {getFieldErrorMessage} from '../../../api/errorMessages';
import {useQueueEntry} from '../../../hooks/useOfflineQueue';
import {SUBMIT_FORM_OPERATION} from '../../../queue/operations/formsOperations';

/**
 * Returns the refused submit that `draft` had when it was opened, if any, and
 * shows the server's errors on their questions.
 */
export const useFailedEntry = (draft, {setError}) => {
  const entry = useQueueEntry(SUBMIT_FORM_OPERATION, draft.submissionId);
  const [failedEntry] = useState(
    entry?.status === 'failed' ? entry : undefined,
  );

  useEffect(() => {
    for (const fieldError of failedEntry?.error.fieldErrors ?? []) {
      const name =
        fieldError.field === 'signaturePath' ? 'signature' : fieldError.field;
      setError(name, {message: getFieldErrorMessage(fieldError)});
    }
  }, [failedEntry, setError]);

  return failedEntry;
};
