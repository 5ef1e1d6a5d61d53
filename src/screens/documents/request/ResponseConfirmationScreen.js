import {useFocusEffect} from '@react-navigation/native';
import {useCallback} from 'react';
import Button from '../../../components/Button';
import SendStatus from '../../../components/forms/SendStatus';
import QueueEntryStatus from '../../../components/offline/QueueEntryStatus';
import PrintRecordButton from '../../../components/PrintRecordButton';
import Screen from '../../../components/Screen';
import {useDocumentRequest} from '../../../hooks/useDocumentRequests';
import {useQueueEntry} from '../../../hooks/useOfflineQueue';
import {DOCUMENT_RESPONSE_OPERATION} from '../../../queue/operations/documentsOperations';
import ResponseDetails from '../ResponseDetails';
import RequestNotice from './RequestNotice';
import {getEntryResponse} from './responseEntry';

// Done closes this screen and the document below it.
const CLOSED_SCREEN_COUNT = 2;

/** Follows a response from the queue to the server, and shows its content. */
const ResponseConfirmationScreen = ({navigation, route}) => {
  const {requestId, title} = route.params;
  const entry = useQueueEntry(DOCUMENT_RESPONSE_OPERATION, requestId);
  const {data: request} = useDocumentRequest({requestId});
  const status = entry?.status ?? (request?.respondedAt ? 'sent' : 'discarded');

  useFocusEffect(
    useCallback(() => {
      if (status === 'discarded') {
        navigation.goBack();
      }
    }, [navigation, status]),
  );

  return (
    <Screen
      isScrollable
      title={title}
      footer={
        <Button
          label="Done"
          onPress={() => navigation.pop(CLOSED_SCREEN_COUNT)}
        />
      }>
      {status === 'failed' && <QueueEntryStatus entry={entry} />}
      {status !== 'failed' && status !== 'discarded' && (
        <SendStatus
          status={status}
          subject="answer"
          sentMessage="The band office has it. Thank you."
        />
      )}
      {status === 'failed' && request?.isOpen === false && (
        <RequestNotice request={request} />
      )}
      {entry && <ResponseDetails response={getEntryResponse(entry)} />}
      {status === 'sent' && (
        <>
          <ResponseDetails response={request} />
          <PrintRecordButton
            type="documentResponse"
            id={requestId}
            name={title}
          />
        </>
      )}
    </Screen>
  );
};

export default ResponseConfirmationScreen;
