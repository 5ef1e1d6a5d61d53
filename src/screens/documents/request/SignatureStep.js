import SignatureSheet from '../../../components/signature/SignatureSheet';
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

  const enqueueResponse = signature =>
    queue.enqueue({
      type: DOCUMENT_RESPONSE_OPERATION,
      recordId: requestId,
      title,
      ...createEntryContent({...response, signature}),
    });

  return (
    <SignatureSheet
      isVisible={isVisible}
      skipLabel={
        response.state === 'authorized' ? undefined : 'Send without signing'
      }
      onAccept={enqueueResponse}
      onAccepted={onQueued}
      onClose={onClose}
    />
  );
};

export default SignatureStep;
