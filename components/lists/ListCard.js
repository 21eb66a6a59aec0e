import { memo } from 'react';
import { StyleSheet, View } from 'react-native';

import { SPACING } from '../../constants/layout';
import { useEntity, useUser } from '../../hooks/useEntities';
import { useIsCompactWindow } from '../../hooks/useIsCompactWindow';
import { useOpenScreen } from '../../hooks/useScreens';
import { getListSummary } from '../../utils/listLabels';
import { isolateText } from '../../utils/text';
import { getDisplayName } from '../../utils/userLabels';
import Card from '../Card';
import { SkeletonBlock } from '../states/Skeletons';
import Text from '../Text';
import ListCovers from './ListCovers';

const COVER_WIDTH = 50;
const COMPACT_COVER_WIDTH = 40;

/** Opens a list that is in the entity store. `isOwnerShown` adds the owner's name. */
function ListCard({ listId, isOwnerShown = false }) {
  const list = useEntity('lists', listId);
  const owner = useUser(isOwnerShown ? list.ownerId : undefined);
  const openScreen = useOpenScreen();
  const isCompact = useIsCompactWindow();
  const summary = [owner && isolateText(getDisplayName(owner)), getListSummary(list)]
    .filter(Boolean)
    .join(' · ');
  return (
    <Card
      label={`${list.title}, ${summary}`}
      style={styles.card}
      onPress={() => openScreen('List', { listId })}
    >
      <ListCovers
        itemIds={list.previewItemIds}
        coverWidth={isCompact ? COMPACT_COVER_WIDTH : COVER_WIDTH}
      />
      <View style={styles.text}>
        <Text variant="rowTitle" numberOfLines={3} style={styles.title}>
          {list.title}
        </Text>
        <Text variant="metadata" color="textSecondary" numberOfLines={2}>
          {summary}
        </Text>
      </View>
    </Card>
  );
}

const MemoizedListCard = memo(ListCard);
export default MemoizedListCard;

export function renderListCard(listId) {
  return <MemoizedListCard listId={listId} />;
}

export function ListCardSkeleton() {
  return (
    <Card style={styles.card}>
      <ListCovers coverWidth={COVER_WIDTH} />
      <View style={[styles.text, styles.skeletonLines]}>
        <SkeletonBlock width="80%" height={18} />
        <SkeletonBlock width="40%" />
      </View>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { flexDirection: 'row', alignItems: 'center', gap: SPACING.lg, padding: 14 },
  text: { flex: 1, gap: 2 },
  title: { textAlign: 'left' },
  skeletonLines: { gap: SPACING.sm },
});
