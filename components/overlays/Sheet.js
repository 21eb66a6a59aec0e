import { ScrollView, StyleSheet, View } from 'react-native';
import Animated, { FadeInDown } from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { GUTTER, RADIUS, SPACING } from '../../constants/layout';
import { useStyles } from '../../hooks/useTheme';
import IconButton from '../IconButton';
import Text from '../Text';
import Scrim from './Scrim';

/** A bottom sheet whose children scroll, above a fixed `footer`. Open it with `openLayer`. */
export default function Sheet({ title, onClose, footer, children }) {
  const styles = useStyles(createStyles);
  const { bottom } = useSafeAreaInsets();
  const dismiss = () => onClose();
  return (
    <Scrim justifyContent="flex-end" onDismiss={dismiss}>
      <Animated.View
        role="dialog"
        aria-label={title}
        entering={FadeInDown.duration(200)}
        style={[styles.sheet, { paddingBottom: bottom + SPACING.lg }]}
      >
        <View style={styles.header}>
          <Text role="heading" variant="section" numberOfLines={2} style={styles.title}>
            {title}
          </Text>
          <IconButton icon="close" label="Close" onPress={dismiss} />
        </View>
        <ScrollView keyboardShouldPersistTaps="handled" contentContainerStyle={styles.content}>
          {children}
        </ScrollView>
        {footer && <View style={styles.footer}>{footer}</View>}
      </Animated.View>
    </Scrim>
  );
}

const createStyles = (palette) =>
  StyleSheet.create({
    sheet: {
      flexShrink: 1,
      borderTopLeftRadius: RADIUS.sheet,
      borderTopRightRadius: RADIUS.sheet,
      backgroundColor: palette.surface,
    },
    header: {
      flexDirection: 'row',
      alignItems: 'center',
      paddingLeft: GUTTER,
      paddingRight: SPACING.sm,
      paddingTop: SPACING.md,
    },
    title: { flex: 1 },
    content: { gap: SPACING.xs, paddingHorizontal: GUTTER, paddingVertical: SPACING.xs },
    footer: { gap: SPACING.sm, paddingHorizontal: GUTTER, paddingTop: SPACING.md },
  });
