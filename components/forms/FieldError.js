import { StyleSheet, View } from 'react-native';

import Icon from '../Icon';
import Text from '../Text';

/** The error below a field or above a form's button. Renders nothing without a `message`. */
export default function FieldError({ message, style }) {
  if (!message) return null;
  return (
    <View role="alert" aria-live="polite" style={[styles.row, style]}>
      <Icon name="alert-circle" size={16} color="error" style={styles.icon} />
      <Text variant="metadata" color="error" style={styles.message}>
        {message}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', gap: 6 },
  icon: { marginTop: 1 },
  message: { flexShrink: 1 },
});
