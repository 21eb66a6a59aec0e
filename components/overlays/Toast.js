import { useEffect } from 'react';
import { AccessibilityInfo, StyleSheet } from 'react-native';
import { KeyboardStickyView } from 'react-native-keyboard-controller';
import Animated, { FadeInDown } from 'react-native-reanimated';

import { GUTTER, RADIUS, SPACING, TOUCH_TARGET } from '../../constants/layout';
import { useTabBarClearance } from '../../hooks/useBottomInset';
import { useStyles } from '../../hooks/useTheme';
import Text from '../Text';
import Touchable from '../Touchable';

export default function Toast({ message, action, durationMs, onHide }) {
  const styles = useStyles(createStyles);
  const bottom = useTabBarClearance() + SPACING.sm;

  useEffect(() => {
    AccessibilityInfo.announceForAccessibility(message);
    const timer = setTimeout(onHide, durationMs);
    return () => clearTimeout(timer);
  }, [message, durationMs, onHide]);

  function handleAction() {
    onHide();
    action.onPress();
  }

  return (
    <KeyboardStickyView style={[styles.anchor, { bottom }]}>
      <Animated.View role="status" entering={FadeInDown.duration(180)} style={styles.toast}>
        <Text variant="label" color="onToast" style={styles.message}>
          {message}
        </Text>
        {action && (
          <Touchable label={action.title} style={styles.action} onPress={handleAction}>
            <Text variant="label" color="toastAction">
              {action.title}
            </Text>
          </Touchable>
        )}
      </Animated.View>
    </KeyboardStickyView>
  );
}

const createStyles = (palette) =>
  StyleSheet.create({
    anchor: { position: 'absolute', left: GUTTER, right: GUTTER },
    toast: {
      flexDirection: 'row',
      alignItems: 'center',
      gap: SPACING.md,
      paddingHorizontal: SPACING.lg,
      borderRadius: RADIUS.button,
      backgroundColor: palette.toast,
      boxShadow: palette.raisedShadow,
    },
    message: { flex: 1, paddingVertical: 14, fontWeight: '500' },
    action: {
      minHeight: TOUCH_TARGET,
      minWidth: TOUCH_TARGET,
      alignItems: 'flex-end',
      justifyContent: 'center',
    },
  });
