import { Text as NativeText } from 'react-native';

import { TEXT_VARIANTS } from '../constants/typography';
import { usePalette } from '../hooks/useTheme';

/** `variant` is a key of TEXT_VARIANTS, and `color` a key of the palette. */
export default function Text({ variant = 'body', color = 'text', style, ...props }) {
  const palette = usePalette();
  return (
    <NativeText style={[TEXT_VARIANTS[variant], { color: palette[color] }, style]} {...props} />
  );
}
