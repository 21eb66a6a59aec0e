import { createContext, useContext } from 'react';

export const RuntimeContext = createContext(null);

/** Returns the member runtime, or the app runtime while nobody is signed in. */
export function useRuntime() {
  return useContext(RuntimeContext);
}
