import Ionicons from '@expo/vector-icons/Ionicons';

import { usePalette } from '../hooks/useTheme';

/** Decorative: the control around an icon carries the name. `color` is a key of the palette. */
export default function Icon({ name, size = 20, color = 'text', style }) {
  const palette = usePalette();
  return <Ionicons aria-hidden name={name} size={size} color={palette[color]} style={style} />;
}
