import {useRef} from 'react';

/** Returns the action, made to ignore calls while an earlier one is under way, as from a double tap on slow storage. */
export function useOneAtATime(action) {
  const busy = useRef(false);
  return async (...values) => {
    if (!busy.current) {
      busy.current = true;
      try {
        await action(...values);
      } finally {
        busy.current = false;
      }
    }
  };
}
