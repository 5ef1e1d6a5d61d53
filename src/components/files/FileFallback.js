import {StyleSheet, View} from 'react-native';
import {useStyles} from '../../context/ThemeContext';
import {useFileProgress} from '../../hooks/useCachedFile';
import AppText from '../AppText';
import ProgressBar from '../ProgressBar';
import ScreenScrollView from '../ScreenScrollView';
import EmptyState from '../states/EmptyState';
import ErrorState from '../states/ErrorState';

const PERMANENT_FAILURES = {
  damaged: {
    icon: 'file-alert-outline',
    tone: 'danger',
    title: 'This file is damaged',
    message: 'It can’t be opened. Ask the sender for a new copy.',
  },
  password_protected: {
    icon: 'file-lock-outline',
    tone: 'warning',
    title: 'This file has a password',
    message:
      'Tap Share to open it in another app, or ask the sender for a copy without one.',
  },
  file_not_found: {
    icon: 'file-remove-outline',
    tone: 'neutral',
    title: 'This file is no longer available',
    message: 'It was removed, or it isn’t shared with you.',
  },
};

const DownloadProgress = ({path}) => {
  const styles = useStyles(createStyles);
  const progress = useFileProgress(path);

  return (
    <View style={styles.progress}>
      <AppText variant="bodyStrong" align="center">
        Opening… {Math.round(progress * 100)}%
      </AppText>
      <ProgressBar progress={progress} label="Opening" />
    </View>
  );
};

const FileFailure = ({error, onRetry}) => {
  if (error.code in PERMANENT_FAILURES) {
    return <EmptyState {...PERMANENT_FAILURES[error.code]} />;
  }
  if (error.code === 'network_error') {
    return (
      <EmptyState
        icon="cloud-off-outline"
        tone="warning"
        title="This isn’t on your phone yet"
        message="Check your connection, then try again."
        actionLabel="Retry"
        onAction={onRetry}
      />
    );
  }
  return <ErrorState error={error} onRetry={onRetry} />;
};

/** Shown in a viewer while the file at `path` loads, or after `error`. */
const FileFallback = ({path, error, onRetry}) => (
  <ScreenScrollView nestedScrollEnabled>
    {error ? (
      <FileFailure error={error} onRetry={onRetry} />
    ) : (
      <DownloadProgress path={path} />
    )}
  </ScreenScrollView>
);

const createStyles = theme =>
  StyleSheet.create({
    progress: {
      flexGrow: 1,
      justifyContent: 'center',
      gap: theme.spacing.md,
      padding: theme.spacing.xl,
    },
  });

export default FileFallback;
