import { useCallback, useMemo, useRef } from 'react';
import { StyleSheet, View } from 'react-native';
import DraggableFlatList from 'react-native-draggable-flatlist';

import { GUTTER, SPACING } from '../../constants/layout';
import { LIMITS } from '../../functions/shared/limits';
import { useListEntries } from '../../hooks/lists/useListEntries';
import { useCanWrite } from '../../hooks/useAccount';
import { useBottomInset } from '../../hooks/useBottomInset';
import { useOpenForResult } from '../../hooks/useScreens';
import { playLightHaptic } from '../../utils/haptics';
import { LIST_FULL_MESSAGE } from '../../utils/listLabels';
import Button from '../Button';
import { useOverlays } from '../overlays/useOverlays';
import EmptyState from '../states/EmptyState';
import ListFooter from '../states/ListFooter';
import QueryState from '../states/QueryState';
import EntryRow, { EntryRowSkeleton } from './EntryRow';
import ListHeader from './ListHeader';
import { useEntryMenu } from './useEntryMenu';

// Without it, the list's pan gesture takes touches from scrolling and from the back swipe.
const DRAG_ACTIVATION_DISTANCE = 12;
const SKELETON = [0, 1, 2].map((index) => <EntryRowSkeleton key={index} />);
const getEntryKey = (entry) => entry.id;

/** A list's header and entries. Only its owner can change them. */
export default function EntryList({ list, isOwn }) {
  const entries = useListEntries(list.id, isOwn);
  const { query } = entries;
  const openMenu = useEntryMenu(list.id, entries);
  const openForResult = useOpenForResult();
  const { showToast } = useOverlays();
  const dragValues = useRef(null);
  const paddingBottom = useBottomInset();
  // For the owner, `hasMore` holds until the listener replaces the cached rows, which may be incomplete.
  const isDisabled = !useCanWrite() || query.hasMore;
  const rows = useMemo(() => query.rows.map((entry, index) => ({ ...entry, index })), [query.rows]);

  const renderItem = useCallback(
    ({ item: entry, drag, isActive }) => (
      <EntryRow
        itemId={entry.id}
        index={entry.index}
        note={entry.note}
        isOwn={isOwn}
        isDisabled={isDisabled}
        isDragged={isActive}
        onDrag={drag}
        onOpenMenu={openMenu}
      />
    ),
    [isOwn, isDisabled, openMenu],
  );

  async function pickItem() {
    if (rows.length >= LIMITS.listEntries) return showToast(LIST_FULL_MESSAGE);
    const itemId = await openForResult('ItemPicker');
    if (itemId) entries.addItem(itemId);
  }

  function handleDragBegin() {
    playLightHaptic();
    // The library keeps the offset of an earlier swipe, which would displace the row.
    dragValues.current.touchTranslate.set(0);
  }

  function handleDragEnd({ from, to }) {
    if (from !== to) entries.moveEntry(rows[from].id, to);
  }

  function renderFooter() {
    const { status, error, retry } = query;
    if (status !== 'ready') {
      return (
        <QueryState status={status} error={error} onRetry={retry} skeleton={SKELETON} isCompact />
      );
    }
    const addAction = { title: 'Add an item', icon: 'add', isDisabled, onPress: pickItem };
    if (rows.length === 0) {
      const message =
        isOwn && 'Add books, films, music, events or places, then drag them into order.';
      return (
        <EmptyState
          icon="albums-outline"
          title="Nothing in this list yet"
          message={message}
          action={isOwn && addAction}
          isCompact
        />
      );
    }
    return (
      <>
        {rows.length < list.entryCount && <ListFooter query={query} />}
        {isOwn && <Button variant="tinted" style={styles.addButton} {...addAction} />}
      </>
    );
  }

  return (
    <DraggableFlatList
      data={rows}
      keyExtractor={getEntryKey}
      renderItem={renderItem}
      ListHeaderComponent={<ListHeader list={list} isOwn={isOwn} />}
      ListFooterComponent={<View>{renderFooter()}</View>}
      activationDistance={DRAG_ACTIVATION_DISTANCE}
      windowSize={7}
      containerStyle={styles.container}
      contentContainerStyle={[styles.content, { paddingBottom }]}
      onEndReached={query.loadMore}
      onAnimValInit={(values) => (dragValues.current = values)}
      onDragBegin={handleDragBegin}
      onDragEnd={handleDragEnd}
    />
  );
}

const styles = StyleSheet.create({
  container: { flex: 1 },
  content: { paddingHorizontal: GUTTER, paddingTop: SPACING.lg },
  addButton: { marginTop: 6 },
});
