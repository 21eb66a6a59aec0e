import { StyleSheet, View } from 'react-native';

import { AVATAR_SIZE, SPACING, TOUCH_TARGET } from '../../constants/layout';
import { useUser } from '../../hooks/useEntities';
import { useOpenScreen } from '../../hooks/useScreens';
import { LIST_VISIBILITIES } from '../../utils/listLabels';
import { formatQuantity } from '../../utils/text';
import { getDisplayName } from '../../utils/userLabels';
import UserSummary from '../people/UserSummary';
import Tag from '../Tag';
import Text from '../Text';
import Touchable from '../Touchable';

function OwnerLink({ ownerId }) {
  const owner = useUser(ownerId);
  const openScreen = useOpenScreen();
  if (!owner) return <View style={styles.owner} />;
  return (
    <Touchable
      label={`List by ${getDisplayName(owner)}`}
      style={styles.owner}
      onPress={() => openScreen('Profile', { userId: ownerId })}
    >
      <UserSummary user={owner} avatarSize={AVATAR_SIZE.small} />
    </Touchable>
  );
}

export default function ListHeader({ list, isOwn }) {
  const { icon, label } = LIST_VISIBILITIES[list.visibility];
  return (
    <View style={styles.header}>
      {!isOwn && <OwnerLink ownerId={list.ownerId} />}
      <Text role="heading" variant="hero">
        {list.title}
      </Text>
      {list.description !== '' && <Text>{list.description}</Text>}
      <View style={styles.details}>
        <Tag icon={icon} title={label} />
        <Text variant="metadata" color="textSecondary">
          {formatQuantity(list.entryCount, 'item')}
        </Text>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  header: { gap: SPACING.xs, marginBottom: SPACING.lg },
  owner: { minHeight: TOUCH_TARGET, justifyContent: 'center', marginBottom: SPACING.xs },
  details: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    gap: SPACING.sm,
    marginTop: SPACING.sm,
  },
});
