import {StyleSheet, View} from 'react-native';
import Button from '../../components/Button';
import Card from '../../components/Card';
import ListRow from '../../components/lists/ListRow';
import DiscardEntryButton from '../../components/offline/DiscardEntryButton';
import QueueEntryStatus from '../../components/offline/QueueEntryStatus';
import {useStyles, useTheme} from '../../context/ThemeContext';
import {useIsOnline} from '../../hooks/useIsOnline';
import {useOfflineQueue} from '../../hooks/useOfflineQueue';
import {getQueueOperation} from '../../queue/operations';
import {formatDayAndTime} from '../../utils/dates';
import {joinDetails} from '../../utils/text';

const QueueEntryCard = ({entry}) => {
  const {isLargeText} = useTheme();
  const styles = useStyles(createStyles);
  const queue = useOfflineQueue();
  const isOnline = useIsOnline();
  const {label, icon} = getQueueOperation(entry.type);
  const isAwaitingRetry =
    isOnline && entry.status === 'queued' && entry.attemptCount > 0;

  return (
    <Card style={styles.card}>
      <ListRow
        icon={isLargeText ? undefined : icon}
        title={entry.title}
        subtitle={joinDetails(
          label,
          `Saved ${formatDayAndTime(entry.createdAt)}`,
        )}
        action={
          entry.status !== 'failed' && (
            <DiscardEntryButton entry={entry} isIconOnly />
          )
        }
      />
      <View style={styles.status}>
        <QueueEntryStatus entry={entry} />
        {isAwaitingRetry && (
          <Button
            variant="secondary"
            label="Try now"
            onPress={() => queue.retry(entry.id)}
          />
        )}
      </View>
    </Card>
  );
};

const createStyles = theme =>
  StyleSheet.create({
    card: {gap: 0, paddingHorizontal: 0, paddingTop: theme.spacing.xs},
    status: {gap: theme.spacing.sm, paddingHorizontal: theme.spacing.lg},
  });

export default QueueEntryCard;
