import ActionRow from '../../components/lists/ActionRow';
import {useShareExport} from '../../hooks/useShareExport';
import {formatDateOnly} from '../../utils/dates';
import {getPersonName} from '../../utils/people';

/** Downloads the archive that request describes, and opens the share sheet. */
const DownloadDataRow = ({person, request, title, subtitle}) => {
  const {shareExport, isExporting} = useShareExport();

  const handlePress = () =>
    shareExport({
      ...request,
      fileName: `${getPersonName(person)} Riverpost ${formatDateOnly(new Date())}.zip`,
    });

  return (
    <ActionRow
      icon="download-outline"
      title={title}
      subtitle={isExporting ? 'Downloading. This can take a while.' : subtitle}
      isPending={isExporting}
      onPress={handlePress}
    />
  );
};

export default DownloadDataRow;
