import { memo } from 'react';
import { StyleSheet, View } from 'react-native';

import { SPACING } from '../../constants/layout';
import { useItem } from '../../hooks/useEntities';
import { useIsCompactWindow } from '../../hooks/useIsCompactWindow';
import { useStyles } from '../../hooks/useTheme';
import Card from '../Card';
import IconButton from '../IconButton';
import ItemRow from '../items/ItemRow';
import SaveButton from '../items/SaveButton';
import { ItemRowSkeleton } from '../states/Skeletons';
import Text from '../Text';

const COVER_WIDTH = 46;

/** The owner's row has `onDrag` and `onOpenMenu(itemId)`; other members get a Save button. */
function EntryRow({ itemId, index, note, isOwn, isDisabled, isDragged, onDrag, onOpenMenu }) {
  const styles = useStyles(createStyles);
  const item = useItem(itemId);
  const isCompact = useIsCompactWindow();

  function renderControls() {
    if (!isOwn) return <SaveButton item={item} />;
    return (
      <View style={!isCompact && styles.inlineControls}>
        <IconButton
          icon="ellipsis-horizontal"
          label={`Options for ${item.title}`}
          isDisabled={isDisabled}
          onPress={() => onOpenMenu(itemId)}
        />
        <IconButton
          icon="reorder-three-outline"
          label={`Drag to reorder ${item.title}`}
          accessibilityHint="Or use Move up and Move down in its options."
          isDisabled={isDisabled}
          aria-busy={isDragged}
          onPressIn={onDrag}
        />
      </View>
    );
  }

  return (
    <Card style={[styles.card, isDragged && styles.draggedCard]}>
      <View style={styles.row}>
        <Text variant="label" color="textSecondary" style={styles.rank}>
          {index + 1}
        </Text>
        <View style={styles.item}>
          {item ? (
            <ItemRow item={item} coverWidth={COVER_WIDTH} trailing={renderControls()} />
          ) : (
            <ItemRowSkeleton coverWidth={COVER_WIDTH} />
          )}
        </View>
      </View>
      {note && <Text style={styles.note}>{note}</Text>}
    </Card>
  );
}

export default memo(EntryRow);

export function EntryRowSkeleton() {
  const styles = useStyles(createStyles);
  return (
    <Card style={[styles.card, styles.skeleton]}>
      <ItemRowSkeleton coverWidth={COVER_WIDTH} />
    </Card>
  );
}

const createStyles = (palette) =>
  StyleSheet.create({
    card: {
      gap: SPACING.sm,
      marginBottom: 10,
      paddingVertical: SPACING.md,
      paddingHorizontal: SPACING.xs,
    },
    draggedCard: {
      borderColor: palette.link,
      boxShadow: palette.raisedShadow,
      transform: [{ scale: 1.03 }],
    },
    skeleton: { paddingHorizontal: 32 },
    row: { minHeight: COVER_WIDTH * 1.5, flexDirection: 'row', alignItems: 'center' },
    rank: {
      minWidth: 28,
      paddingHorizontal: 2,
      textAlign: 'center',
      fontVariant: ['tabular-nums'],
    },
    item: { flex: 1 },
    inlineControls: { flexDirection: 'row' },
    note: { marginLeft: 28, marginRight: SPACING.md },
  });
