import Button from '../../../components/Button';
import AttachmentRow from '../../../components/files/AttachmentRow';
import ListSection from '../../../components/lists/ListSection';
import Notice from '../../../components/Notice';
import PersonRow from '../../../components/people/PersonRow';
import PrintRecordButton from '../../../components/PrintRecordButton';
import Screen from '../../../components/Screen';
import ScreenScrollView from '../../../components/ScreenScrollView';
import QueryView from '../../../components/states/QueryView';
import Skeleton from '../../../components/states/Skeleton';
import {useAnsweredRequest} from '../../../hooks/useAdminDocuments';
import {getPersonName} from '../../../utils/people';
import {hasDisplayableData} from '../../../utils/queries';
import {REPLACED_BADGE} from '../requestStatus';
import ResponseDetails from '../ResponseDetails';

const ResponseReviewScreen = ({navigation, route}) => {
  const query = useAnsweredRequest(route.params.requestId);
  const request = hasDisplayableData(query) ? query.data : undefined;
  const needsCorrectedVersion =
    request && request.state !== 'authorized' && !request.replacementId;

  const handleSendPress = () =>
    navigation.navigate('SendDocument', {
      previousDocumentId: request.documentId,
      title: request.title,
      recipient: request.recipient,
    });

  const renderResponse = ({id, title, recipient, attachment}) => (
    <ScreenScrollView onRefresh={query.refetch}>
      {Boolean(request.replacementId) && (
        <Notice
          icon={REPLACED_BADGE.icon}
          message="A corrected version was sent to this person."
        />
      )}
      <ListSection>
        <PersonRow person={recipient} />
      </ListSection>
      <ResponseDetails response={request} />
      <AttachmentRow file={attachment} />
      <PrintRecordButton
        type="documentResponse"
        id={id}
        name={`${title}, ${getPersonName(recipient)}`}
      />
    </ScreenScrollView>
  );

  return (
    <Screen
      title="Answer"
      subtitle={request?.title}
      query={query}
      footer={
        needsCorrectedVersion && (
          <Button label="Send corrected version" onPress={handleSendPress} />
        )
      }>
      <QueryView
        query={query}
        subject="answer"
        skeleton={<Skeleton variant="rows" />}>
        {renderResponse}
      </QueryView>
    </Screen>
  );
};

export default ResponseReviewScreen;
