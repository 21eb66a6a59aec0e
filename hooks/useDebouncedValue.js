import { useEffect, useState } from 'react';

import { useRuntime } from './useRuntime';

/** Returns `value` once the member has paused typing. */
export function useDebouncedValue(value) {
  const { typingDebounce } = useRuntime().config.timeouts;
  const [debouncedValue, setDebouncedValue] = useState(value);
  useEffect(() => {
    const timer = setTimeout(() => setDebouncedValue(value), typingDebounce);
    return () => clearTimeout(timer);
  }, [value, typingDebounce]);
  return debouncedValue;
}
