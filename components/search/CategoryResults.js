import { useCallback } from 'react';

import { useNewestItems } from '../../hooks/items/useNewestItems';
import { useItemSearch } from '../../hooks/search/useItemSearch';
import ItemListRow from '../items/ItemListRow';
import SearchResultList from './SearchResultList';

/** The items of `category` that match `text`, or its newest while `text` is empty. */
export default function CategoryResults({ category, text, onOpen, onCreate }) {
  const results = useItemSearch(text, category);
  const newestItems = useNewestItems(category, { isEnabled: text === '' });
  const renderRow = useCallback((id) => <ItemListRow itemId={id} onOpen={onOpen} />, [onOpen]);
  return (
    <SearchResultList
      query={text === '' ? newestItems : results}
      text={text}
      suggestionsTitle="New on Foyer"
      renderRow={renderRow}
      onCreate={onCreate}
    />
  );
}
