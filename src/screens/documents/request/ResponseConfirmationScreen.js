import {useFocusEffect} from '@react-navigation/native';
import {useCallback} from 'react';
import {View} from 'react-native';
import Button from '../../../components/Button';
import EmptyState from '../../../components/EmptyState';
import PrintRecordButton from '../../../components/PrintRecordButton';
import QueueEntryStatus from '../../../components/QueueEntryStatus';
import Screen from '../../../components/Screen';
import {useAnnouncement} from '../../../hooks/useAnnouncement';
import {useDocumentRequest} from '../../../hooks/useDocumentRequests';
import {useQueueEntry} from '../../../hooks/useOfflineQueue';
import {DOCUMENT_RESPONSE_OPERATION} from '../../../queue/operations/documentsOperations';
import ResponseDetails from '../ResponseDetails';
import RequestNotice from './RequestNotice';
import {getEntryResponse} from './responseEntry';

// Done closes this screen and the document below it.
const CLOSED_SCREEN_COUNT = 2;

const CONTENT_BY_STATUS = {
  queued: {
    icon: 'cloud-upload-outline',
    tone: 'teal',
    title: 'Will send when online',
    message:
      'Your answer is saved on this phone. It will send by itself when Riverpost is open and has a connection.',
  },
  sending: {
    icon: 'send-clock-outline',
    title: 'Sending your answer…',
    message: 'You can keep using Riverpost while it sends.',
  },
  sent: {
    icon: 'check-bold',
    tone: 'success',
    title: 'Your answer was sent',
    message: 'The band office has it. Thank you.',
  },
};

/** Follows a response from the queue to the server, and shows what it says. */
const ResponseConfirmationScreen = ({navigation, route}) => {
  const {requestId, title} = route.params;
  const entry = useQueueEntry(DOCUMENT_RESPONSE_OPERATION, requestId);
  const {data: request} = useDocumentRequest({requestId});
  const status = entry?.status ?? (request?.respondedAt ? 'sent' : 'discarded');
  const content = CONTENT_BY_STATUS[status];
  useAnnouncement(content?.title);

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
      <View>
        {content && <EmptyState {...content} />}
        {status === 'failed' && <QueueEntryStatus entry={entry} />}
      </View>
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
