import { StyleSheet } from 'react-native';

import { isolateText } from '../../utils/text';
import { getDisplayName } from '../../utils/userLabels';
import Text from '../Text';

/** A member's name in bold, inside a line of text. */
export default function InlineName({ user }) {
  return (
    <Text color={user.deletedAt ? 'textSecondary' : 'text'} style={styles.name}>
      {isolateText(getDisplayName(user))}
    </Text>
  );
}

const styles = StyleSheet.create({
  name: { fontWeight: '700' },
});
