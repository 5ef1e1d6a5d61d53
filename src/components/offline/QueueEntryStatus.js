import {useNavigation} from '@react-navigation/native';
import {StyleSheet, View} from 'react-native';
import {getErrorMessage} from '../../api/errorMessages';
import {useStyles} from '../../context/ThemeContext';
import {useOfflineQueue} from '../../hooks/useOfflineQueue';
import {getQueueOperation} from '../../queue/operations';
import Button from '../Button';
import ButtonRow from '../ButtonRow';
import Notice from '../Notice';
import DiscardEntryButton from './DiscardEntryButton';

const QueueEntryStatus = ({entry}) => {
  const styles = useStyles(createStyles);
  const navigation = useNavigation();
  const queue = useOfflineQueue();

  if (entry.status !== 'failed') {
    return (
      <Notice
        tone="teal"
        icon="cloud-upload-outline"
        message={
          entry.status === 'sending' ? 'Sending…' : 'Will send when online'
        }
      />
    );
  }

  const editRoute = getQueueOperation(entry.type).getEditRoute?.(entry);
  return (
    <View style={styles.failure}>
      <Notice
        tone="danger"
        title="Not sent"
        message={getErrorMessage(entry.error)}
      />
      <ButtonRow>
        <Button
          variant="secondary"
          label="Retry"
          onPress={() => queue.retry(entry.id)}
        />
        {editRoute && (
          <Button
            variant="secondary"
            label="Edit"
            onPress={() =>
              navigation.navigate(editRoute.name, editRoute.params)
            }
          />
        )}
        <DiscardEntryButton entry={entry} />
      </ButtonRow>
    </View>
  );
};

const createStyles = theme =>
  StyleSheet.create({
    failure: {gap: theme.spacing.sm},
  });

export default QueueEntryStatus;
