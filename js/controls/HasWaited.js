import {useEffect, useState} from 'react';

/** Whether the caller has been mounted for `ms`. */
export function useHasWaited(ms) {
  const [hasWaited, setHasWaited] = useState(false);
  useEffect(() => {
    const timeout = setTimeout(() => setHasWaited(true), ms);
    return () => clearTimeout(timeout);
  }, [ms]);
  return hasWaited;
}
