import { memo } from 'react';
import { StyleSheet, View } from 'react-native';

import { AVATAR_SIZE, SPACING } from '../../constants/layout';
import { useUser } from '../../hooks/useEntities';
import Icon from '../Icon';
import { UserRowSkeleton } from '../states/Skeletons';
import Touchable from '../Touchable';
import UserSummary from './UserSummary';

/** A row of the people picker: a checkbox, or a button when `isSelected` is undefined. */
function PersonOption({ userId, isSelected, onPress }) {
  const user = useUser(userId);
  if (!user) return <UserRowSkeleton />;
  const isCheckbox = isSelected !== undefined;
  const checkboxIcon = isSelected ? 'checkmark-circle' : 'ellipse-outline';
  return (
    <Touchable
      role={isCheckbox ? 'checkbox' : 'button'}
      aria-checked={isSelected}
      label={`${user.displayName}, @${user.handle}`}
      style={styles.row}
      onPress={() => onPress(userId)}
    >
      <View style={styles.summary}>
        <UserSummary user={user} avatarSize={AVATAR_SIZE.row} />
      </View>
      <Icon
        name={isCheckbox ? checkboxIcon : 'chevron-forward'}
        size={isCheckbox ? 28 : 20}
        color={isSelected ? 'link' : 'inputBorder'}
      />
    </Touchable>
  );
}

export default memo(PersonOption);

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: SPACING.md },
  summary: { flex: 1 },
});
