import { StyleSheet, View } from 'react-native';

import { useUser } from '../../hooks/useEntities';
import { useRuntime } from '../../hooks/useRuntime';
import { describeAudience } from '../../utils/postLabels';
import { formatQuantity } from '../../utils/text';
import Icon from '../Icon';
import Text from '../Text';

/** Says who can see an addressed suggestion, besides its author. */
export default function AudienceLine({ post: { authorId, recipientIds } }) {
  const isAuthor = useRuntime().userId === authorId;
  const firstRecipient = useUser(isAuthor ? recipientIds[0] : undefined);
  const audience =
    isAuthor && !firstRecipient
      ? formatQuantity(recipientIds.length, 'person', 'people')
      : describeAudience(recipientIds.length, firstRecipient);
  return (
    <View accessible aria-label={`Visible to: ${audience}`} style={styles.row}>
      <Icon name="lock-closed-outline" size={14} color="textSecondary" />
      <Text variant="chip" color="textSecondary" style={styles.text}>
        {audience}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: 6 },
  text: { flexShrink: 1 },
});
