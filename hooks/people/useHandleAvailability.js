import { handleSchema } from '../../functions/shared/schemas/profile';
import { checkHandleAvailability } from '../../services/profiles';
import { useDebouncedValue } from '../useDebouncedValue';
import { useServerQuery } from '../useServerQuery';

/** `availability` is `unknown`, `checking`, `available` or `taken`. */
export function useHandleAvailability(typedHandle) {
  const handle = handleSchema.safeParse(typedHandle).data;
  const debouncedHandle = useDebouncedValue(handle);
  const { data, status, refresh } = useServerQuery({
    queryKey: ['handle', debouncedHandle],
    fetchData: (backend) => checkHandleAvailability(backend, debouncedHandle),
    isEnabled: debouncedHandle !== undefined,
    staleTime: 0,
  });

  function getAvailability() {
    if (handle === undefined || status === 'error' || status === 'offline') return 'unknown';
    if (handle !== debouncedHandle || status === 'loading') return 'checking';
    return data ? 'available' : 'taken';
  }

  return { availability: getAvailability(), recheck: refresh };
}
