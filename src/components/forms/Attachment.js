import {Image, StyleSheet} from 'react-native';
import {useServices} from '../../context/ServicesContext';
import {useStyles} from '../../context/ThemeContext';
import {getFileType, PDF_MIME} from '../../files/fileTypes';
import {formatFileSize} from '../../utils/fileSize';
import {joinDetails} from '../../utils/text';
import AttachmentRow from '../files/AttachmentRow';
import FileCard from '../files/FileCard';

/** The answer of a file field: `{serverFile}` or `{localFile}`. */
const Attachment = ({
  attachment: {serverFile, localFile},
  status,
  onRemove,
}) => {
  const {files} = useServices();
  const styles = useStyles(createStyles);

  if (serverFile) {
    return (
      <AttachmentRow file={serverFile} status={status} onRemove={onRemove} />
    );
  }

  const {label, icon, tone} = getFileType(localFile.mime);
  return (
    <FileCard
      name={localFile.name}
      subtitle={joinDetails(
        status ?? label,
        formatFileSize(localFile.sizeBytes),
      )}
      icon={icon}
      tone={tone}
      leading={
        localFile.mime === PDF_MIME ? null : (
          <Image
            aria-hidden
            source={{uri: files.getDisplayUri(localFile.path)}}
            style={styles.thumbnail}
          />
        )
      }
      onRemove={onRemove}
    />
  );
};

const createStyles = theme =>
  StyleSheet.create({
    thumbnail: {width: 40, height: 40, borderRadius: theme.radius.button},
  });

export default Attachment;
