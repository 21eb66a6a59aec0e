import { ScrollView, StyleSheet, View } from 'react-native';

import { GUTTER, SPACING } from '../../constants/layout';
import { useBottomInset } from '../../hooks/useBottomInset';
import { useStyles } from '../../hooks/useTheme';
import FieldError from '../forms/FieldError';

/** Keeps a step's buttons, and the error about them, in view below its content. */
export function ImportActions({ errorMessage, children }) {
  const styles = useStyles(createStyles);
  return (
    <View style={[styles.actions, { paddingBottom: useBottomInset() }]}>
      <FieldError message={errorMessage} />
      {children}
    </View>
  );
}

export function ImportContent({ children }) {
  const styles = useStyles(createStyles);
  return <ScrollView contentContainerStyle={styles.content}>{children}</ScrollView>;
}

const createStyles = (palette) =>
  StyleSheet.create({
    content: { gap: SPACING.lg, padding: GUTTER },
    actions: {
      gap: SPACING.sm,
      paddingHorizontal: GUTTER,
      paddingTop: SPACING.md,
      borderTopWidth: 1,
      borderTopColor: palette.divider,
    },
  });
