import {useState} from 'react';
import {RefreshControl} from 'react-native';
import {useTheme} from '../context/ThemeContext';
import {useIsOnline} from './useIsOnline';

/** Returns a RefreshControl that spins until onRefresh's promise settles. */
export const useRefreshControl = onRefresh => {
  const {colors} = useTheme();
  const isOnline = useIsOnline();
  const [isRefreshing, setIsRefreshing] = useState(false);

  const handleRefresh = async () => {
    setIsRefreshing(true);
    try {
      await onRefresh();
    } finally {
      setIsRefreshing(false);
    }
  };

  if (!onRefresh) {
    return undefined;
  }
  return (
    <RefreshControl
      // Offline, a refetch stays pending until the connection returns.
      refreshing={isRefreshing && isOnline}
      onRefresh={handleRefresh}
      colors={[colors.link]}
      tintColor={colors.link}
      progressBackgroundColor={colors.surface}
    />
  );
};
