import { ActivityIndicator, StyleSheet } from 'react-native';

import { RADIUS, SPACING, TOUCH_TARGET } from '../constants/layout';
import { usePalette } from '../hooks/useTheme';
import Icon from './Icon';
import Text from './Text';
import Touchable from './Touchable';

const VARIANTS = {
  primary: { background: 'button', foreground: 'onPrimary' },
  secondary: { border: 'link', foreground: 'link' },
  tinted: { background: 'tint', foreground: 'link' },
  plain: { foreground: 'link' },
  destructive: { background: 'errorButton', foreground: 'onPrimary' },
  onHeader: { background: 'onPrimary', foreground: 'onPrimaryButton' },
  onHeaderOutline: { border: 'headerControlBorder', foreground: 'onPrimary' },
};

/** `size` is `regular`, `large` or `pill`. `label` replaces `title` for screen readers. */
export default function Button({
  title,
  label = title,
  icon,
  variant = 'primary',
  size = 'regular',
  isPending = false,
  isDisabled = false,
  style,
  ...props
}) {
  const palette = usePalette();
  const { background, border, foreground } = VARIANTS[variant];
  const colors = {
    backgroundColor: palette[background],
    borderColor: palette[border] ?? 'transparent',
  };
  return (
    <Touchable
      label={label}
      aria-busy={isPending}
      isDisabled={isDisabled || isPending}
      style={[styles.button, styles[size], colors, isPending && styles.pending, style]}
      {...props}
    >
      {isPending && <ActivityIndicator aria-hidden size="small" color={palette[foreground]} />}
      {icon && !isPending && (
        <Icon name={icon} size={size === 'pill' ? 16 : 20} color={foreground} />
      )}
      <Text variant={size === 'pill' ? 'label' : 'name'} color={foreground} style={styles.title}>
        {title}
      </Text>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: SPACING.sm,
    paddingHorizontal: SPACING.lg,
    paddingVertical: SPACING.sm,
    borderRadius: RADIUS.button,
    borderWidth: 1.5,
  },
  regular: { minHeight: 48 },
  large: { minHeight: 54 },
  pill: { minHeight: TOUCH_TARGET, borderRadius: RADIUS.pill },
  pending: { opacity: 0.85 },
  title: { flexShrink: 1, textAlign: 'center' },
});
