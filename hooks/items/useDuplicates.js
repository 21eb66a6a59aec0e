import { keepPreviousData } from '@tanstack/react-query';

import { findDuplicates } from '../../services/search';
import { useDebouncedValue } from '../useDebouncedValue';
import { useServerQuery } from '../useServerQuery';

/** Returns the stored items that the item `itemId` may duplicate, those of its `subtype` first. */
export function useDuplicates({ itemId, type, subtype, titles }) {
  const debouncedTitles = JSON.parse(useDebouncedValue(JSON.stringify(titles)));
  const { data } = useServerQuery({
    queryKey: ['search', 'duplicates', type, debouncedTitles],
    fetchData: async (backend) => ({
      items: await findDuplicates(backend, { type, titles: debouncedTitles }),
    }),
    staleTime: 0,
    placeholderData: keepPreviousData,
  });
  return (data?.items ?? [])
    .filter((item) => item.id !== itemId && item.type === type)
    .sort((first, second) => (second.subtype === subtype) - (first.subtype === subtype));
}
