import SignatureSheet from '../../../components/signature/SignatureSheet';
import {useOfflineQueue} from '../../../hooks/useOfflineQueue';
import {DOCUMENT_RESPONSE_OPERATION} from '../../../queue/operations/documentsOperations';
import {createEntryContent} from './responseEntry';

const SKIP_LABEL = 'Send without signing';

// These titles keep the sheet's Accept button from reading as an authorization.
const SHEET_PROPS_BY_STATE = {
  rejected: {title: 'Sign your rejection', skipLabel: SKIP_LABEL},
  corrected: {title: 'Sign your correction', skipLabel: SKIP_LABEL},
};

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
      {...SHEET_PROPS_BY_STATE[response.state]}
      onAccept={enqueueResponse}
      onAccepted={onQueued}
      onClose={onClose}
    />
  );
};

export default SignatureStep;
