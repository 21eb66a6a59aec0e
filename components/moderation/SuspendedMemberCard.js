import { memo } from 'react';
import { StyleSheet } from 'react-native';

import { SPACING } from '../../constants/layout';
import Card from '../Card';
import MemberActionRow from '../safety/MemberActionRow';
import Text from '../Text';
import ReinstateButton from './ReinstateButton';

function SuspendedMemberCard({ account }) {
  return (
    <Card style={styles.card}>
      <MemberActionRow
        userId={account.id}
        renderAction={(user) => <ReinstateButton user={user} />}
      />
      <Text color="textSecondary">{account.suspensionReason}</Text>
    </Card>
  );
}

export default memo(SuspendedMemberCard);

const styles = StyleSheet.create({
  card: { gap: SPACING.md },
});
