import {View} from 'react-native';
import {useIsOnline} from '../../hooks/useIsOnline';
import {useRecordEntries} from '../../hooks/useOfflineQueue';
import QueueEntryStatus from './QueueEntryStatus';

// Online, such an attempt usually ends before a notice could be read.
const isBriefFirstAttempt = ({status, attemptCount, files}) =>
  Object.keys(files).length === 0 &&
  (attemptCount === 0 || (attemptCount === 1 && status === 'sending'));

/**
 * Shows the state of a record's oldest unsent write, which is the one that any
 * others wait for. Renders nothing when all have been sent.
 */
const QueueStatus = ({type, recordId, style}) => {
  const [entry] = useRecordEntries(type, recordId);
  const isOnline = useIsOnline();

  if (!entry || (isOnline && isBriefFirstAttempt(entry))) {
    return null;
  }
  return (
    <View style={style}>
      <QueueEntryStatus entry={entry} />
    </View>
  );
};

export default QueueStatus;
