import {ActivityIndicator} from 'react-native';
import ListRow from '../../components/ListRow';
import {useTheme} from '../../context/ThemeContext';
import {useShareExport} from '../../hooks/useShareExport';
import {toDateOnly} from '../../utils/dates';
import {getPersonName} from '../../utils/people';

/** Downloads the archive that request describes, and opens the share sheet. */
const DownloadDataRow = ({person, request, title, subtitle}) => {
  const {colors} = useTheme();
  const {shareExport, isExporting} = useShareExport();

  const handlePress = () =>
    shareExport({
      ...request,
      fileName: `${getPersonName(person)} Riverpost ${toDateOnly(new Date())}.zip`,
    });

  return (
    <ListRow
      icon="download-outline"
      title={title}
      subtitle={isExporting ? 'Downloading. This can take a while.' : subtitle}
      trailing={
        isExporting && <ActivityIndicator aria-hidden color={colors.link} />
      }
      hasChevron={!isExporting}
      aria-busy={isExporting}
      disabled={isExporting}
      onPress={handlePress}
    />
  );
};

export default DownloadDataRow;
