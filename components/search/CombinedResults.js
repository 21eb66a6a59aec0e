import { useCallback } from 'react';

import { useCombinedSearch } from '../../hooks/search/useCombinedSearch';
import ItemListRow from '../items/ItemListRow';
import UserRow from '../people/UserRow';
import SearchResultList from './SearchResultList';

const getRowType = (row) => row.kind;

/** The items and people that match `text`. */
export default function CombinedResults({ text, onOpen, onCreate }) {
  const query = useCombinedSearch(text);
  const renderRow = useCallback(
    ({ id, kind }) =>
      kind === 'users' ? (
        <UserRow userId={id} onOpen={onOpen} />
      ) : (
        <ItemListRow itemId={id} onOpen={onOpen} />
      ),
    [onOpen],
  );
  return (
    <SearchResultList
      query={query}
      text={text}
      renderRow={renderRow}
      getItemType={getRowType}
      onCreate={onCreate}
    />
  );
}
