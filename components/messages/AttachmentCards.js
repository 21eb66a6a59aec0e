import { StyleSheet, View } from 'react-native';

import { SPACING } from '../../constants/layout';
import { useIsOffline } from '../../hooks/useConnectivity';
import { useItem } from '../../hooks/useEntities';
import { useLiveEntity } from '../../hooks/useLiveEntity';
import { describeItem } from '../../utils/itemLabels';
import { getListSummary } from '../../utils/listLabels';
import Card from '../Card';
import Icon from '../Icon';
import ItemCaption from '../items/ItemCaption';
import ItemThumbnail from '../items/ItemThumbnail';
import ListCovers from '../lists/ListCovers';
import { ItemRowSkeleton } from '../states/Skeletons';
import Text from '../Text';

const COVER_WIDTH = 56;
const LIST_COVER_WIDTH = 40;

function OpenableCard({ children, ...cardProps }) {
  return (
    <Card style={styles.card} {...cardProps}>
      {children}
      <Icon name="chevron-forward" size={18} color="textSecondary" />
    </Card>
  );
}

function NoticeCard({ icon, message }) {
  return (
    <Card style={styles.card}>
      <Icon name={icon} color="textSecondary" />
      <Text color="textSecondary" style={styles.text}>
        {message}
      </Text>
    </Card>
  );
}

function PendingCard() {
  if (useIsOffline()) {
    return <NoticeCard icon="cloud-offline-outline" message="Reconnect to see this." />;
  }
  return (
    <Card style={styles.skeleton}>
      <ItemRowSkeleton coverWidth={COVER_WIDTH} />
    </Card>
  );
}

export function ItemAttachment({ itemId, ...pressHandlers }) {
  const item = useItem(itemId);
  if (!item) return <PendingCard />;
  return (
    <OpenableCard label={describeItem(item)} {...pressHandlers}>
      <ItemThumbnail item={item} width={COVER_WIDTH} />
      <ItemCaption item={item} />
    </OpenableCard>
  );
}

export function ListAttachment({ listId, ...pressHandlers }) {
  const { entity: list, status } = useLiveEntity('lists', listId);
  if (status === 'unavailable' || status === 'error' || list?.visibility === 'private') {
    return <NoticeCard icon="eye-off-outline" message="This list is no longer available." />;
  }
  if (!list) return <PendingCard />;
  const summary = getListSummary(list);
  return (
    <OpenableCard label={`${list.title}, list, ${summary}`} {...pressHandlers}>
      <ListCovers itemIds={list.previewItemIds} coverWidth={LIST_COVER_WIDTH} slotCount={2} />
      <View style={styles.text}>
        <Text variant="overline" color="textSecondary">
          List · {summary}
        </Text>
        <Text variant="rowTitle" numberOfLines={2} style={styles.title}>
          {list.title}
        </Text>
      </View>
    </OpenableCard>
  );
}

const styles = StyleSheet.create({
  card: { flexDirection: 'row', alignItems: 'center', gap: SPACING.md, padding: SPACING.md },
  skeleton: { padding: SPACING.md },
  text: { flex: 1, gap: 2 },
  title: { textAlign: 'left' },
});
