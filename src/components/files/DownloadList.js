import {useNavigation} from '@react-navigation/native';
import {getFileType} from '../../files/fileTypes';
import {useDownloads, useRemoveDownload} from '../../hooks/useDownloads';
import {formatDayAndTime} from '../../utils/dates';
import {formatFileSize} from '../../utils/fileSize';
import {joinDetails} from '../../utils/text';
import IconButton from '../IconButton';
import ListRow from '../lists/ListRow';
import PagedList from '../lists/PagedList';
import ConfirmedAction from '../modals/ConfirmedAction';
import EmptyState from '../states/EmptyState';

const DownloadRow = ({download: {file, title, savedAt}}) => {
  const navigation = useNavigation();
  const removeDownload = useRemoveDownload();
  const {icon, tone} = getFileType(file.mime);

  return (
    <ListRow
      title={title}
      subtitle={joinDetails(
        formatFileSize(file.sizeBytes),
        `Saved ${formatDayAndTime(savedAt)}`,
      )}
      icon={icon}
      tone={tone}
      onPress={() => navigation.navigate('DocumentViewer', {file, title})}
      action={
        <ConfirmedAction
          title="Remove this download?"
          message={`“${title}” will no longer be kept in your downloads.`}
          confirmLabel="Remove"
          successMessage="Download removed"
          isDestructive
          onConfirm={() => removeDownload.mutateAsync(file.path)}
          renderTrigger={({onPress}) => (
            <IconButton
              icon="delete-outline"
              color="textSecondary"
              label={`Remove ${title}`}
              onPress={onPress}
            />
          )}
        />
      }
    />
  );
};

/** The current user's downloads. The list fills its parent. */
const DownloadList = () => {
  const downloadsQuery = useDownloads();

  return (
    <PagedList
      isGrouped
      query={downloadsQuery}
      items={downloadsQuery.data ?? []}
      keyExtractor={download => download.file.path}
      renderItem={({item}) => <DownloadRow download={item} />}
      emptyState={
        <EmptyState
          icon="tray-arrow-down"
          title="No downloads yet"
          message="Tap Download on a document to keep it here and read it without a connection."
        />
      }
    />
  );
};

export default DownloadList;
