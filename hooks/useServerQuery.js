import { useQuery } from '@tanstack/react-query';

import { useIsOffline } from './useConnectivity';
import { useRuntime } from './useRuntime';

export function getQueryStatus({ hasData, error, isOffline }) {
  if (hasData) return 'ready';
  if (isOffline) return 'offline';
  return error ? 'error' : 'loading';
}

/**
 * Loads one value with `fetchData(backend)`, and stores the entities in it (arrays named `users`,
 * `items` and so on). `status` is `loading`, `error`, `offline` or `ready`.
 */
export function useServerQuery({ queryKey, fetchData, isEnabled = true, ...queryOptions }) {
  const { backend, entities } = useRuntime();
  const isOffline = useIsOffline();
  const { data, error, refetch } = useQuery({
    queryKey,
    enabled: isEnabled && !isOffline,
    async queryFn() {
      const result = await fetchData(backend);
      entities.mergeEntities(result ?? {});
      return result;
    },
    ...queryOptions,
  });
  const status = getQueryStatus({ hasData: data !== undefined, error, isOffline });
  return { data, status, error, refresh: refetch };
}
