import { QueryClient } from '@tanstack/react-query';

import { isConnectionError, TimeoutError } from '../utils/errors';

export function createQueryClient() {
  const queries = {
    networkMode: 'always',
    staleTime: 30_000,
    // A dropped connection, or a restart of Firestore's streams, fails the reads in flight.
    retry: (failureCount, error) =>
      failureCount === 0 && isConnectionError(error) && !(error instanceof TimeoutError),
  };
  return new QueryClient({ defaultOptions: { queries } });
}
