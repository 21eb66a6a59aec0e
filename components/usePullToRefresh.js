import { useState } from 'react';
import { RefreshControl } from 'react-native';

import { useIsOffline } from '../hooks/useConnectivity';
import { usePalette } from '../hooks/useTheme';
import { describeError } from '../utils/errors';
import { useOverlays } from './overlays/useOverlays';

/** Returns a list's `refreshControl`. `refresh` resolves with a query's result, or several. */
export function usePullToRefresh(refresh) {
  const palette = usePalette();
  const { showToast } = useOverlays();
  const isOffline = useIsOffline();
  const [isRefreshing, setIsRefreshing] = useState(false);

  async function handleRefresh() {
    setIsRefreshing(true);
    const results = isOffline ? [] : [await refresh()].flat();
    setIsRefreshing(false);
    // The list's own error is in its footer, out of sight from the top.
    const error = results.find((result) => result?.error)?.error;
    if (error) showToast(describeError(error));
  }

  return (
    refresh && (
      <RefreshControl
        refreshing={isRefreshing}
        tintColor={palette.link}
        colors={[palette.link]}
        progressBackgroundColor={palette.surface}
        onRefresh={handleRefresh}
      />
    )
  );
}
