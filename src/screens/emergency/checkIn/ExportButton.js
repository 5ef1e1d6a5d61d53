import {createCheckInExportRequest} from '../../../api/checkIns';
import Button from '../../../components/Button';
import {useShareExport} from '../../../hooks/useShareExport';
import {formatDateOnly} from '../../../utils/dates';

const ExportButton = ({emergency}) => {
  const {shareExport, isExporting} = useShareExport();

  const handlePress = () =>
    shareExport({
      ...createCheckInExportRequest(emergency.id),
      fileName: `Check-in ${formatDateOnly(new Date())} ${emergency.title}.csv`,
    });

  return (
    <Button
      variant="text"
      label="Export"
      isLoading={isExporting}
      onPress={handlePress}
    />
  );
};

export default ExportButton;
