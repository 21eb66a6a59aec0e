import {
  DarkTheme,
  DefaultTheme,
  NavigationContainer,
  useNavigationContainerRef,
} from '@react-navigation/native';
import { useMemo } from 'react';

import OverlayHost from '../components/overlays/OverlayHost';
import { useRuntime } from '../hooks/useRuntime';
import { usePalette } from '../hooks/useTheme';
import MemberNavigator from './MemberNavigator';
import { VISITOR_ROUTES } from './routes/visitorRoutes';
import RouteStack from './RouteStack';
import { useAppLinks } from './useAppLinks';

function createNavigationTheme({ scheme, background }) {
  const baseTheme = scheme === 'dark' ? DarkTheme : DefaultTheme;
  return { ...baseTheme, colors: { ...baseTheme.colors, background } };
}

/** A visitor's navigator holds no member route, and no screen outlives its member's session. */
export default function RootNavigator() {
  const { userId } = useRuntime();
  const palette = usePalette();
  const theme = useMemo(() => createNavigationTheme(palette), [palette]);
  const navigationRef = useNavigationContainerRef();
  const openPendingLink = useAppLinks(navigationRef);
  return (
    <NavigationContainer
      key={userId}
      ref={navigationRef}
      theme={theme}
      onReady={openPendingLink}
      onStateChange={openPendingLink}
    >
      <OverlayHost>
        {userId ? <MemberNavigator /> : <RouteStack routes={VISITOR_ROUTES} />}
      </OverlayHost>
    </NavigationContainer>
  );
}
