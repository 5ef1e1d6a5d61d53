import {usePrintRecord} from '../hooks/usePrintRecord';
import Button from './Button';

/** type is 'submission' or 'documentResponse'; name is that of the print job. */
const PrintRecordButton = ({type, id, name}) => {
  const printRecord = usePrintRecord();

  return (
    <Button
      variant="secondary"
      icon="printer"
      label="Print or save record"
      isLoading={printRecord.isPending}
      onPress={() => printRecord.mutate({type, id, name})}
    />
  );
};

export default PrintRecordButton;
