import { StyleSheet, View } from 'react-native';

import FieldFooter from '../forms/FieldFooter';
import Text from '../Text';

/** The label, hint and error of a field that is not a text input. */
export default function FieldGroup({ label, hint, error, children }) {
  return (
    <View style={styles.group}>
      <Text variant="label">{label}</Text>
      {children}
      <FieldFooter hint={hint} error={error} />
    </View>
  );
}

const styles = StyleSheet.create({
  group: { gap: 6 },
});
