import {StyleSheet} from 'react-native';
import {SafeAreaView} from 'react-native-safe-area-context';
import {removeAllQueryCaches} from '../../api/queryPersistence';
import ScreenScrollView from '../../components/ScreenScrollView';
import EmptyState from '../../components/states/EmptyState';
import {useServices} from '../../context/ServicesContext';
import {useStyles} from '../../context/ThemeContext';
import {runBestEffort} from '../../utils/bestEffort';

const CrashScreen = ({restartCount, onRestart}) => {
  const {storage} = useServices();
  const styles = useStyles(createStyles);

  const handleRestart = async () => {
    // A crash that returns after a restart may come from a cached response.
    if (restartCount > 0) {
      await runBestEffort(() => removeAllQueryCaches(storage));
    }
    onRestart();
  };

  return (
    <SafeAreaView style={styles.screen}>
      <ScreenScrollView>
        <EmptyState
          icon="restart-alert"
          tone="warning"
          title="Riverpost ran into a problem"
          message="Your saved drafts and anything waiting to send are still on this phone."
          actionLabel="Restart Riverpost"
          onAction={handleRestart}
        />
      </ScreenScrollView>
    </SafeAreaView>
  );
};

const createStyles = theme =>
  StyleSheet.create({
    screen: {flex: 1, backgroundColor: theme.colors.background},
  });

export default CrashScreen;
