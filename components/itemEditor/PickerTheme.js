import { useMemo } from 'react';
import { MD3DarkTheme, MD3LightTheme, ThemeProvider } from 'react-native-paper';

import { usePalette } from '../../hooks/useTheme';

function createPaperTheme(palette) {
  const baseTheme = palette.scheme === 'dark' ? MD3DarkTheme : MD3LightTheme;
  const colors = {
    ...baseTheme.colors,
    primary: palette.link,
    onPrimary: palette.surface,
    primaryContainer: palette.primary,
    onPrimaryContainer: palette.onPrimary,
    secondaryContainer: palette.tint,
    onSecondaryContainer: palette.link,
    background: palette.surface,
    onBackground: palette.text,
    surface: palette.surface,
    onSurface: palette.text,
    surfaceVariant: palette.tint,
    onSurfaceVariant: palette.textSecondary,
    outline: palette.inputBorder,
    outlineVariant: palette.divider,
    error: palette.error,
    backdrop: palette.scrim,
    elevation: { ...baseTheme.colors.elevation, level3: palette.surface },
  };
  return { ...baseTheme, colors };
}

/** Gives the palette to the date and time pickers, the app's only use of react-native-paper. */
export default function PickerTheme({ children }) {
  const palette = usePalette();
  const theme = useMemo(() => createPaperTheme(palette), [palette]);
  return <ThemeProvider theme={theme}>{children}</ThemeProvider>;
}
