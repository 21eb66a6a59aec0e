import { StyleSheet, View } from 'react-native';

import { RADIUS } from '../../constants/layout';
import { LIST_PREVIEW_SIZE } from '../../functions/shared/lists';
import { useItem } from '../../hooks/useEntities';
import { useStyles } from '../../hooks/useTheme';
import ItemCover from '../items/ItemCover';

const VISIBLE_FRACTION = 0.48;

function CoverSlot({ itemId, width, left }) {
  const styles = useStyles(createStyles);
  const item = useItem(itemId);
  return (
    <View
      style={[
        styles.slot,
        { left, width, height: width * 1.5 },
        item ? styles.filled : styles.empty,
      ]}
    >
      {item && <ItemCover item={item} width={width} shape="poster" />}
    </View>
  );
}

/** Overlapping covers of a list's first items, the first on top. Unused slots stay blank. */
export default function ListCovers({ itemIds = [], coverWidth, slotCount = LIST_PREVIEW_SIZE }) {
  const offset = Math.round(coverWidth * VISIBLE_FRACTION);
  const slotIndexes = Array.from({ length: slotCount }, (_, index) => index).reverse();
  return (
    <View
      aria-hidden
      style={{ width: coverWidth + offset * (slotCount - 1), height: coverWidth * 1.5 }}
    >
      {slotIndexes.map((index) => (
        <CoverSlot key={index} itemId={itemIds[index]} width={coverWidth} left={index * offset} />
      ))}
    </View>
  );
}

const createStyles = (palette) =>
  StyleSheet.create({
    slot: { position: 'absolute', top: 0, borderRadius: RADIUS.cover },
    filled: { boxShadow: palette.coverShadow },
    empty: { borderWidth: 1, borderColor: palette.surface, backgroundColor: palette.tint },
  });
