import {StyleSheet} from 'react-native';
import {useStyles} from '../../context/ThemeContext';
import {useIsOnline} from '../../hooks/useIsOnline';
import {formatDayAndTime} from '../../utils/dates';
import {isAccessError} from '../../utils/queries';
import AppText from '../AppText';

/** Says when cached data was loaded, while offline or after a failed refresh. */
const StaleDataNotice = ({query}) => {
  const styles = useStyles(createStyles);
  const isOnline = useIsOnline();
  const isStale = !isOnline || query.isRefetchError;

  if (!isStale || !query.dataUpdatedAt || isAccessError(query.error)) {
    return null;
  }
  return (
    <AppText
      variant="caption"
      color="warning"
      align="center"
      style={styles.notice}>
      {isOnline && 'Could not refresh. '}
      Last loaded {formatDayAndTime(query.dataUpdatedAt)}
    </AppText>
  );
};

const createStyles = theme =>
  StyleSheet.create({
    notice: {
      paddingHorizontal: theme.spacing.lg,
      paddingVertical: theme.spacing.xs,
      backgroundColor: theme.colors.warningContainer,
    },
  });

export default StaleDataNotice;
