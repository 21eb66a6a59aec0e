import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { GUTTER, SPACING, TOUCH_TARGET } from '../../constants/layout';
import { useStyles } from '../../hooks/useTheme';
import TextInput from './TextInput';

/**
 * A growing input at the bottom of a screen, between optional `leading` and `trailing` buttons.
 * `children` go above it, and other props to the input.
 */
export default function InputBar({ leading, trailing, children, ...inputProps }) {
  const styles = useStyles(createStyles);
  const { bottom } = useSafeAreaInsets();
  return (
    <View style={[styles.bar, { paddingBottom: bottom + SPACING.md }]}>
      {children}
      <View style={styles.row}>
        {leading}
        <TextInput multiline style={styles.input} {...inputProps} />
        {trailing}
      </View>
    </View>
  );
}

const createStyles = (palette) =>
  StyleSheet.create({
    bar: {
      gap: SPACING.sm,
      paddingTop: SPACING.md,
      paddingHorizontal: GUTTER,
      borderTopWidth: 1,
      borderTopColor: palette.divider,
      backgroundColor: palette.surface,
    },
    row: { flexDirection: 'row', alignItems: 'flex-end', gap: SPACING.sm },
    input: {
      flex: 1,
      minHeight: TOUCH_TARGET,
      maxHeight: 132,
      paddingHorizontal: SPACING.lg,
      paddingVertical: SPACING.md,
      borderRadius: TOUCH_TARGET / 2,
      backgroundColor: palette.background,
    },
  });
