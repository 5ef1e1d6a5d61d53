import {useNavigation} from '@react-navigation/native';
import {useState} from 'react';
import {getErrorMessage} from '../../api/errorMessages';
import {useToast} from '../../context/ToastContext';
import {getFileType} from '../../files/fileTypes';
import {useDownloads, useRemoveDownload} from '../../hooks/useDownloads';
import {formatDayAndTime} from '../../utils/dates';
import {formatFileSize} from '../../utils/fileSize';
import {joinDetails} from '../../utils/text';
import ConfirmDialog from '../ConfirmDialog';
import EmptyState from '../EmptyState';
import IconButton from '../IconButton';
import ListRow from '../ListRow';
import PagedList from '../PagedList';

const DownloadRow = ({download: {file, title, savedAt}, onRemove}) => {
  const navigation = useNavigation();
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
        <IconButton
          icon="delete-outline"
          color="textSecondary"
          label={`Remove ${title}`}
          onPress={onRemove}
        />
      }
    />
  );
};

/** The current user's downloads. The list fills its parent. */
const DownloadList = () => {
  const showToast = useToast();
  const downloadsQuery = useDownloads();
  const removeMutation = useRemoveDownload();
  const [selectedDownload, setSelectedDownload] = useState(null);

  const handleConfirm = () =>
    removeMutation.mutate(selectedDownload.file.path, {
      onSuccess: () => showToast('Download removed'),
      onError: error => showToast(getErrorMessage(error), {tone: 'danger'}),
    });

  return (
    <>
      <PagedList
        isGrouped
        query={downloadsQuery}
        items={downloadsQuery.data ?? []}
        keyExtractor={download => download.file.path}
        renderItem={({item}) => (
          <DownloadRow
            download={item}
            onRemove={() => setSelectedDownload(item)}
          />
        )}
        emptyState={
          <EmptyState
            icon="tray-arrow-down"
            title="No downloads yet"
            message="Tap Download on a document to keep it here and read it without a connection."
          />
        }
      />
      <ConfirmDialog
        isVisible={selectedDownload !== null}
        title="Remove this download?"
        message={`“${selectedDownload?.title}” will no longer be kept in your downloads.`}
        confirmLabel="Remove"
        isDestructive
        onConfirm={handleConfirm}
        onClose={() => setSelectedDownload(null)}
      />
    </>
  );
};

export default DownloadList;
