import { useEffect, useState } from 'react';

import { useDebouncedValue } from '../../hooks/useDebouncedValue';
import SearchField from '../forms/SearchField';

/** Holds the typed text, so that typing does not render the grid. `onSearch` must be stable. */
export default function SavedSearchField({ onSearch }) {
  const [text, setText] = useState('');
  const searchText = useDebouncedValue(text.trim());
  useEffect(() => {
    onSearch(searchText);
  }, [onSearch, searchText]);
  return (
    <SearchField
      label="Search Saved"
      placeholder="Title or creator"
      value={text}
      autoFocus
      onChangeText={setText}
    />
  );
}
