import {ActivityIndicator, View} from 'react-native';
import {useTheme} from '../../context/ThemeContext';
import {useIsOnline} from '../../hooks/useIsOnline';
import AppText from '../AppText';
import Notice from '../Notice';

/** The end of a list that has more pages. */
const PagedListFooter = ({query}) => {
  const {colors, spacing} = useTheme();
  const isOnline = useIsOnline();

  if (isOnline && query.isFetchNextPageError) {
    return (
      <Notice
        tone="danger"
        message="We couldn’t load more."
        actionLabel="Retry"
        onAction={() => query.fetchNextPage()}
      />
    );
  }
  return (
    <View style={{padding: spacing.md}}>
      {isOnline ? (
        <ActivityIndicator aria-label="Loading more" color={colors.link} />
      ) : (
        <AppText variant="caption" align="center">
          More will load when you’re back online.
        </AppText>
      )}
    </View>
  );
};

export default PagedListFooter;
