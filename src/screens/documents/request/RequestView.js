import {useNavigation} from '@react-navigation/native';
import {useState} from 'react';
import Button from '../../../components/Button';
import DocumentView from '../../../components/files/DocumentView';
import QueueEntryStatus from '../../../components/offline/QueueEntryStatus';
import {useQueueEntry} from '../../../hooks/useOfflineQueue';
import {DOCUMENT_RESPONSE_OPERATION} from '../../../queue/operations/documentsOperations';
import RequestNotice from './RequestNotice';
import ResponseButtons from './ResponseButtons';
import SignatureStep from './SignatureStep';

const RequestView = ({request}) => {
  const {id: requestId, title, replacementId} = request;
  const navigation = useNavigation();
  const entry = useQueueEntry(DOCUMENT_RESPONSE_OPERATION, requestId);
  const [isSigning, setIsSigning] = useState(false);
  const canRespond = request.isOpen && (!entry || entry.status === 'failed');
  const hasResponse = Boolean(entry) || request.state !== 'pending';

  const startResponse = state =>
    state === 'authorized'
      ? setIsSigning(true)
      : navigation.navigate('DocumentResponseForm', {requestId, title, state});

  const openConfirmation = () =>
    navigation.navigate('DocumentResponseConfirmation', {requestId, title});

  const linkButtons = (
    <>
      {Boolean(replacementId) && (
        <Button
          label="Open corrected version"
          onPress={() =>
            navigation.replace('DocumentRequest', {requestId: replacementId})
          }
        />
      )}
      {hasResponse && (
        <Button
          variant={replacementId ? 'secondary' : 'primary'}
          label="View your answer"
          onPress={openConfirmation}
        />
      )}
    </>
  );

  return (
    <>
      <DocumentView
        file={request.attachment}
        title={title}
        notice={
          <>
            {entry && <QueueEntryStatus entry={entry} />}
            {(!entry || !request.isOpen) && <RequestNotice request={request} />}
          </>
        }
        footer={
          canRespond ? (
            <ResponseButtons onSelect={startResponse} />
          ) : (
            linkButtons
          )
        }
      />
      <SignatureStep
        isVisible={isSigning}
        requestId={requestId}
        title={title}
        response={{state: 'authorized'}}
        onQueued={openConfirmation}
        onClose={() => setIsSigning(false)}
      />
    </>
  );
};

export default RequestView;
