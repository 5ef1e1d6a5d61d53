import {useNavigation} from '@react-navigation/native';
import ListRow from '../../../components/lists/ListRow';
import ListSection from '../../../components/lists/ListSection';
import ResponseCounts from '../../../components/ResponseCounts';
import {getFileType} from '../../../files/fileTypes';
import {BADGES_BY_STATE, REPLACED_BADGE} from '../requestStatus';

const TrackingSummary = ({sentDocument}) => {
  const navigation = useNavigation();
  const {id, title, attachment, senderName} = sentDocument;
  const fileType = getFileType(attachment.mime);

  return (
    <>
      <ResponseCounts
        answeredCount={sentDocument.answeredCount}
        totalCount={sentDocument.recipientCount}
        tiles={[
          {...BADGES_BY_STATE.authorized, count: sentDocument.authorizedCount},
          {...BADGES_BY_STATE.rejected, count: sentDocument.rejectedCount},
          {...BADGES_BY_STATE.corrected, count: sentDocument.correctedCount},
        ]}
      />
      <ListSection>
        <ListRow
          icon={fileType.icon}
          tone={fileType.tone}
          title={attachment.fileName}
          subtitle={senderName && `Sent by ${senderName}`}
          onPress={() =>
            navigation.navigate('DocumentViewer', {file: attachment, title})
          }
        />
        <ListRow
          icon={REPLACED_BADGE.icon}
          title="Send corrected version"
          onPress={() =>
            navigation.navigate('SendDocument', {previousDocumentId: id, title})
          }
        />
      </ListSection>
    </>
  );
};

export default TrackingSummary;
