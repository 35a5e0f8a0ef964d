import {useCallback, useRef} from 'react';

/**
 * Returns one function for the caller's whole life, which calls the latest `action`. Rows given it need not be redrawn.
 */
export function useSteady(action) {
  const latest = useRef(action);
  latest.current = action;
  return useCallback((...values) => latest.current(...values), []);
}
