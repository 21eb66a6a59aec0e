import { memo } from 'react';
import { StyleSheet } from 'react-native';

import { useItem } from '../../hooks/useEntities';
import { useOpenScreen } from '../../hooks/useScreens';
import { describeItem } from '../../utils/itemLabels';
import Card from '../Card';
import Icon from '../Icon';
import ItemCaption from '../items/ItemCaption';
import ItemThumbnail from '../items/ItemThumbnail';

function EventCard({ itemId }) {
  const item = useItem(itemId);
  const openScreen = useOpenScreen();
  if (!item) return null;
  return (
    <Card
      label={describeItem(item)}
      style={styles.card}
      onPress={() => openScreen('Item', { itemId })}
    >
      <ItemThumbnail item={item} width={60} />
      <ItemCaption item={item} />
      <Icon name="chevron-forward" size={18} color="textSecondary" />
    </Card>
  );
}

export default memo(EventCard);

const styles = StyleSheet.create({
  card: { flexDirection: 'row', alignItems: 'center', gap: 14 },
});
