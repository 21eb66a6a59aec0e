import { useUserLists } from '../../hooks/lists/useUserLists';
import { useCanWrite } from '../../hooks/useAccount';
import { useRuntime } from '../../hooks/useRuntime';
import Button from '../Button';
import Sheet from '../overlays/Sheet';
import EmptyState from '../states/EmptyState';
import ListFooter from '../states/ListFooter';
import QueryState from '../states/QueryState';
import { ItemRowSkeleton } from '../states/Skeletons';
import AddToListRow from './AddToListRow';

function ListChoices({ itemId }) {
  const lists = useUserLists(useRuntime().userId);
  const { rows, status, error, hasMore, isFetching, loadMore, retry } = lists;
  if (status !== 'ready') {
    const skeleton = <ItemRowSkeleton coverWidth={32} />;
    return (
      <QueryState status={status} error={error} onRetry={retry} skeleton={skeleton} isCompact />
    );
  }
  if (rows.length === 0) {
    const message = 'Start your first list with this item.';
    return <EmptyState icon="list-outline" title="No lists yet" message={message} isCompact />;
  }
  return (
    <>
      {rows.map((listId) => (
        <AddToListRow key={listId} listId={listId} itemId={itemId} />
      ))}
      {hasMore && !isFetching && !error ? (
        <Button title="Show more lists" variant="plain" onPress={loadMore} />
      ) : (
        <ListFooter query={lists} />
      )}
    </>
  );
}

export default function AddToListSheet({ itemId, onCreateList, onClose }) {
  const canWrite = useCanWrite();
  const footer = (
    <Button
      title="New list"
      icon="add"
      variant="tinted"
      isDisabled={!canWrite}
      onPress={onCreateList}
    />
  );
  return (
    <Sheet title="Add to list" footer={footer} onClose={onClose}>
      <ListChoices itemId={itemId} />
    </Sheet>
  );
}
