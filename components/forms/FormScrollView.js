import { StyleSheet } from 'react-native';
import { KeyboardAwareScrollView } from 'react-native-keyboard-controller';

import { GUTTER, SPACING } from '../../constants/layout';
import { useBottomInset } from '../../hooks/useBottomInset';

// Leaves room above the keyboard for the focused field's error and the button after it.
const KEYBOARD_OFFSET = 130;

export default function FormScrollView({ children, ...props }) {
  const paddingBottom = useBottomInset();
  return (
    <KeyboardAwareScrollView
      bottomOffset={KEYBOARD_OFFSET}
      keyboardShouldPersistTaps="handled"
      contentContainerStyle={[styles.content, { paddingBottom }]}
      {...props}
    >
      {children}
    </KeyboardAwareScrollView>
  );
}

const styles = StyleSheet.create({
  content: { gap: SPACING.lg, padding: GUTTER },
});
