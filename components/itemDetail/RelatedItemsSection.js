import { StyleSheet, View } from 'react-native';

import { SPACING } from '../../constants/layout';
import { useRelatedItems } from '../../hooks/items/useRelatedItems';
import { useOpenScreen } from '../../hooks/useScreens';
import Card from '../Card';
import ItemListRow from '../items/ItemListRow';
import SectionHeader from '../SectionHeader';
import QueryState from '../states/QueryState';
import { ItemRowSkeleton } from '../states/Skeletons';
import Text from '../Text';

const PREVIEW_ROW_COUNT = 4;

/** The first rows of `useRelatedItems`. Without `emptyMessage`, it shows only once it has rows. */
export default function RelatedItemsSection({ itemId, relation, title, emptyMessage }) {
  const { rows, status, error, retry } = useRelatedItems(itemId, relation);
  const openScreen = useOpenScreen();
  if (rows.length === 0 && !emptyMessage && status !== 'error') return null;

  const seeAllAction = rows.length > PREVIEW_ROW_COUNT && {
    title: 'See all',
    onPress: () => openScreen('RelatedItems', { itemId, relation, title }),
  };
  return (
    <View>
      <SectionHeader title={title} action={seeAllAction} />
      <Card style={styles.card}>
        {status !== 'ready' && (
          <QueryState
            status={status}
            error={error}
            onRetry={retry}
            skeleton={<ItemRowSkeleton />}
            isCompact
          />
        )}
        {status === 'ready' && rows.length === 0 && (
          <Text color="textSecondary">{emptyMessage}</Text>
        )}
        {rows.slice(0, PREVIEW_ROW_COUNT).map((id) => (
          <ItemListRow key={id} itemId={id} />
        ))}
      </Card>
    </View>
  );
}

const styles = StyleSheet.create({
  card: { gap: SPACING.md, paddingRight: SPACING.sm },
});
