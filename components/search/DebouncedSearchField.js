import { useEffect, useImperativeHandle, useState } from 'react';

import { useDebouncedValue } from '../../hooks/useDebouncedValue';
import SearchField from '../forms/SearchField';

/**
 * Holds the typed text, so that typing re-renders nothing else, and calls the stable `onSearch`
 * when typing pauses. `ref` gets `{ text, setText }`.
 */
export default function DebouncedSearchField({ ref, onSearch, ...fieldProps }) {
  const [text, setText] = useState('');
  const debouncedText = useDebouncedValue(text);
  const searchText = text === '' ? '' : debouncedText.trim();
  useImperativeHandle(ref, () => ({ text: text.trim(), setText }), [text]);
  useEffect(() => onSearch(searchText), [onSearch, searchText]);
  // The text becomes the title of a new item, so it is typed with capitals.
  return <SearchField value={text} autoCapitalize="words" onChangeText={setText} {...fieldProps} />;
}
