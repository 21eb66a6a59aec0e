import { StyleSheet, View } from 'react-native';

import { AVATAR_SIZE, SPACING } from '../../constants/layout';
import { useItem } from '../../hooks/useEntities';
import { useStyles } from '../../hooks/useTheme';
import IconButton from '../IconButton';
import ItemCover from '../items/ItemCover';
import { useOverlays } from '../overlays/useOverlays';
import Text from '../Text';

/** `onMove(offset)` moves the artist within the member's order. */
export default function ArtistNameRow({ artistId, isFirst, isLast, onMove, onRemove }) {
  const styles = useStyles(createStyles);
  const { showMenu } = useOverlays();
  const artist = useItem(artistId);
  const name = artist?.title ?? 'Artist name';

  function showOptions() {
    showMenu(name, [
      !isFirst && { icon: 'arrow-up', title: 'Move up', onPress: () => onMove(-1) },
      !isLast && { icon: 'arrow-down', title: 'Move down', onPress: () => onMove(1) },
      { icon: 'trash-outline', title: 'Remove', isDestructive: true, onPress: onRemove },
    ]);
  }

  return (
    <View style={[styles.row, !isFirst && styles.dividedRow]}>
      {artist && <ItemCover item={artist} width={AVATAR_SIZE.small} />}
      <Text
        variant="rowTitle"
        color={artist ? 'text' : 'textSecondary'}
        numberOfLines={2}
        style={styles.name}
      >
        {name}
      </Text>
      <IconButton
        icon="ellipsis-horizontal"
        label={`Move or remove ${name}`}
        onPress={showOptions}
      />
    </View>
  );
}

const createStyles = (palette) =>
  StyleSheet.create({
    row: {
      flexDirection: 'row',
      alignItems: 'center',
      gap: SPACING.md,
      paddingVertical: SPACING.sm,
    },
    dividedRow: { borderTopWidth: 1, borderTopColor: palette.divider },
    name: { flex: 1, textAlign: 'left' },
  });
