import { StyleSheet } from 'react-native';

import { isolateText } from '../../utils/text';
import { getDisplayName } from '../../utils/userLabels';
import Text from '../Text';

/** A line that starts with a member's name in bold. A right-to-left name does not reverse it. */
export default function NamedSentence({ user, style, children, ...props }) {
  return (
    <Text style={[styles.line, children && styles.sentence, style]} {...props}>
      <Text color={user?.deletedAt ? 'textSecondary' : 'text'} style={styles.name}>
        {user ? isolateText(getDisplayName(user)) : 'Someone'}
      </Text>
      {children && ' '}
      {children}
    </Text>
  );
}

const styles = StyleSheet.create({
  line: { textAlign: 'left' },
  sentence: { writingDirection: 'ltr' },
  name: { fontWeight: '700' },
});
