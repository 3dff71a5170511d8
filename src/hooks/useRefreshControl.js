import { useState } from 'react';
import { RefreshControl } from 'react-native';

import { useTheme } from '../theme';

/**
 * Returns the element for a list's `refreshControl`. It spins from a pull until
 * the promise of `refresh` settles, and never for a background refetch.
 */
export const useRefreshControl = refresh => {
  const { colors } = useTheme();
  const [isRefreshing, setIsRefreshing] = useState(false);

  const handleRefresh = async () => {
    setIsRefreshing(true);
    try {
      await refresh();
    } finally {
      setIsRefreshing(false);
    }
  };

  return (
    <RefreshControl
      refreshing={isRefreshing}
      onRefresh={handleRefresh}
      tintColor={colors.primary}
      colors={[colors.primary]}
      progressBackgroundColor={colors.surface}
    />
  );
};
