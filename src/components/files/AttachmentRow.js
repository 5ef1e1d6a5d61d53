import {useNavigation} from '@react-navigation/native';
import {StyleSheet} from 'react-native';
import {useStyles} from '../../context/ThemeContext';
import {getFileType, PDF_MIME} from '../../files/fileTypes';
import {formatFileSize} from '../../utils/fileSize';
import {joinDetails} from '../../utils/text';
import FileCard from './FileCard';
import ServerImage from './ServerImage';

/**
 * A server file. It opens in the document viewer unless onPress is given; pass
 * null inside a Sheet, which would cover the viewer.
 */
const AttachmentRow = ({file, status, onPress, onRemove}) => {
  const styles = useStyles(createStyles);
  const navigation = useNavigation();
  const {label, icon, tone} = getFileType(file.mime);

  const openViewer = () => navigation.navigate('DocumentViewer', {file});

  return (
    <FileCard
      name={file.fileName}
      subtitle={joinDetails(status ?? label, formatFileSize(file.sizeBytes))}
      icon={icon}
      tone={tone}
      leading={
        file.mime === PDF_MIME ? null : (
          <ServerImage
            path={file.path}
            variant="thumbnail"
            style={styles.thumbnail}
          />
        )
      }
      onPress={onPress === undefined ? openViewer : onPress}
      onRemove={onRemove}
    />
  );
};

const createStyles = theme =>
  StyleSheet.create({
    thumbnail: {width: 40, height: 40, borderRadius: theme.radius.button},
  });

export default AttachmentRow;
