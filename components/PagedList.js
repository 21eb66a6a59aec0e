import { FlashList } from '@shopify/flash-list';
import { useCallback, useEffect, useRef } from 'react';
import { StyleSheet, View } from 'react-native';

import { GUTTER, SPACING } from '../constants/layout';
import { useBottomInset } from '../hooks/useBottomInset';
import EmptyState from './states/EmptyState';
import ListFooter from './states/ListFooter';
import QueryState from './states/QueryState';
import { usePullToRefresh } from './usePullToRefresh';

const SKELETON_ROW_INDEXES = [0, 1, 2, 3];
const END_MESSAGE_MIN_ROWS = 6;
const getRowKey = (row) => row.id ?? row;

/** FlashList reports the end once, so a report that comes during a load is kept until it ends. */
function useLoadAtEnd({ rows, status, hasMore, isFetching, error, loadMore }) {
  const rowCountAtEnd = useRef(0);
  const canLoad = status === 'ready' && hasMore && !isFetching && !error;
  useEffect(() => {
    if (canLoad && (rows.length === 0 || rows.length === rowCountAtEnd.current)) loadMore();
  }, [canLoad, rows, loadMore]);
  return () => {
    rowCountAtEnd.current = canLoad ? 0 : rows.length;
    if (canLoad) loadMore();
  };
}

/**
 * The app's one list, with its loading, empty, error, offline and end states. `query` comes from
 * `usePagedQuery` or `useLivePagedQuery`, `renderRow(row, index)` should be stable, and `empty`
 * holds EmptyState's props. `header` and `footer` scroll with the rows, inside the gutter.
 */
export default function PagedList({
  query,
  renderRow,
  RowSkeleton,
  empty,
  header,
  footer,
  endMessage = 'That’s everything.',
  rowGap = SPACING.lg,
  isStateCompact = Boolean(header),
  listRef,
  contentContainerStyle,
  ...listProps
}) {
  const { rows, status, error, hasMore, retry } = query;
  const bottomInset = useBottomInset();
  const refreshControl = usePullToRefresh(query.refresh);
  const handleEndReached = useLoadAtEnd(query);
  const renderItem = useCallback(
    ({ item, index }) => <View style={{ paddingBottom: rowGap }}>{renderRow(item, index)}</View>,
    [renderRow, rowGap],
  );

  function renderState() {
    if (status === 'ready' && error)
      return <QueryState status="error" error={error} onRetry={retry} isCompact={isStateCompact} />;
    if (status === 'ready' && !(hasMore && query.isFetching))
      return empty && <EmptyState isCompact={isStateCompact} {...empty} />;
    const skeleton = SKELETON_ROW_INDEXES.map((index) => (
      <View key={index} style={{ paddingBottom: rowGap }}>
        <RowSkeleton />
      </View>
    ));
    return (
      <QueryState
        status={status === 'ready' ? 'loading' : status}
        error={error}
        onRetry={retry}
        skeleton={skeleton}
        isCompact={isStateCompact}
      />
    );
  }

  return (
    <FlashList
      ref={listRef}
      data={rows}
      renderItem={renderItem}
      keyExtractor={getRowKey}
      ListHeaderComponent={header}
      ListFooterComponent={
        <>
          {rows.length === 0 ? (
            renderState()
          ) : (
            <ListFooter
              query={query}
              endMessage={rows.length >= END_MESSAGE_MIN_ROWS ? endMessage : null}
            />
          )}
          {footer}
        </>
      }
      onEndReached={handleEndReached}
      onEndReachedThreshold={1.5}
      refreshControl={refreshControl}
      // Anchoring would leave rows that a refresh adds hidden above the first one.
      maintainVisibleContentPosition={{ disabled: true }}
      keyboardShouldPersistTaps="handled"
      keyboardDismissMode="on-drag"
      contentContainerStyle={{
        ...styles.content,
        paddingBottom: bottomInset,
        ...contentContainerStyle,
      }}
      {...listProps}
    />
  );
}

const styles = StyleSheet.create({
  content: { paddingHorizontal: GUTTER, paddingTop: SPACING.lg },
});
