import { QueryClient } from '@tanstack/react-query';

import { getErrorCode } from '../utils/errors';

export function createQueryClient() {
  const queries = {
    networkMode: 'always',
    staleTime: 30_000,
    // Restarting Firestore's streams fails the reads in flight as `unavailable`.
    retry: (failureCount, error) => failureCount === 0 && getErrorCode(error) === 'unavailable',
  };
  return new QueryClient({ defaultOptions: { queries } });
}
