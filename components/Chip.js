import { StyleSheet, View } from 'react-native';

import { RADIUS, SPACING, TOUCH_TARGET } from '../constants/layout';
import { usePalette } from '../hooks/useTheme';
import Icon from './Icon';
import Text from './Text';
import Touchable from './Touchable';

const VARIANTS = {
  outlined: { background: 'surface', border: 'divider', foreground: 'text' },
  quiet: { border: 'divider', foreground: 'textSecondary' },
  tinted: { background: 'tint', border: 'tint', foreground: 'link' },
  selected: { background: 'primary', border: 'primary', foreground: 'onPrimary' },
};

/** A 36-point pill inside a 44-point touch target. `leading` replaces the icon. */
export default function Chip({
  title,
  label = title,
  icon,
  leading,
  trailingIcon,
  variant = 'outlined',
  style,
  ...props
}) {
  const palette = usePalette();
  const { background, border, foreground } = VARIANTS[variant];
  return (
    <Touchable label={label} style={[styles.target, style]} {...props}>
      <View
        style={[
          styles.pill,
          { backgroundColor: palette[background], borderColor: palette[border] },
        ]}
      >
        {leading ?? (icon && <Icon name={icon} size={17} color={foreground} />)}
        <Text variant="chip" color={foreground} numberOfLines={1} style={styles.title}>
          {title}
        </Text>
        {trailingIcon && <Icon name={trailingIcon} size={16} color={foreground} />}
      </View>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  target: {
    minHeight: TOUCH_TARGET,
    minWidth: TOUCH_TARGET,
    maxWidth: '100%',
    justifyContent: 'center',
  },
  pill: {
    minHeight: 36,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: 6,
    paddingHorizontal: 14,
    paddingVertical: SPACING.xs,
    borderRadius: RADIUS.pill,
    borderWidth: 1,
  },
  title: { flexShrink: 1 },
});
