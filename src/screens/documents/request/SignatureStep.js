import {useRef} from 'react';
import SignatureSheet from '../../../components/signature/SignatureSheet';
import {useActionAfterClose} from '../../../hooks/useActionAfterClose';
import {useOfflineQueue} from '../../../hooks/useOfflineQueue';
import {DOCUMENT_RESPONSE_OPERATION} from '../../../queue/operations/documentsOperations';
import {createEntryContent} from './responseEntry';

/**
 * Collects the signature, which only an authorization requires, and queues
 * `response`. `onQueued` runs once the sheet has closed.
 */
const SignatureStep = ({
  isVisible,
  requestId,
  title,
  response,
  onQueued,
  onClose,
}) => {
  const queue = useOfflineQueue();
  const {closeWithAction, runPendingAction} = useActionAfterClose(onClose);
  const isQueuingRef = useRef(false);

  const handleAccept = async signature => {
    // The sheet's buttons still respond while it slides away.
    if (isQueuingRef.current) {
      return;
    }
    isQueuingRef.current = true;
    try {
      await queue.enqueue({
        type: DOCUMENT_RESPONSE_OPERATION,
        recordId: requestId,
        title,
        ...createEntryContent({...response, signature}),
      });
    } catch (error) {
      isQueuingRef.current = false;
      throw error;
    }
    closeWithAction(onQueued);
  };

  const handleClosed = () => {
    isQueuingRef.current = false;
    runPendingAction();
  };

  return (
    <SignatureSheet
      isVisible={isVisible}
      skipLabel={
        response.state === 'authorized' ? undefined : 'Send without signing'
      }
      onAccept={handleAccept}
      onClose={onClose}
      onClosed={handleClosed}
    />
  );
};

export default SignatureStep;
