import { StackActions } from '@react-navigation/native';
import { useCallback, useEffect, useRef } from 'react';
import { Linking } from 'react-native';

import { useRuntime } from '../hooks/useRuntime';
import { parseAppLink } from '../utils/links';

/**
 * Pushes the screen of each `foyer://` link. A link waits until the navigator has its route, which
 * is after sign-in and profile setup, so call the returned function on every navigation change.
 */
export function useAppLinks(navigationRef) {
  const { overlays } = useRuntime();
  const pendingRoute = useRef(null);

  const openPendingLink = useCallback(() => {
    const route = pendingRoute.current;
    if (!route || !navigationRef.isReady()) return;
    if (!navigationRef.getRootState()?.routeNames.includes(route.name)) return;
    pendingRoute.current = null;
    overlays.getState().layers.forEach((layer) => layer.close());
    navigationRef.dispatch(StackActions.push(route.name, route.params));
  }, [navigationRef, overlays]);

  useEffect(() => {
    function handleLink({ url }) {
      pendingRoute.current = parseAppLink(url) ?? pendingRoute.current;
      openPendingLink();
    }
    const handleInitialLink = async () => handleLink({ url: await Linking.getInitialURL() });

    handleInitialLink();
    const subscription = Linking.addEventListener('url', handleLink);
    return () => subscription.remove();
  }, [openPendingLink]);

  return openPendingLink;
}
