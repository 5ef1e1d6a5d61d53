import {FlatList, StyleSheet} from 'react-native';
import Screen from '../../components/Screen';
import EmptyState from '../../components/states/EmptyState';
import {useStyles} from '../../context/ThemeContext';
import {useQueueEntries} from '../../hooks/useOfflineQueue';
import {useOpenRoute} from '../../navigation/OpenRouteContext';
import {getScrollContentStyle} from '../../theme/commonStyles';
import QueueEntryCard from './QueueEntryCard';

const renderEntry = ({item}) => <QueueEntryCard entry={item} />;

const WaitingToSendScreen = () => {
  const styles = useStyles(createStyles);
  const entries = useQueueEntries();
  const openRoute = useOpenRoute();

  return (
    <Screen title="Waiting to send">
      <FlatList
        data={entries}
        renderItem={renderEntry}
        contentContainerStyle={styles.list}
        ListEmptyComponent={
          <EmptyState
            icon="cloud-check-outline"
            tone="success"
            title="Everything is sent"
            message="What you send without a connection waits here, and goes out once you’re online."
            actionLabel="Go to the feed"
            onAction={() => openRoute('/feed')}
          />
        }
      />
    </Screen>
  );
};

const createStyles = theme =>
  StyleSheet.create({
    list: {...getScrollContentStyle(theme, 0), gap: theme.spacing.md},
  });

export default WaitingToSendScreen;
