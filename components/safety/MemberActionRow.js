import { StyleSheet, View } from 'react-native';

import { SPACING } from '../../constants/layout';
import { useUser } from '../../hooks/useEntities';
import UserSummary from '../people/UserSummary';
import { UserRowSkeleton } from '../states/Skeletons';

/** A member's name, with the control that `renderAction(user)` returns beside it. */
export default function MemberActionRow({ userId, renderAction }) {
  const user = useUser(userId);
  if (!user) return <UserRowSkeleton />;
  return (
    <View style={styles.row}>
      <View style={styles.summary}>
        <UserSummary user={user} />
      </View>
      {!user.deletedAt && renderAction(user)}
    </View>
  );
}

const styles = StyleSheet.create({
  // The control moves below the name when there is no room for both.
  row: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', gap: SPACING.sm },
  summary: { flexGrow: 1, flexBasis: 160 },
});
