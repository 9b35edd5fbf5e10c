import {useState} from 'react';
import {RefreshControl} from 'react-native';
import {useColors} from '../../theme/useColors';

/** A list's `refreshControl`. It spins for a pull only, not for refreshes in the background. */
export function usePullToRefresh(onRefresh?: () => unknown) {
  const colors = useColors();
  const [refreshing, setRefreshing] = useState(false);
  if (!onRefresh) return undefined;

  const refresh = async () => {
    setRefreshing(true);
    try {
      await onRefresh();
    } finally {
      setRefreshing(false);
    }
  };

  return (
    <RefreshControl
      refreshing={refreshing}
      onRefresh={refresh}
      tintColor={colors.accent}
      colors={[colors.accent]}
      progressBackgroundColor={colors.surface}
    />
  );
}
