import { useCallback } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';

import { GUTTER, RADIUS, SPACING } from '../../constants/layout';
import { useIsCompactWindow } from '../../hooks/useIsCompactWindow';
import PagedList from '../PagedList';
import { SkeletonBlock } from '../states/Skeletons';
import SavedTile from './SavedTile';

const COLUMN_GAP = 10;

function useGridLayout() {
  const columnCount = useIsCompactWindow() ? 2 : 3;
  const contentWidth = useWindowDimensions().width - 2 * GUTTER;
  const tileWidth = Math.floor((contentWidth - COLUMN_GAP * (columnCount - 1)) / columnCount);
  return { columnCount, tileWidth };
}

function GridRowSkeleton() {
  const { columnCount, tileWidth } = useGridLayout();
  return (
    <View style={styles.skeletonRow}>
      {Array.from({ length: columnCount }, (_, index) => (
        <View key={index} style={styles.skeletonTile}>
          <SkeletonBlock width={tileWidth} height={tileWidth * 1.5} radius={RADIUS.cover} />
          <SkeletonBlock width={tileWidth * 0.6} height={10} />
        </View>
      ))}
    </View>
  );
}

export default function SavedGrid({ query, empty }) {
  const { columnCount, tileWidth } = useGridLayout();
  const renderRow = useCallback(
    (itemId) => <SavedTile itemId={itemId} width={tileWidth} />,
    [tileWidth],
  );
  return (
    <PagedList
      query={query}
      renderRow={renderRow}
      RowSkeleton={GridRowSkeleton}
      empty={empty}
      numColumns={columnCount}
      rowGap={SPACING.sm}
      contentContainerStyle={styles.content}
    />
  );
}

const styles = StyleSheet.create({
  // Each tile is centred in its column, which leaves half a gap on either side.
  content: { paddingHorizontal: GUTTER - COLUMN_GAP / 2 },
  skeletonRow: { flexDirection: 'row', justifyContent: 'space-around' },
  skeletonTile: { gap: SPACING.sm, paddingBottom: SPACING.xxl },
});
