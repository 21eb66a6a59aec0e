import { StyleSheet, View } from 'react-native';

import { SPACING } from '../../constants/layout';
import { useFeaturingMembers } from '../../hooks/items/useFeaturingMembers';
import Button from '../Button';
import Card from '../Card';
import UserRow from '../people/UserRow';
import SectionHeader from '../SectionHeader';
import QueryState from '../states/QueryState';
import Text from '../Text';

export default function FeaturingMembersSection({ artistId }) {
  const { rows, error, hasMore, isFetching, loadMore, retry } = useFeaturingMembers(artistId);
  if (rows.length === 0 && !error) return null;
  return (
    <View>
      <SectionHeader title="Members who say this is them" />
      <Card style={styles.card}>
        {rows.map((userId) => (
          <UserRow key={userId} userId={userId} />
        ))}
        {error && <QueryState status="error" error={error} onRetry={retry} isCompact />}
        {hasMore && !error && (
          <Button title="Show more" variant="plain" isPending={isFetching} onPress={loadMore} />
        )}
        <Text variant="metadata" color="textSecondary">
          Members choose the artist names on their own profiles. Foyer doesn’t verify them.
        </Text>
      </Card>
    </View>
  );
}

const styles = StyleSheet.create({
  card: { gap: SPACING.md },
});
