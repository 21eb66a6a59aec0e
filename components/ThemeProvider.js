import { setBackgroundColorAsync } from 'expo-system-ui';
import { useEffect } from 'react';
import { useColorScheme } from 'react-native';
import { useStore } from 'zustand';

import { PALETTES } from '../constants/colors';
import { useRuntime } from '../hooks/useRuntime';
import { PaletteContext } from '../hooks/useTheme';

export default function ThemeProvider({ children }) {
  const appearance = useStore(useRuntime().session, (state) => state.appearance);
  const systemScheme = useColorScheme();
  const scheme = appearance === 'system' ? systemScheme : appearance;
  const palette = scheme === 'dark' ? PALETTES.dark : PALETTES.light;

  useEffect(() => {
    setBackgroundColorAsync(palette.background);
  }, [palette]);

  return <PaletteContext value={palette}>{children}</PaletteContext>;
}
