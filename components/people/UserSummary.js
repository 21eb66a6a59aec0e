import { StyleSheet, View } from 'react-native';

import { SPACING } from '../../constants/layout';
import { getDisplayName } from '../../utils/userLabels';
import Text from '../Text';
import Avatar from './Avatar';

/** Avatar, name, and a second line of the handle followed by `detail`. */
export default function UserSummary({ user, detail, avatarSize }) {
  // No-break spaces make the line wrap after the handle, never inside "12 min".
  const unbrokenDetail = detail?.replace(/(\d) /g, '$1\u00A0');
  const secondLine = [user.handle && `@${user.handle}`, unbrokenDetail].filter(Boolean).join(' · ');
  return (
    <View style={styles.row}>
      <Avatar user={user} size={avatarSize} />
      <View style={styles.text}>
        <Text
          variant="name"
          color={user.deletedAt ? 'textSecondary' : 'text'}
          numberOfLines={1}
          style={styles.name}
        >
          {getDisplayName(user)}
        </Text>
        <Text
          variant="metadata"
          color="textSecondary"
          numberOfLines={detail ? 2 : 1}
          style={styles.handle}
        >
          {secondLine}
        </Text>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: SPACING.md },
  text: { flex: 1 },
  name: { textAlign: 'left' },
  handle: { writingDirection: 'ltr' },
});
