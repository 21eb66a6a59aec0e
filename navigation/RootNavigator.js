import { DarkTheme, DefaultTheme, NavigationContainer } from '@react-navigation/native';
import { useMemo } from 'react';

import OverlayHost from '../components/overlays/OverlayHost';
import { useRuntime } from '../hooks/useRuntime';
import { usePalette } from '../hooks/useTheme';
import MemberNavigator from './MemberNavigator';
import { VISITOR_ROUTES } from './routes/visitorRoutes';
import RouteStack from './RouteStack';

function createNavigationTheme({ scheme, background }) {
  const baseTheme = scheme === 'dark' ? DarkTheme : DefaultTheme;
  return { ...baseTheme, colors: { ...baseTheme.colors, background } };
}

/** A visitor's navigator holds no member route, and no screen outlives its member's session. */
export default function RootNavigator() {
  const { userId } = useRuntime();
  const palette = usePalette();
  const theme = useMemo(() => createNavigationTheme(palette), [palette]);
  return (
    <NavigationContainer key={userId} theme={theme}>
      <OverlayHost>
        {userId ? <MemberNavigator /> : <RouteStack routes={VISITOR_ROUTES} />}
      </OverlayHost>
    </NavigationContainer>
  );
}
